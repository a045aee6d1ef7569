"""Store a bill's number, date, VAT and debtor, and where its values were read."""

import sqlalchemy as sa
from alembic import op

revision = "0019"
down_revision = "0018"

ENCRYPTED_COLUMNS = (
    "invoice_number",
    "vat_number",
    "vat_lines",
    "debtor_name",
    "debtor_address",
    "origins",
)


def upgrade() -> None:
    for name in ENCRYPTED_COLUMNS:
        op.add_column("invoices", sa.Column(name, sa.LargeBinary()))
    op.add_column("invoices", sa.Column("invoice_date", sa.Date()))
    op.add_column("invoices", sa.Column("page_index", sa.Integer()))
    op.add_column(
        "invoices", sa.Column("is_vat_edited", sa.Boolean(), server_default="f", nullable=False)
    )


def downgrade() -> None:
    for name in (*ENCRYPTED_COLUMNS, "invoice_date", "page_index", "is_vat_edited"):
        op.drop_column("invoices", name)
