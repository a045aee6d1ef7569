"""The places where a document names its sender. Each function is one rule."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import pairwise

from couvert.extraction.details.address_blocks import AddressBlock, has_town
from couvert.extraction.details.document_date import find_dateline
from couvert.extraction.details.letter import WINDOW_END, WINDOW_START, Letter
from couvert.extraction.details.lines import (
    SIMILAR_SIZE_RATIO,
    find_label,
    get_rest_of_cell,
    get_size,
    get_top,
    has_contact_data,
    has_label,
    is_close_beside,
    is_next_line,
    is_same_size,
    split_parts,
)
from couvert.extraction.details.logos import is_logo, join_logo_lines
from couvert.extraction.details.names import (
    Name,
    read_company_in_sentence,
    read_name,
)
from couvert.extraction.details.roles import iterate_names_in_role
from couvert.extraction.tokens.spans import Cell, DateToken, IbanToken, Phrase, Span

STRONG, MEDIUM, WEAK = 3, 2, 1

_RETURN_ADDRESS_END = 0.3
_MAX_SIGNATURE_LINE_COUNT = 3
_MAX_SIGNATURE_HEIGHT = 0.15
_MAX_CONTACT_LINE_COUNT = 4


@dataclass(frozen=True)
class Candidate:
    name: Name
    rule: str
    weight: int
    label: Phrase | None = None


def find_names_outside_addresses(letter: Letter) -> list[Candidate]:
    """Return the candidates that do not depend on which address is the recipient's."""
    return [*find_return_addresses(letter), *find_signatures(letter), *find_footer_names(letter)]


def find_return_addresses(letter: Letter) -> Iterator[Candidate]:
    """Yield the name in a one-line address above the text, as over the recipient's address."""
    for cell in letter.cells:
        is_above_text = get_top(cell) < _RETURN_ADDRESS_END and letter.is_above_salutation(cell)
        if not is_above_text or cell in letter.address_cells or _is_labelled_recipient(cell):
            continue
        # Wide gaps split the small print of a return address into cells.
        is_small = get_size(cell) < SIMILAR_SIZE_RATIO * letter.body_size
        starts_address = is_small and _continues_with_town(cell)
        is_address = has_town(cell) or starts_address or cell.find_leading("letter.postal_marks")
        if is_address and (name := _read_name_beside_address(cell)):
            # A party of a contract or of a lawsuit also has its address on one line.
            is_in_position = (
                is_small or get_top(cell) < WINDOW_START or cell.cell_below in letter.address_cells
            )
            weight = WEAK + name.is_organisation + is_in_position
            yield Candidate(name, "find_return_addresses", weight)


def find_signatures(letter: Letter) -> Iterator[Candidate]:
    """Yield the first organisation below the complimentary close, else the first person."""
    closing = letter.closing
    if closing is None:
        return
    lines = [
        cell
        for cell in closing.page.cells
        if 0 < get_top(cell) - get_top(closing) < _MAX_SIGNATURE_HEIGHT
        and cell.box.right > closing.box.left
        and cell.box.top > closing.box.center_y
    ]
    names = list(filter(None, map(_read_signature_name, lines[:_MAX_SIGNATURE_LINE_COUNT])))
    companies = [name for name in names if name.legal_form]
    # Below a person's name, a word such as "Verwaltung" belongs to the job title.
    if companies or (names and names[0].is_distinctive):
        yield Candidate((companies or names)[0], "find_signatures", STRONG)
    elif names:
        yield Candidate(names[0], "find_signatures", WEAK)


def find_names_below_dateline(letter: Letter) -> Iterator[Candidate]:
    """Yield the organisation that signs a policy or a certificate below its place and date."""
    if letter.closing:
        return
    lower_cells = [cell for cell in letter.cells if get_top(cell) > WINDOW_END]
    later_cells = [cell for page in letter.pages[1:] for cell in page.cells]
    for dateline in filter(find_dateline, lower_cells + later_cells):
        below = dateline.cell_below
        name = _read_signature_name(below) if below else None
        if name and name.is_distinctive:
            yield Candidate(name, "find_names_below_dateline", MEDIUM)


def find_contact_names(letter: Letter) -> Iterator[Candidate]:
    """Yield a company above its contact data, where the address has no known postal code."""
    for cell in letter.cells:
        is_above_text = get_top(cell) < WINDOW_END and letter.is_above_salutation(cell)
        if not is_above_text or cell in letter.address_cells or _is_labelled_recipient(cell):
            continue
        name = read_name(cell) if cell.find("companies.legal_forms") else None
        if name and name.legal_form and any(map(has_contact_data, _iterate_next_lines(cell))):
            yield Candidate(name, "find_contact_names", MEDIUM)


