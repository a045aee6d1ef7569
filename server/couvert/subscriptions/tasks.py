from uuid import UUID

from sqlalchemy import select

from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.core.task_names import TaskName
from couvert.core.task_queue import celery, enqueue_after_commit
from couvert.subscriptions import bills, collection, lifecycle
from couvert.subscriptions.models import PAYMENT_TERM, Subscription, SubscriptionBill
from couvert.subscriptions.queries import OPEN_BILLS


@celery.task(name=TaskName.DELIVER_BILL)
def deliver_bill(bill_id: UUID) -> None:
    bills.deliver_bill(bill_id)


@celery.task(name=TaskName.ENQUEUE_UNDELIVERED_BILLS)
def enqueue_undelivered_bills() -> None:
    undelivered_ids = select(SubscriptionBill.id).where(~SubscriptionBill.is_delivered)
    for bill_id in db.session.scalars(undelivered_ids):
        enqueue_after_commit(TaskName.DELIVER_BILL, bill_id)


@celery.task(name=TaskName.CLOSE_PERIOD)
def close_period(account_id: UUID) -> None:
    lifecycle.close_period(account_id)


@celery.task(name=TaskName.ENQUEUE_ENDED_PERIODS)
def enqueue_ended_periods() -> None:
    account_ids = select(Subscription.account_id).where(Subscription.period_end < get_today())
    for account_id in db.session.scalars(account_ids):
        enqueue_after_commit(TaskName.CLOSE_PERIOD, account_id)


@celery.task(name=TaskName.COLLECT_BILLS)
def collect_bills(account_id: UUID) -> None:
    collection.collect_bills(account_id)


@celery.task(name=TaskName.ENQUEUE_OVERDUE_BILLS)
def enqueue_overdue_bills() -> None:
    overdue_bills = OPEN_BILLS.where(
        SubscriptionBill.issue_date < get_today() - PAYMENT_TERM,
        SubscriptionBill.account_id.in_(select(Subscription.account_id)),
    )
    for account_id in {bill.account_id for bill in db.session.scalars(overdue_bills)}:
        enqueue_after_commit(TaskName.COLLECT_BILLS, account_id)
