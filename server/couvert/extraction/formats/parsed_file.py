"""What every format module returns."""

import math
from collections.abc import Callable, Iterable
from dataclasses import dataclass

from cv2.typing import MatLike
from PIL import Image

from couvert.extraction.e_invoices.parser import EInvoice
from couvert.extraction.layout import PageText

# An A4 page at 300 dpi.
MAX_PAGE_PIXELS = 2481 * 3508
THUMBNAIL_LONG_EDGE = 500
# OpenCV warps images of up to 32,767 pixels a side, and OCR can double the size.
_MAX_PAGE_LONG_EDGE = 16_000


def get_max_scale(width: float, height: float) -> float:
    """Return the largest scale at which a page of `width` by `height` may be rasterised."""
    area_scale = math.sqrt(MAX_PAGE_PIXELS / (width * height))
    return min(area_scale, _MAX_PAGE_LONG_EDGE / max(width, height))


def scale_size(size: tuple[int, int], scale: float) -> tuple[int, int]:
    """Return `size` reduced by `scale`: never enlarged, and at least one pixel a side."""
    width, height = (max(1, round(length * min(1, scale))) for length in size)
    return width, height


def create_thumbnail(image: Image.Image) -> Image.Image:
    size = scale_size(image.size, THUMBNAIL_LONG_EDGE / max(image.size))
    return image.resize(size, reducing_gap=2)


@dataclass(frozen=True)
class Page:
    """One page.

    Attributes:
        pixels: The page in 8-bit grayscale, with about `MAX_PAGE_PIXELS` pixels at most.
        render_thumbnail: Returns an L or RGB image. Valid only until the next page is read.
        render_scan: Returns `pixels` in RGB if they have colour, and is valid as long. None unless
            the page is one picture, which a clean page may replace.
        render_for_ocr: Returns `pixels` at a resolution for OCR, and is valid as long. None unless
            the page is a PDF page with a usable text layer.
    """

    pixels: MatLike
    render_thumbnail: Callable[[], Image.Image]
    text_layer: PageText
    has_raster_content: bool
    needs_ocr: bool
    render_scan: Callable[[], MatLike] | None = None
    render_for_ocr: Callable[[], MatLike] | None = None


@dataclass(frozen=True)
class ParsedFile:
    """An opened file.

    Attributes:
        pages: At most `MAX_EXTRACTED_PAGES` pages, decoded one at a time. Iterate only once.
        create_viewer_pdf: Returns None if the viewer shows the original.
    """

    page_count: int
    is_truncated: bool
    pages: Iterable[Page]
    create_viewer_pdf: Callable[[], bytes | None]
    e_invoice: EInvoice | None = None
