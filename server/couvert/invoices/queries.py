"""Reads invoices."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import Select, exists, func, select
from sqlalchemy.orm import contains_eager, joinedload, load_only, with_expression

from couvert.auth.models import User
from couvert.core.database import db
from couvert.core.errors import NotFoundError
from couvert.core.pagination import Page, fetch_page
from couvert.core.row_filters import match_visible_ids
from couvert.documents.models import Comment, Document
from couvert.invoices.duplicates import (
    DUPLICATE_PERIOD,
    IS_LINKED_SLIP,
    OtherInvoice,
    build_same_bill_condition,
)
from couvert.invoices.models import UNPAID_STATUSES, Invoice, InvoiceStatus

# With the account id, PostgreSQL reads the small index of the trash instead of every document.
_IS_IN_TRASH = (
    exists()
    .where(Document.id == Invoice.document_id, Document.account_id == Invoice.account_id)
    .where(Document.deleted_at.is_not(None))
    .correlate(Invoice)
)
IS_PAYABLE = Invoice.status.in_(UNPAID_STATUSES) & ~Invoice.is_dismissed & ~_IS_IN_TRASH

_IS_SIBLING = IS_LINKED_SLIP & (OtherInvoice.id != Invoice.id) & ~OtherInvoice.is_dismissed
_SIBLING_COUNT = select(func.count()).select_from(OtherInvoice).where(_IS_SIBLING)
_EARLIER_SIBLING_COUNT = _SIBLING_COUNT.where(OtherInvoice.slip_index < Invoice.slip_index)
_COMMENT_COUNT = (
    select(func.count()).where(Comment.document_id == Invoice.document_id).scalar_subquery()
)

_ARRIVED_WITHIN_PERIOD = OtherInvoice.created_at.between(
    Invoice.created_at - DUPLICATE_PERIOD, Invoice.created_at + DUPLICATE_PERIOD
)
_UNPAID_COPY_ID = (
    select(OtherInvoice.id)
    .where(Invoice.status.in_(UNPAID_STATUSES), build_same_bill_condition(_ARRIVED_WITHIN_PERIOD))
    .where(OtherInvoice.status.in_(UNPAID_STATUSES), ~OtherInvoice.is_dismissed)
    .where(OtherInvoice.is_manual | OtherInvoice.document.has(Document.deleted_at.is_(None)))
    .order_by(OtherInvoice.created_at)
    .limit(1)
)


@dataclass(frozen=True)
class InvoiceChip:
    """What a document's row shows: its first unpaid invoice, or else its first one."""

    invoice: Invoice
    invoice_count: int
    statuses: set[InvoiceStatus]


def select_invoices(account_id: UUID) -> Select[Invoice]:
    """Select the account's invoices with everything that the API returns, in one statement."""
    is_visible = match_visible_ids(
        OtherInvoice.id, select(Invoice.id).filter_by(account_id=account_id)
    )
    earlier_sibling_count, sibling_count, unpaid_copy_id = (
        subquery.where(is_visible).scalar_subquery()
        for subquery in (_EARLIER_SIBLING_COUNT, _SIBLING_COUNT, _UNPAID_COPY_ID)
    )
    return (
        select(Invoice)
        .outerjoin(Invoice.document)
        .where(Invoice.account_id == account_id, ~Invoice.is_dismissed)
        .options(
            contains_eager(Invoice.document).joinedload(Document.assignee).load_only(User.name),
            joinedload(Invoice.checked_by).load_only(User.name),
            joinedload(Invoice.latest_comment),
            with_expression(Invoice.comment_count, _COMMENT_COUNT),
            with_expression(Invoice.slip_number, earlier_sibling_count + 1),
            with_expression(Invoice.slip_count, sibling_count + 1),
            with_expression(Invoice.unpaid_copy_id, unpaid_copy_id),
        )
        .execution_options(populate_existing=True)
    )


def get_invoice(account_id: UUID, invoice_id: UUID) -> Invoice:
    invoice = db.session.scalar(select_invoices(account_id).where(Invoice.id == invoice_id))
    if invoice is None:
        raise NotFoundError(f"Invoice {invoice_id} does not exist")
    return invoice


def list_invoices(
    account_id: UUID, status: InvoiceStatus, cursor: str | None, limit: int, year: int | None = None
) -> Page[Invoice]:
    """Return open and scheduled invoices soonest first, and paid and failed ones latest first.

    An unpaid invoice is left out while its document is in the trash. `year` is that of the date
    by which the list is ordered.
    """
    statement = select_invoices(account_id).where(Invoice.status == status)
    if status in UNPAID_STATUSES:
        statement = statement.where(Document.deleted_at.is_(None))
    if year is not None:
        statement = statement.where(Invoice.sort_date.between(date(year, 1, 1), date(year, 12, 31)))
    order_columns = [Invoice.sort_date, Invoice.created_at, Invoice.id]
    is_settled = status in (InvoiceStatus.PAID, InvoiceStatus.FAILED)
    return fetch_page(statement, order_columns, cursor, limit, descending=is_settled)


def list_document_invoices(account_id: UUID, document_id: UUID) -> Sequence[Invoice]:
    statement = select_invoices(account_id).where(Invoice.document_id == document_id)
    return db.session.scalars(statement.order_by(Invoice.slip_index)).all()


def list_sibling_invoices(invoice: Invoice) -> Sequence[Invoice]:
    """Return the other slips of the document of `invoice`, and those that a split has moved."""
    sibling_ids = select(OtherInvoice.id).where(Invoice.id == invoice.id, _IS_SIBLING)
    statement = select_invoices(invoice.account_id).where(
        Invoice.id.in_(sibling_ids.correlate(None))
    )
    return db.session.scalars(statement.order_by(Invoice.slip_index)).all()


def get_invoice_chips(document_ids: Collection[UUID]) -> dict[UUID, InvoiceChip]:
    """Return the chip of each of `document_ids` that has an invoice, in one statement."""
    chip_columns = load_only(
        Invoice.status,
        Invoice.amount,
        Invoice.currency,
        Invoice.due_date,
        Invoice.extraction_confidence,
        Invoice.fields_to_check,
        Invoice.edited_fields,
    )
    rows = db.session.execute(
        select(Document.id, Invoice)
        .join(Invoice.document)
        .where(Invoice.document_id.in_(document_ids), ~Invoice.is_dismissed)
        .order_by(Invoice.status.not_in(UNPAID_STATUSES), Invoice.slip_index)
        .options(chip_columns)
    )
    invoices_by_document = defaultdict(list)
    for document_id, invoice in rows:
        invoices_by_document[document_id].append(invoice)
    return {
        document_id: InvoiceChip(
            invoices[0], len(invoices), {invoice.status for invoice in invoices}
        )
        for document_id, invoices in invoices_by_document.items()
    }


def has_scheduled_payment(document_id: UUID) -> bool:
    """The result holds until the commit if the caller has locked the document."""
    is_scheduled = exists().where(
        Invoice.document_id == document_id, Invoice.status == InvoiceStatus.SCHEDULED
    )
    return db.session.scalars(select(is_scheduled)).one()
