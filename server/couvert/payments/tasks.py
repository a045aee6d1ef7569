"""`Payment.next_poll_at` records the outstanding work, so a lost task only delays a payment.

A new payment has its own task. All later calls go through `poll_bank`, which has a lower priority
and one call in progress for each bank, so that a bank that times out occupies one worker.
"""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.task_names import TaskName
from couvert.core.task_queue import celery, enqueue_after_commit
from couvert.payments import revocations
from couvert.payments.bank_schedules import (
    TASK_LEASE,
    compute_bank_key,
    get_failure_count,
    lease_due_banks,
    set_lease,
)
from couvert.payments.consents import delete_expired_states
from couvert.payments.models import Payment
from couvert.payments.state_machine import lock_payment
from couvert.payments.submission import advance_payment

logger = logging.getLogger(__name__)


@celery.task(name=TaskName.PROCESS_PAYMENT)
def process_payment(payment_id: UUID) -> None:
    """Submit a new payment."""
    if payment := db.session.get(Payment, payment_id):
        _advance_without_lease(payment)


@celery.task(name=TaskName.ENQUEUE_DUE_PAYMENTS)
def enqueue_due_payments() -> None:
    for bank_key in lease_due_banks():
        enqueue_after_commit(TaskName.POLL_BANK, bank_key)


@celery.task(name=TaskName.POLL_BANK)
def poll_bank(bank_key: UUID) -> None:
    """Advance one due payment of the leased bank, then enqueue the next call."""
    payment = _lease_next_payment(bank_key)
    if payment is None:
        set_lease(bank_key, timedelta(0))
        return
    failure_count = get_failure_count(bank_key)
    try:
        if compute_bank_key(payment.bank_id) == bank_key:
            advance_payment(payment)
        else:
            # A payment has the default key until its first task, and after a migration.
            _advance_without_lease(payment)
        db.session.commit()
    except Exception:
        # One payment must not stop the others of its bank. It is due again after its lease.
        db.session.rollback()
        logger.exception("Payment %s failed to advance", payment.id)
    if get_failure_count(bank_key) <= failure_count:
        set_lease(bank_key, TASK_LEASE)
        enqueue_after_commit(TaskName.POLL_BANK, bank_key)


@celery.task(name=TaskName.REVOKE_CONSENT)
def revoke_consent(revocation_id: UUID) -> None:
    revocations.send_revocation(revocation_id)


@celery.task(name=TaskName.DELETE_EXPIRED_CONSENT_STATES)
def delete_expired_consent_states() -> None:
    delete_expired_states()
    revocations.retry_revocations()
    revocations.release_unselected_consents()


def _advance_without_lease(payment: Payment) -> None:
    """Call the bank of `payment` if its last call succeeded, and else leave that to `poll_bank`."""
    bank_key = compute_bank_key(payment.bank_id)
    if get_failure_count(bank_key) == 0:
        advance_payment(payment)
        return
    lock_payment(payment)
    if payment.is_unsettled:
        payment.bank_key = bank_key
        payment.next_poll_at = get_now()


def _lease_next_payment(bank_key: UUID) -> Payment | None:
    """Return the bank's next due payment, submissions before polls. Commits its lease."""
    payment = db.session.scalar(
        select(Payment)
        .where(Payment.bank_key == bank_key, Payment.next_poll_at <= get_now())
        .order_by(Payment.accepted_at.is_not(None), Payment.next_poll_at)
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True)
    )
    if payment is not None:
        payment.next_poll_at = get_now() + TASK_LEASE
        db.session.commit()
    return payment
