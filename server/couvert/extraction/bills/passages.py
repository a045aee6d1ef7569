"""Pattern search across the cells of a page.

A value follows its label in the same cell, in the cell to the right or in the cell below. So each
cell starts two passages, along its row and along its column, and one pattern covers all layouts.
"""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import cached_property
from itertools import islice, pairwise
from math import inf

from couvert.extraction.layout import PageText, TextBox, group_into_rows
from couvert.extraction.wording import compile_wording, fold_text

_MAX_ROW_CELLS = 7
_MAX_CONTEXT_LINES = 2
_MIN_WRAPPED_LINE_LENGTH = 55
_MAX_ROW_LABEL_LENGTH = 28
_MAX_LABEL_WORDS = 10
# In line heights.
_MAX_ROW_GAP = 2
# A point after a day, an ordinal or a short abbreviation does not end a sentence.
_SENTENCE_END = re.compile(
    r"[.!?](?:(?<=\S{5})(?<!in[ck]l\.)|(?<= [a-z]{3}.)|(?<= (?:ab|an|zu|us).)|(?<=[0-9]{4} [0-9].))"
    r" (?=[A-ZÀ-Ý])|\n"
)
_CLAUSE_BOUNDARY = r"[,;|·•]\s| [/-] |{alternative_words}"
# "And" separates clauses only next to a deadline. Elsewhere it joins the nouns of one subject.
_CLAUSE_START = compile_wording(_CLAUSE_BOUNDARY + "|{conjunctions} (?=(?:{term_prepositions} )?$)")
_CLAUSE_END = compile_wording(
    _CLAUSE_BOUNDARY + r"|^:|^ {conjunctions}|{conjunctions}(?= (?:\w+ ){0,2}[0-9])"
)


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

    @cached_property
    def rows(self) -> list[list[TextBox]]:
        return group_into_rows(self.page_text.cells)

    @cached_property
    def _unaligned_values(self) -> dict[TextBox, TextBox]:
        """The values by heading, where both have the same column index but do not overlap."""
        return {
            heading: value
            for headings, values in pairwise(self.rows)
            if len(headings) == len(values) > 1
            and values[0].top - headings[0].bottom <= _MAX_ROW_GAP * headings[0].height
            for heading, value in zip(headings, values, strict=True)
            if value.right <= heading.left or heading.right <= value.left
        }

    def _create_passages(self, cell: TextBox) -> Iterator[Passage]:
        prefix = "".join(f"{line.text} " for line in self._get_wrapped_lines_above(cell))
        suffixes = []
        if row := self.page_text.get_cells_to_right(cell)[:_MAX_ROW_CELLS]:
            suffixes.append("".join(f"\t{other.text}" for other in row))
        if text_below := self._get_text_below(cell):
            suffixes.append(text_below)
        if value := self._unaligned_values.get(cell):
            suffixes.append(f"\n{value.text}")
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

    @cached_property
    def clause(self) -> str:
        before, after = _CLAUSE_START.split(self.text_before), _CLAUSE_END.split(self.text_after)
        return f"{before[-1]}{self.match[0]}{after[0]}"

    @cached_property
    def text_before(self) -> str:
        """The part of the sentence before the match."""
        ends = [end.end() for end in _SENTENCE_END.finditer(self.passage.text)]
        start = max((end for end in ends if end <= self.match.start()), default=0)
        return self.passage.folded_text[start : self.match.start()]

    @cached_property
    def text_after(self) -> str:
        """The part of the sentence after the match."""
        # The point of an abbreviation in the match can also end the sentence.
        search_start = self.match.start() + len(self.match[0].removesuffix("."))
        end = _SENTENCE_END.search(self.passage.text, search_start)
        return self.passage.folded_text[self.match.end() : end.start() + 1 if end else None]

    @cached_property
    def labels(self) -> list[str]:
        """The short cells to the left and above. A match inside a paragraph has none."""
        if self.text_before.count(" ") > 2:
            return []
        page_text, cell = self.page.page_text, self.passage.cell
        cells = filter(None, (page_text.find_cell_to_left(cell), page_text.find_cell_above(cell)))
        return [fold_text(label.text) for label in cells if _is_label(label.text)]

    def measure_distance(self, cue: re.Pattern[str]) -> float:
        """Return the number of characters to the nearest `cue` in the clause, or infinity."""
        start = len(_CLAUSE_START.split(self.text_before)[-1])
        end = start + len(self.match[0])
        spans = (match.span() for match in cue.finditer(self.clause))
        return min((max(0, start - right, left - end) for left, right in spans), default=inf)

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


def find_cues(pages: Sequence[SearchablePage], cue: re.Pattern[str]) -> Iterator[Mention]:
    """A faster `find_mentions` for a `cue` that neither spans cells nor has an anchor."""
    return find_mentions([page for page in pages if cue.search(page.folded_text)], cue)


def _is_label(text: str) -> bool:
    return text.count(" ") < _MAX_LABEL_WORDS and not re.search(r"[0-9]{2}|\w{5}[.!]$", text)


def _is_wrapped(line: TextBox, next_line: TextBox) -> bool:
    """Return whether `next_line` continues the paragraph of `line`."""
    is_aligned = abs(line.left - next_line.left) <= line.height or next_line.text[0].islower()
    is_close = next_line.top - line.bottom <= line.height
    continues_sentence = len(line.text) >= _MIN_WRAPPED_LINE_LENGTH or next_line.text[0].islower()
    is_row_label = len(line.text) <= _MAX_ROW_LABEL_LENGTH and next_line.text[:2].istitle()
    ends_in_sentence = line.text.split(" ")[-1].islower() and not is_row_label
    return is_aligned and is_close and (continues_sentence or ends_in_sentence)
