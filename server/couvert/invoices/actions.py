"""Changes whether a slip counts as an invoice, or as paid. Repeating an action has no effect."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from couvert.accounts.models import Account, Membership
from couvert.accounts.queries import select_member_users
from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.core.errors import CommonFieldError, InvalidInputError, NotFoundError
from couvert.core.file_storage import read_file
from couvert.documents.actions import archive_document
from couvert.documents.models import Document, DocumentEventKind
from couvert.documents.queries import get_document
from couvert.documents.read_receipts import mark_read
from couvert.extraction.bills.text_slip import MAX_GUESS_LENGTH, guess_slip, locate_slip
from couvert.extraction.pdf_pages import read_first_pages
from couvert.extraction.results import PaymentSlip
from couvert.invoices.changes import publish_change, set_statuses
from couvert.invoices.errors import InvoiceInTrashError, InvoiceStatusError
from couvert.invoices.history import add_history_entry, record_invoice_event
from couvert.invoices.locks import (
    lock_document_invoices,
    lock_invoice,
    lock_invoices,
    require_editable,
    require_not_in_trash,
)
from couvert.invoices.models import Invoice, InvoiceStatus
from couvert.invoices.queries import list_document_invoices
from couvert.invoices.slips import save_slips

# An earlier date is a mistyped year.
EARLIEST_PAID_DATE = date(2000, 1, 1)


def mark_invoices_paid(
    membership: Membership, invoice_ids: Collection[UUID], paid_date: date
) -> None:
    """Record that the invoices were paid outside Couvert, or correct that date.

    After an error, the caller must roll back.

    Raises:
        InvalidInputError: If `paid_date` is after today, or before `EARLIEST_PAID_DATE`.
        InvoiceStatusError: If an invoice has a payment.
    """
    if not EARLIEST_PAID_DATE <= paid_date <= get_today():
        raise InvalidInputError(
            f"paidDate must be between {EARLIEST_PAID_DATE} and today",
            {"paidDate": CommonFieldError.INVALID},
        )
    invoices = [
        invoice
        for invoice in lock_invoices(membership.account_id, invoice_ids)
        if not (invoice.is_marked_paid and invoice.status_date == paid_date)
    ]
    for invoice in invoices:
        if not invoice.is_marked_paid:
            require_editable(invoice)
        require_not_in_trash(invoice)
        invoice.is_marked_paid = True
        add_history_entry(invoice, DocumentEventKind.MARKED_PAID, membership.user_id)
    set_statuses(invoices, InvoiceStatus.PAID, paid_date)
    mark_documents_read(invoices, membership)


def mark_invoice_paid(membership: Membership, invoice_id: UUID) -> None:
    """Record that the invoice was paid today, unless it is already marked as paid."""
    if not lock_invoice(membership.account_id, invoice_id).is_marked_paid:
        mark_invoices_paid(membership, [invoice_id], get_today())


def mark_invoices_unpaid(membership: Membership, invoice_ids: Collection[UUID]) -> None:
    """Reverse `mark_invoices_paid`. An invoice that a bank has paid stays paid."""
    reopened_invoices = []
    for invoice in lock_invoices(membership.account_id, invoice_ids):
        require_not_in_trash(invoice)
        if invoice.status is InvoiceStatus.OPEN:
            continue
        if not invoice.is_marked_paid:
            raise InvoiceStatusError(f"Invoice {invoice.id} is not marked as paid")
        invoice.is_marked_paid = False
        add_history_entry(invoice, DocumentEventKind.MARKED_UNPAID, membership.user_id)
        reopened_invoices.append(invoice)
    set_statuses(reopened_invoices, InvoiceStatus.OPEN)


def mark_documents_read(invoices: Collection[Invoice], membership: Membership) -> None:
    """Mark the documents of `invoices` as read by the payer. `set_statuses` emits the event."""
    document_ids = [invoice.document_id for invoice in invoices if invoice.document_id]
    if document_ids and membership.user_id:
        mark_read(membership.user_id, document_ids)


def dismiss_invoice(membership: Membership, invoice_id: UUID, *, should_archive: bool) -> None:
    """Remove the invoice from all lists. With `should_archive`, also archive its document."""
    invoice = lock_invoice(membership.account_id, invoice_id, include_dismissed=True)
    require_editable(invoice)
    _set_dismissed(invoice, membership, is_dismissed=True)
    if should_archive and invoice.document is not None:
        archive_document(invoice.document, membership.user_id)


def restore_invoice(membership: Membership, invoice_id: UUID) -> None:
    """Reverse `dismiss_invoice` for this invoice only."""
    invoice = lock_invoice(membership.account_id, invoice_id, include_dismissed=True)
    if invoice.document is None and not invoice.is_manual:
        raise NotFoundError(f"The document of invoice {invoice_id} is purged")
    require_not_in_trash(invoice)
    _set_dismissed(invoice, membership, is_dismissed=False)


def declare_invoice(membership: Membership, document_id: UUID) -> None:
    """If the document has no invoice, restore its dismissed ones or create one from its text."""
    document = get_document(membership.account_id, document_id)
    invoices = lock_document_invoices(document.id)
    if document.deleted_at is not None:
        raise InvoiceInTrashError(f"Document {document_id} is in the trash")
    if not invoices:
        recipient_names = _list_recipient_names(membership.account)
        slip = guess_slip(document.text_content, recipient_names, document.sender_name)
        save_slips(document, [_add_origins(slip, document, recipient_names)])
        [invoice] = list_document_invoices(document.account_id, document.id)
        record_invoice_event(invoice, DocumentEventKind.INVOICE_DECLARED, membership.user_id)
    elif all(invoice.is_dismissed for invoice in invoices):
        for invoice in invoices:
            _set_dismissed(invoice, membership, is_dismissed=False)


def _set_dismissed(invoice: Invoice, membership: Membership, *, is_dismissed: bool) -> None:
    if invoice.is_dismissed == is_dismissed:
        return
    invoice.is_dismissed = is_dismissed
    publish_change(invoice)
    if document := invoice.document:
        document.is_invoice = bool(list_document_invoices(document.account_id, document.id))
    kind = (
        DocumentEventKind.INVOICE_DISMISSED if is_dismissed else DocumentEventKind.INVOICE_RESTORED
    )
    record_invoice_event(invoice, kind, membership.user_id)


def _add_origins(slip: PaymentSlip, document: Document, recipient_names: list[str]) -> PaymentSlip:
    if document.viewer_file_key is None:
        return slip
    page_texts = read_first_pages(read_file(document.viewer_file_key), MAX_GUESS_LENGTH)
    return locate_slip(slip, page_texts, recipient_names)


def _list_recipient_names(account: Account) -> list[str]:
    users = db.session.scalars(select_member_users(account.id))
    return [account.name, *(user.name for user in users)]
