"""The two stages in which a worker reads a document. Neither is thread-safe."""

from collections.abc import Callable, Sequence
from contextlib import closing
from dataclasses import replace
from io import BytesIO

from PIL import Image

from couvert.extraction.bills.slips import PageContent, find_slips
from couvert.extraction.file_types import FileType
from couvert.extraction.formats.clean_pdf import CleanPdf
from couvert.extraction.formats.image import parse_image
from couvert.extraction.formats.mail_body import parse_mail_body
from couvert.extraction.formats.parsed_file import Page, ParsedFile
from couvert.extraction.formats.pdf import parse_pdf
from couvert.extraction.formats.plain_text import parse_plain_text
from couvert.extraction.formats.spreadsheet import parse_spreadsheet
from couvert.extraction.formats.word import parse_word_document
from couvert.extraction.imaging.qr_decoding import QrCode
from couvert.extraction.imaging.qr_search import find_qr_codes
from couvert.extraction.layout import PageText
from couvert.extraction.page_recognition import get_max_image_bytes, recognize_page
from couvert.extraction.results import Extraction, Recognition, Renditions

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
        pages.append(_describe_page(page, page.text_layer, _find_codes(page)))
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


def recognize_document(
    content: bytes, file_type: FileType, *, keeps_orientation: bool = False
) -> Recognition:
    """Read `content` with OCR on each page that needs it, and render its scans as clean pages.

    The slips start with those of `extract_document`, in the same order. With `keeps_orientation`,
    no page is shown turned, since a user has chosen its orientation.

    Raises:
        UnreadableFileError: If `content` is password-protected or damaged.
        TesseractUnavailableError: If Tesseract or one of its languages is not installed.
    """
    parsed_file = _PARSERS[file_type](content)
    max_image_bytes = get_max_image_bytes(parsed_file.page_count)
    thumbnail = b""
    pages = []
    renditions = None
    with closing(CleanPdf(parsed_file.page_count)) as clean_pdf:
        for page_index, page in enumerate(parsed_file.pages):
            codes = _find_codes(page)
            result = recognize_page(page, codes, max_image_bytes, keeps_orientation)
            if result.clean_jpeg:
                clean_pdf.add_page(page_index, result.clean_jpeg, result.page_text)
            thumbnail = thumbnail or _encode_thumbnail(result.render_thumbnail())
            pages.append(_describe_page(page, result.page_text, codes))
        if clean_pdf.page_indexes:
            viewer_pdf = clean_pdf.save(lambda: parsed_file.create_viewer_pdf() or content)
            renditions = Renditions(thumbnail, viewer_pdf)
    return Recognition(_join_text(pages), find_slips(pages, is_text_complete=True), renditions)


def read_document(content: bytes, file_type: FileType) -> Extraction:
    """Run both stages in one call. A worker runs them as separate tasks."""
    extraction = extract_document(content, file_type)
    if not extraction.needs_ocr:
        return extraction
    recognized = recognize_document(content, file_type)
    renditions = recognized.renditions or extraction
    return replace(
        extraction,
        text=recognized.text,
        slips=recognized.slips,
        details=recognized.details,
        thumbnail=renditions.thumbnail,
        viewer_pdf=renditions.viewer_pdf,
    )


def _find_codes(page: Page) -> list[QrCode]:
    return find_qr_codes(page.pixels, has_raster_content=page.has_raster_content)


def _describe_page(page: Page, page_text: PageText, codes: Sequence[QrCode]) -> PageContent:
    return PageContent(page_text, tuple(code.payload for code in codes), page.needs_ocr)


def _join_text(pages: Sequence[PageContent]) -> str:
    return "\n\n".join(page.page_text.text for page in pages).strip()


def _encode_thumbnail(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=80)
    return output.getvalue()
