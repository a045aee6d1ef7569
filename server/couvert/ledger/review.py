"""The bookings on the collection account that wait for the operator's decision."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from couvert.core.database import db
from couvert.core.errors import ConflictError, NotFoundError
from couvert.ledger.models import ReviewReason, StatementTransaction
from couvert.ledger.movements import credit_top_up
from couvert.swiss_payments.currency import Currency


def list_unmatched_transactions(*reasons: ReviewReason) -> Sequence[StatementTransaction]:
    """Return the transactions under review, oldest first; with `reasons`, only those."""
    return db.session.scalars(
        select(StatementTransaction)
        .where(StatementTransaction.review_reason.in_(reasons or list(ReviewReason)))
        .order_by(StatementTransaction.value_date, StatementTransaction.imported_at)
    ).all()


def lock_unmatched_transaction(transaction_id: UUID) -> StatementTransaction:
    transaction = db.session.get(
        StatementTransaction, transaction_id, with_for_update=True, populate_existing=True
    )
    if transaction is None or transaction.review_reason is None:
        raise NotFoundError(f"Transaction {transaction_id} is not under review")
    return transaction


def book_transaction(transaction: StatementTransaction, account_id: UUID) -> None:
    """Book `transaction` as a top-up of `account_id`, or as its reversal if it is a debit.

    Raises:
        ConflictError: If it is the total of a batch, or not in CHF.
        InsufficientBalanceError: If the balance does not cover a debit.
    """
    if transaction.is_batch_total:
        raise ConflictError(f"Transaction {transaction.id} is a batch total; import its camt.054")
    if transaction.currency != Currency.CHF:
        raise ConflictError(f"Transaction {transaction.id} is in {transaction.currency}, not CHF")
    credit_top_up(
        account_id,
        transaction.amount,
        transaction.deduplication_key,
        transaction.value_date,
        transaction.reference,
    )
    close_review(transaction)


def close_review(transaction: StatementTransaction) -> None:
    """Remove `transaction` from the review queue, and erase what identifies its payer."""
    transaction.review_reason = None
    transaction.reference = None
    transaction.end_to_end_id = None
    transaction.description = None
    db.session.flush()


def close_itemized_batches() -> None:
    """Close each batch total whose transactions have arrived in another file."""
    for batch in list_unmatched_transactions(ReviewReason.BATCH_WITHOUT_DETAILS):
        itemized_amount = select(func.sum(StatementTransaction.amount)).where(
            StatementTransaction.entry_id == batch.entry_id, ~StatementTransaction.is_batch_total
        )
        if batch.entry_id is not None and db.session.scalar(itemized_amount) == batch.amount:
            close_review(batch)
