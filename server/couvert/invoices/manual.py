"""Invoices without a document: "New payment", "Pay again" and those of a repeat."""

from uuid import UUID

from sqlalchemy import select

from couvert.accounts.models import Membership
from couvert.core.client_ids import lock_client_id
from couvert.core.database import db
from couvert.core.errors import InvalidInputError
from couvert.invoices.changes import InvoiceDetails, set_details
from couvert.invoices.editing import edit_invoice
from couvert.invoices.errors import InvoiceFieldError
from couvert.invoices.field_changes import record_field_changes
from couvert.invoices.models import Invoice, InvoiceField
from couvert.invoices.templates import Template, copy_changes
from couvert.invoices.validation import find_field_errors


def create_new_payment(
    membership: Membership,
    client_id: UUID,
    details: InvoiceDetails,
    template: Template,
    shown_iban: str | None,
) -> Invoice:
    """Create an open invoice. A retry returns it, with corrected `details` while it is unpaid.

    `shown_iban` is the IBAN that `template` had when the form was filled from it.
    After an error, the caller must roll back.

    Raises:
        InvalidInputError: If `details` are not payable, or keep an outdated `shown_iban`.
    """
    lock_client_id(client_id)
    statement = select(Invoice).filter_by(account_id=membership.account_id, client_id=client_id)
    if invoice := db.session.scalar(statement):
        _correct_details(membership, invoice, details)
        return invoice

    invoice = Invoice(
        account_id=membership.account_id, client_id=client_id, added_by_id=membership.user_id
    )
    add_manual_invoice(invoice, details, template)
    errors = find_field_errors(invoice)
    # The outdated IBAN would count as this user's entry, although another user entered it.
    if shown_iban and invoice.iban == shown_iban != template.values.get(InvoiceField.IBAN):
        errors[InvoiceField.IBAN] = InvoiceFieldError.IBAN_OUTDATED
    if errors:
        raise InvalidInputError(f"Invalid details: {', '.join(errors)}", errors)
    record_field_changes(invoice, _get_previous_values(invoice, template), membership.user_id, None)
    return invoice


def add_manual_invoice(invoice: Invoice, details: InvoiceDetails, template: Template) -> None:
    """Store the new `invoice` with `details` and with the changes of `template`."""
    invoice.is_manual = True
    invoice.slip_index = 0
    invoice.extraction_confidence = 1.0
    db.session.add(invoice)
    db.session.flush()
    set_details(invoice, details)
    copy_changes(template, invoice_id=invoice.id)


def _get_previous_values(invoice: Invoice, template: Template) -> dict[str, str | None]:
    """Omit a value of `template` that no user entered, so that it counts as the creator's entry."""
    entered_fields = {change.field for change in template.changes}
    return {
        field: template.values.get(field)
        if field in entered_fields or value != template.values.get(field)
        else None
        for field, value in invoice.serialized_values.items()
    }


def _correct_details(membership: Membership, invoice: Invoice, details: InvoiceDetails) -> None:
    changed_details = {
        field: value
        for field, value in details.items()
        if value != getattr(invoice, field.attribute_name)
    }
    if changed_details and invoice.is_unpaid:
        edit_invoice(membership, invoice.id, invoice.version, changed_details, must_be_payable=True)
