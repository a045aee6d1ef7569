"""The payment term that pages state, such as "30 days net" or "on receipt"."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date

from dateutil.relativedelta import relativedelta

from couvert.extraction.bills.context import get_clause, has_only_fillers, iterate_labels
from couvert.extraction.bills.topics import find_bill_subject, find_payment_cue, has_other_topic
from couvert.extraction.details.lines import has_amount_in_row
from couvert.extraction.results import Origin
from couvert.extraction.tokens.page import TokenPage
from couvert.extraction.tokens.spans import DurationToken, NumberToken, Phrase, Span, Word

_MAX_DAY_COUNT = 180
_LAST_DAY_OF_MONTH = 31
# How many tokens after a duration can name its start.
_START_TOKEN_COUNT = 5
_TERM_CODE = re.compile(r"(?:net-?|n/)(?P<days>[0-9]{1,2})", re.IGNORECASE)
_FINAL_ORDINAL = re.compile(r"\b(?P<day>[12]?[0-9])(?:\.|[a-z]{2})?$")


@dataclass(frozen=True)
class PaymentTerm:
    """`days_after_month_end` is None unless the term runs to the end of its month, or beyond."""

    origin: Origin
    month_count: int = 0
    day_count: int = 0
    days_after_month_end: int | None = None

    def get_due_date(self, issue_date: date) -> date:
        due_date = issue_date + relativedelta(months=self.month_count, days=self.day_count)
        if self.days_after_month_end is None:
            return due_date
        return due_date + relativedelta(day=_LAST_DAY_OF_MONTH, days=self.days_after_month_end)


def find_payment_term(pages: Sequence[TokenPage]) -> PaymentTerm | None:
    """Return the net term of the first page that states one. Later pages hold general terms."""
    rules = (
        _read_stated_terms,
        _read_day_counts,
        _read_term_codes,
        _read_days_of_next_month,
        _read_terms_in_words,
        _read_implied_terms,
    )
    for page in pages:
        for rule in rules:
            if terms := list(rule(page)):
                return max(terms, key=_get_length)
    return None


def find_grace_period(reminder: TokenPage) -> PaymentTerm | None:
    """Return the shortest term of `reminder`. A longer one is that of the original bill.

    All of a reminder is about payment, so its term needs no payment cue.
    """
    terms = [
        _create_term(duration, "find_grace_period", cue)
        for duration in _iterate_durations(reminder)
        if (cue := _find_introduction(duration) or find_payment_cue(duration))
    ]
    return min(terms, key=_get_length, default=None)


def _read_stated_terms(page: TokenPage) -> Iterator[PaymentTerm]:
    """As in "zahlbar innert 30 Tagen", "30 jours net" or "30 days from the invoice date"."""
    for duration in _iterate_durations(page):
        if duration.sentence.find("terms.default_words"):
            continue
        following = _get_following(duration)
        suffixes = following.find("topics.net_words", "terms.bill_starts", "terms.month_end_words")
        is_introduced = not duration.before.tokens or _find_introduction(duration)
        if cue := next(iter(suffixes), None) or (is_introduced and find_payment_cue(duration)):
            yield _create_term(duration, "_read_stated_terms", cue)


def _read_day_counts(page: TokenPage) -> Iterator[PaymentTerm]:
    """As in "Net 30" or "Zahlungsziel (Tage): 30"."""
    for number in page.get_tokens(NumberToken):
        if not number.text.isdigit() or number.value > _MAX_DAY_COUNT:
            continue
        cue = number.before.find_trailing("topics.net_words")
        for label in [number.before] if number.before.tokens else iterate_labels(number):
            if label.find("terms.day_words") and label.find("date_labels.term"):
                cue = label.find("date_labels.term")[0]
        if cue and not has_other_topic(number):
            yield PaymentTerm(number.create_origin("_read_day_counts", cue), 0, int(number.value))


def _read_term_codes(page: TokenPage) -> Iterator[PaymentTerm]:
    """As in "NET30" or "2/10 n/30". Beside an amount, such a code is an article number."""
    for word in page.get_tokens(Word):
        code = _TERM_CODE.fullmatch(word.text)
        if code and not has_amount_in_row(word.cell):
            yield PaymentTerm(word.create_origin("_read_term_codes"), day_count=int(code["days"]))


def _read_days_of_next_month(page: TokenPage) -> Iterator[PaymentTerm]:
    """As in "zahlbar bis zum 15. des Folgemonats"."""
    for phrase in page.find("terms.next_month_words"):
        ordinal, cue = _FINAL_ORDINAL.search(phrase.before.text), find_payment_cue(phrase)
        if ordinal and cue and not has_other_topic(phrase):
            origin = phrase.create_origin("_read_days_of_next_month", cue, phrase)
            yield PaymentTerm(origin, days_after_month_end=int(ordinal["day"]))


def _read_terms_in_words(page: TokenPage) -> Iterator[PaymentTerm]:
    """As in "payable à la fin du mois" or "due on receipt"."""
    for key, month_count, days_after_month_end in (
        ("terms.next_month_end_words", 1, 0),
        ("terms.month_end_words", 0, 0),
        ("terms.immediate_words", 0, None),
    ):
        for phrase in page.find(key):
            if (cue := find_payment_cue(phrase)) and not has_other_topic(phrase):
                origin = phrase.create_origin("_read_terms_in_words", cue, phrase)
                yield PaymentTerm(origin, month_count, 0, days_after_month_end)


def _read_implied_terms(page: TokenPage) -> Iterator[PaymentTerm]:
    """As in "Den Betrag erwarten wir innert 30 Tagen" or "our 30-day payment terms"."""
    for duration in _iterate_durations(page):
        introduction = _find_introduction(duration)
        if introduction and _stands_alone(introduction, duration):
            cue: Phrase | None = introduction
        elif introduction and not duration.sentence.find("terms.default_words"):
            cue = find_bill_subject(duration)
        else:
            # Without a preposition, months are the period that the bill charges.
            cue = None if duration.month_count else find_payment_cue(duration)
        if cue:
            yield _create_term(duration, "_read_implied_terms", cue)


def _stands_alone(introduction: Phrase, duration: DurationToken) -> bool:
    """Return whether the line has only a phrase like "Innert 30 Tagen"."""
    return len(duration.cell.row) == 1 and not (introduction.before.tokens or duration.after.tokens)


def _iterate_durations(page: TokenPage) -> Iterator[DurationToken]:
    for duration in page.get_tokens(DurationToken):
        if _runs_from_bill(duration) and not has_other_topic(duration):
            yield duration


def _runs_from_bill(duration: DurationToken) -> bool:
    following = _get_following(duration)
    if duration.before.find_trailing("terms.elapsed_time_words"):
        return False
    if following.find_leading("terms.advance_words") or following.find("terms.expiry_words"):
        return False
    has_start = following.find_leading("terms.start_prepositions")
    return not (has_start and following.find("terms.other_starts"))


def _get_following(duration: DurationToken) -> Span:
    """Return the next few tokens. A comma can stand directly after the duration."""
    tokens = duration.after.tokens[:_START_TOKEN_COUNT]
    if not tokens:
        return duration.after
    is_net = len(tokens) > 1 and tokens[1].find("topics.net_words", "terms.month_end_words")
    clause = get_clause(tokens[1] if is_net else duration)
    return Span(duration.page, duration.end, min(tokens[-1].end, clause.end))


def _find_introduction(duration: DurationToken) -> Phrase | None:
    return duration.before.find_trailing("terms.term_prepositions", "date_labels.term")


def _create_term(duration: DurationToken, rule: str, cue: Phrase) -> PaymentTerm:
    month_end = next(iter(duration.after.find("terms.month_end_words")), None)
    origin = duration.create_origin(rule, cue, month_end)
    extra_days = _read_days_after(month_end) if month_end else None
    return PaymentTerm(origin, duration.month_count, duration.day_count, extra_days)


def _read_days_after(month_end: Phrase) -> int:
    """Return 10 for "30 jours fin de mois le 10", and 0 without such a number."""
    for number in month_end.after.get_tokens(NumberToken)[:1]:
        is_day = number.text.isdigit() and number.value < _LAST_DAY_OF_MONTH
        if is_day and has_only_fillers(Span(number.page, month_end.end, number.start)):
            return int(number.value)
    return 0


def _get_length(term: PaymentTerm) -> tuple[int, int, bool]:
    return term.month_count, term.day_count, term.days_after_month_end is not None
