from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

import pikepdf
import pytest
from PIL import Image
from pypdfium2 import PdfiumError

from couvert.extraction import render_process
from couvert.extraction.page_excerpts import render_excerpt
from couvert.extraction.page_images import render_page_image
from couvert.extraction.results import Box
from tests.factories.incoming import create_blank_pdf


@pytest.fixture
def slow_pdf(monkeypatch):
    """Return a page of blended fills that takes far longer to render than the reduced timeout."""
    monkeypatch.setattr(render_process, "RENDER_TIMEOUT_SECONDS", 0.5)
    pdf = pikepdf.new()
    page = pdf.add_blank_page(page_size=(595, 842))
    page.Resources = pikepdf.Dictionary(ExtGState={"/Blend": {"/BM": pikepdf.Name.Multiply}})
    page.Contents = pdf.make_stream(b"/Blend gs " + b"0 0 m 595 1 l 594 842 l 1 841 l f " * 10_000)
    output = BytesIO()
    pdf.save(output)
    return output.getvalue()


def test_pages_can_be_rendered_from_several_threads():
    content = create_blank_pdf(3)

    with ThreadPoolExecutor(3) as pool:
        images = pool.map(lambda index: render_page_image(content, index, 400), range(3))

    assert {Image.open(BytesIO(image)).size for image in images} == {(283, 400)}


def test_damaged_pdf_raises():
    with pytest.raises(PdfiumError):
        render_page_image(b"%PDF-1.4 damaged", 0, 400)


def test_slow_page_image_times_out(slow_pdf):
    with pytest.raises(PdfiumError, match="timed out"):
        render_page_image(slow_pdf, 0, 1400)


def test_slow_excerpt_times_out(slow_pdf):
    with pytest.raises(PdfiumError, match="timed out"):
        render_excerpt(slow_pdf, 0, Box(left=0.4, top=0.4, right=0.6, bottom=0.42))
