"""The creditor of a bill that has no payment part: the account holder, else the sender."""

import re
from collections.abc import Collection, Iterable, Sequence
from dataclasses import replace
from itertools import takewhile

from couvert.extraction.bills.account_holder import iterate_account_holders
from couvert.extraction.bills.addresses import (
    iterate_following_parts,
    list_lines_below,
    list_parts,
    read_address,
)
from couvert.extraction.bills.countries import infer_country
from couvert.extraction.bills.debtor import find_labelled_debtor, list_recipient_cells
from couvert.extraction.bills.vat_number import find_vat_number
from couvert.extraction.details.address_blocks import has_town
from couvert.extraction.details.finding import Finding
from couvert.extraction.details.letter import Letter, create_letter
from couvert.extraction.details.lines import has_amount_in_row
from couvert.extraction.details.names import Name, read_name
from couvert.extraction.details.sender import Sender, find_sender
from couvert.extraction.results import PaymentSlip, SlipField
from couvert.extraction.tokens.page import TokenPage, tokenize_text
from couvert.extraction.tokens.spans import Cell, IbanToken, Span
from couvert.extraction.wording import fold_text
from couvert.swiss_payments.address import Address

_MAX_PLACE_COUNT = 10
_STREET_AND_TOWN_LINE_COUNT = 2


def add_creditor(
    slip: PaymentSlip,
    pages: Sequence[TokenPage],
    recipient_names: Collection[str] = (),
    sender_name: str | None = None,
) -> PaymentSlip:
    """Return `slip` with the creditor's name and address, where it lacks them.

    A name that has every word of one of `recipient_names` is never the creditor. `sender_name`
    is the stored sender of a document whose `pages` are only its text, without the layout.
    """
    letter = None if slip.creditor_address.town else create_letter(pages)
    if letter is None:
        return slip
    debtor = find_labelled_debtor(pages)
    if debtor and debtor.value.name:
        recipient_names = [*recipient_names, debtor.value.name]
    sender = find_sender(letter, is_excluded=lambda name: _is_recipient(name.text, recipient_names))
    if slip.creditor_name is None:
        holders = (
            holder
            for holder in iterate_account_holders(pages)
            if not _is_recipient(holder.value, recipient_names)
        )
        name = (
            next(holders, None)
            or _find_stored_sender(letter, sender_name, recipient_names)
            or sender
            or _find_only_company(letter, recipient_names)
        )
        if name is None:
            return slip
        origins = {**slip.origins, SlipField.CREDITOR_NAME: name.origin}
        slip = replace(slip, creditor_name=name.value, origins=origins)
    return _add_address(slip, letter, pages, sender)


def _find_stored_sender(
    letter: Letter, sender_name: str | None, recipient_names: Collection[str]
) -> Finding[str] | None:
    """A sender that the page does not print is the person who has passed the document on."""
    page = letter.first_page
    if not sender_name or _is_recipient(sender_name, recipient_names):
        return None
    start = page.text.find(sender_name)
    span = Span(page, start, start + len(sender_name))
    if start < 0 or span.cell in list_recipient_cells(letter):
        return None
    return Finding(sender_name, span.create_origin("_find_stored_sender"))


def _find_only_company(letter: Letter, recipient_names: Collection[str]) -> Finding[str] | None:
    """Return the one name with a legal form or an address that is no recipient, bank or item."""
    recipient_cells = list_recipient_cells(letter)
    names = [
        name
        for cell in letter.cells
        if (name := read_name(cell)) and (name.legal_form or has_town(cell))
        if not (cell in recipient_cells or _is_recipient(name.text, recipient_names))
        if not (_is_bank_line(cell) or has_amount_in_row(cell))
    ]
    if not names or not all(name.matches(names[0]) for name in names):
        return None
    return Finding(names[0].text, names[0].span.create_origin("_find_only_company"))


def _is_recipient(name: str, recipient_names: Collection[str]) -> bool:
    return any(_split_words(recipient) <= _split_words(name) for recipient in recipient_names)


def _split_words(text: str) -> set[str]:
    return set(re.findall(r"\w+", fold_text(text)))


