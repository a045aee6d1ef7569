from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, Computed, ForeignKey, Index, Text, UniqueConstraint, exists, text
from sqlalchemy.orm import Mapped, foreign, mapped_column, query_expression, relationship

from couvert.auth.models import User
from couvert.core.clock import get_today
from couvert.core.database import AccountId, Base, CreatedAt, PrimaryKey
from couvert.core.encrypted_types import EncryptedJson, EncryptedText
from couvert.documents.models import (
    Comment,
    Document,
    DocumentEvent,
    OptionalUserId,
    SequenceNumber,
)
from couvert.extraction.results import CONFIDENCE_THRESHOLD, Origin, SlipField, VatLine
from couvert.invoices.column_types import EncryptedValue
from couvert.invoices.repeat_models import InvoiceRepeat, RepeatInterval
from couvert.swiss_payments.address import Address
from couvert.swiss_payments.currency import Currency

_later_comments = Comment.__table__.alias("later_comments").c
_IS_LATEST = ~exists().where(
    _later_comments.document_id == Comment.document_id,
    _later_comments.sequence_number > Comment.sequence_number,
)


class InvoiceStatus(StrEnum):
    OPEN = "open"
    SCHEDULED = "scheduled"
    PAID = "paid"
    FAILED = "failed"


UNPAID_STATUSES = (InvoiceStatus.OPEN, InvoiceStatus.FAILED)


class InvoiceField(StrEnum):
    """An editable detail of an invoice. The values are the API's field names."""

    CREDITOR_NAME = "creditorName"
    CREDITOR_STREET = "creditorStreet"
    CREDITOR_BUILDING_NUMBER = "creditorBuildingNumber"
    CREDITOR_POSTAL_CODE = "creditorPostalCode"
    CREDITOR_TOWN = "creditorTown"
    CREDITOR_COUNTRY = "creditorCountry"
    IBAN = "iban"
    REFERENCE = "reference"
    MESSAGE = "message"
    AMOUNT = "amount"
    CURRENCY = "currency"
    DUE_DATE = "dueDate"

    @property
    def attribute_name(self) -> str:
        return self.name.lower()


def serialize_value(value: object) -> str | None:
    """Return the value of an `InvoiceField` in the API's notation, such as "80.00"."""
    if value is None:
        return None
    return f"{value:.2f}" if isinstance(value, Decimal) else str(value)


