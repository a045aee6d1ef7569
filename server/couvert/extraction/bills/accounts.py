"""The creditor's IBAN, and the reference and the message that go with it."""

import re
from collections.abc import Sequence

from couvert.extraction.bills.bill_number import find_bill_number
from couvert.extraction.bills.context import get_words, iterate_labels
from couvert.extraction.details.finding import Finding
from couvert.extraction.details.lines import get_rest_of_cell, split_parts
from couvert.extraction.tokens.labels import iterate_value_spans
from couvert.extraction.tokens.page import TokenPage
from couvert.extraction.tokens.spans import (
    AmountToken,
    CurrencyToken,
    DateToken,
    IbanToken,
    Phrase,
    ReferenceToken,
    Span,
)
from couvert.swiss_payments.currency import Currency
from couvert.swiss_payments.iban import is_qr_iban, is_valid_iban
from couvert.swiss_payments.references import is_valid_creditor_reference, is_valid_qr_reference

_MAX_IBAN_COUNT = 30
# One word with a digit. ISO 20022 allows a reference of 35 characters.
_REFERENCE_CODE = re.compile(r"[:. ]*(?P<code>(?=\S*[0-9])\w[\w./-]{2,33}\w)\.?")
_OTHER_VALUES = (AmountToken, DateToken, IbanToken, ReferenceToken)


def find_creditor_ibans(pages: Sequence[TokenPage]) -> list[IbanToken]:
    ibans = (iban for page in pages for iban in page.get_tokens(IbanToken))
    return [iban for iban in ibans if not _is_debtor_account(iban)]


def choose_iban(pages: Sequence[TokenPage], currency: Currency | None) -> IbanToken | None:
    """Prefer the IBAN for the reference or the currency, then one in a payment instruction."""

    def rank_iban(iban: IbanToken) -> tuple[bool, ...]:
        line = [token for cell in iban.cell.row for token in cell.tokens]
        index = line.index(iban) if iban in line else 0
        nearby = line[max(0, index - 4) : index + 3]
        return (
            is_qr_iban(iban.value) and find_reference(pages, iban.value) is not None,
            not is_qr_iban(iban.value),
            any(
                isinstance(token, CurrencyToken) and token.currency == currency for token in nearby
            ),
            find_payment_instruction(iban) is not None,
            is_valid_iban(iban.value),
        )

    return max(find_creditor_ibans(pages)[:_MAX_IBAN_COUNT], key=rank_iban, default=None)


def find_payment_instruction(iban: IbanToken) -> Phrase | None:
    """Return the word by which the sentence of `iban` directs a payment to it."""
    keys = ("topics.payment_verbs", "topics.payment_words", "accounts.payee_words")
    return next(iter(iban.sentence.find(*keys)), None)


def find_reference(pages: Sequence[TokenPage], iban: str | None) -> Finding[str] | None:
    """Return the reference of the type that `iban` takes, preferably a valid one."""
    takes_qr_reference = is_qr_iban(iban or "")
    is_valid = is_valid_qr_reference if takes_qr_reference else is_valid_creditor_reference
    tokens = (token for page in pages for token in page.get_tokens(ReferenceToken))
    candidates = [token for token in tokens if token.value.isdigit() == takes_qr_reference]
    token = max(candidates, key=lambda token: is_valid(token.value), default=None)
    return Finding(token.value, token.create_origin("find_reference")) if token else None


def find_labelled_reference(pages: Sequence[TokenPage], iban: str | None) -> Finding[str] | None:
    """Return the code in "Payment reference: K7PX42". A QR-IBAN takes no such reference."""
    if is_qr_iban(iban or ""):
        return None
    for label in (label for page in pages for label in page.find("accounts.reference_labels")):
        rest = get_rest_of_cell(label)
        spans = [rest] if rest.text else iterate_value_spans(label)
        if code := next(filter(None, map(_read_reference_code, spans)), None):
            return Finding(code.text, code.create_origin("find_labelled_reference", label))
    return None


def _read_reference_code(span: Span) -> Span | None:
    for part in split_parts(span)[:1]:
        match = _REFERENCE_CODE.fullmatch(part.page.text, part.start, part.end)
        if match and not any(isinstance(token, _OTHER_VALUES) for token in part.tokens):
            return Span(part.page, *match.span("code"))
    return None


def find_message(pages: Sequence[TokenPage]) -> str | None:
    """Return the stated payment purpose, else the invoice number with its label."""
    keys = ("accounts.message_labels", "accounts.reference_labels")
    for label in (label for page in pages for label in page.find(*keys)):
        if label.after.text.startswith(":") or not (label.after.tokens or label.before.tokens):
            texts = (span.text.strip(": ") for span in iterate_value_spans(label))
            return next(filter(None, texts), None)
    bill_number = find_bill_number(pages)
    if bill_number is None:
        return None
    label, number = bill_number
    is_one_line = label.sentence == number.sentence
    prefix = Span(label.page, label.start, number.start if is_one_line else label.sentence.end)
    return f"{prefix.text} {number.text}"


def _is_debtor_account(iban: IbanToken) -> bool:
    """Return whether the words before `iban` call it the reader's, or debit or refund to it."""
    label = iban.before if len(get_words(iban.before)) > 1 else next(iterate_labels(iban), None)
    spans = [iban.before, *filter(None, [label])]
    is_paid_by_reader = iban.sentence.find("topics.payment_verbs")
    return any(
        span.find("settlement.refund_words")
        or (span.find("accounts.debtor_movements") and not is_paid_by_reader)
        or any(
            len(get_words(Span(span.page, phrase.end, span.end))) <= 2
            for phrase in span.find("accounts.debtor_labels")
        )
        for span in spans
    )
