"""Store the From header of a received message and its DKIM result.

Existing documents get no address: their `mail_sender_address` can be a quoted sender.
"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("documents", sa.Column("mail_from_address", sa.LargeBinary(), nullable=True))
    op.add_column(
        "documents",
        sa.Column("is_mail_from_verified", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.alter_column("documents", "is_mail_from_verified", server_default=None)


def downgrade() -> None:
    op.drop_column("documents", "is_mail_from_verified")
    op.drop_column("documents", "mail_from_address")
