"""Renders the strip of a page around a value, with the value highlighted."""

from contextlib import closing
from io import BytesIO

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_raw
from PIL import Image, ImageChops, ImageDraw

from couvert.extraction.render_process import render_in_child_process
from couvert.extraction.results import Box

EXCERPT_MIME_TYPE = "image/jpeg"
# In pixels. The app shows an excerpt at a third of this size.
EXCERPT_WIDTH, EXCERPT_HEIGHT = 780, 174
_LINE_HEIGHT = 54
_MARGIN = 24
_HIGHLIGHT_PADDING = 8

# Relative to the long edge of the page. A taller box holds several lines, or a heading.
_MAX_LINE_SHARE = 0.018
_MIN_LINE_SHARE = 0.008
_HIGHLIGHT_COLOR = "#FDE9A8"
_MAX_INK_LEVEL = 150


def render_excerpt(content: bytes, page_index: int, box: Box) -> bytes:
    """Return a JPEG of the strip around `box`. It includes the text to the left, if there is room.

    Raises:
        PdfiumError: If `content` is damaged, lacks the page `page_index` or renders too slowly.
    """
    return render_in_child_process(_render_excerpt, content, page_index, box)


def _render_excerpt(content: bytes, page_index: int, box: Box) -> bytes:
    with pdfium.PdfDocument(content) as pdf:
        pdf.init_forms()
        with closing(pdf[page_index]) as page:
            width, height = _get_rendered_size(page, box)
            value_width = round((box.right - box.left) * width)
            value_height = round((box.bottom - box.top) * height)
            context_width = max(0, EXCERPT_WIDTH - value_width - _MARGIN)
            value_top = (EXCERPT_HEIGHT - value_height) // 2
            offset = (context_width - round(box.left * width), value_top - round(box.top * height))
            strip = _render_strip(page, (width, height), offset, context_width + EXCERPT_WIDTH)
    value_bounds = (context_width, value_top, context_width + value_width, value_top + value_height)
    left = max(0, _find_first_ink(strip, context_width) - _MARGIN)
    excerpt = _draw_highlight(strip, value_bounds).crop(
        (left, 0, left + EXCERPT_WIDTH, EXCERPT_HEIGHT)
    )
    output = BytesIO()
    excerpt.save(output, "JPEG", quality=85)
    return output.getvalue()


def _get_rendered_size(page: pdfium.PdfPage, box: Box) -> tuple[int, int]:
    """Return the page's size in pixels at which `box` has the app's text size, or else fits."""
    page_width, page_height = page.get_size()
    box_width, box_height = (
        (box.right - box.left) * page_width,
        (box.bottom - box.top) * page_height,
    )
    long_edge = max(page_width, page_height)
    line_height = min(max(box_height, _MIN_LINE_SHARE * long_edge), _MAX_LINE_SHARE * long_edge)
    scale = 1 / max(
        line_height / _LINE_HEIGHT,
        box_width / (EXCERPT_WIDTH - 2 * _MARGIN),
        box_height / (EXCERPT_HEIGHT - 2 * _MARGIN),
    )
    return max(1, round(page_width * scale)), max(1, round(page_height * scale))


def _render_strip(
    page: pdfium.PdfPage, page_size: tuple[int, int], offset: tuple[int, int], strip_width: int
) -> Image.Image:
    """Render only the strip, with the page's top left corner at `offset`. The rest is white."""
    bitmap = pdfium.PdfBitmap.new_native(strip_width, EXCERPT_HEIGHT, pdfium_raw.FPDFBitmap_BGR)
    with closing(bitmap):
        bitmap.fill_rect((255, 255, 255, 255), 0, 0, strip_width, EXCERPT_HEIGHT)
        arguments = (bitmap, page, *offset, *page_size, 0, pdfium_raw.FPDF_ANNOT)
        pdfium_raw.FPDF_RenderPageBitmap(*arguments)
        if page.formenv:
            pdfium_raw.FPDF_FFLDraw(page.formenv, *arguments)
        strip: Image.Image = bitmap.to_pil().copy()
    return strip


def _find_first_ink(strip: Image.Image, value_left: int) -> int:
    """Return the first printed column to the left of the value, or else `value_left`."""
    context = strip.crop((0, 0, value_left, strip.height)).convert("L")
    ink_bounds = context.point(lambda level: level <= _MAX_INK_LEVEL).getbbox()
    return ink_bounds[0] if ink_bounds else value_left


def _draw_highlight(strip: Image.Image, bounds: tuple[int, int, int, int]) -> Image.Image:
    left, top, right, bottom = bounds
    padding = _HIGHLIGHT_PADDING
    marker = Image.new("RGB", strip.size, "white")
    ImageDraw.Draw(marker).rounded_rectangle(
        (left - padding, top - padding // 2, right + padding, bottom + padding // 2),
        radius=padding,
        fill=_HIGHLIGHT_COLOR,
    )
    return ImageChops.multiply(strip, marker)
