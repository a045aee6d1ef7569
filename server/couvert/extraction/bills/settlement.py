"""Indications that the reader has nothing to pay.

Only a whole statement can contradict a payment slip. An IBAN in the text is weaker evidence of a
bill, so a single cue such as "debited" contradicts it, in whatever phrase.
"""

import re
from collections.abc import Iterator, Sequence
from decimal import Decimal
from enum import Enum, auto

from couvert.extraction.bills.amounts import find_amounts
from couvert.extraction.bills.document_kind import TitleKind, find_payment_requests, find_title_kind
from couvert.extraction.bills.passages import Mention, SearchablePage, find_cues, find_mentions
from couvert.extraction.bills.payable_amount import find_amount_due, precedes_total
from couvert.extraction.layout import PageText
from couvert.extraction.wording import compile_wording, fold_text

_PAID_STATEMENT = compile_wording("{paid_statements}")
_PAID_STAMP = compile_wording(r"(?:[a-z ]+: ?)?\W*{paid_stamps}\W*(?:[0-9]+[./][0-9]+[./][0-9]+)?")
_DIRECT_DEBIT_STATEMENT = compile_wording("{direct_debit_statements}")
_REFUND_STATEMENT = compile_wording("{refund_statements}")
_DO_NOT_PAY_STATEMENT = compile_wording("{do_not_pay_statements}")

_SETTLEMENT_CUE = compile_wording(
    r"{settlement_cues}|{payment_method_labels} ?[:\t\n]\s?(?:\S+ )?{payment_means}"
    # A masked card number, as in "Visa **** 4242".
    r"|(?:[x*•]{4}[ -]?|{payment_means}[\s(]+(?:[x*•.]+ ?|(?:[a-z]+ ){1,3}(?!20)))[0-9]{4}\b"
)
_SETTLEMENT_VERB = compile_wording("{settlement_verbs}")
_SETTLEMENT_OBJECT = compile_wording("{settlement_objects}|{payment_means}")
_THIRD_PARTY_PAYER = compile_wording("{third_party_payers}")
_THIRD_PARTY_BILLING_WORD = compile_wording("{third_party_billing_words}")
_COPY_WORD = compile_wording("{copy_words}")
_SETTLEMENT_HINT = compile_wording("{settlement_hints}|{payment_means}")

# A question, a line to fill in or a row of checkboxes states nothing.
_RESERVATION = compile_wording(r"{condition_words}|{side_topic_words}|\?|___|\[ \]|[☐□]")
_ALTERNATIVE_WORD = compile_wording("{alternative_words}")
_QUALIFIER = compile_wording("{qualifier_words}")


class SettlementSignal(Enum):
    TITLE_OR_STAMP = auto()
    ZERO_BALANCE = auto()
    PAID = auto()
    REFUND = auto()
    DIRECT_DEBIT = auto()
    DO_NOT_PAY = auto()


def find_settlement_signals(
    pages: Sequence[SearchablePage], amount: Decimal | None
) -> set[SettlementSignal]:
    """Return the kinds of statement in `pages` which say that `amount` is not to be paid."""
    amount_due = find_amount_due(pages)
    signals = set()
    if find_title_kind(pages[0]) is TitleKind.SETTLED or _has_paid_stamp(pages[0].page_text):
        signals.add(SettlementSignal.TITLE_OR_STAMP)
    if amount_due and amount_due.value <= 0:
        signals.add(SettlementSignal.ZERO_BALANCE)
    if any(_covers_amount(note, amount) for note in _find_statements(pages, _DO_NOT_PAY_STATEMENT)):
        signals.add(SettlementSignal.DO_NOT_PAY)
    if find_payment_requests(pages):
        return signals
    if any(_covers_amount(paid, amount) for paid in _find_facts_about_bill(pages, _PAID_STATEMENT)):
        signals.add(SettlementSignal.PAID)
    if _find_statements(pages, _DIRECT_DEBIT_STATEMENT):
        signals.add(SettlementSignal.DIRECT_DEBIT)
    # Beside an open balance, a refund concerns a part or an earlier bill.
    is_open = amount_due is not None and amount_due.value > 0
    if not is_open and _find_facts_about_bill(pages, _REFUND_STATEMENT):
        signals.add(SettlementSignal.REFUND)
    return signals


def has_settlement_cue(pages: Sequence[SearchablePage], amount: Decimal | None) -> bool:
    """Return whether a word says that `amount` is paid, debited or billed to a third party."""
    return any(_is_fact(cue) and _covers_amount(cue, amount) for cue in _iterate_cues(pages))


def has_settlement_hint(pages: Sequence[SearchablePage], amount: Decimal | None) -> bool:
    """Return whether `pages` name a means of payment, or a payment to the reader."""
    hints = find_cues(pages, _SETTLEMENT_HINT)
    return any(_is_fact(hint) and _covers_amount(hint, amount) for hint in hints)


def _iterate_cues(pages: Sequence[SearchablePage]) -> Iterator[Mention]:
    yield from find_mentions(pages, _SETTLEMENT_CUE)
    yield from filter(_names_bill, find_cues(pages, _SETTLEMENT_VERB))
    for payer in find_cues(pages, _THIRD_PARTY_PAYER):
        # "A copy for your insurer" is an enclosure, not this document.
        is_copy = _COPY_WORD.search(payer.page.folded_text.replace(payer.sentence, ""))
        if is_copy or _THIRD_PARTY_BILLING_WORD.search(payer.sentence):
            yield payer


def _find_statements(pages: Sequence[SearchablePage], pattern: re.Pattern[str]) -> list[Mention]:
    return [cue for cue in find_cues(pages, pattern) if not _RESERVATION.search(cue.sentence)]


def _find_facts_about_bill(
    pages: Sequence[SearchablePage], pattern: re.Pattern[str]
) -> list[Mention]:
    return [cue for cue in find_cues(pages, pattern) if _is_fact(cue) and _names_bill(cue)]


def _is_fact(cue: Mention) -> bool:
    """Return whether `cue` is neither conditional, negated, demanded nor one of several options."""
    is_option = _ALTERNATIVE_WORD.search(cue.sentence)
    return not (is_option or _RESERVATION.search(cue.sentence) or _QUALIFIER.search(cue.clause))


def _names_bill(cue: Mention) -> bool:
    """Return whether `cue` is about the bill: "The amount is paid", not "The duty is paid"."""
    has_object = _SETTLEMENT_OBJECT.search(cue.sentence) or find_amounts(cue.sentence)
    return bool(has_object) or not re.search(r"[a-z] $", cue.text_before)


def _covers_amount(cue: Mention, amount: Decimal | None) -> bool:
    """Return whether `cue` names no amount, or all of `amount` other than as a line item."""
    values = [abs(printed.value) for printed in find_amounts(cue.sentence)]
    if not values:
        return True
    return amount in values and not ("\t" in cue.text_after and precedes_total(cue))


def _has_paid_stamp(page_text: PageText) -> bool:
    """Return whether "paid" stands alone, rather than as the label of a row or a column."""
    for cell in page_text.cells:
        if cell.text != cell.text.lower() and _PAID_STAMP.fullmatch(fold_text(cell.text)):
            values = [*page_text.get_cells_to_right(cell), page_text.find_cell_below(cell)]
            if not any(find_amounts(fold_text(value.text)) for value in values if value):
                return True
    return False
