"""The amount that a bill asks for."""

import re
from collections.abc import Iterator, Sequence
from decimal import Decimal
from itertools import islice

from couvert.extraction.bills.amounts import PrintedAmount, find_amounts, find_lone_amount
from couvert.extraction.bills.passages import Mention, SearchablePage, find_cues
from couvert.extraction.wording import compile_wording, fold_text

_AMOUNT_DUE_LABEL = compile_wording("{amount_due_labels}|{balance_labels}")
_BALANCE_LABEL = compile_wording("{balance_labels}")
_PAYMENT_REQUEST = compile_wording("{payment_requests}")
_TOTAL_LABEL = compile_wording("{grand_total_labels}|{total_labels}")
_GRAND_TOTAL_LABEL = compile_wording("{grand_total_labels}")
_AMOUNT_LABEL = compile_wording("{amount_words}|{amount_labels}")
_PARTIAL_AMOUNT_WORD = compile_wording("{partial_amount_words}|{discount_words}")
_CONDITION_WORD = compile_wording("{condition_words}|{discount_words}")
_REFUND_STATEMENT = compile_wording("{refund_statements}")
_PAYMENT_VERB = compile_wording("{payment_verbs}")
_INCLUSION_WORD = compile_wording("{inclusion_words}")
_DEDUCTION_WORD = compile_wording("{deduction_words}|{payment_means}")
_QUANTITY = re.compile(r"\b[0-9]{1,3}(?= ?[a-z])")
_MAX_ADJUSTMENT_ROWS = 30


def find_payable_amount(pages: Sequence[SearchablePage]) -> PrintedAmount | None:
    """Return the amount due, else the requested amount, else the total after its adjustments."""
    if amount := find_amount_due(pages):
        return _apply_adjustments(amount, pages)
    if amount := next(_iterate_amounts_near(pages, _PAYMENT_REQUEST), None):
        return amount
    amount = next(filter(None, _iterate_totals(pages)), None)
    return amount and _apply_adjustments(amount, pages)


def find_amount_due(pages: Sequence[SearchablePage]) -> PrintedAmount | None:
    """Return the amount that is labelled as outstanding."""
    return _find_labelled_amount(pages, _AMOUNT_DUE_LABEL)


def precedes_total(mention: Mention) -> bool:
    """Return whether a total or an amount due is printed below `mention`."""
    return any(
        label.passage.cell.center_y > mention.passage.cell.bottom and _read_labelled_amount(label)
        for pattern in (_TOTAL_LABEL, _AMOUNT_DUE_LABEL)
        for label in find_cues([mention.page], pattern)
    )


def _iterate_totals(pages: Sequence[SearchablePage]) -> Iterator[PrintedAmount | None]:
    """Yield the possible totals, from the strongest evidence to the weakest."""
    yield _find_labelled_amount(pages, _GRAND_TOTAL_LABEL)
    yield _find_labelled_amount(pages, _TOTAL_LABEL)
    rows = _find_amount_rows(pages)
    yield _find_result(rows)
    yield from _iterate_amounts_near(pages, _PAYMENT_VERB)
    yield _find_labelled_amount(pages, _AMOUNT_LABEL)
    amounts = {amount for page in pages for amount in find_amounts(page.folded_text)}
    amounts = {amount for amount in amounts if amount.symbol} or amounts
    if len(amounts) == 1:
        yield amounts.pop()
    line_items = [amount for text, amount in rows if "\t" in text]
    if len(line_items) == 1:
        yield line_items[0]
    yield from map(_find_product, pages)


def _find_product(page: SearchablePage) -> PrintedAmount | None:
    """Return the higher of two amounts if it is the lower one times a printed quantity."""
    amounts = {amount for amount in find_amounts(page.folded_text) if amount.symbol}
    if len(amounts) != 2:
        return None
    unit_price, total = sorted(amounts, key=lambda amount: amount.value)
    quantities = map(int, _QUANTITY.findall(page.folded_text))
    return total if any(count * unit_price.value == total.value for count in quantities) else None


def _apply_adjustments(total: PrintedAmount, pages: Sequence[SearchablePage]) -> PrintedAmount:
    """Return the printed result of the fees and deductions below `total`, whatever its label."""
    rows = _find_amount_rows(pages)
    for index, (_, amount) in enumerate(rows):
        if amount.value == total.value:
            total = _find_result(rows[index : index + _MAX_ADJUSTMENT_ROWS]) or total
    return total


def _find_amount_rows(pages: Sequence[SearchablePage]) -> list[tuple[str, PrintedAmount]]:
    """Return the folded text and the last amount of each row that has one."""
    texts = (fold_text("\t".join(cell.text for cell in row)) for page in pages for row in page.rows)
    return [(text, amounts[-1]) for text in texts if (amounts := find_amounts(text))]


def _find_result(rows: list[tuple[str, PrintedAmount]]) -> PrintedAmount | None:
    """Return the first amount of `rows` that is the sum of at least two rows above it."""
    running_sum = Decimal(0)
    for index, (text, amount) in enumerate(rows):
        is_sum = index >= 2 and abs(amount.value) == abs(running_sum)
        if is_sum and not _PARTIAL_AMOUNT_WORD.search(text):
            return PrintedAmount(running_sum, amount.symbol)
        if not is_sum:
            is_deduction = index > 0 and _DEDUCTION_WORD.search(text)
            running_sum += -abs(amount.value) if is_deduction else amount.value
    return None


def _find_labelled_amount(
    pages: Sequence[SearchablePage], label: re.Pattern[str]
) -> PrintedAmount | None:
    """Return the last amount with `label` on the first page that has one."""
    for page in pages:
        for mention in reversed(list(find_cues([page], label))):
            if (amount := _read_labelled_amount(mention)) and not _is_opening_balance(mention):
                return _negate_credit(amount, mention)
    return None


def _negate_credit(amount: PrintedAmount, label: Mention) -> PrintedAmount:
    """Return `amount` as a negative one if its label is like "balance in your favour"."""
    is_credit = _REFUND_STATEMENT.match(label.match[0] + label.text_after)
    return PrintedAmount(-abs(amount.value), amount.symbol) if is_credit else amount


def _is_opening_balance(label: Mention) -> bool:
    return bool(_BALANCE_LABEL.fullmatch(label.match[0])) and precedes_total(label)


def _read_labelled_amount(label: Mention) -> PrintedAmount | None:
    """Return the last amount to the right of `label`, else the one after, left of or below it."""
    rest_of_cell, _, rest_of_row = label.text_after.partition("\t")
    if _PARTIAL_AMOUNT_WORD.search(label.text_before + label.match[0] + rest_of_cell):
        return None
    if amounts := find_amounts(rest_of_row)[-1:] or find_amounts(rest_of_cell):
        return amounts[0]
    if amounts := find_lone_amount(label.text_before):
        return amounts[0]
    page_text, cell = label.page.page_text, label.passage.cell
    # The line between a heading and its value can hold a unit.
    candidates = [*page_text.get_row(cell)[::-1], *islice(page_text.iterate_column(cell), 2)]
    amounts = [amount for other in candidates for amount in find_lone_amount(fold_text(other.text))]
    return amounts[0] if amounts else None


def _iterate_amounts_near(
    pages: Sequence[SearchablePage], cue: re.Pattern[str]
) -> Iterator[PrintedAmount]:
    """Yield the amounts with a currency in each unconditional clause that has `cue`."""
    for mention in find_cues(pages, cue):
        if not _CONDITION_WORD.search(mention.clause):
            text = _INCLUSION_WORD.split(mention.clause)[0]
            yield from (amount for amount in find_amounts(text) if amount.symbol)
