"""What every format module returns."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass

from PIL import Image

from couvert.extraction.layout import PageText

# An A4 page at 300 dpi.
MAX_PAGE_PIXELS = 2481 * 3508


@dataclass(frozen=True)
class Page:
    """One page. `image` has the mode 1, L or RGB and about `MAX_PAGE_PIXELS` pixels at most."""

    image: Image.Image
    text_layer: PageText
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
