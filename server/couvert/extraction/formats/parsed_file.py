"""What every format module returns."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass

from cv2.typing import MatLike
from PIL import Image

from couvert.extraction.layout import PageText

# An A4 page at 300 dpi.
MAX_PAGE_PIXELS = 2481 * 3508
THUMBNAIL_LONG_EDGE = 500


@dataclass(frozen=True)
class Page:
    """One page.

    Attributes:
        pixels: The page in 8-bit grayscale, with about `MAX_PAGE_PIXELS` pixels at most.
        render_thumbnail: Returns an L or RGB image. Valid only until the next page is read.
    """

    pixels: MatLike
    render_thumbnail: Callable[[], Image.Image]
    text_layer: PageText
    has_raster_content: bool
    needs_ocr: bool


@dataclass(frozen=True)
class ParsedFile:
    """An opened file.

    Attributes:
        pages: At most `MAX_EXTRACTED_PAGES` pages, decoded one at a time. Iterate only once.
        create_viewer_pdf: Returns None if the original is a PDF.
    """

    page_count: int
    is_truncated: bool
    pages: Iterable[Page]
    create_viewer_pdf: Callable[[], bytes | None]
