"""Finds the postal addresses that are printed line by line."""

import re
from dataclasses import dataclass
from functools import cached_property

from couvert.extraction.details.lines import (
    find_label,
    get_size,
    get_top,
    has_contact_data,
    is_next_line,
)
from couvert.extraction.details.names import Name, is_fragment, read_name
from couvert.extraction.tokens.page import TokenPage
from couvert.extraction.tokens.spans import Cell, Span

_POSTAL_CODE_AND_TOWN = r"(?:[A-Za-z]{1,2} ?[-– ] ?)?[0-9]{4,5} +[A-ZÀ-Ý][^\W\d.]*[^\W\d]"
# The United Kingdom and the United States write the postal code last.
_TOWN_AND_POSTAL_CODE = (
    r"\b[A-Z]{1,2}[0-9][0-9A-Z]? [0-9][A-Z]{2}|\b[A-Z]{2} [0-9]{5}(?:-[0-9]{4})?"
)
_TOWN = re.compile(rf"(?<![\w.'/-])(?:{_POSTAL_CODE_AND_TOWN}|{_TOWN_AND_POSTAL_CODE})")
_TOWN_LINE = re.compile(
    rf"{_POSTAL_CODE_AND_TOWN}[^0-9:]{{0,30}}[0-9]{{0,2}}|[^0-9:]{{0,30}}(?:{_TOWN_AND_POSTAL_CODE})"
)
_STREET_AND_TOWN_LINE = re.compile(
    rf"[^,:]{{3,40}}(?:,| [·•|-]) ?{_POSTAL_CODE_AND_TOWN}[^0-9:]{{0,30}}"
)
_MAX_LINE_COUNT = 7
_MAX_LINE_LENGTH = 70
_MIN_SMALL_PRINT_RATIO = 0.8
MIN_LOGO_RATIO = 1.4
MAX_LOGO_TOP = 0.1
PARTY_LABEL_KEYS = (
    "letter.recipient_labels",
    "letter.sender_labels",
    "letter.issuing_party_labels",
)


@dataclass(frozen=True)
class AddressBlock:
    """`lines` run from top to bottom, and the last one has the town."""

    lines: tuple[Cell, ...]

    @cached_property
    def names(self) -> list[Name]:
        """The names above the street."""
        has_own_street_line = len(self.lines) > 2 and _TOWN_LINE.fullmatch(self.lines[-1].text)
        name_lines = self.lines[: -2 if has_own_street_line else -1]
        return list(filter(None, map(read_name, name_lines)))

    @property
    def name(self) -> Name | None:
        """The first company, else the first other organisation, else the first name."""
        whole_names = (name for name in self.names if not is_fragment(name))
        return max(
            whole_names,
            key=lambda name: (bool(name.legal_form), name.is_organisation),
            default=None,
        )

    @property
    def starts_with_logo(self) -> bool:
        first, last = self.lines[0], self.lines[-1]
        return get_top(first) < MAX_LOGO_TOP and get_size(first) >= MIN_LOGO_RATIO * get_size(last)

    @property
    def is_followed_by_contact_data(self) -> bool:
        line = self.lines[-1]
        below = line.cell_below
        if below and below.find_leading("letter.countries"):
            line, below = below, below.cell_below
        return bool(below and is_next_line(line, below) and has_contact_data(below))


def has_town(span: Span) -> bool:
    """Return whether `span` has a postal code with its town."""
    return bool(_TOWN.search(span.text))


def find_address_blocks(page: TokenPage) -> list[AddressBlock]:
    """Return the blocks of `page` that have at least two lines, from top to bottom."""
    blocks = (_collect_block(cell) for cell in page.cells if _ends_address(cell))
    return [block for block in blocks if len(block.lines) > 1]


def _ends_address(cell: Cell) -> bool:
    if _TOWN_LINE.fullmatch(cell.text):
        return not cell.text.split()[-1].islower()
    if not _STREET_AND_TOWN_LINE.fullmatch(cell.text):
        return False
    return not read_name(cell) and not cell.find_leading("letter.postal_marks")


def _collect_block(town_line: Cell) -> AddressBlock:
    lines = [town_line]
    while len(lines) < _MAX_LINE_COUNT:
        above = lines[0].cell_above
        if not above or not is_next_line(above, lines[0]) or _precedes_address(above, lines[0]):
            break
        lines.insert(0, above)
    return AddressBlock(tuple(lines))


def _is_heading_above_name(cell: Cell, first_line: Cell) -> bool:
    is_large = get_size(cell) > MIN_LOGO_RATIO * get_size(first_line)
    return is_large and bool(
        first_line.find("companies.legal_forms")
        or (first_line.find_leading("letter.forms_of_address") and get_top(cell) >= MAX_LOGO_TOP)
    )


def _precedes_address(cell: Cell, first_line: Cell) -> bool:
    """Return whether `cell` is a return address, a logo, a postal mark, a label or text."""
    return bool(
        has_town(cell)
        or len(cell.text) > _MAX_LINE_LENGTH
        or get_size(cell) < _MIN_SMALL_PRINT_RATIO * get_size(first_line)
        or _is_heading_above_name(cell, first_line)
        or cell.find_leading("letter.postal_marks")
        or (find_label(cell, *PARTY_LABEL_KEYS) and not cell.text.partition(":")[2])
    )
