from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Computed,
    ForeignKey,
    Index,
    Text,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from couvert.auth.models import User
from couvert.core.database import AccountId, Base, PrimaryKey
from couvert.core.encrypted_types import EncryptedJson, EncryptedText
from couvert.documents.models.columns import OptionalUserId
from couvert.documents.models.original_file import OriginalFile
from couvert.documents.models.reminder import DocumentReminder
from couvert.documents.models.search import allocate_index_number
from couvert.documents.models.tags import Tag
from couvert.extraction.results import DocumentCategory
from couvert.partners.models import Partner
from couvert.swiss_payments.currency import Currency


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


class Document(Base):
    __tablename__ = "documents"
    __table_args__ = (
        UniqueConstraint("account_id", "client_id"),
        Index(
            "ix_documents_postbox",
            "account_id",
            text("COALESCE(returned_at, received_at)"),
            "id",
            postgresql_where=text("deleted_at IS NULL AND archived_at IS NULL"),
        ),
        Index(
            "ix_documents_archive",
            "account_id",
            "sort_date",
            "received_at",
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
            "sort_date",
            "received_at",
            "id",
            postgresql_include=["index_number"],
            postgresql_where=text("deleted_at IS NULL"),
        ),
        Index(
            "ix_documents_partner",
            "account_id",
            "sender_partner_id",
            postgresql_where=text("deleted_at IS NULL"),
        ),
        Index(
            "ix_documents_tax_year",
            "account_id",
            "tax_year",
            postgresql_where=text("deleted_at IS NULL AND tax_year IS NOT NULL"),
        ),
        Index(
            "ix_documents_reprocessing", "received_at", postgresql_where=text("needs_reprocessing")
        ),
        Index(
            "ix_documents_receipts",
            "account_id",
            postgresql_where=text("receipt_amount IS NOT NULL"),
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
    added_by_id: Mapped[OptionalUserId]
    received_at: Mapped[datetime]
    # When a reminder last returned it to the postbox.
    returned_at: Mapped[datetime | None]
    archived_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
    # Mail of a blocked sender has no invoice and is not counted against the plan until restored.
    is_blocked: Mapped[bool] = mapped_column(server_default=text("false"))

    # The title is a generated file name, or was read from the content. Extraction replaces it.
    is_title_provisional: Mapped[bool] = mapped_column(server_default="false")
    document_date: Mapped[date | None]
    sort_date: Mapped[date] = mapped_column(
        Computed("COALESCE(document_date, (received_at AT TIME ZONE 'Europe/Zurich')::date)")
    )
    # Never `INVOICE`: see `effective_category`.
    category: Mapped[DocumentCategory | None]
    tax_year: Mapped[int | None]
    deadline: Mapped[date | None]
    # Entered by a user. Both are set, or neither.
    receipt_amount: Mapped[Decimal | None]
    receipt_currency: Mapped[Currency | None]
    # The text before the deadline, the deadline as printed, and the text after it.
    deadline_quote: Mapped[tuple[str, str, str] | None] = mapped_column(
        EncryptedJson, deferred=True
    )
    # The `DetailField` values that users have edited. Extraction leaves them unchanged.
    edited_details: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")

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
    # Set if `file_key` is an unlocked, rotated or split copy.
    original_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("original_files.id", ondelete="SET NULL"), index=True
    )
    # The `clientId` of the latest request that rotated or split its pages.
    page_edit_id: Mapped[UUID | None]
    # Equals `file_key` when the original is a PDF that the viewer can show.
    viewer_file_key: Mapped[str | None]
    viewer_size_bytes: Mapped[int | None]
    thumbnail_file_key: Mapped[str | None]
    # Grows when the viewer PDF and the thumbnail are replaced. Clients cache them by it.
    rendition_version: Mapped[int] = mapped_column(default=0, server_default="0")

    extraction_status: Mapped[ExtractionStatus] = mapped_column(default=ExtractionStatus.PENDING)
    needs_reprocessing: Mapped[bool] = mapped_column(server_default="false")
    page_count: Mapped[int | None]
    is_truncated: Mapped[bool] = mapped_column(default=False)
    text_content: Mapped[str] = mapped_column(EncryptedText, default="", deferred=True)
    # Identifies the document in the search index of its account. Never reused.
    index_number: Mapped[int] = mapped_column(default=allocate_index_number)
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
    assignee: Mapped[User | None] = relationship(foreign_keys="Document.assignee_id")
    original: Mapped[OriginalFile | None] = relationship()
    tags: Mapped[list[Tag]] = relationship(
        secondary="document_tags", order_by="DocumentTag.sequence_number", viewonly=True
    )

    # Loaded by `queries.select_documents`.
    comment_count: Mapped[int] = query_expression()
    is_unread: Mapped[bool] = query_expression()
    reminder: Mapped[DocumentReminder | None] = relationship(viewonly=True, lazy="raise")

    @classmethod
    def is_visible_to(cls, user_id: UUID | Mapped[UUID] | None) -> ColumnElement[bool]:
        """Return the SQL condition that `user_id` is one of the `viewer_ids`."""
        return (cls.assignee_id == user_id) | (cls.added_by_id == user_id)

    @property
    def viewer_ids(self) -> set[UUID]:
        """The users who see it even with assigned access."""
        return set(filter(None, [self.assignee_id, self.added_by_id]))

    @property
    def has_edited_pages(self) -> bool:
        return self.page_edit_id is not None

    @property
    def sender_display_name(self) -> str | None:
        return self.sender_partner.name if self.sender_partner else self.sender_name

    @property
    def effective_category(self) -> DocumentCategory | None:
        return DocumentCategory.INVOICE if self.is_invoice else self.category
