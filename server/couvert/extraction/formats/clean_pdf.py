"""The viewer PDF of a scan: clean page images over which OCR's words lie as invisible text."""

import ctypes
from collections.abc import Callable
from contextlib import closing
from io import BytesIO
from itertools import groupby

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_raw
from PIL import Image

from couvert.extraction.imaging.type_metrics import LINE_DESCENT
from couvert.extraction.layout import PageText, TextBox

_A4_WIDTH_POINTS = 595.28
_A4_HEIGHT_POINTS = 841.89
# Every glyph of Courier has this width, so a word can be stretched to its box without metrics.
_GLYPH_WIDTH = 0.6


class CleanPdf:
    """Collects the clean pages of a document with `page_count` pages, in their order."""

    def __init__(self, page_count: int) -> None:
        self.page_indexes: list[int] = []
        self._page_count = page_count
        self._document = pdfium.PdfDocument.new()

    def add_page(self, page_index: int, jpeg: bytes, page_text: PageText) -> None:
        """Add the upright image `jpeg`. The viewer shows it turned by `page_text.quarter_turns`."""
        size = Image.open(BytesIO(jpeg)).size
        scale = min(_A4_WIDTH_POINTS / min(size), _A4_HEIGHT_POINTS / max(size))
        width, height = (length * scale for length in size)
        with closing(self._document.new_page(width, height)) as page:
            image_object = pdfium.PdfImage.new(self._document)
            image_object.load_jpeg(BytesIO(jpeg), inline=True)
            image_object.set_matrix(pdfium.PdfMatrix().scale(width, height))
            page.insert_obj(image_object)
            for word in page_text.words:
                _insert_word(page, word, scale=height / page_text.height)
            page.set_rotation(90 * page_text.quarter_turns)
            page.gen_content()
        self.page_indexes.append(page_index)

    def save(self, get_source_pdf: Callable[[], bytes]) -> bytes:
        """Return the PDF, with each page that was not added copied from `get_source_pdf()`."""
        if len(self.page_indexes) < self._page_count:
            with closing(pdfium.PdfDocument(get_source_pdf())) as source:
                clean_indexes = set(self.page_indexes)
                for is_clean, run in groupby(range(len(source)), clean_indexes.__contains__):
                    if not is_clean:
                        indexes = list(run)
                        self._document.import_pages(source, indexes, index=indexes[0])
        output = BytesIO()
        self._document.save(output)
        return output.getvalue()

    def close(self) -> None:
        self._document.close()


def _insert_word(page: pdfium.PdfPage, word: TextBox, scale: float) -> None:
    font_name = b"Courier-Bold" if word.is_bold else b"Courier"
    text_object = pdfium_raw.FPDFPageObj_NewTextObj(page.pdf, font_name, 1)
    # The space separates this word from the next one in a selection.
    text = ctypes.create_string_buffer(f"{word.text} \0".encode("utf-16-le"))
    pdfium_raw.FPDFText_SetText(text_object, ctypes.cast(text, pdfium_raw.FPDF_WIDESTRING))
    pdfium_raw.FPDFTextObj_SetTextRenderMode(text_object, pdfium_raw.FPDF_TEXTRENDERMODE_INVISIBLE)
    x_scale = scale * max(1, word.right - word.left) / (_GLYPH_WIDTH * len(word.text))
    baseline = page.get_height() - scale * (word.bottom - LINE_DESCENT * word.font_size)
    matrix = (x_scale, 0, 0, scale * word.font_size, scale * word.left, baseline)
    pdfium_raw.FPDFPageObj_Transform(text_object, *matrix)
    pdfium_raw.FPDFPage_InsertObject(page, text_object)
