"""JPG, PNG, HEIC and TIFF files."""

import math
from collections.abc import Iterator
from contextlib import contextmanager
from functools import lru_cache
from io import BytesIO

import numpy as np
from PIL import Image, ImageOps, TiffImagePlugin

from couvert.extraction import limits
from couvert.extraction.errors import FailureCause, UnreadableFileError
from couvert.extraction.file_types import IMAGE_DECODE_ERRORS, open_image
from couvert.extraction.formats.large_images import shrink_large_frame
from couvert.extraction.formats.parsed_file import (
    Page,
    ParsedFile,
    create_thumbnail,
    get_max_scale,
    scale_size,
)
from couvert.extraction.formats.pdf import merge_pdfs
from couvert.extraction.layout import PageText

_A4_WIDTH_INCHES = 8.27
_MAX_PDF_PAGE_INCHES = 200


def parse_image(content: bytes) -> ParsedFile:
    """Open the image `content`. Only a TIFF has several pages; other extra frames are previews.

    Raises:
        UnreadableFileError: If it is damaged. Iterating the pages raises too.
    """
    with _report_damage():
        image = open_image(content)
        page_count = image.n_frames if isinstance(image, TiffImagePlugin.TiffImageFile) else 1
    page_indexes = range(min(page_count, limits.MAX_EXTRACTED_PAGES))

    @lru_cache(maxsize=1)
    def decode_page(page_index: int) -> Image.Image:
        with _report_damage():
            if page_count > 1:
                image.seek(page_index)
            return decode_frame(shrink_large_frame(image, content))

    return ParsedFile(
        page_count=page_count,
        is_truncated=page_count > limits.MAX_EXTRACTED_PAGES,
        pages=(_create_page(decode_page(index)) for index in page_indexes),
        create_viewer_pdf=lambda: merge_pdfs(map(_encode_pdf, map(decode_page, page_indexes)))[0],
    )


def decode_frame(image: Image.Image) -> Image.Image:
    """Return the current frame upright, opaque, in mode 1, L or RGB and of a bounded size."""
    image.draft(None, _get_page_size(image))
    ImageOps.exif_transpose(image, in_place=True)
    size = _get_page_size(image)
    if image.mode.startswith("I;16"):
        # `convert` clips 16-bit samples instead of scaling them.
        image = Image.fromarray((np.asarray(image) >> 8).astype(np.uint8))
    if image.has_transparency_data:
        image = image if image.mode == "RGBA" else image.convert("RGBA")
    elif image.mode == "1" and image.size != size:
        image = image.convert("L")
    elif image.mode not in ("1", "L", "RGB"):
        image = image.convert("RGB")
    image = image.resize(size, Image.Resampling.HAMMING)
    if image.mode != "RGBA":
        return image
    return Image.alpha_composite(Image.new("RGBA", image.size, "white"), image).convert("RGB")


def _get_page_size(image: Image.Image) -> tuple[int, int]:
    """Return the size of `image` within `MAX_PAGE_PIXELS`, with square pixels."""
    x_dpi, y_dpi = image.info.get("dpi", (1, 1))
    # A standard fax has half the resolution vertically.
    height = image.height * (2 if math.isclose(x_dpi, 2 * y_dpi, rel_tol=0.1) and x_dpi else 1)
    return scale_size((image.width, height), get_max_scale(image.width, height))


def _create_page(image: Image.Image) -> Page:
    grayscale = image.convert("L")
    picture = image if image.mode == "RGB" else grayscale
    return Page(
        pixels=np.asarray(grayscale),
        render_thumbnail=lambda: create_thumbnail(picture),
        text_layer=PageText(),
        has_raster_content=True,
        needs_ocr=True,
        render_scan=lambda: np.asarray(picture),
    )


def _encode_pdf(image: Image.Image) -> bytes:
    output = BytesIO()
    resolution = max(min(image.size) / _A4_WIDTH_INCHES, max(image.size) / _MAX_PDF_PAGE_INCHES)
    image.save(output, "PDF", resolution=resolution)
    return output.getvalue()


@contextmanager
def _report_damage() -> Iterator[None]:
    try:
        yield
    except IMAGE_DECODE_ERRORS as error:
        raise UnreadableFileError(FailureCause.DAMAGED) from error
