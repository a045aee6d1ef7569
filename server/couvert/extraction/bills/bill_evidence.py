"""Decides whether a document without a payment part is a bill.

An IBAN is no evidence, since most letterheads have one. From the strongest to the weakest, evidence
is a request to pay, a bill's title with a deadline, that title alone, and a charge with a deadline.
The weaker the evidence, the weaker the sign of a settlement that overrules it.
"""

from collections.abc import Sequence
from decimal import Decimal

from couvert.extraction.bills.amounts import find_amounts
from couvert.extraction.bills.document_kind import (
    TitleKind,
    concerns_later_payment,
    find_payment_requests,
    find_title_kind,
)
from couvert.extraction.bills.due_dates import states_deadline
from couvert.extraction.bills.identifiers import find_ibans
from couvert.extraction.bills.passages import Mention, SearchablePage, find_mentions
from couvert.extraction.bills.settlement import (
    find_settlement_signals,
    has_settlement_cue,
    has_settlement_hint,
)
from couvert.extraction.wording import compile_wording

_CHARGE_HEADING = compile_wording("{charge_words}|{payment_verbs}|{due_date_labels}")
_PREPAYMENT_WORD = compile_wording("{prepayment_words}")
_PAYMENT_OBLIGATION = compile_wording("{payment_obligations}|{billing_verbs}")
# "Payable by 1 February", but not the "payable within 30 days" of an offer.
_PAYMENT_BY_DATE = compile_wording(
    "(?!{net_words})(?:{payment_verbs}|{payment_words}) {deadline_prepositions} "
    "(?![0-9]+ {day_words})"
)
_BILL_LABEL = compile_wording("{amount_due_labels}|{invoice_words}[ -]?(?:{number_labels}|#)")


def is_bill(pages: Sequence[SearchablePage], amount: Decimal | None) -> bool:
    """Return whether `pages` ask for a payment. `amount` is their payable amount."""
    title_kind = find_title_kind(pages[0])
    has_bill_title = title_kind in (TitleKind.INVOICE, TitleKind.REMINDER)
    total_pages = _select_total_pages(pages, amount)
    if not (has_bill_title or amount) or find_settlement_signals(total_pages, amount):
        return False
    has_deadline = states_deadline(pages, amount)
    if requests := find_payment_requests(pages):
        is_specific = any(_is_specific(request, has_deadline=has_deadline) for request in requests)
        return is_specific or title_kind is not TitleKind.OTHER
    if has_settlement_cue(total_pages, amount):
        return False
    if title_kind is TitleKind.OTHER:
        return _directs_payment_to_iban(pages) and any(find_mentions(pages, _PREPAYMENT_WORD))
    if has_bill_title and has_deadline:
        return True
    if has_settlement_hint(total_pages, amount):
        return False
    if has_bill_title:
        return True
    # A deadline alone is not enough, since an offer states payment terms too.
    is_claim = any(find_mentions(pages, _BILL_LABEL)) or (has_deadline and _claims_payment(pages))
    return is_claim and not concerns_later_payment(pages)


def _select_total_pages(
    pages: Sequence[SearchablePage], amount: Decimal | None
) -> list[SearchablePage]:
    """Return the first page and those with `amount`. General terms name every way to settle."""
    return [
        page
        for page in pages
        if page is pages[0]
        or any(printed.value == amount for printed in find_amounts(page.folded_text))
    ]


def _is_specific(request: Mention, *, has_deadline: bool) -> bool:
    """Return whether `request` concerns this payment, not the terms of an offer or a policy."""
    if find_amounts(request.sentence):
        return True
    is_prepayment = bool(_PREPAYMENT_WORD.search(request.page.folded_text))
    return (has_deadline or is_prepayment) and "%" not in request.sentence


def _claims_payment(pages: Sequence[SearchablePage]) -> bool:
    """Return whether `pages` charge an amount, rather than mention a price above a footer IBAN."""
    return (
        any(cue.text_before.count(" ") <= 1 for cue in find_mentions(pages, _CHARGE_HEADING))
        or any(find_mentions(pages, _PAYMENT_OBLIGATION))
        or any(find_mentions(pages, _PAYMENT_BY_DATE))
        or _directs_payment_to_iban(pages)
    )


def _directs_payment_to_iban(pages: Sequence[SearchablePage]) -> bool:
    return any(iban.is_in_payment_instruction for iban in find_ibans(pages))
