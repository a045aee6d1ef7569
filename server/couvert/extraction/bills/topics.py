"""Decides by the cues around a date or a duration whether it is the deadline for the payment."""

from math import inf

from couvert.extraction.bills.context import (
    get_clause,
    get_deadlines,
    get_words,
    iterate_labels,
)
from couvert.extraction.tokens.spans import Phrase, Span

_PAYMENT_VERBS = ("topics.payment_verbs", "topics.net_words")
_PAYMENT_CUES = (*_PAYMENT_VERBS, "topics.payment_words")
_OTHER_CUES = (
    "topics.discount_words",
    "topics.other_deadline_words",
    "topics.event_words",
    "topics.later_bill_words",
)
_BILL_SUBJECTS = (
    "amounts.due_labels",
    "amounts.grand_total_labels",
    "amounts.amount_words",
    "titles.invoice",
    "claims.charge_words",
)
_MAX_WORDS_BEFORE_SUBJECT = 2


def find_payment_cue(deadline: Span) -> Phrase | None:
    """Return a word for a payment in the clause, the sentence or a label of `deadline`."""
    clause, sentence = get_clause(deadline), deadline.sentence
    if cues := clause.find(*_PAYMENT_CUES) or _find_in_next_cell(deadline, "topics.net_words"):
        return cues[0]
    if label := deadline.before.find_trailing("date_labels.term"):
        return label
    if cues := sentence.find(*_PAYMENT_CUES):
        # The cue belongs to the deadline of its own clause, unless that one is for a discount.
        is_claimed = len(get_deadlines(sentence)) > len(get_deadlines(clause))
        return None if is_claimed and not sentence.find("topics.discount_words") else cues[0]
    topic_label = _find_topic_label(deadline)
    return (
        next(iter(topic_label.find(*_PAYMENT_CUES, "date_labels.term")), None)
        if topic_label
        else None
    )


def find_bill_subject(deadline: Span) -> Phrase | None:
    """Return the name of the bill or its amount with which the sentence of `deadline` starts."""
    subjects = (
        subject
        for subject in deadline.before.find(*_BILL_SUBJECTS)
        if len(get_words(subject.before)) <= _MAX_WORDS_BEFORE_SUBJECT
    )
    return next(subjects, None) or next(iter(deadline.sentence.find("claims.billing_verbs")), None)


def has_other_topic(deadline: Span) -> bool:
    """Return whether `deadline` is about a discount, an objection, an event or a later bill."""
    clause, label = get_clause(deadline), _find_topic_label(deadline)

    def measure_distance(*keys: str) -> float:
        distances = [
            max(p.start - deadline.end, deadline.start - p.end) for p in clause.find(*keys)
        ]
        if label:
            distances += [
                label.end - p.end + deadline.start - clause.start for p in label.find(*keys)
            ]
        return min(distances, default=inf)

    is_payment_clause = clause.find_leading(*_PAYMENT_CUES) or clause.find(*_PAYMENT_VERBS)
    is_event = measure_distance("topics.event_words") < measure_distance(*_PAYMENT_CUES)
    return (
        measure_distance("topics.discount_words") < measure_distance("topics.net_words")
        or bool(_find_in_next_cell(deadline, "topics.discount_words"))
        # A noun is no counter-evidence here: "payments until 5 January are taken into account".
        or measure_distance("topics.other_deadline_words") < measure_distance(*_PAYMENT_VERBS)
        or (is_event and not is_payment_clause)
        or bool(deadline.before.find("topics.later_bill_words"))
        or bool(label and label.find("topics.later_bill_words"))
    )


def _find_topic_label(deadline: Span) -> Span | None:
    keys = (*_PAYMENT_CUES, *_OTHER_CUES, "date_labels.term", "date_labels.due_date")
    if deadline.before.find(*keys):
        return None
    return next((label for label in iterate_labels(deadline) if label.find(*keys)), None)


def _find_in_next_cell(deadline: Span, key: str) -> list[Phrase]:
    """A table of terms has the discount, or "net", in the column after the deadline."""
    if get_words(deadline.after) or deadline.sentence.find("topics.net_words"):
        return []
    cells = (cell for cell in deadline.cell.right_cells[:1] if not get_deadlines(cell))
    return [phrase for cell in cells for phrase in cell.find(key)]
