"""Cuts a clean page into blocks of text.

Tesseract's own layout analysis loses table cells and decimal points on pages as sparse as bills.
"""

from collections.abc import Iterator
from dataclasses import dataclass

import cv2
import numpy as np
from cv2.typing import MatLike

from couvert.extraction.imaging.filters import WHITE, apply_morphology, find_outlines

# Sizes are pixels at 200 dpi.
_MAX_WORD_GAP = 31
_MAX_LINE_GAP = 15
_MIN_TEXT_HEIGHT = 8
_MIN_PICTURE_HEIGHT = 200
_MARGIN = 8

_MAX_INK_BRIGHTNESS = 160
_MIN_PICTURE_INK_SHARE = 0.4
# Bounds the time for a photo of something other than a document.
_MAX_BLOCK_COUNT = 600


@dataclass(frozen=True)
class TextBlock:
    """The image of one or more lines, and the position of its top left corner on the page."""

    pixels: MatLike
    left: int
    top: int


def find_text_blocks(page: MatLike, max_line_gap: int = _MAX_LINE_GAP) -> Iterator[TextBlock]:
    """Yield the groups of nearby letters, largest first, without pictures and undecoded codes."""
    ink_mask = cv2.threshold(page, _MAX_INK_BRIGHTNESS, 1, cv2.THRESH_BINARY_INV)[1]
    block_mask = apply_morphology(ink_mask, cv2.MORPH_DILATE, _MAX_WORD_GAP, max_line_gap)
    outlines = sorted(find_outlines(block_mask), key=cv2.contourArea, reverse=True)
    for outline in outlines[:_MAX_BLOCK_COUNT]:
        left, top, width, height = cv2.boundingRect(outline)
        region = np.s_[top : top + height, left : left + width]
        inside = cv2.fillPoly(np.zeros_like(page[region]), [outline], [1], offset=(-left, -top))
        ink_share = cv2.countNonZero(cv2.min(ink_mask[region], inside)) / cv2.countNonZero(inside)
        is_picture = height >= _MIN_PICTURE_HEIGHT and ink_share >= _MIN_PICTURE_INK_SHARE
        if height >= max_line_gap + _MIN_TEXT_HEIGHT and not is_picture:
            pixels = np.pad(np.where(inside, page[region], WHITE), _MARGIN, constant_values=WHITE)
            yield TextBlock(pixels, left - _MARGIN, top - _MARGIN)
