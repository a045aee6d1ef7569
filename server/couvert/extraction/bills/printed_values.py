"""Finds where the pages print the values that a code or an e-invoice has supplied."""

from collections.abc import Iterator, Sequence
from dataclasses import replace

from couvert.extraction.results import Origin, PaymentSlip, SlipField
from couvert.extraction.tokens.page import TokenPage
from couvert.extraction.tokens.spans import (
    AmountToken,
    CurrencyToken,
    DateToken,
    IbanToken,
    ReferenceToken,
    Span,
)


def list_stated_fields(slip: PaymentSlip) -> list[SlipField]:
    values = {
        SlipField.CREDITOR_NAME: slip.creditor_name,
        SlipField.CREDITOR_ADDRESS: slip.creditor_address.town,
        SlipField.IBAN: slip.iban,
        SlipField.REFERENCE: slip.reference,
        SlipField.AMOUNT: slip.amount,
        SlipField.CURRENCY: slip.currency,
        SlipField.DUE_DATE: slip.due_date,
        SlipField.INVOICE_NUMBER: slip.invoice_number,
        SlipField.INVOICE_DATE: slip.invoice_date,
        SlipField.VAT_NUMBER: slip.vat_number,
        SlipField.VAT_LINES: slip.vat_lines,
        SlipField.DEBTOR: slip.debtor_name,
    }
    return [field for field, value in values.items() if value]


def add_origins(slip: PaymentSlip, pages: Sequence[TokenPage], rule: str) -> PaymentSlip:
    """Return `slip` with `rule` as the origin of each value, and a box if `pages` print it."""
    unprinted = dict.fromkeys(list_stated_fields(slip), Origin(slip.page_index, None, rule))
    return replace(slip, origins=unprinted | locate_values(slip, pages, rule))


def locate_values(
    slip: PaymentSlip, pages: Sequence[TokenPage], rule: str
) -> dict[SlipField, Origin]:
    """Return the last print of each payment detail of `slip` that `pages` have."""
    spans = {field: span for page in pages for field, span in _iterate_prints(slip, page)}
    return {field: span.create_origin(rule) for field, span in spans.items()}


def _iterate_prints(slip: PaymentSlip, page: TokenPage) -> Iterator[tuple[SlipField, Span]]:
    for token in page.tokens:
        if isinstance(token, IbanToken) and token.value == slip.iban:
            yield SlipField.IBAN, token
        if isinstance(token, ReferenceToken) and token.value == slip.reference:
            yield SlipField.REFERENCE, token
        if isinstance(token, AmountToken) and token.value == slip.amount:
            yield SlipField.AMOUNT, token
        if isinstance(token, DateToken) and slip.due_date and token.get_date() == slip.due_date:
            yield SlipField.DUE_DATE, token
        currency = isinstance(token, AmountToken | CurrencyToken) and token.currency
        if currency and currency == slip.currency:
            yield SlipField.CURRENCY, token
    address = slip.creditor_address
    town_line = address.town and f"{address.postal_code or ''} {address.town}".strip()
    for field, text in (
        (SlipField.CREDITOR_NAME, slip.creditor_name),
        (SlipField.CREDITOR_ADDRESS, town_line),
    ):
        if text and (start := page.text.rfind(text)) >= 0:
            yield field, Span(page, start, start + len(text))
