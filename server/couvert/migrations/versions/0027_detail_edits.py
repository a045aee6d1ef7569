"""Record edited details in the history, and dismissed hints of the tax return."""

import sqlalchemy as sa
from alembic import op

revision = "0027"
down_revision = "0026"


def upgrade() -> None:
    op.add_column("document_events", sa.Column("detail_changes", sa.LargeBinary()))
    op.create_table(
        "dismissed_tax_hints",
        sa.Column(
            "document_id",
            sa.Uuid(),
            sa.ForeignKey("documents.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("tax_year", sa.Integer(), primary_key=True),
    )


def downgrade() -> None:
    op.drop_table("dismissed_tax_hints")
    op.drop_column("document_events", "detail_changes")
