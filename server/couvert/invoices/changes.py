"""The two ways in which an invoice changes: its details and its status. Callers hold its lock."""

from collections.abc import Callable, Mapping, Sequence
from datetime import date
from uuid import UUID

from couvert.accounts.events import AccountEvent, emit_account_event
from couvert.core.database import db
from couvert.core.encryption import compute_keyed_hash
from couvert.documents.events import emit_documents_changed
from couvert.invoices.models import Invoice, InvoiceField, InvoiceStatus
from couvert.swiss_payments.iban import normalize_iban
from couvert.swiss_payments.references import normalize_reference
from couvert.swiss_payments.separators import remove_separators

InvoiceDetails = Mapping[InvoiceField, object]

NORMALIZERS: dict[InvoiceField, Callable[[str], str]] = {
    InvoiceField.IBAN: normalize_iban,
    InvoiceField.REFERENCE: normalize_reference,
    InvoiceField.CREDITOR_COUNTRY: str.upper,
}


def set_details(invoice: Invoice, details: InvoiceDetails) -> set[InvoiceField]:
    """Normalise and store `details`, and return the changed fields. A change clears the check."""
    changed_fields = set()
    for field, value in details.items():
        normalized_value = normalize_value(field, value)
        if normalized_value != getattr(invoice, field.attribute_name):
            setattr(invoice, field.attribute_name, normalized_value)
            changed_fields.add(field)
    if changed_fields:
        clear_check(invoice)
        _update_lookup_hashes(invoice)
        publish_change(invoice)
    return changed_fields


def clear_check(invoice: Invoice) -> None:
    invoice.checked_by_id = invoice.checked_version = invoice.checked_at = None


def set_status(invoice: Invoice, status: InvoiceStatus, status_date: date | None = None) -> None:
    set_statuses([invoice], status, status_date)


def set_statuses(
    invoices: Sequence[Invoice], status: InvoiceStatus, status_date: date | None = None
) -> None:
    for invoice in invoices:
        invoice.status = status
        invoice.status_date = status_date
    publish_change(*invoices)


def publish_change(*invoices: Invoice) -> None:
    """Increment the versions of `invoices`, which share an account, and emit their events.

    An event names no resource if several changed.
    """
    if not invoices:
        return
    for invoice in invoices:
        invoice.version += 1
    db.session.flush()
    emit_invoices_changed(*invoices)
    # The document's row shows the invoice's amount and status.
    if documents := [invoice.document for invoice in invoices if invoice.document]:
        emit_documents_changed(invoices[0].account_id, documents)


def emit_invoices_changed(*invoices: Invoice) -> None:
    """Emit one event to the members who see one of `invoices`, which share an account."""
    invoice_id = invoices[0].id if len(invoices) == 1 else None
    viewer_ids = {user_id for invoice in invoices for user_id in invoice.viewer_ids}
    emit_account_event(invoices[0].account_id, AccountEvent.INVOICE_CHANGED, invoice_id, viewer_ids)


def hash_iban(account_id: UUID, iban: str) -> bytes:
    return compute_keyed_hash("invoice-iban", account_id, iban)


def normalize_value(field: InvoiceField, value: object) -> object:
    if isinstance(value, str) and field in NORMALIZERS:
        value = NORMALIZERS[field](value)
    return None if value == "" else value


def _update_lookup_hashes(invoice: Invoice) -> None:
    def compute_hash(purpose: str, value: str | None) -> bytes | None:
        return compute_keyed_hash(purpose, invoice.account_id, value) if value else None

    reference_key = remove_separators(invoice.reference or "")
    invoice.creditor_hash = compute_hash("invoice-creditor", invoice.creditor_name)
    invoice.iban_hash = hash_iban(invoice.account_id, invoice.iban) if invoice.iban else None
    invoice.reference_hash = compute_hash("invoice-reference", reference_key)
