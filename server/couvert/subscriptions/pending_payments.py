"""The payments of a bill that were confirmed in Couvert, and are not on the statements yet."""

from datetime import date, timedelta

from sqlalchemy import or_, select

from couvert.core.clock import ZURICH
from couvert.core.config import get_settings
from couvert.core.database import db
from couvert.payments.gateway import PaymentStatus
from couvert.payments.models import UNSETTLED_STATUSES, Payment
from couvert.subscriptions.coverage import find_last_covered_day
from couvert.subscriptions.models import SubscriptionBill

# An executed payment is credited to the billing account within this time.
MAX_TRANSFER_DURATION = timedelta(days=5)


def find_pending_payment_date(bill: SubscriptionBill) -> date | None:
    """Return the last execution date of the pending payments, if they pay the open amount."""
    payments = [payment for payment in _list_payments(bill) if not _is_covered(payment, bill)]
    if not payments or sum(payment.amount for payment in payments) < bill.open_chf:
        return None
    return max(payment.execution_date for payment in payments)


def _list_payments(bill: SubscriptionBill) -> list[Payment]:
    """Another account can pay `bill` too. The IBAN and the reference are encrypted columns."""
    candidates = select(Payment).where(
        or_(Payment.account_id == bill.account_id, Payment.amount == bill.open_chf),
        Payment.status.in_([*UNSETTLED_STATUSES, PaymentStatus.EXECUTED]),
        Payment.execution_date >= bill.issue_date,
    )
    return [
        payment
        for payment in db.session.scalars(candidates)
        if (payment.iban, payment.reference) == (get_settings().billing_iban, bill.reference)
    ]


def _is_covered(payment: Payment, bill: SubscriptionBill) -> bool:
    if payment.settled_at is None:
        return False
    covered_day = find_last_covered_day(bill.issue_date)
    arrival_day = payment.settled_at.astimezone(ZURICH).date() + MAX_TRANSFER_DURATION
    return covered_day is not None and arrival_day <= covered_day
