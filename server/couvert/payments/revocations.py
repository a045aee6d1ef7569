"""Revokes a consent that is no longer used. A task calls the bank, so an outage blocks nothing."""

import logging
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, select

from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.task_names import TaskName
from couvert.core.task_queue import enqueue_after_commit
from couvert.payments.bank_schedules import compute_bank_key, is_backing_off, record_failure
from couvert.payments.errors import BankUnavailableError
from couvert.payments.gateway import get_bank_gateway
from couvert.payments.models import BankAccount, BankConsent, ConsentRevocation, PendingConsent

logger = logging.getLogger(__name__)

# A token whose bank has not responded within this time is deleted without a revocation.
REVOCATION_TIMEOUT = timedelta(days=7)


def release_consent(consent_id: UUID) -> None:
    """Delete and revoke the consent, unless a bank account still uses it."""
    consent = db.session.get(BankConsent, consent_id, with_for_update=True, populate_existing=True)
    # A second statement, so that it sees a removal that committed during the wait for the lock.
    is_linked = db.session.scalar(select(exists().where(BankAccount.bank_consent_id == consent_id)))
    if consent is not None and not is_linked:
        _queue_revocation(consent)
        db.session.delete(consent)


def release_unselected_consents() -> None:
    """Release each consent of which the user has selected no account in time."""
    is_linked = exists().where(BankAccount.bank_consent_id == BankConsent.id)
    is_pending = exists().where(PendingConsent.bank_consent_id == BankConsent.id)
    unused_ids = select(BankConsent.id).where(~is_linked, ~is_pending)
    for consent_id in db.session.scalars(unused_ids).all():
        release_consent(consent_id)


def revoke_account_consents(account_id: UUID) -> None:
    """Revoke all consents of an account that the current transaction purges."""
    for consent in db.session.scalars(select(BankConsent).filter_by(account_id=account_id)).all():
        _queue_revocation(consent)


def retry_revocations() -> None:
    is_expired = ConsentRevocation.created_at <= get_now() - REVOCATION_TIMEOUT
    db.session.execute(delete(ConsentRevocation).where(is_expired))
    for revocation_id in db.session.scalars(select(ConsentRevocation.id)).all():
        enqueue_after_commit(TaskName.REVOKE_CONSENT, revocation_id)


def send_revocation(revocation_id: UUID) -> None:
    revocation = db.session.get(ConsentRevocation, revocation_id, with_for_update=True)
    if revocation is None:
        return
    bank_key = compute_bank_key(revocation.bank_id)
    if is_backing_off(bank_key):
        return
    try:
        get_bank_gateway().revoke_consent(revocation.bank_id, revocation.token)
    except BankUnavailableError:
        logger.warning("The bank did not respond to revocation %s", revocation_id)
        record_failure(bank_key)
    else:
        db.session.delete(revocation)


def _queue_revocation(consent: BankConsent) -> None:
    revocation = ConsentRevocation(id=uuid4(), bank_id=consent.bank_id, token=consent.token)
    db.session.add(revocation)
    enqueue_after_commit(TaskName.REVOKE_CONSENT, revocation.id)
