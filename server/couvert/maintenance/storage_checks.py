"""Compares the storage volume with the documents in the database."""

from collections.abc import Iterator
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.file_storage import (
    delete_file,
    get_file_path,
    get_stored_file,
    list_file_keys,
)
from couvert.documents.models import Document, OriginalFile

# A file is written before its row is committed, so a new file without a row is not yet an orphan.
MIN_ORPHAN_AGE = timedelta(days=1)


def find_unreadable_documents() -> set[UUID]:
    """Return the ids of the documents with a file that is missing or fails to decrypt."""
    return {
        document_id
        for document_id, file_key in _list_document_files()
        if not get_stored_file(file_key).is_readable()
    }


def delete_orphaned_files() -> int:
    """Delete the files of ingestions that never committed, and return their count."""
    referenced_keys = {file_key for _document_id, file_key in _list_document_files()}
    orphaned_keys = [
        file_key
        for file_key in list_file_keys(include_temporary=True)
        if file_key not in referenced_keys and _has_orphan_age(file_key)
    ]
    for file_key in orphaned_keys:
        delete_file(file_key)
    return len(orphaned_keys)


def _list_document_files() -> Iterator[tuple[UUID, str]]:
    statement = select(
        Document.id,
        Document.file_key,
        Document.viewer_file_key,
        Document.thumbnail_file_key,
        OriginalFile.file_key,
    ).outerjoin(Document.original)
    for document_id, *file_keys in db.session.execute(statement.execution_options(yield_per=1000)):
        yield from ((document_id, file_key) for file_key in set(file_keys) if file_key)


def _has_orphan_age(file_key: str) -> bool:
    try:
        return get_file_path(file_key).stat().st_mtime < (get_now() - MIN_ORPHAN_AGE).timestamp()
    except FileNotFoundError:
        # A temporary file has been renamed since the listing.
        return False
