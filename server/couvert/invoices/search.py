"""The invoices that a search matches: those of its documents, and those without a document."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Integer, Uuid, any_, cast, false, func, literal, select

from couvert.core.database import db
from couvert.core.pagination import Page, fetch_page
from couvert.documents.models import Document
from couvert.documents.search import resolve_criteria
from couvert.documents.search_criteria import DocumentType, SearchCriteria, SearchFilters
from couvert.documents.senders import hash_sender_name
from couvert.extraction.results import DocumentCategory
from couvert.invoices.alternative_slips import list_uncounted_slip_ids
from couvert.invoices.duplicates import select_arrival_date
from couvert.invoices.models import UNPAID_STATUSES, Invoice, InvoiceStatus, serialize_value
from couvert.invoices.queries import select_invoices
from couvert.invoices.totals import InvoiceGroup, InvoiceTotal, sum_groups
from couvert.partners.identifiers import Identifier, filter_identifiers, load_identifiers
from couvert.partners.models import IdentifierKind
from couvert.search_terms.segments import find_matching_texts

_DATE = func.coalesce(Invoice.status_date, Invoice.due_date, select_arrival_date(Invoice))


@dataclass(frozen=True)
class YearTotal:
    year: int
    total: InvoiceTotal


@dataclass(frozen=True)
class MatchTotals:
    """`unpaid` omits the slips that are an alternative to a counted one.

    Attributes:
        paid_years: `paid` by the year of the paid date, the latest first.
        receipts: The documents without an invoice that a user gave an amount.
        uncounted_slip_count: The number of those slips.
        documentless_count: The number of invoices in the totals that have no document.
    """

    paid: InvoiceTotal
    paid_years: list[YearTotal]
    scheduled: InvoiceTotal
    unpaid: InvoiceTotal
    receipts: InvoiceTotal
    uncounted_slip_count: int
    documentless_count: int


class _SearchedValues(NamedTuple):
    creditor_name: str | None
    iban: str | None
    reference: str | None
    message: str | None
    amount: Decimal | None


def sum_matching_invoices(account_id: UUID, criteria: SearchCriteria) -> MatchTotals:
    return sum_invoices(account_id, criteria, resolve_criteria(account_id, criteria))


def sum_invoices(
    account_id: UUID, criteria: SearchCriteria, conditions: Sequence[ColumnElement[bool]]
) -> MatchTotals:
    """`conditions` select the documents, and `criteria` the invoices without a document."""
    document_ids = select(Document.id).where(*conditions)
    is_uncounted = Invoice.id.in_(list_uncounted_slip_ids(account_id)).label("is_uncounted")
    year = cast(func.extract("year", Invoice.status_date), Integer).label("year")
    group_columns = (Invoice.status, is_uncounted, year, Invoice.currency)
    rows = db.session.execute(
        select(
            *group_columns,
            func.count().label("invoice_count"),
            func.count(Invoice.document_id).label("document_count"),
            func.sum(Invoice.amount).label("amount"),
        )
        .where(Invoice.account_id == account_id, ~Invoice.is_dismissed)
        .where(Invoice.document_id.in_(document_ids) | match_documentless(account_id, criteria))
        .group_by(*group_columns)
    ).all()

    def sum_statuses(*statuses: InvoiceStatus, year: int | None = None) -> InvoiceTotal:
        return sum_groups(
            [
                InvoiceGroup(row.currency, row.invoice_count, row.amount)
                for row in rows
                if row.status in statuses and not row.is_uncounted and year in (None, row.year)
            ]
        )

    paid_years = {row.year for row in rows if row.status is InvoiceStatus.PAID}
    return MatchTotals(
        paid=sum_statuses(InvoiceStatus.PAID),
        paid_years=[
            YearTotal(year, sum_statuses(InvoiceStatus.PAID, year=year))
            for year in sorted(paid_years, reverse=True)
        ],
        scheduled=sum_statuses(InvoiceStatus.SCHEDULED),
        unpaid=sum_statuses(*UNPAID_STATUSES),
        receipts=_sum_receipts(conditions),
        uncounted_slip_count=sum(row.invoice_count for row in rows if row.is_uncounted),
        documentless_count=sum(row.invoice_count - row.document_count for row in rows),
    )


def list_documentless_invoices(
    account_id: UUID, criteria: SearchCriteria, cursor: str | None, limit: int
) -> Page[Invoice]:
    statement = select_invoices(account_id).where(match_documentless(account_id, criteria))
    order_columns = [Invoice.sort_date, Invoice.created_at, Invoice.id]
    return fetch_page(statement, order_columns, cursor, limit, descending=True)


def match_documentless(account_id: UUID, criteria: SearchCriteria) -> ColumnElement[bool]:
    """Return the condition for the invoices without a document that meet `criteria`.

    Their values are encrypted, so the query, the sender and the partner are compared in memory.
    """
    filters, query = criteria.filters, criteria.query.strip()
    if _requires_document(filters):
        return false()
    condition = (Invoice.account_id == account_id) & Invoice.document_id.is_(None)
    if filters.date_from:
        condition &= filters.date_from <= _DATE
    if filters.date_to:
        condition &= filters.date_to >= _DATE
    if not (query or filters.partner_id or filters.sender_key):
        return condition

    columns = [getattr(Invoice, name) for name in _SearchedValues._fields]
    rows = db.session.execute(select(Invoice.id, *columns).where(condition, ~Invoice.is_dismissed))
    values_by_id = {invoice_id: _SearchedValues(*values) for invoice_id, *values in rows}
    matches = set(values_by_id.values())
    if filters.sender_key:
        matches = _filter_by_sender(matches, account_id, filters.sender_key)
    if filters.partner_id and matches:
        matches = _filter_by_partner(matches, load_identifiers(account_id), filters.partner_id)
    if query:
        matches = _filter_by_query(matches, query)
    ids = [invoice_id for invoice_id, values in values_by_id.items() if values in matches]
    return Invoice.id == any_(literal(ids, ARRAY(Uuid)))


def _sum_receipts(conditions: Sequence[ColumnElement[bool]]) -> InvoiceTotal:
    rows = db.session.execute(
        select(Document.receipt_currency, func.count(), func.sum(Document.receipt_amount))
        .where(*conditions, ~Document.is_invoice, Document.receipt_amount.is_not(None))
        .group_by(Document.receipt_currency)
    )
    return sum_groups([InvoiceGroup(*row) for row in rows])


def _requires_document(filters: SearchFilters) -> bool:
    return (
        bool(filters.tag_ids or filters.tax_year)
        or filters.type is DocumentType.OTHER
        or filters.category not in (None, DocumentCategory.INVOICE)
    )


def _filter_by_sender(
    candidates: Collection[_SearchedValues], account_id: UUID, sender_key: str
) -> set[_SearchedValues]:
    return {
        values
        for values in candidates
        if hash_sender_name(account_id, values.creditor_name or "").hex() == sender_key
    }


def _filter_by_partner(
    candidates: Collection[_SearchedValues], identifiers: list[Identifier], partner_id: UUID
) -> set[_SearchedValues]:
    """The creditor's name outranks the IBAN, which several partners can share."""
    own_identifiers = [
        item for item in identifiers if item.partner and item.partner.id == partner_id
    ]
    creditors = {
        (name, iban)
        for name, iban in {(values.creditor_name, values.iban) for values in candidates}
        if filter_identifiers(own_identifiers, IdentifierKind.NAME, name)
        or (
            filter_identifiers(own_identifiers, IdentifierKind.IBAN, iban)
            and not filter_identifiers(identifiers, IdentifierKind.NAME, name)
        )
    }
    return {values for values in candidates if (values.creditor_name, values.iban) in creditors}


def _filter_by_query(candidates: Collection[_SearchedValues], query: str) -> set[_SearchedValues]:
    texts = {
        values: " ; ".join(filter(None, map(serialize_value, values))) for values in candidates
    }
    matching_texts = find_matching_texts(texts.values(), query)
    return {values for values, text in texts.items() if text in matching_texts}
