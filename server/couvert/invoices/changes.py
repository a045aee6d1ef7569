"""The two ways in which an invoice changes: its details and its status. Callers hold its lock."""

from collections.abc import Callable, Mapping
from datetime import date
from uuid import UUID

from couvert.accounts.events import AccountEvent, emit_account_event
from couvert.core.database import db
from couvert.core.encryption import compute_keyed_hash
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
        normalized_value = _normalize_value(field, value)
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
    invoice.status = status
    invoice.status_date = status_date
    publish_change(invoice)


def publish_change(invoice: Invoice) -> None:
    """Increment the version of `invoice`, and emit its events after the commit."""
    invoice.version += 1
    db.session.flush()
    emit_account_event(invoice.account_id, AccountEvent.INVOICE_CHANGED, invoice.id)
    if invoice.document_id:
        # The document's row shows the invoice's amount and status.
        emit_account_event(invoice.account_id, AccountEvent.DOCUMENT_CHANGED, invoice.document_id)


def hash_iban(account_id: UUID, iban: str) -> bytes:
    return compute_keyed_hash("invoice-iban", account_id, iban)


def _normalize_value(field: InvoiceField, value: object) -> object:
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
