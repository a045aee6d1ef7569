"""The due dates that pages state."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from couvert.extraction.bills.context import (
    find_date_label,
    get_clause,
    has_only_fillers,
    iterate_labels,
)
from couvert.extraction.bills.topics import find_bill_subject, find_payment_cue, has_other_topic
from couvert.extraction.details.finding import Finding
from couvert.extraction.results import Origin
from couvert.extraction.tokens.page import TokenPage
from couvert.extraction.tokens.spans import AmountToken, DateToken, NumberToken, Phrase, Span

_LAST_DAY_WORDS = ("grammar.deadline_prepositions", "grammar.last_day_words")
_MAX_LIKELY_TERM = timedelta(days=120)
_MAX_OVERDUE_TIME = timedelta(days=240)
_CUSTOMARY_DAY_COUNTS = (7, 10, 14, 15, 20, 30, 60)


@dataclass(frozen=True)
class PrintedDueDate(Finding[date]):
    """A due date, with the amounts that are printed on its line.

    Attributes:
        is_last_day: True for "payable by", and false for "due on", from which a term can run.
    """

    amounts: tuple[Decimal, ...]
    is_last_day: bool


def find_printed_due_dates(
    pages: Sequence[TokenPage], issue_date: date | None, is_reminder: bool = False
) -> list[PrintedDueDate]:
    """Return the due dates without discount, from top to bottom. A date can occur repeatedly.

    A reminder also names the missed due date, so its dates without a year can precede `issue_date`.
    """
    earliest_date = issue_date - _MAX_OVERDUE_TIME if issue_date and is_reminder else issue_date
    due_dates = []
    for token, value in _iterate_dates(pages, earliest_date):
        origin = _read_due_date_label(token) or _read_payment_deadline(token, value == issue_date)
        if origin and not has_other_topic(token):
            amounts = [amount for cell in token.cell.row for amount in cell.get_tokens(AmountToken)]
            values = tuple(amount.value for amount in amounts)
            due_dates.append(PrintedDueDate(value, origin, values, _is_last_day(token)))
    return due_dates


def find_likely_due_date(
    pages: Sequence[TokenPage], issue_date: date, amount: Decimal | None, is_reminder: bool = False
) -> Finding[date] | None:
    """Return the first date soon after `issue_date` whose sentence names a payment or `amount`.

    This needs no particular phrase, and so covers wording that the files lack.
    """
    for token, value in _iterate_dates(pages, issue_date):
        is_soon = issue_date < value <= issue_date + _MAX_LIKELY_TERM
        if not is_soon or _is_period_bound(token) or has_other_topic(token):
            continue
        cue, subject = find_payment_cue(token), find_bill_subject(token)
        has_amount = any(other.value == amount for other in token.sentence.get_tokens(AmountToken))
        names_bill = (subject or has_amount) and not token.cell.right_cells
        if cue or (_is_last_day(token) and (is_reminder or names_bill)):
            return Finding(value, token.create_origin("find_likely_due_date", cue or subject))
    return None


def find_customary_due_date(page: TokenPage, issue_date: date) -> Finding[date] | None:
    """Return the date of a field that lies a customary term after `issue_date`, by any name."""
    for token, value in _iterate_dates([page], issue_date):
        is_field = not token.after.tokens and token.before.text[-1:] in ("", ":")
        is_line_item = any(cell.get_tokens(AmountToken) for cell in token.cell.row)
        is_customary = (value - issue_date).days in _CUSTOMARY_DAY_COUNTS
        if is_customary and is_field and not (is_line_item or has_other_topic(token)):
            return Finding(value, token.create_origin("find_customary_due_date"))
    return None


def _iterate_dates(
    pages: Sequence[TokenPage], earliest_date: date | None
) -> Iterator[tuple[DateToken, date]]:
    for page in pages:
        for token in page.get_tokens(DateToken):
            if value := token.get_date(earliest_date):
                yield token, value


def _read_due_date_label(token: DateToken) -> Origin | None:
    """As in "Fällig am 03.02.2027" or "2e acompte 30.06.2027"."""
    label = find_date_label(token)
    if label and (label.entry.key == "date_labels.due_date" or _is_open_instalment(label, token)):
        return token.create_origin("_read_due_date_label", label)
    return None


def _read_payment_deadline(token: DateToken, is_issue_date: bool) -> Origin | None:
    """As in "Wir erwarten Ihre Überweisung bis 03.02.2027"."""
    # "Until" with the date of the bill gives the last payment that the bill takes into account.
    if is_issue_date or _is_period_bound(token):
        return None
    preposition = _find_deadline_preposition(token)
    cue = preposition and find_payment_cue(token)
    return token.create_origin("_read_payment_deadline", cue, preposition) if cue else None


def _find_deadline_preposition(token: DateToken) -> Phrase | None:
    spans = [token.before] if token.before.tokens else iterate_labels(token)
    prepositions = (
        preposition
        for span in spans
        for preposition in span.find("grammar.deadline_prepositions")
        if has_only_fillers(Span(span.page, preposition.end, span.end))
    )
    return next(prepositions, None)


def _is_open_instalment(label: Phrase, token: DateToken) -> bool:
    """Return whether `label` names a numbered instalment, and not a deducted payment."""
    if label.entry.key != "date_labels.instalment" or token.before.find("grammar.dated_words"):
        return False
    numbers = [other for other in label.cell.tokens if other.text[0].isdigit() and other != token]
    amounts = [amount for cell in token.cell.row for amount in cell.get_tokens(AmountToken)]
    return bool(numbers) and all(amount.value >= 0 for amount in amounts)


def _is_last_day(token: DateToken) -> bool:
    return any(span.find(*_LAST_DAY_WORDS) for span in (get_clause(token), *iterate_labels(token)))


def _starts_period(day: Span) -> bool:
    return day.after.text.startswith(".") or bool(day.before.find_trailing("grammar.period_starts"))


def _is_period_bound(token: DateToken) -> bool:
    """Return whether `token` is either date of "vom 1. bis 31.03.2027"."""
    if token.before.find_trailing("grammar.period_starts"):
        return True
    for other in token.sentence.tokens:
        is_day = type(other) is NumberToken and _starts_period(other) and other.start < token.start
        if other != token and (is_day or isinstance(other, DateToken)):
            gap = Span(token.page, min(token.end, other.end), max(token.start, other.start))
            is_joined = gap.find_leading("grammar.period_ends") and has_only_fillers(gap)
            if gap.text.strip(". ") in ("-", "–") or (is_joined and "," not in gap.text):
                return True
    return False
