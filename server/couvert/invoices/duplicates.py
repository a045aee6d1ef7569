"""The condition under which two invoices are the same bill."""

from datetime import date, timedelta

from sqlalchemy import ColumnElement, Date, case, cast, func
from sqlalchemy.orm import aliased

from couvert.core.clock import ZURICH
from couvert.invoices.models import UNPAID_STATUSES, Invoice
from couvert.invoices.repeat_models import RepeatInterval

DUPLICATE_PERIOD = timedelta(days=60)
HALF_PERIOD_DAY_COUNTS = {
    RepeatInterval.MONTHLY: 15,
    RepeatInterval.QUARTERLY: 45,
    RepeatInterval.YEARLY: 182,
}

OtherInvoice = aliased(Invoice, name="other_invoices")
# `OtherInvoice` is in the document of `Invoice`, or was before a split. NULL stands for false.
IS_LINKED_SLIP = (OtherInvoice.document_id == Invoice.document_id) | (
    OtherInvoice.slip_group_id == Invoice.slip_group_id
)


def build_same_bill_condition(is_within_period: ColumnElement[bool]) -> ColumnElement[bool]:
    """Return the condition that `OtherInvoice` is the bill of `Invoice`, and not its sibling.

    Where either belongs to a repeat, the due dates decide. Otherwise references do where both
    have one, and else the amount, if `is_within_period`.
    """
    # NULL unless either belongs to a repeat.
    is_same_period = func.abs(_select_due_date(OtherInvoice) - _select_due_date(Invoice)) <= (
        func.least(_select_half_period(OtherInvoice), _select_half_period(Invoice))
    )
    # The invoice that started a repeat can lack a due date, and precedes all its periods.
    is_start_of_repeat = (OtherInvoice.repeat_id == Invoice.repeat_id) & (
        OtherInvoice.due_date.is_(None) | Invoice.due_date.is_(None)
    )
    # NULL if either reference is missing.
    has_same_reference = OtherInvoice.reference_hash == Invoice.reference_hash
    has_same_amount = (OtherInvoice.amount == Invoice.amount) & (
        OtherInvoice.currency == Invoice.currency
    )
    return (
        (OtherInvoice.account_id == Invoice.account_id)
        & (OtherInvoice.iban_hash == Invoice.iban_hash)
        & (OtherInvoice.id != Invoice.id)
        & IS_LINKED_SLIP.is_not(True)
        & is_start_of_repeat.is_not(True)
        & func.coalesce(is_same_period, has_same_reference, has_same_amount & is_within_period)
    )


def select_payment_date(invoice: type[Invoice]) -> ColumnElement[date | None]:
    """NULL unless `invoice` is scheduled, paid or exported for e-banking."""
    return case(
        (invoice.status.in_(UNPAID_STATUSES), invoice.export_date), else_=invoice.status_date
    )


def select_arrival_date(invoice: type[Invoice]) -> ColumnElement[date]:
    return cast(func.timezone(ZURICH.key, invoice.created_at), Date)


def _select_due_date(invoice: type[Invoice]) -> ColumnElement[date]:
    """Without a due date, use the day of the payment, or else of the arrival."""
    return func.coalesce(
        invoice.due_date, invoice.status_date, invoice.export_date, select_arrival_date(invoice)
    )


def _select_half_period(invoice: type[Invoice]) -> ColumnElement[int]:
    day_counts = {interval.value: count for interval, count in HALF_PERIOD_DAY_COUNTS.items()}
    return case(day_counts, value=invoice.repeat_interval)
