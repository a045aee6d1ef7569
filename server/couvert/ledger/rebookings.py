"""Detects a transfer that the bank has reversed and then booked again under the same ids."""

from collections.abc import Sequence

from sqlalchemy import exists, func, select

from couvert.core.database import db
from couvert.ledger.models import StatementTransaction
from couvert.swiss_payments.camt.transactions import CamtTransaction


def find_rebooking_id(
    row: StatementTransaction,
    transaction: CamtTransaction,
    file_transactions: Sequence[CamtTransaction],
) -> str | None:
    """Return None if `transaction`, which has the ids of `row`, certainly restates `row`.

    Otherwise, return a value that distinguishes its de-duplication key from that of `row`.
    """
    if row.file_digest == transaction.file_digest:
        return None
    if row.booking_date and transaction.booking_date:
        is_same_day = row.booking_date == transaction.booking_date
    else:
        is_same_day = transaction.value_date in (None, row.value_date)
    if not is_same_day:
        return str(transaction.booking_date or transaction.value_date)
    is_top_up = row.amount > 0 and not transaction.is_reversal
    if is_top_up and _can_follow_reversal(transaction, file_transactions):
        return transaction.file_digest
    return None


def _can_follow_reversal(
    credit: CamtTransaction, file_transactions: Sequence[CamtTransaction]
) -> bool:
    """Return whether a reversal of that day and amount can have been booked before `credit`."""
    day = credit.booking_date or credit.value_date
    is_after_credit = False
    for other in file_transactions:
        is_after_credit = is_after_credit or other is credit
        is_opposite = other.is_reversal and other.signed_amount == -credit.amount
        if is_opposite and (other.booking_date or other.value_date) == day:
            return not is_after_credit
    has_reversal = exists().where(
        StatementTransaction.is_reversal,
        StatementTransaction.amount == -credit.amount,
        func.coalesce(StatementTransaction.booking_date, StatementTransaction.value_date) == day,
    )
    return db.session.scalars(select(has_reversal)).one()
