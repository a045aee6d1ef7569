"""Compares a slip that was read from edited pages with an invoice of an earlier reading."""

from couvert.extraction.results import CONFIDENCE_THRESHOLD, PaymentSlip
from couvert.invoices.models import Invoice, InvoiceField, InvoiceStatus, serialize_value
from couvert.invoices.slips import get_slip_details
from couvert.partners.company_names import NameMatch, compare_company_names

_IDENTIFYING_FIELDS = {InvoiceField.IBAN, InvoiceField.REFERENCE, InvoiceField.AMOUNT}
_CREDITOR_AND_AMOUNT_FIELDS = {InvoiceField.IBAN, InvoiceField.CREDITOR_NAME, InvoiceField.AMOUNT}


def is_slip_certain(slip: PaymentSlip) -> bool:
    return slip.confidence >= CONFIDENCE_THRESHOLD


def is_invoice_certain(invoice: Invoice) -> bool:
    return invoice.extraction_confidence >= CONFIDENCE_THRESHOLD


def is_unverified(invoice: Invoice) -> bool:
    """Return whether neither a code nor a user has confirmed it. It can mix two documents."""
    is_confirmed = is_invoice_certain(invoice) or invoice.edited_fields or invoice.checked_at
    return invoice.status is InvoiceStatus.OPEN and not is_confirmed


def find_equal_fields(invoice: Invoice, slip: PaymentSlip) -> set[InvoiceField]:
    """Return the fields in which `slip` has the value that was read, or that a user entered."""
    read_values, stored_values = invoice.extracted_values, invoice.serialized_values
    return {
        field
        for field, value in get_slip_details(slip).items()
        if value is not None
        and serialize_value(value) in (read_values[field], stored_values[field])
    }


def has_conflict(invoice: Invoice, slip: PaymentSlip) -> bool:
    """Return whether they differ in an IBAN, a reference or an amount that was read for both."""
    return bool(_find_different_fields(invoice, slip) & _IDENTIFYING_FIELDS)


def is_same_slip(invoice: Invoice, slip: PaymentSlip) -> bool:
    is_identified = bool(find_equal_fields(invoice, slip) & _IDENTIFYING_FIELDS)
    return is_identified and not has_conflict(invoice, slip)


def is_same_bill(invoice: Invoice, slip: PaymentSlip) -> bool:
    """Return whether `slip` is the slip of `invoice`, or another page of its bill."""
    equal_fields = find_equal_fields(invoice, slip)
    if is_slip_certain(slip) or InvoiceField.REFERENCE in equal_fields:
        return is_same_slip(invoice, slip)
    if not equal_fields & _CREDITOR_AND_AMOUNT_FIELDS:
        return False
    if _are_different(invoice.invoice_number, slip.invoice_number):
        return False
    if not is_invoice_certain(invoice):
        return not has_conflict(invoice, slip)
    # A cover page can state the sum of the instalments, and the regular IBAN beside a QR-IBAN.
    different_fields = _find_different_fields(invoice, slip)
    has_other_date = _are_different(invoice.invoice_date, slip.invoice_date)
    return not (
        (InvoiceField.AMOUNT in different_fields and has_other_date)
        or (InvoiceField.IBAN in different_fields and _has_other_creditor(invoice, slip))
    )


def _find_different_fields(invoice: Invoice, slip: PaymentSlip) -> set[InvoiceField]:
    """A field that was edited with release 1.0.0 has no read value, so it never differs."""
    read_values = invoice.extracted_values
    comparable_fields = {
        field
        for field, value in get_slip_details(slip).items()
        if value is not None and read_values[field] is not None
    }
    return comparable_fields - find_equal_fields(invoice, slip)


def _has_other_creditor(invoice: Invoice, slip: PaymentSlip) -> bool:
    if invoice.creditor_name is None or slip.creditor_name is None:
        return False
    return compare_company_names(invoice.creditor_name, slip.creditor_name) is NameMatch.DIFFERENT


def _are_different(first: object, second: object) -> bool:
    return first is not None and second is not None and first != second
