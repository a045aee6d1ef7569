"""Thread-safe use of PDFium, for requests that count or render the pages of a PDF."""

from collections.abc import Iterator
from contextlib import closing, contextmanager
from io import BytesIO
from threading import Lock

import pypdfium2 as pdfium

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


def render_page_thumbnail(content: bytes, page_index: int, long_edge: int) -> bytes:
    """Return a JPEG of the page at `page_index`, whose longer edge has `long_edge` pixels."""
    output = BytesIO()
    with open_pdf(content) as pdf:
        pdf.init_forms()
        with (
            closing(pdf[page_index]) as page,
            closing(page.render(scale=long_edge / max(page.get_size()))) as bitmap,
        ):
            bitmap.to_pil().save(output, "JPEG")
    return output.getvalue()
