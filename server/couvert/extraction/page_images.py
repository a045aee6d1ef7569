"""Renders a whole page of a PDF as an image."""

from io import BytesIO

import pypdfium2 as pdfium

from couvert.extraction.render_process import render_in_child_process


def render_page_image(content: bytes, page_index: int, long_edge: int) -> bytes:
    """Return a JPEG of the page at `page_index`, whose longer edge has `long_edge` pixels.

    Raises:
        PdfiumError: If `content` is damaged, lacks that page or renders too slowly.
    """
    return render_in_child_process(_render_page_image, content, page_index, long_edge)


def _render_page_image(content: bytes, page_index: int, long_edge: int) -> bytes:
    output = BytesIO()
    with pdfium.PdfDocument(content) as pdf:
        pdf.init_forms()
        page = pdf[page_index]
        page.render(scale=long_edge / max(page.get_size())).to_pil().save(output, "JPEG")
    return output.getvalue()
