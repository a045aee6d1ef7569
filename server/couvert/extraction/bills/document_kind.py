"""Classifies a document by its title and its payment requests."""

import re
from collections.abc import Sequence
from enum import Enum

from couvert.extraction.bills.amounts import find_amounts
from couvert.extraction.bills.passages import Mention, SearchablePage, find_cues
from couvert.extraction.layout import PageText, TextBox
from couvert.extraction.wording import compile_wording, fold_text


class TitleKind(Enum):
    """The value is the wording key. A title of several kinds has the first of them."""

    SETTLED = "settled_titles"
    REMINDER = "reminder_titles"
    INVOICE = "invoice_titles"
    OTHER = "other_titles"


_TITLE_START = r"(?:^\W*|[/,:] ?| - | {conjunctions} )(?:{title_prefixes} |[0-9]\S{0,3} )?"
_TITLES = {kind: compile_wording(f"{_TITLE_START}{{{kind.value}}}") for kind in TitleKind}
_ANY_TITLE = compile_wording(
    _TITLE_START + "(?:{settled_titles}|{reminder_titles}|{invoice_titles}|{other_titles})"
)
_SPACED_LETTERS = re.compile(r"(?:\w ){4}")
_SENTENCE = re.compile(r"(?:\S+ ){4,}\w{3,}\.")
_MAX_TITLE_WORDS = 10
_SIMILAR_HEIGHT_RATIO = 0.88
_FIELD_LABEL = compile_wording("{generic_date_labels}|:")
_ACCOUNT_HEADING = compile_wording("{account_headings}")

_PAYMENT_REQUEST = compile_wording("{payment_requests}")
_DO_NOT_PAY_STATEMENT = compile_wording("{do_not_pay_statements}")
_ANNOUNCEMENT_WORD = compile_wording("{announcement_words}")
_BILL_NAME = compile_wording("{invoice_titles}|{invoice_words}")
_LATER_PAYMENT_WORD = compile_wording("{later_bill_words}|{future_payment_words}")
_PAYMENT_VERB = compile_wording("{payment_verbs}")
_CONDITION = compile_wording(r"{condition_words}|\?")


def find_title_kind(page: SearchablePage) -> TitleKind | None:
    """Return the kind of the largest title, or of the first among equals."""
    kinds_by_cell = {
        cell: kind
        for cell in page.page_text.cells
        if (kind := _classify_title(page.page_text, cell))
    }
    if not kinds_by_cell:
        return None
    min_height = _SIMILAR_HEIGHT_RATIO * max(cell.height for cell in kinds_by_cell)
    largest_cells = [cell for cell in kinds_by_cell if cell.height >= min_height]
    title = min(largest_cells, key=lambda cell: _rank_title(page.page_text, cell))
    return kinds_by_cell[title]


def find_payment_requests(pages: Sequence[SearchablePage]) -> list[Mention]:
    """Return the phrases that ask the reader to pay now."""
    return [
        request
        for request in find_cues(pages, _PAYMENT_REQUEST)
        if not _DO_NOT_PAY_STATEMENT.search(request.sentence)
        and not _CONDITION.search(request.text_before)
        and not _LATER_PAYMENT_WORD.search(request.sentence)
    ]


def concerns_later_payment(pages: Sequence[SearchablePage]) -> bool:
    """Return whether `pages` describe a future bill, or a recurring or contingent payment."""
    announcements = find_cues(pages, _ANNOUNCEMENT_WORD)
    return any(_BILL_NAME.search(cue.clause) for cue in announcements) or any(
        _PAYMENT_VERB.search(cue.sentence) or find_amounts(cue.sentence)
        for cue in find_cues(pages, _LATER_PAYMENT_WORD)
    )


def _rank_title(page_text: PageText, cell: TextBox) -> tuple[bool, bool]:
    """Sort a bare "Invoice" first, and a field such as "Offer no.: 12" last."""
    text = fold_text(cell.text)
    is_field = bool(_FIELD_LABEL.search(text)) or len(page_text.get_row(cell)) > 1
    return is_field, is_field or not _BILL_NAME.fullmatch(text)


def _classify_title(page_text: PageText, cell: TextBox) -> TitleKind | None:
    text = cell.text.replace(" ", "") if _SPACED_LETTERS.match(cell.text) else cell.text
    if text.count(" ") >= _MAX_TITLE_WORDS or text[0].islower() or _SENTENCE.fullmatch(text):
        return None
    folded_text = fold_text(text)
    if not _ANY_TITLE.search(folded_text):
        return None
    kind = next(kind for kind, title in _TITLES.items() if title.search(folded_text))
    below = page_text.find_cell_below(cell)
    # "Receipt" and "Ricevuta" also head the left part of a payment slip.
    is_slip_heading = below and _ACCOUNT_HEADING.search(fold_text(below.text))
    row = [cell, *page_text.get_cells_to_right(cell)]
    is_line_item = any(find_amounts(fold_text(other.text)) for other in row)
    return None if is_slip_heading or is_line_item else kind
