"""Finds the addressee, whose name must never become the sender."""

from collections.abc import Sequence

from couvert.extraction.details.address_blocks import AddressBlock, has_town
from couvert.extraction.details.letter import WINDOW_END, WINDOW_START, Letter
from couvert.extraction.details.lines import get_top, has_label, list_words
from couvert.extraction.details.names import Name, read_name
from couvert.extraction.details.roles import iterate_names_in_role, read_party_name
from couvert.extraction.details.sender_candidates import (
    find_labelled_names,
    find_names_outside_addresses,
)
from couvert.extraction.tokens.spans import Cell

_MIN_SURNAME_LENGTH = 3


def find_recipient_blocks(letter: Letter) -> list[AddressBlock]:
    """Return the blocks that are marked as the recipient's, else the one in the window."""
    marked_blocks = [block for block in letter.address_blocks if _is_marked(letter, block)]
    blocks = [block for block in letter.address_blocks if _can_be_addressee(letter, block)]
    if any(block in blocks for block in marked_blocks):
        return marked_blocks
    candidates = [
        *find_names_outside_addresses(letter),
        *find_labelled_names(letter, is_contract=True),
    ]
    sender_names = [candidate.name for candidate in candidates]
    unsigned_blocks = [
        block
        for block in blocks
        if not any(name.matches(other) for name in block.names for other in sender_names)
    ]
    in_window = [block for block in unsigned_blocks if get_top(block.lines[0]) >= WINDOW_START]
    # Without the geometry of a letter, as in a text file, the addressee follows the sender.
    later_blocks = [block for block in unsigned_blocks if not _is_first(letter, block)]
    rivals = in_window or later_blocks
    persons = [block for block in rivals if block.name and not block.name.is_organisation]
    return marked_blocks + (persons or rivals)[-1:]


def list_recipient_names(
    letter: Letter, blocks: Sequence[AddressBlock], *, is_contract: bool
) -> list[Name]:
    """Return the names in `blocks`, and those that a label gives to the recipient."""
    addressees = (read_party_name(line) for block in blocks for line in block.lines[:-1])
    roles = iterate_names_in_role(letter, "letter.recipient_labels", is_contract=is_contract)
    return [*filter(None, addressees), *(name for name, _ in roles)]


def _is_marked(letter: Letter, block: AddressBlock) -> bool:
    first_line = block.lines[0]
    if has_label(first_line, "letter.recipient_labels"):
        return True
    if first_line.find_leading("letter.forms_of_address"):
        return True
    return not _is_letterhead(block) and (
        any(line.find_leading("letter.forms_of_address") for line in block.lines)
        or _is_greeted(letter.salutation, block)
        or (_can_be_addressee(letter, block) and _follows_postal_line(first_line))
    )


def _is_letterhead(block: AddressBlock) -> bool:
    return block.starts_with_logo or block.is_followed_by_contact_data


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
    is_return_address = has_town(above) and read_name(above) and get_top(above) >= WINDOW_START
    return bool(is_return_address or above.find_leading("letter.postal_marks"))


def _can_be_addressee(letter: Letter, block: AddressBlock) -> bool:
    first_line = block.lines[0]
    return (
        get_top(first_line) < WINDOW_END
        and letter.is_above_salutation(first_line)
        and not _is_letterhead(block)
        and not has_label(first_line, "letter.sender_labels", "letter.issuing_party_labels")
    )


def _is_first(letter: Letter, block: AddressBlock) -> bool:
    """Return whether no other address or organisation precedes `block`, above it or to its left."""
    first_line, last_line = block.lines[0].box, block.lines[-1].box
    return not any(
        has_town(cell) or _names_other_organisation(cell, block)
        for cell in letter.cells
        if cell.box.top <= last_line.bottom
        and cell not in block.lines
        and (cell.box.top < first_line.top or cell.box.right < first_line.left)
    )


def _names_other_organisation(cell: Cell, block: AddressBlock) -> bool:
    name = read_name(cell)
    if name is None or not name.is_distinctive or not block.names:
        return False
    return not any(map(name.matches, block.names))
