"""Pairs a date with the label before, beside or above it."""

import re
from datetime import date

from couvert.extraction.details.letter import Letter
from couvert.extraction.details.lines import (
    has_amount_in_row,
    is_close_beside,
    is_next_line,
    list_words,
)
from couvert.extraction.details.names import DOCUMENT_NAME_KEYS, read_name
from couvert.extraction.tokens.labels import find_heading
from couvert.extraction.tokens.spans import Cell, DateToken, MonthToken, Phrase, Span, Token

_DATED_DOCUMENT_KEYS = (
    "categories.bill_titles",
    "categories.statement_titles",
    "categories.contract_titles",
)
_MAX_LABEL_WORD_COUNT = 6


def get_token_date(token: Token) -> date | None:
    """Return the day that `token` states in full, or the first day of the month that it states."""
    if isinstance(token, MonthToken):
        return token.value
    return token.get_date() if isinstance(token, DateToken) else None


def find_first_date(span: Span) -> Token | None:
    """Return the first date with a year, or the first month with a year."""
    return next(filter(get_token_date, span.tokens), None)


def strip_fillers(span: Span) -> Span:
    """Return `span` without the fillers, weekdays and punctuation at its end."""
    filler_starts = {phrase.start for phrase in span.find("dating.fillers", "dating.weekdays")}
    ends = [
        token.end
        for token in span.tokens
        if token.start not in filler_starts and token.text[0].isalnum()
    ]
    return Span(span.page, span.start, ends[-1] if ends else span.start)


def follows_postal_code(span: Span) -> bool:
    """Return whether the page also prints the text of `span` as the town of an address."""
    postal_code = r"(?<![0-9][./])\b[0-9]{4,5}"
    return bool(re.search(rf"{postal_code} {re.escape(span.text)}\b", span.page.text))


def starts_label(label: Phrase) -> bool:
    """Return whether no word qualifies `label`, as "Delivery" does in "Delivery date"."""
    before = Span(label.page, label.cell.start, label.start)
    if before.find_trailing(*_DATED_DOCUMENT_KEYS):
        return True
    text_before = before.text
    return not text_before[-1:].isalpha() and not re.search(r"[^\W\d]-$", text_before)


def find_label_value(label: Phrase) -> Token | None:
    cell = label.cell
    rest = Span(cell.page, label.end, cell.end)
    if token := find_first_date(rest):
        return token if not strip_fillers(Span(cell.page, label.end, token.start)).text else None
    if strip_fillers(rest).text and not rest.text.startswith(("/", "–", "-")):
        return _find_value_in_merged_columns(label)
    beside = cell.right_cells[:1]
    below = [other for other in [cell.cell_below] if other and not _heads_table(cell, other)]
    for other in (*beside, *below):
        token = find_first_date(other)
        if token and not strip_fillers(Span(cell.page, other.start, token.start)).text:
            return token
    return None


def has_date_label(letter: Letter, cell: Cell) -> bool:
    left_cell, heading = cell.left_cell, find_heading(cell)
    if left_cell and _is_row_label(letter, left_cell, cell):
        return True
    if heading is None or not is_next_line(heading, cell) or re.search("[0-9]", heading.text):
        return False
    if len(list_words(heading)) > _MAX_LABEL_WORD_COUNT:
        return False
    is_title = heading.find(*DOCUMENT_NAME_KEYS) and letter.is_emphasised(heading)
    return not is_title and (len(cell.row) > 1 or read_name(heading) is None)


def is_in_table(cell: Cell) -> bool:
    below = cell.cell_below
    is_above_date = below and below.tokens and isinstance(below.tokens[0], DateToken)
    return bool(is_above_date) or has_amount_in_row(cell)


def _find_value_in_merged_columns(label: Phrase) -> Token | None:
    """Two close columns form one cell, as in "Datum Kunde" above "04.11.2026 K-18"."""
    below = label.cell.cell_below
    if label.start != label.cell.start or below is None or len(label.cell.row) == 1:
        return None
    token = find_first_date(below)
    is_merged = token and token.start == below.start and token.end < below.end
    return token if is_merged and not is_in_table(below) else None


def _is_row_label(letter: Letter, left_cell: Cell, cell: Cell) -> bool:
    """A date of issue can also be level with the letterhead, an address or the title."""
    if left_cell in letter.address_cells or follows_postal_code(left_cell):
        return False
    if left_cell.text.endswith(":") or is_close_beside(left_cell, cell):
        return True
    return not (
        letter.is_in_head(left_cell)
        or letter.is_emphasised(left_cell)
        or re.search("[0-9]", left_cell.text)
        or left_cell.find_leading("letter.postal_marks", "letter.forms_of_address")
    )


def _heads_table(label: Cell, value: Cell) -> bool:
    """A label in a margin column can be level with a table that it has no part in."""
    is_bare_label = len(list_words(label)) == 1
    return len(label.row) > 1 and is_bare_label and is_in_table(value)
