"""Record who changed an invoice's details, and keep the values that extraction read."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("invoices", sa.Column("slip_values", sa.LargeBinary(), nullable=True))
    op.create_table(
        "invoice_field_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("field", sa.String(length=40), nullable=False),
        sa.Column("previous_value", sa.LargeBinary(), nullable=True),
        sa.Column("new_value", sa.LargeBinary(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["users.id"],
            name=op.f("fk_invoice_field_changes_author_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["document_events.id"],
            name=op.f("fk_invoice_field_changes_event_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["invoice_id"],
            ["invoices.id"],
            name=op.f("fk_invoice_field_changes_invoice_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoice_field_changes")),
    )
    for column_name in ("author_id", "event_id", "invoice_id"):
        op.create_index(
            op.f(f"ix_invoice_field_changes_{column_name}"), "invoice_field_changes", [column_name]
        )


def downgrade() -> None:
    op.drop_table("invoice_field_changes")
    op.drop_column("invoices", "slip_values")
