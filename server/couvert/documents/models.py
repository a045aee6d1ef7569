from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from couvert.auth.models import User
from couvert.core.database import AccountId, Base, CreatedAt, PrimaryKey
from couvert.core.encrypted_types import EncryptedJson, EncryptedText, RowCiphertext
from couvert.partners.models import Partner

DocumentId = Annotated[UUID, mapped_column(ForeignKey("documents.id", ondelete="CASCADE"))]
UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)]
# Content in a business account outlives the login of the employee who wrote it.
OptionalUserId = Annotated[
    UUID | None, mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
]
SequenceNumber = Annotated[int, mapped_column(BigInteger, Identity())]


class DocumentSource(StrEnum):
    SCAN = "scan"
    UPLOAD = "upload"
    EMAIL = "email"
    REDIRECT = "redirect"


class DocumentStatus(StrEnum):
    NEW = "new"
    PROCESSED = "processed"
    ARCHIVED = "archived"


class ExtractionStatus(StrEnum):
    """`PENDING`, `COMPLETED`, or the cause of a failed extraction."""

    PENDING = "pending"
    COMPLETED = "completed"
    PASSWORD_PROTECTED = "password_protected"
    DAMAGED = "damaged"
    FAILED = "failed"


class DocumentEventKind(StrEnum):
    RECEIVED = "received"
    RENAMED = "renamed"
    FORWARDED = "forwarded"
    FORWARDING_FAILED = "forwarding_failed"
    EDITED = "edited"
    INVOICE_DECLARED = "invoice_declared"
    INVOICE_DISMISSED = "invoice_dismissed"
    INVOICE_RESTORED = "invoice_restored"
    MARKED_PAID = "marked_paid"
    MARKED_UNPAID = "marked_unpaid"
    PAYMENT_SCHEDULED = "payment_scheduled"
    PAYMENT_CANCELLED = "payment_cancelled"
    PAYMENT_REJECTED = "payment_rejected"
    PAID = "paid"
    PROCESSED = "processed"
    ARCHIVED = "archived"
    MOVED_TO_POSTBOX = "moved_to_postbox"
    MARKED_NEW = "marked_new"
    DELETED = "deleted"
    BLOCKED = "blocked"
    RESTORED = "restored"


class Tag(Base):
    __tablename__ = "tags"
    __table_args__ = (UniqueConstraint("account_id", "name_hash"),)

    id: Mapped[PrimaryKey]
    account_id: Mapped[AccountId]
    name: Mapped[str] = mapped_column(EncryptedText)
    name_hash: Mapped[bytes]

    document_count: Mapped[int] = query_expression()


class Document(Base):
    __tablename__ = "documents"
    __table_args__ = (
        UniqueConstraint("account_id", "client_id"),
        Index(
            "ix_documents_postbox",
            "account_id",
            "received_at",
            "id",
            postgresql_where=text("deleted_at IS NULL AND archived_at IS NULL"),
        ),
        Index(
            "ix_documents_archive",
            "account_id",
            "archived_at",
            "id",
            postgresql_where=text("deleted_at IS NULL AND archived_at IS NOT NULL"),
        ),
        Index(
            "ix_documents_trash",
            "account_id",
            "deleted_at",
            "id",
            postgresql_where=text("deleted_at IS NOT NULL"),
        ),
        Index(
            "ix_documents_search",
            "account_id",
            "received_at",
            "id",
            postgresql_include=["term_list_version"],
            postgresql_where=text("deleted_at IS NULL"),
        ),
        Index(
            "ix_documents_partner",
            "account_id",
            "sender_partner_id",
            postgresql_where=text("deleted_at IS NULL"),
        ),
        Index("ix_documents_sender", "account_id", "sender_hash"),
        Index("ix_documents_outdated", "id", postgresql_where=text("is_term_list_outdated")),
    )

    id: Mapped[PrimaryKey]
    account_id: Mapped[AccountId]
    client_id: Mapped[UUID | None]
    source: Mapped[DocumentSource]
    title: Mapped[str] = mapped_column(EncryptedText)
    status: Mapped[DocumentStatus] = mapped_column(default=DocumentStatus.NEW)
    is_invoice: Mapped[bool] = mapped_column(default=False)
    assignee_id: Mapped[OptionalUserId]
    received_at: Mapped[datetime]
    archived_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
    # Mail of a blocked sender has no invoice and is not counted against the plan until restored.
    is_blocked: Mapped[bool] = mapped_column(server_default=text("false"))

    sender_name: Mapped[str | None] = mapped_column(EncryptedText)
    sender_hash: Mapped[bytes | None]
    sender_partner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("partners.id", ondelete="SET NULL"), index=True
    )
    is_partner_set_by_user: Mapped[bool] = mapped_column(default=False)

    file_name: Mapped[str] = mapped_column(EncryptedText)
    mime_type: Mapped[str]
    size_bytes: Mapped[int]
    file_key: Mapped[str]
    # Equals `file_key` when the original is a PDF that the viewer can show.
    viewer_file_key: Mapped[str | None]
    viewer_size_bytes: Mapped[int | None]
    thumbnail_file_key: Mapped[str | None]

    extraction_status: Mapped[ExtractionStatus] = mapped_column(default=ExtractionStatus.PENDING)
    page_count: Mapped[int | None]
    is_truncated: Mapped[bool] = mapped_column(default=False)
    text_content: Mapped[str] = mapped_column(EncryptedText, default="", deferred=True)
    # A copy of `TermList.version`, so that a search reads its candidates from one index.
    term_list_version: Mapped[int | None] = mapped_column(BigInteger, index=True)
    is_term_list_outdated: Mapped[bool] = mapped_column(default=False)

    # The From header of the received message. None if it has none, or was received by 1.0.0.
    mail_from_address: Mapped[str | None] = mapped_column(EncryptedText, deferred_group="mail")
    is_mail_from_verified: Mapped[bool] = mapped_column(default=False)
    # The author that the message states, which a forward only quotes. It is never verified.
    mail_sender_address: Mapped[str | None] = mapped_column(EncryptedText, deferred_group="mail")
    mail_subject: Mapped[str | None] = mapped_column(EncryptedText, deferred_group="mail")
    mail_body: Mapped[str | None] = mapped_column(EncryptedText, deferred_group="mail")
    # The start and end in `mail_body`, and the URL, of each link of an HTML message.
    mail_links: Mapped[list[tuple[int, int, str]] | None] = mapped_column(
        EncryptedJson, deferred_group="mail"
    )
    # The text of a forward to which the message was attached.
    mail_cover_note: Mapped[str | None] = mapped_column(EncryptedText, deferred_group="mail")
    skipped_attachment_names: Mapped[list[str]] = mapped_column(
        EncryptedJson, default=list, deferred_group="mail"
    )

    sender_partner: Mapped[Partner | None] = relationship()
    assignee: Mapped[User | None] = relationship()
    tags: Mapped[list[Tag]] = relationship(
        secondary="document_tags", order_by="DocumentTag.sequence_number", viewonly=True
    )

    # Loaded by `queries.select_documents`.
    comment_count: Mapped[int] = query_expression()
    is_unread: Mapped[bool] = query_expression()
    # Loaded by a search, for its snippets.
    comment_texts: Mapped[list[str] | None] = query_expression()

    @property
    def sender_display_name(self) -> str | None:
        return self.sender_partner.name if self.sender_partner else self.sender_name


