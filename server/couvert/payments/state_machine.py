"""The status transitions of a payment, with their effects on its invoice and on the balance.

    pending -> sent -> executed | rejected        pending -> cancelled

A bank can skip `sent`. The only transition from a final status is `mark_rejected` for an executed
payment that the bank has returned. Callers hold the lock from `lock_payment`.
"""

from datetime import date
from uuid import UUID

from couvert.accounts.events import AccountEvent, emit_account_event
from couvert.core.clock import get_now, get_today
from couvert.core.database import db
from couvert.documents.models import DocumentEventKind
from couvert.invoices.changes import set_status
from couvert.invoices.history import record_invoice_event
from couvert.invoices.locks import lock_invoice
from couvert.invoices.models import Invoice, InvoiceStatus
from couvert.ledger.movements import refund_payment
from couvert.payments.gateway import PaymentStatus, StatusReport
from couvert.payments.models import Payment


def lock_payment(payment: Payment) -> None:
    """Lock and reload `payment`."""
    db.session.refresh(payment, with_for_update={"key_share": True})


def apply_status_report(
    payment: Payment, report: StatusReport, cancelled_by_id: UUID | None = None
) -> None:
    """Move the unsettled `payment` to the status that the bank reported. It never moves back.

    `cancelled_by_id` is the user whose cancellation request `report` answers.
    """
    if not payment.is_unsettled:
        return
    match report.status:
        case PaymentStatus.PENDING:
            _mark_accepted(payment)
        case PaymentStatus.SENT:
            _mark_sent(payment)
        case PaymentStatus.EXECUTED:
            _mark_executed(payment, report.booking_date or get_today())
        case PaymentStatus.REJECTED:
            mark_rejected(payment, report.message)
        case PaymentStatus.CANCELLED:
            mark_cancelled(payment, cancelled_by_id)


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


def _mark_accepted(payment: Payment) -> None:
    if payment.accepted_at is None:
        payment.accepted_at = get_now()
        emit_account_event(payment.account_id, AccountEvent.INVOICE_CHANGED, payment.invoice_id)


def _mark_sent(payment: Payment) -> None:
    _mark_accepted(payment)
    if payment.sent_at is None:
        payment.status = PaymentStatus.SENT
        payment.sent_at = get_now()
        emit_account_event(payment.account_id, AccountEvent.INVOICE_CHANGED, payment.invoice_id)


def _mark_executed(payment: Payment, booking_date: date) -> None:
    _mark_sent(payment)
    invoice = _settle_payment(payment, PaymentStatus.EXECUTED)
    set_status(invoice, InvoiceStatus.PAID, booking_date)
    record_invoice_event(invoice, DocumentEventKind.PAID, payment.confirmed_by_id)


def _settle_payment(payment: Payment, status: PaymentStatus) -> Invoice:
    """Set the final `status` of `payment`, and return its locked invoice."""
    payment.status = status
    payment.settled_at = get_now()
    payment.next_poll_at = None
    return lock_invoice(payment.account_id, payment.invoice_id)
