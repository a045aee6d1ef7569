"""Finds the orientation of a page from a few sample lines, at a fraction of the cost of a pass."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

import numpy as np
from cv2.typing import MatLike

from couvert.extraction.imaging.page_cleanup import erase_rules, erase_speckles
from couvert.extraction.imaging.skew import measure_skew, rotate_page
from couvert.extraction.imaging.tesseract import Word, recognize_lines
from couvert.extraction.imaging.text_blocks import TextBlock, find_text_blocks

# A sample is a line of body text of about this size, in pixels and with its margin.
_SAMPLE_WIDTH = 440
_SAMPLE_HEIGHT = 42
_MIN_SAMPLE_WIDTH = 110
_SAMPLE_COUNT = 5
# The French model covers the most accents, so that it reads every language fairly well.
_SAMPLE_LANGUAGE = "fr"

_MIN_LEGIBLE_CONFIDENCE = 70
_MIN_CERTAIN_SHARE = 0.6
_MIN_CERTAIN_LETTER_COUNT = 20
_MIN_LIKELY_LETTER_COUNT = 7


@dataclass(frozen=True)
class UprightPage:
    """A page without rules and speckles, after `quarter_turns` and then `skew_degrees`.

    Both are counter-clockwise. `sample_text` is the legible text of the sample lines.
    """

    pixels: MatLike
    quarter_turns: int
    skew_degrees: float
    sample_text: str

    @property
    def legible_letter_count(self) -> int:
        return sum(map(str.isalpha, self.sample_text))


def turn_upright(page: MatLike, likely_turns: int) -> UprightPage:
    """Return the orientation of `page` that is most legible, or `likely_turns` if none is."""
    candidates: list[UprightPage] = []
    for axis_turns in (likely_turns, likely_turns + 1):
        turned_page = np.ascontiguousarray(np.rot90(page, axis_turns))
        skew_degrees = measure_skew(turned_page)
        level_page = erase_speckles(erase_rules(rotate_page(turned_page, skew_degrees)))
        samples = _choose_samples(level_page)
        for half_turn in (0, 2):
            words = _recognize_samples(samples, half_turn)
            candidate = UprightPage(
                pixels=np.ascontiguousarray(np.rot90(level_page, half_turn)),
                quarter_turns=(axis_turns + half_turn) % 4,
                skew_degrees=skew_degrees,
                sample_text=" ".join(word.box.text for word in words if _is_legible(word)),
            )
            letter_count = sum(char.isalpha() for word in words for char in word.box.text)
            min_count = max(_MIN_CERTAIN_LETTER_COUNT, _MIN_CERTAIN_SHARE * letter_count)
            if candidate.legible_letter_count >= min_count:
                return candidate
            candidates.append(candidate)
    best = max(candidates, key=lambda candidate: candidate.legible_letter_count)
    return best if best.legible_letter_count >= _MIN_LIKELY_LETTER_COUNT else candidates[0]


def _choose_samples(page: MatLike) -> list[TextBlock]:
    def get_misfit(block: TextBlock) -> float:
        height, width = block.pixels.shape
        return float(abs(height / _SAMPLE_HEIGHT - 1) + max(0, 1 - width / _SAMPLE_WIDTH))

    blocks = find_text_blocks(page, max_line_gap=1)
    lines = [block for block in blocks if block.pixels.shape[1] >= _MIN_SAMPLE_WIDTH]
    return [
        replace(block, pixels=block.pixels[: 3 * _SAMPLE_HEIGHT, :_SAMPLE_WIDTH])
        for block in sorted(lines, key=get_misfit)[:_SAMPLE_COUNT]
    ]


def _recognize_samples(samples: Sequence[TextBlock], quarter_turns: int) -> list[Word]:
    turned = (replace(sample, pixels=np.rot90(sample.pixels, quarter_turns)) for sample in samples)
    lines = (line for sample in turned for line in recognize_lines(sample, _SAMPLE_LANGUAGE))
    return [word for line in lines for word in line]


def _is_legible(word: Word) -> bool:
    # Noise is read as very short words with a high confidence, and so are inverted digits.
    return word.confidence >= _MIN_LEGIBLE_CONFIDENCE and sum(map(str.isalpha, word.box.text)) > 1
