"""Applies the statuses of a pain.002 report to the payments that the spool has delivered."""

from enum import StrEnum

from couvert.bank_adapters.files.models import find_spool_order
from couvert.payments.gateway import PaymentStatus, StatusReport
from couvert.payments.models import Payment
from couvert.payments.state_machine import apply_status_report, lock_payment
from couvert.payments.statement_matching import has_unmatched_debit
from couvert.swiss_payments.pain002 import OrderStatus


class StatusOutcome(StrEnum):
    ACCEPTED = "accepted"
    REJECTED = "rejected and refunded"
    DUPLICATE = "rejected as a duplicate, not refunded"
    AMBIGUOUS = "rejected after a redelivery, not refunded"
    DEBITED = "rejected after its debit, not refunded"
    ALREADY_SETTLED = "already settled"
    UNKNOWN_ORDER = "not an order from the spool"


# Rejections that the operator may have to clarify with the bank.
UNREFUNDED_OUTCOMES = (StatusOutcome.DUPLICATE, StatusOutcome.AMBIGUOUS, StatusOutcome.DEBITED)


def import_status(status: OrderStatus, payment: Payment | None) -> StatusOutcome:
    """Reject and refund the `payment` of `status`, if the bank will certainly not pay it.

    An acceptance changes nothing: only the debit in a camt file proves the execution.
    """
    if payment is None:
        return StatusOutcome.UNKNOWN_ORDER
    lock_payment(payment)
    spool_order = find_spool_order(payment.id)
    if spool_order is None:
        return StatusOutcome.UNKNOWN_ORDER
    if not status.is_rejected:
        return StatusOutcome.ACCEPTED
    if status.is_duplicate:
        return StatusOutcome.DUPLICATE
    if payment.status is PaymentStatus.EXECUTED:
        return StatusOutcome.DEBITED
    if not payment.is_unsettled:
        return StatusOutcome.ALREADY_SETTLED
    if has_unmatched_debit(payment):
        return StatusOutcome.DEBITED
    if spool_order.delivery_count > 1:
        # The bank can have accepted one copy, and rejected the other for its past date.
        return StatusOutcome.AMBIGUOUS
    message = status.reason_text or ", ".join(status.reason_codes) or None
    apply_status_report(payment, StatusReport(PaymentStatus.REJECTED, message))
    return StatusOutcome.REJECTED
