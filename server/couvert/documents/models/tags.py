from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, query_expression

from couvert.core.database import AccountId, Base, PrimaryKey
from couvert.core.encrypted_types import EncryptedText
from couvert.documents.models.columns import DocumentId, SequenceNumber, UserId


class Tag(Base):
    __tablename__ = "tags"
    __table_args__ = (UniqueConstraint("account_id", "name_hash"),)

    id: Mapped[PrimaryKey]
    account_id: Mapped[AccountId]
    name: Mapped[str] = mapped_column(EncryptedText)
    name_hash: Mapped[bytes]

    document_count: Mapped[int] = query_expression()


class DocumentTag(Base):
    __tablename__ = "document_tags"
    __table_args__ = (Index("ix_document_tags_tag", "tag_id", "document_id"),)

    document_id: Mapped[DocumentId] = mapped_column(primary_key=True)
    tag_id: Mapped[UUID] = mapped_column(
        ForeignKey("tags.id", ondelete="CASCADE"), primary_key=True
    )
    sequence_number: Mapped[SequenceNumber]


class TagAuthor(Base):
    """A user who has entered the name of a tag, and so sees it even with assigned access."""

    __tablename__ = "tag_authors"

    tag_id: Mapped[UUID] = mapped_column(
        ForeignKey("tags.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(primary_key=True)
