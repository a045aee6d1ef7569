"""What members do with a document."""

from enum import StrEnum
from typing import TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from couvert.auth.models import User
from couvert.core.database import AccountId, Base, CreatedAt, PrimaryKey
from couvert.core.encrypted_types import EncryptedJson, EncryptedText
from couvert.documents.models.columns import DocumentId, OptionalUserId, SequenceNumber, UserId
from couvert.documents.models.document import Document


class DocumentEventKind(StrEnum):
    RECEIVED = "received"
    RENAMED = "renamed"
    FORWARDED = "forwarded"
    FORWARDING_FAILED = "forwarding_failed"
    EDITED = "edited"
    VAT_EDITED = "vat_edited"
    AMOUNT_EDITED = "amount_edited"
    INVOICE_DECLARED = "invoice_declared"
    INVOICE_CHECKED = "invoice_checked"
    INVOICE_DISMISSED = "invoice_dismissed"
    INVOICE_RESTORED = "invoice_restored"
    MARKED_PAID = "marked_paid"
    MARKED_UNPAID = "marked_unpaid"
    PAYMENT_FILE_EXPORTED = "payment_file_exported"
    QR_BILL_EXPORTED = "qr_bill_exported"
    PAYMENT_SCHEDULED = "payment_scheduled"
    PAYMENT_CANCELLED = "payment_cancelled"
    PAYMENT_REJECTED = "payment_rejected"
    PAID = "paid"
    REMINDER_DUE = "reminder_due"
    UNLOCKED = "unlocked"
    ROTATED = "rotated"
    SPLIT = "split"
    SPLIT_OFF = "split_off"
    PROCESSED = "processed"
    ARCHIVED = "archived"
    MOVED_TO_POSTBOX = "moved_to_postbox"
    MARKED_NEW = "marked_new"
    DELETED = "deleted"
    BLOCKED = "blocked"
    RESTORED = "restored"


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
    document: Mapped[Document] = relationship(viewonly=True)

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


class DetailChange(TypedDict):
    """`field` is a `DetailField` value. Dates are in ISO format."""

    field: str
    previous_value: str | None
    new_value: str | None


class DocumentEvent(Base):
    """One entry of a document's history."""

    __tablename__ = "document_events"

    id: Mapped[PrimaryKey]
    document_id: Mapped[DocumentId] = mapped_column(index=True)
    # The invoice that it concerns. A split moves the entry with it.
    invoice_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("invoices.id", ondelete="SET NULL"), index=True
    )
    kind: Mapped[DocumentEventKind]
    actor_id: Mapped[OptionalUserId]
    detail: Mapped[str | None] = mapped_column(EncryptedText)
    detail_changes: Mapped[list[DetailChange] | None] = mapped_column(EncryptedJson)
    sequence_number: Mapped[SequenceNumber]
    created_at: Mapped[CreatedAt]

    actor: Mapped[User | None] = relationship(lazy="joined")

    @property
    def actor_name(self) -> str | None:
        return self.actor.name if self.actor else None
