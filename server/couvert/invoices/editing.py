"""A user's edit of an invoice's details."""

from collections.abc import Collection, Mapping
from uuid import UUID

from couvert.accounts.models import Membership
from couvert.core.errors import FieldErrorCode, InvalidInputError
from couvert.documents.events import emit_document_changed
from couvert.documents.models import DocumentEventKind
from couvert.invoices.changes import InvoiceDetails, publish_change, set_details
from couvert.invoices.creditors import apply_edited_creditor
from couvert.invoices.errors import InvoiceChangedError
from couvert.invoices.field_changes import record_field_changes
from couvert.invoices.history import record_invoice_event
from couvert.invoices.locks import lock_unpaid_invoice
from couvert.invoices.models import Invoice, InvoiceField
from couvert.invoices.validation import find_field_errors


def edit_invoice(
    membership: Membership,
    invoice_id: UUID,
    version: int,
    details: InvoiceDetails,
    *,
    is_checked: bool = False,
    must_be_payable: bool = False,
) -> None:
    """Store `details`, whose fields then count as checked. With `is_checked`, all fields do.

    An edit without an effect succeeds with any `version`, so that a request can be repeated.
    After an error, the caller must roll back.

    Raises:
        InvoiceChangedError: If `version` is outdated.
        InvalidInputError: If a changed field is invalid or makes another one invalid, unless it
            is reset to its extracted value. With `must_be_payable`, if any field is invalid.
    """
    invoice = lock_unpaid_invoice(membership.account_id, invoice_id)
    previous_version = invoice.version
    previous_values = invoice.serialized_values
    previous_errors = find_field_errors(invoice)

    invoice.slip_values = invoice.extracted_values
    changed_fields = set_details(invoice, details)
    errors = find_field_errors(invoice)
    _mark_checked(invoice, set(InvoiceField if is_checked else details), changed_fields, errors)

    has_effect = invoice.version != previous_version
    if has_effect and version != previous_version:
        raise InvoiceChangedError(
            f"Invoice {invoice_id} has version {previous_version}, not {version}"
        )
    caused_errors = {
        field: code
        for field, code in errors.items()
        if (field in changed_fields or code != previous_errors.get(field))
        and not _is_as_extracted(invoice, field)
    }
    refused_errors = errors if must_be_payable else caused_errors
    if refused_errors:
        raise InvalidInputError(f"Invalid details: {', '.join(refused_errors)}", refused_errors)
    if changed_fields:
        event = record_invoice_event(invoice, DocumentEventKind.EDITED, membership.user_id)
        record_field_changes(invoice, previous_values, membership.user_id, event)
    if InvoiceField.CREDITOR_NAME in changed_fields:
        apply_edited_creditor(invoice)


def _is_as_extracted(invoice: Invoice, field: str) -> bool:
    """Return whether `field` and the IBAN, on which its rules can depend, are as extracted."""
    values, extracted_values = invoice.serialized_values, invoice.extracted_values
    return all(values[name] == extracted_values[name] for name in (field, InvoiceField.IBAN))


def _mark_checked(
    invoice: Invoice,
    checked_fields: Collection[InvoiceField],
    changed_fields: Collection[InvoiceField],
    errors: Mapping[str, FieldErrorCode],
) -> None:
    """Protect the fields from extraction, and remove the valid ones from `fields_to_check`."""
    needed_check = invoice.needs_check
    values = invoice.serialized_values
    # A field that was and stays empty is not an edit, so text recognition can still fill it.
    filled_fields = {field for field in checked_fields if values[field] is not None}
    invoice.edited_fields = sorted({*invoice.edited_fields, *changed_fields, *filled_fields})
    unchecked_fields = set(invoice.fields_to_check) - set(checked_fields)
    invoice.fields_to_check = sorted({*unchecked_fields, *errors})
    if invoice.needs_check != needed_check and not changed_fields:
        publish_change(invoice)
        if invoice.document is not None:
            emit_document_changed(invoice.document)
