"""Decides whether a document without a payment part is a bill.

An IBAN is no evidence, since most letterheads have one. From the strongest to the weakest, evidence
is a request to pay or a reminder with a deadline, a bill's title with a deadline, that title alone,
and a charge with a deadline. The weaker the evidence, the weaker the sign of a settlement that
overrules it.
"""

from collections.abc import Iterator, Sequence
from decimal import Decimal

from couvert.extraction.bills.accounts import find_payment_instruction
from couvert.extraction.bills.bill_number import find_bill_number
from couvert.extraction.bills.context import get_words
from couvert.extraction.bills.due_dates import states_deadline
from couvert.extraction.bills.payable_amount import find_total
from couvert.extraction.bills.requests import find_later_payment_cue, find_payment_requests
from couvert.extraction.bills.settlement import (
    find_settlement_cue,
    find_settlement_hint,
    find_settlement_signals,
)
from couvert.extraction.bills.titles import BILL_KINDS, TitleKind, find_title, get_title_kind
from couvert.extraction.results import Rejection
from couvert.extraction.tokens.page import TokenPage
from couvert.extraction.tokens.spans import (
    AmountToken,
    DateToken,
    IbanToken,
    PercentToken,
    Phrase,
    Span,
)


def find_bill_evidence(pages: Sequence[TokenPage], amount: Decimal | None) -> Phrase | Rejection:
    """Return the phrase which shows that `pages` ask for `amount`, or the reason that none does."""
    title = find_title(pages)
    title_kind = get_title_kind(title)
    total_pages = _select_total_pages(pages, amount)
    if not (title_kind in BILL_KINDS or amount):
        return Rejection("neither a bill's title nor an amount")
    if signals := find_settlement_signals(total_pages, amount):
        signal, statement = next(iter(signals.items()))
        return _build_rejection(
            f"settled: {signal.name.lower()}", statement, "find_settlement_signals"
        )
    has_deadline = states_deadline(pages, amount)
    requests = find_payment_requests(pages)
    if title and title_kind is TitleKind.OTHER:
        evidence = _find_request_despite_title(pages, requests, has_deadline)
        if evidence and (requests or not find_settlement_cue(total_pages, amount)):
            return evidence
        return _build_rejection("the title of another kind of document", title, "find_title")
    if requests:
        return requests[0]
    if title_kind is TitleKind.REMINDER and title and has_deadline:
        return title
    if cue := find_settlement_cue(total_pages, amount):
        return _build_rejection(
            "paid, debited or billed to a third party", cue, "find_settlement_cue"
        )
    if title and has_deadline:
        return title
    if hint := find_settlement_hint(total_pages, amount):
        return _build_rejection("a means of payment, or a payout", hint, "find_settlement_hint")
    if title:
        return title
    if cue := find_later_payment_cue(pages):
        return _build_rejection("a future or recurring payment", cue, "find_later_payment_cue")
    claim = _find_claim_without_title(pages, has_deadline)
    return claim or Rejection("no request to pay, title of a bill or charge with a deadline")


def _build_rejection(reason: str, cue: Span, rule: str) -> Rejection:
    return Rejection(reason, cue.create_origin(rule, cue if isinstance(cue, Phrase) else None))


def _find_request_despite_title(
    pages: Sequence[TokenPage], requests: list[Phrase], has_deadline: bool
) -> Phrase | None:
    """An order confirmation or a policy can ask for a payment too."""
    if requests:
        return next((request for request in requests if _is_specific(request, has_deadline)), None)
    is_prepayment = any(page.find("claims.prepayment_words") for page in pages)
    return next(_iterate_payment_instructions(pages), None) if is_prepayment else None


def _find_claim_without_title(pages: Sequence[TokenPage], has_deadline: bool) -> Phrase | None:
    """A deadline alone is not enough, since an offer states payment terms too."""
    for page in pages:
        if labels := page.find("amounts.due_labels", "accounts.number_labels"):
            return labels[0]
    is_awaited = has_deadline or _is_numbered_with_thanks(pages[0])
    return next(_iterate_claims(pages), None) if is_awaited else None


def _is_numbered_with_thanks(page: TokenPage) -> bool:
    """A club's bill can have no deadline, only a number and thanks below its total."""
    total = find_total([page])
    if total is None or find_bill_number([page]) is None:
        return False
    return any(
        noun.start > total.token.start and noun.before.find("claims.thanks_words")
        for noun in page.find("claims.payment_nouns")
    )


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
