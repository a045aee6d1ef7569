"""Books the top-ups of a camt file, and queues every other booking for review."""

from collections import Counter
from collections.abc import Sequence
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select

from couvert.core.clock import get_today
from couvert.core.config import get_settings
from couvert.core.database import db
from couvert.core.encryption import compute_keyed_hash
from couvert.ledger.duplicates import find_imported_row, find_possible_duplicate
from couvert.ledger.models import ReviewReason, StatementTransaction
from couvert.ledger.rebookings import find_rebooking_id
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


class NewTransaction(NamedTuple):
    key: str
    transaction: CamtTransaction
    is_rebooking: bool


def import_transactions(transactions: Sequence[CamtTransaction]) -> Counter[ImportOutcome]:
    """Import the `transactions` of one file, credits first. A repeated import changes nothing."""
    # Concurrent imports would lock accounts in different orders, and miss each other's entries.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext("statement-import"))))
    outcomes = [ImportOutcome.PENDING for transaction in transactions if not transaction.is_booked]
    new_transactions: list[NewTransaction] = []
    # A row is the counterpart of at most one transaction of this file.
    matched_row_ids: set[UUID] = set()
    for plain_key, transaction in iterate_booked_transactions(transactions):
        if transaction.account_iban != get_settings().collection_iban:
            outcomes.append(ImportOutcome.OTHER_ACCOUNT)
            continue
        key = _compute_key(plain_key)
        row = find_imported_row(key, transaction, matched_row_ids)
        rebooking_id = find_rebooking_id(row, transaction, transactions) if row else None
        if rebooking_id:
            key = _compute_key(plain_key, rebooking_id)
            row = db.session.scalar(select(StatementTransaction).filter_by(deduplication_key=key))
        if row is None:
            new_transactions.append(NewTransaction(key, transaction, bool(rebooking_id)))
            continue
        if row.review_reason:
            # The earlier file can have lacked the id that identifies the payment.
            row.add_order_ids(transaction.order_ids)
            row.instructed_amount = row.instructed_amount or transaction.instructed_amount
        if row.message_type != transaction.message_type:
            row.is_restated = True
        matched_row_ids.add(row.id)
        outcomes.append(ImportOutcome.ALREADY_IMPORTED)

    new_transactions.sort(key=lambda item: item.transaction.direction is Direction.DEBIT)
    for key, transaction, is_rebooking in new_transactions:
        if duplicate := find_possible_duplicate(transaction, excluded_ids=matched_row_ids):
            matched_row_ids.add(duplicate.id)
        reason = _find_review_reason(transaction, is_rebooking or duplicate is not None)
        row = _add_row(key, transaction, reason)
        matched_row_ids.add(row.id)
        outcomes.append(ImportOutcome.QUEUED if row.review_reason else _book_by_reference(row))
    close_itemized_entries()
    return Counter(outcomes)


def _compute_key(*parts: str) -> str:
    return compute_keyed_hash("statement-transaction", *parts).hex()


def _add_row(
    key: str, transaction: CamtTransaction, review_reason: ReviewReason | None
) -> StatementTransaction:
    row = StatementTransaction(
        deduplication_key=key,
        entry_id=transaction.entry_id,
        uetr=transaction.uetr,
        message_type=transaction.message_type,
        detail_level=transaction.detail_level,
        file_digest=transaction.file_digest,
        is_batch_total=transaction.is_batch_total,
        is_reversal=transaction.is_reversal,
        amount=transaction.signed_amount,
        instructed_amount=transaction.instructed_amount,
        currency=transaction.currency,
        booking_date=transaction.booking_date,
        value_date=transaction.value_date or get_today(),
        review_reason=review_reason,
        reference=transaction.reference,
        description=transaction.description,
    )
    row.add_order_ids(transaction.order_ids)
    db.session.add(row)
    db.session.flush()
    return row


def _find_review_reason(
    transaction: CamtTransaction, is_possible_duplicate: bool
) -> ReviewReason | None:
    """Return why `transaction` is neither a plain top-up nor the reversal of one."""
    is_credit = transaction.direction is Direction.CREDIT
    conditions = {
        ReviewReason.BATCH_WITHOUT_DETAILS: transaction.is_batch_total,
        ReviewReason.NOT_CHF: transaction.currency != Currency.CHF,
        ReviewReason.SUM_MISMATCH: transaction.has_sum_mismatch,
        ReviewReason.POSSIBLE_DUPLICATE: is_possible_duplicate,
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
