"""A user or the operator records the outcome of a payment that its bank does not report."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import Select, or_, select

from couvert.accounts.models import Membership
from couvert.core.clock import ZURICH, get_now, get_today
from couvert.core.database import db
from couvert.core.errors import CommonFieldError, InvalidInputError, NotFoundError
from couvert.invoices.locks import lock_invoice
from couvert.payments.errors import PaymentNotSettleableError
from couvert.payments.gateway import PaymentNotice, PaymentStatus, StatusReport
from couvert.payments.models import UNSETTLED_STATUSES, BankAccount, Payment, SourceType
from couvert.payments.state_machine import apply_manual_outcome, lock_account_payment


def is_settleable_by_user(payment: Payment) -> bool:
    """Only the user can verify a linked bank's payment, and only the operator any other."""
    return (
        payment.source_type is SourceType.BANK
        and payment.submission_attempted_at is not None
        and (payment.is_overdue or payment.notice is PaymentNotice.OUTCOME_UNKNOWN)
    )


def settle_payment(membership: Membership, payment_id: UUID, paid_date: date | None) -> Payment:
    """Record that the bank paid on `paid_date`, or with None that it will never pay.

    A repetition has no effect, and neither has an outcome that the bank has reported meanwhile.

    Raises:
        InvalidInputError: If `paid_date` is before the confirmation or after today.
        PaymentNotSettleableError: Unless `is_settleable_by_user`.
    """
    payment = lock_account_payment(membership.account_id, payment_id)
    status = PaymentStatus.EXECUTED if paid_date else PaymentStatus.CANCELLED
    if payment.status is status:
        return payment
    if not is_settleable_by_user(payment):
        raise PaymentNotSettleableError(f"Payment {payment_id} cannot be settled by a user")
    confirmation_date = payment.created_at.astimezone(ZURICH).date()
    if paid_date and not confirmation_date <= paid_date <= get_today():
        raise InvalidInputError(
            f"paidDate must be between {confirmation_date} and today",
            {"paidDate": CommonFieldError.INVALID},
        )
    _record_outcome(payment, StatusReport(status, booking_date=paid_date), membership.user_id)
    return payment


def list_blocked_payments() -> Sequence[Payment]:
    """Return the unsettled payments with a past date, an unknown outcome or an expired consent."""
    return db.session.scalars(_select_blocked_payments().order_by(Payment.created_at)).all()


def settle_blocked_payment(payment_id: UUID, report: StatusReport) -> None:
    """Apply `report`, which the operator has obtained from the bank or from the user.

    Raises:
        NotFoundError: If `list_blocked_payments` does not list the payment.
    """
    payment = db.session.scalar(
        _select_blocked_payments()
        .where(Payment.id == payment_id)
        .with_for_update(key_share=True, of=Payment)
        .execution_options(populate_existing=True)
    )
    if payment is None:
        raise NotFoundError(
            f"{payment_id} is not an unsettled payment with a past date, "
            "an unknown outcome or an expired consent"
        )
    _record_outcome(payment, report, user_id=None)


def _record_outcome(payment: Payment, report: StatusReport, user_id: UUID | None) -> None:
    """The bank has not confirmed `report`, so paying the invoice again shows a warning."""
    apply_manual_outcome(payment, report, user_id)
    if report.status is not PaymentStatus.EXECUTED and payment.submission_attempted_at is not None:
        lock_invoice(payment.account_id, payment.invoice_id).has_unknown_payment_outcome = True


def _select_blocked_payments() -> Select[Payment]:
    is_blocked = or_(
        Payment.execution_date < get_today(),
        Payment.notice == PaymentNotice.OUTCOME_UNKNOWN,
        BankAccount.consent_expires_at <= get_now(),
    )
    return (
        select(Payment)
        .outerjoin(Payment.bank_account)
        .where(Payment.status.in_(UNSETTLED_STATUSES), is_blocked)
    )