def find_footer_names(letter: Letter) -> Iterator[Candidate]:
    """Yield the organisations in the footer of the first page, apart from the sender's bank."""
    for cell in filter(letter.is_in_footer, letter.cells):
        name = _read_signature_name(cell) or (
            read_company_in_sentence(cell) if has_town(cell) else None
        )
        if name and not (_is_bank_detail(name) or _is_labelled_recipient(cell)):
            has_address = has_town(cell) or has_contact_data(cell) or _heads_contact_data(cell)
            yield Candidate(name, "find_footer_names", WEAK + bool(name.legal_form) + has_address)


def find_address_names(letter: Letter, blocks: Sequence[AddressBlock]) -> Iterator[Candidate]:
    """Yield the name of each of `blocks`, which are not the recipient's."""
    for block in blocks:
        if (name := block.name) and not _is_bank_detail(name):
            name = join_logo_lines(letter, name)
            is_letterhead = letter.is_in_head(block.lines[0]) or block.is_followed_by_contact_data
            weight = WEAK + is_letterhead + name.is_organisation
            yield Candidate(name, "find_address_names", weight)


def find_letterhead_names(letter: Letter, address_cells: set[Cell]) -> Iterator[Candidate]:
    """Yield the names at the top of the page. `address_cells` are the recipient's."""
    for cell in filter(letter.is_in_head, letter.cells):
        name = read_name(cell)
        if not name or cell in address_cells or _is_field_value(cell):
            continue
        name = join_logo_lines(letter, name)
        if name.is_distinctive or (name.is_organisation and is_logo(letter, cell)):
            is_certain = name.legal_form or letter.is_emphasised(cell)
            yield Candidate(name, "find_letterhead_names", MEDIUM + bool(is_certain))
        elif has_contact_data(cell) or _heads_contact_data(cell) or is_logo(letter, cell):
            yield Candidate(name, "find_letterhead_names", MEDIUM)
        elif letter.is_emphasised(cell) or cell is letter.cells[0]:
            yield Candidate(name, "find_letterhead_names", WEAK)


def find_labelled_names(letter: Letter, *, is_contract: bool) -> Iterator[Candidate]:
    """Yield the names after a label such as "Absender" or, in a contract, "Vermieterin"."""
    keys = ["letter.sender_labels", *(["letter.issuing_party_labels"] if is_contract else [])]
    for name, label in iterate_names_in_role(letter, *keys, is_contract=is_contract):
        yield Candidate(name, "find_labelled_names", STRONG, label)


def _iterate_next_lines(cell: Cell) -> Iterator[Cell]:
    for _ in range(_MAX_CONTACT_LINE_COUNT):
        below = cell.cell_below
        if not below or not is_next_line(cell, below):
            return
        yield below
        cell = below


def _read_signature_name(line: Cell) -> Name | None:
    possessive = line.find_leading("letter.possessives")
    return read_name(get_rest_of_cell(possessive) if possessive else line)


def _read_name_beside_address(cell: Cell) -> Name | None:
    """Read "P.P. CH-8002 Zürich · Muster AG" or "Abs. Eva Roth, Weg 1, 3007 Bern"."""
    prefix = cell.find_leading("letter.postal_marks", "letter.sender_labels")
    parts = split_parts(get_rest_of_cell(prefix) if prefix else cell)
    if not parts or cell.get_tokens(DateToken):
        return None
    organisations = (name for name in map(read_name, parts) if name and name.is_organisation)
    if prefix:
        return next(organisations, None) or (read_name(parts[0]) if has_town(cell) else None)
    return read_name(cell)


def _is_bank_detail(name: Name) -> bool:
    """Return whether `name` is the bank that keeps the sender's account."""
    cell = name.span.cell
    if has_label(cell, "letter.bank_labels"):
        return True
    is_bank = name.span.find("companies.banks")
    lines = filter(None, (cell, cell.cell_below, cell.cell_above))
    return bool(is_bank) and not has_town(cell) and any(x.get_tokens(IbanToken) for x in lines)


def _is_labelled_recipient(cell: Cell) -> bool:
    return has_label(cell, "letter.recipient_labels")


def _continues_with_town(cell: Cell) -> bool:
    for left_cell, right_cell in pairwise([cell, *cell.right_cells]):
        if not (is_close_beside(left_cell, right_cell) and is_same_size(cell, right_cell)):
            return False
        if has_town(right_cell):
            return True
    return False


def _is_field_value(cell: Cell) -> bool:
    label: Span | None = cell.left_cell
    keys = ("letter.field_labels", "letter.recipient_labels", "letter.issuing_party_labels")
    return bool(label and (label.text.endswith(":") or find_label(label, *keys)))


def _heads_contact_data(cell: Cell) -> bool:
    """Return whether an address or a telephone number is directly below `cell`."""
    below = cell.cell_below
    return bool(
        below and is_next_line(cell, below) and (has_town(below) or has_contact_data(below))
    )
