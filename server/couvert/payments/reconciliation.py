"""Matches debits and returns on the collection account to transaction-account payments."""

from uuid import UUID

from sqlalchemy import ColumnElement, select

from couvert.core.database import db
from couvert.ledger.models import ReviewReason, StatementTransaction
from couvert.ledger.review import (
    book_transaction,
    close_review,
    list_unmatched_transactions,
    lock_unmatched_transaction,
)
from couvert.payments.gateway import PaymentStatus
from couvert.payments.models import Payment, SourceType
from couvert.payments.state_machine import lock_payment, mark_rejected
from couvert.swiss_payments.references import ReferenceType

REFUNDED_STATUSES = (PaymentStatus.REJECTED, PaymentStatus.CANCELLED)


def reconcile_debits() -> int:
    """Close each unexplained debit that a payment explains. Commits, and returns their number."""
    reconciled_count = 0
    for transaction in list_unmatched_transactions(ReviewReason.UNEXPLAINED_DEBIT):
        if payments := _find_payments(transaction, ~Payment.is_reconciled):
            close_review(lock_unmatched_transaction(transaction.id))
            payments[0].is_reconciled = True
            db.session.commit()
            reconciled_count += 1
    return reconciled_count


def refund_returned_payments() -> int:
    """Refund each return that identifies exactly one payment. Commits, and returns their number.

    The amount alone identifies none.
    """
    refunded_count = 0
    for transaction in list_unmatched_transactions(ReviewReason.UNMATCHED_RETURN):
        payments = _find_payments(transaction)
        if len(payments) == 1 and (transaction.reference or _has_id_of(transaction, payments[0])):
            _refund_return(lock_unmatched_transaction(transaction.id), payments[0])
            db.session.commit()
            refunded_count += 1
    return refunded_count


def assign_transaction(transaction_id: UUID, account_id: UUID) -> None:
    """Book an unmatched transaction on `account_id`, by the operator's decision.

    A return fails the account's latest matching payment. Anything else becomes a top-up.
    """
    transaction = lock_unmatched_transaction(transaction_id)
    payments = _find_payments(transaction, Payment.account_id == account_id)
    if payments and transaction.review_reason is ReviewReason.UNMATCHED_RETURN:
        _refund_return(transaction, payments[-1])
    else:
        book_transaction(transaction, account_id)


def _refund_return(transaction: StatementTransaction, payment: Payment) -> None:
    lock_payment(payment)
    if payment.status not in REFUNDED_STATUSES:
        mark_rejected(payment, transaction.description)
    close_review(transaction)


def _find_payments(
    transaction: StatementTransaction, *conditions: ColumnElement[bool]
) -> list[Payment]:
    """Return the payments that `transaction` can belong to, oldest first.

    That is the payment whose id it carries, or else each sent or executed one with its reference.
    """
    payments = db.session.scalars(
        select(Payment)
        .filter_by(source_type=SourceType.TRANSACTION, amount=abs(transaction.amount))
        .where(*conditions)
        .order_by(Payment.execution_date, Payment.created_at)
    ).all()
    return [payment for payment in payments if _has_id_of(transaction, payment)] or [
        payment
        for payment in payments
        if payment.status in (PaymentStatus.SENT, PaymentStatus.EXECUTED)
        and _get_structured_reference(payment) == transaction.reference
    ]


def _has_id_of(transaction: StatementTransaction, payment: Payment) -> bool:
    return (transaction.end_to_end_id or "").lower() == payment.id.hex


def _get_structured_reference(payment: Payment) -> str | None:
    return None if payment.order.reference_type is ReferenceType.NON else payment.reference
