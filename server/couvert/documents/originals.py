"""The original of a document whose file was replaced by an unlocked, rotated or split copy."""

from pathlib import PurePath

from couvert.documents.file_names import sanitize_stem
from couvert.documents.models import Document, ExtractionStatus, OriginalFile
from couvert.extraction.file_types import FileType


def can_edit_pages(document: Document) -> bool:
    """Return whether the viewer PDF of `document` is final and holds all of its pages."""
    return (
        document.viewer_file_key is not None
        and document.extraction_status is not ExtractionStatus.PENDING
        and not document.is_truncated
        and document.deleted_at is None
    )


def get_original_name(document: Document, original: OriginalFile) -> str:
    return sanitize_stem(PurePath(document.file_name).stem) + FileType(original.mime_type).extension
