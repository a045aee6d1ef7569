"""The sentences that ask the reader to pay, now or later."""

from collections.abc import Sequence

from couvert.extraction.bills.context import get_clause, get_deadlines
from couvert.extraction.tokens.page import TokenPage
from couvert.extraction.tokens.spans import AmountToken, DateToken, MonthToken, Phrase, Span
from couvert.extraction.wording.tables import get_mapping

_MONTH_NAMES = get_mapping("values.months")


def find_payment_requests(pages: Sequence[TokenPage]) -> list[Phrase]:
    """Return the word for the payment in each sentence that asks the reader to pay now."""
    return [
        action
        for page in pages
        for action in page.find("claims.payment_actions", "claims.payment_nouns")
        if _is_requested(action) and not _is_conditional(action)
    ]


def find_later_payment_cue(pages: Sequence[TokenPage]) -> Phrase | None:
    """Return a phrase that describes a future bill, or a recurring or contingent payment."""
    for page in pages:
        for cue in page.find("claims.announcement_words"):
            if get_clause(cue).find("titles.invoice"):
                return cue
        for cue in _find_later_cues(page):
            line = (cue.sentence, *cue.cell.right_cells)
            has_amount = any(span.get_tokens(AmountToken) for span in line)
            if has_amount or cue.sentence.find("topics.payment_verbs"):
                return cue
    return None


def _find_later_cues(scope: Span | TokenPage) -> list[Phrase]:
    starts = [
        word
        for word in scope.find("claims.start_words")
        for token in word.after.tokens[:1]
        if isinstance(token, DateToken | MonthToken) or token.text in _MONTH_NAMES
    ]
    return starts + scope.find("topics.later_bill_words", "claims.future_payment_words")


def _is_requested(action: Phrase) -> bool:
    sentence = action.sentence
    has_request = bool(sentence.find("claims.request_words"))
    if action.entry.key == "claims.payment_actions":
        return has_request
    # A noun needs more: "please quote this number with your payment" asks for none.
    if has_request and get_clause(action).find("claims.payment_noun_verbs"):
        return True
    has_courtesy = has_request or sentence.find("claims.thanks_words")
    has_preposition = action.after.find("grammar.deadline_prepositions", "terms.term_prepositions")
    return bool(has_courtesy and has_preposition and get_deadlines(action.after))


def _is_conditional(action: Phrase) -> bool:
    sentence = action.sentence
    courtesy = sentence.find("claims.request_words", "claims.thanks_words")[0]
    return bool(
        courtesy.before.find("grammar.condition_words")
        or get_clause(action).find("grammar.negations")
        or sentence.find("settlement.do_not_pay_statements")
        or _find_later_cues(sentence)
    )
