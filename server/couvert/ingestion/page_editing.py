"""Rotates the pages of a document and splits it. Both start from the viewer PDF."""

from collections.abc import Sequence
from itertools import pairwise
from uuid import UUID

from couvert.core.errors import CommonFieldError, InvalidInputError
from couvert.core.file_storage import read_file
from couvert.documents.errors import PagesChangedError, PagesNotEditableError
from couvert.documents.events import emit_content_changed
from couvert.documents.history import record_event
from couvert.documents.models import Document, DocumentEventKind
from couvert.documents.originals import can_edit_pages
from couvert.extraction.errors import InputRefusedError, UnreadableFileError
from couvert.extraction.pdf_editing import PageSelection, split_pdf
from couvert.ingestion.document_parts import clear_read_content, create_parts
from couvert.ingestion.file_replacement import replace_file
from couvert.invoices.page_moves import PageTarget, move_invoices


def edit_pages(
    document: Document,
    actor_id: UUID,
    *,
    client_id: UUID,
    rendition_version: int,
    rotations: Sequence[int],
    split_after_pages: Sequence[int],
) -> None:
    """Apply the edit to the locked `document`, once for each `client_id`. It keeps the first part.

    `rotations` has the clockwise degrees of each page. `split_after_pages` counts from 1.

    Raises:
        PagesChangedError: If `rendition_version` is not that of `document`.
        PagesNotEditableError: If `can_edit_pages` is false, or its PDF cannot be split.
        InvalidInputError: If `rotations` or `split_after_pages` do not match its page count.
        ExtractionRunningError: If a worker is reading it.
    """
    if client_id == document.page_edit_id:
        return
    if rendition_version != document.rendition_version:
        raise PagesChangedError(f"Document {document.id} has version {document.rendition_version}")
    if not can_edit_pages(document):
        raise PagesNotEditableError(f"Document {document.id} has no editable pages")
    pages_by_part = _group_pages(document, rotations, split_after_pages)
    if not any(rotations) and not split_after_pages:
        return

    first_file, *other_files = _create_files(document, pages_by_part)
    replace_file(document, first_file)
    document.page_edit_id = client_id
    if any(rotations):
        record_event(document.id, DocumentEventKind.ROTATED, actor_id)
    parts = [document]
    if other_files:
        record_event(document.id, DocumentEventKind.SPLIT, actor_id, str(len(pages_by_part)))
        parts += create_parts(document, actor_id, other_files)
        clear_read_content(document)

    targets = {}
    for part, pages in zip(parts, pages_by_part, strict=True):
        part.page_count = len(pages)
        for page_index, page in enumerate(pages):
            targets[page.index] = PageTarget(part, page_index, is_rotated=page.rotation != 0)
    move_invoices(document, targets)
    emit_content_changed(document.account_id, parts)


def _group_pages(
    document: Document, rotations: Sequence[int], split_after_pages: Sequence[int]
) -> list[list[PageSelection]]:
    if len(rotations) != document.page_count:
        raise InvalidInputError(
            f"rotations must have {document.page_count} items",
            fields={"rotations": CommonFieldError.INVALID},
        )
    if any(not 0 < page_number < len(rotations) for page_number in split_after_pages):
        raise InvalidInputError(
            f"splitAfterPages must be between 1 and {len(rotations) - 1}",
            fields={"splitAfterPages": CommonFieldError.INVALID},
        )
    pages = [PageSelection(index, rotation) for index, rotation in enumerate(rotations)]
    boundaries = sorted({0, *split_after_pages, len(pages)})
    return [pages[start:end] for start, end in pairwise(boundaries)]


def _create_files(document: Document, pages_by_part: list[list[PageSelection]]) -> list[bytes]:
    try:
        return split_pdf(read_file(document.viewer_file_key or document.file_key), pages_by_part)
    except (InputRefusedError, UnreadableFileError) as error:
        raise PagesNotEditableError(f"Document {document.id} cannot be split: {error}") from error
