"""The operator settles a payment that is blocked: unsettled, and with an expired consent."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select

from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.errors import NotFoundError
from couvert.invoices.locks import lock_invoice
from couvert.payments.gateway import PaymentStatus, StatusReport
from couvert.payments.models import UNSETTLED_STATUSES, BankAccount, Payment
from couvert.payments.state_machine import apply_status_report


def list_blocked_payments() -> Sequence[Payment]:
    return db.session.scalars(_select_blocked_payments().order_by(Payment.created_at)).all()


def settle_blocked_payment(payment_id: UUID, report: StatusReport) -> None:
    """Apply `report`, which the operator has obtained from the bank or from the user.

    The bank has not confirmed it to Couvert, so paying the invoice again shows a warning.

    Raises:
        NotFoundError: If the payment is settled, or if its consent is still valid.
    """
    payment = db.session.scalar(
        _select_blocked_payments()
        .where(Payment.id == payment_id)
        .with_for_update(key_share=True, of=Payment)
        .execution_options(populate_existing=True)
    )
    if payment is None:
        raise NotFoundError(f"{payment_id} is not an unsettled payment with an expired consent")
    apply_status_report(payment, report)
    if report.status is not PaymentStatus.EXECUTED and payment.submission_attempted_at is not None:
        lock_invoice(payment.account_id, payment.invoice_id).has_unknown_payment_outcome = True


def _select_blocked_payments() -> Select[Payment]:
    return (
        select(Payment)
        .join(Payment.bank_account)
        .where(Payment.status.in_(UNSETTLED_STATUSES), BankAccount.consent_expires_at <= get_now())
    )
