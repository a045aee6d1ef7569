"""Upgrading, renewing, cancelling and ending a subscription. Each step locks the account."""

from uuid import UUID

from sqlalchemy import delete

from couvert.accounts.events import AccountEvent, emit_account_event
from couvert.accounts.formats import format_chf, format_date
from couvert.accounts.links import get_plan_page_url
from couvert.accounts.mails import queue_member_mails
from couvert.accounts.models import Plan, Role
from couvert.accounts.plans import INITIAL_PLANS, PLAN_LIMITS
from couvert.accounts.queries import lock_account
from couvert.accounts.redirecting import stop_redirecting
from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.core.errors import ConflictError
from couvert.core.task_names import TaskName
from couvert.core.task_queue import enqueue_after_commit
from couvert.subscriptions.models import Subscription, SubscriptionBill
from couvert.subscriptions.pricing import UPGRADES, build_bill, build_upgrade_bill
from couvert.subscriptions.queries import find_subscription, list_overdue_bills


def upgrade_plan(account_id: UUID, plan: Plan) -> None:
    """Apply `plan` at once, bill its first year, and confirm it to the owner and the admins.

    Raises:
        ConflictError: If `plan` is not above the current plan, as when a form is sent twice,
            or if a bill is overdue.
    """
    account = lock_account(account_id)
    if plan not in UPGRADES[account.plan]:
        raise ConflictError(f"{plan} is not an upgrade from {account.plan}")
    if list_overdue_bills(account_id):
        raise ConflictError(f"Account {account_id} has an overdue bill")
    bill = build_upgrade_bill(account, plan)
    set_plan(account_id, plan)
    db.session.add(Subscription(account_id=account_id, period_end=bill.period_end))
    _issue_bill(bill)
    queue_member_mails(
        account,
        [Role.OWNER, Role.ADMIN],
        "plan_purchased",
        get_plan_page_url(account_id),
        plan=plan.title(),
        amount=format_chf(bill.amount_chf),
        date=format_date(bill.period_end),
    )


def set_plan(account_id: UUID, plan: Plan) -> None:
    """Apply `plan` without a bill, and end the current subscription."""
    lock_account(account_id).plan = plan
    db.session.execute(delete(Subscription).filter_by(account_id=account_id))
    if not PLAN_LIMITS[plan].allows_redirecting:
        stop_redirecting(account_id)
    emit_account_event(account_id, AccountEvent.ACCOUNT_CHANGED)


def set_cancellation(account_id: UUID, is_cancelled: bool) -> Subscription | None:
    """Stop or resume the renewal, and return the subscription if the account has one.

    A cancelled plan lasts until the end of its billed year.
    """
    lock_account(account_id)
    subscription = find_subscription(account_id)
    if subscription is not None:
        subscription.is_cancelled = is_cancelled
    return subscription


def close_period(account_id: UUID) -> None:
    """After the billed year, bill the next one, or return a cancelled account to its first plan."""
    account = lock_account(account_id)
    subscription = find_subscription(account_id)
    if subscription is None or subscription.period_end >= get_today():
        return
    if subscription.is_cancelled:
        set_plan(account_id, INITIAL_PLANS[account.type])
    # An account that awaits deletion is billed only if its owner cancels the deletion.
    elif account.deletion_due_at is None:
        bill = build_bill(account, account.plan, subscription.renewal_date)
        subscription.period_end = bill.period_end
        _issue_bill(bill)


def _issue_bill(bill: SubscriptionBill) -> None:
    db.session.add(bill)
    db.session.flush()
    enqueue_after_commit(TaskName.DELIVER_BILL, bill.id)
