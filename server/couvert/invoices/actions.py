"""Changes whether a slip counts as an invoice, or as paid. Repeating an action has no effect."""

from uuid import UUID

from couvert.accounts.models import Account, Membership
from couvert.accounts.queries import select_member_users
from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.core.errors import NotFoundError
from couvert.documents.actions import archive_document
from couvert.documents.models import DocumentEventKind
from couvert.documents.queries import get_document
from couvert.extraction.bills.text_slip import guess_slip
from couvert.invoices.changes import publish_change, set_status
from couvert.invoices.errors import InvoiceInTrashError, InvoiceStatusError
from couvert.invoices.history import record_invoice_event
from couvert.invoices.locks import (
    lock_document_invoices,
    lock_invoice,
    require_editable,
    require_not_in_trash,
)
from couvert.invoices.models import Invoice, InvoiceStatus
from couvert.invoices.queries import list_document_invoices
from couvert.invoices.slips import save_slips


def mark_invoice_paid(membership: Membership, invoice_id: UUID) -> None:
    """Record that the invoice was paid outside Couvert."""
    invoice = lock_invoice(membership.account_id, invoice_id)
    if invoice.is_marked_paid:
        return
    require_editable(invoice)
    invoice.is_marked_paid = True
    set_status(invoice, InvoiceStatus.PAID, get_today())
    record_invoice_event(invoice, DocumentEventKind.MARKED_PAID, membership.user_id)


def mark_invoice_unpaid(membership: Membership, invoice_id: UUID) -> None:
    """Reverse `mark_invoice_paid`. An invoice that a bank has paid stays paid."""
    invoice = lock_invoice(membership.account_id, invoice_id)
    require_not_in_trash(invoice)
    if invoice.status is InvoiceStatus.OPEN:
        return
    if not invoice.is_marked_paid:
        raise InvoiceStatusError(f"Invoice {invoice_id} is not marked as paid")
    invoice.is_marked_paid = False
    set_status(invoice, InvoiceStatus.OPEN)
    record_invoice_event(invoice, DocumentEventKind.MARKED_UNPAID, membership.user_id)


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
    if invoice.document is None:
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
        save_slips(document, [guess_slip(document.text_content, recipient_names)])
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
