"""Record who checked which version of an invoice."""

import sqlalchemy as sa
from alembic import op

revision = "0018"
down_revision = "0017"


def upgrade() -> None:
    op.add_column("invoices", sa.Column("checked_by_id", sa.Uuid()))
    op.add_column("invoices", sa.Column("checked_version", sa.Integer()))
    op.add_column("invoices", sa.Column("checked_at", sa.DateTime(timezone=True)))
    op.create_index("ix_invoices_checked_by_id", "invoices", ["checked_by_id"])
    op.create_foreign_key(
        "fk_invoices_checked_by_id",
        "invoices",
        "users",
        ["checked_by_id"],
        ["id"],
        ondelete="SET NULL",
    )


def downgrade() -> None:
    op.drop_column("invoices", "checked_at")
    op.drop_column("invoices", "checked_version")
    op.drop_column("invoices", "checked_by_id")
