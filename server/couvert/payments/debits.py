"""Settles transaction-account payments by their debits on the collection account."""

from datetime import date

from couvert.core.clock import ZURICH
from couvert.core.database import db
from couvert.ledger.models import ReviewReason, StatementTransaction
from couvert.ledger.review import close_review, list_unmatched_transactions
from couvert.payments.gateway import PaymentStatus, StatusReport
from couvert.payments.models import Payment
from couvert.payments.state_machine import apply_status_report, lock_payment
from couvert.payments.statement_matching import (
    REFUNDED_STATUSES,
    find_named_payment,
    find_payments_by_reference,
    list_bookings,
)
from couvert.swiss_payments.business_days import get_previous_business_day

DEBIT_REASONS = (ReviewReason.UNEXPLAINED_DEBIT, ReviewReason.POSSIBLE_DUPLICATE)


def reconcile_debits() -> int:
    """Close each debit that a payment explains, and mark that payment as executed.

    Commits, and returns the number of closed debits.
    """
    reconciled_count = 0
    for debit in list_unmatched_transactions(*DEBIT_REASONS):
        db.session.refresh(debit, with_for_update=True)
        is_open_debit = debit.review_reason in DEBIT_REASONS and debit.amount < 0
        if is_open_debit and not debit.is_reversal and _reconcile_debit(debit):
            reconciled_count += 1
        db.session.commit()
    return reconciled_count


def _reconcile_debit(debit: StatementTransaction) -> bool:
    payment = find_named_payment(debit) or _find_unnamed_payment(debit)
    if payment is None or not _has_amount(debit, payment):
        return False
    lock_payment(payment)
    if not _is_explained(debit, payment):
        return False
    report = StatusReport(PaymentStatus.EXECUTED, booking_date=_get_booking_date(debit))
    apply_status_report(payment, report)
    payment.is_reconciled = True
    debit.payment_id = payment.id
    close_review(debit)
    return True


def _has_amount(debit: StatementTransaction, payment: Payment) -> bool:
    """The operator bears a fee that the bank has added to the instructed amount."""
    includes_fee = debit.instructed_amount == payment.amount and -debit.amount > payment.amount
    return includes_fee or -debit.amount == payment.amount


def _is_explained(debit: StatementTransaction, payment: Payment) -> bool:
    rows = list_bookings(payment)
    if not payment.is_reconciled:
        # A return can be imported before its debit. Any other refund means that none was due.
        is_returned = any(row.amount > 0 for row in rows)
        return is_returned or payment.status not in REFUNDED_STATUSES
    # A statement and a notification can each state the debit once. Any other is a second debit.
    earlier_debits = [row for row in rows if row.amount < 0]
    return bool(earlier_debits) and all(
        not row.is_restated
        and row.message_type != debit.message_type
        and row.value_date == debit.value_date
        for row in earlier_debits
    )


def _find_unnamed_payment(debit: StatementTransaction) -> Payment | None:
    """Match a debit without a payment's id. Only an unambiguous reference settles a payment."""
    if debit.review_reason is ReviewReason.POSSIBLE_DUPLICATE:
        return None
    payments = [
        payment
        for payment in find_payments_by_reference(debit)
        if not payment.is_reconciled and payment.status not in REFUNDED_STATUSES
    ]
    if not payments:
        return None
    payment = payments[0]
    if payment.status is PaymentStatus.EXECUTED:
        return payment
    is_unambiguous = debit.reference is not None and len(payments) == 1
    is_in_time = _get_booking_date(debit) >= _get_earliest_booking_date(payment)
    return payment if is_unambiguous and is_in_time else None


def _get_earliest_booking_date(payment: Payment) -> date:
    """If banks are closed on the execution date, some execute on the business day before."""
    confirmation_date = payment.created_at.astimezone(ZURICH).date()
    return max(confirmation_date, get_previous_business_day(payment.execution_date))


def _get_booking_date(debit: StatementTransaction) -> date:
    return debit.booking_date or debit.value_date
