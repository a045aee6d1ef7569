"""Turns an embedded e-invoice into a slip, which is confident only if the print confirms it."""

from collections.abc import Sequence
from dataclasses import replace

from couvert.extraction.bills.accounts import choose_iban, find_reference
from couvert.extraction.bills.confidence import (
    E_INVOICE_CONFIDENCE,
    UNCONFIRMED_E_INVOICE_CONFIDENCE,
)
from couvert.extraction.bills.payable_amount import find_payable_amount
from couvert.extraction.bills.printed_values import list_stated_fields, locate_values
from couvert.extraction.bills.settlement import SettlementSignal, find_settlement_signals
from couvert.extraction.details.finding import collect_origins
from couvert.extraction.e_invoices.parser import EInvoice
from couvert.extraction.results import Origin, PaymentSlip, SlipField
from couvert.extraction.tokens.page import TokenPage
from couvert.extraction.tokens.spans import IbanToken
from couvert.swiss_payments.currency import parse_currency
from couvert.swiss_payments.references import split_remittance_text


def read_e_invoice(e_invoice: EInvoice, pages: Sequence[TokenPage]) -> PaymentSlip | None:
    """Return the slip of `e_invoice`, unless it or the print states that nothing is to be paid."""
    if not e_invoice.is_payable:
        return None
    # The smaller profiles have no payment means, so only the print shows a direct debit.
    signals = {} if e_invoice.ibans else find_settlement_signals(pages[:1], e_invoice.amount)
    if SettlementSignal.DIRECT_DEBIT in signals or len(signals) > 1:
        return None
    slip = _create_slip(e_invoice, _choose_account(e_invoice, pages))
    slip = add_e_invoice_data(slip, e_invoice)
    prints = locate_values(slip, pages, "read_e_invoice")
    slip = replace(slip, origins={**slip.origins, **prints})
    required_fields = [SlipField.IBAN, SlipField.AMOUNT, SlipField.CURRENCY]
    required_fields += [SlipField.REFERENCE] if slip.reference else []
    unconfirmed_fields = {field for field in required_fields if field not in prints}
    if unconfirmed_fields:
        slip = _prefer_print(slip, unconfirmed_fields, pages)
    iban_origin = slip.origins.get(SlipField.IBAN)
    return replace(slip, page_index=iban_origin.page_index if iban_origin else 0)


def add_e_invoice_data(slip: PaymentSlip, e_invoice: EInvoice) -> PaymentSlip:
    """Return `slip` with the values of `e_invoice` that a code does not have."""
    issue_date, due_date = e_invoice.issue_date, e_invoice.due_date
    if issue_date and due_date and due_date < issue_date:
        due_date = None
    slip = replace(
        slip,
        due_date=due_date,
        invoice_number=e_invoice.number,
        invoice_date=issue_date,
        vat_number=e_invoice.vat_number,
        vat_lines=e_invoice.vat_lines,
    )
    if slip.debtor_name is None:
        debtor = e_invoice.debtor
        slip = replace(slip, debtor_name=debtor.name, debtor_address=debtor.address)
    if slip.creditor_address.town is None and slip.iban in e_invoice.ibans:
        slip = replace(slip, creditor_address=e_invoice.creditor.address)
    origin = Origin(slip.page_index, None, "add_e_invoice_data")
    origins = dict.fromkeys(list_stated_fields(slip), origin)
    return replace(slip, origins={**origins, **slip.origins})


def apply_to_codes(slips: Sequence[PaymentSlip], e_invoice: EInvoice) -> list[PaymentSlip]:
    """Complete the slip with the amount of `e_invoice`, or remove it if that is not payable."""
    amount = e_invoice.amount
    return [
        add_e_invoice_data(slip, e_invoice) if slip.amount == amount else slip
        for slip in slips
        if e_invoice.is_payable or amount is None or slip.amount != abs(amount)
    ]


def _choose_account(e_invoice: EInvoice, pages: Sequence[TokenPage]) -> str | None:
    printed_ibans = {token.value for page in pages for token in page.get_tokens(IbanToken)}
    return max(e_invoice.ibans, key=printed_ibans.__contains__, default=None)


def _create_slip(e_invoice: EInvoice, iban: str | None) -> PaymentSlip:
    reference, message = split_remittance_text(iban, e_invoice.remittance_text or "")
    currency = parse_currency(e_invoice.currency_code)
    return PaymentSlip(
        page_index=0,
        creditor_name=e_invoice.creditor.name,
        creditor_address=e_invoice.creditor.address,
        iban=iban,
        reference=reference,
        amount=e_invoice.amount,
        currency=currency,
        has_unsupported_currency=e_invoice.currency_code is not None and currency is None,
        message=message or (None if reference else e_invoice.number),
        due_date=None,
        confidence=E_INVOICE_CONFIDENCE,
        fields_to_check=(),
    )


def _prefer_print(
    slip: PaymentSlip, unconfirmed_fields: set[SlipField], pages: Sequence[TokenPage]
) -> PaymentSlip:
    """Replace an unconfirmed IBAN or amount by the printed one, which is what the user sees."""
    slip = replace(slip, confidence=UNCONFIRMED_E_INVOICE_CONFIDENCE)
    origins = dict(slip.origins)
    if SlipField.IBAN in unconfirmed_fields and (iban := choose_iban(pages, slip.currency)):
        reference = find_reference(pages, iban.value)
        slip = replace(slip, iban=iban.value, reference=reference.value if reference else None)
        origins.pop(SlipField.REFERENCE, None)
        origins |= collect_origins({SlipField.REFERENCE: reference})
        origins[SlipField.IBAN] = iban.create_origin("_prefer_print")
    amount = find_payable_amount(pages) if SlipField.AMOUNT in unconfirmed_fields else None
    if amount and amount.value > 0:
        slip = replace(slip, amount=amount.value)
        origins[SlipField.AMOUNT] = amount.origin
    return replace(slip, origins=origins)
