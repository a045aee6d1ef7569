"""Compares a transaction of a camt file with the transactions that other files stated."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, false, select

from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.ledger.models import StatementTransaction, TransactionMovement
from couvert.ledger.review import AWAITS_DETAILS
from couvert.swiss_payments.camt.transactions import CamtTransaction, DetailLevel


def find_imported_row(
    key: str, transaction: CamtTransaction, excluded_ids: Collection[UUID]
) -> StatementTransaction | None:
    """Return the row with `key`, or else one outside `excluded_ids` that has the same UETR."""
    # A reversal repeats the UETR of its transfer, and so does a corrected booking after it.
    is_restated = (
        _has_same_uetr(transaction)
        & _has_same_date(transaction)
        & (StatementTransaction.amount == transaction.signed_amount)
        & (StatementTransaction.message_type != transaction.message_type)
        & StatementTransaction.id.not_in(excluded_ids)
    )
    has_key = StatementTransaction.deduplication_key == key
    statement = select(StatementTransaction).where(has_key | is_restated).order_by(has_key.desc())
    return db.session.scalar(statement.limit(1))


def find_possible_duplicate(
    transaction: CamtTransaction, excluded_ids: Collection[UUID]
) -> StatementTransaction | None:
    """Return a row that can be `transaction`, since no id proves the two distinct.

    Such a row has the same amount, and the same value date and reference, the same UETR and
    reference, or the same entry at another detail level.
    """
    has_same_entry = (
        StatementTransaction.entry_id.is_not_distinct_from(transaction.entry_id)
        if transaction.entry_id
        else false()
    )
    restates_entry = has_same_entry & (
        StatementTransaction.detail_level != transaction.detail_level
    )
    candidates = db.session.execute(
        select(StatementTransaction, restates_entry).where(
            StatementTransaction.amount == transaction.signed_amount,
            _has_same_date(transaction) | _has_same_uetr(transaction) | restates_entry,
            ~(has_same_entry & AWAITS_DETAILS),
        )
    )
    for row, is_restated in candidates.all():
        if row.id in excluded_ids or _has_distinct_id(row, transaction):
            continue
        if is_restated or _can_have_reference(row, transaction.reference):
            return row
    return None


def _has_same_date(transaction: CamtTransaction) -> ColumnElement[bool]:
    return StatementTransaction.value_date == (transaction.value_date or get_today())


def _has_same_uetr(transaction: CamtTransaction) -> ColumnElement[bool]:
    return StatementTransaction.uetr == transaction.uetr if transaction.uetr else false()


def _has_distinct_id(row: StatementTransaction, transaction: CamtTransaction) -> bool:
    """Return whether an id proves the two distinct, given that their keys differ.

    A UETR is global. A bank's own ids are comparable only within one message type.
    """
    if row.uetr and transaction.uetr:
        return row.uetr != transaction.uetr
    if row.message_type != transaction.message_type:
        return False
    if row.detail_level is transaction.detail_level is DetailLevel.BANK_REFERENCE:
        return True
    return bool(row.entry_id and transaction.entry_id) and row.entry_id != transaction.entry_id


def _can_have_reference(row: StatementTransaction, reference: str | None) -> bool:
    """A closed row keeps no reference. Unless its movement has one, any reference can match."""
    if row.review_reason is not None:
        return row.reference == reference
    statement = select(TransactionMovement).filter_by(deduplication_key=row.deduplication_key)
    movement = db.session.scalar(statement)
    return movement is None or movement.reference in (None, reference)
