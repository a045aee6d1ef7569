"""Splits, rotates and unlocks PDFs.

It uses qpdf, since PDFium copies the images of all pages that share a resource dictionary.
"""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from io import BytesIO

import pikepdf

from couvert.extraction.errors import (
    FailureCause,
    InputRefusedError,
    RefusalReason,
    UnreadableFileError,
)
from couvert.extraction.limits import MAX_FILE_BYTES

# Each part has its own copy of the fonts and images that its pages share with other parts.
MAX_ADDED_BYTES = 4 * MAX_FILE_BYTES


@dataclass(frozen=True)
class PageSelection:
    """The page at `index`, turned clockwise by `rotation` degrees, a multiple of 90."""

    index: int
    rotation: int = 0


def split_pdf(content: bytes, parts: Sequence[Sequence[PageSelection]]) -> list[bytes]:
    """Return one PDF for each of `parts`, which holds only those pages of `content`.

    Raises:
        UnreadableFileError: If `content` is damaged or lacks one of the pages.
        InputRefusedError: If the results exceed the size of `content` by `MAX_ADDED_BYTES`.
    """
    files = []
    with _open_pdf(content) as source:
        if any(page.index >= len(source.pages) for part in parts for page in part):
            raise UnreadableFileError(FailureCause.DAMAGED)
        for pages in parts:
            files.append(_copy_pages(source, pages))
            if sum(map(len, files)) > len(content) + MAX_ADDED_BYTES:
                raise InputRefusedError(RefusalReason.FILE_TOO_LARGE)
    return files


def remove_password(content: bytes, password: str) -> bytes:
    """Return an unencrypted copy of `content`.

    Raises:
        UnreadableFileError: If `password` does not open `content`, or it is damaged.
    """
    with _open_pdf(content, password) as pdf:
        return _serialize_pdf(pdf)


@contextmanager
def _open_pdf(content: bytes, password: str = "") -> Iterator[pikepdf.Pdf]:
    try:
        with pikepdf.open(BytesIO(content), password=password) as pdf:
            yield pdf
    except pikepdf.PasswordError as error:
        raise UnreadableFileError(FailureCause.PASSWORD_PROTECTED) from error
    except pikepdf.PdfError as error:
        raise UnreadableFileError(FailureCause.DAMAGED) from error


def _copy_pages(source: pikepdf.Pdf, pages: Sequence[PageSelection]) -> bytes:
    with pikepdf.new() as target:
        target.add_pages_from(source, [page.index for page in pages])
        for copied_page, page in zip(target.pages, pages, strict=True):
            copied_page.rotate(page.rotation, relative=True)
        target.remove_unreferenced_resources()
        return _serialize_pdf(target)


def _serialize_pdf(pdf: pikepdf.Pdf) -> bytes:
    output = BytesIO()
    pdf.save(output)
    return output.getvalue()
