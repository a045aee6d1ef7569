"""Estimates the font size and the weight of recognised words from their image."""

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

# A regular stroke is this part of the font size. Blur adds the same width to every stroke.
_STROKE_WIDTH = 0.07
_MIN_BOLD_RATIO = 1.2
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
    """Return `runs` with `is_bold` set where the strokes are wider than is usual on `page`."""
    widths = {word: _measure_stroke_width(page, word) for run in runs for word in run}
    if not widths:
        return []
    blur_widths = [width - _STROKE_WIDTH * word.font_size for word, width in widths.items()]
    blur_width = float(np.percentile(blur_widths, 40))

    def has_wide_strokes(words: Sequence[TextBox]) -> bool:
        width = np.average([widths[word] for word in words], weights=[len(w.text) for w in words])
        return bool(width >= _MIN_BOLD_RATIO * (blur_width + _STROKE_WIDTH * words[0].font_size))

    return [
        [
            replace(
                word,
                is_bold=has_wide_strokes(
                    [word] if len(word.text) >= _MIN_MEASURABLE_LENGTH else run
                ),
            )
            for word in run
        ]
        for run in runs
    ]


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


def _measure_stroke_width(page: MatLike, word: TextBox) -> float:
    """Return twice the area of the ink of `word` over the length of its outline."""
    top, left = max(0, round(word.top)), max(0, round(word.left) - 2)
    ink = WHITE - page[top : round(word.bottom), left : round(word.right) + 2].astype(np.float32)
    if min(ink.shape) < 2:
        return 0
    return float(2 * ink.sum() / max(1, np.hypot(*np.gradient(ink)).sum()))
