"""The debtor of a bill: the party after a label such as "Zahlbar durch", else the addressee."""

from collections.abc import Sequence

from couvert.extraction.bills.addresses import list_lines_below, list_parts, read_address
from couvert.extraction.details.address_blocks import AddressBlock, has_town
from couvert.extraction.details.finding import Finding
from couvert.extraction.details.letter import Letter, create_letter
from couvert.extraction.details.lines import find_label, has_label, iterate_label_values
from couvert.extraction.details.recipient import find_recipient_blocks
from couvert.extraction.details.roles import read_party_name
from couvert.extraction.tokens.page import TokenPage
from couvert.extraction.tokens.spans import Cell, Phrase, Span
from couvert.swiss_payments.address import Address, Party

_LABEL_KEYS = ("payment_part.debtor_headings", "parties.debtor_labels")


def find_debtor(pages: Sequence[TokenPage]) -> Finding[Party] | None:
    letter = create_letter(pages)
    return find_labelled_debtor(pages) or (_find_addressee(letter) if letter else None)


def list_recipient_cells(letter: Letter) -> set[Cell]:
    """Return the lines of the recipient's address, also a single one such as "To: Anna, …"."""
    block_lines = {line for block in find_recipient_blocks(letter) for line in block.lines}
    return block_lines | {
        cell
        for cell in letter.cells
        if has_town(cell) and has_label(cell, "letter.recipient_labels", *_LABEL_KEYS)
    }


def find_labelled_debtor(pages: Sequence[TokenPage]) -> Finding[Party] | None:
    for phrase in (phrase for page in pages for phrase in page.find(*_LABEL_KEYS)):
        # "Zahlbar durch (Name/Adresse)" heads the empty field of a payment part.
        if find_label(phrase.cell, *_LABEL_KEYS) and "(" not in phrase.cell.text:
            for value in list(iterate_label_values(phrase))[:1]:
                lines = [value, *list_lines_below(value.cell)]
                if debtor := _read_debtor(lines, "find_labelled_debtor", phrase):
                    return debtor
    return None


def _find_addressee(letter: Letter) -> Finding[Party] | None:
    blocks = (block for block in find_recipient_blocks(letter) if not _is_delivery_address(block))
    debtors = (
        _read_debtor([*block.lines, *list_lines_below(block.lines[-1])[:1]], "_find_addressee")
        for block in blocks
    )
    return next(filter(None, debtors), None)


def _is_delivery_address(block: AddressBlock) -> bool:
    first_line = block.lines[0]
    cells = filter(None, (first_line, first_line.cell_above, first_line.left_cell))
    return any(cell.find_leading("parties.delivery_labels") for cell in cells)


def _read_debtor(
    lines: Sequence[Span], rule: str, label: Phrase | None = None
) -> Finding[Party] | None:
    """Read the name on the first line, or on the second below a form of address."""
    name_lines = (line for line in lines[:2] if not line.find_leading("letter.number_labels"))
    name = next(filter(None, map(read_party_name, name_lines)), None)
    if name is None:
        return None
    parts = [part for part in list_parts(lines) if part.start != name.span.start]
    address = read_address(parts, rule)
    origin = name.span.create_origin(rule, label)
    return Finding(Party(name.text, address.value if address else Address()), origin)
