"""Name sessions, allow one owner an account, and store the operator's actions on logins."""

import sqlalchemy as sa
from alembic import op

revision = "0037"
down_revision = "0036"


def upgrade() -> None:
    op.add_column("users", sa.Column("suspended_at", sa.DateTime(timezone=True)))
    op.add_column("user_sessions", sa.Column("device_name", sa.LargeBinary()))
    op.add_column("user_sessions", sa.Column("browser_name", sa.LargeBinary()))
    op.create_index(
        "uq_memberships_owner",
        "memberships",
        ["account_id"],
        unique=True,
        postgresql_where=sa.text("role = 'owner'"),
    )
    op.create_table(
        "operator_actions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("operator_id", sa.Text(), nullable=False),
        sa.Column("kind", sa.String(length=40), nullable=False),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), index=True),
        sa.Column(
            "account_id", sa.Uuid(), sa.ForeignKey("accounts.id", ondelete="CASCADE"), index=True
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "login_recoveries",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            unique=True,
        ),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False, unique=True),
        sa.Column("stop_token_hash", sa.LargeBinary(), nullable=False, unique=True),
        sa.Column("usable_from", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "challenge_id",
            sa.Uuid(),
            sa.ForeignKey("challenges.id", ondelete="SET NULL"),
            index=True,
        ),
        sa.Column("password_hash", sa.Text()),
    )


def downgrade() -> None:
    op.drop_table("login_recoveries")
    op.drop_table("operator_actions")
    op.execute("DELETE FROM challenges WHERE purpose = 'email_change'")
    op.drop_index("uq_memberships_owner", table_name="memberships")
    op.drop_column("user_sessions", "browser_name")
    op.drop_column("user_sessions", "device_name")
    op.drop_column("users", "suspended_at")
