"""The amount that a bill asks for."""

import statistics
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from decimal import Decimal
from itertools import chain

from couvert.extraction.bills.amount_rows import AmountRow, find_amount_rows, iterate_results
from couvert.extraction.bills.context import get_clause, get_words
from couvert.extraction.bills.requests import find_payment_requests
from couvert.extraction.details.finding import Finding
from couvert.extraction.tokens.labels import iterate_value_spans
from couvert.extraction.tokens.page import TokenPage
from couvert.extraction.tokens.spans import AmountToken, CurrencyToken, NumberToken, Phrase, Span

_DUE_LABELS = ("amounts.due_labels", "amounts.balance_labels")
_TOTAL_LABELS = ("amounts.grand_total_labels", "amounts.total_labels")
_PARTIAL_WORDS = ("amounts.partial_words", "topics.discount_words")
_MAX_WORDS_BEFORE_AMOUNT = 4
# These bound the search in a long list.
_MAX_LABEL_COUNT = 40
_MAX_SUM_START_COUNT = 60


@dataclass(frozen=True)
class PrintedAmount(Finding[Decimal]):
    """An amount that a rule chose. `value` is negative if it is owed to the reader."""

    token: NumberToken


def find_payable_amount(pages: Sequence[TokenPage]) -> PrintedAmount | None:
    """Return the amount due, else the requested amount, else the total after its adjustments."""
    rows = find_amount_rows(pages)
    if amount := find_amount_due(pages):
        return _apply_adjustments(amount, rows)
    if amount := next(_read_amounts_in_clause(find_payment_requests(pages)), None):
        return amount
    payment_verbs = (verb for page in pages for verb in page.find("topics.payment_verbs"))
    # From the strongest evidence to the weakest.
    totals = chain(
        _read_totals(pages, "amounts.grand_total_labels"),
        sorted(_read_totals(pages, "amounts.total_labels"), key=lambda total: -abs(total.value)),
        _read_largest_sum(rows),
        _read_amounts_in_clause(payment_verbs),
        _read_labelled_amounts(pages, "amounts.amount_words", "amounts.price_labels"),
        _read_only_amount(pages, rows),
        _read_product(pages),
    )
    amount = next(totals, None)
    return amount and _apply_adjustments(amount, rows)


def find_amount_due(pages: Sequence[TokenPage]) -> PrintedAmount | None:
    """Return the amount that is labelled as outstanding."""
    return next(iter(_read_totals(pages, *_DUE_LABELS)), None)


def find_total(pages: Sequence[TokenPage]) -> PrintedAmount | None:
    """Return the last amount that is labelled as outstanding or as a total."""
    return next(_read_labelled_amounts(pages, *_DUE_LABELS, *_TOTAL_LABELS), None)


def may_have_total(page: TokenPage) -> bool:
    return page.may_contain(*_DUE_LABELS, *_TOTAL_LABELS)


def precedes_total(span: Span) -> bool:
    """Return whether a total or an amount due is printed below `span`."""
    return any(
        label.cell.box.center_y > span.cell.box.bottom and _find_value(label)
        for label in span.page.find(*_DUE_LABELS, *_TOTAL_LABELS)[-_MAX_LABEL_COUNT:]
    )


def find_currency(amount: Span | None, pages: Sequence[TokenPage]) -> Finding[str] | None:
    """Return the ISO code on the line of `amount`, else the most frequent one of `pages`."""
    row = [token for cell in amount.cell.row[::-1] for token in cell.tokens] if amount else []
    all_tokens = (token for page in pages for token in page.tokens)
    for scope in ([amount], row, all_tokens):
        tokens = [t for t in scope if isinstance(t, AmountToken | CurrencyToken) and t.currency]
        if tokens:
            code = statistics.mode(token.currency for token in tokens if token.currency)
            token = next(token for token in tokens if token.currency == code)
            return Finding(code, token.create_origin("find_currency"))
    return None


def _read_totals(pages: Sequence[TokenPage], *keys: str) -> list[PrintedAmount]:
    """Return the labelled amounts in the main currency of `pages`. The others are conversions."""
    amounts = list(_read_labelled_amounts(pages, *keys))
    if len(amounts) <= 1:
        return amounts
    main_currency = find_currency(None, pages)
    main_amounts = [
        amount
        for amount in amounts
        if (currency := find_currency(amount.token, [])) is None
        or (main_currency and currency.value == main_currency.value)
    ]
    return main_amounts or amounts


def _create_amount(token: NumberToken, rule: str, cue: Phrase | None = None) -> PrintedAmount:
    return PrintedAmount(token.value, token.create_origin(rule, cue), token)


def _read_labelled_amounts(pages: Sequence[TokenPage], *keys: str) -> Iterator[PrintedAmount]:
    """Yield the amounts with a label of `keys`, page by page and from the bottom of each."""
    for page in pages:
        for label in reversed(page.find(*keys)[-_MAX_LABEL_COUNT:]):
            token = _find_value(label)
            if token is None or (
                label.entry.key == "amounts.balance_labels" and precedes_total(label)
            ):
                continue
            is_credit = label.cell.find("amounts.credit_words")
            origin = token.create_origin("_read_labelled_amounts", label)
            yield PrintedAmount(-abs(token.value) if is_credit else token.value, origin, token)


