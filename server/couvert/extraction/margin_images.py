"""Reads a logo or a footer that a text layer lacks: an image, or vector outlines."""

from collections.abc import Sequence
from dataclasses import replace

import cv2
import numpy as np
from cv2.typing import MatLike

from couvert.extraction.details.names import read_name
from couvert.extraction.formats.parsed_file import Page
from couvert.extraction.imaging.ocr import read_image_text
from couvert.extraction.layout import PageText, TextBox
from couvert.extraction.results import DocumentContent
from couvert.extraction.tokens.page import TokenPage, tokenize_text
from couvert.extraction.tokens.spans import AmountToken, IbanToken

# Fractions of the page's height. Pictures between the two are illustrations.
_HEAD_END = 0.2
_FOOTER_START = 0.85
_WHITE = 255
_MASK_MARGIN_PIXELS = 2
# A row of pixels through a word crosses many edges. One through a rule or a frame crosses few.
_MIN_EDGE_CONTRAST = 30
_MIN_EDGES_IN_ROW = 12
_MIN_LETTERING_ROW_COUNT = 5


def needs_margin_ocr(page: Page, content: DocumentContent, pages: Sequence[TokenPage]) -> bool:
    """Return whether OCR of the first `page` could add a value that `content` lacks."""
    return _lacks_margin_text(content, pages) and _may_have_margin_text(page)


def _lacks_margin_text(content: DocumentContent, pages: Sequence[TokenPage]) -> bool:
    """Return whether the sender, or the IBAN of a bill, was not found in `pages`."""
    if content.details.sender_name is None:
        return True
    if content.slips:
        return False
    if _is_department(content.details.sender_name):
        return True
    page = pages[0]
    has_amount, has_iban = bool(page.get_tokens(AmountToken)), bool(page.get_tokens(IbanToken))
    return bool(page.find("categories.bill_titles")) and has_amount and not has_iban


def _is_department(sender_name: str) -> bool:
    name = read_name(tokenize_text(sender_name).sentences[0])
    return name is not None and name.is_generic


def _may_have_margin_text(page: Page) -> bool:
    """Return whether `page` has images, or marks like letters in its head or footer."""
    if page.render_for_ocr is None or not page.text_layer.words:
        return False
    if page.has_raster_content:
        return True
    margins = _isolate_margins(page.pixels, page.text_layer)
    is_edge = cv2.absdiff(margins[:, 1:], margins[:, :-1]) >= _MIN_EDGE_CONTRAST
    edge_counts = np.count_nonzero(is_edge, axis=1)
    return bool(np.count_nonzero(edge_counts >= _MIN_EDGES_IN_ROW) >= _MIN_LETTERING_ROW_COUNT)


def add_margin_text(page: Page) -> PageText:
    """Return the text layer of `page` with the words that OCR finds above and below it."""
    layer = page.text_layer
    if page.render_for_ocr is None or not _may_have_margin_text(page):
        return layer
    pixels = _isolate_margins(page.render_for_ocr(), layer)
    scale = len(pixels) / layer.height
    image_text = read_image_text(pixels)
    return PageText(
        f"{layer.text}\n{image_text.text}".rstrip(),
        [*layer.words, *(_scale_box(word, 1 / scale) for word in image_text.words)],
        width=layer.width,
        height=layer.height,
        quarter_turns=layer.quarter_turns,
    )


def _isolate_margins(page_pixels: MatLike, layer: PageText) -> MatLike:
    """Return an upright copy of `page_pixels` without the text of `layer` and its illustrations."""
    pixels = np.rot90(page_pixels, layer.quarter_turns).copy()
    scale = len(pixels) / layer.height
    for cell in (_scale_box(cell, scale) for cell in layer.cells):
        top, left = (max(0, int(edge) - _MASK_MARGIN_PIXELS) for edge in (cell.top, cell.left))
        bottom, right = (
            max(0, int(edge) + _MASK_MARGIN_PIXELS) for edge in (cell.bottom, cell.right)
        )
        pixels[top:bottom, left:right] = _WHITE
    # The footer of a short page can directly follow its text.
    text_end = min(layer.cells[-1].bottom * scale, _FOOTER_START * len(pixels))
    pixels[int(_HEAD_END * len(pixels)) : max(0, int(text_end))] = _WHITE
    return pixels


def _scale_box(box: TextBox, scale: float) -> TextBox:
    return replace(
        box,
        left=box.left * scale,
        top=box.top * scale,
        right=box.right * scale,
        bottom=box.bottom * scale,
        font_size=box.font_size * scale,
    )
