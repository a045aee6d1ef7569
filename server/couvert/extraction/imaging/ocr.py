"""Reads the text of a scanned or photographed page in any orientation."""

import statistics
from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import zip_longest

import numpy as np
from cv2.typing import MatLike

from couvert.extraction.imaging.page_cleanup import clean_page, erase_rules, erase_speckles
from couvert.extraction.imaging.page_geometry import remove_skew
from couvert.extraction.imaging.qr_decoding import QrCode
from couvert.extraction.imaging.tesseract import Word, recognize_lines
from couvert.extraction.imaging.text_blocks import find_text_blocks
from couvert.extraction.layout import PageText, TextBox, group_into_rows, merge_words

_MAX_NOISE_CONFIDENCE = 20
# A line box of a PDF text layer is this much taller than the glyphs that Tesseract measures.
_LINE_BOX_FACTOR = 1.25

# A sample is a line of body text of about this size, in pixels and with its margin.
_SAMPLE_WIDTH = 330
_SAMPLE_HEIGHT = 42
_SAMPLE_COUNT = 5
_MIN_LEGIBLE_CONFIDENCE = 70
_MIN_LEGIBLE_SHARE = 0.6
_MIN_LEGIBLE_LENGTH = 15


def read_page_image(page: MatLike, codes: Sequence[QrCode]) -> PageText:
    """Return the text of the grayscale `page` row by row. `codes` are its decoded QR codes."""
    likely_turns = codes[-1].quarter_turns if codes else 0
    upright_page = _turn_upright(clean_page(page, codes), likely_turns)
    rows = group_into_rows(
        cell
        for block in find_text_blocks(upright_page)
        for line in recognize_lines(block)
        if max(word.confidence for word in line) > _MAX_NOISE_CONFIDENCE
        for cell in merge_words(_correct_boxes(line))
    )
    text = "\n".join("  ".join(cell.text for cell in merge_words(row)) for row in rows)
    return PageText(text, (cell for row in rows for cell in row))


def _correct_boxes(line: list[Word]) -> Iterator[TextBox]:
    """Extend low boxes to the usual height of `line`, and end each before the next one starts."""
    boxes = [word.box for word in line]
    usual_height = statistics.median_high(box.height for box in boxes)
    for box, next_box in zip_longest(boxes, boxes[1:]):
        offset = _LINE_BOX_FACTOR * max(box.height, usual_height) / 2
        right = min(box.right, next_box.left) if next_box else box.right
        yield TextBox(box.text, box.left, box.center_y - offset, right, box.center_y + offset)


def _turn_upright(page: MatLike, likely_turns: int) -> MatLike:
    """Return `page` in the orientation in which a few sample lines are most legible.

    The samples cost a fraction of a pass over a misoriented page.
    """
    candidates = []
    for extra_turns in (0, 2, 1, 3):
        turned_page = np.ascontiguousarray(np.rot90(page, likely_turns + extra_turns))
        candidate = erase_speckles(erase_rules(remove_skew(turned_page)))
        words = list(_recognize_samples(candidate))
        total_length = sum(len(word.box.text) for word in words)
        legible_length = sum(len(word.box.text) for word in words if _is_legible(word))
        if legible_length >= max(_MIN_LEGIBLE_LENGTH, _MIN_LEGIBLE_SHARE * total_length):
            return candidate
        candidates.append((legible_length, candidate))
    return max(candidates, key=lambda entry: entry[0])[1]


def _recognize_samples(page: MatLike) -> Iterator[Word]:
    blocks = find_text_blocks(page, max_line_gap=1)
    long_lines = [block for block in blocks if block.pixels.shape[1] >= _SAMPLE_WIDTH / 2]
    long_lines.sort(key=lambda block: abs(len(block.pixels) - _SAMPLE_HEIGHT))
    for block in long_lines[:_SAMPLE_COUNT]:
        sample = replace(block, pixels=block.pixels[: 3 * _SAMPLE_HEIGHT, :_SAMPLE_WIDTH])
        for line in recognize_lines(sample):
            yield from line


def _is_legible(word: Word) -> bool:
    # Noise is read as very short words with a high confidence.
    return word.confidence >= _MIN_LEGIBLE_CONFIDENCE and len(word.box.text) > 2