class DocumentTag(Base):
    __tablename__ = "document_tags"
    __table_args__ = (Index("ix_document_tags_tag", "tag_id", "document_id"),)

    document_id: Mapped[DocumentId] = mapped_column(primary_key=True)
    tag_id: Mapped[UUID] = mapped_column(
        ForeignKey("tags.id", ondelete="CASCADE"), primary_key=True
    )
    sequence_number: Mapped[SequenceNumber]


class ReadReceipt(Base):
    """Exists once a user has opened a document."""

    __tablename__ = "read_receipts"

    document_id: Mapped[DocumentId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True)


class Comment(Base):
    __tablename__ = "comments"
    __table_args__ = (UniqueConstraint("document_id", "client_id"),)

    id: Mapped[PrimaryKey]
    document_id: Mapped[DocumentId]
    client_id: Mapped[UUID]
    author_id: Mapped[OptionalUserId]
    text: Mapped[str] = mapped_column(EncryptedText)
    sequence_number: Mapped[SequenceNumber]
    created_at: Mapped[CreatedAt]

    author: Mapped[User | None] = relationship(lazy="joined")

    @property
    def author_name(self) -> str | None:
        return self.author.name if self.author else None


class Forwarding(Base):
    """One request to forward a document. `mail_id` is its outbox row, if it goes by e-mail."""

    __tablename__ = "forwardings"
    __table_args__ = (UniqueConstraint("document_id", "client_id"),)

    id: Mapped[PrimaryKey]
    account_id: Mapped[AccountId] = mapped_column(index=True)
    # The row outlives its document, so that a later failure still reaches its author.
    document_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("documents.id", ondelete="SET NULL")
    )
    client_id: Mapped[UUID]
    author_id: Mapped[OptionalUserId]
    mail_id: Mapped[UUID | None] = mapped_column(unique=True)
    created_at: Mapped[CreatedAt]

    author: Mapped[User | None] = relationship()


class DocumentEvent(Base):
    """One entry of a document's history."""

    __tablename__ = "document_events"

    id: Mapped[PrimaryKey]
    document_id: Mapped[DocumentId] = mapped_column(index=True)
    kind: Mapped[DocumentEventKind]
    actor_id: Mapped[OptionalUserId]
    detail: Mapped[str | None] = mapped_column(EncryptedText)
    sequence_number: Mapped[SequenceNumber]
    created_at: Mapped[CreatedAt]

    actor: Mapped[User | None] = relationship(lazy="joined")

    @property
    def actor_name(self) -> str | None:
        return self.actor.name if self.actor else None


class TermList(Base):
    """The encrypted search terms of the document with the same `id`.

    Every edit draws a new random `version`. Processes cache term lists by version, so that no
    cache needs invalidation.
    """

    __tablename__ = "term_lists"

    id: Mapped[DocumentId] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger, unique=True)
    ciphertext: Mapped[bytes] = mapped_column(RowCiphertext)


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
