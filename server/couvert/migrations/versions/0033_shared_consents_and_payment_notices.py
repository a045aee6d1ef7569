"""Share a consent between bank accounts, and store what banks report about a payment."""

import sqlalchemy as sa
from alembic import op

revision = "0033"
down_revision = "0032"


def upgrade() -> None:
    _create_tables()
    op.add_column(
        "bank_accounts",
        sa.Column("bank_consent_id", sa.Uuid(), sa.ForeignKey("bank_consents.id"), index=True),
    )
    op.execute(
        """
        INSERT INTO bank_consents (id, account_id, bank_id, token, expires_at)
        SELECT id, account_id, bank_id, consent_token, consent_expires_at
        FROM bank_accounts WHERE NOT is_removed
        """
    )
    op.execute("UPDATE bank_accounts SET bank_consent_id = id WHERE NOT is_removed")
    op.drop_column("bank_accounts", "consent_token")
    op.create_check_constraint(
        "consent_consistent", "bank_accounts", "is_removed = (bank_consent_id IS NULL)"
    )

    consent_key = sa.ForeignKey("bank_consents.id", ondelete="SET NULL")
    op.add_column(
        "pending_consents", sa.Column("bank_consent_id", sa.Uuid(), consent_key, index=True)
    )
    op.add_column("pending_consents", sa.Column("granted_accounts", sa.LargeBinary()))

    for name in ("ultimate_debtor", "user_device", "bank_reference"):
        op.add_column("payments", sa.Column(name, sa.LargeBinary()))
    op.add_column("payments", sa.Column("notice", sa.String(length=40)))
    op.add_column(
        "payments",
        sa.Column("is_settled_manually", sa.Boolean(), server_default="false", nullable=False),
    )
    default_bank_key = "00000000-0000-0000-0000-000000000000"
    op.add_column(
        "payments",
        sa.Column("bank_key", sa.Uuid(), server_default=default_bank_key, nullable=False),
    )


def _create_tables() -> None:
    account_key = sa.ForeignKey("accounts.id", ondelete="CASCADE")
    op.create_table(
        "bank_consents",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("account_id", sa.Uuid(), account_key, nullable=False, index=True),
        sa.Column("bank_id", sa.LargeBinary(), nullable=False),
        sa.Column("token", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "consent_revocations",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("bank_id", sa.LargeBinary(), nullable=False),
        sa.Column("token", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "bank_schedules",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("failure_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("available_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    for name in (
        "bank_key",
        "is_settled_manually",
        "notice",
        "bank_reference",
        "user_device",
        "ultimate_debtor",
    ):
        op.drop_column("payments", name)
    op.drop_column("pending_consents", "granted_accounts")
    op.drop_column("pending_consents", "bank_consent_id")

    op.add_column("bank_accounts", sa.Column("consent_token", sa.LargeBinary()))
    # A removed bank account needs any valid ciphertext, since its token is never used.
    op.execute(
        """
        UPDATE bank_accounts SET consent_token = coalesce(
            (SELECT token FROM bank_consents WHERE bank_consents.id = bank_consent_id), bank_id
        )
        """
    )
    op.alter_column("bank_accounts", "consent_token", nullable=False)
    op.drop_column("bank_accounts", "bank_consent_id")
    for name in ("bank_schedules", "consent_revocations", "bank_consents"):
        op.drop_table(name)
