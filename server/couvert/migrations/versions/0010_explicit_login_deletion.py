"""Schedule the login deletions that the purge of a private account used to imply."""

from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.execute(
        """
        UPDATE users SET deletion_due_at = implied.due_at
        FROM (
          SELECT user_id, max(deletion_due_at) AS due_at
          FROM memberships JOIN accounts ON accounts.id = memberships.account_id
          WHERE status = 'active'
          GROUP BY user_id
          HAVING bool_or(type = 'private')
            AND bool_and(role = 'owner' AND deletion_due_at IS NOT NULL)
        ) AS implied
        WHERE users.id = implied.user_id AND users.deletion_due_at IS NULL
        """
    )


def downgrade() -> None:
    """The earlier release carries out the scheduled deletions too."""
