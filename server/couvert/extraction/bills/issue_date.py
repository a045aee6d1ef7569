"""The date of a bill, from which its payment term runs."""

from collections.abc import Iterator, Sequence
from datetime import date
from itertools import chain, islice

from couvert.extraction.bills.bill_number import find_bill_number
from couvert.extraction.bills.context import (
    find_date_label,
    get_deadlines,
    get_words,
    iterate_labels,
)
from couvert.extraction.bills.titles import TitleKind, find_title_kind
from couvert.extraction.details.document_date import find_document_date
from couvert.extraction.details.finding import Finding
from couvert.extraction.details.letter import create_letter
from couvert.extraction.tokens.page import TokenPage
from couvert.extraction.tokens.spans import AmountToken, DateToken, Span

_LABEL_KEYS = ("date_labels.reminder_date", "date_labels.invoice_date")
_OTHER_DATE_CUES = (
    "date_labels.due_date",
    "date_labels.instalment",
    "grammar.deadline_prepositions",
    "grammar.period_starts",
    "grammar.period_ends",
    "topics.payment_verbs",
    "topics.payment_words",
    "topics.event_words",
    "topics.other_deadline_words",
)
_MAX_WORDS_AFTER_TITLE = 4
_MAX_WORDS_BEFORE_DATE = 3


def find_issue_date(pages: Sequence[TokenPage], is_reminder: bool = False) -> Finding[date] | None:
    """Return the date of the invoice, or with `is_reminder` that of the reminder about it."""
    findings = _iterate_issue_dates(pages)
    if is_reminder:
        return max(findings, key=lambda finding: finding.value, default=None)
    return next(findings, None)


def find_issue_month(page: TokenPage) -> date | None:
    """Return the first day of the month of a letter that is dated like "Bern, im Januar 2027"."""
    letter = create_letter([page])
    finding = find_document_date(letter) if letter else None
    return finding.value if finding and finding.is_month else None


def _iterate_issue_dates(pages: Sequence[TokenPage]) -> Iterator[Finding[date]]:
    """Yield the date of each label that only a bill has, then the date of the document."""
    if find_title_kind(pages) is TitleKind.REMINDER:
        yield from islice(chain(_find_quoted_dates(pages[0]), _find_dates_in_row(pages)), 1)
    yield from filter(None, (_find_labelled_date(pages, key) for key in _LABEL_KEYS))
    if (letter := create_letter(pages)) is None:
        return
    finding = find_document_date(letter)
    if finding is None:
        page = letter.first_page
        yield from islice(chain(_find_remaining_dates(page), _find_quoted_dates(page)), 1)
    elif not finding.is_month:
        yield finding


def _find_quoted_dates(page: TokenPage) -> Iterator[Finding[date]]:
    """Read the date in "Rechnung Nr. 12 vom 04.01.2027"."""
    for token in page.get_tokens(DateToken):
        titles = token.before.find("titles.invoice") or token.before.find("accounts.invoice_words")
        value = token.get_date()
        if not (titles and value and token.before.find_trailing("grammar.dated_words")):
            continue
        gap = Span(page, titles[-1].end, token.start)
        if len(get_words(gap)) <= _MAX_WORDS_AFTER_TITLE and not get_deadlines(gap):
            yield Finding(value, token.create_origin("_find_quoted_dates", titles[-1]))


def _find_dates_in_row(pages: Sequence[TokenPage]) -> Iterator[Finding[date]]:
    """Read the date beside the bill's number in a reminder's table of open items."""
    bill_number = find_bill_number(pages)
    for cell in bill_number[1].cell.right_cells if bill_number else []:
        for token in cell.get_tokens(DateToken):
            label, value = find_date_label(token), token.get_date()
            if label and value and label.entry.key == "date_labels.any_date":
                yield Finding(value, token.create_origin("_find_dates_in_row", label))


def _find_labelled_date(pages: Sequence[TokenPage], key: str) -> Finding[date] | None:
    for page in (page for page in pages if page.find(key)):
        for token in page.get_tokens(DateToken):
            label, value = find_date_label(token), token.get_date()
            if label and value and label.entry.key == key:
                return Finding(value, token.create_origin("_find_labelled_date", label))
    return None


def _find_remaining_dates(page: TokenPage) -> Iterator[Finding[date]]:
    """Every bill has a date, so a field counts whose label is unknown, as in "Lugano 4.1.2027"."""
    for token in page.get_tokens(DateToken):
        is_field = len(get_words(token.before)) <= _MAX_WORDS_BEFORE_DATE and not token.after.tokens
        if not is_field or get_deadlines(token.before) or not (value := token.get_date()):
            continue
        is_line_item = any(cell.get_tokens(AmountToken) for cell in token.cell.row)
        labels = (token.before, *iterate_labels(token))
        if not (is_line_item or any(label.find(*_OTHER_DATE_CUES) for label in labels)):
            yield Finding(value, token.create_origin("_find_remaining_dates"))
