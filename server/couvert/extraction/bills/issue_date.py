"""The date of a bill, from which its payment term runs."""

from collections.abc import Iterator, Sequence
from datetime import date

from couvert.extraction.bills.context import (
    find_date_label,
    get_deadlines,
    get_words,
    has_only_fillers,
    iterate_labels,
)
from couvert.extraction.details.document_date import find_dateline
from couvert.extraction.details.finding import Finding
from couvert.extraction.tokens.page import TokenPage
from couvert.extraction.tokens.spans import AmountToken, DateToken, MonthToken, Phrase, Span

_OTHER_DATE_CUES = (
    "date_labels.due_date",
    "date_labels.instalment",
    "grammar.deadline_prepositions",
    "topics.payment_verbs",
    "topics.payment_words",
    "topics.event_words",
    "topics.other_deadline_words",
)
_TITLES = ("titles.invoice", "titles.reminder")
_FIELD_SEPARATORS = frozenset("|·•/")
_MAX_WORDS_BEFORE_DATE = 5
_MAX_TITLE_WORDS = 8
_MAX_INITIALS_LENGTH = 3


def find_issue_date(pages: Sequence[TokenPage], is_reminder: bool = False) -> Finding[date] | None:
    """Return the date of the bill. For a reminder, that is its own date, not the invoice's."""
    dates = [token for page in pages for token in page.get_tokens(DateToken) if token.year]
    labels = {token: find_date_label(token) for token in dates}

    def select_labelled(key: str) -> list[tuple[DateToken, Phrase]]:
        return [(t, label) for t, label in labels.items() if label and label.entry.key == key]

    unlabelled = [token for token, label in labels.items() if label is None and not _has_cue(token)]
    first_page_dates = [token for token in unlabelled if token.page is pages[0]]
    fields = [field for field in select_labelled("date_labels.any_date") if _starts_name(field[1])]
    # From the strongest evidence to the weakest.
    rules = (
        _read_labelled_dates(select_labelled("date_labels.reminder_date")),
        _read_labelled_dates(select_labelled("date_labels.invoice_date")),
        filter(None, (find_dateline(token.cell) for token in unlabelled)),
        _read_title_dates(unlabelled),
        _read_labelled_dates([field for field in fields if not _is_line_item(field[0])]),
        _read_lone_dates(first_page_dates),
        _read_labelled_dates([field for field in fields if not _is_in_date_column(field[0])]),
    )
    findings = filter(None, (next(rule, None) for rule in rules))
    if is_reminder:
        return max(findings, key=lambda finding: finding.value, default=None)
    return next(findings, None)


def find_issue_month(page: TokenPage) -> date | None:
    """Return the first day of the month of a letter that is dated like "Bern, im Januar 2027"."""
    months = (
        month.value
        for month in page.get_tokens(MonthToken)
        if find_dateline(month.cell) or (has_only_fillers(month.before) and _ends_field(month))
    )
    return next(months, None)


def _read_date(token: DateToken, rule: str, label: Phrase | None = None) -> Iterator[Finding[date]]:
    if value := token.get_date():
        yield Finding(value, token.create_origin(rule, label))


def _read_labelled_dates(fields: list[tuple[DateToken, Phrase]]) -> Iterator[Finding[date]]:
    for token, label in fields:
        yield from _read_date(token, "_read_labelled_dates", label)


def _read_title_dates(tokens: list[DateToken]) -> Iterator[Finding[date]]:
    """As in "Rechnung 12 vom 04.01.2027", but not in a row about an earlier invoice."""
    for token in tokens:
        titles = (title for title in token.before.find(*_TITLES) if len(title.before.tokens) <= 1)
        title = None if get_deadlines(token.before) else next(titles, None)
        is_dated = token.before.find_trailing("grammar.dated_words")
        is_short = len(get_words(token.before)) <= _MAX_TITLE_WORDS
        is_period = get_deadlines(token.after) and token.after.find_leading("grammar.period_ends")
        if title and is_dated and is_short and not (is_period or _is_line_item(token)):
            yield from _read_date(token, "_read_title_dates", title)


def _read_lone_dates(tokens: list[DateToken]) -> Iterator[Finding[date]]:
    """A date outside sentences, periods and lists, as in "No. 12 | 04.01.2027"."""
    for token in tokens:
        prefix = _get_field_prefix(token)
        is_in_text = len(prefix.tokens) > _MAX_WORDS_BEFORE_DATE or prefix.text.endswith(("-", "–"))
        is_in_period = prefix.find_trailing("grammar.period_starts", "grammar.period_ends")
        if _ends_field(token) and not (is_in_text or is_in_period or _is_line_item(token)):
            yield from _read_date(token, "_read_lone_dates")


def _get_field_prefix(token: DateToken) -> Span:
    marks = [mark.end for mark in token.before.tokens if mark.text in _FIELD_SEPARATORS]
    return Span(token.page, max(marks, default=token.before.start), token.start)


def _has_cue(token: DateToken) -> bool:
    """Return whether the words before `token`, or its labels, give it another meaning."""
    prefix = _get_field_prefix(token)
    labels = [prefix] if get_words(prefix) else iterate_labels(token)
    return any(
        label.find(*_OTHER_DATE_CUES) and not label.find_leading(*_TITLES) for label in labels
    )


def _ends_field(token: Span) -> bool:
    """Return whether nothing follows `token` but a separator, or the initials of the author."""
    following = token.after.first_token
    is_initials = token.after.text.isalpha() and len(token.after.text) <= _MAX_INITIALS_LENGTH
    return following is None or following.text in _FIELD_SEPARATORS or is_initials


def _starts_name(label: Phrase) -> bool:
    """Return whether `label` starts the name of its field, unlike "date" in "Delivery date"."""
    previous = label.before.tokens[-1:]
    return label.start == label.cell.start or not any(word.text.isalpha() for word in previous)


def _is_line_item(token: DateToken) -> bool:
    cells = token.cell.right_cells[:1] if token.before.tokens else token.cell.row
    return _is_in_date_column(token) or any(cell.get_tokens(AmountToken) for cell in cells)


def _is_in_date_column(token: DateToken) -> bool:
    """Return whether `token` is one of a list of dates that have no label of their own."""
    left_cell = token.cell.left_cell
    if token.before.tokens or (left_cell and left_cell.find("date_labels.any_date")):
        return False
    neighbours = filter(None, (token.cell.cell_above, token.cell.cell_below))
    return any(isinstance(cell.first_token, DateToken) for cell in neighbours)
