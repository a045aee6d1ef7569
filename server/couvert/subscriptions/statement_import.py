"""Matches the bookings on the billing account to subscription bills, by their reference."""

import re
from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import asdict
from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import func, select

from couvert.accounts.queries import lock_account
from couvert.core.clock import get_today
from couvert.core.config import get_settings
from couvert.core.database import db
from couvert.core.encryption import compute_keyed_hash
from couvert.subscriptions.collection import set_paid_amount
from couvert.subscriptions.models import BillingStatement, BillingTransaction, SubscriptionBill
from couvert.swiss_payments.bank_files import BankMessage
from couvert.swiss_payments.camt.transactions import CamtTransaction, Direction, MessageType
from couvert.swiss_payments.currency import Currency

# Nine digits fit the column of a bill's number.
BILL_REFERENCE_PATTERN = re.compile(r"0{17}([0-9]{9})[0-9]")


class BillingOutcome(StrEnum):
    PAYMENT = "payments of bills"
    REVERSAL = "reversals"
    BATCH = "batch totals"
    UNMATCHED = "without a bill"
    ALREADY_IMPORTED = "already imported"


def is_billing_account(iban: str) -> bool:
    return iban in (get_settings().billing_account_iban, get_settings().billing_iban)


def import_billing_messages(messages: Sequence[BankMessage]) -> Counter[BillingOutcome]:
    """Import what `messages` state about the billing account. A repetition changes nothing."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext("billing-import"))))
    outcome_counts: Counter[BillingOutcome] = Counter()
    bill_ids: set[UUID] = set()
    for message in messages:
        _store_periods(message)
        for row in _build_rows(message.transactions):
            if db.session.get(BillingTransaction, row.deduplication_key):
                outcome_counts[BillingOutcome.ALREADY_IMPORTED] += 1
                continue
            db.session.add(row)
            outcome_counts[_get_outcome(row)] += 1
            if row.bill_id:
                bill_ids.add(row.bill_id)
    # After all files, so that a payment and its reversal in two files cause no notice.
    bills = select(SubscriptionBill).where(SubscriptionBill.id.in_(bill_ids))
    for bill in db.session.scalars(bills.order_by(SubscriptionBill.account_id)).all():
        lock_account(bill.account_id)
        db.session.refresh(bill)
        set_paid_amount(bill, _sum_payments(bill.id))
    return outcome_counts


def _store_periods(message: BankMessage) -> None:
    for period in message.periods:
        values = asdict(period)
        if is_billing_account(values.pop("account_iban")):
            db.session.merge(BillingStatement(**values))


def _build_rows(transactions: Sequence[CamtTransaction]) -> Iterator[BillingTransaction]:
    """Equal transactions within one file differ by their occurrence index."""
    occurrence_counts: Counter[str] = Counter()
    for transaction in filter(_is_payment_or_reversal, transactions):
        parts = (
            transaction.message_type,
            transaction.transaction_id or transaction.entry_id,
            transaction.value_date,
            transaction.reference,
            transaction.signed_amount,
        )
        key = "|".join(map(str, parts))
        occurrence_counts[key] += 1
        key_hash = compute_keyed_hash("billing-transaction", key, str(occurrence_counts[key]))
        is_batch_total = transaction.is_batch_total
        yield BillingTransaction(
            deduplication_key=key_hash.hex(),
            bill_id=None if is_batch_total else _find_bill_id(transaction.reference),
            message_type=transaction.message_type,
            value_date=transaction.value_date or get_today(),
            amount=transaction.signed_amount,
            is_batch_total=is_batch_total,
        )


def _is_payment_or_reversal(transaction: CamtTransaction) -> bool:
    """The operator's own payments, and their returns, carry references of other creditors."""
    is_credit = transaction.direction is Direction.CREDIT
    return (
        is_billing_account(transaction.account_iban)
        and transaction.is_booked
        and transaction.currency == Currency.CHF
        and is_credit != transaction.is_reversal
    )


def _find_bill_id(reference: str | None) -> UUID | None:
    match = BILL_REFERENCE_PATTERN.fullmatch(reference or "")
    if match is None:
        return None
    return db.session.scalar(select(SubscriptionBill.id).filter_by(number=int(match[1])))


def _get_outcome(row: BillingTransaction) -> BillingOutcome:
    if row.is_batch_total:
        return BillingOutcome.BATCH
    if row.bill_id is None:
        return BillingOutcome.UNMATCHED
    return BillingOutcome.PAYMENT if row.amount > 0 else BillingOutcome.REVERSAL


def _sum_payments(bill_id: UUID) -> Decimal:
    """A camt.053 and a camt.054 can state one transfer under different ids.

    For each day and amount, the message type that states more transfers therefore counts.
    """
    counts: dict[MessageType, Counter[tuple[date, Decimal]]] = {
        message_type: Counter() for message_type in MessageType
    }
    for row in db.session.scalars(select(BillingTransaction).filter_by(bill_id=bill_id)):
        counts[row.message_type][row.value_date, row.amount] += 1
    transfers = counts[MessageType.STATEMENT] | counts[MessageType.NOTIFICATION]
    return sum((amount for _, amount in transfers.elements()), Decimal("0.00"))
