"""Reads the text of a scanned or photographed page in any orientation."""

import statistics
from collections.abc import Sequence

import cv2
import numpy as np
from cv2.typing import MatLike

from couvert.extraction.imaging.filters import (
    WHITE,
    apply_morphology,
    create_dark_mask,
    find_outlines,
)
from couvert.extraction.imaging.page_cleanup import clean_page, erase_rules
from couvert.extraction.imaging.page_geometry import remove_skew
from couvert.extraction.imaging.qr_decoding import QrCode
from couvert.extraction.imaging.tesseract import measure_line_confidence, recognize_text
from couvert.extraction.layout import PageText

# Sizes are pixels at 200 dpi.
_MAX_WORD_GAP = 15
_LINE_HEIGHTS = range(10, 120)
_MIN_LINE_ASPECT_RATIO = 4
_SAMPLE_ASPECT_RATIO = 10
_SAMPLE_LINE_COUNT = 3
_UPRIGHT_CONFIDENCE = 75


def read_page_image(page: MatLike, codes: Sequence[QrCode]) -> PageText:
    """Return the text of the grayscale `page`, whose decoded QR codes are `codes`."""
    likely_turns = codes[-1].quarter_turns if codes else 0
    return recognize_text(_turn_upright(clean_page(page, codes), likely_turns))


def _turn_upright(page: MatLike, likely_turns: int) -> MatLike:
    """Return `page` in the orientation in which a few sample lines are most legible.

    The samples cost a fraction of Tesseract's orientation detection or of a misoriented pass.
    """
    candidates = []
    for extra_turns in (0, 2, 1, 3):
        turned_page = np.ascontiguousarray(np.rot90(page, likely_turns + extra_turns))
        candidate = erase_rules(remove_skew(turned_page))
        confidences = [measure_line_confidence(line) for line in _crop_sample_lines(candidate)]
        confidence = statistics.fmean(confidences or [0])
        if confidence >= _UPRIGHT_CONFIDENCE:
            return candidate
        candidates.append((confidence, candidate))
    return max(candidates, key=lambda entry: entry[0])[1]


def _crop_sample_lines(page: MatLike) -> list[MatLike]:
    """Return the beginnings of the longest horizontal text lines of `page`."""
    line_mask = apply_morphology(create_dark_mask(page), cv2.MORPH_CLOSE, _MAX_WORD_GAP, 1)
    boxes = sorted(map(cv2.boundingRect, find_outlines(line_mask)), key=lambda box: -box[2])
    lines = [
        page[top : top + height, left : left + min(width, _SAMPLE_ASPECT_RATIO * height)]
        for left, top, width, height in boxes
        if height in _LINE_HEIGHTS and width >= _MIN_LINE_ASPECT_RATIO * height
    ]
    return [np.pad(line, 8, constant_values=WHITE) for line in lines[:_SAMPLE_LINE_COUNT]]
