"""Decides whether a document without a payment part is a bill.

An IBAN is no evidence, since most letterheads have one. From the strongest to the weakest, evidence
is a request to pay, a bill's title with a deadline, that title alone, and a charge with a deadline.
The weaker the evidence, the weaker the sign of a settlement that overrules it.
"""

from collections.abc import Iterator, Sequence
from decimal import Decimal

from couvert.extraction.bills.accounts import find_payment_instruction
from couvert.extraction.bills.context import get_words
from couvert.extraction.bills.due_dates import states_deadline
from couvert.extraction.bills.requests import concerns_later_payment, find_payment_requests
from couvert.extraction.bills.settlement import (
    find_settlement_signals,
    has_settlement_cue,
    has_settlement_hint,
)
from couvert.extraction.bills.titles import BILL_KINDS, TitleKind, find_title, get_title_kind
from couvert.extraction.tokens.page import TokenPage
from couvert.extraction.tokens.spans import AmountToken, DateToken, IbanToken, PercentToken, Phrase


def find_bill_evidence(pages: Sequence[TokenPage], amount: Decimal | None) -> Phrase | None:
    """Return the phrase which shows that `pages` ask for a payment of `amount`, if they do."""
    title = find_title(pages)
    title_kind = get_title_kind(title)
    total_pages = _select_total_pages(pages, amount)
    if not (title_kind in BILL_KINDS or amount) or find_settlement_signals(total_pages, amount):
        return None
    has_deadline = states_deadline(pages, amount)
    if requests := find_payment_requests(pages):
        specific_requests = (request for request in requests if _is_specific(request, has_deadline))
        return next(specific_requests, None) if title_kind is TitleKind.OTHER else requests[0]
    if has_settlement_cue(total_pages, amount):
        return None
    if title_kind is TitleKind.OTHER:
        is_prepayment = any(page.find("claims.prepayment_words") for page in pages)
        return next(_iterate_payment_instructions(pages), None) if is_prepayment else None
    if title_kind in BILL_KINDS and has_deadline:
        return title
    if has_settlement_hint(total_pages, amount):
        return None
    if title_kind in BILL_KINDS:
        return title
    if concerns_later_payment(pages):
        return None
    # A deadline alone is not enough, since an offer states payment terms too.
    labels = (
        label
        for page in pages
        for label in page.find("amounts.due_labels", "accounts.number_labels")
    )
    return next(labels, None) or (next(_iterate_claims(pages), None) if has_deadline else None)


def _select_total_pages(pages: Sequence[TokenPage], amount: Decimal | None) -> list[TokenPage]:
    """Return the first page and those with `amount`. General terms name every way to settle."""
    return [
        page
        for page in pages
        if page is pages[0] or any(token.value == amount for token in page.get_tokens(AmountToken))
    ]


def _is_specific(request: Phrase, has_deadline: bool) -> bool:
    """Return whether `request` concerns this payment, not the terms of an offer or a policy."""
    if request.sentence.get_tokens(AmountToken):
        return True
    is_prepayment = bool(request.page.find("claims.prepayment_words"))
    return (has_deadline or is_prepayment) and not request.sentence.get_tokens(PercentToken)


def _iterate_claims(pages: Sequence[TokenPage]) -> Iterator[Phrase]:
    """Yield the phrases that charge an amount, rather than mention a price above a footer IBAN."""
    for page in pages:
        for cue in page.find("claims.charge_words", "topics.payment_verbs", "date_labels.due_date"):
            if len(get_words(cue.before)) <= 1:
                yield cue
        yield from page.find("claims.obligation_words", "claims.billing_verbs")
        # "Payable by 1 February", but not the "payable within 30 days" of an offer.
        for cue in page.find("topics.payment_verbs", "topics.payment_words"):
            if cue.after.find_leading("grammar.deadline_prepositions") and cue.after.get_tokens(
                DateToken
            ):
                yield cue
    yield from _iterate_payment_instructions(pages)


def _iterate_payment_instructions(pages: Sequence[TokenPage]) -> Iterator[Phrase]:
    ibans = (iban for page in pages for iban in page.get_tokens(IbanToken))
    return filter(None, map(find_payment_instruction, ibans))
