"""The payment term that pages state, such as "30 days net" or "on receipt"."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from couvert.extraction.bills.dates import add_months, get_month_end
from couvert.extraction.bills.deadline_topic import concerns_bill, concerns_payment, has_other_topic
from couvert.extraction.bills.passages import Mention, SearchablePage, find_cues, find_mentions
from couvert.extraction.wording import compile_wording, find_number

_DURATION = compile_wording(
    r"(?<![0-9])(?<![0-9]\.)(?P<count>[0-9]{1,3}|{numbers})(?: \(\w+\))?[\s-]?"
    r"(?:{duration_fillers} )?(?:{day_words}|(?P<weeks>{week_words})|(?P<months>{month_words}))"
    r"|(?P<one_month>{one_month_terms})|{day_counts}"
)
_DAY_COUNT = compile_wording(
    r"(?:{net_words} ?|{term_labels} (?:in |en |\(){day_words}[):\s]{1,3})"
    r"(?P<count>[0-9]{1,3})(?![0-9%]|[.,' ][0-9%-])"
)
_BEFORE_TERM = compile_wording(r"(?:{term_prepositions}|{term_labels})[\s:.]*$")
_AFTER_TERM = compile_wording(
    r"[\s.,]{1,2}(?:{date_fillers} )?(?:{net_words}|{term_starts}|{month_end_terms})"
)
_BEFORE_OTHER_DURATION = compile_wording("{elapsed_time_words} $")
_AFTER_OTHER_DURATION = compile_wording(" {other_term_starts}")
_MONTH_END = compile_wording("{month_end_terms}")
_IMMEDIATE_TERM = compile_wording("{immediate_words}")


@dataclass(frozen=True, order=True, kw_only=True)
class PaymentTerm:
    month_count: int = 0
    day_count: int = 0
    runs_to_month_end: bool = False

    def get_due_date(self, issue_date: date) -> date:
        due_date = add_months(issue_date, self.month_count) + timedelta(days=self.day_count)
        return get_month_end(due_date) if self.runs_to_month_end else due_date


def find_payment_term(pages: Sequence[SearchablePage]) -> PaymentTerm | None:
    """Return the net term of the first page that states one. Later pages hold general terms."""
    for page in pages:
        for mentions in _iterate_candidates(page):
            if terms := [_read_term(term) for term in mentions if not has_other_topic(term)]:
                return max(terms)
    return None


def find_grace_period(reminder: SearchablePage) -> PaymentTerm | None:
    """Return the shortest term of `reminder`. A longer one is that of the original bill.

    All of a reminder is about payment, so its term needs no payment cue.
    """
    terms = [
        _read_term(duration)
        for duration in filter(_runs_from_bill, find_mentions([reminder], _DURATION))
        if (_BEFORE_TERM.search(duration.text_before) or concerns_payment(duration))
        and not has_other_topic(duration)
    ]
    return min(terms, default=None)


def _iterate_candidates(page: SearchablePage) -> Iterator[list[Mention]]:
    """Yield groups of possible terms, from the strongest evidence to the weakest."""
    durations = list(filter(_runs_from_bill, find_mentions([page], _DURATION)))
    yield [*filter(_is_explicit_term, durations), *find_mentions([page], _DAY_COUNT)]
    yield list(filter(concerns_payment, find_cues([page], _MONTH_END)))
    yield list(filter(concerns_payment, find_cues([page], _IMMEDIATE_TERM)))
    yield list(filter(_is_implied_term, durations))


def _runs_from_bill(duration: Mention) -> bool:
    before, after = duration.text_before, duration.text_after
    return not (_BEFORE_OTHER_DURATION.search(before) or _AFTER_OTHER_DURATION.match(after))


def _is_explicit_term(duration: Mention) -> bool:
    is_introduced = duration.starts_cell or bool(_BEFORE_TERM.search(duration.text_before))
    has_suffix = bool(_AFTER_TERM.match(duration.text_after))
    return has_suffix or (is_introduced and concerns_payment(duration))


def _is_implied_term(duration: Mention) -> bool:
    if _BEFORE_TERM.search(duration.text_before):
        return concerns_bill(duration)
    # Without a preposition, months are the period that the bill charges.
    return not duration.match["months"] and concerns_payment(duration)


def _read_term(mention: Mention) -> PaymentTerm:
    groups = mention.match.groupdict()
    if groups.get("one_month"):
        return PaymentTerm(month_count=1)
    if day_count := find_number("day_counts", mention.match[0]):
        return PaymentTerm(day_count=day_count)
    count_text = groups.get("count", "0")
    count = find_number("numbers", count_text) or int(count_text)
    runs_to_month_end = bool(_MONTH_END.search(mention.match[0] + mention.text_after))
    if groups.get("months"):
        return PaymentTerm(month_count=count, runs_to_month_end=runs_to_month_end)
    day_count = count * 7 if groups.get("weeks") else count
    return PaymentTerm(day_count=day_count, runs_to_month_end=runs_to_month_end)
