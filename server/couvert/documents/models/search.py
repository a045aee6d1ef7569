from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, update
from sqlalchemy.engine.default import DefaultExecutionContext
from sqlalchemy.orm import Mapped, mapped_column

from couvert.accounts.models import Account
from couvert.core.database import AccountId, Base, CreatedAt, PrimaryKey
from couvert.core.encrypted_types import EncryptedText, RowCiphertext
from couvert.documents.models.columns import DocumentId, UserId


def allocate_index_number(context: DefaultExecutionContext) -> int:
    """Return the next `Document.index_number` in the account of the row that is inserted."""
    assert context.current_parameters is not None
    index_number: int = context.connection.scalars(
        update(Account)
        .filter_by(id=context.current_parameters["account_id"])
        .values(last_index_number=Account.last_index_number + 1)
        .returning(Account.last_index_number)
    ).one()
    return index_number


class TermList(Base):
    """The search terms of the document `id`, from its last change until they are in a segment.

    It outranks what a segment has for `document_number`. A purged document leaves an empty one.
    """

    __tablename__ = "term_lists"
    __table_args__ = (Index("ix_term_lists_account", "account_id", "document_number"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[AccountId]
    document_number: Mapped[int]
    # Random, and new after each change.
    version: Mapped[int] = mapped_column(BigInteger)
    ciphertext: Mapped[bytes] = mapped_column(RowCiphertext)
    # Release 1.0.0 stored a Bloom filter before the terms.
    terms_offset: Mapped[int]
    created_at: Mapped[CreatedAt]


class IndexSegment(Base):
    """The index of the documents from `first_document_number` to the account's next segment.

    A merge replaces the row and never changes it, so caches need no invalidation.
    """

    __tablename__ = "index_segments"
    __table_args__ = (UniqueConstraint("account_id", "first_document_number"),)

    id: Mapped[PrimaryKey]
    account_id: Mapped[AccountId]
    first_document_number: Mapped[int]


class IndexSegmentPart(Base):
    """A slice of an encoded segment. A connection's buffer keeps the size of its largest row."""

    __tablename__ = "index_segment_parts"
    __table_args__ = (UniqueConstraint("segment_id", "part_index"),)

    id: Mapped[PrimaryKey]
    segment_id: Mapped[UUID] = mapped_column(ForeignKey("index_segments.id", ondelete="CASCADE"))
    part_index: Mapped[int]
    ciphertext: Mapped[bytes] = mapped_column(RowCiphertext)


class Passage(Base):
    """A piece of a document's texts, from which a search takes the snippet."""

    __tablename__ = "passages"

    document_id: Mapped[DocumentId] = mapped_column(primary_key=True)
    passage_index: Mapped[int] = mapped_column(primary_key=True)
    text: Mapped[str] = mapped_column(EncryptedText)


class RecentSearch(Base):
    """One entry of a user's search history in an account."""

    __tablename__ = "recent_searches"
    __table_args__ = (UniqueConstraint("account_id", "user_id", "criteria_hash"),)

    id: Mapped[PrimaryKey]
    account_id: Mapped[AccountId]
    user_id: Mapped[UserId]
    criteria_json: Mapped[str] = mapped_column(EncryptedText)
    criteria_hash: Mapped[bytes]
    searched_at: Mapped[datetime]
