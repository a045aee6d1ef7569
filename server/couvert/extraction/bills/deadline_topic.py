"""Decides by the cues around a date or a duration whether it is the deadline for the payment."""

from couvert.extraction.bills.dates import DATE
from couvert.extraction.bills.passages import Mention
from couvert.extraction.wording import compile_wording

_PAYMENT_VERB = compile_wording("{payment_verbs}|{net_words}")
_PAYMENT_CUE = compile_wording(r"{payment_verbs}|{payment_words}|{term_labels} ?(?:[:\t]|$)")
_BILL_AS_SUBJECT = compile_wording(
    r"(?:\w+[ ']){0,2}?(?:{amount_due_labels}|{grand_total_labels}|{amount_words})"
    r"|(?:\w+[ '])?{invoice_titles}|\w+[ ']{charge_words}"
)
_BILLING_VERB = compile_wording("{billing_verbs}")
_DEADLINE = compile_wording(
    r"{deadline_prepositions} (?:\w+ )?" + DATE + "|(?:[0-9]|{numbers}) {day_words}"
)
_OTHER_DEADLINE_WORD = compile_wording("{other_deadline_words}")
_EVENT_WORD = compile_wording("{event_words}")
_LATER_BILL_WORD = compile_wording("{later_bill_words}")
_DISCOUNT_WORD = compile_wording("{discount_words}")
_NET_WORD = compile_wording("{net_words}")
_OTHER_LABEL = compile_wording("{other_deadline_words}|{discount_words}|{later_bill_words}")


def concerns_payment(mention: Mention) -> bool:
    """Return whether the clause, the sentence or a label of `mention` has a payment cue."""
    if _PAYMENT_CUE.search(mention.clause):
        return True
    if _PAYMENT_CUE.search(mention.sentence):
        # The cue belongs to the deadline of its own clause, unless that one is for a discount.
        other_clauses = mention.sentence.replace(mention.clause, "")
        return bool(_DISCOUNT_WORD.search(other_clauses)) or not _DEADLINE.search(other_clauses)
    return any(
        _PAYMENT_CUE.search(label) and not (_OTHER_LABEL.search(label) or _EVENT_WORD.match(label))
        for label in mention.labels
    )


def concerns_bill(mention: Mention) -> bool:
    """Return whether the sentence of `mention` starts with the bill, or charges an amount."""
    sentence = mention.sentence
    return bool(_BILL_AS_SUBJECT.match(sentence) or _BILLING_VERB.search(sentence))


def has_other_topic(mention: Mention) -> bool:
    """Return whether `mention` is about a discount, an objection, an event or a later bill."""
    is_payment_clause = _PAYMENT_CUE.match(mention.clause) or _PAYMENT_VERB.search(mention.clause)
    distance = mention.measure_distance
    return (
        distance(_DISCOUNT_WORD) < distance(_NET_WORD)
        # A noun is no counter-evidence here: "payments until 5 January are taken into account".
        or distance(_OTHER_DEADLINE_WORD) < distance(_PAYMENT_VERB)
        or (distance(_EVENT_WORD) < distance(_PAYMENT_CUE) and not is_payment_clause)
        or bool(_LATER_BILL_WORD.search(mention.text_before + mention.match[0]))
    )
