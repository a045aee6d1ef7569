"""Stores the slips that were read from a rotated document, or from a part of a split one.

The whole document was read before, so most of these slips already have an invoice.
"""

from collections.abc import Sequence

from sqlalchemy import select

from couvert.core.database import db
from couvert.documents.events import emit_document_changed
from couvert.documents.models import Document
from couvert.documents.originals import has_purged_part, is_part
from couvert.extraction.results import PaymentSlip
from couvert.invoices.changes import emit_invoices_changed, set_details
from couvert.invoices.locks import lock_document_invoices, lock_invoice
from couvert.invoices.models import Invoice, InvoiceField, InvoiceStatus
from couvert.invoices.page_moves import (
    link_alternative_slips,
    move_to_document,
    update_invoice_flag,
)
from couvert.invoices.slip_matching import (
    find_equal_fields,
    has_conflict,
    is_invoice_certain,
    is_same_bill,
    is_same_slip,
    is_slip_certain,
    is_unverified,
)
from couvert.invoices.slips import add_invoice, get_slip_details, update_invoice


def save_part_slips(document: Document, slips: Sequence[PaymentSlip]) -> None:
    """Create an invoice only for a bill that no part of the original of `document` has yet."""
    if not slips:
        return
    lock_document_invoices(document.id)
    invoices = _list_invoices_of_original(document)
    slip_index = max((invoice.slip_index for invoice in invoices), default=-1)
    for slip, invoice in zip(slips, _pair_invoices(document, slips, invoices), strict=True):
        if invoice is None:
            if _is_new_bill(document, slip, invoices):
                slip_index += 1
                add_invoice(document, slip_index, slip)
        elif invoice.document_id == document.id:
            _apply_reading(invoice, slip)
        else:
            _reassign_invoice(document, invoice, slip, invoices)
    db.session.flush()


def _list_invoices_of_original(document: Document) -> Sequence[Invoice]:
    statement = select(Invoice).join(Invoice.document).order_by(Invoice.slip_index)
    return db.session.scalars(statement.where(Document.original_id == document.original_id)).all()


def _pair_invoices(
    document: Document, slips: Sequence[PaymentSlip], invoices: Sequence[Invoice]
) -> list[Invoice | None]:
    """Return the invoice of each slip: first by its values, and then by its part and page."""
    unpaired = list(invoices)
    paired: list[Invoice | None] = [None] * len(slips)
    for is_candidate in (_matches_by_values, _matches_by_location):
        for index, slip in enumerate(slips):
            candidates = [item for item in unpaired if is_candidate(document, slip, item)]
            if candidates and paired[index] is None:
                paired[index] = invoice = _choose_closest_invoice(document, slip, candidates)
                unpaired.remove(invoice)
    return paired


def _matches_by_values(document: Document, slip: PaymentSlip, invoice: Invoice) -> bool:
    is_available = invoice.document_id == document.id or invoice.page_index is None
    # A cover page repeats the values of the QR code on another page.
    is_cover_page = is_invoice_certain(invoice) and not is_slip_certain(slip)
    return is_available and not is_cover_page and is_same_slip(invoice, slip)


def _matches_by_location(document: Document, slip: PaymentSlip, invoice: Invoice) -> bool:
    if invoice.document_id != document.id:
        return False
    if is_invoice_certain(invoice) and is_slip_certain(slip):
        return False
    if is_unverified(invoice) and InvoiceField.AMOUNT in find_equal_fields(invoice, slip):
        return True
    if invoice.page_index is not None:
        return invoice.page_index == slip.page_index
    # After a split, the page of such an invoice can be in another part.
    return not is_invoice_certain(invoice) and not (
        is_part(document) and has_conflict(invoice, slip)
    )


def _choose_closest_invoice(
    document: Document, slip: PaymentSlip, candidates: Sequence[Invoice]
) -> Invoice:
    """Instalments can differ only in their pages, messages or due dates."""
    return max(
        candidates,
        key=lambda invoice: (
            (invoice.document_id, invoice.page_index) == (document.id, slip.page_index),
            len(find_equal_fields(invoice, slip)),
        ),
    )


def _is_new_bill(document: Document, slip: PaymentSlip, invoices: Sequence[Invoice]) -> bool:
    if any(is_same_bill(invoice, slip) for invoice in invoices):
        return False
    # An uncertain slip can be the cover page of a bill that was paid and purged.
    return is_slip_certain(slip) or not has_purged_part(document)


def _reassign_invoice(
    document: Document, invoice: Invoice, slip: PaymentSlip, invoices: Sequence[Invoice]
) -> None:
    """Move `invoice`, which stayed with the first part for lack of a page index, to `document`."""
    previous_document = lock_invoice(
        document.account_id, invoice.id, include_dismissed=True
    ).document
    move_to_document(invoice, document)
    _apply_reading(invoice, slip)
    link_alternative_slips(invoices)
    for changed_document in filter(None, [previous_document, document]):
        update_invoice_flag(changed_document)
        emit_document_changed(changed_document)
    emit_invoices_changed(invoice)


def _apply_reading(invoice: Invoice, slip: PaymentSlip) -> None:
    is_correction = is_slip_certain(slip) or has_conflict(invoice, slip)
    invoice.page_index = slip.page_index
    if is_correction and is_unverified(invoice):
        update_invoice(invoice, slip)
    elif not has_conflict(invoice, slip):
        _complete_invoice(invoice, slip)


def _complete_invoice(invoice: Invoice, slip: PaymentSlip) -> None:
    """Remove no value, since a part can lack the pages that the stored values came from."""
    invoice.origins = {**slip.origins, **(invoice.origins or {})}
    invoice.invoice_number = slip.invoice_number or invoice.invoice_number
    invoice.invoice_date = slip.invoice_date or invoice.invoice_date
    if not invoice.is_vat_edited:
        invoice.vat_number = slip.vat_number or invoice.vat_number
        invoice.vat_lines = slip.vat_lines or invoice.vat_lines
    if invoice.status is InvoiceStatus.OPEN:
        stored_values = invoice.serialized_values
        missing_details = {
            field: value
            for field, value in get_slip_details(slip).items()
            if stored_values[field] is None and field not in invoice.edited_fields
        }
        set_details(invoice, missing_details)
