"""The review of several invoices: which of them one confirmation can pay, and their warnings."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select, true
from sqlalchemy.orm import contains_eager

from couvert.accounts.models import Membership
from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.documents.models import Document
from couvert.invoices.duplicates import OtherInvoice, build_same_bill_condition
from couvert.invoices.models import Invoice
from couvert.invoices.paid_creditors import (
    find_similar_creditor_names,
    is_known_creditor_iban,
    list_paid_creditors,
)
from couvert.invoices.queries import IS_PAYABLE, select_invoices
from couvert.invoices.validation import find_field_errors
from couvert.invoices.warnings import InvoiceWarning, WarningKind, find_warnings_by_invoice
from couvert.payments.ebanking.errors import QrBillError
from couvert.payments.ebanking.qr_bills import find_qr_bill_error
from couvert.payments.errors import PaymentFieldError
from couvert.payments.limits import find_transaction_account_error, get_latest_execution_date
from couvert.swiss_payments.business_days import find_earlier_business_day

# The other warnings need a confirmation of their own, on the invoice.
REVIEWABLE_WARNING_KINDS = (WarningKind.FIRST_PAYMENT, WarningKind.CHANGED_DETAILS)


class ExclusionReason(StrEnum):
    NEEDS_CHECK = "needs_check"
    POSSIBLE_DUPLICATE = "possible_duplicate"
    NEW_IBAN = "new_iban"
    DUPLICATE_IN_SELECTION = "duplicate_in_selection"
    OTHER_IBAN_IN_SELECTION = "other_iban_in_selection"


@dataclass(frozen=True)
class PayableInvoice:
    """`earlier_business_day` is set if banks are closed on the default execution date."""

    invoice: Invoice
    warnings: list[InvoiceWarning]
    latest_execution_date: date
    earlier_business_day: date | None
    transaction_account_error: PaymentFieldError | None
    qr_bill_error: QrBillError | None


@dataclass(frozen=True)
class ExcludedInvoice:
    invoice: Invoice
    reason: ExclusionReason


@dataclass(frozen=True)
class PaymentReview:
    """`unavailable_invoice_ids` are scheduled, paid, removed, in the trash or unknown."""

    payable: list[PayableInvoice]
    excluded: list[ExcludedInvoice]
    unavailable_invoice_ids: list[UUID]


def review_payments(membership: Membership, invoice_ids: Collection[UUID]) -> PaymentReview:
    """Review `invoice_ids`, soonest due first, in a constant number of SQL statements."""
    invoices = _list_unpaid_invoices(membership.account_id, invoice_ids)
    warnings = find_warnings_by_invoice(invoices, membership.user_id)
    reasons = {
        invoice.id: reason
        for invoice in invoices
        if (reason := _find_exclusion_reason(invoice, warnings.get(invoice.id, [])))
    }

    def list_remaining() -> list[Invoice]:
        return [invoice for invoice in invoices if invoice.id not in reasons]

    reasons |= find_selection_conflicts(membership.account_id, list_remaining())
    return PaymentReview(
        payable=[_describe_payable(invoice, warnings[invoice.id]) for invoice in list_remaining()],
        excluded=[
            ExcludedInvoice(invoice, reasons[invoice.id])
            for invoice in invoices
            if invoice.id in reasons
        ],
        unavailable_invoice_ids=sorted(set(invoice_ids) - {invoice.id for invoice in invoices}),
    )


def find_selection_conflicts(
    account_id: UUID, invoices: Sequence[Invoice]
) -> dict[UUID, ExclusionReason]:
    """Return the reason for each of `invoices` that gets a warning from another one of them."""
    reasons = {
        invoice.id: ExclusionReason.OTHER_IBAN_IN_SELECTION
        for invoice in _find_iban_conflicts(account_id, invoices)
    }
    copy_ids = _find_later_copy_ids([invoice for invoice in invoices if invoice.id not in reasons])
    return reasons | dict.fromkeys(copy_ids, ExclusionReason.DUPLICATE_IN_SELECTION)


def _list_unpaid_invoices(account_id: UUID, invoice_ids: Collection[UUID]) -> Sequence[Invoice]:
    return db.session.scalars(
        select_invoices(account_id)
        .where(Invoice.id.in_(invoice_ids), IS_PAYABLE)
        .options(contains_eager(Invoice.document).undefer(Document.mail_from_address))
        .order_by(Invoice.due_date, Invoice.created_at, Invoice.id)
    ).all()


def _find_exclusion_reason(
    invoice: Invoice, warnings: Sequence[InvoiceWarning]
) -> ExclusionReason | None:
    if invoice.needs_check or invoice.fields_to_check or find_field_errors(invoice):
        return ExclusionReason.NEEDS_CHECK
    for warning in warnings:
        if warning.kind not in REVIEWABLE_WARNING_KINDS:
            return ExclusionReason(warning.kind)
    return None


def _find_iban_conflicts(account_id: UUID, invoices: Sequence[Invoice]) -> list[Invoice]:
    """Return the invoices with an unknown IBAN whose creditor has another one among `invoices`.

    Both of a pair are returned, since their order does not show which IBAN is genuine.
    """
    paid_creditors = list_paid_creditors(account_id)
    selected_creditors = {(invoice.creditor_name, invoice.iban_hash) for invoice in invoices}

    def has_conflict(invoice: Invoice) -> bool:
        own_iban_hash = invoice.iban_hash
        names = [name for name, iban_hash in selected_creditors if iban_hash != own_iban_hash]
        return bool(find_similar_creditor_names(invoice, names))

    return [
        invoice
        for invoice in invoices
        if not is_known_creditor_iban(invoice, paid_creditors) and has_conflict(invoice)
    ]


def _find_later_copy_ids(invoices: Sequence[Invoice]) -> set[UUID]:
    """Return the invoices that get the duplicate warning when `invoices` are paid in order."""
    invoice_ids = [invoice.id for invoice in invoices]
    # A payment that is confirmed now is within the period of every unpaid invoice.
    same_bill_pairs = db.session.execute(
        select(Invoice.id, OtherInvoice.id)
        .join_from(Invoice, OtherInvoice, build_same_bill_condition(is_within_period=true()))
        .where(Invoice.id.in_(invoice_ids), OtherInvoice.id.in_(invoice_ids))
    )
    copy_ids_by_id: dict[UUID, set[UUID]] = {invoice_id: set() for invoice_id in invoice_ids}
    for invoice_id, copy_id in same_bill_pairs:
        copy_ids_by_id[invoice_id].add(copy_id)

    paid_ids: set[UUID] = set()
    for invoice_id in invoice_ids:
        if paid_ids.isdisjoint(copy_ids_by_id[invoice_id]):
            paid_ids.add(invoice_id)
    return set(invoice_ids) - paid_ids


def _describe_payable(invoice: Invoice, warnings: list[InvoiceWarning]) -> PayableInvoice:
    return PayableInvoice(
        invoice=invoice,
        warnings=warnings,
        latest_execution_date=get_latest_execution_date(invoice),
        earlier_business_day=find_earlier_business_day(invoice.default_execution_date, get_today()),
        transaction_account_error=find_transaction_account_error(invoice),
        qr_bill_error=find_qr_bill_error(invoice),
    )
