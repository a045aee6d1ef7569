"""Store the addresses of the links in an HTML message."""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.add_column("documents", sa.Column("mail_links", sa.LargeBinary(), nullable=True))


def downgrade() -> None:
    op.drop_column("documents", "mail_links")
