"""Finds the transaction-account payments that a bank's file can refer to."""

from collections.abc import Iterable, Sequence
from contextlib import suppress
from uuid import UUID

from sqlalchemy import select

from couvert.core.database import db
from couvert.ledger.models import StatementTransaction
from couvert.ledger.review import list_unmatched_transactions
from couvert.payments.gateway import PaymentStatus
from couvert.payments.models import Payment, SourceType
from couvert.swiss_payments.references import ReferenceType, get_reference_type

REFUNDED_STATUSES = (PaymentStatus.REJECTED, PaymentStatus.CANCELLED)
# The bank can report a rejection before a statement shows the return that caused it.
BOOKED_STATUSES = (PaymentStatus.SENT, PaymentStatus.EXECUTED, PaymentStatus.REJECTED)

TRANSACTION_PAYMENTS = select(Payment).filter_by(source_type=SourceType.TRANSACTION)


def find_payment_by_order_ids(order_ids: Iterable[str]) -> Payment | None:
    """Return the payment of the first of `order_ids` that is the id of one."""
    for order_id in order_ids:
        with suppress(ValueError):
            if payment := db.session.scalar(TRANSACTION_PAYMENTS.filter_by(id=UUID(order_id))):
                return payment
    return None


def find_named_payment(transaction: StatementTransaction) -> Payment | None:
    return find_payment_by_order_ids((transaction.order_ids or "").splitlines())


def find_payments_by_reference(transaction: StatementTransaction) -> list[Payment]:
    """Return the payments with the amount and the reference of `transaction`, oldest first."""
    payments = db.session.scalars(
        TRANSACTION_PAYMENTS.filter_by(amount=abs(transaction.amount))
        .where(Payment.status.in_(BOOKED_STATUSES))
        .order_by(Payment.execution_date, Payment.created_at)
    )
    reference = transaction.reference
    return [payment for payment in payments if _get_structured_reference(payment) == reference]


def list_bookings(payment: Payment) -> Sequence[StatementTransaction]:
    """Return the debits and returns that have been matched to `payment`."""
    return db.session.scalars(select(StatementTransaction).filter_by(payment_id=payment.id)).all()


def has_unmatched_debit(payment: Payment) -> bool:
    """Return whether a debit under review has the id of `payment`."""
    debits = (row for row in list_unmatched_transactions() if row.amount < 0)
    return any(find_named_payment(debit) is payment for debit in debits)


def _get_structured_reference(payment: Payment) -> str | None:
    is_free_text = get_reference_type(payment.iban, payment.reference) is ReferenceType.NON
    return None if is_free_text else payment.reference
