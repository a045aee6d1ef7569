"""The printed date by which the reader is asked to do something other than pay."""

import re
from collections.abc import Collection, Iterator
from dataclasses import dataclass
from datetime import date

from couvert.extraction.details.finding import Finding
from couvert.extraction.details.letter import Letter
from couvert.extraction.results import DeadlineQuote
from couvert.extraction.tokens.labels import find_heading
from couvert.extraction.tokens.spans import DateToken, NumberToken, Phrase, Span

_MAX_DAY = 31
_MAX_QUOTE_PREFIX_LENGTH = 60
_MAX_QUOTE_SUFFIX_LENGTH = 30
_CLAUSE_MARK = re.compile("[,;]")
_TASK_KEYS = ("requests.actions", "requests.replies")
_OTHER_KEYS = ("requests.payments", "requests.other_topics", "requests.circumstances")


@dataclass(frozen=True)
class Deadline(Finding[date]):
    quote: DeadlineQuote


def find_deadline(
    letter: Letter, document_date: date | None, due_dates: Collection[date | None]
) -> Deadline | None:
    """Return the earliest deadline. `due_dates` are those of the document's bills."""
    deadlines = [
        deadline
        for deadline in _iterate_deadlines(letter, document_date, is_bill=bool(due_dates))
        if deadline.value not in due_dates and deadline.value >= (document_date or date.min)
    ]
    return min(deadlines, key=lambda deadline: deadline.value, default=None)


def find_deadline_label(token: DateToken) -> list[Phrase]:
    """Return the label in "Anmeldeschluss: 15. Mai 2026", also if it is beside or above."""
    cell = token.cell
    has_own_label = _strip_fillers(token.before, "requests.prepositions").tokens
    for span in (
        [token.before] if has_own_label else filter(None, (cell.left_cell, find_heading(cell)))
    ):
        name = _strip_fillers(span, "requests.prepositions")
        # As in "The deadline for your reply is".
        is_qualified = (
            name.end < span.end and name.find(*_TASK_KEYS) and not name.get_tokens(DateToken)
        )
        labels = name.find("requests.deadline_labels")
        if (
            labels
            and (name.find_trailing("requests.deadline_labels") or is_qualified)
            and not span.find(*_OTHER_KEYS)
        ):
            return labels[-1:]
    return []


def find_request(token: DateToken, *, is_bill: bool) -> list[Phrase]:
    """Return the phrases that make the sentence of `token` a request with a last day.

    On a bill, a request without a named task is taken for the request to pay.
    """
    preposition = _strip_fillers(token.before).find_trailing("requests.prepositions")
    if preposition is None or _ends_period(preposition):
        return []
    sentence = token.sentence
    # In a table, the task is the label to the left of "bis 15. Mai".
    label = token.cell.left_cell if preposition.start == sentence.start else None
    if label and not label.find(*_OTHER_KEYS) and (tasks := label.find(*_TASK_KEYS)):
        return [tasks[0], preposition]
    cues = _list_cues(sentence)
    topic = min(cues, key=lambda phrase: _rank_cue(phrase, token), default=None)
    duties = sentence.find("requests.duties")
    if topic is None:
        return [duties[0], preposition] if duties and not is_bill else []
    if topic.entry.key in _OTHER_KEYS:
        return []
    if requests := sentence.find("requests.requests"):
        is_request_to_pay = is_bill and not sentence.find(*_TASK_KEYS)
        return [] if is_request_to_pay else [requests[0], preposition, topic]
    other_topics = [cue for cue in cues if cue.entry.key in _OTHER_KEYS]
    if _is_imperative(topic) or (not other_topics and any(map(_is_imperative, cues))):
        return [preposition, topic]
    # Another clause can give the reason for an obligation, as in "Damit die Auszahlung …, ist …".
    obligations = duties or sentence.find("requests.obligations")
    if obligations and all(_count_clause_marks(other, token) for other in other_topics):
        return [obligations[0], preposition, topic]
    is_reply = topic.entry.key == "requests.replies" and not other_topics
    return [preposition, topic] if is_reply else []


def _iterate_deadlines(
    letter: Letter, document_date: date | None, *, is_bill: bool
) -> Iterator[Deadline]:
    for token in (token for page in letter.pages for token in page.get_tokens(DateToken)):
        if (value := token.get_date(document_date)) is None:
            continue
        if phrases := find_deadline_label(token):
            origin = token.create_origin("find_deadline_label", *phrases)
        elif phrases := find_request(token, is_bill=is_bill):
            origin = token.create_origin("find_request", *phrases)
        else:
            continue
        yield Deadline(value, origin, _create_quote(token))


def _list_cues(sentence: Span) -> list[Phrase]:
    """In a request to act, a word such as "Angebot" or "Ferien" only describes the task."""
    cues = sentence.find("requests.requests", *_TASK_KEYS, *_OTHER_KEYS)
    if sentence.find("requests.requests") and sentence.find("requests.actions"):
        return [cue for cue in cues if cue.entry.key != "requests.circumstances"]
    return cues


def _ends_period(preposition: Phrase) -> bool:
    """Return whether `preposition` is the second one of "vom 1. bis 5. Februar"."""
    return any(
        isinstance(token, DateToken) or (type(token) is NumberToken and token.value <= _MAX_DAY)
        for token in preposition.before.tokens[-1:]
    )


def _is_imperative(phrase: Phrase) -> bool:
    """Return whether `phrase` is an action that starts its clause, as in "Senden Sie uns"."""
    starts_clause = all(token.text in ",;" for token in phrase.before.tokens[-1:])
    is_sender = phrase.after.find_leading("requests.senders")
    return phrase.entry.key == "requests.actions" and starts_clause and not is_sender


def _rank_cue(phrase: Phrase, token: DateToken) -> tuple[int, bool, int]:
    """The nearest clause decides. Within it, what is asked for outranks the words that ask."""
    is_request = phrase.entry.key == "requests.requests"
    return _count_clause_marks(phrase, token), is_request, abs(phrase.start - token.start)


def _count_clause_marks(phrase: Phrase, token: DateToken) -> int:
    """Count the commas and semicolons between the two, except for the comma after a weekday."""
    start, end = sorted((phrase.start, token.start))
    is_after_weekday = start < token.start and token.before.text.endswith(",")
    return len(_CLAUSE_MARK.findall(token.page.text, start, end)) - is_after_weekday


def _strip_fillers(span: Span, *more_keys: str) -> Span:
    """Return `span` without the fillers, weekdays and punctuation at its end."""
    keys = ("requests.fillers", "dating.weekdays", *more_keys)
    while span.tokens:
        last_token = span.tokens[-1]
        filler = last_token if last_token.text in ",:" else span.find_trailing(*keys)
        if filler is None:
            break
        span = Span(span.page, span.start, filler.start)
    return span


def _create_quote(token: DateToken) -> DeadlineQuote:
    text = token.page.text
    before = text[token.sentence.start : token.start]
    after = text[token.end : token.sentence.end].rstrip()
    if len(before) > _MAX_QUOTE_PREFIX_LENGTH:
        before = "… " + before[-_MAX_QUOTE_PREFIX_LENGTH:].partition(" ")[2]
    if len(after) > _MAX_QUOTE_SUFFIX_LENGTH:
        after = after[:_MAX_QUOTE_SUFFIX_LENGTH].rpartition(" ")[0] + " …"
    return DeadlineQuote(before, token.text, after)
