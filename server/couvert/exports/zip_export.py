"""Streams the originals of a search result and their index as one ZIP file."""

import logging
import time
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from itertools import count
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import load_only, selectinload
from zipstream import ZipStream

from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.core.file_storage import StoredFile, get_stored_file
from couvert.core.translations import Language, translate
from couvert.documents.file_names import sanitize_stem
from couvert.documents.models import Document
from couvert.documents.queries import DATE_ORDER_COLUMNS
from couvert.documents.search import resolve_criteria
from couvert.documents.search_criteria import SearchCriteria
from couvert.documents.shared_files import SharedFile, get_original_file, get_shared_file
from couvert.exports.csv_index import ExportEntry, render_index
from couvert.invoices.models import Invoice

logger = logging.getLogger(__name__)

INDEX_FILE_NAME = "index.csv"
# The summary must arrive within the app's request timeout. The download verifies every file.
MAX_VERIFICATION_SECONDS = 3

# An export can cover a whole account, so only the columns that it uses are held in memory.
_DOCUMENT_COLUMNS = load_only(
    Document.title,
    Document.sender_name,
    Document.sender_partner_id,
    Document.received_at,
    Document.document_date,
    Document.sort_date,
    Document.source,
    Document.viewer_file_key,
    Document.viewer_size_bytes,
    Document.mime_type,
    Document.size_bytes,
    Document.file_key,
)
_INVOICE_COLUMNS = load_only(
    Invoice.document_id, Invoice.status, Invoice.amount, Invoice.currency, Invoice.due_date
)


@dataclass(frozen=True)
class ExportSummary:
    document_count: int
    size_bytes: int
    unreadable_titles: list[str]


def get_export_file_name(criteria: SearchCriteria, language: Language) -> str:
    if tax_year := criteria.filters.tax_year:
        return translate("couvert.exports", language, "tax_return_file_name", year=tax_year)
    return f"Couvert-{get_today()}.zip"


def summarize_export(account_id: UUID, criteria: SearchCriteria) -> ExportSummary:
    """Count the originals that meet `criteria`, and verify them for `MAX_VERIFICATION_SECONDS`."""
    documents = _list_documents(resolve_criteria(account_id, criteria))
    files = [_choose_file(document, criteria) for document in documents]
    deadline = time.monotonic() + MAX_VERIFICATION_SECONDS
    return ExportSummary(
        document_count=len(documents),
        size_bytes=sum(file.size_bytes for file in files),
        unreadable_titles=[
            document.title
            for document, file in zip(documents, files, strict=True)
            if time.monotonic() < deadline and not get_stored_file(file.file_key).is_readable()
        ],
    )


def stream_export(
    account_id: UUID, criteria: SearchCriteria, language: Language
) -> Iterator[bytes]:
    """Return the chunks of the ZIP file. Iterating needs no application context."""
    entries = _list_entries(account_id, criteria)
    files = [get_stored_file(entry.file.file_key) for entry in entries]
    return _stream_archive(entries, files, language)


def _stream_archive(
    entries: Sequence[ExportEntry], files: Sequence[StoredFile], language: Language
) -> Iterator[bytes]:
    """Write the index last, since it names the notices that replace unreadable originals."""
    archive = ZipStream()
    written_entries = []
    for entry, file in zip(entries, files, strict=True):
        if file.is_readable():
            archive.add(file.stream_segments(), entry.file_name, size=entry.file.size_bytes)
            written_entries.append(entry)
        else:
            written_entries.append(_add_notice(archive, entry, language))
        yield from archive.all_files()
    archive.add(render_index(written_entries, language), INDEX_FILE_NAME)
    yield from archive.finalize()


def _add_notice(archive: ZipStream, entry: ExportEntry, language: Language) -> ExportEntry:
    """Add a text file in place of the original of `entry`, and return the entry with its name."""
    logger.error("The original of document %s is unreadable", entry.document.id)
    suffix = translate("couvert.exports", language, "unreadable.suffix")
    file_name = f"{entry.file_name} - {suffix}.txt"
    archive.add(translate("couvert.exports", language, "unreadable.notice"), file_name)
    return replace(entry, file_name=file_name)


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

    used_names: set[str] = set()
    entries = []
    for document in _list_documents(conditions):
        file = _choose_file(document, criteria)
        name = _reserve_name(document, file.file_type.extension, used_names)
        entries.append(ExportEntry(name, file, document, invoices_by_document[document.id]))
    return entries


def _choose_file(document: Document, criteria: SearchCriteria) -> SharedFile:
    """The export of a tax year holds the clean PDF of a camera scan."""
    return get_shared_file(document) if criteria.filters.tax_year else get_original_file(document)


def _list_documents(conditions: Sequence[ColumnElement[bool]]) -> Sequence[Document]:
    return db.session.scalars(
        select(Document)
        .where(*conditions)
        .order_by(*DATE_ORDER_COLUMNS)
        .options(_DOCUMENT_COLUMNS)
        .options(selectinload(Document.sender_partner), selectinload(Document.tags))
    ).all()


def _reserve_name(document: Document, extension: str, used_names: set[str]) -> str:
    """Return a name that is distinct also on a file system that ignores letter case."""
    description = " - ".join(filter(None, [document.sender_display_name, document.title]))
    stem = sanitize_stem(f"{document.sort_date} {description}")
    name = stem + extension
    numbers = count(2)
    while name.casefold() in used_names:
        name = f"{stem} ({next(numbers)}){extension}"
    used_names.add(name.casefold())
    return name
