"""Books the top-ups of a camt file, and queues every other booking for review."""

from collections import Counter
from collections.abc import Sequence
from enum import StrEnum
from uuid import UUID

from sqlalchemy import func, select

from couvert.core.clock import get_today
from couvert.core.config import get_settings
from couvert.core.database import db
from couvert.core.encryption import compute_keyed_hash
from couvert.ledger.duplicates import find_imported_row, find_possible_duplicate
from couvert.ledger.models import ReviewReason, StatementTransaction
from couvert.ledger.review import book_transaction, close_itemized_entries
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
    QUEUED = "queued for review"
    ALREADY_IMPORTED = "already imported"
    PENDING = "pending"
    OTHER_ACCOUNT = "not on COLLECTION_IBAN"


def import_transactions(transactions: Sequence[CamtTransaction]) -> Counter[ImportOutcome]:
    """Import the `transactions` of one file, credits first. A repeated import changes nothing."""
    # Concurrent imports would lock accounts in different orders, and miss each other's entries.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext("statement-import"))))
    outcomes = [ImportOutcome.PENDING for transaction in transactions if not transaction.is_booked]
    new_transactions: list[tuple[str, CamtTransaction]] = []
    # A row is the counterpart of at most one transaction of this file.
    matched_row_ids: set[UUID] = set()
    for plain_key, transaction in iterate_booked_transactions(transactions):
        key = compute_keyed_hash("statement-transaction", plain_key).hex()
        if transaction.account_iban != get_settings().collection_iban:
            outcomes.append(ImportOutcome.OTHER_ACCOUNT)
        elif row := find_imported_row(key, transaction):
            matched_row_ids.add(row.id)
            outcomes.append(ImportOutcome.ALREADY_IMPORTED)
        else:
            new_transactions.append((key, transaction))

    new_transactions.sort(key=lambda item: item[1].direction is Direction.DEBIT)
    for key, transaction in new_transactions:
        if duplicate := find_possible_duplicate(transaction, excluded_ids=matched_row_ids):
            matched_row_ids.add(duplicate.id)
        row = _add_row(key, transaction, _find_review_reason(transaction, duplicate))
        matched_row_ids.add(row.id)
        outcomes.append(ImportOutcome.QUEUED if row.review_reason else _book_by_reference(row))
    close_itemized_entries()
    return Counter(outcomes)


def _add_row(
    key: str, transaction: CamtTransaction, review_reason: ReviewReason | None
) -> StatementTransaction:
    row = StatementTransaction(
        deduplication_key=key,
        entry_id=transaction.entry_id,
        uetr=transaction.uetr,
        message_type=transaction.message_type,
        detail_level=transaction.detail_level,
        is_batch_total=transaction.is_batch_total,
        amount=transaction.signed_amount,
        currency=transaction.currency,
        value_date=transaction.value_date or get_today(),
        review_reason=review_reason,
        reference=transaction.reference,
        end_to_end_id=next(iter(transaction.order_ids), None),
        description=transaction.description,
    )
    db.session.add(row)
    db.session.flush()
    return row


def _find_review_reason(
    transaction: CamtTransaction, duplicate: StatementTransaction | None
) -> ReviewReason | None:
    """Return why `transaction` is neither a plain top-up nor the reversal of one."""
    is_credit = transaction.direction is Direction.CREDIT
    conditions = {
        ReviewReason.BATCH_WITHOUT_DETAILS: transaction.is_batch_total,
        ReviewReason.NOT_CHF: transaction.currency != Currency.CHF,
        ReviewReason.SUM_MISMATCH: transaction.has_sum_mismatch,
        ReviewReason.POSSIBLE_DUPLICATE: duplicate is not None,
        ReviewReason.UNMATCHED_RETURN: is_credit and transaction.is_reversal,
        ReviewReason.UNEXPLAINED_DEBIT: not is_credit and not transaction.is_reversal,
    }
    return next((reason for reason, applies in conditions.items() if applies), None)


def _book_by_reference(row: StatementTransaction) -> ImportOutcome:
    """Book `row` on the account that its reference names, or queue it for review."""
    if account_id := find_account_id(row.reference):
        book_transaction(row, account_id)
    else:
        row.review_reason = ReviewReason.UNKNOWN_REFERENCE
    if row.review_reason:
        return ImportOutcome.QUEUED
    return ImportOutcome.REVERSED if row.amount < 0 else ImportOutcome.CREDITED
