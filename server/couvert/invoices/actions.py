"""Changes whether a slip counts as an invoice, or as paid. Repeating an action has no effect."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from couvert.accounts.models import Account, Membership
from couvert.accounts.queries import select_member_users
from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.core.errors import CommonFieldError, InvalidInputError, NotFoundError
from couvert.documents.actions import archive_document
from couvert.documents.models import DocumentEventKind
from couvert.documents.queries import get_document
from couvert.documents.read_receipts import mark_read
from couvert.extraction.bills.text_slip import guess_slip
from couvert.invoices.changes import publish_change, set_status
from couvert.invoices.errors import InvoiceInTrashError, InvoiceStatusError
from couvert.invoices.history import record_invoice_event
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


def mark_invoices_paid(
    membership: Membership, invoice_ids: Collection[UUID], paid_date: date
) -> None:
    """Record that the invoices were paid outside Couvert, or correct that date.

    After an error, the caller must roll back.

    Raises:
        InvalidInputError: If `paid_date` is after today.
        InvoiceStatusError: If an invoice has a payment.
    """
    if paid_date > get_today():
        raise InvalidInputError("paidDate is after today", {"paidDate": CommonFieldError.INVALID})
    for invoice in lock_invoices(membership.account_id, invoice_ids):
        if not invoice.is_marked_paid:
            require_editable(invoice)
        elif invoice.status_date == paid_date:
            continue
        require_not_in_trash(invoice)
        invoice.is_marked_paid = True
        set_status(invoice, InvoiceStatus.PAID, paid_date)
        record_invoice_event(invoice, DocumentEventKind.MARKED_PAID, membership.user_id)
        mark_document_read(invoice, membership)


def mark_invoice_paid(membership: Membership, invoice_id: UUID) -> None:
    """Record that the invoice was paid today, unless it is already marked as paid."""
    if not lock_invoice(membership.account_id, invoice_id).is_marked_paid:
        mark_invoices_paid(membership, [invoice_id], get_today())


def mark_invoices_unpaid(membership: Membership, invoice_ids: Collection[UUID]) -> None:
    """Reverse `mark_invoices_paid`. An invoice that a bank has paid stays paid."""
    for invoice in lock_invoices(membership.account_id, invoice_ids):
        require_not_in_trash(invoice)
        if invoice.status is InvoiceStatus.OPEN:
            continue
        if not invoice.is_marked_paid:
            raise InvoiceStatusError(f"Invoice {invoice.id} is not marked as paid")
        invoice.is_marked_paid = False
        set_status(invoice, InvoiceStatus.OPEN)
        record_invoice_event(invoice, DocumentEventKind.MARKED_UNPAID, membership.user_id)


def mark_document_read(invoice: Invoice, membership: Membership) -> None:
    """Mark the invoice's document as read by its payer. The change of status emits the event."""
    if invoice.document_id and membership.user_id:
        mark_read(membership.user_id, [invoice.document_id])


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
        save_slips(document, [slip])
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


def _list_recipient_names(account: Account) -> list[str]:
    users = db.session.scalars(select_member_users(account.id))
    return [account.name, *(user.name for user in users)]
