"""The four warnings that a user confirms before paying. "Paid" includes scheduled and exported."""

from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select, union_all
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import undefer

from couvert.core.database import db
from couvert.core.row_filters import get_row_filters, include_hidden_rows
from couvert.documents.models import Document, DocumentSource
from couvert.invoices.duplicates import (
    DUPLICATE_PERIOD,
    OtherInvoice,
    build_same_bill_condition,
    select_arrival_date,
    select_payment_date,
)
from couvert.invoices.field_changes import NetFieldChange, get_changes_by_other_users
from couvert.invoices.models import Invoice
from couvert.invoices.paid_creditors import (
    PaidCreditor,
    find_similar_creditor_names,
    is_known_creditor_iban,
    list_paid_creditors,
)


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
            None for a possible duplicate of this invoice's own export or unconfirmed payment.
        mailed_document: For a first payment, the document that came by e-mail.
        changes: The changed details.
        is_cause_hidden: Whether the invoice or document is omitted, since the user may not see it.
    """

    kind: WarningKind
    earlier_invoice: Invoice | None = None
    mailed_document: Document | None = None
    changes: Sequence[NetFieldChange] = ()
    is_cause_hidden: bool = False


def find_warnings(invoice: Invoice, user_id: UUID | None) -> list[InvoiceWarning]:
    """Return the warnings that apply if `user_id` pays `invoice` now."""
    return find_warnings_by_invoice([invoice], user_id).get(invoice.id, [])


def find_warnings_by_invoice(
    invoices: Sequence[Invoice], user_id: UUID | None
) -> dict[UUID, list[InvoiceWarning]]:
    """Return `find_warnings` for the unpaid `invoices` of one account, in at most five statements.

    An invoice without an IBAN has no entry. Warnings compare the whole account, so a member with
    assigned access needs one more statement to omit the hidden causes.
    """
    warnings_by_invoice = _compare_with_account(invoices, user_id)
    cause_ids = {
        cause.id
        for warnings in warnings_by_invoice.values()
        for warning in warnings
        if (cause := warning.earlier_invoice or warning.mailed_document)
    }
    hidden_ids = _find_hidden_ids(cause_ids)
    return {
        invoice_id: [_omit_hidden_cause(warning, hidden_ids) for warning in warnings]
        for invoice_id, warnings in warnings_by_invoice.items()
    }


def _find_hidden_ids(ids: set[UUID]) -> set[UUID]:
    """`ids` belong to invoices and documents."""
    if not ids or not get_row_filters():
        return set()
    visible_ids = union_all(
        select(Invoice.id).where(Invoice.id.in_(ids)),
        select(Document.id).where(Document.id.in_(ids)),
    )
    return ids.difference(db.session.scalars(visible_ids))


def _omit_hidden_cause(warning: InvoiceWarning, hidden_ids: set[UUID]) -> InvoiceWarning:
    cause = warning.earlier_invoice or warning.mailed_document
    is_hidden = cause is not None and cause.id in hidden_ids
    return InvoiceWarning(warning.kind, is_cause_hidden=True) if is_hidden else warning


@include_hidden_rows()
def _compare_with_account(
    invoices: Sequence[Invoice], user_id: UUID | None
) -> dict[UUID, list[InvoiceWarning]]:
    invoices = [invoice for invoice in invoices if invoice.is_unpaid and invoice.iban_hash]
    if not invoices:
        return {}
    paid_creditors = list_paid_creditors(invoices[0].account_id)
    duplicates = _find_paid_duplicates(invoices)
    other_iban_invoices = _find_other_iban_invoices(invoices, paid_creditors)
    mailed_documents = _find_mails_of_unpaid_ibans(invoices, paid_creditors)
    changes = get_changes_by_other_users(invoices, user_id)

    def generate_warnings(invoice: Invoice) -> Iterator[InvoiceWarning]:
        if invoice.id in duplicates or invoice.has_unknown_payment_outcome or invoice.export_date:
            yield InvoiceWarning(WarningKind.POSSIBLE_DUPLICATE, duplicates.get(invoice.id))
        if invoice.id in other_iban_invoices:
            yield InvoiceWarning(WarningKind.NEW_IBAN, other_iban_invoices[invoice.id])
        if document := mailed_documents.get(invoice.id):
            yield InvoiceWarning(WarningKind.FIRST_PAYMENT, mailed_document=document)
        if changes[invoice.id]:
            yield InvoiceWarning(WarningKind.CHANGED_DETAILS, changes=changes[invoice.id])

    return {invoice.id: list(generate_warnings(invoice)) for invoice in invoices}


def _find_paid_duplicates(invoices: Collection[Invoice]) -> dict[UUID, Invoice]:
    """Return the latest paid duplicate of each of `invoices` that has one."""
    payment_date = select_payment_date(OtherInvoice)
    # Counted from the arrival, so that the warning does not expire while the invoice is unpaid.
    is_paid_recently = payment_date >= select_arrival_date(Invoice) - DUPLICATE_PERIOD
    rows = db.session.execute(
        select(Invoice.id, OtherInvoice)
        .join_from(Invoice, OtherInvoice, build_same_bill_condition(is_paid_recently))
        .where(Invoice.id.in_([invoice.id for invoice in invoices]))
        .where(payment_date.is_not(None))
        .ext(distinct_on(Invoice.id))
        .order_by(Invoice.id, payment_date.desc(), OtherInvoice.created_at.desc())
    )
    return dict(rows.all())


def _find_other_iban_invoices(
    invoices: Collection[Invoice], paid_creditors: Sequence[PaidCreditor]
) -> dict[UUID, Invoice]:
    """Return the creditor's latest invoice with another IBAN, for each invoice with a new one."""
    earlier_ids = {
        invoice.id: earlier_id
        for invoice in invoices
        if (earlier_id := _find_other_iban_invoice_id(invoice, paid_creditors))
    }
    if not earlier_ids:
        return {}
    statement = select(Invoice).where(Invoice.id.in_(earlier_ids.values()))
    invoices_by_id = {invoice.id: invoice for invoice in db.session.scalars(statement)}
    return {id_: invoices_by_id[earlier_id] for id_, earlier_id in earlier_ids.items()}


