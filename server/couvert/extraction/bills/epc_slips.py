"""The slips of EPC QR codes."""

from collections.abc import Sequence
from dataclasses import replace

from couvert.extraction.bills.confidence import CODE_CONFIDENCE, mark_field
from couvert.extraction.bills.payable_amount import find_payable_amount
from couvert.extraction.bills.printed_values import add_origins
from couvert.extraction.results import PaymentSlip, SlipField
from couvert.extraction.tokens.page import TokenPage
from couvert.swiss_payments.address import Address
from couvert.swiss_payments.epc_payload import EpcTransfer, parse_epc_payload


def read_epc_slips(
    pages: Sequence[TokenPage],
    payloads_by_page: Sequence[Sequence[str]],
    swiss_slips: Sequence[PaymentSlip],
) -> list[PaymentSlip]:
    """Return one slip for each distinct code that does not repeat one of `swiss_slips`.

    A code that names only an account, as in a letterhead, is no evidence of a bill.
    """
    pages_by_transfer: dict[EpcTransfer, TokenPage] = {}
    for page, payloads in zip(pages, payloads_by_page, strict=True):
        for transfer in filter(None, map(parse_epc_payload, payloads)):
            pages_by_transfer.setdefault(transfer, page)
    swiss_sums = {(slip.amount, slip.currency) for slip in swiss_slips}
    return [
        _read_epc_code(transfer, page)
        for transfer, page in pages_by_transfer.items()
        if (transfer.amount or transfer.reference or transfer.message)
        and (transfer.amount, transfer.currency) not in swiss_sums
    ]


def _read_epc_code(transfer: EpcTransfer, page: TokenPage) -> PaymentSlip:
    slip = PaymentSlip(
        page_index=page.index,
        creditor_name=transfer.creditor_name,
        creditor_address=Address(),
        iban=transfer.iban,
        reference=transfer.reference,
        amount=transfer.amount,
        currency=transfer.currency,
        message=transfer.message,
        due_date=None,
        confidence=CODE_CONFIDENCE,
        fields_to_check=(),
    )
    slip = add_origins(slip, [page], "_read_epc_code")
    printed = None if slip.amount else find_payable_amount([page])
    if printed is None or printed.value <= 0:
        return slip
    origins = {**slip.origins, SlipField.AMOUNT: printed.origin}
    return mark_field(replace(slip, amount=printed.value, origins=origins), SlipField.AMOUNT)
