"""Matches returns on the collection account to transaction-account payments."""

from uuid import UUID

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
from couvert.payments.models import Payment
from couvert.payments.state_machine import lock_payment, mark_rejected
from couvert.payments.statement_matching import (
    REFUNDED_STATUSES,
    TRANSACTION_PAYMENTS,
    find_named_payment,
    find_payments_by_reference,
    has_unmatched_debit,
    list_bookings,
)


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
    payment = db.session.scalar(TRANSACTION_PAYMENTS.filter_by(id=payment_id))
    if payment is None:
        raise NotFoundError(f"{payment_id} is not a payment from a transaction account")
    if not 0 < transaction.amount <= payment.amount:
        raise ConflictError(
            f"{transaction.amount} is not a return of a payment of {payment.amount}"
        )
    lock_payment(payment)
    if payment.status not in REFUNDED_STATUSES:
        mark_rejected(payment, transaction.description or None)
    transaction.payment_id = payment.id
    close_review(transaction)


def _find_returned_payments(transaction: StatementTransaction) -> list[Payment]:
    """Without the reversal indicator, only a payment's id marks a credit as its return."""
    if transaction.amount > 0 and (payment := find_named_payment(transaction)):
        return [payment]
    is_return = transaction.review_reason is ReviewReason.UNMATCHED_RETURN
    return find_payments_by_reference(transaction) if is_return else []


def _is_certain_match(transaction: StatementTransaction, payment: Payment) -> bool:
    """The amount alone identifies no payment."""
    is_identified = bool(transaction.reference) or payment is find_named_payment(transaction)
    is_returned = any(row.amount > 0 for row in list_bookings(payment))
    # Then the credit can be the bank's correction, and the creditor is still paid.
    is_debited_twice = payment.is_reconciled and has_unmatched_debit(payment)
    return (
        is_identified
        and transaction.amount == payment.amount
        and not is_returned
        and not is_debited_twice
    )
