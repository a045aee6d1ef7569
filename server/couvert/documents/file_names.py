"""File names for downloads, attachments and exports."""

from pathvalidate import sanitize_filename

from couvert.documents.models import Document
from couvert.documents.shared_files import get_shared_file
from couvert.extraction.file_types import FileType
from couvert.extraction.text_cleanup import clean_line

MAX_STEM_BYTES = 150


def sanitize_stem(stem: str) -> str:
    """Return `stem` without the characters and names that Windows, macOS or Linux refuse."""
    sanitized = sanitize_filename(clean_line(stem), replacement_text="_", max_len=MAX_STEM_BYTES)
    return sanitized.strip(". ") or "_"


def get_download_name(document: Document) -> str:
    """Return the title of `document` as a file name, with the extension of its actual type."""
    return sanitize_stem(document.title) + FileType(document.mime_type).extension


def get_shared_name(document: Document) -> str:
    """Return the title of `document` as a file name, with the extension of its shared file."""
    return sanitize_stem(document.title) + get_shared_file(document).file_type.extension
