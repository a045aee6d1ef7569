"""The text of a page with its geometry, from a text layer or from OCR."""

import unicodedata
from bisect import bisect_left, bisect_right
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, field, replace
from itertools import groupby, pairwise

from couvert.extraction.results import Box

# Distances in line heights.
_MAX_WORD_GAP = 0.9
_MAX_LINE_OFFSET = 0.6
_MAX_LINE_DISTANCE = 3.5
_MIN_COLUMN_GAP = 0.4
# In character widths. The space of a monospaced font has 1.
_MAX_SPACE_WIDTH = 1.05
_MIN_SPACED_LETTER_COUNT = 5

# Bounds the neighbour search on a page with thousands of overlapping cells.
_MAX_NEIGHBOUR_COUNT = 200


@dataclass(frozen=True, slots=True)
class TextBox:
    """Text on one line. The y axis points down; the unit is the same throughout a page.

    Attributes:
        font_size: In the unit of the page, or 0 if it is unknown.
        words: The boxes that were merged into this cell.
    """

    text: str
    left: float
    top: float
    right: float
    bottom: float
    font_size: float = 0
    is_bold: bool = False
    words: tuple["TextBox", ...] = field(default=(), compare=False, repr=False)

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def center_y(self) -> float:
        return (self.top + self.bottom) / 2


class PageText:
    """The text of one page.

    Attributes:
        text: The text in reading order.
        words: One box a word, in reading order.
        width, height: The size of the page with its text upright, or 0 without a real page.
        quarter_turns: The clockwise turns from the upright page to the page that the viewer shows.
        cells: Runs of words without a wide gap, such as a table cell or a line, top to bottom.
    """

    def __init__(
        self,
        text: str = "",
        words: Iterable[TextBox] = (),
        *,
        width: float = 0,
        height: float = 0,
        quarter_turns: int = 0,
    ) -> None:
        self.text = text
        self.words = [word for word in words if word.text and word.height > 0]
        self.width = width
        self.height = height
        self.quarter_turns = quarter_turns
        # Some programs print a line twice to make it bold.
        cells = dict.fromkeys(cell for cell in merge_words(self.words) if cell.text)
        self.cells = sorted(cells, key=lambda cell: (cell.center_y, cell.left))
        self._centers = [cell.center_y for cell in self.cells]

    @classmethod
    def from_plain_text(cls, text: str) -> "PageText":
        """Lay `text` out on a character grid, where two spaces separate cells."""
        words = []
        for line_index, line in enumerate(text.expandtabs().splitlines()):
            left, top = 0, line_index * 2.5
            for word in line.split(" "):
                words.append(TextBox(word, left, top, left + len(word), top + 2, font_size=2))
                left += len(word) + 1
        return cls(text, words)

    def crop(self, top: float, bottom: float) -> "PageText":
        """Return the same page with only the cells between `top` and `bottom`."""
        cells = [cell for cell in self.cells if top <= cell.center_y < bottom]
        return PageText(
            "\n".join(cell.text for cell in cells),
            (word for cell in cells for word in cell.words),
            width=self.width,
            height=self.height,
            quarter_turns=self.quarter_turns,
        )

    def get_viewer_box(self, boxes: Sequence[TextBox]) -> Box | None:
        """Return the bounds of `boxes` on the viewer's page, or None without a real page."""
        if not (boxes and self.width and self.height):
            return None
        left = min(box.left for box in boxes) / self.width
        top = min(box.top for box in boxes) / self.height
        right = max(box.right for box in boxes) / self.width
        bottom = max(box.bottom for box in boxes) / self.height
        for _ in range(self.quarter_turns % 4):
            left, top, right, bottom = 1 - bottom, left, 1 - top, right
        return Box(*(round(min(max(edge, 0), 1), 4) for edge in (left, top, right, bottom)))

    def get_row(self, cell: TextBox) -> list[TextBox]:
        """Return the cells on the line of `cell`, including it, from left to right."""
        offset = _MAX_LINE_OFFSET * cell.height
        row = self._get_cells_between(cell.center_y - offset, cell.center_y + offset)
        return sorted(row, key=lambda other: other.left)

    def get_cells_to_right(self, cell: TextBox) -> list[TextBox]:
        return [other for other in self.get_row(cell) if other.left > cell.left]

    def find_cell_below(self, cell: TextBox) -> TextBox | None:
        candidates = self._get_cells_between(
            cell.center_y + _MAX_LINE_OFFSET * cell.height,
            cell.center_y + _MAX_LINE_DISTANCE * cell.height,
        )
        return _find_closest_in_column(cell, candidates)

    def find_cell_above(self, cell: TextBox) -> TextBox | None:
        candidates = self._get_cells_between(
            cell.center_y - _MAX_LINE_DISTANCE * cell.height,
            cell.center_y - _MAX_LINE_OFFSET * cell.height,
        )
        return _find_closest_in_column(cell, candidates[::-1])

    def _get_cells_between(self, top: float, bottom: float) -> list[TextBox]:
        start, end = bisect_left(self._centers, top), bisect_right(self._centers, bottom)
        return self.cells[start : min(end, start + _MAX_NEIGHBOUR_COUNT)]


