"""Store what keeps a payment from being written twice, and a booking from being mismatched."""

import sqlalchemy as sa
from alembic import op

revision = "0040"
down_revision = "0039"

TRANSACTIONS = "statement_transactions"


def upgrade() -> None:
    op.add_column("payments", sa.Column("gateway_name", sa.Text()))
    op.add_column(TRANSACTIONS, sa.Column("instructed_amount", sa.Numeric(12, 2)))
    op.add_column(
        TRANSACTIONS, sa.Column("is_restated", sa.Boolean(), nullable=False, server_default="false")
    )


def downgrade() -> None:
    op.drop_column(TRANSACTIONS, "is_restated")
    op.drop_column(TRANSACTIONS, "instructed_amount")
    op.drop_column("payments", "gateway_name")
