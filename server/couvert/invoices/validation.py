"""The rules that an invoice's details must meet before it can be paid."""

from datetime import date
from decimal import Decimal

from iso3166 import countries_by_alpha2

from couvert.core.clock import get_today
from couvert.core.errors import CommonFieldError, FieldErrorCode
from couvert.invoices.errors import InvoiceFieldError
from couvert.invoices.models import Invoice, InvoiceField
from couvert.swiss_payments.character_set import transliterate_text
from couvert.swiss_payments.currency import Currency
from couvert.swiss_payments.iban import is_qr_iban, is_valid_iban
from couvert.swiss_payments.references import find_reference_violation

MAX_AMOUNT = Decimal("999999.99")
# The last day of version 2.3 of the QR-bill guidelines. Version 2.4 restricts a QR-IBAN to CHF.
LAST_EUR_QR_IBAN_DATE = date(2027, 11, 30)
REQUIRED_FIELDS = (
    InvoiceField.CREDITOR_NAME,
    InvoiceField.CREDITOR_TOWN,
    InvoiceField.CREDITOR_COUNTRY,
    InvoiceField.IBAN,
    InvoiceField.AMOUNT,
    InvoiceField.CURRENCY,
)
# The limits of a QR-bill and of an ISO 20022 payment order.
MAX_LENGTHS = {
    InvoiceField.CREDITOR_NAME: 70,
    InvoiceField.CREDITOR_STREET: 70,
    InvoiceField.CREDITOR_BUILDING_NUMBER: 16,
    InvoiceField.CREDITOR_POSTAL_CODE: 16,
    InvoiceField.CREDITOR_TOWN: 35,
    InvoiceField.REFERENCE: 140,
    InvoiceField.MESSAGE: 140,
}


def find_field_errors(invoice: Invoice) -> dict[str, FieldErrorCode]:
    """Return the error of each field that prevents paying `invoice`, by its API name."""
    errors: dict[str, FieldErrorCode] = {}
    for field in REQUIRED_FIELDS:
        if getattr(invoice, field.attribute_name) is None:
            errors[field] = CommonFieldError.REQUIRED
    for field, max_length in MAX_LENGTHS.items():
        if len(getattr(invoice, field.attribute_name) or "") > max_length:
            errors[field] = CommonFieldError.TOO_LONG

    for field in (InvoiceField.CREDITOR_NAME, InvoiceField.CREDITOR_TOWN):
        text = getattr(invoice, field.attribute_name)
        if text and not transliterate_text(text):
            errors[field] = CommonFieldError.INVALID
    if invoice.iban and not is_valid_iban(invoice.iban):
        errors[InvoiceField.IBAN] = InvoiceFieldError.INVALID_IBAN
    if violation := find_reference_violation(invoice.iban, invoice.reference):
        errors[InvoiceField.REFERENCE] = InvoiceFieldError(violation)
    if invoice.amount is not None and not 0 < invoice.amount <= MAX_AMOUNT:
        errors[InvoiceField.AMOUNT] = InvoiceFieldError.AMOUNT_OUT_OF_RANGE
    if is_eur_to_qr_iban(invoice) and get_today() > LAST_EUR_QR_IBAN_DATE:
        errors[InvoiceField.CURRENCY] = InvoiceFieldError.QR_IBAN_CHF_ONLY
    if invoice.creditor_country and invoice.creditor_country not in countries_by_alpha2:
        errors[InvoiceField.CREDITOR_COUNTRY] = InvoiceFieldError.INVALID_COUNTRY
    return errors


def is_eur_to_qr_iban(invoice: Invoice) -> bool:
    return invoice.currency is Currency.EUR and is_qr_iban(invoice.iban or "")
