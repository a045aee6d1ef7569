"""Store the text of a forward whose documents come from attached messages."""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.add_column("documents", sa.Column("mail_cover_note", sa.LargeBinary(), nullable=True))


def downgrade() -> None:
    op.drop_column("documents", "mail_cover_note")
