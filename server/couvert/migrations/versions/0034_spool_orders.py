"""Store the orders of the payment spool, and what matches a booking to its payment."""

import sqlalchemy as sa
from alembic import op

revision = "0034"
down_revision = "0033"

TRANSACTIONS = "statement_transactions"


def upgrade() -> None:
    op.create_table(
        "spool_orders",
        sa.Column(
            "payment_id",
            sa.Uuid(),
            sa.ForeignKey("payments.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("content", sa.LargeBinary()),
        sa.Column("delivery_id", sa.Uuid()),
        sa.Column("delivery_count", sa.Integer(), nullable=False),
    )
    op.alter_column(TRANSACTIONS, "end_to_end_id", new_column_name="order_ids")
    op.add_column(TRANSACTIONS, sa.Column("file_digest", sa.Text()))
    op.add_column(TRANSACTIONS, sa.Column("booking_date", sa.Date()))
    op.add_column(
        TRANSACTIONS,
        sa.Column(
            "payment_id", sa.Uuid(), sa.ForeignKey("payments.id", ondelete="SET NULL"), index=True
        ),
    )
    op.add_column(
        TRANSACTIONS, sa.Column("is_reversal", sa.Boolean(), nullable=False, server_default="false")
    )
    op.alter_column(TRANSACTIONS, "is_reversal", server_default=None)


def downgrade() -> None:
    for column_name in ("is_reversal", "payment_id", "booking_date", "file_digest"):
        op.drop_column(TRANSACTIONS, column_name)
    op.alter_column(TRANSACTIONS, "order_ids", new_column_name="end_to_end_id")
    op.drop_table("spool_orders")
