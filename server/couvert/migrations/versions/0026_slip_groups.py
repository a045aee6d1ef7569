"""Link the slips of one bill that a split has moved to different documents."""

import sqlalchemy as sa
from alembic import op

revision = "0026"
down_revision = "0025"


def upgrade() -> None:
    op.add_column("invoices", sa.Column("slip_group_id", sa.Uuid(), index=True))


def downgrade() -> None:
    op.drop_column("invoices", "slip_group_id")
