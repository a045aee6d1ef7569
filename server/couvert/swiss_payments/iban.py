"""IBANs and QR-IBANs. Every function accepts an IBAN as people type it."""

import re

from stdnum import iban as stdnum_iban

from couvert.swiss_payments.separators import group_characters, remove_separators

_IBAN = re.compile(r"[A-Z]{2}[0-9]{2}[A-Z0-9]{11,30}")
_QR_IBAN = re.compile(r"(CH|LI)[0-9]{2}3[01][0-9]{3}[A-Z0-9]{12}")


def normalize_iban(value: str) -> str:
    """Return `value` in upper case, without separators and without a leading "IBAN" label."""
    return remove_separators(value).removeprefix("IBAN").removeprefix(":")


def is_valid_iban(value: str) -> bool:
    """Return whether `value` has the format of its country and correct check digits."""
    iban = normalize_iban(value)
    return bool(_IBAN.fullmatch(iban)) and stdnum_iban.is_valid(iban, check_country=False)


def is_swiss_iban(value: str) -> bool:
    """Return whether the country code of `value` is CH or LI."""
    return normalize_iban(value).startswith(("CH", "LI"))


def is_qr_iban(value: str) -> bool:
    """Return whether the institution id of `value` is in 30000-31999. Ignores the check digits."""
    return bool(_QR_IBAN.fullmatch(normalize_iban(value)))


def format_iban(value: str) -> str:
    """Return `value` in groups of four characters."""
    return group_characters(normalize_iban(value), 4)


def create_iban(country_code: str, account_number: str) -> str:
    """Return the IBAN of `account_number` (the BBAN), with computed check digits."""
    check_digits = stdnum_iban.calc_check_digits(f"{country_code}00{account_number}")
    return f"{country_code}{check_digits}{account_number}"
