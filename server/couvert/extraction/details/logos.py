"""The name that a letterhead sets in display type."""

from couvert.extraction.details.address_blocks import MAX_LOGO_TOP, MIN_LOGO_RATIO
from couvert.extraction.details.letter import Letter
from couvert.extraction.details.lines import (
    SIMILAR_SIZE_RATIO,
    get_size,
    get_top,
    is_next_line,
    is_same_type,
)
from couvert.extraction.details.names import Name, read_name
from couvert.extraction.tokens.spans import Cell


def is_logo(letter: Letter, cell: Cell) -> bool:
    """Return whether `cell` is large, at the very top, and leaves another line to be the title."""
    is_large = get_size(cell) >= MIN_LOGO_RATIO * letter.body_size
    if not is_large or get_top(cell) >= MAX_LOGO_TOP:
        return False
    return bool(letter.has_document_heading or (letter.salutation and letter.address_blocks))


def join_logo_lines(letter: Letter, name: Name) -> Name:
    """Return the whole name if `name` is either line of a logo such as "Commune de / Bière"."""
    cell = name.span.cell
    if not (letter.is_in_head(cell) and letter.is_emphasised(cell)):
        return name
    above, below = cell.cell_above, cell.cell_below
    whole_name = (above and _read_two_lines(letter, above, cell)) or (
        below and _read_two_lines(letter, cell, below)
    )
    return whole_name or name


def _read_two_lines(letter: Letter, upper: Cell, lower: Cell) -> Name | None:
    if not (is_same_type(upper, lower) and is_next_line(upper, lower)):
        return None
    first = read_name(upper)
    if first is None or first.legal_form or first.span.end != upper.end:
        return None
    legal_form = lower.find_leading("companies.legal_forms")
    second = Name(legal_form, legal_form, None) if legal_form else read_name(lower)
    if second is None or not _is_one_name(letter, first, second):
        return None
    organisation_word = first.organisation_word or second.organisation_word
    return Name(second.span, second.legal_form, organisation_word, first_line=first.span)


def _is_one_name(letter: Letter, first: Name, second: Name) -> bool:
    """The second line can also be a department, an owner, or the first line's name in full."""
    if not second.words or first.span.find_trailing("name_parts.connectives"):
        return True
    if first.matches(second) or (first.is_distinctive and second.is_organisation):
        return False
    lower = second.span.cell
    following = lower.cell_below
    is_display_type = letter.is_large(lower) or bool(
        following and get_size(following) < SIMILAR_SIZE_RATIO * get_size(lower)
    )
    return is_display_type or 1 in (len(first.words), len(second.words))
