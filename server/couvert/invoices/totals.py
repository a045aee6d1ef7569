"""The totals of scheduled and paid invoices. Currencies are never added together."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Date, cast, func, select

from couvert.core.database import db
from couvert.invoices.models import Invoice, InvoiceStatus
from couvert.swiss_payments.currency import Currency


class InvoiceGroup(NamedTuple):
    """Invoices of one currency. `amount` is None if none of them has an amount."""

    currency: Currency | None
    invoice_count: int
    amount: Decimal | None


@dataclass(frozen=True)
class CurrencySum:
    currency: Currency
    amount: Decimal


@dataclass(frozen=True)
class InvoiceTotal:
    """`sums` omits a currency that no invoice has."""

    invoice_count: int
    sums: list[CurrencySum]


@dataclass(frozen=True)
class PaidYear:
    """`months` runs from January to December."""

    year: int
    total: InvoiceTotal
    months: list[InvoiceTotal]


@dataclass(frozen=True)
class InvoiceTotals:
    """`paid_years` has the years in which an invoice was paid, the latest first."""

    scheduled: InvoiceTotal
    paid_years: list[PaidYear]


def compute_invoice_totals(account_id: UUID) -> InvoiceTotals:
    month = cast(func.date_trunc("month", Invoice.sort_date), Date)
    rows = db.session.execute(
        select(Invoice.status, month, Invoice.currency, func.count(), func.sum(Invoice.amount))
        .where(Invoice.account_id == account_id, ~Invoice.is_dismissed)
        .where(Invoice.status.in_((InvoiceStatus.SCHEDULED, InvoiceStatus.PAID)))
        .group_by(Invoice.status, month, Invoice.currency)
    )
    scheduled_groups: list[InvoiceGroup] = []
    paid_groups: defaultdict[date, list[InvoiceGroup]] = defaultdict(list)
    for status, first_day, currency, invoice_count, amount in rows:
        groups = paid_groups[first_day] if status is InvoiceStatus.PAID else scheduled_groups
        groups.append(InvoiceGroup(currency, invoice_count, amount))
    years = sorted({first_day.year for first_day in paid_groups}, reverse=True)
    return InvoiceTotals(
        sum_groups(scheduled_groups), [_sum_year(year, paid_groups) for year in years]
    )


def sum_groups(groups: Sequence[InvoiceGroup]) -> InvoiceTotal:
    amounts: defaultdict[Currency, Decimal] = defaultdict(Decimal)
    for currency, _, amount in groups:
        if currency is not None and amount is not None:
            amounts[currency] += amount
    return InvoiceTotal(
        invoice_count=sum(group.invoice_count for group in groups),
        sums=[CurrencySum(currency, amounts[currency]) for currency in sorted(amounts)],
    )


def _sum_year(year: int, groups_by_first_day: dict[date, list[InvoiceGroup]]) -> PaidYear:
    months = [groups_by_first_day.get(date(year, month, 1), []) for month in range(1, 13)]
    return PaidYear(
        year,
        total=sum_groups([group for groups in months for group in groups]),
        months=[sum_groups(groups) for groups in months],
    )
