"""Number the documents of each account, and add index segments and passages."""

import sqlalchemy as sa
from alembic import op

revision = "0032"
down_revision = "0031"

BLOOM_FILTER_BYTES = 1024


def upgrade() -> None:
    _number_documents()
    _detach_term_lists()
    op.create_table(
        "index_segments",
        sa.Column("id", sa.Uuid(), primary_key=True),
        _create_reference("account_id", "accounts.id"),
        sa.Column("first_document_number", sa.Integer(), nullable=False),
        sa.UniqueConstraint("account_id", "first_document_number"),
    )
    op.create_table(
        "index_segment_parts",
        sa.Column("id", sa.Uuid(), primary_key=True),
        _create_reference("segment_id", "index_segments.id"),
        sa.Column("part_index", sa.Integer(), nullable=False),
        sa.Column("ciphertext", sa.LargeBinary(), nullable=False),
        sa.UniqueConstraint("segment_id", "part_index"),
    )
    op.create_table(
        "passages",
        _create_reference("document_id", "documents.id"),
        sa.Column("passage_index", sa.Integer(), nullable=False),
        sa.Column("text", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("document_id", "passage_index"),
    )
    # Ciphertext does not compress, and a passage within its row is read with one page.
    op.execute("ALTER TABLE index_segment_parts ALTER ciphertext SET STORAGE EXTERNAL")
    op.execute("ALTER TABLE passages ALTER text SET STORAGE MAIN")


def _number_documents() -> None:
    op.add_column(
        "accounts", sa.Column("last_index_number", sa.Integer(), server_default="0", nullable=False)
    )
    op.drop_index("ix_documents_search")
    op.drop_column("documents", "term_list_version")
    op.add_column("documents", sa.Column("index_number", sa.Integer()))
    # The workers write the passages when they rebuild the outdated term lists.
    op.execute(
        """
        UPDATE documents SET index_number = numbers.number, is_term_list_outdated = true
        FROM (
            SELECT id, row_number() OVER (PARTITION BY account_id ORDER BY received_at) AS number
            FROM documents
        ) AS numbers
        WHERE numbers.id = documents.id
        """
    )
    op.alter_column("documents", "index_number", nullable=False)
    op.execute(
        """
        UPDATE accounts
        SET last_index_number = (SELECT count(*) FROM documents WHERE account_id = accounts.id)
        """
    )
    op.create_index(
        "ix_documents_search",
        "documents",
        ["account_id", "sort_date", "received_at", "id"],
        postgresql_include=["index_number"],
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_index(
        "ix_documents_receipts",
        "documents",
        ["account_id"],
        postgresql_where=sa.text("receipt_amount IS NOT NULL"),
    )


def _detach_term_lists() -> None:
    op.drop_constraint("fk_term_lists_id", "term_lists")
    op.drop_constraint("uq_term_lists_version", "term_lists")
    op.add_column("term_lists", sa.Column("account_id", sa.Uuid()))
    op.add_column("term_lists", sa.Column("document_number", sa.Integer()))
    op.add_column("term_lists", sa.Column("terms_offset", sa.Integer()))
    op.add_column("term_lists", sa.Column("created_at", sa.DateTime(timezone=True)))
    op.execute(
        f"""
        UPDATE term_lists
        SET account_id = documents.account_id, document_number = documents.index_number,
            terms_offset = {BLOOM_FILTER_BYTES}, created_at = now()
        FROM documents WHERE documents.id = term_lists.id
        """
    )
    for name in ("account_id", "document_number", "terms_offset", "created_at"):
        op.alter_column("term_lists", name, nullable=False)
    op.create_foreign_key(
        None, "term_lists", "accounts", ["account_id"], ["id"], ondelete="CASCADE"
    )
    op.create_index("ix_term_lists_account", "term_lists", ["account_id", "document_number"])


def _create_reference(name: str, target: str) -> sa.Column[object]:
    return sa.Column(name, sa.Uuid(), sa.ForeignKey(target, ondelete="CASCADE"), nullable=False)
