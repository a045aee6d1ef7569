"""`Payment.next_poll_at` records the outstanding work, so a lost task only delays a payment."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update

from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.task_names import TaskName
from couvert.core.task_queue import celery, enqueue_after_commit
from couvert.payments.consents import delete_expired_states
from couvert.payments.models import Payment
from couvert.payments.submission import advance_payment

# A payment is enqueued again when its task has not finished within this time.
TASK_LEASE = timedelta(seconds=30)
DISPATCH_BATCH_SIZE = 200


@celery.task(name=TaskName.PROCESS_PAYMENT)
def process_payment(payment_id: UUID) -> None:
    if payment := db.session.get(Payment, payment_id):
        advance_payment(payment)


@celery.task(name=TaskName.ENQUEUE_DUE_PAYMENTS)
def enqueue_due_payments() -> None:
    due_ids = db.session.scalars(
        select(Payment.id)
        .where(Payment.next_poll_at <= get_now())
        .order_by(Payment.next_poll_at)
        .limit(DISPATCH_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    ).all()
    db.session.execute(
        update(Payment).where(Payment.id.in_(due_ids)).values(next_poll_at=get_now() + TASK_LEASE)
    )
    for payment_id in due_ids:
        enqueue_after_commit(TaskName.PROCESS_PAYMENT, payment_id)


@celery.task(name=TaskName.DELETE_EXPIRED_CONSENT_STATES)
def delete_expired_consent_states() -> None:
    delete_expired_states()