def _find_other_iban_invoice_id(
    invoice: Invoice, paid_creditors: Sequence[PaidCreditor]
) -> UUID | None:
    if is_known_creditor_iban(invoice, paid_creditors):
        return None
    names = find_similar_creditor_names(invoice, [creditor.name for creditor in paid_creditors])
    for creditor in paid_creditors:
        if creditor.name in names and creditor.iban_hash != invoice.iban_hash:
            return creditor.invoice_id
    return None


def _find_mails_of_unpaid_ibans(
    invoices: Collection[Invoice], paid_creditors: Sequence[PaidCreditor]
) -> dict[UUID, Document]:
    """Return the e-mailed document that states the IBAN, for each invoice with a never paid one.

    For a manual invoice that is any such document, since a mailed bill can create a partner.
    """
    invoices = [
        invoice
        for invoice in invoices
        if not any(creditor.confirms_iban(invoice.iban_hash) for creditor in paid_creditors)
    ]
    documents = {
        invoice.id: invoice.document
        for invoice in invoices
        if invoice.document is not None and invoice.document.source is DocumentSource.EMAIL
    }
    manual_ids = [invoice.id for invoice in invoices if invoice.is_manual]
    if not manual_ids:
        return documents
    rows = db.session.execute(
        select(Invoice.id, Document)
        .join_from(Invoice, OtherInvoice, OtherInvoice.iban_hash == Invoice.iban_hash)
        .join(Document, Document.id == OtherInvoice.document_id)
        .where(Invoice.id.in_(manual_ids), Document.account_id == Invoice.account_id)
        .where(Document.source == DocumentSource.EMAIL)
        .options(undefer(Document.mail_from_address))
        .ext(distinct_on(Invoice.id))
        .order_by(Invoice.id, Document.received_at)
    )
    return documents | dict(rows.all())
