"""Add the details of documents, and order the archive and searches by the document's date."""

import sqlalchemy as sa
from alembic import op

revision = "0020"
down_revision = "0019"

SORT_DATE = "COALESCE(document_date, (received_at AT TIME ZONE 'Europe/Zurich')::date)"
DOCUMENT_COLUMN_NAMES = (
    "sort_date",
    "document_date",
    "category",
    "tax_year",
    "deadline",
    "edited_details",
    "is_title_provisional",
    "needs_reprocessing",
)


def upgrade() -> None:
    for column in (
        sa.Column("document_date", sa.Date()),
        sa.Column("category", sa.String(length=40)),
        sa.Column("tax_year", sa.Integer()),
        sa.Column("deadline", sa.Date()),
        sa.Column("edited_details", sa.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("is_title_provisional", sa.Boolean(), server_default="false", nullable=False),
        # The stored documents take the first default, and later ones the second.
        sa.Column("needs_reprocessing", sa.Boolean(), server_default="true", nullable=False),
        sa.Column("sort_date", sa.Date(), sa.Computed(SORT_DATE, persisted=True), nullable=False),
    ):
        op.add_column("documents", column)
    op.alter_column("documents", "needs_reprocessing", server_default="false")
    op.add_column(
        "extraction_jobs",
        sa.Column("is_reprocessing", sa.Boolean(), server_default="false", nullable=False),
    )
    op.create_index(
        "ix_documents_tax_year",
        "documents",
        ["account_id", "tax_year"],
        postgresql_where=sa.text("deleted_at IS NULL AND tax_year IS NOT NULL"),
    )
    op.create_index(
        "ix_documents_reprocessing",
        "documents",
        ["received_at"],
        postgresql_where=sa.text("needs_reprocessing"),
    )
    _replace_order_indexes(["sort_date", "received_at"], ["sort_date", "received_at"])


def downgrade() -> None:
    _replace_order_indexes(["archived_at"], ["received_at"])
    op.drop_column("extraction_jobs", "is_reprocessing")
    for name in DOCUMENT_COLUMN_NAMES:
        op.drop_column("documents", name)


def _replace_order_indexes(archive_order: list[str], search_order: list[str]) -> None:
    op.drop_index("ix_documents_archive")
    op.create_index(
        "ix_documents_archive",
        "documents",
        ["account_id", *archive_order, "id"],
        postgresql_where=sa.text("deleted_at IS NULL AND archived_at IS NOT NULL"),
    )
    op.drop_index("ix_documents_search")
    op.create_index(
        "ix_documents_search",
        "documents",
        ["account_id", *search_order, "id"],
        postgresql_include=["term_list_version"],
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
