"""A user's edit of an invoice's VAT, which is possible in every status."""

from uuid import UUID

from couvert.accounts.models import Membership
from couvert.documents.models import DocumentEventKind
from couvert.extraction.results import VatLine
from couvert.invoices.changes import clear_check, emit_invoices_changed
from couvert.invoices.history import record_invoice_event
from couvert.invoices.locks import lock_invoice, require_not_in_trash
from couvert.swiss_payments.vat import normalize_vat_number


def edit_vat(
    membership: Membership, invoice_id: UUID, vat_number: str | None, vat_lines: list[VatLine]
) -> None:
    """Store the VAT, which extraction then keeps. Empty `vat_lines` mean that it is unknown.

    The version stays, since no payment detail changes.
    """
    invoice = lock_invoice(membership.account_id, invoice_id)
    require_not_in_trash(invoice)
    number = normalize_vat_number(vat_number or "") or vat_number
    lines = tuple(vat_lines) or None
    if (number, lines) == (invoice.vat_number, invoice.vat_lines or None):
        return
    invoice.vat_number, invoice.vat_lines, invoice.is_vat_edited = number, lines, True
    # The check of a scheduled or paid invoice is the record of who approved its payment.
    if invoice.is_unpaid:
        clear_check(invoice)
    record_invoice_event(invoice, DocumentEventKind.VAT_EDITED, membership.user_id)
    emit_invoices_changed(invoice)
