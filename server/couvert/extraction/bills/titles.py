"""Classifies a document by its title."""

import re
from collections.abc import Sequence
from enum import Enum

from couvert.extraction.bills.context import get_words
from couvert.extraction.tokens.page import TokenPage
from couvert.extraction.tokens.spans import AmountToken, Cell, Phrase, Span


class TitleKind(Enum):
    """The value is the wording key. A title of several kinds has the first of them."""

    SETTLED = "titles.settled"
    REMINDER = "titles.reminder"
    INVOICE = "titles.invoice"
    OTHER = "titles.other"


BILL_KINDS = (TitleKind.INVOICE, TitleKind.REMINDER)

_KEYS = [kind.value for kind in TitleKind]
_PART_SEPARATOR = re.compile(r"[/,:(|]| [-–] ")
_MAX_TITLE_WORDS = 10
_MIN_SENTENCE_WORDS = 5
_SIMILAR_HEIGHT_RATIO = 0.88
# A cover letter can precede the title.
_MAX_TITLE_PAGE_COUNT = 2


def get_title_kind(title: Phrase | None) -> TitleKind | None:
    return TitleKind(title.entry.key) if title else None


def find_title_kind(pages: Sequence[TokenPage]) -> TitleKind | None:
    return get_title_kind(find_title(pages))


def find_title(pages: Sequence[TokenPage]) -> Phrase | None:
    """Return the largest title of the first page. On the next page, only a bill's title counts."""
    for page in pages[:_MAX_TITLE_PAGE_COUNT]:
        title = min(find_largest_titles(page), key=_rank_title, default=None)
        if title and (page is pages[0] or get_title_kind(title) is TitleKind.INVOICE):
            return title
    return None


def may_have_title(page: TokenPage) -> bool:
    return page.may_contain(*_KEYS)


def find_largest_titles(page: TokenPage) -> list[Phrase]:
    cells = dict.fromkeys(phrase.cell for phrase in page.find(*_KEYS))
    titles = list(filter(None, map(_read_title, cells)))
    max_height = max((title.cell.box.height for title in titles), default=0)
    return [t for t in titles if t.cell.box.height >= _SIMILAR_HEIGHT_RATIO * max_height]


def _rank_title(title: Phrase) -> tuple[bool, bool]:
    """Sort a bare "Invoice" first, and a field such as "Offer no.: 12" last."""
    cell = title.cell
    is_bare_invoice = get_title_kind(title) is TitleKind.INVOICE and title.text == cell.text
    # A title can stand beside the address, but a column heading has more than one neighbour.
    max_row_length = 2 if is_bare_invoice and not cell.right_cells else 1
    is_field = (
        ":" in cell.text
        or len(cell.row) > max_row_length
        or bool(cell.find("date_labels.any_date"))
    )
    return is_field, is_field or not is_bare_invoice


def _read_title(cell: Cell) -> Phrase | None:
    word_count = len(get_words(cell))
    is_sentence = word_count >= _MIN_SENTENCE_WORDS and cell.text.endswith(".")
    is_in_sentence = cell.text[0].islower() and cell.sentence.start < cell.start
    if word_count >= _MAX_TITLE_WORDS or is_sentence or is_in_sentence:
        return None
    # "Receipt" and "Ricevuta" also head the left part of a payment slip.
    is_slip_heading = cell.cell_below and cell.cell_below.find("payment_part.account_headings")
    is_line_item = any(other.get_tokens(AmountToken) for other in (cell, *cell.right_cells))
    if is_slip_heading or is_line_item:
        return None
    return next((title for key in _KEYS for title in cell.find(key) if _starts_part(title)), None)


def _starts_part(title: Phrase) -> bool:
    """Return whether only a number or a word like "your" precedes `title` in its part of a cell."""
    before = Span(title.page, title.cell.start, title.start)
    separators = [before.start + mark.end() for mark in _PART_SEPARATOR.finditer(title.cell.text)]
    separators += [word.end for word in before.find("grammar.conjunctions", "titles.prefixes")]
    start = max((end for end in separators if end <= title.start), default=before.start)
    words = [
        word for word in get_words(Span(title.page, start, title.start)) if word.text.isalpha()
    ]
    # English and hyphenated titles end with their noun, as in "Electricity bill".
    is_head_noun = title.entry.language == "en" or title.page.text[title.start - 1] == "-"
    return not words or (len(words) == 1 and is_head_noun and title.text[-1] == title.cell.text[-1])
