"""Strips of a document's pages, as images."""

from pypdfium2 import PdfiumError

from couvert.core.errors import NotFoundError
from couvert.core.file_storage import read_file
from couvert.documents.models import Document
from couvert.extraction.page_excerpts import render_excerpt
from couvert.extraction.results import Box


def create_excerpt(document: Document, page_number: int, box: Box) -> bytes:
    """Return the image of the strip around `box`.

    Raises:
        NotFoundError: If the viewer PDF of `document` has no readable page `page_number`.
    """
    if document.viewer_file_key is None:
        raise NotFoundError(f"Document {document.id} has no viewer PDF")
    try:
        return render_excerpt(read_file(document.viewer_file_key), page_number - 1, box)
    except PdfiumError as error:
        raise NotFoundError(f"Document {document.id} has no page {page_number}") from error
