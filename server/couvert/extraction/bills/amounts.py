"""Printed amounts, and the one among them that a bill asks for."""

import re
import statistics
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from decimal import Decimal
from itertools import islice

from couvert.extraction.bills.passages import Mention, SearchablePage, find_mentions
from couvert.extraction.wording import compile_wording, fold_text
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
    r"(?![0-9]|[.,/'-][0-9]| ?%)"
    rf"(?:(?=\s?(?P<suffix>{_SYMBOL})(?!\s?-?[0-9])))?"
)
_AMOUNT_DUE_LABEL = compile_wording("{amount_due_labels}|{balance_labels}")
_PAYMENT_REQUEST = compile_wording("{payment_requests}")
_TOTAL_LABEL = compile_wording("{grand_total_labels}|{total_labels}")
_GRAND_TOTAL_LABEL = compile_wording("{grand_total_labels}")
_AMOUNT_LABEL = compile_wording("{amount_labels}")
_PARTIAL_AMOUNT_WORD = compile_wording("{partial_amount_words}|{discount_words}")
_CONDITION_WORD = compile_wording("{condition_words}|{discount_words}")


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
            value = Decimal(f"{match['sign'] or ''}{units}.{cents.strip('-'):0<2}")
            amounts.append(PrintedAmount(value, symbol))
    return amounts


def find_payable_amount(pages: Sequence[SearchablePage]) -> PrintedAmount | None:
    """Return the amount due, else the requested amount, else the total."""
    if amount := find_amount_due(pages) or next(_iterate_requested_amounts(pages), None):
        return amount
    for label in (_GRAND_TOTAL_LABEL, _TOTAL_LABEL, _AMOUNT_LABEL):
        if amount := _find_labelled_amount(pages, label):
            return amount
    amounts = {
        amount for page in pages for amount in find_amounts(page.folded_text) if amount.symbol
    }
    return amounts.pop() if len(amounts) == 1 else None


def find_amount_due(pages: Sequence[SearchablePage]) -> PrintedAmount | None:
    """Return the amount that is labelled as outstanding."""
    return _find_labelled_amount(pages, _AMOUNT_DUE_LABEL)


def find_currency(amount: PrintedAmount | None, pages: Sequence[SearchablePage]) -> Currency | None:
    """Return the currency beside `amount`, else the most frequent one of `pages`."""
    if amount and amount.symbol:
        return _CURRENCIES_BY_SYMBOL[amount.symbol]
    symbols = [symbol for page in pages for symbol in re.findall(_SYMBOL, page.folded_text)]
    return statistics.mode([_CURRENCIES_BY_SYMBOL[symbol] for symbol in symbols] or [None])


def _find_labelled_amount(
    pages: Sequence[SearchablePage], label: re.Pattern[str]
) -> PrintedAmount | None:
    """Return the last amount with `label` on the first page that has one."""
    for page in pages:
        amounts = [_read_labelled_amount(mention) for mention in find_mentions([page], label)]
        if amount := next(filter(None, reversed(amounts)), None):
            return amount
    return None


def _read_labelled_amount(label: Mention) -> PrintedAmount | None:
    """Return the last amount to the right of `label`, else the one after, left of or below it."""
    rest_of_cell, _, rest_of_row = label.text_after.partition("\t")
    if _PARTIAL_AMOUNT_WORD.search(label.text_before + label.match[0] + rest_of_cell):
        return None
    if amounts := find_amounts(rest_of_row)[-1:] or find_amounts(rest_of_cell):
        return amounts[0]
    if amounts := _find_lone_amount(label.text_before):
        return amounts[0]
    page_text, cell = label.page.page_text, label.passage.cell
    # The line between a heading and its value can hold a unit.
    candidates = [*page_text.get_row(cell)[::-1], *islice(page_text.iterate_column(cell), 2)]
    amounts = [
        amount for other in candidates for amount in _find_lone_amount(fold_text(other.text))
    ]
    return amounts[0] if amounts else None


def _find_lone_amount(cell_text: str) -> list[PrintedAmount]:
    """Return the amount that fills a cell. A spreadsheet shows it without trailing zeros."""
    is_number = _AMOUNT.fullmatch(re.sub(_SYMBOL, "", cell_text).strip())
    return find_amounts(cell_text, allow_integers=True) if is_number else []


def _iterate_requested_amounts(pages: Sequence[SearchablePage]) -> Iterator[PrintedAmount]:
    for request in find_mentions(pages, _PAYMENT_REQUEST):
        if not _CONDITION_WORD.search(request.clause):
            yield from (amount for amount in find_amounts(request.clause) if amount.symbol)
