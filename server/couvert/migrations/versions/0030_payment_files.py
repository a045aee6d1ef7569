"""Store payment files, and the date on which an invoice was exported for e-banking."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0030"
down_revision = "0029"


def upgrade() -> None:
    op.create_table(
        "payment_files",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "account_id",
            sa.Uuid(),
            sa.ForeignKey("accounts.id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "author_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("format", sa.String(length=40), nullable=False),
        sa.Column("debtor_iban", sa.LargeBinary()),
        sa.Column("invoice_versions", JSONB(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("account_id", "client_id"),
    )
    op.add_column("invoices", sa.Column("export_date", sa.Date()))
    op.add_column("invoices", sa.Column("exported_iban_hash", sa.LargeBinary()))


def downgrade() -> None:
    op.drop_column("invoices", "exported_iban_hash")
    op.drop_column("invoices", "export_date")
    op.drop_table("payment_files")
