"""Store the author of an invitation."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.add_column(
        "memberships",
        sa.Column(
            "inviter_id",
            sa.Uuid(),
            sa.ForeignKey("memberships.id", ondelete="SET NULL"),
            index=True,
        ),
    )
    # Where no other user has joined, the owner is the author.
    op.execute(
        """
        UPDATE memberships AS invitation SET inviter_id = owner.id
        FROM memberships AS owner
        WHERE invitation.status = 'invited'
          AND owner.account_id = invitation.account_id AND owner.role = 'owner'
          AND invitation.account_id NOT IN (
            SELECT account_id FROM memberships WHERE user_id IS NOT NULL AND role <> 'owner'
          )
        """
    )
    # Where an admin was revoked, any open invitation may be theirs.
    op.execute(
        """
        UPDATE memberships SET status = 'revoked', invited_email = NULL, invited_email_hash = NULL
        WHERE status = 'invited' AND account_id IN (
          SELECT account_id FROM memberships
          WHERE user_id IS NOT NULL AND role = 'admin' AND status = 'revoked'
        )
        """
    )


def downgrade() -> None:
    op.drop_column("memberships", "inviter_id")
