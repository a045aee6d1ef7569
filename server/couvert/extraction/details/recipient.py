"""Finds the addressee, whose name must never become the sender."""

from collections.abc import Iterator, Sequence

from couvert.extraction.details.address_blocks import AddressBlock, has_town
from couvert.extraction.details.letter import Letter
from couvert.extraction.details.lines import (
    find_label,
    get_top,
    iterate_label_values,
    list_words,
)
from couvert.extraction.details.names import Name, read_name
from couvert.extraction.details.sender_candidates import find_names_outside_addresses
from couvert.extraction.tokens.spans import Cell, Span

# The envelope's window, left or right, in fractions of the page's height.
_WINDOW_START = 0.12
_WINDOW_END = 0.34
_MIN_SURNAME_LENGTH = 3


def find_recipient_blocks(letter: Letter) -> list[AddressBlock]:
    """Return the blocks that are marked as the recipient's, else the one in the window."""
    marked_blocks = [block for block in letter.address_blocks if _is_marked(letter, block)]
    blocks = [block for block in letter.address_blocks if _can_be_addressee(letter, block)]
    if any(block in blocks for block in marked_blocks):
        return marked_blocks
    sender_names = [candidate.name for candidate in find_names_outside_addresses(letter)]
    unsigned_blocks = [
        block
        for block in blocks
        if not any(name.matches(other) for name in block.names for other in sender_names)
    ]
    in_window = [block for block in unsigned_blocks if get_top(block.lines[0]) >= _WINDOW_START]
    # Without the geometry of a letter, as in a text file, the addressee follows the sender.
    later_blocks = [block for block in unsigned_blocks if not _is_first(letter, block)]
    return marked_blocks + (in_window or later_blocks)[-1:]


def iterate_recipient_names(letter: Letter, blocks: Sequence[AddressBlock]) -> Iterator[Name]:
    """Yield the names in `blocks`, and those that a label gives to the recipient."""
    lines: list[Span] = [line for block in blocks for line in block.lines[:-1]]
    for cell in letter.cells:
        if label := find_label(cell, "letter.recipient_labels"):
            lines += list(iterate_label_values(label))[:1]
    yield from filter(None, map(read_addressee, lines))


def read_addressee(line: Span) -> Name | None:
    form = line.find_leading("letter.forms_of_address")
    return read_name(Span(line.page, min(form.end + 1, line.end), line.end) if form else line)


def _is_marked(letter: Letter, block: AddressBlock) -> bool:
    first_line = block.lines[0]
    neighbours = filter(None, (first_line, first_line.cell_above, first_line.left_cell))
    if any(find_label(cell, "letter.recipient_labels") for cell in neighbours):
        return True
    if block.is_followed_by_contact_data:
        return False
    return (
        any(line.find_leading("letter.forms_of_address") for line in block.lines)
        or _is_greeted(letter.salutation, block)
        or (_can_be_addressee(letter, block) and _follows_postal_line(first_line))
    )


def _is_greeted(salutation: Cell | None, block: AddressBlock) -> bool:
    """Return whether `salutation` has the first or last name of a person in `block`."""
    greeted_words = set(list_words(salutation)[:5]) if salutation else set()
    persons = [name for name in block.names if not name.is_organisation]
    words = {word for name in persons for word in (name.words[0], name.words[-1])}
    return any(len(word) >= _MIN_SURNAME_LENGTH for word in words & greeted_words)


def _follows_postal_line(first_line: Cell) -> bool:
    above = first_line.cell_above
    if not above:
        return False
    is_return_address = has_town(above) and read_name(above) and get_top(above) >= _WINDOW_START
    return bool(is_return_address or above.find_leading("letter.postal_marks"))


def _can_be_addressee(letter: Letter, block: AddressBlock) -> bool:
    first_line = block.lines[0]
    neighbours = filter(None, (first_line.cell_above, first_line.left_cell))
    sender_keys = ("letter.sender_labels", "letter.issuing_party_labels")
    return (
        get_top(first_line) < _WINDOW_END
        and letter.is_above_salutation(first_line)
        and not block.is_followed_by_contact_data
        and not any(find_label(cell, *sender_keys) for cell in neighbours)
    )


def _is_first(letter: Letter, block: AddressBlock) -> bool:
    """Return whether no other address precedes `block`, nor stands to its left."""
    return not any(
        has_town(cell) and cell.box.top <= block.lines[-1].box.bottom and cell not in block.lines
        for cell in letter.cells
        if cell.box.top < block.lines[0].box.top or cell.box.right < block.lines[0].box.left
    )
