"""Keep the result of a completed consent, so that its completion can be repeated."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.add_column("pending_consents", sa.Column("code_hash", sa.LargeBinary(), nullable=True))
    op.add_column("pending_consents", sa.Column("bank_account_id", sa.Uuid(), nullable=True))
    op.create_index(
        op.f("ix_pending_consents_bank_account_id"), "pending_consents", ["bank_account_id"]
    )
    op.create_foreign_key(
        op.f("fk_pending_consents_bank_account_id"),
        "pending_consents",
        "bank_accounts",
        ["bank_account_id"],
        ["id"],
        ondelete="CASCADE",
    )


def downgrade() -> None:
    op.execute("DELETE FROM pending_consents WHERE code_hash IS NOT NULL")
    op.drop_column("pending_consents", "bank_account_id")
    op.drop_column("pending_consents", "code_hash")
