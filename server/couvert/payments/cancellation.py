"""Cancels a pending payment."""

from uuid import UUID

from sqlalchemy import select

from couvert.core.database import db
from couvert.core.errors import NotFoundError
from couvert.payments.errors import ConsentExpiredError, PaymentNotCancellableError
from couvert.payments.gateway import PaymentStatus, get_bank_gateway
from couvert.payments.models import Payment
from couvert.payments.state_machine import apply_status_report, lock_payment, mark_cancelled
from couvert.payments.submission import handle_expired_consent, submit_payment


def cancel_payment(account_id: UUID, payment_id: UUID, user_id: UUID | None = None) -> Payment:
    """Cancel the payment, reopen its invoice and refund it. A repeated call has no effect.

    The history names `user_id`.
    Commits, so that what the bank reported is kept also when an error follows.

    Raises:
        PaymentNotCancellableError: If the payment is sent, executed or rejected.
        BankUnavailableError: If the bank's answer is unknown. The payment stays pending.
        ConsentExpiredError: If the bank account has to be reconnected first.
    """
    payment = db.session.scalar(select(Payment).filter_by(id=payment_id, account_id=account_id))
    if payment is None:
        raise NotFoundError(f"Payment {payment_id} does not exist")
    lock_payment(payment)
    try:
        if payment.status is PaymentStatus.PENDING:
            _cancel_pending_payment(payment, user_id)
    except ConsentExpiredError:
        handle_expired_consent(payment)
        db.session.commit()
        raise
    db.session.commit()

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
    if payment.status is PaymentStatus.PENDING:
        report = get_bank_gateway().cancel_payment(payment.consent, payment.id)
        apply_status_report(payment, report, cancelled_by_id=user_id)
