"""The payload of a Swiss QR code, read with the deviations that real bills have."""

import re
from dataclasses import dataclass
from decimal import Decimal

from couvert.swiss_payments.address import Address, parse_address_lines
from couvert.swiss_payments.currency import Currency
from couvert.swiss_payments.iban import normalize_iban
from couvert.swiss_payments.references import ReferenceType, normalize_reference
from couvert.swiss_payments.swico import BillingInformation, parse_billing_information

_HEADER = re.compile(r"SPC *\n *02[0-9]{2} *\n")
_AMOUNT = re.compile(r"0*[0-9]{1,9}(?:\.[0-9]{0,2}0*)?|\.[0-9]{1,2}")
_CONTROL_CHARACTERS = re.compile(r"[\x00-\x09\x0b-\x1f\x7f-\x9f]")
_TRAILER = "EPD"

# Zero-based line indexes of a conforming payload.
_IBAN_INDEX = 3
_CREDITOR_LINES = slice(4, 11)
_CURRENCY_INDEX = 19
_DEBTOR_LINES = slice(20, 27)
_REFERENCE_TYPE_INDEX = 27
_TRAILER_INDEX = 30


@dataclass(frozen=True)
class QrBill:
    """The values of a payload. Check digits are not verified.

    Attributes:
        amount: None if the payer chooses it. 0.00 marks a notice that must not be paid.
        is_well_formed: False if lines are shifted or missing, or the amount is not a number.
    """

    iban: str | None
    creditor_name: str | None
    creditor_address: Address
    amount: Decimal | None
    currency: Currency | None
    debtor_name: str | None
    debtor_address: Address
    reference: str | None
    message: str | None
    billing_information: BillingInformation
    is_well_formed: bool


def parse_qr_payload(payload: str) -> QrBill | None:
    """Return the bill that `payload` describes, or None if it is not a Swiss QR code."""
    text = _CONTROL_CHARACTERS.sub(" ", re.sub(r"\r*\n|\r", "\n", payload))
    header = _HEADER.search(text)
    if not header:
        return None
    lines = [line.strip() for line in text[header.start() :].split("\n")]
    lines += [""] * _TRAILER_INDEX

    # A stray line break shifts all later lines, so they are located by their fixed values.
    currency_index = _find_line(lines, set(Currency), _CURRENCY_INDEX)
    reference_type_index = _find_line(lines, set(ReferenceType), _REFERENCE_TYPE_INDEX)
    trailer_index = _find_line(lines, {_TRAILER}, _TRAILER_INDEX)
    amount_text = lines[(currency_index or _CURRENCY_INDEX) - 1]
    amount = _parse_amount(amount_text)
    reference_index = (reference_type_index or _REFERENCE_TYPE_INDEX) + 1
    message_end_index = trailer_index or _TRAILER_INDEX
    creditor_name, creditor_address = _parse_party(lines[_CREDITOR_LINES])
    is_debtor_aligned = (currency_index, reference_type_index) == (
        _CURRENCY_INDEX,
        _REFERENCE_TYPE_INDEX,
    )
    debtor = _parse_party(lines[_DEBTOR_LINES]) if is_debtor_aligned else (None, Address())
    debtor_name, debtor_address = debtor

    return QrBill(
        iban=normalize_iban(lines[_IBAN_INDEX]) or None,
        creditor_name=creditor_name,
        creditor_address=creditor_address,
        amount=amount,
        currency=Currency(lines[currency_index].upper()) if currency_index else None,
        debtor_name=debtor_name,
        debtor_address=debtor_address,
        reference=normalize_reference(lines[reference_index]) or None,
        message=" ".join(lines[reference_index + 1 : message_end_index]).strip() or None,
        billing_information=parse_billing_information(lines[message_end_index + 1]),
        is_well_formed=(
            is_debtor_aligned
            and trailer_index == _TRAILER_INDEX
            and (amount is not None or not amount_text)
        ),
    )


def _find_line(lines: list[str], values: set[str], expected_index: int) -> int | None:
    """Return the index closest to `expected_index` of a line that is one of `values`."""
    indexes = [index for index, line in enumerate(lines) if line.upper() in values]
    return min(indexes, key=lambda index: abs(index - expected_index), default=None)


def _parse_amount(text: str) -> Decimal | None:
    number = re.sub(r"[ '\u2019]", "", re.sub(r",(?=[0-9]{2}$)", ".", text))
    return Decimal(number).quantize(Decimal("0.01")) if _AMOUNT.fullmatch(number) else None


def _parse_party(lines: list[str]) -> tuple[str | None, Address]:
    address_type, name, first_line, second_line, postal_code, town, country = lines
    country_code = country.upper() if re.fullmatch(r"[A-Za-z]{2}", country) else None
    if address_type.upper() == "K" and not town:
        return name or None, parse_address_lines(first_line, second_line, country_code)
    return name or None, Address(
        street=first_line or None,
        building_number=second_line or None,
        postal_code=postal_code or None,
        town=town or None,
        country=country_code,
    )
