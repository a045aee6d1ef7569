"""Estimates the font size and the weight of recognised words from their image."""

import math
import statistics
import unicodedata
from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import zip_longest

import numpy as np
from cv2.typing import MatLike

from couvert.extraction.imaging.filters import WHITE
from couvert.extraction.layout import TextBox

# Distances from the baseline in common typefaces, relative to the font size.
_X_HEIGHT = 0.53
_CAP_HEIGHT = 0.73
_ACCENTED_CAP_HEIGHT = 0.9
_DESCENT = 0.21
_COMMA_DESCENT = 0.13
LINE_ASCENT = 0.9
LINE_DESCENT = 0.22

_SHORT_LETTERS = frozenset("acegmnopqrsuvwxyz.,:;-–=")
_DESCENDING_LETTERS = frozenset("gjpqyç()[]@")
# Words with a wider gap, in their own height, can have different sizes.
_MAX_RUN_GAP = 1.5

_REGULAR_WEIGHT_PERCENTILE = 40
_MIN_BOLD_RATIO = 1.18
_MIN_MEASURABLE_LENGTH = 4


def split_into_runs(line: Sequence[TextBox]) -> Iterator[list[TextBox]]:
    """Yield the runs of nearby words in `line`, each with its font size and a line's height."""
    run: list[TextBox] = []
    for word, next_word in zip_longest(line, line[1:]):
        # Tesseract's box can extend into the next word.
        run.append(replace(word, right=min(word.right, next_word.left)) if next_word else word)
        max_gap = _MAX_RUN_GAP * max(other.height for other in run)
        if not next_word or next_word.left - word.right > max_gap:
            yield _align_run(run)
            run = []


def mark_bold_words(page: MatLike, runs: Sequence[list[TextBox]]) -> list[list[TextBox]]:
    """Return `runs` with `is_bold` set on the words that are heavier than is usual on `page`."""
    weights = {word: _measure_weight(page, word) for run in runs for word in run}
    if not weights:
        return []
    regular_weight = float(np.percentile(list(weights.values()), _REGULAR_WEIGHT_PERCENTILE))

    def is_bold(word: TextBox, run: list[TextBox]) -> bool:
        words = [word] if len(word.text) >= _MIN_MEASURABLE_LENGTH else run
        lengths = [len(other.text) for other in words]
        weight = statistics.fmean([weights[other] for other in words], lengths)
        return weight > _MIN_BOLD_RATIO * regular_weight

    return [[replace(word, is_bold=is_bold(word, run)) for word in run] for run in runs]


def _align_run(run: list[TextBox]) -> list[TextBox]:
    measured_words = [word for word in run if any(map(str.isalnum, word.text))] or run
    font_size = statistics.median_low(
        word.height / (_get_ascent(word.text) + _get_descent(word.text)) for word in measured_words
    )
    baseline = statistics.median_low(
        word.bottom - _get_descent(word.text) * font_size for word in measured_words
    )
    top, bottom = baseline - LINE_ASCENT * font_size, baseline + LINE_DESCENT * font_size
    return [replace(word, top=top, bottom=bottom, font_size=font_size) for word in run]


def _get_ascent(text: str) -> float:
    if any(letter.isupper() and unicodedata.decomposition(letter) for letter in text):
        return _ACCENTED_CAP_HEIGHT
    return _X_HEIGHT if _SHORT_LETTERS.issuperset(text) else _CAP_HEIGHT


def _get_descent(text: str) -> float:
    if _DESCENDING_LETTERS.intersection(text):
        return _DESCENT
    return _COMMA_DESCENT if "," in text or ";" in text else 0


def _measure_weight(page: MatLike, word: TextBox) -> float:
    """Return the geometric mean of the ink density of `word` and its relative stroke width."""
    top, left = max(0, round(word.top)), max(0, round(word.left) - 2)
    ink = 1 - page[top : round(word.bottom), left : round(word.right) + 2] / WHITE
    if min(ink.shape) < 2 or word.font_size <= 0:
        return 0
    outline_length = max(1, np.hypot(*np.gradient(ink)).sum())
    # Blur widens thin strokes, so the measured width grows more slowly than the font size.
    stroke_width = 2 * ink.sum() / outline_length / math.sqrt(word.font_size)
    return math.sqrt(stroke_width * ink.mean())
