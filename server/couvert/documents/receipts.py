"""The amount that a user gives a receipt."""

from decimal import Decimal
from uuid import UUID

from couvert.accounts.events import AccountEvent
from couvert.accounts.formats import format_money
from couvert.documents.events import emit_document_changed, emit_to_viewers
from couvert.documents.history import record_event
from couvert.documents.models import Document, DocumentEventKind
from couvert.documents.term_lists import index_document
from couvert.swiss_payments.currency import Currency


def set_receipt_amount(
    document: Document, actor_id: UUID, amount: Decimal | None, currency: Currency
) -> None:
    """Store `amount` on the locked `document`, or remove it if it is None."""
    values = (None, None) if amount is None else (amount, currency)
    if values == (document.receipt_amount, document.receipt_currency):
        return
    document.receipt_amount, document.receipt_currency = values
    detail = None if amount is None else format_money(amount, currency)
    record_event(document.id, DocumentEventKind.AMOUNT_EDITED, actor_id, detail)
    index_document(document)
    emit_document_changed(document)
    # The totals of a search are refreshed with the invoices.
    emit_to_viewers(document.account_id, [document], AccountEvent.INVOICE_CHANGED)
