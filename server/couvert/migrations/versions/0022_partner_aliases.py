"""Store the aliases of partners and who entered an IBAN, and drop the partners' lookup hashes."""

import sqlalchemy as sa
from alembic import op

revision = "0022"
down_revision = "0021"


def upgrade() -> None:
    op.create_table(
        "partner_aliases",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "account_id",
            sa.Uuid(),
            sa.ForeignKey("accounts.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column(
            "partner_id", sa.Uuid(), sa.ForeignKey("partners.id", ondelete="CASCADE"), index=True
        ),
        sa.Column("kind", sa.String(length=40), nullable=False),
        sa.Column("value", sa.LargeBinary(), nullable=False),
    )
    op.add_column("partners", sa.Column("merge_client_id", sa.Uuid()))
    op.add_column("partners", sa.Column("iban_changed_at", sa.DateTime(timezone=True)))
    op.add_column(
        "partners",
        sa.Column(
            "iban_changed_by_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="SET NULL"),
            index=True,
        ),
    )
    for column_name in ("name_hash", "iban_hash", "email_hash"):
        op.drop_column("partners", column_name)
