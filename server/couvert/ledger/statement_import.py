"""Books the top-ups of a camt file, and queues every other booking for review."""

from collections import Counter
from collections.abc import Container, Sequence
from enum import StrEnum

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from couvert.core.clock import get_today
from couvert.core.config import get_settings
from couvert.core.database import db
from couvert.core.encryption import compute_keyed_hash
from couvert.ledger.errors import InsufficientBalanceError
from couvert.ledger.models import ReviewReason, StatementTransaction
from couvert.ledger.review import AWAITS_DETAILS, book_transaction, close_itemized_entries
from couvert.ledger.top_up_instructions import find_account_id
from couvert.swiss_payments.camt.transactions import (
    CamtTransaction,
    Direction,
    iterate_booked_transactions,
)
from couvert.swiss_payments.currency import Currency


class ImportOutcome(StrEnum):
    CREDITED = "credited"
    REVERSED = "reversed"
    UNMATCHED = "not matched to a top-up reference"
    ALREADY_IMPORTED = "already imported"
    PENDING = "pending"
    OTHER_ACCOUNT = "not on COLLECTION_IBAN"


def import_transactions(transactions: Sequence[CamtTransaction]) -> Counter[ImportOutcome]:
    """Import the `transactions` of one file. Importing a transaction again changes nothing."""
    # Concurrent imports would lock accounts in different orders, and miss each other's entries.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext("statement-import"))))
    outcomes = [ImportOutcome.PENDING for transaction in transactions if not transaction.is_booked]
    transactions_by_key = {
        compute_keyed_hash("statement-transaction", key).hex(): transaction
        for key, transaction in iterate_booked_transactions(transactions)
    }
    for key, transaction in transactions_by_key.items():
        outcomes.append(_import_transaction(key, transaction, keys_in_file=transactions_by_key))
    close_itemized_entries()
    return Counter(outcomes)


def _import_transaction(
    key: str, transaction: CamtTransaction, keys_in_file: Container[str]
) -> ImportOutcome:
    if transaction.account_iban != get_settings().collection_iban:
        return ImportOutcome.OTHER_ACCOUNT
    row = _insert_transaction(key, transaction)
    if row is None:
        return ImportOutcome.ALREADY_IMPORTED
    row.review_reason = _find_review_reason(transaction, keys_in_file) or _book_by_reference(row)
    if row.review_reason:
        return ImportOutcome.UNMATCHED
    return ImportOutcome.REVERSED if transaction.is_reversal else ImportOutcome.CREDITED


def _insert_transaction(key: str, transaction: CamtTransaction) -> StatementTransaction | None:
    """Return the new row, or None if a row with `key` exists."""
    statement = insert(StatementTransaction).values(
        deduplication_key=key,
        entry_id=transaction.entry_id,
        detail_level=transaction.detail_level,
        is_batch_total=transaction.is_batch_total,
        amount=transaction.signed_amount,
        currency=transaction.currency,
        value_date=transaction.value_date or get_today(),
        reference=transaction.reference,
        end_to_end_id=transaction.end_to_end_id,
        description=transaction.description,
    )
    return db.session.scalar(statement.on_conflict_do_nothing().returning(StatementTransaction))


def _find_review_reason(
    transaction: CamtTransaction, keys_in_file: Container[str]
) -> ReviewReason | None:
    """Return why `transaction` is neither a plain top-up nor the reversal of one."""
    is_credit = transaction.direction is Direction.CREDIT
    conditions = {
        ReviewReason.BATCH_WITHOUT_DETAILS: transaction.is_batch_total,
        ReviewReason.NOT_CHF: transaction.currency != Currency.CHF,
        ReviewReason.SUM_MISMATCH: transaction.has_sum_mismatch,
        ReviewReason.POSSIBLE_DUPLICATE: _is_imported_under_other_key(transaction, keys_in_file),
        ReviewReason.UNMATCHED_RETURN: is_credit and transaction.is_reversal,
        ReviewReason.UNEXPLAINED_DEBIT: not is_credit and not transaction.is_reversal,
    }
    return next((reason for reason, applies in conditions.items() if applies), None)


def _is_imported_under_other_key(
    transaction: CamtTransaction, keys_in_file: Container[str]
) -> bool:
    """A transaction has two keys if two files state it at different detail levels."""
    if transaction.entry_id is None:
        return False
    counterpart_keys = select(StatementTransaction.deduplication_key).where(
        StatementTransaction.entry_id == transaction.entry_id,
        StatementTransaction.amount == transaction.signed_amount,
        StatementTransaction.detail_level != transaction.detail_level,
        ~AWAITS_DETAILS,
    )
    return any(key not in keys_in_file for key in db.session.scalars(counterpart_keys))


def _book_by_reference(row: StatementTransaction) -> ReviewReason | None:
    """Book `row` on the account that its reference names, or return why that is impossible."""
    account_id = find_account_id(row.reference)
    if account_id is None:
        return ReviewReason.UNKNOWN_REFERENCE
    try:
        book_transaction(row, account_id)
    except InsufficientBalanceError:
        return ReviewReason.REVERSAL_NOT_COVERED
    return None
