"""Stores the slips that were read from a rotated document, or from a part of a split one.

The whole document was read before, so most of these slips already have an invoice.
"""

from collections.abc import Sequence

from sqlalchemy import select

from couvert.accounts.events import AccountEvent, emit_account_event
from couvert.core.database import db
from couvert.documents.events import emit_document_changed
from couvert.documents.models import Document
from couvert.extraction.results import CONFIDENCE_THRESHOLD, PaymentSlip
from couvert.invoices.changes import set_details
from couvert.invoices.locks import lock_document_invoices, lock_invoice
from couvert.invoices.models import Invoice, InvoiceField, InvoiceStatus, serialize_value
from couvert.invoices.page_moves import (
    link_alternative_slips,
    move_to_document,
    update_invoice_flag,
)
from couvert.invoices.slips import add_invoice, get_slip_details

_IDENTIFYING_FIELDS = (InvoiceField.IBAN, InvoiceField.REFERENCE, InvoiceField.AMOUNT)
_CREDITOR_AND_AMOUNT_FIELDS = (InvoiceField.IBAN, InvoiceField.CREDITOR_NAME, InvoiceField.AMOUNT)


def save_part_slips(document: Document, slips: Sequence[PaymentSlip]) -> None:
    """Create an invoice only for a slip that no part of the original of `document` has yet."""
    if not slips:
        return
    lock_document_invoices(document.id)
    invoices = _list_invoices_of_original(document)
    slip_index = max((invoice.slip_index for invoice in invoices), default=-1)
    for slip in slips:
        matches = [invoice for invoice in invoices if _is_same_slip(invoice, slip)]
        if invoice := _find_invoice_to_update(document, matches):
            _take_over_invoice(document, invoice, invoices)
            _complete_invoice(invoice, slip)
        elif not matches and not any(_is_repetition(document, slip, known) for known in invoices):
            slip_index += 1
            add_invoice(document, slip_index, slip)
    db.session.flush()


def _list_invoices_of_original(document: Document) -> Sequence[Invoice]:
    statement = select(Invoice).join(Invoice.document)
    return db.session.scalars(statement.where(Document.original_id == document.original_id)).all()


def _is_same_slip(invoice: Invoice, slip: PaymentSlip) -> bool:
    """Compare `slip` with the values that were read, and with those that a user has entered."""
    details = get_slip_details(slip)
    return any(
        all(values[field] == serialize_value(details[field]) for field in _IDENTIFYING_FIELDS)
        for values in (invoice.extracted_values, invoice.serialized_values)
    )


def _find_invoice_to_update(document: Document, matches: Sequence[Invoice]) -> Invoice | None:
    own_invoices = [invoice for invoice in matches if invoice.document_id == document.id]
    invoices_without_page = [invoice for invoice in matches if invoice.page_index is None]
    candidates = own_invoices or invoices_without_page
    # Instalments can differ only in their due dates. Each keeps the page that it has.
    return candidates[0] if len(candidates) == 1 else None


def _is_repetition(document: Document, slip: PaymentSlip, invoice: Invoice) -> bool:
    """Return whether `slip` is another reading of the bill of `invoice`, such as its cover page."""
    is_certain = slip.confidence >= CONFIDENCE_THRESHOLD
    if is_certain and invoice.extraction_confidence >= CONFIDENCE_THRESHOLD:
        return False
    if invoice.document_id == document.id and invoice.page_index in (None, slip.page_index):
        return True
    details = get_slip_details(slip)
    return not is_certain and any(
        details[field] is not None
        and serialize_value(details[field]) == invoice.extracted_values[field]
        for field in _CREDITOR_AND_AMOUNT_FIELDS
    )


def _take_over_invoice(document: Document, invoice: Invoice, invoices: Sequence[Invoice]) -> None:
    """Move `invoice` to `document` if it stayed with the first part for lack of a page index."""
    if invoice.document_id == document.id:
        return
    previous_document = lock_invoice(
        document.account_id, invoice.id, include_dismissed=True
    ).document
    move_to_document(invoice, document)
    link_alternative_slips(invoices)
    for changed_document in filter(None, [previous_document, document]):
        update_invoice_flag(changed_document)
        emit_document_changed(changed_document)
    emit_account_event(document.account_id, AccountEvent.INVOICE_CHANGED, invoice.id)


def _complete_invoice(invoice: Invoice, slip: PaymentSlip) -> None:
    """Fill only empty fields, since a part can lack pages that the stored values came from."""
    invoice.page_index = slip.page_index
    invoice.origins = {**slip.origins, **(invoice.origins or {})}
    if invoice.status is InvoiceStatus.OPEN:
        stored_values = invoice.serialized_values
        missing_details = {
            field: value
            for field, value in get_slip_details(slip).items()
            if stored_values[field] is None and field not in invoice.edited_fields
        }
        set_details(invoice, missing_details)
