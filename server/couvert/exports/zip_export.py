"""Streams the originals of a search result and their index as one ZIP file."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import count
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import load_only, selectinload
from zipstream import ZipStream

from couvert.core.clock import ZURICH, get_today
from couvert.core.database import db
from couvert.core.file_storage import stream_file
from couvert.core.translations import Language
from couvert.documents.file_names import sanitize_stem
from couvert.documents.models import Document
from couvert.documents.search import ORDER_COLUMNS, resolve_criteria
from couvert.documents.search_criteria import SearchCriteria
from couvert.exports.csv_index import ExportEntry, render_index
from couvert.extraction.file_types import FileType
from couvert.invoices.models import Invoice

INDEX_FILE_NAME = "index.csv"

# An export can cover a whole account, so only the columns that it uses are held in memory.
_DOCUMENT_COLUMNS = load_only(
    Document.title,
    Document.sender_name,
    Document.sender_partner_id,
    Document.received_at,
    Document.mime_type,
    Document.size_bytes,
    Document.file_key,
)
_INVOICE_COLUMNS = load_only(
    Invoice.document_id, Invoice.status, Invoice.amount, Invoice.currency, Invoice.due_date
)


@dataclass(frozen=True)
class Export:
    """Iterating `chunks` decrypts one file segment at a time, and needs no application context."""

    file_name: str
    document_count: int
    size_bytes: int
    chunks: Iterable[bytes]


def create_export(account_id: UUID, criteria: SearchCriteria, language: Language) -> Export:
    entries = _list_entries(account_id, criteria)
    # Without compression the size is known in advance, so that the app can show progress.
    archive = ZipStream(sized=True)
    archive.add(render_index(entries, language), INDEX_FILE_NAME)
    for entry in entries:
        document = entry.document
        archive.add(stream_file(document.file_key), entry.file_name, size=document.size_bytes)
    return Export(f"Couvert-{get_today()}.zip", len(entries), len(archive), archive)


def _list_entries(account_id: UUID, criteria: SearchCriteria) -> list[ExportEntry]:
    conditions = resolve_criteria(account_id, criteria)
    invoices_by_document = defaultdict(list)
    invoices = db.session.scalars(
        select(Invoice)
        .join(Document)
        .where(*conditions, ~Invoice.is_dismissed)
        .order_by(Invoice.slip_index)
        .options(_INVOICE_COLUMNS)
    )
    for invoice in invoices:
        invoices_by_document[invoice.document_id].append(invoice)

    documents = db.session.scalars(
        select(Document)
        .where(*conditions)
        .order_by(*ORDER_COLUMNS)
        .options(_DOCUMENT_COLUMNS)
        .options(selectinload(Document.sender_partner), selectinload(Document.tags))
    )
    used_names: set[str] = set()
    return [
        ExportEntry(
            _reserve_name(document, used_names), document, invoices_by_document[document.id]
        )
        for document in documents
    ]


def _reserve_name(document: Document, used_names: set[str]) -> str:
    """Return a name that is distinct also on a file system that ignores letter case."""
    received_date = document.received_at.astimezone(ZURICH).date()
    description = " - ".join(filter(None, [document.sender_display_name, document.title]))
    stem = sanitize_stem(f"{received_date} {description}")
    extension = FileType(document.mime_type).extension
    name = stem + extension
    numbers = count(2)
    while name.casefold() in used_names:
        name = f"{stem} ({next(numbers)}){extension}"
    used_names.add(name.casefold())
    return name
