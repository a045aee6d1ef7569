"""Store the kind of a session, and the client ids of sign-in, account and partner requests."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"

CLIENT_ID_TABLES = (
    "accounts",
    "address_letters",
    "challenges",
    "memberships",
    "partners",
    "user_sessions",
)


def upgrade() -> None:
    for table_name in CLIENT_ID_TABLES:
        op.add_column(table_name, sa.Column("client_id", sa.Uuid()))
    op.create_index(op.f("ix_challenges_client_id"), "challenges", ["client_id"])
    op.create_unique_constraint(
        op.f("uq_partners_account_id_client_id"), "partners", ["account_id", "client_id"]
    )
    op.add_column("users", sa.Column("password_change_client_id", sa.Uuid()))
    op.add_column(
        "challenges",
        sa.Column(
            "session_id",
            sa.Uuid(),
            sa.ForeignKey("user_sessions.id", ondelete="CASCADE"),
            index=True,
        ),
    )
    # The web app accepts no session of this kind, so its earlier 30-day cookies stop working.
    op.add_column(
        "user_sessions",
        sa.Column("kind", sa.String(length=40), nullable=False, server_default="app"),
    )
    op.alter_column("user_sessions", "kind", server_default=None)


def downgrade() -> None:
    op.drop_column("user_sessions", "kind")
    op.execute("DELETE FROM challenges WHERE session_id IS NOT NULL")
    op.drop_column("challenges", "session_id")
    op.drop_column("users", "password_change_client_id")
    for table_name in CLIENT_ID_TABLES:
        op.drop_column(table_name, "client_id")
