"""Collect subscription bills, and record when an extraction job was created.

Existing bills get no deadline. Their payments were never matched, so they are not collected.
"""

import sqlalchemy as sa
from alembic import op

revision = "0038"
down_revision = "0037"

BILL_COLUMNS = ("vat_rate", "paid_chf", "deadline", "reminder_count", "has_ended_plan")


def upgrade() -> None:
    money = sa.Numeric(12, 2)
    for column in (
        sa.Column("vat_rate", sa.Numeric(12, 2)),
        sa.Column("paid_chf", money, nullable=False, server_default="0"),
        sa.Column("deadline", sa.Date()),
        sa.Column("reminder_count", sa.Integer(), nullable=False, server_default="0"),
        sa.Column("has_ended_plan", sa.Boolean(), nullable=False, server_default="false"),
    ):
        op.add_column("subscription_bills", column)
    op.create_table(
        "billing_transactions",
        sa.Column("deduplication_key", sa.Text(), primary_key=True),
        sa.Column(
            "bill_id",
            sa.Uuid(),
            sa.ForeignKey("subscription_bills.id", ondelete="SET NULL"),
            index=True,
        ),
        sa.Column("message_type", sa.String(40), nullable=False),
        sa.Column("value_date", sa.Date(), nullable=False),
        sa.Column("amount", money, nullable=False),
        sa.Column("is_batch_total", sa.Boolean(), nullable=False),
    )
    op.create_table(
        "billing_statements",
        sa.Column("first_day", sa.Date(), primary_key=True),
        sa.Column("last_day", sa.Date(), primary_key=True),
        sa.Column("opening_balance", money),
        sa.Column("closing_balance", money, nullable=False),
    )
    op.add_column("extraction_jobs", sa.Column("created_at", sa.DateTime(timezone=True)))
    op.execute("UPDATE extraction_jobs SET created_at = enqueued_at")
    op.alter_column("extraction_jobs", "created_at", nullable=False)


def downgrade() -> None:
    op.drop_column("extraction_jobs", "created_at")
    op.drop_table("billing_statements")
    op.drop_table("billing_transactions")
    for name in BILL_COLUMNS:
        op.drop_column("subscription_bills", name)
