"""The entries that an invoice adds to the history of its document."""

from uuid import UUID

from couvert.accounts.formats import format_money
from couvert.documents.events import emit_document_changed
from couvert.documents.history import record_event
from couvert.documents.models import DocumentEvent, DocumentEventKind
from couvert.invoices.models import Invoice


def record_invoice_event(
    invoice: Invoice, kind: DocumentEventKind, actor_id: UUID | None
) -> DocumentEvent | None:
    """Call `add_history_entry`, and emit the document's event."""
    if invoice.document is not None:
        emit_document_changed(invoice.document)
    return add_history_entry(invoice, kind, actor_id)


def add_history_entry(
    invoice: Invoice, kind: DocumentEventKind, actor_id: UUID | None
) -> DocumentEvent | None:
    """Add an entry to the history of the invoice's document. Return None if it has none.

    The entry's `detail` is the invoice's amount, since a document can have several invoices.
    """
    if invoice.document is None:
        return None
    amount, currency = invoice.amount, invoice.currency
    detail = format_money(amount, currency) if amount and currency else None
    event = record_event(invoice.document.id, kind, actor_id, detail)
    event.invoice_id = invoice.id
    return event
