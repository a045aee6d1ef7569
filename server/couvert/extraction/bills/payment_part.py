"""The printed payment part of a QR-bill, for when its code cannot be decoded."""

import re
import statistics
from collections.abc import Iterator
from itertools import islice, pairwise, takewhile
from math import inf

from couvert.extraction.bills.amounts import PrintedAmount, find_amounts, find_currency
from couvert.extraction.bills.identifiers import (
    PrintedIban,
    find_ibans,
    find_reference,
    get_iban_country,
)
from couvert.extraction.bills.passages import SearchablePage, find_mentions
from couvert.extraction.bills.slip_draft import SlipDraft, SlipSource
from couvert.extraction.layout import PageText
from couvert.extraction.wording import compile_wording, fold_text
from couvert.swiss_payments.address import Address, is_town_line, parse_address_lines

_ACCOUNT_HEADING = compile_wording("{account_headings}")
_INFORMATION_HEADING = compile_wording("{information_headings}")
_MESSAGE_END = compile_wording("{debtor_headings}|//")
_CURRENCY_CODE = re.compile(r"\b(?:chf|eur)\b")

# The receipt and the payment part repeat the heading within this many line heights.
_MAX_HEADING_OFFSET = 12
_MAX_CREDITOR_LINES = 5
_MAX_MESSAGE_LINES = 3


def read_payment_parts(page: SearchablePage, decoded_count: int) -> list[SlipDraft]:
    """Return each part with a legible IBAN, unless `decoded_count` codes account for all parts."""
    if not _ACCOUNT_HEADING.search(page.folded_text):
        return []
    parts = list(_split_into_parts(page))
    if len(parts) <= decoded_count:
        return []
    return [_read_part(part, ibans) for part in parts if (ibans := find_ibans([part]))]


def _split_into_parts(page: SearchablePage) -> Iterator[SearchablePage]:
    tops: list[float] = []
    for heading in find_mentions([page], _ACCOUNT_HEADING):
        cell = heading.passage.cell
        if not tops or cell.top - tops[-1] > _MAX_HEADING_OFFSET * cell.height:
            tops.append(cell.top)
    for top, bottom in pairwise([*tops, inf]):
        cells = [cell for cell in page.page_text.cells if top <= cell.center_y < bottom]
        yield SearchablePage(page.index, PageText("\n".join(cell.text for cell in cells), cells))


def _read_part(part: SearchablePage, ibans: list[PrintedIban]) -> SlipDraft:
    iban = ibans[0].value
    creditor_name, creditor_address = _read_creditor(part, ibans)
    amount = _read_amount(part)
    return SlipDraft(
        source=SlipSource.PAYMENT_PART,
        page_index=part.index,
        creditor_name=creditor_name,
        creditor_address=creditor_address,
        iban=iban,
        reference=find_reference([part], iban),
        amount=amount.value if amount else None,
        currency=find_currency(amount, [part]),
        message=_read_message(part),
    )


def _read_creditor(part: SearchablePage, ibans: list[PrintedIban]) -> tuple[str | None, Address]:
    """Read the lines below an IBAN. The payment part, on the right, has the larger type."""
    name = None
    iban_cells = (iban.mention.passage.cell for iban in ibans)
    for iban_cell in sorted(iban_cells, key=lambda cell: -cell.left):
        column = islice(part.page_text.iterate_column(iban_cell), _MAX_CREDITOR_LINES)
        lines = [cell.text for cell in column]
        name = name or next(iter(lines), None)
        leading_lines = list(takewhile(lambda line: not is_town_line(line), lines))
        if 0 < len(leading_lines) < len(lines):
            town_line = lines[len(leading_lines)]
            street_line = leading_lines.pop() if len(leading_lines) > 1 else ""
            address = parse_address_lines(street_line, town_line, get_iban_country(ibans[0].value))
            return " ".join(leading_lines), address
    return name, Address()


def _read_amount(part: SearchablePage) -> PrintedAmount | None:
    """Read the amount beside the currency code, preferably that of the payment part."""
    codes = [code for code in find_mentions([part], _CURRENCY_CODE) if code.starts_cell]
    codes.sort(key=lambda code: -code.passage.cell.left)
    amounts = [
        amount for code in codes for amount in find_amounts(code.match[0] + code.text_after)[:1]
    ]
    return statistics.mode(amounts) if amounts else None


def _read_message(part: SearchablePage) -> str | None:
    heading = next(find_mentions([part], _INFORMATION_HEADING), None)
    if heading is None:
        return None
    column = islice(part.page_text.iterate_column(heading.passage.cell), _MAX_MESSAGE_LINES)
    lines = takewhile(lambda cell: not _MESSAGE_END.match(fold_text(cell.text)), column)
    return " ".join(cell.text for cell in lines) or None
