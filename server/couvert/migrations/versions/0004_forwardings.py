"""Record each forwarding, and unassign the documents of revoked members."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "forwardings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("document_id", sa.Uuid()),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), index=True),
        sa.Column("mail_id", sa.Uuid()),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["document_id"], ["documents.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("document_id", "client_id"),
        sa.UniqueConstraint("mail_id"),
    )
    op.execute(
        """
        UPDATE documents SET assignee_id = NULL
        WHERE assignee_id IS NOT NULL AND NOT EXISTS (
            SELECT FROM memberships
            WHERE memberships.account_id = documents.account_id
              AND memberships.user_id = documents.assignee_id
              AND memberships.status = 'active'
        )
        """
    )


def downgrade() -> None:
    op.drop_table("forwardings")
