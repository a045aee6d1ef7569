"""The number of a bill."""

import re
from collections.abc import Iterator, Sequence

from couvert.extraction.bills.titles import BILL_KINDS, find_title, get_title_kind
from couvert.extraction.tokens.labels import iterate_value_spans
from couvert.extraction.tokens.page import TokenPage
from couvert.extraction.tokens.spans import (
    AmountToken,
    DateToken,
    DurationToken,
    IbanToken,
    MonthToken,
    Phrase,
    Span,
)

_NUMBER = re.compile(
    r"[\s:.#°\u2013-]*"
    r"(?P<number>(?:[A-Z]{1,2} (?=[0-9]{2}))?(?=[\w./-]{0,20}[0-9])\w(?:[\w./-]{0,38}\w)?)"
)
_BRACKETS = re.compile(r" ?\([^()]{1,30}\)")
_YEAR = re.compile(r"20[0-9]{2}(?:[/-](?:20)?[0-9]{2})?")
_OTHER_VALUES = (AmountToken, DateToken, DurationToken, IbanToken, MonthToken)
_MIN_UNLABELLED_LENGTH = 3
# In a row of this many cells, "Invoice" is a column heading.
_MIN_COLUMN_COUNT = 3


def find_bill_number(pages: Sequence[TokenPage]) -> tuple[Phrase, Span] | None:
    """Return the first label or word for an invoice that a number follows, and that number."""
    for page in pages:
        for label in page.find("accounts.number_labels", "accounts.invoice_words"):
            if number := next(_iterate_numbers(label), None):
                return label, number
    return next(_iterate_document_numbers(pages[:1]), None)


def _iterate_document_numbers(pages: Sequence[TokenPage]) -> Iterator[tuple[Phrase, Span]]:
    """As in the title "Note d'honoraires n° 412", or in a field whose name is only "Nr."."""
    title = find_title(pages)
    title_cell = title.cell if title and get_title_kind(title) in BILL_KINDS else None
    for page in pages:
        for label in page.find("accounts.document_number_labels"):
            is_heading = label.cell == title_cell or label.cell.find_leading("claims.charge_words")
            if is_heading or label.start == label.cell.start:
                for number in _iterate_field_values(label):
                    is_line_item = any(cell.get_tokens(AmountToken) for cell in number.cell.row)
                    if len(number.text) >= _MIN_UNLABELLED_LENGTH and not is_line_item:
                        yield label, number
    if title and title_cell:
        yield from ((title, number) for number in _iterate_numbers(title))
        below = title_cell.cell_below
        if below and (reference := below.find_leading("accounts.title_reference_labels")):
            yield from ((title, number) for number in _iterate_field_values(reference))


def _iterate_field_values(label: Phrase) -> Iterator[Span]:
    """Yield the numbers beside and below `label`. One in another cell should fill that cell."""
    numbers = filter(None, map(_read_number, iterate_value_spans(label)))
    yield from sorted(numbers, key=lambda n: n.cell != label.cell and n.end < n.cell.end)


def _iterate_numbers(label: Phrase) -> Iterator[Span]:
    is_field_name = label.cell.text == f"{label.text}:"
    if label.entry.key == "accounts.number_labels" or (is_field_name and label.cell.right_cells):
        yield from _iterate_field_values(label)
        return
    if label.cell.text == label.text and len(label.cell.row) >= _MIN_COLUMN_COUNT:
        yield from (n for n in _iterate_field_values(label) if n.text == n.cell.text)
        return
    # As in "Handelsrechnung (380) Nr. 471102".
    brackets = _BRACKETS.match(label.page.text, label.end, label.after.end)
    rest = Span(label.page, brackets.end(), label.after.end) if brackets else label.after
    number_word = rest.find_leading("letter.number_labels")
    number = _read_number(number_word.after if number_word else rest)
    # Without "Nr.", a year names the period, as in "Jahresrechnung 2026".
    if number and (
        number_word
        or (len(number.text) >= _MIN_UNLABELLED_LENGTH and not _YEAR.fullmatch(number.text))
    ):
        yield number


def _read_number(span: Span) -> Span | None:
    """Return the printed word with which `span` starts, if it has a digit and is no other value."""
    match = _NUMBER.match(span.page.text, span.start, span.end)
    if match is None:
        return None
    number = Span(span.page, *match.span("number"))
    values = (token for token in span.tokens if isinstance(token, _OTHER_VALUES))
    start = number.end - len(number.text.split()[-1])
    is_other_value = any(value.start <= start and number.end <= value.end for value in values)
    return None if is_other_value else number
