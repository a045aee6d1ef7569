"""Finds totals without wording, by the amounts that add up."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from decimal import Decimal

from couvert.extraction.tokens.page import TokenPage
from couvert.extraction.tokens.spans import AmountToken, Cell

_MAX_ADDEND_COUNT = 30
# Swiss totals are rounded to five centimes.
_MAX_ROUNDING = Decimal("0.025")
_CASH_UNIT = Decimal("0.05")


@dataclass(frozen=True)
class AmountRow:
    """A line of the page, with its last amount."""

    cells: list[Cell]
    amount: AmountToken

    def has_phrase(self, *keys: str) -> bool:
        return any(cell.find(*keys) for cell in self.cells)


def find_amount_rows(pages: Sequence[TokenPage]) -> list[AmountRow]:
    rows = []
    for page in pages:
        for cells in page.rows:
            if amounts := [amount for cell in cells for amount in cell.get_tokens(AmountToken)]:
                rows.append(AmountRow(cells, amounts[-1]))
    return rows


def iterate_results(rows: Sequence[AmountRow], start: int) -> Iterator[tuple[int, Decimal]]:
    """Yield the index and the signed value of each row that sums those from `start` above it.

    A result is the first addend of the next one, as a subtotal is of the total.
    """
    total, addends = rows[start].amount.value, list[Decimal]()
    for index, row in enumerate(rows[start + 1 :], start + 1):
        value = row.amount.value
        result = total + sum(addends)
        if addends and _is_equal_after_rounding(value, result):
            total, addends = abs(value).copy_sign(result), []
            yield index, total
        elif len(addends) > _MAX_ADDEND_COUNT:
            return
        elif not _is_repetition(value, total, addends):
            addends.append(-abs(value) if row.has_phrase("amounts.deduction_words") else value)


def _is_equal_after_rounding(printed: Decimal, result: Decimal) -> bool:
    difference = abs(abs(printed) - abs(result))
    return difference == 0 or (difference <= _MAX_ROUNDING and printed % _CASH_UNIT == 0)


def _is_repetition(value: Decimal, total: Decimal, addends: list[Decimal]) -> bool:
    """Return whether `value` is the sum of the last addends, as the total of two VAT rates is."""
    return any(value == sum(addends[start:]) for start in range(len(addends) - 1))
