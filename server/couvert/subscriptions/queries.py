"""An account's open bills, and the day on which its plan ends."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select

from couvert.accounts.models import Account
from couvert.accounts.plans import INITIAL_PLANS
from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.subscriptions.models import Subscription, SubscriptionBill
from couvert.subscriptions.pending_payments import find_pending_payment_date

OPEN_BILLS = (
    select(SubscriptionBill)
    .where(SubscriptionBill.deadline.is_not(None), SubscriptionBill.open_chf > 0)
    .order_by(SubscriptionBill.number)
)


class PlanEndCause(StrEnum):
    CANCELLED = "cancelled"
    UNPAID_BILL = "unpaid_bill"


@dataclass(frozen=True)
class PlanEnd:
    last_day: date
    cause: PlanEndCause


def find_subscription(account_id: UUID) -> Subscription | None:
    return db.session.get(Subscription, account_id)


def get_latest_bill(account_id: UUID) -> SubscriptionBill:
    bills = select(SubscriptionBill).filter_by(account_id=account_id)
    return db.session.scalars(bills.order_by(SubscriptionBill.number.desc()).limit(1)).one()


def list_open_bills(account_id: UUID) -> Sequence[SubscriptionBill]:
    bills = OPEN_BILLS.filter_by(account_id=account_id)
    return db.session.scalars(bills.execution_options(populate_existing=True)).all()


def list_overdue_bills(account_id: UUID) -> list[SubscriptionBill]:
    return [bill for bill in list_open_bills(account_id) if bill.due_date < get_today()]


def find_plan_end(account: Account) -> PlanEnd | None:
    """Return the earliest end by a cancellation, or by a reminded bill that nobody is paying."""
    if account.plan == INITIAL_PLANS[account.type]:
        return None
    subscription = find_subscription(account.id)
    if subscription is None:
        return None
    ends = [
        PlanEnd(max(bill.deadline, get_today()), PlanEndCause.UNPAID_BILL)
        for bill in list_open_bills(account.id)
        if bill.deadline and bill.reminder_count > 0 and not find_pending_payment_date(bill)
    ]
    if subscription.is_cancelled:
        ends.append(PlanEnd(subscription.period_end, PlanEndCause.CANCELLED))
    return min(ends, key=lambda end: end.last_day, default=None)
