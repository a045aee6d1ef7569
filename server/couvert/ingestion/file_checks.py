"""Applies the type check and the limits to an incoming file, with the API's errors."""

import pypdfium2

from couvert.core.errors import ApplicationError, UnsupportedTypeError
from couvert.documents.models import DocumentSource
from couvert.extraction.errors import InputRefusedError, RefusalReason
from couvert.extraction.file_types import FileType, check_file
from couvert.extraction.pdf_pages import open_pdf
from couvert.ingestion import errors

MAX_SCAN_PAGE_COUNT = 30

_ERROR_CLASSES: dict[RefusalReason, type[ApplicationError]] = {
    RefusalReason.EMPTY_FILE: errors.EmptyFileError,
    RefusalReason.UNSUPPORTED_TYPE: UnsupportedTypeError,
    RefusalReason.FILE_TOO_LARGE: errors.FileTooLargeError,
    RefusalReason.IMAGE_TOO_LARGE: errors.ImageTooLargeError,
    RefusalReason.UNPACKED_TOO_LARGE: errors.UnpackedFileTooLargeError,
}


def check_incoming_file(content: bytes, file_name: str, source: DocumentSource) -> FileType:
    """Return the type of `content`.

    Raises:
        ApplicationError: If the file is empty, unsupported or over a limit, which the error names.
    """
    try:
        file_type = check_file(content, file_name)
    except InputRefusedError as error:
        raise _ERROR_CLASSES[error.reason](str(error)) from error
    is_scanned_pdf = source is DocumentSource.SCAN and file_type is FileType.PDF
    if is_scanned_pdf and _count_pages(content) > MAX_SCAN_PAGE_COUNT:
        raise errors.TooManyScanPagesError(
            f"The scan exceeds the limit of {MAX_SCAN_PAGE_COUNT} pages"
        )
    return file_type


def _count_pages(content: bytes) -> int:
    """Return 0 for an unreadable PDF, which is accepted and later shown with its cause."""
    try:
        with open_pdf(content) as pdf:
            return len(pdf)
    except pypdfium2.PdfiumError:
        return 0
