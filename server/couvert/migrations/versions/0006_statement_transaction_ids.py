"""Keep the UETR and the message type of a statement transaction, to compare it across files."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"

TABLE_NAME = "statement_transactions"


def upgrade() -> None:
    op.add_column(TABLE_NAME, sa.Column("uetr", sa.Text(), nullable=True))
    op.add_column(TABLE_NAME, sa.Column("message_type", sa.String(length=40), nullable=True))
    op.create_index(op.f("ix_statement_transactions_uetr"), TABLE_NAME, ["uetr"])
    op.create_index(op.f("ix_statement_transactions_value_date"), TABLE_NAME, ["value_date"])


def downgrade() -> None:
    op.drop_index(op.f("ix_statement_transactions_value_date"), table_name=TABLE_NAME)
    op.drop_column(TABLE_NAME, "message_type")
    op.drop_column(TABLE_NAME, "uetr")