def _add_address(
    slip: PaymentSlip, letter: Letter, pages: Sequence[TokenPage], sender: Sender | None
) -> PaymentSlip:
    """The address of the sender is also that of its owner, but not that of another company."""
    name = slip.creditor_name or ""
    recipient_cells = list_recipient_cells(letter)
    address = _find_address_after_name(pages, name, recipient_cells)
    if address is None and sender and not _is_other_company(name, sender.name):
        address = (
            _find_address_after_name(pages, " ".join(sender.name.words), recipient_cells)
            or _find_address_in_column(sender.name.span.cell, recipient_cells)
            or _find_letterhead_address(letter, recipient_cells)
        )
    if address is None and sender is None:
        address = _find_address_beside_tax_name(letter)
    if address is None:
        return slip
    vat_number = find_vat_number(pages)
    country = address.value.country or infer_country(
        address.value.postal_code or "", pages, vat_number.value if vat_number else None, slip.iban
    )
    return replace(
        slip,
        creditor_address=replace(address.value, country=country),
        origins={**slip.origins, SlipField.CREDITOR_ADDRESS: address.origin},
    )


def _is_other_company(name: str, sender: Name) -> bool:
    parsed_name = read_name(tokenize_text(name).sentences[0])
    return bool(parsed_name and parsed_name.is_organisation and not parsed_name.matches(sender))


def _find_address_after_name(
    pages: Sequence[TokenPage], name: str, recipient_cells: Collection[Cell]
) -> Finding[Address] | None:
    """Of the places that print `name`, prefer one that also has the street."""

    def is_outside_recipient(span: Span) -> bool:
        return span.cell not in recipient_cells

    def is_own_part(span: Span) -> bool:
        company = read_name(span) if span.start == span.cell.start else None
        is_other_company = company and company.legal_form and not company.matches_text(name)
        is_bank = span.find("accounts.bank_names")
        return is_outside_recipient(span) and not (is_other_company or is_bank)

    pattern = re.compile(r"\W{1,3}".join(re.findall(r"\w+", fold_text(name))) + r"\b\.?")
    addresses = (
        read_address(list(takewhile(is_own_part, parts)), "_find_address_after_name")
        for page in pages
        for match in list(pattern.finditer(fold_text(page.text)))[:_MAX_PLACE_COUNT]
        if match[0] and is_outside_recipient(Span(page, *match.span()))
        for parts in iterate_following_parts(Span(page, *match.span()))
    )
    return _choose_address(addresses)


def _find_address_in_column(
    name_cell: Cell, recipient_cells: Collection[Cell]
) -> Finding[Address] | None:
    """Read the two lines that are aligned below `name_cell`, also after a gap."""
    box = name_cell.box
    column = (
        cell
        for cell in name_cell.page.cells
        if cell.box.top > box.top and abs(cell.box.left - box.left) <= box.height
    )
    cells = sorted(column, key=lambda cell: cell.box.top)[:_STREET_AND_TOWN_LINE_COUNT]
    lines = takewhile(lambda cell: not (cell in recipient_cells or _is_bank_line(cell)), cells)
    return read_address(list_parts(list(lines)), "_find_address_in_column")


def _find_letterhead_address(
    letter: Letter, recipient_cells: Collection[Cell]
) -> Finding[Address] | None:
    """Read an address in the head or the footer that stands apart from the sender's name."""
    cells = [cell for cell in letter.cells if letter.is_in_head(cell) or letter.is_in_footer(cell)]
    blocks = ([cell, *list_lines_below(cell)] for cell in cells)
    return _choose_address(
        read_address(list_parts(lines), "_find_letterhead_address")
        for lines in blocks
        if not any(line in recipient_cells or _is_bank_line(line) for line in lines)
    )


def _find_address_beside_tax_name(letter: Letter) -> Finding[Address] | None:
    """Read a footer such as "Mekelpad 8, 2628 CD Delft · VAT ID NL…", which has no name."""
    lines = (cell for cell in letter.cells if letter.is_in_footer(cell) and cell.find("vat.names"))
    return _choose_address(
        read_address(list_parts([line]), "_find_address_beside_tax_name") for line in lines
    )


def _is_bank_line(line: Cell) -> bool:
    lines = filter(None, (line, line.cell_above))
    return any(cell.find("letter.bank_labels") or cell.get_tokens(IbanToken) for cell in lines)


def _choose_address(addresses: Iterable[Finding[Address] | None]) -> Finding[Address] | None:
    return max(
        filter(None, addresses),
        key=lambda address: bool(address.value.building_number),
        default=None,
    )
