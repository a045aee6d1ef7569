from uuid import UUID

from sqlalchemy import select

from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.core.task_queue import celery, enqueue_after_commit
from couvert.subscriptions import bills, lifecycle
from couvert.subscriptions.models import Subscription, SubscriptionBill


@celery.task
def deliver_bill(bill_id: UUID) -> None:
    bills.deliver_bill(bill_id)


@celery.task
def enqueue_undelivered_bills() -> None:
    undelivered_ids = select(SubscriptionBill.id).where(~SubscriptionBill.is_delivered)
    for bill_id in db.session.scalars(undelivered_ids):
        enqueue_after_commit(deliver_bill.name, bill_id)


@celery.task
def close_period(account_id: UUID) -> None:
    lifecycle.close_period(account_id)


@celery.task
def enqueue_ended_periods() -> None:
    account_ids = select(Subscription.account_id).where(Subscription.period_end < get_today())
    for account_id in db.session.scalars(account_ids):
        enqueue_after_commit(close_period.name, account_id)


celery.add_periodic_task(300, enqueue_undelivered_bills.s(), name="enqueue-undelivered-bills")
celery.add_periodic_task(3600, enqueue_ended_periods.s(), name="enqueue-ended-periods")
