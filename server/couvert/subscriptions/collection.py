"""Reminds of unpaid bills, ends their plan, and restores it after a late payment."""

from datetime import date, timedelta
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from couvert.accounts.events import AccountEvent, emit_account_event
from couvert.accounts.formats import format_chf, format_date
from couvert.accounts.links import get_account_list_page_url, get_plan_page_url
from couvert.accounts.mails import queue_member_mails, queue_operator_mail
from couvert.accounts.models import Account, Role
from couvert.accounts.plans import INITIAL_PLANS
from couvert.accounts.queries import lock_account
from couvert.core.clock import get_today
from couvert.core.config import get_settings
from couvert.core.database import db
from couvert.subscriptions.coverage import find_last_covered_day
from couvert.subscriptions.lifecycle import set_plan
from couvert.subscriptions.models import GRACE_PERIOD, Subscription, SubscriptionBill
from couvert.subscriptions.pending_payments import find_pending_payment_date
from couvert.subscriptions.queries import (
    find_subscription,
    get_latest_bill,
    list_open_bills,
    list_overdue_bills,
)
from couvert.swiss_payments.iban import format_iban
from couvert.swiss_payments.references import format_reference


class Reminder(NamedTuple):
    """It is sent `lead_time` before the deadline. A late one extends that to `min_notice`."""

    section: str
    lead_time: timedelta
    min_notice: timedelta


REMINDERS = (
    Reminder("first_bill_reminder", lead_time=timedelta(days=50), min_notice=timedelta(days=28)),
    Reminder("last_bill_reminder", lead_time=timedelta(days=14), min_notice=timedelta(days=14)),
)
NOTIFIED_ROLES = (Role.OWNER, Role.ADMIN)


def collect_bills(account_id: UUID) -> None:
    """Take the next step for each overdue bill of a subscribed account, if that step is due."""
    account = lock_account(account_id)
    if find_subscription(account_id) is None:
        return
    for bill in list_overdue_bills(account_id):
        if bill.deadline is None or find_pending_payment_date(bill):
            continue
        covered_day = find_last_covered_day(bill.issue_date)
        if bill.reminder_count < len(REMINDERS):
            _send_due_reminder(account, bill, bill.deadline)
        elif covered_day and covered_day >= bill.deadline and get_today() > bill.deadline:
            _end_plan(account)
            return


def set_paid_amount(bill: SubscriptionBill, paid_chf: Decimal) -> None:
    """Record that `paid_chf` has arrived in total. The caller holds the account's lock."""
    previous_paid_chf = bill.paid_chf
    # A reversal can be imported before the payment that it reverses.
    bill.paid_chf = max(paid_chf, Decimal("0.00"))
    if bill.open_chf < 0 and bill.paid_chf > previous_paid_chf:
        queue_operator_mail(
            f"Subscription bill {bill.number} is overpaid",
            f"{format_chf(bill.paid_chf)} has arrived for a bill of {format_chf(bill.amount_chf)}, "
            f"of account {bill.account_id}. Transfer the difference back to the payer.",
        )
    if bill.open_chf <= 0:
        _close_claim(bill)
    emit_account_event(bill.account_id, AccountEvent.ACCOUNT_CHANGED)


def start_collecting(bill: SubscriptionBill) -> None:
    """Collect `bill` with the whole grace period from today. The caller holds the lock."""
    if bill.deadline is None:
        bill.deadline = max(bill.due_date, get_today()) + GRACE_PERIOD


def stop_collecting(bill: SubscriptionBill) -> None:
    """Stop collecting `bill`, without a change of the plan. The caller holds the lock."""
    bill.deadline = None
    bill.reminder_count = 0
    emit_account_event(bill.account_id, AccountEvent.ACCOUNT_CHANGED)


def close_bill(bill: SubscriptionBill) -> None:
    """Treat `bill` as paid, which restores a plan that it has ended. The caller holds the lock."""
    stop_collecting(bill)
    _close_claim(bill)


def format_payment_details(bill: SubscriptionBill) -> dict[str, str]:
    """Return the values that pay `bill` without its document, which a user can have deleted."""
    return {
        "number": str(bill.number),
        "amount": format_chf(bill.open_chf),
        "iban": format_iban(get_settings().billing_iban),
        "reference": format_reference(bill.reference),
    }


def _close_claim(bill: SubscriptionBill) -> None:
    # After a reversal, both reminders are sent again.
    bill.reminder_count = 0
    if bill.has_ended_plan:
        bill.has_ended_plan = False
        _restore_plan(db.session.get_one(Account, bill.account_id))


def _send_due_reminder(account: Account, bill: SubscriptionBill, deadline: date) -> None:
    reminder = REMINDERS[bill.reminder_count]
    if get_today() < deadline - reminder.lead_time:
        return
    bill.deadline = max(deadline, get_today() + reminder.min_notice)
    bill.reminder_count += 1
    queue_member_mails(
        account,
        NOTIFIED_ROLES,
        reminder.section,
        get_account_list_page_url(account.id, "invoices"),
        **format_payment_details(bill),
        date=format_date(bill.deadline),
        plan=account.plan.title(),
        initial_plan=INITIAL_PLANS[account.type].title(),
    )
    emit_account_event(account.id, AccountEvent.ACCOUNT_CHANGED)


def _end_plan(account: Account) -> None:
    open_bills = list_open_bills(account.id)
    for bill in open_bills:
        bill.has_ended_plan = True
    queue_member_mails(
        account,
        NOTIFIED_ROLES,
        "plan_ended_unpaid",
        get_account_list_page_url(account.id, "invoices"),
        amount=format_chf(sum((bill.open_chf for bill in open_bills), Decimal(0))),
        plan=account.plan.title(),
        initial_plan=INITIAL_PLANS[account.type].title(),
    )
    set_plan(account.id, INITIAL_PLANS[account.type])


def _restore_plan(account: Account) -> None:
    """Restore the rest of the billed year. It does not renew, since it may have been cancelled."""
    latest_bill = get_latest_bill(account.id)
    has_other_plan = account.plan != INITIAL_PLANS[account.type]
    if has_other_plan or latest_bill.period_end < get_today() or list_open_bills(account.id):
        return
    set_plan(account.id, latest_bill.plan)
    db.session.add(
        Subscription(account_id=account.id, period_end=latest_bill.period_end, is_cancelled=True)
    )
    queue_member_mails(
        account,
        NOTIFIED_ROLES,
        "plan_restored",
        get_plan_page_url(account.id),
        plan=latest_bill.plan.title(),
        date=format_date(latest_bill.period_end),
    )
