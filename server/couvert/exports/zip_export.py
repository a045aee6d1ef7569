"""Streams the originals of a search result, their confirmations and an index as one ZIP file."""

import logging
import time
from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass, replace
from uuid import UUID

from zipstream import ZipStream

from couvert.accounts.letterhead import convert_to_pdf
from couvert.core.clock import get_today
from couvert.core.file_storage import StoredFile, get_stored_file
from couvert.core.translations import Language, translate
from couvert.documents.search import resolve_criteria
from couvert.documents.search_criteria import SearchCriteria
from couvert.exports.csv_index import render_index
from couvert.exports.entries import (
    ExportContent,
    choose_file,
    list_documents,
    load_content,
)
from couvert.exports.originals import list_originals

logger = logging.getLogger(__name__)

INDEX_FILE_NAME = "index.csv"
# The summary must arrive within the app's request timeout. The download verifies every file.
MAX_VERIFICATION_SECONDS = 3


@dataclass(frozen=True)
class ExportSummary:
    document_count: int
    size_bytes: int
    unreadable_titles: list[str]


def get_export_file_name(criteria: SearchCriteria, language: Language) -> str:
    if tax_year := criteria.filters.tax_year:
        return translate("couvert.exports", language, "tax_return_file_name", year=tax_year)
    return f"Couvert-{get_today()}.zip"


def get_account_file_name(language: Language) -> str:
    return translate("couvert.exports", language, "account_file_name", date=get_today())


def summarize_export(account_id: UUID, criteria: SearchCriteria) -> ExportSummary:
    """Count the originals that meet `criteria`, and verify them for `MAX_VERIFICATION_SECONDS`."""
    documents = list_documents(resolve_criteria(account_id, criteria))
    files = [choose_file(document, criteria) for document in documents]
    originals = list_originals(account_id, criteria).values()
    deadline = time.monotonic() + MAX_VERIFICATION_SECONDS
    return ExportSummary(
        document_count=len(documents),
        size_bytes=sum(file.size_bytes for file in files)
        + sum(item.size_bytes for item in originals),
        unreadable_titles=[
            document.title
            for document, file in zip(documents, files, strict=True)
            if time.monotonic() < deadline and not get_stored_file(file.file_key).is_readable()
        ],
    )


def stream_export(
    account_id: UUID,
    criteria: SearchCriteria,
    language: Language,
    tables: Mapping[str, Iterable[bytes]] | None = None,
) -> Iterator[bytes]:
    """Return the chunks of the ZIP file, which also holds `tables` under their names.

    Iterating needs no application context.
    """
    content = load_content(account_id, criteria, language)
    files = [get_stored_file(entry.file.file_key) for entry in content.entries]
    originals = {
        path: get_stored_file(original.file_key)
        for path, original in list_originals(account_id, criteria).items()
    }
    return _stream_archive(content, files, originals, tables or {}, language)


def _stream_archive(
    content: ExportContent,
    files: Sequence[StoredFile],
    originals: Mapping[str, StoredFile],
    tables: Mapping[str, Iterable[bytes]],
    language: Language,
) -> Iterator[bytes]:
    """Write the index last, since it names the notices that replace unreadable originals."""
    archive = ZipStream()
    written_entries = []
    for entry, file in zip(content.entries, files, strict=True):
        if file.is_readable():
            archive.add(file.stream_segments(), entry.file_name, size=entry.file.size_bytes)
            written_entries.append(entry)
        else:
            logger.error("The original of document %s is unreadable", entry.document.id)
            notice_name = _add_notice(archive, entry.file_name, language)
            written_entries.append(replace(entry, file_name=notice_name))
        yield from archive.all_files()
    for path, file in originals.items():
        if file.is_readable():
            archive.add(file.stream_segments(), path)
        else:
            logger.error("The original with file key %s is unreadable", file.file_key)
            _add_notice(archive, path, language)
        yield from archive.all_files()
    for file_name, html in content.confirmations.items():
        archive.add(convert_to_pdf(html), file_name)
        yield from archive.all_files()
    for file_name, chunks in tables.items():
        archive.add(chunks, file_name)
    index = render_index(written_entries, content.documentless_invoices, language)
    archive.add(index, INDEX_FILE_NAME)
    yield from archive.finalize()


def _add_notice(archive: ZipStream, file_name: str, language: Language) -> str:
    """Add a text file in place of the unreadable `file_name`, and return its name."""
    suffix = translate("couvert.exports", language, "unreadable.suffix")
    notice_name = f"{file_name} - {suffix}.txt"
    archive.add(translate("couvert.exports", language, "unreadable.notice"), notice_name)
    return notice_name
