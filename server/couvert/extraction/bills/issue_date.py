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


def find_issue_date(pages: Sequence[TokenPage], is_reminder: bool = False) -> Finding[date] | None:
    """Return the date of the bill. For a reminder, that is its own date, not the invoice's."""
    dates = [token for page in pages for token in page.get_tokens(DateToken) if token.year]
    labels = {token: find_date_label(token) for token in dates}

    def select_labelled(key: str) -> list[tuple[DateToken, Phrase]]:
        return [(t, label) for t, label in labels.items() if label and label.entry.key == key]

    unlabelled = [token for token, label in labels.items() if label is None]
    fields = [field for field in select_labelled("date_labels.any_date") if _starts_name(field[1])]
    # From the strongest evidence to the weakest.
    rules = (
        _read_labelled_dates(select_labelled("date_labels.reminder_date")),
        _read_labelled_dates(select_labelled("date_labels.invoice_date")),
        _read_datelines(unlabelled),
        _read_title_dates(unlabelled),
        _read_labelled_dates([field for field in fields if not _is_line_item(field[0])]),
        _read_lone_dates([token for token in unlabelled if token.page is pages[0]]),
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
        if not month.after.tokens and (_follows_town(month) or has_only_fillers(month.before))
    )
    return next(months, None)


def _read_date(token: DateToken, rule: str, label: Phrase | None = None) -> Iterator[Finding[date]]:
    if value := token.get_date():
        yield Finding(value, token.create_origin(rule, label))


def _read_labelled_dates(fields: list[tuple[DateToken, Phrase]]) -> Iterator[Finding[date]]:
    for token, label in fields:
        yield from _read_date(token, "_read_labelled_dates", label)


def _read_datelines(tokens: list[DateToken]) -> Iterator[Finding[date]]:
    """As in "Chur, 4. Januar 2027" or "Fait à Sion le 4 janvier 2027"."""
    for token in tokens:
        if _ends_field(token) and _follows_town(token):
            yield from _read_date(token, "_read_datelines")


def _read_title_dates(tokens: list[DateToken]) -> Iterator[Finding[date]]:
    """As in "Rechnung 12 vom 04.01.2027", but not in a row about an earlier invoice."""
    for token in tokens:
        title = token.before.find_leading(*_TITLES)
        is_dated = token.before.find_trailing("grammar.dated_words")
        is_short = len(get_words(token.before)) <= _MAX_WORDS_BEFORE_DATE
        is_period = get_deadlines(token.after) and token.after.find_leading("grammar.period_ends")
        if title and is_dated and is_short and not (is_period or _is_line_item(token)):
            yield from _read_date(token, "_read_title_dates", title)


def _read_lone_dates(tokens: list[DateToken]) -> Iterator[Finding[date]]:
    """A date outside sentences, periods and lists, as in "No. 12 | 04.01.2027"."""
    for token in tokens:
        marks = [mark.end for mark in token.before.tokens if mark.text in _FIELD_SEPARATORS]
        prefix = Span(token.page, max(marks, default=token.before.start), token.start)
        labels = [prefix] if prefix.tokens else iterate_labels(token)
        has_other_meaning = (
            len(prefix.tokens) > _MAX_WORDS_BEFORE_DATE
            or prefix.find_trailing("grammar.period_starts", "grammar.period_ends")
            or prefix.text.endswith(("-", "–"))
            or any(label.find(*_OTHER_DATE_CUES) and not label.find(*_TITLES) for label in labels)
        )
        if _ends_field(token) and not (has_other_meaning or _is_line_item(token)):
            yield from _read_date(token, "_read_lone_dates")


def _follows_town(token: Span) -> bool:
    words = [word for word in get_words(token.before) if not has_only_fillers(word)]
    if not 0 < len(words) < _MAX_WORDS_BEFORE_DATE or token.before.find(*_OTHER_DATE_CUES):
        return False
    gap = Span(token.page, words[-1].end, token.start)
    has_separator = "," in gap.text or gap.find("grammar.dateline_articles")
    return words[-1].text[0].isupper() and bool(has_separator) and has_only_fillers(gap)


def _ends_field(token: DateToken) -> bool:
    return all(following.text in _FIELD_SEPARATORS for following in token.after.tokens[:1])


def _starts_name(label: Phrase) -> bool:
    """Return whether `label` starts the name of its field, unlike "date" in "Delivery date"."""
    previous = label.before.tokens[-1:]
    return label.start == label.cell.start or not any(word.text.isalpha() for word in previous)


def _is_line_item(token: DateToken) -> bool:
    return (
        _is_in_date_column(token)
        or (
            not token.before.tokens and any(cell.get_tokens(AmountToken) for cell in token.cell.row)
        )
        or any(cell.get_tokens(AmountToken) for cell in token.cell.right_cells[:1])
    )


def _is_in_date_column(token: DateToken) -> bool:
    """Return whether `token` is one of a list of dates that have no label of their own."""
    if token.before.tokens or find_date_label(token) in _find_row_labels(token):
        return False
    neighbours = filter(None, (token.cell.cell_above, token.cell.cell_below))
    return any(isinstance(first, DateToken) for cell in neighbours for first in cell.tokens[:1])


def _find_row_labels(token: DateToken) -> list[Phrase]:
    left_cell = token.cell.left_cell
    return left_cell.find("date_labels.any_date") if left_cell else []
