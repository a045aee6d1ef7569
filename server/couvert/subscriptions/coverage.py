"""Up to which day the imported statements show every payment to the billing account."""

from datetime import date, timedelta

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
    # The statement before `first_day` shows whether the next one is missing.
    previous_last_day = db.session.scalar(
        select(func.max(BillingStatement.last_day)).where(BillingStatement.last_day < first_day)
    )
    statements = db.session.scalars(
        select(BillingStatement)
        .where(BillingStatement.last_day >= (previous_last_day or first_day))
        .order_by(BillingStatement.last_day, BillingStatement.first_day)
    ).all()
    if not statements:
        return None
    # A longer statement, which the bank issues on request, can close an earlier gap.
    latest = statements[0]
    for statement in statements:
        if _is_continuation(statement, latest):
            latest = statement
    return latest.last_day


def _is_continuation(statement: BillingStatement, previous: BillingStatement) -> bool:
    """A bank can omit the days without a booking. The balance is then unchanged."""
    return (
        statement.first_day <= previous.last_day + ONE_DAY
        or statement.opening_balance == previous.closing_balance
    )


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
