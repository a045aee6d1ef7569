"""Up to which day the imported statements show every payment to the billing account."""

from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import case, func, select

from couvert.core.database import db
from couvert.subscriptions.models import BillingStatement, BillingTransaction
from couvert.swiss_payments.camt.transactions import MessageType

ONE_DAY = timedelta(days=1)


def find_last_covered_day(first_day: date) -> date | None:
    """Return the last day before the first missing file since `first_day`, or None."""
    last_day = _find_last_stated_day(first_day)
    batch_day = _find_first_day_without_details(first_day)
    return min(last_day, batch_day - ONE_DAY) if last_day and batch_day else last_day


def _find_last_stated_day(first_day: date) -> date | None:
    statements = select(BillingStatement).where(BillingStatement.last_day >= first_day)
    last_day = first_day - ONE_DAY
    balance = _get_last_balance_before(first_day)
    # A longer statement, which the bank issues on request, can close an earlier gap.
    for statement in db.session.scalars(
        statements.order_by(BillingStatement.last_day, BillingStatement.first_day)
    ):
        # A bank can omit the days without a booking. The balance is then unchanged.
        if statement.first_day <= last_day + ONE_DAY or statement.opening_balance == balance:
            last_day, balance = statement.last_day, statement.closing_balance
    return last_day if last_day >= first_day else None


def _get_last_balance_before(day: date) -> Decimal:
    """Without an earlier statement, this is the balance of a new account."""
    balances = select(BillingStatement.closing_balance).where(BillingStatement.last_day < day)
    latest_balance = balances.order_by(BillingStatement.last_day.desc()).limit(1)
    return db.session.scalar(latest_balance) or Decimal(0)


def _find_first_day_without_details(first_day: date) -> date | None:
    """Return the first day with a batch of credits whose camt.054 is not imported."""
    is_statement = BillingTransaction.message_type == MessageType.STATEMENT
    missing_amount = case(
        (is_statement & BillingTransaction.is_batch_total, BillingTransaction.amount),
        (~is_statement & ~BillingTransaction.is_batch_total, -BillingTransaction.amount),
        else_=0,
    )
    return db.session.scalar(
        select(BillingTransaction.value_date)
        .where(BillingTransaction.value_date >= first_day, BillingTransaction.amount > 0)
        .group_by(BillingTransaction.value_date)
        .having(func.sum(missing_amount) > 0)
        .order_by(BillingTransaction.value_date)
        .limit(1)
    )
