"""The VAT that a bill prints. An amount counts only if it is the rate's share of a printed one."""

from bisect import bisect_left
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from decimal import Decimal

from couvert.extraction.details.finding import Finding
from couvert.extraction.results import VatLine
from couvert.extraction.tokens.labels import find_heading
from couvert.extraction.tokens.page import TokenPage
from couvert.extraction.tokens.spans import (
    AmountToken,
    Cell,
    NumberToken,
    PercentToken,
    Phrase,
    Span,
    Word,
)

_MAX_RATE = 27
# The summary follows the items, each of which can state its rate.
_MAX_RATE_COUNT = 100
_MAX_TABLE_ROW_COUNT = 4
# Swiss bills round the tax to five centimes.
_MAX_ROUNDING = Decimal("0.03")


@dataclass(frozen=True)
class _PrintedRate:
    """A rate, the word that calls it VAT, and the amounts on its line."""

    token: PercentToken | NumberToken
    name: Phrase
    amounts: list[Decimal]


def find_vat_lines(pages: Sequence[TokenPage]) -> Finding[tuple[VatLine, ...]] | None:
    """Return each rate with its amount. Of several amounts, the largest is the rate's total."""
    rates = [
        rate
        for page in pages
        if page.find("vat.names")
        for rate in (*_iterate_percentages(page), *_iterate_table_rates(page))
    ]
    if not rates:
        return None
    bases = sorted({token.value for page in pages for token in page.get_tokens(AmountToken)})
    amounts_by_rate: dict[Decimal, list[Decimal]] = {}
    for rate in rates:
        amounts = (amount for amount in rate.amounts if _is_share(amount, rate.token.value, bases))
        amounts_by_rate.setdefault(rate.token.value, []).extend(amounts)
    lines = [VatLine(rate, max(amounts, default=None)) for rate, amounts in amounts_by_rate.items()]
    # Beside rates with amounts, one without is from general terms.
    lines = _read_shares_of_sum(rates, bases) or [x for x in lines if x.amount is not None] or lines
    first = next(rate for rate in rates if rate.token.value == lines[0].rate)
    return Finding(tuple(lines), first.token.create_origin("find_vat_lines", first.name))


def _iterate_percentages(page: TokenPage) -> Iterator[_PrintedRate]:
    """As in "MWST 8.1 %  15.39", or in a table of numbers below a heading that names the tax."""
    for token in page.get_tokens(PercentToken)[-_MAX_RATE_COUNT:]:
        cell = token.cell
        if token.value > _MAX_RATE or _is_other_rate(token):
            continue
        labels = [cell, *filter(None, [cell.left_cell]), *cell.right_cells[:1]]
        heading = None if any(map(_has_text, cell.row)) else _find_column_heading(cell)
        if name := _find_name([*labels, *(heading.row if heading else [])]):
            yield _PrintedRate(token, name, _list_rate_amounts(token))


def _list_rate_amounts(rate: PercentToken) -> list[Decimal]:
    """Return the amounts of the line. Of several rates in one cell, each has the one after it."""
    cell = rate.cell
    following = Span(rate.page, rate.end, cell.end).get_tokens(AmountToken)
    if following and len(cell.get_tokens(PercentToken)) > 1:
        return [following[0].value]
    # In a row of headings, the amount is below its rate.
    return _list_amounts(cell.row) or _list_amounts(list(filter(None, [cell.cell_below])))


def _iterate_table_rates(page: TokenPage) -> Iterator[_PrintedRate]:
    """As in a column "MwSt-%" of bare numbers, whose rows have both the base and the tax."""
    cells = [cell for cell in page.cells if _is_bare_rate(cell)][-_MAX_RATE_COUNT:]
    for cell in cells:
        [token] = cell.get_tokens(NumberToken)
        others = [other for other in cell.row if other is not cell]
        bases = sorted(_list_amounts(others))
        amounts = [amount for amount in bases if _is_share(amount, token.value, bases)]
        is_item = any(_has_text(other) and not other.find("vat.names") for other in others)
        if is_item or not amounts:
            continue
        heading = _find_column_heading(cell)
        headings = heading.row if heading and "%" in heading.text else filter(None, [heading])
        if name := _find_name([*others, *headings]):
            yield _PrintedRate(token, name, amounts)


def _read_shares_of_sum(rates: Sequence[_PrintedRate], bases: Sequence[Decimal]) -> list[VatLine]:
    """Return one line a rate if each has one amount, and only the sum of their bases is printed."""
    taxes = {r.token.value: r.amounts[0] for r in rates if len(r.amounts) == 1 and r.token.value}
    total_base = sum((amount * 100 / rate for rate, amount in taxes.items()), Decimal(0))
    tolerance = sum((_MAX_ROUNDING * 100 / rate for rate in taxes), Decimal(0))
    totals = (total_base, total_base + sum(taxes.values()))
    is_confirmed = len(taxes) > 1 and any(_has_value(bases, total, tolerance) for total in totals)
    return [VatLine(rate, amount) for rate, amount in taxes.items()] if is_confirmed else []


def _is_bare_rate(cell: Cell) -> bool:
    tokens = cell.tokens
    return (
        len(tokens) == 1 and isinstance(tokens[0], NumberToken) and 0 < tokens[0].value <= _MAX_RATE
    )


def _is_other_rate(rate: PercentToken) -> bool:
    """Return whether the phrase nearest to `rate` is one such as "Skonto"."""

    def get_distance(phrase: Phrase) -> int:
        return max(phrase.start - rate.end, rate.start - phrase.end)

    cells = filter(None, (rate.cell, rate.cell.left_cell))
    phrases = [phrase for cell in cells for phrase in cell.find("vat.names", "vat.other_rates")]
    return bool(phrases) and min(phrases, key=get_distance).entry.key == "vat.other_rates"


def _find_column_heading(cell: Cell) -> Cell | None:
    for _ in range(_MAX_TABLE_ROW_COUNT):
        heading = find_heading(cell)
        if heading is None or _has_text(heading) or heading.text == "%":
            return heading
        cell = heading
    return None


def _find_name(spans: Sequence[Span]) -> Phrase | None:
    return next((name for span in spans for name in span.find("vat.names")), None)


def _has_text(cell: Cell) -> bool:
    """A single letter is none, since a till receipt marks each rate with one."""
    return any(len(word.text) > 1 and word.text.isalpha() for word in cell.get_tokens(Word))


def _list_amounts(cells: Sequence[Cell]) -> list[Decimal]:
    return [amount.value for cell in cells for amount in cell.get_tokens(AmountToken)]


def _is_share(amount: Decimal, rate: Decimal, bases: Sequence[Decimal]) -> bool:
    """Return whether `amount` is the tax on one of the sorted `bases`, or is included in one."""
    if rate == 0 or amount <= _MAX_ROUNDING:
        return rate == amount == 0
    factors = (100 / rate, (100 + rate) / rate)
    return any(_has_value(bases, amount * factor, _MAX_ROUNDING * factor) for factor in factors)


def _has_value(sorted_values: Sequence[Decimal], value: Decimal, tolerance: Decimal) -> bool:
    index = bisect_left(sorted_values, value - tolerance)
    return index < len(sorted_values) and sorted_values[index] <= value + tolerance
