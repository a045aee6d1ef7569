"""Indications that the reader has nothing to pay.

Only a whole statement can contradict a payment slip. An IBAN in the text is weaker evidence of a
bill, so a single cue such as "debited" contradicts it, in whatever phrase.
"""

import re
from collections.abc import Iterator, Sequence
from decimal import Decimal
from enum import Enum, auto

from couvert.extraction.bills.context import get_clause, get_words
from couvert.extraction.bills.payable_amount import find_amount_due, precedes_total
from couvert.extraction.bills.requests import find_payment_requests
from couvert.extraction.bills.titles import TitleKind, find_title, get_title_kind
from couvert.extraction.tokens.labels import iterate_value_spans
from couvert.extraction.tokens.page import TokenPage
from couvert.extraction.tokens.spans import AmountToken, Cell, Phrase, Span

# A question, a line to fill in or a row of checkboxes states nothing.
_FORM_MARKS = re.compile(r"\?|___|\[ \]|[☐□]")
_CARD_NUMBER_END = re.compile(r"(?<![0-9.])(?!20)[0-9]{4}(?![0-9.,'])")
_MASKED_CARD_NUMBER = re.compile(r"[x*•]{4}[ -]?[0-9]{4}\b", re.IGNORECASE)
_MAX_METHOD_WORDS = 3


class SettlementSignal(Enum):
    TITLE_OR_STAMP = auto()
    ZERO_BALANCE = auto()
    PAID = auto()
    REFUND = auto()
    DIRECT_DEBIT = auto()
    DO_NOT_PAY = auto()


def find_settlement_signals(
    pages: Sequence[TokenPage], amount: Decimal | None
) -> dict[SettlementSignal, Span]:
    """Return the first statement of each kind which says that `amount` is not to be paid."""

    def find_statement(key: str) -> Span | None:
        return next(filter(_is_statement, _find_facts(pages, amount, key)), None)

    title, amount_due = find_title(pages), find_amount_due(pages)
    is_settled_title = get_title_kind(title) is TitleKind.SETTLED
    is_open = amount_due is not None and amount_due.value > 0
    notices = (
        cue
        for page in pages
        for cue in page.find("settlement.do_not_pay_statements")
        if not _has_reservation(cue) and _covers_amount(cue, amount)
    )
    statements: dict[SettlementSignal, Span | None] = {
        SettlementSignal.TITLE_OR_STAMP: title if is_settled_title else _find_paid_stamp(pages[0]),
        SettlementSignal.ZERO_BALANCE: amount_due.token if amount_due and not is_open else None,
        SettlementSignal.DO_NOT_PAY: next(notices, None),
    }
    if not find_payment_requests(pages):
        methods = (means for page in pages for means in _iterate_payment_methods(page))
        debit = find_statement("settlement.debit_words") or next(methods, None)
        statements[SettlementSignal.DIRECT_DEBIT] = debit
        statements[SettlementSignal.PAID] = find_statement("settlement.paid_words")
        # Beside an open balance, a refund concerns a part or an earlier bill.
        if not is_open:
            statements[SettlementSignal.REFUND] = find_statement("settlement.refund_words")
    return {signal: statement for signal, statement in statements.items() if statement}


def find_settlement_cue(pages: Sequence[TokenPage], amount: Decimal | None) -> Span | None:
    """Return a word which says that `amount` is paid, debited or billed to a third party."""
    cues = (cue for page in pages for cue in _iterate_cues(page))
    return next((cue for cue in cues if _is_fact(cue) and _covers_amount(cue, amount)), None)


def find_settlement_hint(pages: Sequence[TokenPage], amount: Decimal | None) -> Phrase | None:
    """Return the name of a means of payment, or of a payment to the reader."""
    return next(_find_facts(pages, amount, "settlement.hints", "settlement.payment_means"), None)


def _iterate_cues(page: TokenPage) -> Iterator[Span]:
    yield from page.find("settlement.cues", "settlement.direct_debit_names")
    yield from filter(_names_bill, page.find("settlement.paid_words", "settlement.debit_words"))
    for cue in page.find("settlement.received_words"):
        if get_clause(cue).find("claims.payment_nouns", "amounts.amount_words"):
            yield cue
    for means in page.find("settlement.payment_means"):
        if _CARD_NUMBER_END.search(means.after.text):
            yield means
    for number in _MASKED_CARD_NUMBER.finditer(page.text):
        # A masked IBAN or phone number has digits before its mask.
        if not page.text[: number.start()].rstrip("xX*• -")[-1:].isdigit():
            yield Span(page, *number.span())
    # "A copy for your insurer" is an enclosure, not this document.
    copy_sentences = {cue.sentence for cue in page.find("settlement.copy_words")}
    for payer in page.find("settlement.third_party_payers"):
        if copy_sentences - {payer.sentence} or payer.sentence.find("settlement.third_party_verbs"):
            yield payer


