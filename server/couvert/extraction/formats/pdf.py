"""PDF files."""

import math
from collections.abc import Iterable, Iterator
from contextlib import closing, suppress
from dataclasses import replace
from functools import partial
from io import BytesIO
from itertools import chain

import numpy as np
import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_raw
from cv2.typing import MatLike
from PIL import Image

from couvert.extraction import limits
from couvert.extraction.e_invoices.embedded import find_e_invoice
from couvert.extraction.errors import FailureCause, UnreadableFileError
from couvert.extraction.formats.parsed_file import (
    THUMBNAIL_LONG_EDGE,
    Page,
    ParsedFile,
    get_max_scale,
)
from couvert.extraction.formats.pdf_text_layer import is_garbled, read_text_layer
from couvert.extraction.layout import PageText

_TEXT_PAGE_SCALE = 150 / 72
_MARGIN_IMAGE_SCALE = 250 / 72
_MIN_SCAN_PIXELS = 1653 * 2339  # An A4 page at 200 dpi.

_MAX_STAMP_LENGTH = 400
_MAX_PAGE_NUMBER_LENGTH = 50
_MIN_SCAN_COVERAGE = 0.25
_MIN_STAMPED_SCAN_COVERAGE = 0.8
_MIN_CLIPPING_COVERAGE = 0.05
_MIN_OUTLINED_TEXT_SEGMENTS = 1000
_PASSWORD_ERROR_CODES = (pdfium_raw.FPDF_ERR_PASSWORD, pdfium_raw.FPDF_ERR_SECURITY)


def parse_pdf(content: bytes, *, is_rendition: bool = False) -> ParsedFile:
    """Open the PDF `content`. The text layer of a rendition is never treated as garbled.

    Raises:
        UnreadableFileError: If it needs a password or is damaged. Iterating the pages raises too.
    """
    try:
        document = pdfium.PdfDocument(content)
        document.init_forms()
    except pdfium.PdfiumError as error:
        if error.err_code in _PASSWORD_ERROR_CODES:
            raise UnreadableFileError(FailureCause.PASSWORD_PROTECTED) from error
        raise UnreadableFileError(FailureCause.DAMAGED) from error
    e_invoice = find_e_invoice(document)
    # A portfolio is a cover page with embedded PDFs, which the phone's viewer would not show.
    if len(document) == 1 and (attachments := _find_pdf_attachments(document)):
        with suppress(pdfium.PdfiumError):  # With an unreadable attachment, only the cover is read.
            contents = chain([content], (bytes(file.get_data()) for file in attachments))
            return replace(parse_pdfs(contents), e_invoice=e_invoice)
    return ParsedFile(
        page_count=len(document),
        is_truncated=len(document) > limits.MAX_EXTRACTED_PAGES,
        pages=_iterate_pages(document, is_rendition),
        create_viewer_pdf=lambda: None,
        e_invoice=e_invoice,
    )


def parse_pdfs(contents: Iterable[bytes], *, is_rendition: bool = False) -> ParsedFile:
    """Open the PDFs `contents` as one file, which is also its viewer PDF."""
    pdf, is_truncated = merge_pdfs(contents)
    parsed_file = parse_pdf(pdf, is_rendition=is_rendition)
    return replace(parsed_file, is_truncated=is_truncated, create_viewer_pdf=lambda: pdf)


def merge_pdfs(contents: Iterable[bytes]) -> tuple[bytes, bool]:
    """Return the first `MAX_EXTRACTED_PAGES` pages of `contents`, and whether there are more."""
    is_truncated = False
    with closing(pdfium.PdfDocument.new()) as merged:
        for content in contents:
            with closing(pdfium.PdfDocument(content)) as document:
                merged.import_pages(document)
            is_truncated = len(merged) > limits.MAX_EXTRACTED_PAGES
            if is_truncated:
                break
        while len(merged) > limits.MAX_EXTRACTED_PAGES:
            merged.del_page(limits.MAX_EXTRACTED_PAGES)
        output = BytesIO()
        merged.save(output)
    return output.getvalue(), is_truncated


def _find_pdf_attachments(document: pdfium.PdfDocument) -> list[pdfium.PdfAttachment]:
    attachments = []
    for index in range(document.count_attachments()):
        with suppress(pdfium.PdfiumError, UnicodeDecodeError):  # A malformed entry or name.
            attachment = document.get_attachment(index)
            if attachment.get_name().lower().endswith(".pdf"):
                attachments.append(attachment)
    return attachments


def _iterate_pages(document: pdfium.PdfDocument, is_rendition: bool) -> Iterator[Page]:
    with closing(document):
        for page_index in range(min(len(document), limits.MAX_EXTRACTED_PAGES)):
            try:
                with closing(_load_flattened_page(document, page_index)) as page:
                    yield _read_page(page, is_rendition)
            except pdfium.PdfiumError as error:
                raise UnreadableFileError(FailureCause.DAMAGED) from error


def _load_flattened_page(document: pdfium.PdfDocument, page_index: int) -> pdfium.PdfPage:
    """Load a page with its form values and annotations merged into the text layer."""
    page = document[page_index]
    # Flattening also succeeds on an empty list of annotations, and the page would load twice.
    if pdfium_raw.FPDFPage_GetAnnotCount(page) == 0:
        return page
    result = pdfium_raw.FPDFPage_Flatten(page, pdfium_raw.FLAT_NORMALDISPLAY)
    if result != pdfium_raw.FLATTEN_SUCCESS:
        return page
    page.close()
    return document[page_index]


