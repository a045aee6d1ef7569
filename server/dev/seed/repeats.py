"""Payments without a document, and repeats."""

from datetime import date, timedelta
from decimal import Decimal
from uuid import uuid4

from dateutil.relativedelta import relativedelta

from couvert.accounts.models import Membership
from couvert.core.clock import get_today
from couvert.invoices.actions import mark_invoices_paid
from couvert.invoices.manual import create_new_payment
from couvert.invoices.models import Invoice, InvoiceField, InvoiceStatus
from couvert.invoices.queries import list_invoices
from couvert.invoices.repeat_models import RepeatInterval
from couvert.invoices.repeats import start_repeat
from couvert.invoices.templates import Template
from couvert.swiss_payments.currency import Currency

PAID_LESSON_COUNT = 8
LESSON_DETAILS = {
    InvoiceField.CREDITOR_NAME: "Annina Derungs",
    InvoiceField.CREDITOR_POSTAL_CODE: "7000",
    InvoiceField.CREDITOR_TOWN: "Chur",
    InvoiceField.CREDITOR_COUNTRY: "CH",
    InvoiceField.IBAN: "CH5604835012345678009",
    InvoiceField.MESSAGE: "Piano lessons",
    InvoiceField.AMOUNT: Decimal("260.00"),
    InvoiceField.CURRENCY: Currency.CHF,
}


def add_repeats(membership: Membership) -> None:
    """Repeat the scheduled rent, and monthly lessons whose next invoice is already open."""
    rent = list_invoices(membership.account_id, InvoiceStatus.SCHEDULED, None, limit=1).items[0]
    _repeat_monthly(membership, rent, rent.default_execution_date + relativedelta(months=1))

    next_due_date = get_today() + timedelta(days=6)
    for month_count in range(PAID_LESSON_COUNT, 0, -1):
        due_date = next_due_date - relativedelta(months=month_count)
        details = LESSON_DETAILS | {InvoiceField.DUE_DATE: due_date}
        lesson = create_new_payment(membership, uuid4(), details, Template({}), None)
        mark_invoices_paid(membership, [lesson.id], due_date)
    _repeat_monthly(membership, lesson, next_due_date)


def add_expense_refund(employee: Membership) -> None:
    """Let `employee` enter a payment, so that the other members see who entered it."""
    details = LESSON_DETAILS | {
        InvoiceField.CREDITOR_NAME: "Gian Perrottet",
        InvoiceField.MESSAGE: "Travel expenses",
        InvoiceField.AMOUNT: Decimal("184.60"),
    }
    create_new_payment(employee, uuid4(), details, Template({}), None)


def _repeat_monthly(membership: Membership, invoice: Invoice, next_due_date: date) -> None:
    start_repeat(
        membership, invoice.id, {"interval": RepeatInterval.MONTHLY, "next_due_date": next_due_date}
    )