class Invoice(Base):
    """A payment slip, or a manual invoice. While unpaid, any detail can be missing or invalid."""

    __tablename__ = "invoices"
    __table_args__ = (
        UniqueConstraint("document_id", "slip_index"),
        Index("ix_invoices_list", "account_id", "status", "sort_date", "created_at", "id"),
        Index(
            "ix_invoices_further_slips",
            "account_id",
            postgresql_where=text("slip_index > 0 OR slip_group_id IS NOT NULL"),
        ),
        Index("ix_invoices_iban", "iban_hash"),
        Index("uq_invoices_client_id", "account_id", "client_id", unique=True),
        Index("uq_invoices_repeat", "repeat_id", "repeat_date", unique=True),
        Index("ix_invoices_due", "due_date", postgresql_where=text("status IN ('open', 'failed')")),
    )

    id: Mapped[PrimaryKey]
    account_id: Mapped[AccountId]
    # None if `is_manual`, and after a purge: an invoice that has a payment outlives its document.
    document_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("documents.id", ondelete="SET NULL")
    )
    slip_index: Mapped[int]
    # Shared by the slips of one bill that a split has moved to different documents.
    slip_group_id: Mapped[UUID | None] = mapped_column(index=True)
    # The page of the slip. None unless extraction has read it; release 1.0.0 did not store it.
    page_index: Mapped[int | None]
    # Incremented with every change, so that a request can name the state that the user saw.
    version: Mapped[int] = mapped_column(default=0)
    status: Mapped[InvoiceStatus] = mapped_column(default=InvoiceStatus.OPEN)
    # The day for which it is scheduled, or on which it was paid or failed. None while it is open.
    status_date: Mapped[date | None]
    sort_date: Mapped[date] = mapped_column(
        Computed("COALESCE(status_date, due_date, '9999-12-31'::date)", persisted=True)
    )
    is_marked_paid: Mapped[bool] = mapped_column(default=False)
    # Set when a payment was settled as unpaid without the confirmation of its bank.
    has_unknown_payment_outcome: Mapped[bool] = mapped_column(server_default="f")
    # The day of the last export for the user's own e-banking, and the IBAN that it named.
    export_date: Mapped[date | None]
    exported_iban_hash: Mapped[bytes | None]
    # Set by "Not an invoice". The row stays, so that extraction does not create it again.
    is_dismissed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]

    # Whether "New payment", "Pay again" or a repeat created it. It never had a document.
    is_manual: Mapped[bool] = mapped_column(default=False, server_default="f")
    client_id: Mapped[UUID | None]
    # Set only if `is_manual`.
    added_by_id: Mapped[OptionalUserId]
    # The repeat that created it or was started from it, with the interval of that time.
    repeat_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("invoice_repeats.id", ondelete="SET NULL")
    )
    repeat_interval: Mapped[RepeatInterval | None]
    # The due date for which the repeat has this invoice. Unlike `due_date`, it cannot be edited.
    repeat_date: Mapped[date | None]

    creditor_name: Mapped[str | None] = mapped_column(EncryptedText)
    creditor_street: Mapped[str | None] = mapped_column(EncryptedText)
    creditor_building_number: Mapped[str | None] = mapped_column(EncryptedText)
    creditor_postal_code: Mapped[str | None] = mapped_column(EncryptedText)
    creditor_town: Mapped[str | None] = mapped_column(EncryptedText)
    creditor_country: Mapped[str | None] = mapped_column(EncryptedText)
    iban: Mapped[str | None] = mapped_column(EncryptedText)
    reference: Mapped[str | None] = mapped_column(EncryptedText)
    message: Mapped[str | None] = mapped_column(EncryptedText)
    amount: Mapped[Decimal | None]
    currency: Mapped[Currency | None]
    due_date: Mapped[date | None]

    invoice_number: Mapped[str | None] = mapped_column(EncryptedText)
    invoice_date: Mapped[date | None]
    vat_number: Mapped[str | None] = mapped_column(EncryptedText)
    # None if the VAT is unknown.
    vat_lines: Mapped[tuple[VatLine, ...] | None] = mapped_column(
        EncryptedValue(tuple[VatLine, ...])
    )
    # While it is set, extraction leaves `vat_number` and `vat_lines` unchanged.
    is_vat_edited: Mapped[bool] = mapped_column(server_default="f")
    debtor_name: Mapped[str | None] = mapped_column(EncryptedText)
    debtor_address: Mapped[Address | None] = mapped_column(EncryptedValue(Address))
    # None unless extraction has read the invoice. Release 1.0.0 stored no origins.
    origins: Mapped[dict[SlipField, Origin] | None] = mapped_column(
        EncryptedValue(dict[SlipField, Origin]), deferred=True
    )

    # Only groups the invoices of one name. `compare_company_names` decides which names match.
    creditor_hash: Mapped[bytes | None]
    iban_hash: Mapped[bytes | None]
    reference_hash: Mapped[bytes | None]

    extraction_confidence: Mapped[float] = mapped_column(default=0.0)
    # Both hold `InvoiceField` values. Extraction leaves the `edited_fields` unchanged.
    fields_to_check: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    edited_fields: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    # The serialised values that extraction read for `edited_fields`. See `extracted_values`.
    slip_values: Mapped[dict[str, str | None] | None] = mapped_column(EncryptedJson)

    # Set by "Mark as checked", and cleared by a later change of the details.
    checked_by_id: Mapped[OptionalUserId]
    checked_version: Mapped[int | None]
    checked_at: Mapped[datetime | None]

    document: Mapped[Document | None] = relationship()
    repeat: Mapped[InvoiceRepeat | None] = relationship()
    checked_by: Mapped[User | None] = relationship(foreign_keys="Invoice.checked_by_id")
    latest_comment: Mapped[Comment | None] = relationship(
        primaryjoin=lambda: (foreign(Comment.document_id) == Invoice.document_id) & _IS_LATEST,
        viewonly=True,
    )

    # Loaded by `queries.select_invoices`: the position among the document's invoices, from 1.
    slip_number: Mapped[int] = query_expression()
    slip_count: Mapped[int] = query_expression()
    # Loaded likewise: the same bill in another document, while both invoices are unpaid.
    unpaid_copy_id: Mapped[UUID | None] = query_expression()
    # Loaded likewise, from the document.
    comment_count: Mapped[int] = query_expression()

    @property
    def assignee(self) -> User | None:
        return self.document.assignee if self.document else None

    @property
    def viewer_ids(self) -> set[UUID]:
        """The users who see it even with assigned access."""
        return self.document.viewer_ids if self.document else set(filter(None, [self.added_by_id]))

    @property
    def is_unpaid(self) -> bool:
        return self.status in UNPAID_STATUSES

    @property
    def payment_date(self) -> date | None:
        """The day on which warnings count it as paid. `select_payment_date` is the same in SQL."""
        return self.export_date if self.is_unpaid else self.status_date

    @property
    def is_overdue(self) -> bool:
        return self.is_unpaid and self.due_date is not None and self.due_date < get_today()

    @property
    def is_in_trash(self) -> bool:
        return self.document is not None and self.document.deleted_at is not None

    @property
    def can_edit(self) -> bool:
        return self.is_unpaid and not self.is_in_trash

    @property
    def needs_check(self) -> bool:
        return self.is_unpaid and self.has_unchecked_details

    @property
    def has_unchecked_details(self) -> bool:
        """Whether the details are uncertain, and the user has not yet saved all marked fields."""
        is_checked = bool(self.edited_fields) and not self.fields_to_check
        is_uncertain = self.extraction_confidence < CONFIDENCE_THRESHOLD
        return is_uncertain and not is_checked

    @property
    def serialized_values(self) -> dict[str, str | None]:
        return {
            field: serialize_value(getattr(self, field.attribute_name)) for field in InvoiceField
        }

    @property
    def extracted_values(self) -> dict[str, str | None]:
        """The serialised value that extraction read for each field, also for an edited one."""
        slip_values = self.slip_values or {}
        return self.serialized_values | {
            field: slip_values.get(field) for field in self.edited_fields
        }

    @property
    def default_execution_date(self) -> date:
        return max(self.due_date or date.min, get_today())

    @property
    def creditor_address(self) -> Address:
        return Address(
            street=self.creditor_street,
            building_number=self.creditor_building_number,
            postal_code=self.creditor_postal_code,
            town=self.creditor_town,
            country=self.creditor_country,
        )


class InvoiceFieldChange(Base):
    """A user's change of one field. The values are those of `serialize_value`."""

    __tablename__ = "invoice_field_changes"

    id: Mapped[PrimaryKey]
    # One of the two is set. Each invoice that a repeat creates gets a copy of its changes.
    invoice_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("invoices.id", ondelete="CASCADE"), index=True
    )
    repeat_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("invoice_repeats.id", ondelete="CASCADE"), index=True
    )
    # The entry of the document's history that shows the change. None without a document.
    event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("document_events.id", ondelete="SET NULL"), index=True
    )
    # None for an edit made with release 1.0.0, which recorded neither the fields nor their values.
    field: Mapped[InvoiceField | None]
    previous_value: Mapped[str | None] = mapped_column(EncryptedText)
    new_value: Mapped[str | None] = mapped_column(EncryptedText)
    author_id: Mapped[OptionalUserId]
    sequence_number: Mapped[SequenceNumber]
    changed_at: Mapped[CreatedAt]

    event: Mapped[DocumentEvent | None] = relationship()
    author: Mapped[User | None] = relationship(lazy="joined")
