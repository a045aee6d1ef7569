"""The slips of Swiss QR codes."""

from collections.abc import Sequence

from couvert.extraction.bills.confidence import CODE_CONFIDENCE, MALFORMED_CODE_CONFIDENCE
from couvert.extraction.bills.printed_values import add_origins
from couvert.extraction.results import PaymentSlip, SlipField
from couvert.extraction.tokens.page import TokenPage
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
    slip = PaymentSlip(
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
        debtor_name=bill.debtor_name,
        debtor_address=bill.debtor_address,
    )
    return add_origins(slip, [page], "_read_qr_code")
