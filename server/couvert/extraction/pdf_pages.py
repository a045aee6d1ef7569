"""Thread-safe use of PDFium, for requests that count or read the pages of a PDF."""

from collections.abc import Iterator
from contextlib import closing, contextmanager, suppress
from threading import Lock

import pypdfium2 as pdfium

from couvert.extraction.formats.pdf_text_layer import read_text_layer
from couvert.extraction.layout import PageText
from couvert.extraction.limits import MAX_EXTRACTED_PAGES

# PDFium is not thread-safe, and the API serves requests in threads.
_pdfium_lock = Lock()


@contextmanager
def open_pdf(content: bytes) -> Iterator[pdfium.PdfDocument]:
    """Open `content` under the process's PDFium lock. Close each PDFium object within the block.

    Raises:
        PdfiumError: If `content` is damaged or needs a password.
    """
    with _pdfium_lock, closing(pdfium.PdfDocument(content)) as pdf:
        yield pdf


def read_first_pages(content: bytes, max_length: int) -> list[PageText]:
    """Return the text layers up to a damaged page, or to `max_length` characters in total."""
    page_texts = []
    remaining_length = max_length
    with suppress(pdfium.PdfiumError), open_pdf(content) as pdf:
        for page_index in range(min(len(pdf), MAX_EXTRACTED_PAGES)):
            with closing(pdf[page_index]) as page:
                remaining_length -= page.get_textpage().count_chars()
                if remaining_length < 0:
                    break
                page_texts.append(read_text_layer(page))
    return page_texts