def _read_page(page: pdfium.PdfPage, is_rendition: bool) -> Page:
    text_layer = read_text_layer(page)
    images = _list_images(page)
    is_scan = False
    if not is_rendition and is_garbled(text_layer.text):
        text_layer, needs_ocr = PageText(), True
    else:
        needs_ocr = _has_text_in_graphics(page, images, len(text_layer.text))
        is_scan = needs_ocr and not is_rendition and _is_one_picture(page, images, text_layer)

    scale = _get_scan_scale(page, images) if needs_ocr else _TEXT_PAGE_SCALE
    scale = min(scale, get_max_scale(*page.get_size()))
    pixels = page.render(scale=scale, grayscale=True).to_numpy()
    return Page(
        pixels=pixels,
        render_thumbnail=partial(_render_thumbnail, page),
        text_layer=text_layer,
        has_raster_content=bool(images),
        needs_ocr=needs_ocr,
        render_scan=partial(_render_scan, page, scale) if is_scan else None,
        render_for_ocr=None if needs_ocr else partial(_render_for_ocr, page),
    )


def _list_images(page: pdfium.PdfPage) -> list[pdfium.PdfImage]:
    """`get_objects` wraps every object, which is slow for a QR code of a thousand paths."""
    count = pdfium_raw.FPDFPage_CountObjects(page)
    objects = [pdfium_raw.FPDFPage_GetObject(page.raw, index) for index in range(count)]
    while objects:
        page_object = objects.pop()
        object_type = pdfium_raw.FPDFPageObj_GetType(page_object)
        if object_type == pdfium_raw.FPDF_PAGEOBJ_IMAGE:
            return list(page.get_objects(filter=[pdfium_raw.FPDF_PAGEOBJ_IMAGE]))
        if object_type == pdfium_raw.FPDF_PAGEOBJ_FORM:
            indexes = range(pdfium_raw.FPDFFormObj_CountObjects(page_object))
            objects += [pdfium_raw.FPDFFormObj_GetObject(page_object, index) for index in indexes]
    return []


def _render_for_ocr(page: pdfium.PdfPage) -> MatLike:
    scale = min(_MARGIN_IMAGE_SCALE, get_max_scale(*page.get_size()))
    pixels: MatLike = page.render(scale=scale, grayscale=True).to_numpy()
    return pixels


def _is_one_picture(
    page: pdfium.PdfPage, images: list[pdfium.PdfImage], text_layer: PageText
) -> bool:
    """Return whether `page` is a scan, with at most a stamp, and not an illustrated page."""
    min_coverage = _MIN_STAMPED_SCAN_COVERAGE if text_layer.words else _MIN_SCAN_COVERAGE
    return _get_coverage(page, images) >= min_coverage


def _render_scan(page: pdfium.PdfPage, scale: float) -> MatLike:
    pixels: MatLike = page.render(scale=scale, rev_byteorder=True).to_numpy()[..., :3]
    is_gray = not np.diff(pixels[::4, ::4]).any()
    return np.ascontiguousarray(pixels[..., 0] if is_gray else pixels)


def _get_scan_scale(page: pdfium.PdfPage, images: list[pdfium.PdfImage]) -> float:
    """Return the scale that keeps the resolution of `images`, whatever size `page` declares."""
    pixel_count = sum(math.prod(image.get_px_size()) for image in images)
    return math.sqrt(max(pixel_count, _MIN_SCAN_PIXELS) / math.prod(page.get_size()))


def _render_thumbnail(page: pdfium.PdfPage) -> Image.Image:
    thumbnail: Image.Image = page.render(scale=THUMBNAIL_LONG_EDGE / max(page.get_size())).to_pil()
    return thumbnail


def _has_text_in_graphics(
    page: pdfium.PdfPage, images: list[pdfium.PdfImage], text_length: int
) -> bool:
    """Return whether `page` has little text beside a large image or outlined glyphs."""
    if text_length > _MAX_STAMP_LENGTH:
        return False
    coverage = _get_coverage(page, images)
    if text_length > _MAX_PAGE_NUMBER_LENGTH:
        return coverage >= _MIN_SCAN_COVERAGE
    paths = page.get_objects(filter=[pdfium_raw.FPDF_PAGEOBJ_PATH])
    segment_count: int = sum(map(pdfium_raw.FPDFPath_CountSegments, paths))
    return coverage >= _MIN_CLIPPING_COVERAGE or segment_count >= _MIN_OUTLINED_TEXT_SEGMENTS


def _get_coverage(page: pdfium.PdfPage, images: list[pdfium.PdfImage]) -> float:
    return sum(map(_get_area_on_page, images)) / float(math.prod(page.get_size()))


def _get_area_on_page(image: pdfium.PdfImage) -> float:
    bounds = image.get_bounds()
    container = image.container
    while container:
        bounds = container.get_matrix().on_rect(*bounds)
        container = container.container
    left, bottom, right, top = bounds
    return float((right - left) * (top - bottom))
