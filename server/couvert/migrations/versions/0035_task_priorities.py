"""Record the account of each extraction job, and the priority of each unsent mail."""

import sqlalchemy as sa
from alembic import op

revision = "0035"
down_revision = "0034"


def upgrade() -> None:
    op.add_column(
        "extraction_jobs",
        sa.Column(
            "account_id", sa.Uuid(), sa.ForeignKey("accounts.id", ondelete="CASCADE"), index=True
        ),
    )
    op.execute(
        """
        UPDATE extraction_jobs SET account_id = documents.account_id
        FROM documents WHERE documents.id = extraction_jobs.document_id
        """
    )
    op.alter_column("extraction_jobs", "account_id", nullable=False)
    op.add_column(
        "outbox_mails", sa.Column("priority", sa.Integer(), server_default="3", nullable=False)
    )
    op.create_index("ix_outbox_mails_account_id", "outbox_mails", ["account_id"])
