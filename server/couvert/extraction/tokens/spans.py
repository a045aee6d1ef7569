"""A range of a page's text, and the tokens and phrases that are such ranges."""

from __future__ import annotations

from bisect import bisect_left
from calendar import monthrange
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from operator import attrgetter
from typing import TYPE_CHECKING, TypeVar

from couvert.extraction.layout import TextBox
from couvert.extraction.results import Origin
from couvert.extraction.wording.matching import Entry

if TYPE_CHECKING:
    from couvert.extraction.tokens.page import TokenPage

SpanT = TypeVar("SpanT", bound="Span")
_get_start = attrgetter("start")


@dataclass(frozen=True, slots=True)
class Span:
    """The characters from `start` to `end` of `page.text`."""

    page: TokenPage
    start: int
    end: int

    @property
    def text(self) -> str:
        return self.page.text[self.start : self.end].strip()

    @property
    def tokens(self) -> Sequence[Token]:
        return self._select(self.page.tokens)

    @property
    def first_token(self) -> Token | None:
        return next(iter(self.tokens), None)

    @property
    def sentence(self) -> Span:
        """The sentence in which the span starts. It continues over wrapped lines."""
        return self.page.get_sentence(self.start)

    @property
    def before(self) -> Span:
        """The part of the sentence before the span."""
        return Span(self.page, self.sentence.start, self.start)

    @property
    def after(self) -> Span:
        """The part of the sentence after the span."""
        return Span(self.page, self.end, max(self.end, self.sentence.end))

    @property
    def cell(self) -> Cell:
        """The cell in which the span starts."""
        return self.page.get_cell(self.start)

    @property
    def boxes(self) -> list[TextBox]:
        """The printed words that the span touches, each with its type size and weight."""
        return self.page.get_word_boxes(self)

    def get_tokens(self, token_type: type[SpanT]) -> list[SpanT]:
        return [token for token in self.tokens if isinstance(token, token_type)]

    def find(self, *keys: str) -> list[Phrase]:
        """Return the phrases of the wording lists `keys` that start in the span, in order."""
        return list(self._select(self.page.get_phrases(keys)))

    def find_leading(self, *keys: str) -> Phrase | None:
        """Return the phrase of `keys` with which the span starts."""
        return next((p for p in self.find(*keys) if p.start == self.tokens[0].start), None)

    def find_trailing(self, *keys: str) -> Phrase | None:
        """Return the phrase of `keys` with which the span ends, apart from a colon."""
        ends = [token.end for token in self.tokens if token.text != ":"]
        return next((phrase for phrase in self.find(*keys) if [phrase.end] == ends[-1:]), None)

    def create_origin(self, rule: str, *phrases: Phrase | None) -> Origin:
        """Return the origin of a value at this span. `rule` is the function that chose it."""
        entries = dict.fromkeys(str(phrase.entry) for phrase in phrases if phrase)
        box = self.page.page_text.get_viewer_box(self.boxes)
        return Origin(self.page.index, box, rule, tuple(entries))

    def _select(self, spans: Sequence[SpanT]) -> Sequence[SpanT]:
        first = bisect_left(spans, self.start, key=_get_start)
        return spans[first : bisect_left(spans, self.end, first, key=_get_start)]


@dataclass(frozen=True, slots=True)
class Cell(Span):
    """A run of words without a wide gap: a line of text, or a cell of a table."""

    box: TextBox

    @property
    def row(self) -> list[Cell]:
        """The cells on the same line, including this one, from left to right."""
        return [self.page.cells_by_box[box] for box in self.page.find_row(self.box)]

    @property
    def right_cells(self) -> list[Cell]:
        return [cell for cell in self.row if cell.box.left > self.box.left]

    @property
    def left_cell(self) -> Cell | None:
        return next((cell for cell in self.row[::-1] if cell.box.left < self.box.left), None)

    @property
    def cell_above(self) -> Cell | None:
        return self._get_cell(self.page.find_box_above(self.box))

    @property
    def cell_below(self) -> Cell | None:
        return self._get_cell(self.page.find_box_below(self.box))

    def _get_cell(self, box: TextBox | None) -> Cell | None:
        return self.page.cells_by_box[box] if box else None


@dataclass(frozen=True, slots=True)
class Phrase(Span):
    """The tokens that match `entry` of a wording file."""

    entry: Entry


@dataclass(frozen=True, slots=True)
class Token(Span):
    """A word, a punctuation mark or a value. Points, hyphens and apostrophes are not tokens."""


@dataclass(frozen=True, slots=True)
class Word(Token):
    """A word, a punctuation mark, or a code such as "RE-27/0412". Only these match wording."""

    folded: str


@dataclass(frozen=True, slots=True)
class DateToken(Token):
    """A day. `year` is None if it is not printed, and `day` is None in "end of March"."""

    year: int | None
    month: int
    day: int | None

    def get_date(self, earliest_date: date | None = None) -> date | None:
        """Return the date. Without a year, that is its first occurrence from `earliest_date`."""
        if self.year:
            return create_date(self.year, self.month, self.day)
        if earliest_date is None:
            return None
        dates = (create_date(earliest_date.year + step, self.month, self.day) for step in (0, 1))
        return next((value for value in dates if value and value >= earliest_date), None)


@dataclass(frozen=True, slots=True)
class MonthToken(Token):
    """A month with its year, as in "Januar 2027". `value` is its first day."""

    value: date


@dataclass(frozen=True, slots=True)
class DurationToken(Token):
    """A number of days, weeks or months, in digits or in words."""

    day_count: int = 0
    month_count: int = 0


@dataclass(frozen=True, slots=True)
class NumberToken(Token):
    value: Decimal


@dataclass(frozen=True, slots=True)
class AmountToken(NumberToken):
    """A number with cents or with a currency. `currency` is an ISO code."""

    currency: str | None


@dataclass(frozen=True, slots=True)
class CurrencyToken(Token):
    """A currency without an amount, as in a column heading. `currency` is an ISO code."""

    currency: str


@dataclass(frozen=True, slots=True)
class PercentToken(Token):
    value: Decimal


@dataclass(frozen=True, slots=True)
class IbanToken(Token):
    """An IBAN without its spaces. Its check digits can be wrong."""

    value: str


@dataclass(frozen=True, slots=True)
class ReferenceToken(Token):
    """A QR reference or a creditor reference. Its check digits can be wrong."""

    value: str


def create_date(year: int, month: int, day: int | None) -> date | None:
    """Return the date, or None if it does not exist. Without `day`, it is the end of the month."""
    try:
        return date(year, month, monthrange(year, month)[1] if day is None else day)
    except ValueError:
        return None
