from uuid import UUID

from sqlalchemy import select

from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.core.task_names import TaskName
from couvert.core.task_queue import celery, enqueue_after_commit
from couvert.subscriptions import bills, lifecycle
from couvert.subscriptions.models import Subscription, SubscriptionBill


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
