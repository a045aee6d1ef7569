"""Reads a logo or a footer that is an image on a page with a text layer."""

from collections.abc import Sequence
from dataclasses import replace

import numpy as np
from cv2.typing import MatLike

from couvert.extraction.formats.parsed_file import Page
from couvert.extraction.imaging.ocr import read_image_text
from couvert.extraction.layout import PageText, TextBox
from couvert.extraction.results import DocumentContent
from couvert.extraction.tokens.page import TokenPage
from couvert.extraction.tokens.spans import AmountToken, IbanToken

# Fractions of the page's height. Pictures between the two are illustrations.
_HEAD_END = 0.2
_FOOTER_START = 0.85
_WHITE = 255
_MASK_MARGIN_PIXELS = 2


def lacks_margin_text(content: DocumentContent, pages: Sequence[TokenPage]) -> bool:
    """Return whether the sender, or the IBAN of a bill, was not found in `pages`."""
    if content.details.sender_name is None:
        return True
    if content.slips:
        return False
    page = pages[0]
    has_amount, has_iban = bool(page.get_tokens(AmountToken)), bool(page.get_tokens(IbanToken))
    return bool(page.find("categories.bill_titles")) and has_amount and not has_iban


def add_margin_text(page: Page) -> PageText:
    """Return the text layer of `page` with the words that OCR finds above and below it."""
    layer = page.text_layer
    if page.render_for_ocr is None or not layer.words:
        return layer
    pixels = np.rot90(page.render_for_ocr(), layer.quarter_turns).copy()
    scale = len(pixels) / layer.height
    _erase_text_and_illustrations(pixels, layer, scale)
    image_text = read_image_text(pixels)
    return PageText(
        f"{layer.text}\n{image_text.text}".rstrip(),
        [*layer.words, *(_scale_box(word, 1 / scale) for word in image_text.words)],
        width=layer.width,
        height=layer.height,
        quarter_turns=layer.quarter_turns,
    )


def _erase_text_and_illustrations(pixels: MatLike, layer: PageText, scale: float) -> None:
    for cell in (_scale_box(cell, scale) for cell in layer.cells):
        top, left = (max(0, int(edge) - _MASK_MARGIN_PIXELS) for edge in (cell.top, cell.left))
        bottom, right = (
            max(0, int(edge) + _MASK_MARGIN_PIXELS) for edge in (cell.bottom, cell.right)
        )
        pixels[top:bottom, left:right] = _WHITE
    # The footer of a short page can directly follow its text.
    text_end = min(layer.cells[-1].bottom * scale, _FOOTER_START * len(pixels))
    pixels[int(_HEAD_END * len(pixels)) : max(0, int(text_end))] = _WHITE


def _scale_box(box: TextBox, scale: float) -> TextBox:
    return replace(
        box,
        left=box.left * scale,
        top=box.top * scale,
        right=box.right * scale,
        bottom=box.bottom * scale,
        font_size=box.font_size * scale,
    )
