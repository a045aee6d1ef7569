"""The VAT number and the VAT that a bill prints."""

import re
from bisect import bisect_left
from collections.abc import Iterator, Sequence
from decimal import Decimal

from couvert.extraction.details.finding import Finding
from couvert.extraction.results import VatLine
from couvert.extraction.tokens.labels import find_heading
from couvert.extraction.tokens.page import TokenPage
from couvert.extraction.tokens.spans import (
    AmountToken,
    Cell,
    IbanToken,
    PercentToken,
    Phrase,
    Span,
    Word,
)
from couvert.swiss_payments.vat import normalize_vat_number

_SWISS_NUMBER = re.compile(r"\bCHE[- \u2013]?[0-9]{3}[. ]?[0-9]{3}[. ]?[0-9]{3}(?![0-9])")
_FOREIGN_NUMBER = re.compile(r"\b[A-Z]{2} ?U?[0-9](?: ?[0-9]){7,11}(?:B[0-9]{2})?\b")
_MAX_RATE = 27
_MAX_RATE_COUNT = 200
_MAX_TABLE_ROW_COUNT = 4
# Swiss bills round the tax to five centimes.
_MAX_ROUNDING = Decimal("0.03")


def find_vat_number(pages: Sequence[TokenPage]) -> Finding[str] | None:
    """Return the first VAT number that is not marked as the debtor's. A bare UID is none."""
    for page in pages:
        matches = [*_SWISS_NUMBER.finditer(page.text), *_FOREIGN_NUMBER.finditer(page.text)]
        for span in (Span(page, *match.span()) for match in matches):
            labels = _list_labels(span)
            name = next((name for label in labels for name in label.find("vat.names")), None)
            is_debtors = any(label.find("vat.debtor_words") for label in labels[:1])
            number = normalize_vat_number(span.text)
            if number and name and not is_debtors and not span.get_tokens(IbanToken):
                return Finding(number, span.create_origin("find_vat_number", name))
    return None


def _list_labels(number: Span) -> list[Span]:
    """Return the text before `number`, else the cell that labels it, then the text after it."""
    cell = number.cell
    before = Span(number.page, cell.start, number.start)
    label = before if before.text else cell.left_cell or find_heading(cell) or before
    return [label, Span(number.page, number.end, cell.end)]


def find_vat_lines(pages: Sequence[TokenPage]) -> Finding[tuple[VatLine, ...]] | None:
    """Return each rate that is called VAT, with the amount beside it that is its share of another.

    Of several such amounts, the largest is the total at that rate.
    """
    rates = [
        (rate, name)
        for page in pages
        for rate in page.get_tokens(PercentToken)[-_MAX_RATE_COUNT:]
        if rate.value <= _MAX_RATE and (name := _find_vat_name(rate))
    ]
    if not rates:
        return None
    bases = sorted({token.value for page in pages for token in page.get_tokens(AmountToken)})
    amounts_by_rate: dict[Decimal, list[Decimal]] = {}
    for rate, _ in rates:
        amounts_by_rate.setdefault(rate.value, []).extend(
            amount.value
            for amount in _iterate_amounts_beside(rate)
            if _is_share(amount.value, rate.value, bases)
        )
    lines = [VatLine(rate, max(amounts, default=None)) for rate, amounts in amounts_by_rate.items()]
    # Beside rates with amounts, one without is from general terms.
    lines = [line for line in lines if line.amount is not None] or lines
    rate, name = next((rate, name) for rate, name in rates if rate.value == lines[0].rate)
    return Finding(tuple(lines), rate.create_origin("find_vat_lines", name))


def _find_vat_name(rate: PercentToken) -> Phrase | None:
    """Return the name of the tax beside `rate`, or above it in a table that has only numbers."""
    cell = rate.cell
    if _is_other_rate(rate):
        return None
    neighbours = [cell, *filter(None, [cell.left_cell]), *cell.right_cells[:1]]
    if name := next((name for other in neighbours for name in other.find("vat.names")), None):
        return name
    if any(_has_text(other) for other in cell.row):
        return None
    for _ in range(_MAX_TABLE_ROW_COUNT):
        if (heading := find_heading(cell)) is None:
            break
        if any(map(_has_text, heading.row)):
            return next((name for other in heading.row for name in other.find("vat.names")), None)
        cell = heading
    return None


def _is_other_rate(rate: PercentToken) -> bool:
    """Return whether the phrase nearest to `rate` is one such as "Skonto"."""
    phrases = rate.cell.find("vat.names", "vat.other_rates")
    nearest = min(
        phrases,
        key=lambda phrase: max(phrase.start - rate.end, rate.start - phrase.end),
        default=None,
    )
    return nearest is not None and nearest.entry.key == "vat.other_rates"


def _has_text(cell: Cell) -> bool:
    """A till receipt gives each rate a letter."""
    return any(len(word.text) > 1 and word.text.isalpha() for word in cell.get_tokens(Word))


def _iterate_amounts_beside(rate: PercentToken) -> Iterator[AmountToken]:
    for cell in (*rate.cell.row, *filter(None, [rate.cell.cell_below])):
        yield from cell.get_tokens(AmountToken)


def _is_share(amount: Decimal, rate: Decimal, bases: Sequence[Decimal]) -> bool:
    """Return whether `amount` is the tax on one of the sorted `bases`, or is included in one."""
    if rate == 0 or amount <= 0:
        return rate == amount
    for factor in (100 / rate, (100 + rate) / rate):
        index = bisect_left(bases, (amount - _MAX_ROUNDING) * factor)
        if index < len(bases) and bases[index] <= (amount + _MAX_ROUNDING) * factor:
            return True
    return False
