"""Tells bills from documents that only look like bills."""

import re
from collections.abc import Sequence
from enum import Enum

from couvert.extraction.bills.amounts import find_amount_due, find_amounts
from couvert.extraction.bills.passages import Mention, SearchablePage, find_mentions
from couvert.extraction.layout import PageText, TextBox
from couvert.extraction.wording import compile_wording, fold_text


class TitleKind(Enum):
    """The value is the wording key. A title of several kinds has the first of them."""

    SETTLED = "settled_titles"
    REMINDER = "reminder_titles"
    INVOICE = "invoice_titles"
    OTHER = "other_titles"


_TITLE_START = r"(?:^\W*|[/,:] ?| - )(?:{title_prefixes} |[0-9]\S{0,3} )?"
_TITLES = {kind: compile_wording(f"{_TITLE_START}{{{kind.value}}}") for kind in TitleKind}
_MAX_TITLE_WORDS = 10
_SIMILAR_HEIGHT_RATIO = 0.88
_FIELD_LABEL = compile_wording("{number_labels}|{generic_date_labels}|:")
_ACCOUNT_HEADING = compile_wording("{account_headings}")

_PAYMENT_REQUEST = compile_wording("{payment_requests}")
_PAID_STATEMENT = compile_wording("{paid_statements}")
_PAID_STAMP = compile_wording(r"(?:[a-z ]+: ?)?\W*{paid_stamps}\W*")
_REFUND_STATEMENT = compile_wording("{refund_statements}")
_DIRECT_DEBIT_STATEMENT = compile_wording("{direct_debit_statements}")
_DO_NOT_PAY_STATEMENT = compile_wording("{do_not_pay_statements}")
_SETTLEMENT_HINT = compile_wording("{settlement_hints}")
_LATER_BILL_WORD = compile_wording("{later_bill_words}")
_CONDITION = compile_wording(r"{condition_words}|\?")


def find_title_kind(page: SearchablePage) -> TitleKind | None:
    """Return the kind of the largest title. Among equals, a field such as "Offer no." is last."""
    kinds_by_cell = {
        cell: kind
        for cell in page.page_text.cells
        if (kind := _classify_title(page.page_text, cell))
    }
    if not kinds_by_cell:
        return None
    min_height = _SIMILAR_HEIGHT_RATIO * max(cell.height for cell in kinds_by_cell)
    largest_cells = [cell for cell in kinds_by_cell if cell.height >= min_height]
    title = min(largest_cells, key=lambda cell: bool(_FIELD_LABEL.search(fold_text(cell.text))))
    return kinds_by_cell[title]


def requests_payment(pages: Sequence[SearchablePage]) -> bool:
    """Return whether a sentence asks the reader to pay."""
    return any(
        not _DO_NOT_PAY_STATEMENT.search(request.sentence)
        and not _CONDITION.search(request.text_before)
        and not _LATER_BILL_WORD.search(request.sentence)
        for request in find_mentions(pages, _PAYMENT_REQUEST)
    )


def count_settlement_signals(pages: Sequence[SearchablePage]) -> int:
    """Count the independent indications that the reader has nothing to pay."""
    amount_due = find_amount_due(pages)
    is_requested = requests_payment(pages)
    # Beside an open balance, a payment or a refund concerns a part or an earlier bill.
    is_open = is_requested or (amount_due is not None and amount_due.value > 0)
    paid_statements = _find_statements(pages, _PAID_STATEMENT)
    signals = (
        find_title_kind(pages[0]) is TitleKind.SETTLED or _has_paid_stamp(pages[0].page_text),
        amount_due is not None and amount_due.value <= 0,
        not is_requested and any(not is_open or _is_final(paid) for paid in paid_statements),
        not is_open and _find_statements(pages, _REFUND_STATEMENT),
        not is_requested and _find_statements(pages, _DIRECT_DEBIT_STATEMENT),
        _find_statements(pages, _DO_NOT_PAY_STATEMENT),
    )
    return sum(map(bool, signals))


def hints_at_settlement(pages: Sequence[SearchablePage]) -> bool:
    """Return whether a word such as "cash" or "debited" occurs, in whatever phrase."""
    hints = _find_statements(pages, _SETTLEMENT_HINT)
    return any(map(_is_final, hints)) if find_amount_due(pages) else bool(hints)


def _find_statements(pages: Sequence[SearchablePage], pattern: re.Pattern[str]) -> list[Mention]:
    mentions = find_mentions(pages, pattern)
    return [mention for mention in mentions if not _CONDITION.search(mention.sentence)]


def _has_paid_stamp(page_text: PageText) -> bool:
    """Return whether "paid" stands alone, rather than as the label of a row or a column."""
    for cell in page_text.cells:
        if cell.text != cell.text.lower() and _PAID_STAMP.fullmatch(fold_text(cell.text)):
            values = [*page_text.get_cells_to_right(cell), page_text.find_cell_below(cell)]
            if not any(find_amounts(fold_text(value.text)) for value in values if value):
                return True
    return False


def _is_final(paid_statement: Mention) -> bool:
    """Return whether a payment names no amount, or the whole amount due of its page."""
    amount_due = find_amount_due([paid_statement.page])
    paid_values = [abs(amount.value) for amount in find_amounts(paid_statement.sentence)]
    is_deduction_row = "\t" in paid_statement.text_after
    return not is_deduction_row and (
        not paid_values or (amount_due is not None and amount_due.value in paid_values)
    )


def _classify_title(page_text: PageText, cell: TextBox) -> TitleKind | None:
    if cell.text.count(" ") >= _MAX_TITLE_WORDS or cell.text[0].islower():
        return None
    folded_text = fold_text(cell.text)
    kind = next((kind for kind, title in _TITLES.items() if title.search(folded_text)), None)
    if kind is None:
        return None
    below = page_text.find_cell_below(cell)
    # "Receipt" and "Ricevuta" also head the left part of a payment slip.
    is_slip_heading = below and _ACCOUNT_HEADING.search(fold_text(below.text))
    row = [cell, *page_text.get_cells_to_right(cell)]
    is_line_item = any(find_amounts(fold_text(other.text)) for other in row)
    return None if is_slip_heading or is_line_item else kind
