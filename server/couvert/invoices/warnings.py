"""The two warnings that the user has to confirm before paying. Both compare keyed hashes."""

from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum

from sqlalchemy import ColumnElement, select

from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.invoices.models import UNPAID_STATUSES, Invoice, InvoiceStatus

DUPLICATE_PERIOD = timedelta(days=60)


class WarningKind(StrEnum):
    POSSIBLE_DUPLICATE = "possible_duplicate"
    NEW_IBAN = "new_iban"


@dataclass(frozen=True)
class InvoiceWarning:
    """`earlier_invoice` is the possible duplicate, or the creditor's last paid invoice."""

    kind: WarningKind
    earlier_invoice: Invoice


def find_warnings(invoice: Invoice) -> list[InvoiceWarning]:
    if not invoice.is_unpaid or invoice.iban_hash is None:
        return []
    earlier_invoices = {
        WarningKind.POSSIBLE_DUPLICATE: _find_duplicate(invoice),
        WarningKind.NEW_IBAN: _find_payment_to_other_iban(invoice),
    }
    return [InvoiceWarning(kind, earlier) for kind, earlier in earlier_invoices.items() if earlier]


def _find_duplicate(invoice: Invoice) -> Invoice | None:
    """References decide where both invoices have one. Otherwise a recent equal amount does."""
    is_duplicate = (
        (Invoice.amount == invoice.amount)
        & (Invoice.currency == invoice.currency)
        & (Invoice.status_date >= get_today() - DUPLICATE_PERIOD)
    )
    if invoice.reference_hash is not None:
        has_same_reference = Invoice.reference_hash == invoice.reference_hash
        is_duplicate = has_same_reference | (Invoice.reference_hash.is_(None) & is_duplicate)
    return _find_latest_invoice(
        invoice,
        Invoice.iban_hash == invoice.iban_hash,
        Invoice.status.not_in(UNPAID_STATUSES),
        Invoice.document_id.is_distinct_from(invoice.document_id),
        is_duplicate,
    )


def _find_payment_to_other_iban(invoice: Invoice) -> Invoice | None:
    """Return the creditor's last invoice paid to another IBAN, unless this IBAN is known too.

    "Mark as paid" makes no IBAN known, since it asks for no confirmation of this warning.
    """
    if invoice.creditor_hash is None:
        return None
    is_paid_to_creditor = (Invoice.creditor_hash == invoice.creditor_hash) & (
        Invoice.status == InvoiceStatus.PAID
    )
    has_same_iban = Invoice.iban_hash == invoice.iban_hash
    if _find_latest_invoice(invoice, is_paid_to_creditor, has_same_iban, ~Invoice.is_marked_paid):
        return None
    return _find_latest_invoice(invoice, is_paid_to_creditor, ~has_same_iban)


def _find_latest_invoice(invoice: Invoice, *conditions: ColumnElement[bool]) -> Invoice | None:
    """Return the latest invoice in the account of `invoice` that meets `conditions`."""
    return db.session.scalar(
        select(Invoice)
        .where(Invoice.account_id == invoice.account_id, *conditions)
        .order_by(Invoice.status_date.desc(), Invoice.created_at.desc())
        .limit(1)
    )
