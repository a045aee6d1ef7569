"""The criteria of a search, and its filters as SQL conditions."""

from dataclasses import dataclass, field
from datetime import date, datetime, time
from enum import StrEnum
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, exists

from couvert.core.clock import ZURICH
from couvert.documents.models import Document, DocumentTag
from couvert.documents.queries import IS_NOT_IN_TRASH


class DocumentType(StrEnum):
    INVOICE = "invoice"
    OTHER = "other"


@dataclass(frozen=True)
class SearchFilters:
    """A document must meet every filter that is set.

    Attributes:
        sender_key: `Document.sender_hash` in hexadecimal.
        date_from: The first day of receipt in Europe/Zurich. `date_to` is the last one.
    """

    tag_ids: list[UUID] = field(default_factory=list)
    partner_id: UUID | None = None
    sender_key: str | None = None
    date_from: date | None = None
    date_to: date | None = None
    type: DocumentType | None = None


@dataclass(frozen=True)
class SearchCriteria:
    query: str = ""
    filters: SearchFilters = field(default_factory=SearchFilters)


CRITERIA_SERIALIZER = TypeAdapter(SearchCriteria)


def build_conditions(account_id: UUID, filters: SearchFilters) -> list[ColumnElement[bool]]:
    """Return the conditions for the documents of postbox and archive that meet `filters`."""
    conditions = [Document.account_id == account_id, IS_NOT_IN_TRASH]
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
        start = datetime.combine(filters.date_from, time.min, ZURICH)
        conditions.append(Document.received_at >= start)
    if filters.date_to:
        end = datetime.combine(filters.date_to, time.max, ZURICH)
        conditions.append(Document.received_at <= end)
    if filters.type:
        conditions.append(Document.is_invoice == (filters.type is DocumentType.INVOICE))
    return conditions
