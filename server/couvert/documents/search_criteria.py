"""The criteria of a search, and its filters as SQL conditions."""

from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement, exists

from couvert.documents.models import Document, DocumentTag
from couvert.documents.queries import IS_NOT_IN_TRASH
from couvert.extraction.results import DocumentCategory


class DocumentType(StrEnum):
    INVOICE = "invoice"
    OTHER = "other"


@dataclass(frozen=True)
class SearchFilters:
    """A document must meet every filter that is set.

    Attributes:
        sender_key: `Document.sender_hash` in hexadecimal.
        date_from: The first `Document.sort_date`. `date_to` is the last one.
        includes_trash: Set only by the export of an account, so it is never stored.
    """

    tag_ids: list[UUID] = field(default_factory=list)
    partner_id: UUID | None = None
    sender_key: str | None = None
    date_from: date | None = None
    date_to: date | None = None
    type: DocumentType | None = None
    category: DocumentCategory | None = None
    tax_year: int | None = None
    includes_trash: Annotated[bool, Field(exclude=True)] = False


@dataclass(frozen=True)
class SearchCriteria:
    query: str = ""
    filters: SearchFilters = field(default_factory=SearchFilters)


ALL_DOCUMENTS = SearchCriteria(filters=SearchFilters(includes_trash=True))
CRITERIA_SERIALIZER = TypeAdapter(SearchCriteria)


def build_conditions(account_id: UUID, filters: SearchFilters) -> list[ColumnElement[bool]]:
    """Return the conditions for the documents that meet `filters`."""
    conditions = [Document.account_id == account_id]
    if not filters.includes_trash:
        conditions.append(IS_NOT_IN_TRASH)
    conditions += [
        exists().where(DocumentTag.document_id == Document.id, DocumentTag.tag_id == tag_id)
        for tag_id in filters.tag_ids
    ]
    if filters.partner_id:
        conditions.append(Document.sender_partner_id == filters.partner_id)
    if filters.sender_key:
        conditions.append(Document.sender_hash == bytes.fromhex(filters.sender_key))
        conditions.append(Document.sender_partner_id.is_(None))
    if filters.date_from:
        conditions.append(Document.sort_date >= filters.date_from)
    if filters.date_to:
        conditions.append(Document.sort_date <= filters.date_to)
    if filters.type:
        conditions.append(Document.is_invoice == (filters.type is DocumentType.INVOICE))
    if filters.category is DocumentCategory.INVOICE:
        conditions.append(Document.is_invoice.is_(True))
    elif filters.category:
        conditions += [Document.category == filters.category, Document.is_invoice.is_(False)]
    if filters.tax_year:
        conditions.append(Document.tax_year == filters.tax_year)
    return conditions
