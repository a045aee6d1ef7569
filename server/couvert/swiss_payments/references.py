"""QR references and ISO 11649 creditor references."""

import re
from enum import StrEnum
from textwrap import wrap

from stdnum.ch import esr
from stdnum.iso7064 import mod_97_10

from couvert.swiss_payments.iban import is_qr_iban
from couvert.swiss_payments.separators import remove_separators

_QR_REFERENCE = re.compile(r"[0-9]{27}")
_CREDITOR_REFERENCE_PREFIX = re.compile(r"RF[0-9]{2}")
_CREDITOR_REFERENCE = re.compile(r"RF[0-9]{2}[A-Z0-9]{1,21}")


class ReferenceType(StrEnum):
    QRR = "QRR"
    SCOR = "SCOR"
    NON = "NON"


class ReferenceViolation(StrEnum):
    QR_REFERENCE_REQUIRED = "qr_reference_required"
    INVALID_QR_REFERENCE = "invalid_qr_reference"
    QR_REFERENCE_ALL_ZEROS = "qr_reference_all_zeros"
    INVALID_CREDITOR_REFERENCE = "invalid_creditor_reference"


def normalize_reference(value: str) -> str:
    """Return a QR or creditor reference without separators, and any other text only trimmed."""
    compact_value = remove_separators(value)
    if _QR_REFERENCE.fullmatch(compact_value) or _CREDITOR_REFERENCE_PREFIX.match(compact_value):
        return compact_value
    return value.strip()


def format_reference(reference: str) -> str:
    """Return a normalised QR reference in fives from the right, a creditor reference in fours."""
    if _QR_REFERENCE.fullmatch(reference):
        return " ".join([reference[:2], *wrap(reference[2:], 5)])
    return " ".join(wrap(reference, 4)) if _CREDITOR_REFERENCE.fullmatch(reference) else reference


def is_valid_qr_reference(value: str) -> bool:
    """Return whether `value` has 27 digits, of which the last is the correct check digit."""
    reference = normalize_reference(value)
    if not _QR_REFERENCE.fullmatch(reference):
        return False
    return esr.calc_check_digit(reference[:-1]) == reference[-1]


def is_valid_creditor_reference(value: str) -> bool:
    """Return whether `value` is "RF", two correct check digits and 1 to 21 letters or digits."""
    reference = normalize_reference(value)
    if not _CREDITOR_REFERENCE.fullmatch(reference):
        return False
    return mod_97_10.is_valid(reference[4:] + reference[:4])


def get_reference_type(iban: str | None, reference: str | None) -> ReferenceType:
    """Return the type under which `reference` is sent to `iban`. Free text has the type NON."""
    if is_qr_iban(iban or ""):
        return ReferenceType.QRR
    if _CREDITOR_REFERENCE_PREFIX.match(normalize_reference(reference or "")):
        return ReferenceType.SCOR
    return ReferenceType.NON


def find_reference_violation(iban: str | None, reference: str | None) -> ReferenceViolation | None:
    """Return the rule that `reference` violates in a payment to `iban`, or None."""
    reference = normalize_reference(reference or "")
    match get_reference_type(iban, reference):
        case ReferenceType.QRR if not reference:
            return ReferenceViolation.QR_REFERENCE_REQUIRED
        case ReferenceType.QRR if not is_valid_qr_reference(reference):
            return ReferenceViolation.INVALID_QR_REFERENCE
        case ReferenceType.QRR if int(reference) == 0:
            return ReferenceViolation.QR_REFERENCE_ALL_ZEROS
        case ReferenceType.SCOR if not is_valid_creditor_reference(reference):
            return ReferenceViolation.INVALID_CREDITOR_REFERENCE
        case _:
            return None


def split_remittance_text(iban: str | None, text: str) -> tuple[str | None, str | None]:
    """Return the reference and the message. `text` is a reference only if it is a valid one."""
    is_valid = is_valid_qr_reference if is_qr_iban(iban or "") else is_valid_creditor_reference
    return (normalize_reference(text), None) if is_valid(text) else (None, text or None)


def create_qr_reference(digits: str) -> str:
    """Return `digits` padded with zeros to 26 digits, followed by the check digit.

    Raises:
        ValueError: If `digits` is not 1 to 26 digits.
    """
    if not re.fullmatch(r"[0-9]{1,26}", digits):
        raise ValueError(f"digits must be 1 to 26 digits, got {digits!r}")
    return digits.zfill(26) + esr.calc_check_digit(digits)


def create_creditor_reference(body: str) -> str:
    """Return "RF", the check digits and `body`.

    Raises:
        ValueError: If `body` is not 1 to 21 upper-case letters or digits.
    """
    if not re.fullmatch(r"[A-Z0-9]{1,21}", body):
        raise ValueError(f"body must be 1 to 21 upper-case letters or digits, got {body!r}")
    return f"RF{mod_97_10.calc_check_digits(body + 'RF')}{body}"