def group_into_rows(boxes: Iterable[TextBox]) -> list[list[TextBox]]:
    """Return `boxes` as rows from top to bottom, each from left to right."""
    rows: list[list[TextBox]] = []
    for box in sorted(boxes, key=lambda box: box.center_y):
        if not rows or not _is_on_same_line(rows[-1][0], box):
            rows.append([])
        rows[-1].append(box)
    return [sorted(row, key=lambda box: box.left) for row in rows]


def _find_closest_in_column(cell: TextBox, candidates: list[TextBox]) -> TextBox | None:
    """Return the cell with the widest overlap on the first line of `candidates` that has one."""

    def get_overlap(other: TextBox) -> float:
        return min(cell.right, other.right) - max(cell.left, other.left)

    column = [other for other in candidates if get_overlap(other) > 0]
    first_line = [other for other in column if _is_on_same_line(column[0], other)]
    return max(first_line, key=get_overlap, default=None)


def _is_on_same_line(first: TextBox, second: TextBox) -> bool:
    line_height = max(first.height, second.height)
    return abs(first.center_y - second.center_y) <= _MAX_LINE_OFFSET * line_height


def merge_words(words: Iterable[TextBox]) -> Iterator[TextBox]:
    """Join each run of consecutive `words` that has no wide gap into one box."""
    words = [word for word in words if word.text and word.height > 0]
    column_starts = _find_column_starts(words)
    run: list[TextBox] = []
    for index, word in enumerate(words):
        if run and (index in column_starts or not _is_adjacent(run[-1], word)):
            yield _join_words(_join_spaced_letters(run))
            run = []
        run.append(word)
    if run:
        yield _join_words(_join_spaced_letters(run))


def _find_column_starts(words: Sequence[TextBox]) -> set[int]:
    """Return the index of each word that starts a column after a narrow gap.

    Such a gap is wider than a space, and ends exactly where one on a neighbouring line does.
    """
    indexes_by_left = defaultdict(list)
    for index, (previous, word) in enumerate(pairwise(words), 1):
        gap = word.left - previous.right
        if gap > _MIN_COLUMN_GAP * word.height:
            width = previous.right - previous.left + word.right - word.left
            if gap > _MAX_SPACE_WIDTH * width / len(previous.text + word.text):
                indexes_by_left[round(word.left, 1)].append(index)
    return {
        index
        for indexes in indexes_by_left.values()
        for first, second in pairwise(indexes)
        if 0 < words[second].top - words[first].top <= _MAX_LINE_DISTANCE * words[first].height
        for index in (first, second)
    }


def _is_adjacent(previous: TextBox, word: TextBox) -> bool:
    max_gap = _MAX_WORD_GAP * max(previous.height, word.height)
    return _is_on_same_line(previous, word) and abs(word.left - previous.right) <= max_gap


def _join_spaced_letters(words: list[TextBox]) -> list[TextBox]:
    """Return `words` with each run of single letters, such as "R E C H N U N G", as one word."""
    joined_words = []
    for is_letter, group in groupby(words, _is_single_letter):
        run = list(group)
        if is_letter and len(run) >= _MIN_SPACED_LETTER_COUNT:
            run = [replace(run[0], text="".join(word.text for word in run), right=run[-1].right)]
        joined_words += run
    return joined_words


def _is_single_letter(word: TextBox) -> bool:
    return len(word.text) == 1 and word.text.isalpha()


def _join_words(words: list[TextBox]) -> TextBox:
    # The mean keeps the height of a slightly skewed line close to its font size.
    return TextBox(
        text=unicodedata.normalize("NFKC", " ".join(word.text for word in words)).strip(),
        left=words[0].left,
        top=sum(word.top for word in words) / len(words),
        right=words[-1].right,
        bottom=sum(word.bottom for word in words) / len(words),
        font_size=max(words, key=lambda word: len(word.text)).font_size,
        is_bold=2 * sum(word.is_bold for word in words) > len(words),
        words=tuple(words),
    )
