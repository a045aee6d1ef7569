"""Recognises amounts, currencies, percentages and plain numbers."""

from __future__ import annotations

import re
from collections.abc import Iterator
from decimal import Decimal
from typing import TYPE_CHECKING

from couvert.extraction.tokens.patterns import get_folded_mapping, join_words
from couvert.extraction.tokens.spans import AmountToken, CurrencyToken, NumberToken, PercentToken

if TYPE_CHECKING:
    from couvert.extraction.tokens.page import TokenPage

_CURRENCIES = get_folded_mapping("values.currencies")
_SYMBOL = rf"(?<![a-z]){join_words(_CURRENCIES)}(?![a-z])"
_CURRENCY = re.compile(_SYMBOL)
_PERCENTAGE = re.compile(r"(?<![0-9])(?<![0-9][.,])([0-9]{1,3}(?:[.,][0-9]{1,3})?) ?%")
_NUMBER = re.compile(
    rf"(?:(?P<leading_sign>(?<![\w.])-)?(?P<prefix>{_SYMBOL})[ :.,;]{{0,2}}"
    r"|(?<![\w'/-])(?<![0-9][.,]))(?P<sign>-(?: (?=[0-9]+[.,']))?)?"
    # OCR reads the apostrophe between thousands as one of several other marks.
    r"(?P<units>[0-9]{1,3}(?:[' .,°*\"][0-9]{3}){1,2}|[0-9]{1,9})"
    # It can also drop the decimal point, or put a space beside it.
    r"(?:(?P<point>[.,]|(?: [.,]?|[.,] )(?=[0-9]{2}$))(?P<cents>[0-9]{1,2}|-{1,2}))?"
    r"(?![0-9]|[.,/'-][0-9])(?P<trailing_sign>(?<=[.,][0-9]{2})-(?!\S))?"
    rf"(?: ?(?P<suffix>{_SYMBOL})(?! ?-?[0-9])|(?![a-z]))",
    re.MULTILINE,
)


def scan_percentages(page: TokenPage, text: str) -> Iterator[PercentToken]:
    for match in _PERCENTAGE.finditer(text):
        yield PercentToken(page, *match.span(), Decimal(match[1].replace(",", ".")))


def scan_amounts(page: TokenPage, text: str) -> Iterator[NumberToken]:
    """Yield the amounts and other numbers, in Swiss, German, French or English notation."""
    for match in _NUMBER.finditer(text):
        symbol, cents = match["prefix"] or match["suffix"], match["cents"] or ""
        starts_cell = text[match.start() - 1 : match.start()] in ("", "\n")
        # A spaced dash is a sign only where it starts its cell or follows the currency.
        is_dash = match["sign"] == "- " and not (match["prefix"] or starts_cell)
        has_sign = (
            match["leading_sign"] or match["trailing_sign"] or (match["sign"] and not is_dash)
        )
        units = re.sub("[^0-9]", "", match["units"])
        value = Decimal(f"{'-' if has_sign else ''}{units}.{cents.strip('-'):0<2}")
        start = match.start("units") if is_dash else match.start()
        # Without its point, "58 79" is an amount only as a whole cell, not in a phone number.
        has_cents = (cents == "-" or len(cents) == 2) and (match["point"] != " " or starts_cell)
        if symbol or has_cents:
            yield AmountToken(page, start, match.end(), value, _CURRENCIES.get(symbol))
        else:
            yield NumberToken(page, start, match.end(), value)


def scan_currencies(page: TokenPage, text: str) -> Iterator[CurrencyToken]:
    for match in _CURRENCY.finditer(text):
        yield CurrencyToken(page, *match.span(), _CURRENCIES[match[0]])
