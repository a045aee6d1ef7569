"""The printed payment part of a QR-bill, for when its code cannot be decoded."""

import statistics
from collections.abc import Iterator
from itertools import islice, takewhile

from couvert.extraction.bills.accounts import find_reference
from couvert.extraction.bills.confidence import PAYMENT_PART_CONFIDENCE
from couvert.extraction.bills.payable_amount import find_currency
from couvert.extraction.details.finding import collect_origins
from couvert.extraction.results import PaymentSlip, SlipField
from couvert.extraction.tokens.page import TokenPage
from couvert.extraction.tokens.spans import AmountToken, Cell, CurrencyToken, IbanToken, Span
from couvert.swiss_payments.address import Address, is_town_line, parse_address_lines
from couvert.swiss_payments.currency import parse_currency
from couvert.swiss_payments.iban import is_swiss_iban, is_valid_iban

# The receipt and the payment part repeat the heading within this many line heights.
_MAX_HEADING_OFFSET = 12
_MAX_CREDITOR_LINES = 5
_MAX_MESSAGE_LINES = 3


def read_payment_parts(page: TokenPage, decoded_count: int) -> list[PaymentSlip]:
    """Return each part with a legible IBAN, unless `decoded_count` codes account for all parts."""
    if not page.may_contain("payment_part.account_headings"):
        return []
    tops: list[float] = []
    for heading in page.find("payment_part.account_headings"):
        box = heading.cell.box
        if not tops or box.top - tops[-1] > _MAX_HEADING_OFFSET * box.height:
            tops.append(box.top)
    if len(tops) <= decoded_count:
        return []
    return [_read_payment_part(part) for part in page.split(tops)[1:] if part.get_tokens(IbanToken)]


def _read_payment_part(part: TokenPage) -> PaymentSlip:
    ibans = part.get_tokens(IbanToken)
    iban = max(ibans, key=lambda token: is_valid_iban(token.value))
    name_cells, address_cells = _find_creditor_lines(ibans)
    street_line, town_line = ["", "", *(cell.text for cell in address_cells)][-2:]
    country = iban.value[:2] if is_swiss_iban(iban.value) else None
    reference = find_reference([part], iban.value)
    amount = _find_amount(part)
    currency = find_currency(amount, [part])
    spans: dict[SlipField, Span | None] = {
        SlipField.CREDITOR_NAME: next(iter(name_cells), None),
        SlipField.CREDITOR_ADDRESS: next(reversed(address_cells), None),
        SlipField.IBAN: iban,
        SlipField.AMOUNT: amount,
    }
    return PaymentSlip(
        page_index=part.index,
        creditor_name=" ".join(cell.text for cell in name_cells) or None,
        creditor_address=parse_address_lines(street_line, town_line, country)
        if town_line
        else Address(),
        iban=iban.value,
        reference=reference.value if reference else None,
        amount=amount.value if amount else None,
        currency=parse_currency(currency.value) if currency else None,
        message=_read_message(part),
        due_date=None,
        confidence=PAYMENT_PART_CONFIDENCE,
        fields_to_check=(),
        origins={
            field: span.create_origin("_read_payment_part") for field, span in spans.items() if span
        }
        | collect_origins({SlipField.REFERENCE: reference, SlipField.CURRENCY: currency}),
    )


def _find_creditor_lines(ibans: list[IbanToken]) -> tuple[list[Cell], list[Cell]]:
    """Return the name and the address below an IBAN. The right one has the larger type."""
    first_lines: list[Cell] = []
    for iban in sorted(ibans, key=lambda token: -token.cell.box.left):
        lines = list(islice(_iterate_column(iban.cell), _MAX_CREDITOR_LINES))
        first_lines = first_lines or lines[:1]
        town_index = next((i for i, line in enumerate(lines) if is_town_line(line.text)), 0)
        if town_index:
            address_index = max(1, town_index - 1)
            return lines[:address_index], lines[address_index : town_index + 1]
    return first_lines, []


def _find_amount(part: TokenPage) -> AmountToken | None:
    """Return the amount beside the currency code, preferably that of the payment part."""
    amounts: list[AmountToken] = []
    for cell in sorted(part.cells, key=lambda cell: -cell.box.left):
        code = cell.first_token
        if isinstance(code, AmountToken | CurrencyToken) and code.currency:
            spans = (cell, *cell.right_cells[:1])
            amounts += [amount for span in spans for amount in span.get_tokens(AmountToken)][:1]
    value = statistics.mode(amount.value for amount in amounts) if amounts else None
    return next((amount for amount in amounts if amount.value == value), None)


def _read_message(part: TokenPage) -> str | None:
    def is_message(cell: Cell) -> bool:
        return not (cell.text.startswith("//") or cell.find_leading("payment_part.debtor_headings"))

    for heading in part.find("payment_part.information_headings"):
        lines = takewhile(is_message, islice(_iterate_column(heading.cell), _MAX_MESSAGE_LINES))
        return " ".join(cell.text for cell in lines) or None
    return None


def _iterate_column(heading: Cell) -> Iterator[Cell]:
    cell = heading.cell_below
    while cell:
        yield cell
        cell = cell.cell_below
