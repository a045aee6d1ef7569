"""The bookings on the collection account that wait for the operator's decision."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from couvert.accounts.events import AccountEvent, emit_account_event
from couvert.accounts.queries import lock_account
from couvert.core.database import db
from couvert.core.errors import ConflictError, NotFoundError
from couvert.ledger.models import ReviewReason, StatementTransaction
from couvert.ledger.movements import credit_top_up
from couvert.ledger.top_up_instructions import find_account_id, get_top_up_reference
from couvert.swiss_payments.camt.transactions import DetailLevel
from couvert.swiss_payments.currency import Currency

# A bank need not mark a batch, and a batch can consist of one transaction.
AWAITS_DETAILS = (
    StatementTransaction.review_reason.is_not(None)
    & (StatementTransaction.detail_level == DetailLevel.ENTRY_ONLY)
    & (StatementTransaction.is_batch_total | StatementTransaction.reference.is_(None))
)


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


def require_bookable(transaction: StatementTransaction) -> None:
    if transaction.is_batch_total:
        raise ConflictError(f"Transaction {transaction.id} is a batch total; import its camt.054")
    if transaction.currency != Currency.CHF:
        raise ConflictError(f"Transaction {transaction.id} is in {transaction.currency}, not CHF")


def book_transaction(transaction: StatementTransaction, account_id: UUID) -> None:
    """Book `transaction` as a top-up of `account_id`, or as its reversal if it is a debit.

    A debit that the balance does not cover stays under review, and blocks that balance.

    Raises:
        ConflictError: If it is the total of a batch, or not in CHF.
    """
    require_bookable(transaction)
    if lock_account(account_id).balance_chf + transaction.amount < 0:
        transaction.review_reason = ReviewReason.REVERSAL_NOT_COVERED
        transaction.reference = get_top_up_reference(account_id)
        emit_account_event(account_id, AccountEvent.BALANCE_CHANGED)
        return
    reference = transaction.reference
    close_review(transaction)
    credit_top_up(
        account_id,
        transaction.amount,
        transaction.deduplication_key,
        transaction.value_date,
        reference,
    )


def close_review(transaction: StatementTransaction) -> None:
    """Remove `transaction` from the review queue. An uncovered reversal stops blocking."""
    is_blocking = transaction.review_reason is ReviewReason.REVERSAL_NOT_COVERED
    if is_blocking and (account_id := find_account_id(transaction.reference)):
        emit_account_event(account_id, AccountEvent.BALANCE_CHANGED)
    transaction.mark_reviewed()
    db.session.flush()


def close_itemized_entries() -> None:
    """Close each entry without details whose transactions have arrived in another file."""
    is_itemized = StatementTransaction.detail_level != DetailLevel.ENTRY_ONLY
    has_entry_id = StatementTransaction.entry_id.is_not(None)
    entries = db.session.scalars(select(StatementTransaction).where(AWAITS_DETAILS, has_entry_id))
    itemized_entries = [
        entry
        for entry in entries.all()
        if _sum_amounts(entry.entry_id, AWAITS_DETAILS) == _sum_amounts(entry.entry_id, is_itemized)
    ]
    for entry in itemized_entries:
        close_review(entry)


def _sum_amounts(entry_id: str | None, condition: ColumnElement[bool]) -> Decimal | None:
    total = select(func.sum(StatementTransaction.amount))
    return db.session.scalar(total.where(StatementTransaction.entry_id == entry_id, condition))
