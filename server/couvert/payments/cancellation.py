"""Cancels a pending payment."""

from uuid import UUID

from couvert.core.database import db
from couvert.payments.errors import (
    BankNotReachedError,
    CancellationNotConfirmedError,
    ConsentExpiredError,
    PaymentNotCancellableError,
    PaymentOutcomeUnknownError,
)
from couvert.payments.gateway import PaymentNotice, PaymentStatus, get_bank_gateway
from couvert.payments.models import Payment
from couvert.payments.state_machine import apply_status_report, lock_account_payment, mark_cancelled
from couvert.payments.submission import handle_expired_consent, load_consent, submit_payment
from couvert.payments.user_devices import find_request_device


def cancel_payment(account_id: UUID, payment_id: UUID, user_id: UUID | None = None) -> Payment:
    """Cancel the payment, reopen its invoice and refund it. A repeated call has no effect.

    The history names `user_id`.
    Commits, so that what the bank reported is kept also when an error follows.

    Raises:
        PaymentNotCancellableError: If the payment is sent, executed or rejected.
        CancellationNotConfirmedError: If the bank answers that it is still pending.
        PaymentOutcomeUnknownError: If the bank may hold it, and Couvert cannot find out.
        BankUnavailableError: If the bank's answer is unknown. The payment stays pending.
        ConsentExpiredError: If the bank account has to be reconnected first.
    """
    payment = lock_account_payment(account_id, payment_id)
    try:
        if payment.status is PaymentStatus.PENDING:
            _cancel_pending_payment(payment, user_id)
    except ConsentExpiredError:
        handle_expired_consent(payment)
        db.session.commit()
        raise
    except BankNotReachedError:
        db.session.commit()
        raise
    db.session.commit()

    if payment.notice is PaymentNotice.OUTCOME_UNKNOWN:
        raise PaymentOutcomeUnknownError(f"The outcome of payment {payment_id} is unknown")
    if payment.status is PaymentStatus.PENDING:
        raise CancellationNotConfirmedError(f"The bank has not cancelled payment {payment_id}")
    if payment.status is not PaymentStatus.CANCELLED:
        raise PaymentNotCancellableError(f"Payment {payment_id} is {payment.status}")
    return payment


def _cancel_pending_payment(payment: Payment, user_id: UUID | None) -> None:
    if payment.submission_attempted_at is None:
        mark_cancelled(payment, user_id)
        return
    if payment.accepted_at is None:
        # An unanswered submission can still arrive after the cancellation. Repeating it first
        # registers the idempotency key at the bank, so that the late one creates nothing.
        submit_payment(payment)
    if payment.status is PaymentStatus.PENDING and payment.accepted_at is not None:
        consent = load_consent(payment, find_request_device())
        report = get_bank_gateway().cancel_payment(consent, payment.order)
        apply_status_report(payment, report, cancelled_by_id=user_id)
