"""Store the amount that a user gives a receipt."""

import sqlalchemy as sa
from alembic import op

revision = "0028"
down_revision = "0027"


def upgrade() -> None:
    op.add_column("documents", sa.Column("receipt_amount", sa.Numeric(12, 2)))
    op.add_column("documents", sa.Column("receipt_currency", sa.String(length=40)))


def downgrade() -> None:
    op.drop_column("documents", "receipt_currency")
    op.drop_column("documents", "receipt_amount")
