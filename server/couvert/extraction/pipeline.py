"""The two stages in which a worker reads a document. Neither is thread-safe."""

from collections.abc import Callable, Sequence
from dataclasses import replace
from io import BytesIO

from PIL import Image

from couvert.extraction.bills.slips import PageContent, find_slips
from couvert.extraction.file_types import FileType
from couvert.extraction.formats.image import parse_image
from couvert.extraction.formats.mail_body import parse_mail_body
from couvert.extraction.formats.parsed_file import Page, ParsedFile
from couvert.extraction.formats.pdf import parse_pdf
from couvert.extraction.formats.plain_text import parse_plain_text
from couvert.extraction.formats.spreadsheet import parse_spreadsheet
from couvert.extraction.formats.word import parse_word_document
from couvert.extraction.imaging.ocr import read_page_image
from couvert.extraction.imaging.qr_search import find_qr_codes
from couvert.extraction.results import DocumentContent, Extraction

_PARSERS: dict[FileType, Callable[[bytes], ParsedFile]] = {
    FileType.PDF: parse_pdf,
    FileType.JPG: parse_image,
    FileType.PNG: parse_image,
    FileType.HEIC: parse_image,
    FileType.TIFF: parse_image,
    FileType.DOCX: parse_word_document,
    FileType.XLSX: parse_spreadsheet,
    FileType.TXT: parse_plain_text,
    FileType.EML: parse_mail_body,
}


def extract_document(content: bytes, file_type: FileType) -> Extraction:
    """Read the text layer and the QR codes of `content`, and render its thumbnail and PDF.

    Raises:
        UnreadableFileError: If `content` is password-protected or damaged.
    """
    parsed_file = _PARSERS[file_type](content)
    thumbnail = b""
    pages = []
    for page in parsed_file.pages:
        thumbnail = thumbnail or _encode_thumbnail(page.render_thumbnail())
        pages.append(_read_page(page, use_ocr=False))
    needs_ocr = any(page.needs_ocr for page in pages)
    return Extraction(
        text=_join_text(pages),
        slips=find_slips(pages, is_text_complete=not needs_ocr),
        page_count=parsed_file.page_count,
        thumbnail=thumbnail,
        viewer_pdf=parsed_file.create_viewer_pdf(),
        needs_ocr=needs_ocr,
        is_truncated=parsed_file.is_truncated,
    )


def recognize_document(content: bytes, file_type: FileType) -> DocumentContent:
    """Read `content` with OCR on each page that needs it.

    The slips start with those of `extract_document`, in the same order.

    Raises:
        UnreadableFileError: If `content` is password-protected or damaged.
        TesseractUnavailableError: If Tesseract or one of its languages is not installed.
    """
    parsed_file = _PARSERS[file_type](content)
    pages = [_read_page(page, use_ocr=page.needs_ocr) for page in parsed_file.pages]
    return DocumentContent(_join_text(pages), find_slips(pages, is_text_complete=True))


def read_document(content: bytes, file_type: FileType) -> Extraction:
    """Run both stages in one call. A worker runs them as separate tasks."""
    extraction = extract_document(content, file_type)
    if not extraction.needs_ocr:
        return extraction
    recognized = recognize_document(content, file_type)
    return replace(extraction, text=recognized.text, slips=recognized.slips)


def _read_page(page: Page, *, use_ocr: bool) -> PageContent:
    codes = find_qr_codes(page.pixels, has_raster_content=page.has_raster_content)
    page_text = page.text_layer
    if use_ocr:
        recognized_text = read_page_image(page.pixels, codes)
        # The text layer is exact, so it stays unless the image holds more.
        if len(recognized_text.text.split()) > len(page_text.text.split()):
            page_text = recognized_text
    return PageContent(page_text, tuple(code.payload for code in codes), page.needs_ocr)


def _join_text(pages: Sequence[PageContent]) -> str:
    return "\n\n".join(page.page_text.text for page in pages).strip()


def _encode_thumbnail(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=80)
    return output.getvalue()
