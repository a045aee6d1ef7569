"""Add a member's access, and record who added documents, invoices, repeats, partners and tags."""

import sqlalchemy as sa
from alembic import op

revision = "0031"
down_revision = "0030"

TABLES_WITH_AUTHOR = ("documents", "invoices", "invoice_repeats", "partners")


def upgrade() -> None:
    op.add_column(
        "memberships", sa.Column("access", sa.String(40), server_default="full", nullable=False)
    )
    op.add_column(
        "memberships",
        sa.Column("visibility_version", sa.Integer(), server_default="0", nullable=False),
    )
    op.create_check_constraint(
        op.f("ck_memberships_admin_has_full_access"),
        "memberships",
        "role = 'member' OR access = 'full'",
    )
    for table in TABLES_WITH_AUTHOR:
        author = sa.ForeignKey("users.id", ondelete="SET NULL")
        op.add_column(table, sa.Column("added_by_id", sa.Uuid(), author, index=True))
    op.execute(
        """
        UPDATE documents SET added_by_id = events.actor_id
        FROM document_events AS events
        WHERE events.document_id = documents.id
            AND events.kind = 'received' AND events.actor_id IS NOT NULL
        """
    )
    op.create_table(
        "tag_authors",
        sa.Column(
            "tag_id", sa.Uuid(), sa.ForeignKey("tags.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            primary_key=True,
            index=True,
        ),
    )


def downgrade() -> None:
    op.drop_table("tag_authors")
    for table in TABLES_WITH_AUTHOR:
        op.drop_column(table, "added_by_id")
    op.drop_column("memberships", "visibility_version")
    op.drop_column("memberships", "access")
