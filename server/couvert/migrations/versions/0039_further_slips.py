"""Index the invoices that can have an alternative slip."""

import sqlalchemy as sa
from alembic import op

revision = "0039"
down_revision = "0038"


def upgrade() -> None:
    op.create_index(
        "ix_invoices_further_slips",
        "invoices",
        ["account_id"],
        postgresql_where=sa.text("slip_index > 0 OR slip_group_id IS NOT NULL"),
    )
