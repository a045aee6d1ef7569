"""Streams the originals of a search result, their confirmations and an index as one ZIP file."""

import logging
from collections.abc import Iterable, Iterator, Mapping
from dataclasses import replace
from uuid import UUID

from zipstream import ZipStream

from couvert.accounts.letterhead import convert_to_pdf
from couvert.core.clock import get_today
from couvert.core.file_storage import StoredFile, get_stored_file
from couvert.core.translations import Language, translate_key
from couvert.documents.search_criteria import SearchCriteria
from couvert.exports.batches import load_in_contexts
from couvert.exports.csv_index import render_index_header, render_index_rows
from couvert.exports.entries import ExportBatch, ExportEntry, load_batches
from couvert.exports.originals import list_originals

logger = logging.getLogger(__name__)

INDEX_FILE_NAME = "index.csv"


def get_export_file_name(criteria: SearchCriteria, language: Language) -> str:
    if tax_year := criteria.filters.tax_year:
        return translate_key("couvert.exports", language, "tax_return_file_name", year=tax_year)
    return f"Couvert-{get_today()}.zip"


def get_account_file_name(language: Language) -> str:
    return translate_key("couvert.exports", language, "account_file_name", date=get_today())


def stream_export(
    account_id: UUID,
    criteria: SearchCriteria,
    language: Language,
    tables: Mapping[str, Iterable[bytes]] | None = None,
) -> Iterator[bytes]:
    """Return the chunks of the ZIP file, which also holds `tables` under their names.

    Iterating needs no application context.
    """
    batches = load_in_contexts(load_batches(account_id, criteria, language))
    originals = {
        path: get_stored_file(original.file_key)
        for path, original in list_originals(account_id, criteria).items()
    }
    return _stream_archive(batches, originals, tables or {}, language)


def _stream_archive(
    batches: Iterable[ExportBatch],
    originals: Mapping[str, StoredFile],
    tables: Mapping[str, Iterable[bytes]],
    language: Language,
) -> Iterator[bytes]:
    """Write the index last, since it names the notices that replace unreadable originals."""
    archive = ZipStream()
    index_chunks = [render_index_header(language)]
    for batch in batches:
        entries = []
        for entry in batch.entries:
            entries.append(_add_entry(archive, entry, language))
            yield from archive.all_files()
        for file_name, html in batch.confirmations.items():
            archive.add(convert_to_pdf(html), file_name)
            yield from archive.all_files()
        index_chunks.append(render_index_rows(entries, batch.documentless_invoices, language))
    for path, file in originals.items():
        if file.is_readable():
            archive.add(file.stream_segments(), path)
        else:
            logger.error("The original with file key %s is unreadable", file.file_key)
            _add_notice(archive, path, language)
        yield from archive.all_files()
    for file_name, chunks in tables.items():
        archive.add(chunks, file_name)
    archive.add(iter(index_chunks), INDEX_FILE_NAME, size=sum(map(len, index_chunks)))
    yield from archive.finalize()


def _add_entry(archive: ZipStream, entry: ExportEntry, language: Language) -> ExportEntry:
    """Add the file of `entry` or a notice, and return the entry under the name that was added."""
    if entry.file.is_readable():
        archive.add(entry.file.stream_segments(), entry.file_name, size=entry.size_bytes)
        return entry
    logger.error("The original of document %s is unreadable", entry.document.id)
    return replace(entry, file_name=_add_notice(archive, entry.file_name, language))


def _add_notice(archive: ZipStream, file_name: str, language: Language) -> str:
    """Add a text file in place of the unreadable `file_name`, and return its name."""
    suffix = translate_key("couvert.exports", language, "unreadable.suffix")
    notice_name = f"{file_name} - {suffix}.txt"
    archive.add(translate_key("couvert.exports", language, "unreadable.notice"), notice_name)
    return notice_name
