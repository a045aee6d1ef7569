"""Printed amounts and their currency."""

import re
import statistics
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from couvert.extraction.bills.passages import SearchablePage
from couvert.swiss_payments.currency import Currency

# None stands for a currency in which the product cannot pay.
_CURRENCIES_BY_SYMBOL = {
    **dict.fromkeys(("chf", "fr.", "sfr.", "frs", "franken", "francs", "franchi"), Currency.CHF),
    **dict.fromkeys(("eur", "euro", "euros", "€"), Currency.EUR),
    **dict.fromkeys(("usd", "gbp", "$", "£")),
}
_SYMBOL = rf"(?<![a-z])(?:{'|'.join(map(re.escape, _CURRENCIES_BY_SYMBOL))})(?![a-z])"
_AMOUNT = re.compile(
    rf"(?:(?P<prefix>{_SYMBOL})[\s:.,;]{{0,2}}|(?<![\w.,'/-]))(?P<sign>-)?"
    r"(?P<units>[0-9]{1,3}(?:[' .,°*\"][0-9]{3}){1,2}|[0-9]{1,9})"
    # OCR can drop the decimal point, or put a space beside it.
    r"(?:(?:[.,]|(?: [.,]?|[.,] )(?=[0-9]{2}(?:$|[\t\n])))(?P<cents>[0-9]{1,2}|-{1,2}))?"
    r"(?![0-9]|[.,/'-][0-9]| ?%)(?P<trailing_sign>(?<=[.,][0-9]{2})-(?!\S))?"
    rf"(?:(?=\s?(?P<suffix>{_SYMBOL})(?!\s?-?[0-9])))?"
)


@dataclass(frozen=True)
class PrintedAmount:
    """A number with cents or with a currency symbol. `symbol` is folded."""

    value: Decimal
    symbol: str | None


def find_amounts(folded_text: str, *, allow_integers: bool = False) -> list[PrintedAmount]:
    """Return the amounts in `folded_text`, in Swiss, German, French or English notation."""
    amounts = []
    for match in _AMOUNT.finditer(folded_text):
        symbol, cents = match["prefix"] or match["suffix"], match["cents"] or ""
        if symbol or len(cents) == 2 or cents == "-" or allow_integers:
            units = re.sub("[^0-9]", "", match["units"])
            sign = match["sign"] or match["trailing_sign"] or ""
            value = Decimal(f"{sign}{units}.{cents.strip('-'):0<2}")
            amounts.append(PrintedAmount(value, symbol))
    return amounts


def find_currency(amount: PrintedAmount | None, pages: Sequence[SearchablePage]) -> Currency | None:
    """Return the currency beside `amount`, else the most frequent one of `pages`."""
    if amount and amount.symbol:
        return _CURRENCIES_BY_SYMBOL[amount.symbol]
    symbols = [symbol for page in pages for symbol in re.findall(_SYMBOL, page.folded_text)]
    return statistics.mode([_CURRENCIES_BY_SYMBOL[symbol] for symbol in symbols] or [None])


def find_lone_amount(cell_text: str) -> list[PrintedAmount]:
    """Return the amount that fills a cell. A spreadsheet shows it without trailing zeros."""
    is_number = _AMOUNT.fullmatch(re.sub(_SYMBOL, "", cell_text).strip())
    return find_amounts(cell_text, allow_integers=True) if is_number else []
