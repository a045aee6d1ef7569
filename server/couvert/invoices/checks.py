"""Records which member has checked which version of an invoice."""

from uuid import UUID

from couvert.accounts.models import Membership
from couvert.core.clock import get_now
from couvert.core.errors import InvalidInputError
from couvert.documents.models import DocumentEventKind
from couvert.invoices.changes import emit_invoices_changed
from couvert.invoices.editing import edit_invoice
from couvert.invoices.history import record_invoice_event
from couvert.invoices.locks import lock_invoice, lock_unpaid_invoice
from couvert.invoices.validation import find_field_errors


def mark_invoice_checked(membership: Membership, invoice_id: UUID, version: int) -> None:
    """Record the check, in place of another member's. It also confirms the fields to check.

    The check does not increment the version, so a colleague's confirmation stays valid.

    Raises:
        InvoiceChangedError: If `version` is outdated, unless this member's check still holds.
        InvalidInputError: If a field is missing or invalid.
    """
    if lock_invoice(membership.account_id, invoice_id).checked_by_id == membership.user_id:
        return
    invoice = lock_unpaid_invoice(membership.account_id, invoice_id, version)
    if errors := find_field_errors(invoice):
        raise InvalidInputError(f"Invalid details: {', '.join(errors)}", errors)
    if invoice.needs_check or invoice.fields_to_check:
        edit_invoice(membership, invoice_id, version, {}, is_checked=True)
    invoice.checked_by_id = membership.user_id
    invoice.checked_version = invoice.version
    invoice.checked_at = get_now()
    record_invoice_event(invoice, DocumentEventKind.INVOICE_CHECKED, membership.user_id)
    emit_invoices_changed(invoice)
