"""Chooses the file of a document that Share, Forward and the tax export send."""

from dataclasses import dataclass

from sqlalchemy import case, func

from couvert.documents.models import Document, DocumentSource
from couvert.extraction.file_types import FileType

# The size of the file that `get_shared_file` returns.
SHARED_SIZE_BYTES = func.coalesce(
    case((Document.source == DocumentSource.SCAN, Document.viewer_size_bytes)), Document.size_bytes
)


@dataclass(frozen=True)
class SharedFile:
    file_key: str
    size_bytes: int
    file_type: FileType


def get_shared_file(document: Document) -> SharedFile:
    """Return the viewer PDF of a camera scan, and the original of any other `document`."""
    file_key, size_bytes = document.viewer_file_key, document.viewer_size_bytes
    if document.source is DocumentSource.SCAN and file_key and size_bytes:
        return SharedFile(file_key, size_bytes, FileType.PDF)
    return get_original_file(document)


def get_original_file(document: Document) -> SharedFile:
    return SharedFile(document.file_key, document.size_bytes, FileType(document.mime_type))
