"""The slips of Swiss QR codes."""

from collections.abc import Sequence

from couvert.extraction.bills.confidence import CODE_CONFIDENCE, MALFORMED_CODE_CONFIDENCE
from couvert.extraction.results import Origin, PaymentSlip, SlipField
from couvert.extraction.tokens.page import TokenPage
from couvert.extraction.tokens.spans import (
    AmountToken,
    CurrencyToken,
    IbanToken,
    ReferenceToken,
    Span,
)
from couvert.swiss_payments.iban import is_swiss_iban
from couvert.swiss_payments.qr_payload import QrBill


def read_qr_slips(
    pages: Sequence[TokenPage], bills_by_page: list[list[QrBill]]
) -> list[PaymentSlip]:
    """Return one slip for each distinct code, on the first page that has it."""
    pages_by_bill: dict[QrBill, TokenPage] = {}
    for page, bills in zip(pages, bills_by_page, strict=True):
        for bill in bills:
            pages_by_bill.setdefault(bill, page)
    return [_read_qr_code(bill, page) for bill, page in pages_by_bill.items()]


def _read_qr_code(bill: QrBill, page: TokenPage) -> PaymentSlip:
    return PaymentSlip(
        page_index=page.index,
        creditor_name=bill.creditor_name,
        creditor_address=bill.creditor_address,
        iban=bill.iban,
        reference=bill.reference,
        amount=bill.amount,
        currency=bill.currency,
        message=bill.message,
        due_date=None,
        confidence=CODE_CONFIDENCE if bill.is_well_formed else MALFORMED_CODE_CONFIDENCE,
        fields_to_check=() if is_swiss_iban(bill.iban or "") else (SlipField.IBAN,),
        billing_information=bill.billing_information,
        origins=_locate_values(bill, page),
    )


def _locate_values(bill: QrBill, page: TokenPage) -> dict[SlipField, Origin]:
    """Return the origin of each value of the code. Its box is where the page last prints it."""
    name, town = bill.creditor_name, bill.creditor_address.town
    prints: dict[SlipField, tuple[object, Sequence[Span]]] = {
        SlipField.CREDITOR_NAME: (name, [cell for cell in page.cells if cell.text == name]),
        SlipField.CREDITOR_ADDRESS: (town, _find_town_lines(bill, page)),
        SlipField.IBAN: (
            bill.iban,
            [t for t in page.get_tokens(IbanToken) if t.value == bill.iban],
        ),
        SlipField.REFERENCE: (
            bill.reference,
            [t for t in page.get_tokens(ReferenceToken) if t.value == bill.reference],
        ),
        SlipField.AMOUNT: (
            bill.amount,
            [t for t in page.get_tokens(AmountToken) if t.value == bill.amount],
        ),
        SlipField.CURRENCY: (bill.currency, page.get_tokens(CurrencyToken)),
    }
    unprinted = Origin(page.index, None, "_read_qr_code")
    return {
        field: spans[-1].create_origin("_read_qr_code") if spans else unprinted
        for field, (value, spans) in prints.items()
        if value
    }


def _find_town_lines(bill: QrBill, page: TokenPage) -> list[Span]:
    town_line = f"{bill.creditor_address.postal_code} {bill.creditor_address.town}"
    return [cell for cell in page.cells if cell.text.endswith(town_line)]
