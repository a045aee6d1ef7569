"""The payment details of a bill that gives its IBAN in the text."""

from collections.abc import Collection, Sequence
from dataclasses import replace

from couvert.extraction.bills.accounts import (
    choose_iban,
    find_creditor_ibans,
    find_labelled_reference,
    find_message,
    find_reference,
)
from couvert.extraction.bills.bill_data import add_bill_data
from couvert.extraction.bills.bill_evidence import find_bill_evidence
from couvert.extraction.bills.confidence import TEXT_CONFIDENCE, assess_slip
from couvert.extraction.bills.creditor import add_creditor
from couvert.extraction.bills.due_dates import assign_due_dates
from couvert.extraction.bills.payable_amount import (
    PrintedAmount,
    find_currency,
    find_payable_amount,
)
from couvert.extraction.details.finding import Finding, collect_origins
from couvert.extraction.layout import PageText
from couvert.extraction.results import PaymentSlip, Rejection, SlipField
from couvert.extraction.tokens.page import TokenPage, tokenize_pages, tokenize_text
from couvert.extraction.tokens.spans import Phrase
from couvert.swiss_payments.address import Address
from couvert.swiss_payments.currency import parse_currency

MAX_GUESS_LENGTH = 20_000


def read_text_bill(pages: Sequence[TokenPage]) -> PaymentSlip | Rejection:
    """Return the details of `pages` if they ask for a payment to an IBAN, else the reason."""
    if not find_creditor_ibans(pages):
        return Rejection("no IBAN of a creditor")
    amount = find_payable_amount(pages)
    if amount and amount.value <= 0:
        return Rejection("an amount of zero or a credit", amount.origin)
    evidence = find_bill_evidence(pages, amount.value if amount else None)
    if isinstance(evidence, Rejection):
        return evidence
    slip = add_creditor(_read_details(pages, amount, evidence), pages)
    if slip.creditor_name is None and slip.page_index > pages[0].index:
        # A cover sheet or a worksheet of line items can precede the bill.
        slip = add_creditor(slip, [page for page in pages if page.index >= slip.page_index])
    return add_bill_data(slip, pages)


def guess_slip(
    text: str, recipient_names: Collection[str] = (), sender_name: str | None = None
) -> PaymentSlip:
    """Return whatever payment details `text` has, for a document that the user calls a bill.

    None of `recipient_names` becomes the creditor.
    """
    return _guess_from_pages([tokenize_text(text[:MAX_GUESS_LENGTH])], recipient_names, sender_name)


def locate_slip(
    slip: PaymentSlip, page_texts: Sequence[PageText], recipient_names: Collection[str]
) -> PaymentSlip:
    """Return the guessed `slip` with the origins of those values that `page_texts` state too.

    The values stay, since a text layer can lack text that OCR has read.
    """
    if not page_texts:
        return slip
    printed = _guess_from_pages(tokenize_pages(page_texts), recipient_names)
    is_same_value = {
        SlipField.CREDITOR_NAME: printed.creditor_name == slip.creditor_name,
        SlipField.CREDITOR_ADDRESS: printed.creditor_address.town == slip.creditor_address.town,
        SlipField.IBAN: printed.iban == slip.iban,
        SlipField.REFERENCE: printed.reference == slip.reference,
        SlipField.AMOUNT: printed.amount == slip.amount,
        SlipField.CURRENCY: printed.currency == slip.currency,
        SlipField.DUE_DATE: printed.due_date == slip.due_date,
    }
    origins = {
        field: origin for field, origin in printed.origins.items() if is_same_value.get(field)
    }
    page_index = printed.page_index if SlipField.IBAN in origins else slip.page_index
    return replace(slip, page_index=page_index, origins=origins)


def _guess_from_pages(
    pages: Sequence[TokenPage], recipient_names: Collection[str], sender_name: str | None = None
) -> PaymentSlip:
    amount = find_payable_amount(pages)
    slip = _read_details(pages, amount if amount and amount.value > 0 else None)
    slip = add_bill_data(add_creditor(slip, pages, recipient_names, sender_name), pages)
    return assess_slip(assign_due_dates([slip], pages)[0])


def _read_details(
    pages: Sequence[TokenPage],
    amount: PrintedAmount | None,
    evidence: Phrase | None = None,
) -> PaymentSlip:
    """The origin of the IBAN names `evidence`, the phrase that makes the document a bill."""
    currency_code = find_currency(amount.token if amount else None, pages)
    currency = parse_currency(currency_code.value) if currency_code else None
    token = choose_iban(pages, currency)
    iban = Finding(token.value, token.create_origin("choose_iban", evidence)) if token else None
    iban_value = iban.value if iban else None
    reference = find_reference(pages, iban_value) or find_labelled_reference(pages, iban_value)
    return PaymentSlip(
        page_index=iban.origin.page_index if iban else 0,
        creditor_name=None,
        creditor_address=Address(),
        iban=iban_value,
        reference=reference.value if reference else None,
        amount=amount.value if amount else None,
        currency=currency,
        has_unsupported_currency=currency_code is not None and currency is None,
        message=find_message(pages),
        due_date=None,
        confidence=TEXT_CONFIDENCE,
        fields_to_check=(),
        origins=collect_origins(
            {
                SlipField.IBAN: iban,
                SlipField.REFERENCE: reference,
                SlipField.AMOUNT: amount,
                SlipField.CURRENCY: currency_code,
            }
        ),
    )
