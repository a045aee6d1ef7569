"""Add reminders on documents, and the originals of documents whose pages were edited."""

import sqlalchemy as sa
from alembic import op

revision = "0024"
down_revision = "0023"


def upgrade() -> None:
    op.create_table(
        "document_reminders",
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("last_due_date", sa.Date()),
        sa.Column("note", sa.LargeBinary()),
        sa.Column("repeats_yearly", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["document_id"], ["documents.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("document_id", "author_id"),
    )
    op.create_index(
        "ix_document_reminders_pending",
        "document_reminders",
        ["due_date"],
        postgresql_where=sa.text("due_date IS DISTINCT FROM last_due_date"),
    )
    op.create_table(
        "original_files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("file_key", sa.Text(), nullable=False),
        sa.Column("mime_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    original_key = sa.ForeignKey("original_files.id", ondelete="SET NULL")
    for column in (
        sa.Column("returned_at", sa.DateTime(timezone=True)),
        sa.Column("deadline_quote", sa.LargeBinary()),
        sa.Column("original_id", sa.Uuid(), original_key, index=True),
        sa.Column("page_edit_id", sa.Uuid()),
    ):
        op.add_column("documents", column)
    _replace_postbox_index("COALESCE(returned_at, received_at)")


def downgrade() -> None:
    _replace_postbox_index("received_at")
    for name in ("returned_at", "deadline_quote", "original_id", "page_edit_id"):
        op.drop_column("documents", name)
    op.drop_table("original_files")
    op.drop_table("document_reminders")


def _replace_postbox_index(time_expression: str) -> None:
    op.drop_index("ix_documents_postbox", "documents")
    op.create_index(
        "ix_documents_postbox",
        "documents",
        ["account_id", sa.text(time_expression), "id"],
        postgresql_where=sa.text("deleted_at IS NULL AND archived_at IS NULL"),
    )
