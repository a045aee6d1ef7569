"""Runs OCR on one page, and decides whether the viewer shows a clean page in its place."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from io import BytesIO

import numpy as np
from PIL import Image

from couvert.extraction.formats.parsed_file import Page, create_thumbnail, scale_size
from couvert.extraction.imaging.ocr import read_page_image
from couvert.extraction.imaging.qr_decoding import QrCode
from couvert.extraction.imaging.qr_search import find_qr_codes
from couvert.extraction.layout import PageText
from couvert.extraction.limits import MAX_EXTRACTED_PAGES

# Leaves 50 kB of a page's 500 kB for its text layer.
_MAX_IMAGE_BYTES = 450_000
# Bounds the worker's memory. Beyond 133 pages, each gets an equal share.
_MAX_TOTAL_IMAGE_BYTES = 60_000_000
_JPEG_QUALITIES = (75, 55, 35)
_SHRINK_FACTOR = 0.8


@dataclass(frozen=True)
class RecognizedPage:
    """A page after OCR. `clean_jpeg` is None if the viewer keeps the page as it is."""

    page_text: PageText
    render_thumbnail: Callable[[], Image.Image]
    clean_jpeg: bytes | None = None


def get_max_image_bytes(page_count: int) -> int:
    """Return the size limit of each clean page's image in a document of `page_count` pages."""
    share = _MAX_TOTAL_IMAGE_BYTES // max(1, min(page_count, MAX_EXTRACTED_PAGES))
    return min(_MAX_IMAGE_BYTES, share)


def recognize_page(
    page: Page, codes: Sequence[QrCode], max_image_bytes: int, keeps_orientation: bool
) -> RecognizedPage:
    """Read `page` with OCR if it needs it. A clean page on which `codes` are lost is discarded."""
    if not page.needs_ocr:
        return RecognizedPage(page.text_layer, page.render_thumbnail)
    reading = read_page_image(page.render_scan() if page.render_scan else page.pixels, codes)
    # The text layer is exact, so it stays unless the image holds more.
    if len(page.text_layer.words) >= max(1, len(reading.page_text.words)):
        return RecognizedPage(page.text_layer, page.render_thumbnail)

    if page.render_scan and reading.clean_image is not None:
        image = Image.fromarray(reading.clean_image)
        jpeg = _encode_jpeg(image, max_image_bytes)
        if not codes or _has_codes(jpeg, codes):
            turns = reading.quarter_turns if keeps_orientation else 0
            return RecognizedPage(
                _set_quarter_turns(reading.page_text, turns),
                lambda: create_thumbnail(image).rotate(-90 * turns, expand=True),
                jpeg,
            )
    page_text = _set_quarter_turns(reading.page_text, reading.quarter_turns)
    return RecognizedPage(page_text, page.render_thumbnail)


def _set_quarter_turns(page_text: PageText, quarter_turns: int) -> PageText:
    width, height = page_text.width, page_text.height
    return PageText(
        page_text.text, page_text.words, width=width, height=height, quarter_turns=quarter_turns
    )


def _encode_jpeg(image: Image.Image, max_bytes: int) -> bytes:
    """Return `image` in the best quality, and failing that the largest size, within `max_bytes`."""
    while True:
        for quality in _JPEG_QUALITIES:
            output = BytesIO()
            image.save(output, "JPEG", quality=quality, optimize=True)
            if output.tell() <= max_bytes:
                return output.getvalue()
        image = image.resize(scale_size(image.size, _SHRINK_FACTOR))


def _has_codes(jpeg: bytes, codes: Sequence[QrCode]) -> bool:
    pixels = np.asarray(Image.open(BytesIO(jpeg)).convert("L"))
    return {code.payload for code in codes} <= {code.payload for code in find_qr_codes(pixels)}
