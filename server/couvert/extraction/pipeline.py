"""The two stages in which a worker reads a document. Neither is thread-safe."""

from collections.abc import Callable, Sequence
from contextlib import closing
from dataclasses import replace
from io import BytesIO

from PIL import Image

from couvert.extraction.bills.slips import PageContent, find_rejection, find_slips
from couvert.extraction.details.reading import read_details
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
from couvert.extraction.margin_images import add_margin_text, needs_margin_ocr
from couvert.extraction.page_recognition import get_max_image_bytes, recognize_page
from couvert.extraction.results import DocumentContent, Extraction, Recognition, Renditions
from couvert.extraction.tokens.page import TokenPage, tokenize_pages
from couvert.extraction.yield_points import add_yield_points, call_at_yield_points

# Before the first stage, the length of a waiting document is unknown. It can have 500 pages.
_MAX_UNINTERRUPTED_PAGE_COUNT = 10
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
    if parsed_file.page_count > _MAX_UNINTERRUPTED_PAGE_COUNT:
        return _extract_pages(parsed_file)
    with call_at_yield_points(lambda: None):
        return _extract_pages(parsed_file)


def _extract_pages(parsed_file: ParsedFile) -> Extraction:
    thumbnail = b""
    pages: list[PageContent] = []
    first_page = None
    for page in add_yield_points(parsed_file.pages):
        first_page = first_page or page
        thumbnail = thumbnail or _encode_thumbnail(page.render_thumbnail())
        pages.append(_describe_page(page, page.text_layer, _find_codes(page)))
    needs_ocr = any(page.needs_ocr for page in pages)
    token_pages = tokenize_pages([page.page_text for page in pages])
    result = _read_content(parsed_file, pages, token_pages, is_text_complete=not needs_ocr)
    if first_page and not needs_ocr and needs_margin_ocr(first_page, result, token_pages):
        needs_ocr = True
        result = _read_content(parsed_file, pages, token_pages, is_text_complete=False)
    return Extraction(
        text=result.text,
        slips=result.slips,
        details=result.details,
        rejection=result.rejection,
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
        for page_index, page in enumerate(add_yield_points(parsed_file.pages)):
            codes = _find_codes(page)
            result = recognize_page(page, codes, max_image_bytes, keeps_orientation)
            if result.clean_jpeg:
                clean_pdf.add_page(page_index, result.clean_jpeg, result.page_text)
            thumbnail = thumbnail or _encode_thumbnail(result.render_thumbnail())
            has_margins = page_index == 0 and page.render_for_ocr
            page_text = add_margin_text(page) if has_margins else result.page_text
            pages.append(_describe_page(page, page_text, codes))
        if clean_pdf.page_indexes:
            viewer_pdf = clean_pdf.save(lambda: parsed_file.create_viewer_pdf() or content)
            renditions = Renditions(thumbnail, viewer_pdf)
    token_pages = tokenize_pages([page.page_text for page in pages])
    recognized = _read_content(parsed_file, pages, token_pages, is_text_complete=True)
    return Recognition(
        recognized.text,
        recognized.slips,
        renditions,
        details=recognized.details,
        rejection=recognized.rejection,
    )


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
        rejection=recognized.rejection,
        thumbnail=renditions.thumbnail,
        viewer_pdf=renditions.viewer_pdf,
    )


def _find_codes(page: Page) -> list[QrCode]:
    return find_qr_codes(page.pixels, has_raster_content=page.has_raster_content)


def _describe_page(page: Page, page_text: PageText, codes: Sequence[QrCode]) -> PageContent:
    return PageContent(page_text, tuple(code.payload for code in codes), page.needs_ocr)


def _read_content(
    parsed_file: ParsedFile,
    pages: Sequence[PageContent],
    token_pages: Sequence[TokenPage],
    *,
    is_text_complete: bool,
) -> DocumentContent:
    slips = find_slips(
        pages, token_pages, is_text_complete=is_text_complete, e_invoice=parsed_file.e_invoice
    )
    # The text layer of a page that waits for OCR is at most a stamp.
    awaits_ocr = not is_text_complete and any(page.needs_ocr for page in pages[:1])
    is_rejected = is_text_complete and not slips
    return DocumentContent(
        rejection=find_rejection(token_pages, parsed_file.e_invoice) if is_rejected else None,
        text="\n\n".join(page.page_text.text for page in pages).strip(),
        slips=slips,
        details=read_details([] if awaits_ocr else token_pages, slips),
    )


def _encode_thumbnail(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=80)
    return output.getvalue()
