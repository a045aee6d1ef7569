"""Matches debits and returns on the collection account to transaction-account payments."""

from uuid import UUID

from sqlalchemy import select

from couvert.core.database import db
from couvert.core.errors import ConflictError, NotFoundError
from couvert.ledger.models import ReviewReason, StatementTransaction
from couvert.ledger.review import (
    book_transaction,
    close_review,
    list_unmatched_transactions,
    lock_unmatched_transaction,
    require_bookable,
)
from couvert.payments.gateway import PaymentStatus
from couvert.payments.models import Payment, SourceType
from couvert.payments.state_machine import lock_payment, mark_rejected
from couvert.swiss_payments.references import ReferenceType

REFUNDED_STATUSES = (PaymentStatus.REJECTED, PaymentStatus.CANCELLED)
# The bank can report a rejection before a statement shows the return that caused it.
BOOKED_STATUSES = (PaymentStatus.SENT, PaymentStatus.EXECUTED, PaymentStatus.REJECTED)

_PAYMENTS = select(Payment).filter_by(source_type=SourceType.TRANSACTION)


def reconcile_debits() -> int:
    """Close each unexplained debit that a payment explains. Commits, and returns their number."""
    reconciled_count = 0
    for transaction in list_unmatched_transactions(ReviewReason.UNEXPLAINED_DEBIT):
        if payment := _find_debited_payment(transaction):
            close_review(lock_unmatched_transaction(transaction.id))
            payment.is_reconciled = True
            db.session.commit()
            reconciled_count += 1
    return reconciled_count


def refund_returned_payments() -> int:
    """Refund each return that identifies exactly one payment. Commits, and returns their number."""
    refunded_count = 0
    reasons = (ReviewReason.UNMATCHED_RETURN, ReviewReason.UNKNOWN_REFERENCE)
    for transaction in list_unmatched_transactions(*reasons):
        payments = _find_returned_payments(transaction)
        if len(payments) == 1 and _is_certain_match(transaction, payments[0]):
            assign_return(transaction.id, payments[0].id)
            db.session.commit()
            refunded_count += 1
    return refunded_count


def assign_transaction(transaction_id: UUID, account_id: UUID) -> StatementTransaction:
    """Book an unmatched transaction on `account_id`, by the operator's decision, and return it.

    A return fails the account's matching payment. Anything else becomes a top-up.

    Raises:
        ConflictError: If it is a return that matches several payments of `account_id`.
    """
    transaction = lock_unmatched_transaction(transaction_id)
    candidates = _find_returned_payments(transaction)
    payments = [payment for payment in candidates if payment.account_id == account_id]
    if len(payments) > 1:
        lines = (f"{item.id}\t{item.execution_date}\t{item.status}" for item in payments)
        raise ConflictError("\n".join(["Several payments match; use assign-return:", *lines]))
    if payments:
        assign_return(transaction_id, payments[0].id)
    else:
        book_transaction(transaction, account_id)
    return transaction


def assign_return(transaction_id: UUID, payment_id: UUID) -> None:
    """Book an unmatched credit as the return of `payment_id`, which fails and is refunded once.

    The refund is the payment's whole amount, also if a bank has deducted a fee from the credit.
    """
    transaction = lock_unmatched_transaction(transaction_id)
    require_bookable(transaction)
    payment = db.session.scalar(_PAYMENTS.filter_by(id=payment_id))
    if payment is None:
        raise NotFoundError(f"{payment_id} is not a payment from a transaction account")
    if not 0 < transaction.amount <= payment.amount:
        raise ConflictError(
            f"{transaction.amount} is not a return of a payment of {payment.amount}"
        )
    lock_payment(payment)
    if payment.status not in REFUNDED_STATUSES:
        mark_rejected(payment, transaction.description or None)
    close_review(transaction)


def _find_debited_payment(transaction: StatementTransaction) -> Payment | None:
    for payment in _find_payments(transaction):
        awaits_debit = not payment.is_reconciled and payment.status not in REFUNDED_STATUSES
        if awaits_debit and payment.amount == -transaction.amount:
            return payment
    return None


def _find_returned_payments(transaction: StatementTransaction) -> list[Payment]:
    """Without the reversal indicator, only a payment's id marks a credit as its return."""
    if transaction.review_reason is ReviewReason.UNMATCHED_RETURN:
        return _find_payments(transaction)
    return _find_payments_by_id(transaction) if transaction.amount > 0 else []


def _is_certain_match(transaction: StatementTransaction, payment: Payment) -> bool:
    """The amount alone identifies no payment."""
    is_identified = bool(transaction.reference) or _parse_payment_id(transaction) == payment.id
    return is_identified and transaction.amount == payment.amount


def _find_payments(transaction: StatementTransaction) -> list[Payment]:
    """Return the payments that `transaction` can belong to, oldest first."""
    return _find_payments_by_id(transaction) or _find_payments_by_reference(transaction)


def _find_payments_by_id(transaction: StatementTransaction) -> list[Payment]:
    return list(db.session.scalars(_PAYMENTS.filter_by(id=_parse_payment_id(transaction))))


def _find_payments_by_reference(transaction: StatementTransaction) -> list[Payment]:
    payments = db.session.scalars(
        _PAYMENTS.filter_by(amount=abs(transaction.amount))
        .where(Payment.status.in_(BOOKED_STATUSES))
        .order_by(Payment.execution_date, Payment.created_at)
    )
    reference = transaction.reference
    return [payment for payment in payments if _get_structured_reference(payment) == reference]


def _parse_payment_id(transaction: StatementTransaction) -> UUID | None:
    try:
        return UUID(transaction.end_to_end_id or "")
    except ValueError:
        return None


def _get_structured_reference(payment: Payment) -> str | None:
    return None if payment.order.reference_type is ReferenceType.NON else payment.reference
