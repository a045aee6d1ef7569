"""Stores the payment slips that extraction found in a document as its invoices."""

from collections.abc import Sequence

from couvert.core.database import db
from couvert.documents.models import Document
from couvert.extraction.results import PaymentSlip
from couvert.invoices.changes import InvoiceDetails, set_details
from couvert.invoices.locks import lock_document_invoices
from couvert.invoices.models import Invoice, InvoiceField, InvoiceStatus, serialize_value
from couvert.invoices.origins import INVOICE_FIELDS_BY_SLIP_FIELD
from couvert.swiss_payments.address import Address
from couvert.swiss_payments.currency import Currency


def save_slips(document: Document, slips: Sequence[PaymentSlip]) -> None:
    """Create or update one invoice per slip. A slip's position in `slips` identifies its invoice.

    Fields that a user has edited stay unchanged, and so do the payment details of an invoice that
    is not open.
    """
    if not slips:
        return
    invoices = {invoice.slip_index: invoice for invoice in lock_document_invoices(document.id)}
    for slip_index, slip in enumerate(slips):
        update_invoice(invoices.get(slip_index) or _add_empty_invoice(document, slip_index), slip)
    db.session.flush()


def add_invoice(document: Document, slip_index: int, slip: PaymentSlip) -> None:
    update_invoice(_add_empty_invoice(document, slip_index), slip)


def update_invoice(invoice: Invoice, slip: PaymentSlip) -> None:
    if invoice.status is InvoiceStatus.OPEN:
        _apply_slip(invoice, slip)
    if _is_read_from(invoice, slip):
        _apply_bill_details(invoice, slip)


def _add_empty_invoice(document: Document, slip_index: int) -> Invoice:
    invoice = Invoice(account_id=document.account_id, document=document, slip_index=slip_index)
    document.is_invoice = True
    db.session.add(invoice)
    db.session.flush()
    return invoice


def _apply_slip(invoice: Invoice, slip: PaymentSlip) -> None:
    edited_fields = invoice.edited_fields
    uncertain_fields = [INVOICE_FIELDS_BY_SLIP_FIELD[field] for field in slip.fields_to_check]
    invoice.extraction_confidence = slip.confidence
    invoice.fields_to_check = [field for field in uncertain_fields if field not in edited_fields]
    details = get_slip_details(slip)
    invoice.slip_values = {
        field: serialize_value(value) for field, value in details.items() if field in edited_fields
    }
    set_details(invoice, {field: details[field] for field in details if field not in edited_fields})


def _is_read_from(invoice: Invoice, slip: PaymentSlip) -> bool:
    """Return whether `slip` is the bill of `invoice`. A later reading can order slips otherwise."""
    read_values = invoice.extracted_values
    return (read_values[InvoiceField.IBAN], read_values[InvoiceField.AMOUNT]) == (
        slip.iban,
        serialize_value(slip.amount),
    )


def _apply_bill_details(invoice: Invoice, slip: PaymentSlip) -> None:
    invoice.page_index = slip.page_index
    invoice.invoice_number = slip.invoice_number
    invoice.invoice_date = slip.invoice_date
    invoice.debtor_name = slip.debtor_name
    invoice.debtor_address = None if slip.debtor_address == Address() else slip.debtor_address
    invoice.origins = dict(slip.origins)
    if not invoice.is_vat_edited:
        invoice.vat_number = slip.vat_number
        invoice.vat_lines = slip.vat_lines or None


def get_slip_details(slip: PaymentSlip) -> InvoiceDetails:
    default_currency = None if slip.has_unsupported_currency else Currency.CHF
    return {
        InvoiceField.CREDITOR_NAME: slip.creditor_name,
        InvoiceField.CREDITOR_STREET: slip.creditor_address.street,
        InvoiceField.CREDITOR_BUILDING_NUMBER: slip.creditor_address.building_number,
        InvoiceField.CREDITOR_POSTAL_CODE: slip.creditor_address.postal_code,
        InvoiceField.CREDITOR_TOWN: slip.creditor_address.town,
        InvoiceField.CREDITOR_COUNTRY: slip.creditor_address.country,
        InvoiceField.IBAN: slip.iban,
        InvoiceField.REFERENCE: slip.reference,
        InvoiceField.MESSAGE: slip.message,
        InvoiceField.AMOUNT: slip.amount,
        # `slip.fields_to_check` names a missing currency, so the user confirms the default.
        InvoiceField.CURRENCY: slip.currency or default_currency,
        InvoiceField.DUE_DATE: slip.due_date,
    }
