"""The condition under which two invoices are the same bill."""

from datetime import timedelta

from sqlalchemy import ColumnElement, func
from sqlalchemy.orm import aliased

from couvert.invoices.models import Invoice

DUPLICATE_PERIOD = timedelta(days=60)

OtherInvoice = aliased(Invoice, name="other_invoices")


def build_same_bill_condition(is_within_period: ColumnElement[bool]) -> ColumnElement[bool]:
    """Return the condition that `OtherInvoice` is the bill of `Invoice` in another document.

    References decide where both have one. Otherwise the amount does, if `is_within_period`.
    """
    has_same_amount = (OtherInvoice.amount == Invoice.amount) & (
        OtherInvoice.currency == Invoice.currency
    )
    # NULL if either reference is missing.
    has_same_reference = OtherInvoice.reference_hash == Invoice.reference_hash
    return (
        (OtherInvoice.account_id == Invoice.account_id)
        & (OtherInvoice.iban_hash == Invoice.iban_hash)
        & OtherInvoice.document_id.is_distinct_from(Invoice.document_id)
        & func.coalesce(has_same_reference, has_same_amount & is_within_period)
    )
