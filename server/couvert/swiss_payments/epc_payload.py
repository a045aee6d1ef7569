"""The payload of an EPC QR code (EPC069-12), which describes a SEPA credit transfer."""

import re
from dataclasses import dataclass
from decimal import Decimal

from couvert.swiss_payments.currency import Currency
from couvert.swiss_payments.iban import normalize_iban
from couvert.swiss_payments.references import split_remittance_text

_HEADER = re.compile(r"\ufeff?\s*BCD *\n *00[12] *\n *[1-8] *\n *(?:SCT|INST) *\n")
_AMOUNT = re.compile(r"(EUR|CHF) ?([0-9]{1,9}(?:[.,][0-9]{1,2})?)?")
_CONTROL_CHARACTERS = re.compile(r"[\x00-\x09\x0b-\x1f\x7f-\x9f]")
_LINE_COUNT_AFTER_HEADER = 7


@dataclass(frozen=True)
class EpcTransfer:
    """The values of a payload. Check digits of the IBAN are not verified.

    Attributes:
        amount: None if the payer chooses it, or if it is not a number.
        currency: None if the amount line names another currency, or is malformed.
    """

    iban: str | None
    creditor_name: str | None
    amount: Decimal | None
    currency: Currency | None
    reference: str | None
    message: str | None


def parse_epc_payload(payload: str) -> EpcTransfer | None:
    """Return the transfer that `payload` describes, or None if it is not an EPC QR code."""
    text = _CONTROL_CHARACTERS.sub(" ", re.sub(r"\r*\n|\r", "\n", payload))
    header = _HEADER.match(text)
    if not header:
        return None
    lines = [line.strip() for line in text[header.end() :].split("\n")]
    lines += [""] * _LINE_COUNT_AFTER_HEADER
    _bic, name, iban_line, amount_line, _purpose, reference_line, text_line, *_ = lines
    iban = normalize_iban(iban_line)
    amount_match = _AMOUNT.fullmatch(amount_line.upper() or Currency.EUR)
    currency, amount_text = amount_match.groups() if amount_match else (None, None)
    # Billing software also writes a plain invoice number into the structured reference's line.
    reference, reference_text = split_remittance_text(iban, reference_line)
    return EpcTransfer(
        iban=iban or None,
        creditor_name=name or None,
        amount=_parse_amount(amount_text) if amount_text else None,
        currency=Currency(currency) if currency else None,
        reference=reference,
        message=" ".join(filter(None, dict.fromkeys([reference_text, text_line]))) or None,
    )


def _parse_amount(text: str) -> Decimal | None:
    """Return None for zero, which generators write for an open amount."""
    return Decimal(text.replace(",", ".")).quantize(Decimal("0.01")) or None
