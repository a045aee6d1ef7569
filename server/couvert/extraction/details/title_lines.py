"""Which lines can be a title, and which of them belong together."""

import re

from couvert.extraction.details.address_blocks import has_town
from couvert.extraction.details.document_date import find_dateline
from couvert.extraction.details.letter import Letter
from couvert.extraction.details.lines import (
    find_label,
    get_size,
    has_amount_in_row,
    has_contact_data,
    is_close_beside,
    is_next_line,
    is_same_type,
    list_words,
)
from couvert.extraction.details.names import DOCUMENT_NAME_KEYS, read_name
from couvert.extraction.tokens.spans import Cell, Phrase, Span

_MIN_SIZE_RATIO = 0.85
_MIN_LETTER_COUNT = 3
_MAX_WORD_COUNT = 18
_MAX_WORDS_BEFORE_DOCUMENT_NAME = 3
_MAX_PARTICLE_LENGTH = 4
_MIN_TABLE_COLUMN_COUNT = 3
_SENTENCE = re.compile(r"(?:\S+ ){4,}\w{3,}[.:,]")
# The numbered fields of a till, as in "Ticket 8841 Pompe 3".
_TILL_FIELDS = re.compile(r"[^\W\d]+ [0-9]{3,}(?: [^\W\d]{4,} [0-9]{1,2})+")


def can_be_title(letter: Letter, cell: Cell, sender_name: str | None = None) -> bool:
    """Return whether `cell` is a short text that is no name, address, date, field or table cell."""
    if not _has_title_form(letter, cell) or _is_address_line(letter, cell):
        return False
    name = read_name(cell)
    is_name = name and name.span.end >= cell.end - 1 and name.legal_form
    is_sender = name and sender_name and name.matches_text(sender_name)
    return not (is_name or is_sender or find_dateline(cell) or _is_field(letter, cell))


def find_document_name(cell: Cell) -> Phrase | None:
    """Return the name of a kind of document among the first words of `cell`."""
    phrase = next(iter(cell.find(*DOCUMENT_NAME_KEYS)), None)
    words_before = list_words(Span(cell.page, cell.start, phrase.start)) if phrase else []
    return phrase if len(words_before) <= _MAX_WORDS_BEFORE_DOCUMENT_NAME else None


def is_wrapped_title(letter: Letter, line: Cell, below: Cell) -> bool:
    """Return whether the title in `line` breaks off and continues in `below`."""
    last_word = line.text.split()[-1]
    ends_with_particle = last_word.islower() and len(last_word) <= _MAX_PARTICLE_LENGTH
    is_open = below.text[0].islower() or last_word[-1] in "-–,&" or ends_with_particle
    return is_open and _follows_in_same_type(letter, line, below)


def is_second_title_line(letter: Letter, line: Cell, below: Cell) -> bool:
    """A form's second option, as on the salary certificate, names a document of its own."""
    is_set_apart = letter.is_emphasised(below) or letter.salutation is not None
    is_other_option = find_document_name(line) and below.find(*DOCUMENT_NAME_KEYS)
    return (
        _follows_in_same_type(letter, line, below)
        and is_set_apart
        and not is_other_option
        and ": " not in below.text
        and can_be_title(letter, below)
    )


def _follows_in_same_type(letter: Letter, line: Cell, below: Cell) -> bool:
    return (
        is_same_type(line, below) and is_next_line(line, below) and below is not letter.salutation
    )


def _has_title_form(letter: Letter, cell: Cell) -> bool:
    is_body_text = _SENTENCE.fullmatch(cell.text) or _TILL_FIELDS.fullmatch(cell.text)
    return bool(
        sum(map(len, list_words(cell))) >= _MIN_LETTER_COUNT
        and len(cell.text.split()) <= _MAX_WORD_COUNT
        and get_size(cell) >= _MIN_SIZE_RATIO * letter.body_size
        and cell is not letter.salutation
        and (letter.is_emphasised(cell) or not is_body_text)
    )


def _is_address_line(letter: Letter, cell: Cell) -> bool:
    """A subject can name a property's address, and then stands directly above the salutation."""
    if has_contact_data(cell):
        return True
    if find_document_name(cell) and (letter.is_emphasised(cell) or not has_town(cell)):
        return False
    return bool(
        cell in letter.address_cells
        or (has_town(cell) and not letter.is_emphasised(cell))
        or cell.find_leading("letter.postal_marks", "letter.forms_of_address")
    )


def _is_field(letter: Letter, cell: Cell) -> bool:
    """Return whether `cell` is a label, a value or both, or belongs to a table."""
    if find_label(cell, "letter.field_labels", "letter.recipient_labels", "dating.issue_labels"):
        return True
    if any(has_amount_in_row(other) for other in cell.right_cells):
        return True
    if letter.is_large(cell):
        return bool(cell.find_leading("contents.totals") and has_amount_in_row(cell))
    left_cell, row = cell.left_cell, cell.row
    is_column_heading = len(row) >= _MIN_TABLE_COLUMN_COUNT or (
        len(row) > 1 and all(map(_heads_amounts, row))
    )
    has_value = any(
        is_close_beside(cell, other) and re.search("[0-9:]", other.text)
        for other in cell.right_cells[:1]
    )
    is_plain_field = not cell.box.is_bold and (
        cell.find("letter.number_labels")
        or re.search(r": ?\S*[0-9]", cell.text)
        or has_amount_in_row(cell)
    )
    return bool(
        is_column_heading
        or has_value
        or is_plain_field
        or cell.find_leading("letter.field_labels", "dating.issue_labels")
        or cell.text.endswith(":")
        or (left_cell and left_cell.text.endswith(":"))
    )


def _heads_amounts(cell: Cell) -> bool:
    below = cell.cell_below
    return bool(below and has_amount_in_row(below))