def _find_facts(pages: Sequence[TokenPage], amount: Decimal | None, *keys: str) -> Iterator[Phrase]:
    for page in pages:
        yield from (
            cue for cue in page.find(*keys) if _is_fact(cue) and _covers_amount(cue, amount)
        )


def _is_statement(cue: Phrase) -> bool:
    """Return whether `cue` is a phrase, or the verb of a sentence such as "The bill was paid"."""
    keys = ("grammar.auxiliaries", "settlement.payment_means", "settlement.direct_debit_names")
    return _names_bill(cue) and (len(cue.entry.words) > 1 or bool(cue.sentence.find(*keys)))


def _iterate_payment_methods(page: TokenPage) -> Iterator[Phrase]:
    """As in "Zahlungsart: Kreditkarte"."""
    return (
        means
        for label in page.find("settlement.payment_method_labels")
        if not label.before.tokens and label.after.text[:1] in ("", ":")
        for value in iterate_value_spans(label)
        for means in value.find("settlement.payment_means", "settlement.direct_debit_names")
        if len(get_words(means.before)) <= _MAX_METHOD_WORDS and _is_fact(means)
    )


def _has_reservation(cue: Span) -> bool:
    keys = ("grammar.condition_words", "settlement.side_topic_words")
    line = [cue.sentence, *cue.cell.right_cells[:1]]
    is_advertisement = cue.sentence.find_leading("grammar.means_prepositions") and any(
        len(name.before.tokens) <= _MAX_METHOD_WORDS
        for name in cue.sentence.find("settlement.direct_debit_names")
    )
    # A narrow cell can wrap between "NON" and "ACQUITTÉS".
    above = None if cue.before.tokens else cue.cell.cell_above
    is_negated = above and above.find_trailing("grammar.negations") and not above.text.endswith(".")
    return bool(cue.sentence.find(*keys) or is_advertisement or is_negated) or any(
        _FORM_MARKS.search(span.text) for span in line
    )


def _is_fact(cue: Span) -> bool:
    """Return whether `cue` is neither conditional, negated, demanded nor one of several options."""
    return not (
        _has_reservation(cue)
        or cue.sentence.find("grammar.alternative_words")
        or get_clause(cue).find("grammar.negations", "settlement.qualifier_words")
    )


def _names_bill(cue: Span) -> bool:
    """Return whether `cue` is about the bill: "The amount is paid", not "The duty is paid"."""
    keys = ("settlement.objects", "settlement.payment_means", "settlement.direct_debit_names")
    # In "Zahlung erhalten", the object is a part of the cue.
    if cue.find("claims.payment_nouns"):
        return True
    has_object = bool(cue.sentence.find(*keys)) or bool(cue.sentence.get_tokens(AmountToken))
    subject = Span(cue.page, get_clause(cue).start, cue.start)
    has_subject = len(get_words(subject)) > len(subject.find("grammar.auxiliaries"))
    return has_object or not has_subject or subject.text.endswith(":")


def _covers_amount(cue: Span, amount: Decimal | None) -> bool:
    """Return whether `cue` names no amount, or all of `amount` other than as a line item."""
    if column_amounts := _get_column_amounts(cue.cell):
        return any(abs(token.value) == amount for token in column_amounts)
    row_tokens = [token for cell in cue.cell.right_cells for token in cell.get_tokens(AmountToken)]
    values = [abs(token.value) for token in (*cue.sentence.get_tokens(AmountToken), *row_tokens)]
    return not values or (amount in values and not (row_tokens and precedes_total(cue)))


def _get_column_amounts(cell: Cell) -> list[AmountToken]:
    """Return the amounts below `cell`, if it is in a row of column headings."""
    is_heading = len(cell.row) > 1 and not any(other.get_tokens(AmountToken) for other in cell.row)
    return cell.cell_below.get_tokens(AmountToken) if is_heading and cell.cell_below else []


def _find_paid_stamp(page: TokenPage) -> Phrase | None:
    """Return a "paid" that stands alone, rather than as the label of a row or a column."""
    for cue in page.find("settlement.paid_words"):
        is_alone = not get_words(cue.after) and cue.before.text[-1:] in ("", ":", "*")
        values = filter(None, (cue.cell, *cue.cell.right_cells, cue.cell.cell_below))
        has_amount = any(value.get_tokens(AmountToken) for value in values)
        if is_alone and not (has_amount or cue.cell.text.islower() or _has_reservation(cue)):
            return cue
    return None