def _find_value(label: Phrase) -> NumberToken | None:
    """Return the amount after `label`, else the last of its row, else the one left or below."""
    amounts = label.after.get_tokens(AmountToken)
    # The words before an earlier amount of the clause name that amount.
    earlier_ends = (amount.end for amount in label.before.get_tokens(AmountToken) if amounts)
    start = max([get_clause(label).start, *earlier_ends])
    name = Span(label.page, start, amounts[0].start if amounts else label.after.end)
    if name.find(*_PARTIAL_WORDS) or label.sentence.find("grammar.condition_words"):
        return None
    # In running text, an amount far from the label belongs to another noun.
    gap = Span(label.page, label.end, name.end)
    if get_words(label.before) and amounts and len(get_words(gap)) > _MAX_WORDS_BEFORE_AMOUNT:
        return None
    cell = label.cell
    row_amounts = [amount for other in cell.right_cells for amount in other.get_tokens(AmountToken)]
    if amounts := row_amounts[-1:] if row_amounts and not amounts else amounts:
        return amounts[0]
    below = list(iterate_value_spans(label))[-1].cell
    if below.cell_below and _is_unit(below):
        below = below.cell_below
    # A heading above several amounts is that of the line items.
    is_list = below.cell_below and _get_lone_number(below.cell_below)
    spans = [label.before, *cell.row[::-1], *([] if is_list else [below])]
    return next(filter(None, map(_get_lone_number, spans)), None)


def _is_unit(span: Span) -> bool:
    return bool(span.get_tokens(CurrencyToken)) and not get_words(span)


def _get_lone_number(span: Span) -> NumberToken | None:
    """Return the number that fills `span`. A spreadsheet shows an amount without trailing zeros."""
    tokens = [token for token in span.tokens if not isinstance(token, CurrencyToken)]
    return tokens[0] if len(tokens) == 1 and isinstance(tokens[0], NumberToken) else None


def _read_amounts_in_clause(cues: Iterator[Phrase] | list[Phrase]) -> Iterator[PrintedAmount]:
    """As in "Bitte überweisen Sie CHF 80.00", but not the fee that the amount includes."""
    for cue in cues:
        clause = get_clause(cue)
        if not clause.find("topics.discount_words") and not cue.before.find(
            "grammar.condition_words"
        ):
            end = min(
                (word.start for word in clause.find("amounts.inclusion_words")), default=clause.end
            )
            for token in Span(cue.page, clause.start, end).get_tokens(AmountToken):
                if token.currency:
                    yield _create_amount(token, "_read_amounts_in_clause", cue)


def _read_largest_sum(rows: list[AmountRow]) -> Iterator[PrintedAmount]:
    """The largest amount that is the sum of the rows above it, whatever its label."""
    starts = range(len(rows))[-_MAX_SUM_START_COUNT:]
    results = [rows[index].amount for start in starts for index, _ in iterate_results(rows, start)]
    if results:
        yield _create_amount(max(results, key=lambda token: token.value), "_read_largest_sum")


def _read_only_amount(pages: Sequence[TokenPage], rows: list[AmountRow]) -> Iterator[PrintedAmount]:
    """The only amount of the document, the only one with a currency, or its only line item."""
    tokens = [token for page in pages for token in page.get_tokens(AmountToken)]
    line_items = [row.amount for row in rows if len(row.cells) > 1]
    for candidates in ([token for token in tokens if token.currency] or tokens, line_items):
        if len({token.value for token in candidates}) == 1:
            yield _create_amount(candidates[-1], "_read_only_amount")


def _read_product(pages: Sequence[TokenPage]) -> Iterator[PrintedAmount]:
    """The higher of two amounts, if it is the lower one times a printed quantity."""
    numbers = [token for page in pages for token in page.get_tokens(NumberToken)]
    amounts = {token.value: token for token in numbers if isinstance(token, AmountToken)}
    if len(amounts) == 2 and any(min(amounts) * token.value == max(amounts) for token in numbers):
        yield _create_amount(amounts[max(amounts)], "_read_product")


def _apply_adjustments(total: PrintedAmount, rows: list[AmountRow]) -> PrintedAmount:
    """Return the printed result of the fees and deductions below `total`, whatever its label."""
    starts = [index for index, row in enumerate(rows) if row.amount.value == total.value]
    for start in starts[-_MAX_SUM_START_COUNT:]:
        for index, value in iterate_results(rows, start):
            if not rows[index].has_phrase(*_PARTIAL_WORDS) and value != rows[start].amount.value:
                token = rows[index].amount
                total = PrintedAmount(value, token.create_origin("_apply_adjustments"), token)
    return total
