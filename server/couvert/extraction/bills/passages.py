"""Pattern search across the cells of a page.

A value follows its label in the same cell, in the cell to the right or in the cell below. So each
cell starts two passages, along its row and along its column, and one pattern covers all layouts.
"""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import cached_property
from itertools import islice

from couvert.extraction.layout import PageText, TextBox
from couvert.extraction.wording import compile_wording, fold_text

_MAX_ROW_CELLS = 7
_MAX_CONTEXT_LINES = 2
_MIN_WRAPPED_LINE_LENGTH = 55
# A point after a day, an ordinal or a short abbreviation does not end a sentence.
_SENTENCE_END = re.compile(r"(?:(?<=\S{4})(?<!inkl)(?<!incl)|(?<= [a-z]{3}))[.!?] (?=[A-ZÀ-Ý])|\n")
_CLAUSE_END = compile_wording(r"[,;|]\s| [/-] |{alternative_words}")


@dataclass(frozen=True)
class Passage:
    """The text around `cell`, which occupies `cell_range` in both `text` and `folded_text`."""

    cell: TextBox
    text: str
    folded_text: str
    cell_range: range


class SearchablePage:
    def __init__(self, index: int, page_text: PageText) -> None:
        self.index = index
        self.page_text = page_text

    @cached_property
    def folded_text(self) -> str:
        return fold_text(self.page_text.text)

    @cached_property
    def passages(self) -> list[Passage]:
        return [passage for cell in self.page_text.cells for passage in self._create_passages(cell)]

    def _create_passages(self, cell: TextBox) -> Iterator[Passage]:
        prefix = "".join(f"{line.text} " for line in self._get_wrapped_lines_above(cell))
        suffixes = []
        if row := self.page_text.get_cells_to_right(cell)[:_MAX_ROW_CELLS]:
            suffixes.append("".join(f"\t{other.text}" for other in row))
        if text_below := self._get_text_below(cell):
            suffixes.append(text_below)
        cell_range = range(len(prefix), len(prefix) + len(cell.text))
        for suffix in suffixes or [""]:
            text = prefix + cell.text + suffix
            yield Passage(cell, text, fold_text(text), cell_range)

    def _get_wrapped_lines_above(self, cell: TextBox) -> list[TextBox]:
        lines = [cell]
        while len(lines) <= _MAX_CONTEXT_LINES:
            above = self.page_text.find_cell_above(lines[0])
            if not above or not _is_wrapped(above, lines[0]):
                break
            lines.insert(0, above)
        return lines[:-1]

    def _get_text_below(self, cell: TextBox) -> str:
        """Return the lines that continue `cell`, then a line break and the cell below them."""
        text = ""
        for below in islice(self.page_text.iterate_column(cell), _MAX_CONTEXT_LINES):
            if not _is_wrapped(cell, below):
                return f"{text}\n{below.text}"
            text, cell = f"{text} {below.text}", below
        return text


@dataclass(frozen=True)
class Mention:
    """A match that starts in `passage.cell`. The text properties return folded text."""

    page: SearchablePage
    passage: Passage
    match: re.Match[str]

    @property
    def starts_cell(self) -> bool:
        return self.match.start() == self.passage.cell_range.start

    @property
    def sentence(self) -> str:
        return self.text_before + self.match[0] + self.text_after

    @property
    def clause(self) -> str:
        before, after = _CLAUSE_END.split(self.text_before), _CLAUSE_END.split(self.text_after)
        return f"{before[-1]}{self.match[0]}{after[0]}"

    @property
    def text_before(self) -> str:
        """The part of the sentence before the match."""
        ends = [end.end() for end in _SENTENCE_END.finditer(self.passage.text)]
        start = max((end for end in ends if end <= self.match.start()), default=0)
        return self.passage.folded_text[start : self.match.start()]

    @property
    def text_after(self) -> str:
        """The part of the sentence after the match."""
        end = _SENTENCE_END.search(self.passage.text, self.match.end())
        return self.passage.folded_text[self.match.end() : end.start() + 1 if end else None]

    def get_printed_text(self, group: str | int) -> str:
        """Return the text of `group` with its original case and accents."""
        return self.passage.text[self.match.start(group) : self.match.end(group)]


def find_mentions(pages: Sequence[SearchablePage], pattern: re.Pattern[str]) -> Iterator[Mention]:
    """Yield the matches of `pattern` from top to bottom. A row takes precedence over a column."""
    for page in pages:
        matched_positions = set()
        for passage in page.passages:
            for match in pattern.finditer(passage.folded_text, passage.cell_range.start):
                position = (passage.cell, match.start())
                if match.start() in passage.cell_range and position not in matched_positions:
                    matched_positions.add(position)
                    yield Mention(page, passage, match)


def _is_wrapped(line: TextBox, next_line: TextBox) -> bool:
    """Return whether `next_line` continues the paragraph of `line`."""
    is_aligned = abs(line.left - next_line.left) <= line.height or next_line.text[0].islower()
    is_close = next_line.top - line.bottom <= line.height
    continues_sentence = len(line.text) >= _MIN_WRAPPED_LINE_LENGTH or next_line.text[0].islower()
    return is_aligned and is_close and (continues_sentence or line.text.split(" ")[-1].islower())
