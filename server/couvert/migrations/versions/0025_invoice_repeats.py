"""Add repeats, and invoices that never had a document."""

import sqlalchemy as sa
from alembic import op

revision = "0025"
down_revision = "0024"


def upgrade() -> None:
    op.create_table(
        "invoice_repeats",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "account_id",
            sa.Uuid(),
            sa.ForeignKey("accounts.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("details", sa.LargeBinary(), nullable=False),
        sa.Column("interval", sa.String(length=40), nullable=False),
        sa.Column("day_of_month", sa.Integer(), nullable=False),
        sa.Column("next_due_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date()),
        sa.Column("is_ended", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    for column in (
        sa.Column("is_manual", sa.Boolean(), nullable=False, server_default="f"),
        sa.Column("client_id", sa.Uuid()),
        sa.Column("repeat_id", sa.Uuid(), sa.ForeignKey("invoice_repeats.id", ondelete="SET NULL")),
        sa.Column("repeat_interval", sa.String(length=40)),
        sa.Column("repeat_date", sa.Date()),
    ):
        op.add_column("invoices", column)
    op.create_index("uq_invoices_client_id", "invoices", ["account_id", "client_id"], unique=True)
    op.create_index("uq_invoices_repeat", "invoices", ["repeat_id", "repeat_date"], unique=True)
    op.alter_column("invoice_field_changes", "invoice_id", nullable=True)
    op.add_column(
        "invoice_field_changes",
        sa.Column(
            "repeat_id",
            sa.Uuid(),
            sa.ForeignKey("invoice_repeats.id", ondelete="CASCADE"),
            index=True,
        ),
    )


def downgrade() -> None:
    op.execute("DELETE FROM invoice_field_changes WHERE invoice_id IS NULL")
    op.drop_column("invoice_field_changes", "repeat_id")
    op.alter_column("invoice_field_changes", "invoice_id", nullable=False)
    for name in ("repeat_date", "repeat_interval", "repeat_id", "client_id", "is_manual"):
        op.drop_column("invoices", name)
    op.drop_table("invoice_repeats")
