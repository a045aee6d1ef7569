"""What a member can do with an invoice, apart from paying it."""

from uuid import UUID

from couvert.accounts.models import Membership
from couvert.core.clock import get_today
from couvert.documents.actions import archive_document
from couvert.documents.events import emit_document_changed
from couvert.documents.history import record_event
from couvert.documents.models import Document, DocumentEventKind
from couvert.documents.queries import get_document
from couvert.extraction.bills.text_slip import guess_slip
from couvert.invoices.changes import InvoiceDetails, publish_change, set_details, set_status
from couvert.invoices.errors import InvoiceInTrashError, InvoiceStatusError
from couvert.invoices.field_changes import record_field_changes
from couvert.invoices.history import record_invoice_event
from couvert.invoices.locks import lock_document_invoices, lock_invoice, lock_unpaid_invoice
from couvert.invoices.models import InvoiceStatus
from couvert.invoices.queries import list_document_invoices
from couvert.invoices.slips import save_slips


def edit_invoice(
    membership: Membership, invoice_id: UUID, version: int, details: InvoiceDetails
) -> None:
    """Store `details`, valid or not. A submitted value counts as checked, also if unchanged."""
    invoice = lock_unpaid_invoice(membership.account_id, invoice_id, version)
    previous_values = invoice.serialized_values
    invoice.slip_values = invoice.extracted_values
    changed_fields = set_details(invoice, details)
    # A field that was and stays empty is not an edit, so text recognition can still fill it.
    filled_fields = {field for field, value in details.items() if value is not None}
    invoice.edited_fields = sorted({*invoice.edited_fields, *changed_fields, *filled_fields})
    invoice.fields_to_check = [field for field in invoice.fields_to_check if field not in details]
    if changed_fields:
        event = record_invoice_event(invoice, DocumentEventKind.EDITED, membership.user_id)
        record_field_changes(invoice, previous_values, membership.user_id, event)


def mark_invoice_paid(membership: Membership, invoice_id: UUID) -> None:
    """Record that the invoice was paid outside Couvert."""
    invoice = lock_unpaid_invoice(membership.account_id, invoice_id)
    invoice.is_marked_paid = True
    set_status(invoice, InvoiceStatus.PAID, get_today())
    record_invoice_event(invoice, DocumentEventKind.MARKED_PAID, membership.user_id)


def mark_invoice_unpaid(membership: Membership, invoice_id: UUID) -> None:
    """Reverse `mark_invoice_paid`. An invoice that a bank has paid stays paid."""
    invoice = lock_invoice(membership.account_id, invoice_id)
    if not invoice.is_marked_paid:
        raise InvoiceStatusError(f"Invoice {invoice_id} is not marked as paid")
    invoice.is_marked_paid = False
    set_status(invoice, InvoiceStatus.OPEN)
    record_invoice_event(invoice, DocumentEventKind.MARKED_UNPAID, membership.user_id)


def dismiss_invoice(membership: Membership, invoice_id: UUID, *, should_archive: bool) -> None:
    """Remove the invoice from all lists. With `should_archive`, also archive its document."""
    invoice = lock_unpaid_invoice(membership.account_id, invoice_id)
    invoice.is_dismissed = True
    publish_change(invoice)
    if document := invoice.document:
        _update_invoice_flag(document, membership)
        if should_archive:
            archive_document(document, membership.user_id)


def declare_invoice(membership: Membership, document_id: UUID) -> None:
    """Restore the document's dismissed invoices, or create one from its text if it has none."""
    document = get_document(membership.account_id, document_id)
    invoices = lock_document_invoices(document.id)
    if document.deleted_at is not None:
        raise InvoiceInTrashError(f"Document {document_id} is in the trash")
    if not invoices:
        save_slips(document, [guess_slip(document.text_content)])
    for invoice in invoices:
        if invoice.is_dismissed:
            invoice.is_dismissed = False
            publish_change(invoice)
    _update_invoice_flag(document, membership)


def _update_invoice_flag(document: Document, membership: Membership) -> None:
    document.is_invoice = bool(list_document_invoices(document.account_id, document.id))
    record_event(document.id, DocumentEventKind.EDITED, membership.user_id)
    emit_document_changed(document)
