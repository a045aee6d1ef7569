"""The totals, the due-by-week chart and the badge counts of the Invoices tab."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import case, func, select

from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.invoices.alternative_slips import list_uncounted_slip_ids
from couvert.invoices.models import Invoice, InvoiceStatus
from couvert.invoices.queries import IS_PAYABLE
from couvert.swiss_payments.currency import Currency


class DuePeriod(StrEnum):
    """Weeks run from Monday to Sunday. `LATER` includes the invoices without a due date."""

    OVERDUE = "overdue"
    THIS_WEEK = "this_week"
    NEXT_WEEK = "next_week"
    IN_TWO_WEEKS = "in_two_weeks"
    LATER = "later"


@dataclass(frozen=True)
class PeriodTotal:
    period: DuePeriod
    amount_chf: Decimal


@dataclass(frozen=True)
class InvoiceSummary:
    """The amounts are those of open invoices. `overdue_count` includes failed ones.

    `uncounted_slip_count` of the open invoices are alternative slips, which no amount includes.
    """

    open_count: int
    failed_count: int
    overdue_count: int
    uncounted_slip_count: int
    open_chf: Decimal
    overdue_chf: Decimal
    open_eur: Decimal
    overdue_eur: Decimal
    period_totals: list[PeriodTotal]


class _Group(NamedTuple):
    status: InvoiceStatus
    currency: Currency | None
    period: str
    is_uncounted: bool
    invoice_count: int
    amount: Decimal | None


def summarize_invoices(account_id: UUID) -> InvoiceSummary:
    groups = _group_unpaid_invoices(account_id, get_today())
    open_groups = [group for group in groups if group.status is InvoiceStatus.OPEN]
    counted_groups = [group for group in open_groups if not group.is_uncounted]
    failed_groups = [group for group in groups if group.status is InvoiceStatus.FAILED]
    overdue_groups = [group for group in groups if group.period == DuePeriod.OVERDUE]

    def sum_open_amounts(currency: Currency, *periods: DuePeriod) -> Decimal:
        amounts = (
            group.amount
            for group in counted_groups
            if group.amount and group.currency is currency and group.period in periods
        )
        return sum(amounts, Decimal(0))

    return InvoiceSummary(
        open_count=sum(group.invoice_count for group in open_groups),
        failed_count=sum(group.invoice_count for group in failed_groups),
        overdue_count=sum(group.invoice_count for group in overdue_groups),
        uncounted_slip_count=sum(
            group.invoice_count for group in open_groups if group.is_uncounted
        ),
        open_chf=sum_open_amounts(Currency.CHF, *DuePeriod),
        overdue_chf=sum_open_amounts(Currency.CHF, DuePeriod.OVERDUE),
        open_eur=sum_open_amounts(Currency.EUR, *DuePeriod),
        overdue_eur=sum_open_amounts(Currency.EUR, DuePeriod.OVERDUE),
        period_totals=[
            PeriodTotal(period, sum_open_amounts(Currency.CHF, period)) for period in DuePeriod
        ],
    )


def _group_unpaid_invoices(account_id: UUID, today: date) -> list[_Group]:
    monday = today - timedelta(days=today.weekday())
    period = case(
        (Invoice.due_date < today, DuePeriod.OVERDUE.value),
        (Invoice.due_date < monday + timedelta(weeks=1), DuePeriod.THIS_WEEK.value),
        (Invoice.due_date < monday + timedelta(weeks=2), DuePeriod.NEXT_WEEK.value),
        (Invoice.due_date < monday + timedelta(weeks=3), DuePeriod.IN_TWO_WEEKS.value),
        else_=DuePeriod.LATER.value,
    ).label("period")
    is_uncounted = Invoice.id.in_(list_uncounted_slip_ids(account_id)).label("is_uncounted")
    group_columns = (Invoice.status, Invoice.currency, period, is_uncounted)
    rows = db.session.execute(
        select(*group_columns, func.count(), func.sum(Invoice.amount))
        .where(Invoice.account_id == account_id, IS_PAYABLE)
        .group_by(*group_columns)
    )
    return [_Group(*row) for row in rows]
