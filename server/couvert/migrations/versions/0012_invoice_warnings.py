"""Record a payment's unknown outcome on its invoice, and drop the unused creditor index."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.add_column(
        "invoices",
        sa.Column("has_unknown_payment_outcome", sa.Boolean(), nullable=False, server_default="f"),
    )
    op.drop_index("ix_invoices_creditor", table_name="invoices")


def downgrade() -> None:
    op.create_index("ix_invoices_creditor", "invoices", ["creditor_hash"])
    op.drop_column("invoices", "has_unknown_payment_outcome")
