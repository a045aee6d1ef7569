"""Add blocked senders, the latest refusal of a message and the time of a new-mail notification."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.alter_column(
        "accounts", "plan_limit_notified_at", new_column_name="mail_refusal_notified_at"
    )
    op.add_column("accounts", sa.Column("mail_refusal_cause", sa.String(length=40)))
    op.add_column("accounts", sa.Column("mail_refusal_free_bytes", sa.BigInteger()))
    op.add_column("accounts", sa.Column("mail_refused_at", sa.DateTime(timezone=True)))
    op.add_column(
        "documents",
        sa.Column("is_blocked", sa.Boolean(), nullable=False, server_default=sa.text("false")),
    )
    op.create_table(
        "blocked_senders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("address", sa.LargeBinary(), nullable=False),
        sa.Column("address_hash", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("account_id", "address_hash"),
    )
    op.create_table(
        "new_mail_notifications",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("account_id", "user_id"),
    )


def downgrade() -> None:
    op.drop_table("new_mail_notifications")
    op.drop_table("blocked_senders")
    op.drop_column("documents", "is_blocked")
    op.drop_column("accounts", "mail_refused_at")
    op.drop_column("accounts", "mail_refusal_free_bytes")
    op.drop_column("accounts", "mail_refusal_cause")
    op.alter_column(
        "accounts", "mail_refusal_notified_at", new_column_name="plan_limit_notified_at"
    )
