"""Finds the slips that are another way to pay a bill, so that a sum has each bill once."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import any_, func, literal_column, select

from couvert.core.database import db
from couvert.invoices.models import UNPAID_STATUSES, Invoice, InvoiceStatus
from couvert.swiss_payments.currency import Currency

# Instalments can add up to more than their total, because of a surcharge or a lost discount.
MAX_INSTALMENT_SURCHARGE = Decimal("0.1")

_GROUP_ID = func.coalesce(Invoice.slip_group_id, Invoice.document_id)
# True for a slip of every multi-slip group. The literal lets a prepared statement use its index.
_IS_FURTHER_SLIP = (Invoice.slip_index > literal_column("0")) | Invoice.slip_group_id.is_not(None)
_CREDITOR_HASH = func.coalesce(Invoice.creditor_hash, Invoice.iban_hash)


class _Slip(NamedTuple):
    id: UUID
    status: InvoiceStatus
    is_dismissed: bool
    currency: Currency
    amount: Decimal

    @property
    def is_unpaid(self) -> bool:
        return self.status in UNPAID_STATUSES


def list_uncounted_slip_ids(account_id: UUID) -> list[UUID]:
    """Return the unpaid slips of every alternative but the one that counts.

    That is the alternative with a paid or scheduled slip, else the first that is not dismissed.
    """
    slip_ids: list[UUID] = []
    for slips in _load_slip_groups(account_id):
        alternatives = _split_into_alternatives(slips)
        alternatives.remove(min(alternatives, key=_rank_alternative))
        slip_ids += [slip.id for other in alternatives for slip in other if slip.is_unpaid]
    return slip_ids


def _load_slip_groups(account_id: UUID) -> list[list[_Slip]]:
    """Group by creditor the slips of each document that has several, of which one is unpaid."""
    further_slips = select(_GROUP_ID).where(Invoice.account_id == account_id, _IS_FURTHER_SLIP)
    # With an array, PostgreSQL reads two indexes instead of every invoice of the account.
    candidate_ids = any_(func.array(further_slips.correlate(None).scalar_subquery()))
    is_candidate = (Invoice.document_id == candidate_ids) | (Invoice.slip_group_id == candidate_ids)
    group_ids = (
        select(_GROUP_ID)
        .where(is_candidate)
        .group_by(_GROUP_ID)
        .having(func.count() > 1, func.bool_or(Invoice.status.in_(UNPAID_STATUSES)))
        .correlate(None)
    )
    rows = db.session.execute(
        select(_GROUP_ID, _CREDITOR_HASH, *(getattr(Invoice, name) for name in _Slip._fields))
        .where(is_candidate, _GROUP_ID.in_(group_ids))
        .where(Invoice.amount.is_not(None), Invoice.currency.is_not(None))
    )
    slips_by_key = defaultdict(list)
    for group_id, creditor_hash, *values in rows:
        slips_by_key[group_id, creditor_hash].append(_Slip(*values))
    return list(slips_by_key.values())


def _split_into_alternatives(slips: Sequence[_Slip]) -> list[list[_Slip]]:
    """Split by currency, CHF first, and then into a total and its instalments."""
    alternatives = []
    for currency in sorted({slip.currency for slip in slips}):
        currency_slips = [slip for slip in slips if slip.currency is currency]
        largest, *others = sorted(currency_slips, key=lambda slip: slip.amount, reverse=True)
        surcharge = sum(slip.amount for slip in others) - largest.amount
        # The lower limit allows for instalments that are rounded down.
        is_total = len(others) > 1 and -1 < surcharge <= largest.amount * MAX_INSTALMENT_SURCHARGE
        alternatives += [[largest], others] if is_total else [currency_slips]
    return alternatives


def _rank_alternative(slips: Sequence[_Slip]) -> tuple[bool, bool]:
    return all(slip.is_unpaid for slip in slips), all(slip.is_dismissed for slip in slips)
