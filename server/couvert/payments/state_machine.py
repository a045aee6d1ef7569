"""The status transitions of a payment, with their effects on its invoice and on the balance.

    pending -> sent -> executed | rejected        pending -> cancelled

A bank can skip `sent`. The only transition from a final status is `mark_rejected` for an executed
payment that the bank has returned. Callers hold the lock from `lock_payment`.
"""

import logging
from datetime import date
from uuid import UUID

from sqlalchemy import select

from couvert.core.clock import get_now, get_today
from couvert.core.database import db, run_after_commit
from couvert.core.errors import NotFoundError
from couvert.documents.models import DocumentEventKind
from couvert.invoices.changes import emit_invoices_changed, set_status
from couvert.invoices.history import record_invoice_event
from couvert.invoices.locks import lock_invoice
from couvert.invoices.models import Invoice, InvoiceStatus
from couvert.ledger.movements import refund_payment
from couvert.payments.gateway import PaymentNotice, PaymentStatus, StatusReport
from couvert.payments.models import DEFAULT_BANK_KEY, Payment
from couvert.payments.poll_times import compute_next_poll_time

logger = logging.getLogger(__name__)


def lock_payment(payment: Payment) -> None:
    """Lock and reload `payment`."""
    db.session.refresh(payment, with_for_update={"key_share": True})


def lock_account_payment(account_id: UUID, payment_id: UUID) -> Payment:
    payment = db.session.scalar(select(Payment).filter_by(id=payment_id, account_id=account_id))
    if payment is None:
        raise NotFoundError(f"Payment {payment_id} does not exist")
    lock_payment(payment)
    return payment


def apply_status_report(
    payment: Payment, report: StatusReport, cancelled_by_id: UUID | None = None
) -> None:
    """Move the unsettled `payment` to the status that the bank reported. It never moves back.

    `cancelled_by_id` is the user whose cancellation request `report` answers.
    """
    if not payment.is_unsettled:
        return
    payment.bank_reference = report.bank_reference or payment.bank_reference
    match report.status:
        case PaymentStatus.PENDING if report.notice is not PaymentNotice.OUTCOME_UNKNOWN:
            _mark_accepted(payment)
        case PaymentStatus.SENT:
            _mark_sent(payment)
        case PaymentStatus.EXECUTED:
            _mark_sent(payment)
            invoice = _mark_executed(payment, report.booking_date)
            record_invoice_event(invoice, DocumentEventKind.PAID, payment.confirmed_by_id)
        case PaymentStatus.REJECTED:
            mark_rejected(payment, report.message)
        case PaymentStatus.CANCELLED:
            mark_cancelled(payment, cancelled_by_id)
    if payment.is_unsettled:
        set_notice(payment, report.notice)
        payment.next_poll_at = report.next_poll_at or compute_next_poll_time(
            payment.created_at, payment.execution_date, get_now()
        )


def apply_manual_outcome(payment: Payment, report: StatusReport, user_id: UUID | None) -> None:
    """Settle the unsettled `payment` as `user_id` states, or the operator if that is None."""
    payment.is_settled_manually = True
    if report.status is PaymentStatus.EXECUTED:
        invoice = _mark_executed(payment, report.booking_date)
        record_invoice_event(invoice, DocumentEventKind.MARKED_PAID, user_id)
    else:
        apply_status_report(payment, report, cancelled_by_id=user_id)


def set_notice(payment: Payment, notice: PaymentNotice | None) -> None:
    if payment.notice is not notice:
        payment.notice = notice
        _publish_payment(payment)


def mark_rejected(payment: Payment, bank_message: str | None) -> None:
    payment.bank_message = bank_message
    invoice = _settle_payment(payment, PaymentStatus.REJECTED)
    set_status(invoice, InvoiceStatus.FAILED, get_today())
    record_invoice_event(invoice, DocumentEventKind.PAYMENT_REJECTED, actor_id=None)
    refund_payment(payment.account_id, payment.id)


def mark_cancelled(payment: Payment, cancelled_by_id: UUID | None) -> None:
    invoice = _settle_payment(payment, PaymentStatus.CANCELLED)
    set_status(invoice, InvoiceStatus.OPEN)
    record_invoice_event(invoice, DocumentEventKind.PAYMENT_CANCELLED, cancelled_by_id)
    refund_payment(payment.account_id, payment.id)
    # After a restore, the operator repeats the cancellation from this line.
    payment_id = payment.id
    run_after_commit(lambda: logger.info("Payment cancelled", extra={"id": payment_id}))


def _mark_accepted(payment: Payment) -> None:
    if payment.accepted_at is None:
        payment.accepted_at = get_now()
        payment.user_device = None
        _publish_payment(payment)


def _mark_sent(payment: Payment) -> None:
    _mark_accepted(payment)
    if payment.sent_at is None:
        payment.status = PaymentStatus.SENT
        payment.sent_at = get_now()
        _publish_payment(payment)


def _mark_executed(payment: Payment, booking_date: date | None) -> Invoice:
    invoice = _settle_payment(payment, PaymentStatus.EXECUTED)
    set_status(invoice, InvoiceStatus.PAID, booking_date or get_today())
    return invoice


def _settle_payment(payment: Payment, status: PaymentStatus) -> Invoice:
    """Set the final `status` of `payment`, and return its locked invoice."""
    payment.status = status
    payment.settled_at = get_now()
    payment.notice = None
    payment.user_device = None
    payment.next_poll_at = None
    payment.bank_key = DEFAULT_BANK_KEY
    return lock_invoice(payment.account_id, payment.invoice_id)


def _publish_payment(payment: Payment) -> None:
    emit_invoices_changed(db.session.get_one(Invoice, payment.invoice_id))
