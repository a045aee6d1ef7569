"""Add the version of a document's viewer PDF and thumbnail."""

import sqlalchemy as sa
from alembic import op

revision = "0021"
down_revision = "0020"


def upgrade() -> None:
    column = sa.Column("rendition_version", sa.Integer(), server_default="0", nullable=False)
    op.add_column("documents", column)


def downgrade() -> None:
    op.drop_column("documents", "rendition_version")
