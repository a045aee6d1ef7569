"""The four warnings that a user has to confirm before paying. "Paid" includes scheduled."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.dialects.postgresql import distinct_on

from couvert.core.clock import ZURICH
from couvert.core.database import db
from couvert.documents.models import Document, DocumentSource
from couvert.invoices.duplicates import DUPLICATE_PERIOD, OtherInvoice, build_same_bill_condition
from couvert.invoices.field_changes import NetFieldChange, list_changes_by_other_users
from couvert.invoices.models import UNPAID_STATUSES, Invoice, InvoiceField
from couvert.partners.company_names import NameMatch, compare_company_names

IS_PAID = Invoice.status.not_in(UNPAID_STATUSES)
# "Mark as paid" confirms no warning, so it does not make an IBAN known.
IS_PAID_BY_PAYMENT = IS_PAID & ~Invoice.is_marked_paid


class WarningKind(StrEnum):
    POSSIBLE_DUPLICATE = "possible_duplicate"
    NEW_IBAN = "new_iban"
    FIRST_PAYMENT = "first_payment"
    CHANGED_DETAILS = "changed_details"


@dataclass(frozen=True)
class InvoiceWarning:
    """A warning with its cause.

    Attributes:
        earlier_invoice: The possible duplicate, or the creditor's last invoice with another IBAN.
            None for a possible duplicate of this invoice's own payment with an unknown outcome.
        mailed_document: For a first payment, the document that came by e-mail.
        changes: The changed details.
    """

    kind: WarningKind
    earlier_invoice: Invoice | None = None
    mailed_document: Document | None = None
    changes: Sequence[NetFieldChange] = ()


def find_warnings(invoice: Invoice, user_id: UUID | None) -> list[InvoiceWarning]:
    """Return the warnings that apply if `user_id` pays `invoice` now."""
    if not invoice.is_unpaid or invoice.iban_hash is None:
        return []
    warnings = (
        _find_duplicate_warning(invoice),
        _find_new_iban_warning(invoice),
        _find_first_payment_warning(invoice),
        _find_changed_details_warning(invoice, user_id),
    )
    return [warning for warning in warnings if warning]


def _find_duplicate_warning(invoice: Invoice) -> InvoiceWarning | None:
    # Counted from the arrival, so that the warning does not expire while the invoice is unpaid.
    arrival_date = invoice.created_at.astimezone(ZURICH).date()
    is_paid_recently = OtherInvoice.status_date >= arrival_date - DUPLICATE_PERIOD
    duplicate = db.session.scalar(
        select(OtherInvoice)
        .join(Invoice, build_same_bill_condition(is_paid_recently))
        .where(Invoice.id == invoice.id, OtherInvoice.status.not_in(UNPAID_STATUSES))
        .order_by(OtherInvoice.status_date.desc(), OtherInvoice.created_at.desc())
        .limit(1)
    )
    if duplicate is None and not invoice.has_unknown_payment_outcome:
        return None
    return InvoiceWarning(WarningKind.POSSIBLE_DUPLICATE, earlier_invoice=duplicate)


def _find_new_iban_warning(invoice: Invoice) -> InvoiceWarning | None:
    has_same_iban = Invoice.iban_hash == invoice.iban_hash
    if _find_similar_creditor_invoice(invoice, IS_PAID_BY_PAYMENT & has_same_iban):
        return None
    earlier_invoice = _find_similar_creditor_invoice(invoice, IS_PAID & ~has_same_iban)
    return InvoiceWarning(WarningKind.NEW_IBAN, earlier_invoice) if earlier_invoice else None


def _find_first_payment_warning(invoice: Invoice) -> InvoiceWarning | None:
    if invoice.document is None or invoice.document.source is not DocumentSource.EMAIL:
        return None
    is_iban_known = exists().where(
        Invoice.account_id == invoice.account_id,
        Invoice.iban_hash == invoice.iban_hash,
        IS_PAID_BY_PAYMENT,
    )
    if db.session.scalar(select(is_iban_known)):
        return None
    return InvoiceWarning(WarningKind.FIRST_PAYMENT, mailed_document=invoice.document)


def _find_changed_details_warning(invoice: Invoice, user_id: UUID | None) -> InvoiceWarning | None:
    changes = list_changes_by_other_users(invoice, user_id)
    return InvoiceWarning(WarningKind.CHANGED_DETAILS, changes=changes) if changes else None


def _find_similar_creditor_invoice(
    invoice: Invoice, condition: ColumnElement[bool]
) -> Invoice | None:
    """Return the latest invoice that meets `condition`, of the same or a similar creditor.

    Names are encrypted, so they are compared here, once for each distinct `creditor_hash`.
    The extracted name of `invoice` counts too, so that an edit of it removes no warning.
    """
    extracted_name = invoice.extracted_values[InvoiceField.CREDITOR_NAME]
    own_names = {name for name in (invoice.creditor_name, extracted_name) if name}
    latest_first = (Invoice.status_date.desc(), Invoice.created_at.desc())
    latest_id_by_creditor = (
        select(Invoice.id)
        .where(Invoice.account_id == invoice.account_id, condition)
        .ext(distinct_on(Invoice.creditor_hash))
        .order_by(Invoice.creditor_hash, *latest_first)
    )
    creditors = db.session.execute(
        select(Invoice.id, Invoice.creditor_name)
        .where(Invoice.id.in_(latest_id_by_creditor))
        .order_by(*latest_first)
    )
    for invoice_id, name in creditors:
        for own_name in own_names:
            if name and compare_company_names(name, own_name) is not NameMatch.DIFFERENT:
                return db.session.get_one(Invoice, invoice_id)
    return None
