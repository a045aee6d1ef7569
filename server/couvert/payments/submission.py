"""Submits a payment to its bank, and polls it until its status is final."""

import logging
from dataclasses import replace

from sqlalchemy.orm import joinedload
from sqlalchemy.orm.attributes import set_committed_value

from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.payments.bank_accounts import mark_consent_expired
from couvert.payments.bank_schedules import compute_bank_key, record_failure, record_response
from couvert.payments.errors import BankNotReachedError, BankUnavailableError, ConsentExpiredError
from couvert.payments.gateway import Consent, PaymentNotice, UserDevice, get_bank_gateway
from couvert.payments.models import BankAccount, Payment
from couvert.payments.poll_times import MAX_POLL_INTERVAL, compute_next_poll_time
from couvert.payments.state_machine import (
    apply_status_report,
    lock_payment,
    mark_rejected,
    set_notice,
)

logger = logging.getLogger(__name__)


def advance_payment(payment: Payment) -> None:
    """Submit `payment` if the bank has not accepted it yet, and else poll its status.

    Commits before a submission.
    """
    lock_payment(payment)
    if not payment.is_unsettled:
        return
    bank_key = payment.bank_key = compute_bank_key(payment.bank_id)
    try:
        if payment.accepted_at is None:
            submit_payment(payment)
        else:
            report = get_bank_gateway().get_payment_status(load_consent(payment), payment.order)
            apply_status_report(payment, report)
    except BankUnavailableError:
        logger.warning("The bank did not respond for payment %s", payment.id)
        _schedule_retry(payment)
        record_failure(bank_key)
    except ConsentExpiredError:
        _schedule_retry(payment)
        handle_expired_consent(payment)
    else:
        # An adapter can report an unknown outcome without calling the bank.
        if payment.notice is not PaymentNotice.OUTCOME_UNKNOWN:
            record_response(bank_key)
    db.session.flush()


def submit_payment(payment: Payment) -> None:
    """Send the locked `payment` to the bank, under its id as the idempotency key.

    The attempt is committed first. If this process dies during the call, the row still shows that
    the bank may hold the payment. An attempt that sent nothing is withdrawn; the caller commits
    that also after `BankNotReachedError`.
    """
    gateway = get_bank_gateway()
    gateway_name = type(gateway).__name__
    is_resubmission = payment.submission_attempt_count > 0
    if not is_resubmission:
        payment.gateway_name = gateway_name
    payment.submission_attempted_at = payment.submission_attempted_at or get_now()
    payment.submission_attempt_count += 1
    db.session.commit()

    lock_payment(payment)
    if not payment.is_unsettled or payment.accepted_at is not None:
        return
    consent = load_consent(payment, payment.user_device)
    order = replace(
        payment.order,
        is_resubmission=is_resubmission,
        is_from_other_adapter=payment.gateway_name != gateway_name,
    )
    try:
        report = gateway.create_payment(consent, order)
    except BankNotReachedError:
        _withdraw_attempt(payment)
        raise
    apply_status_report(payment, report)
    if is_resubmission and report.notice is PaymentNotice.OUTCOME_UNKNOWN:
        _withdraw_attempt(payment)


def load_consent(payment: Payment, user_device: UserDevice | None = None) -> Consent | None:
    """Return the consent of `payment` with its latest token, or None for the operator's account."""
    if payment.bank_account_id is None:
        return None
    bank_account = db.session.get_one(
        BankAccount,
        payment.bank_account_id,
        options=[joinedload(BankAccount.bank_consent)],
        populate_existing=True,
    )
    # `handle_expired_consent` needs this object, which the session references only weakly.
    set_committed_value(payment, "bank_account", bank_account)
    return replace(bank_account.consent, user_device=user_device)


def handle_expired_consent(payment: Payment) -> None:
    """Show the bank account as expired, and fail `payment` only if the bank cannot hold it.

    That is certain when the refused call was the only submission attempt. After any other attempt
    the outcome is unknown, and the payment stays unsettled until the user reconnects.
    """
    if payment.accepted_at is None and payment.submission_attempt_count == 1:
        mark_rejected(payment, bank_message=None)
    if payment.bank_account is None:
        logger.error("The bank refused the operator's credentials for payment %s", payment.id)
    else:
        mark_consent_expired(payment.bank_account)


def _schedule_retry(payment: Payment) -> None:
    retry_at = compute_next_poll_time(payment.created_at, payment.execution_date, get_now())
    # A submission never waits for the idle interval: the user may have to approve it in time.
    if payment.accepted_at is None:
        retry_at = min(retry_at, get_now() + MAX_POLL_INTERVAL)
    payment.next_poll_at = retry_at


def _withdraw_attempt(payment: Payment) -> None:
    payment.submission_attempt_count -= 1
    if payment.submission_attempt_count == 0:
        payment.submission_attempted_at = None
        set_notice(payment, None)
