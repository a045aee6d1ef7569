"""Submits a payment to its bank, and polls it until its status is final."""

import logging
from datetime import timedelta

from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.payments.bank_accounts import mark_consent_expired
from couvert.payments.errors import BankUnavailableError, ConsentExpiredError
from couvert.payments.gateway import get_bank_gateway
from couvert.payments.models import Payment
from couvert.payments.state_machine import apply_status_report, lock_payment, mark_rejected

logger = logging.getLogger(__name__)

# The poll interval is this share of the payment's age, within the two bounds.
POLL_INTERVAL_SHARE = 0.05
MIN_POLL_INTERVAL = timedelta(seconds=1)
MAX_POLL_INTERVAL = timedelta(minutes=30)


def advance_payment(payment: Payment) -> None:
    """Submit `payment` if the bank has not accepted it yet, and else poll its status.

    Commits before a submission.
    """
    lock_payment(payment)
    if not payment.is_unsettled:
        return
    try:
        if payment.accepted_at is None:
            submit_payment(payment)
        else:
            report = get_bank_gateway().get_payment_status(payment.consent, payment.id)
            apply_status_report(payment, report)
    except BankUnavailableError:
        logger.warning("The bank did not respond for payment %s", payment.id)
    except ConsentExpiredError:
        handle_expired_consent(payment)

    if payment.is_unsettled:
        interval = (get_now() - payment.created_at) * POLL_INTERVAL_SHARE
        payment.next_poll_at = get_now() + min(max(interval, MIN_POLL_INTERVAL), MAX_POLL_INTERVAL)
    db.session.flush()


def submit_payment(payment: Payment) -> None:
    """Send the locked `payment` to the bank, under its id as the idempotency key.

    The attempt is committed first. If this process dies during the call, the row still shows that
    the bank may hold the payment.
    """
    payment.submission_attempted_at = payment.submission_attempted_at or get_now()
    payment.submission_attempt_count += 1
    db.session.commit()

    lock_payment(payment)
    if payment.is_unsettled:
        report = get_bank_gateway().create_payment(payment.consent, payment.order)
        apply_status_report(payment, report)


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
