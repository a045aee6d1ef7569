"""Finds the reversed top-ups that a balance does not cover. They block spending."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from couvert.core.database import db
from couvert.ledger.models import ReviewReason, StatementTransaction, TopUpReference

_UNCOVERED_REVERSALS = (
    select(StatementTransaction)
    .filter_by(review_reason=ReviewReason.REVERSAL_NOT_COVERED)
    .order_by(StatementTransaction.value_date, StatementTransaction.imported_at)
)


def sum_uncovered_reversals(account_id: UUID) -> Decimal:
    """Return the total that `account_id` owes for reversals, as a positive amount."""
    return sum((-row.amount for row in _list_uncovered_reversals(account_id)), Decimal(0))


def lock_uncovered_reversals(account_id: UUID) -> list[StatementTransaction]:
    """Lock and return the reversals of `account_id`, oldest first.

    The caller holds the account's lock. A row that an operator command has locked is skipped,
    since that command locks in the opposite order.
    """
    row_ids = [row.id for row in _list_uncovered_reversals(account_id)]
    if not row_ids:
        return []
    statement = _UNCOVERED_REVERSALS.where(StatementTransaction.id.in_(row_ids))
    return list(db.session.scalars(statement.with_for_update(skip_locked=True)))


def _list_uncovered_reversals(account_id: UUID) -> list[StatementTransaction]:
    # The references are encrypted, so the few rows of all accounts are filtered in Python.
    rows = db.session.scalars(_UNCOVERED_REVERSALS).all()
    top_up = db.session.get(TopUpReference, account_id) if rows else None
    return [row for row in rows if top_up and row.reference == top_up.reference]
