"""VAT numbers and VAT amounts."""

import re
from decimal import ROUND_HALF_UP, Decimal

from stdnum.ch import uid

from couvert.swiss_payments.separators import remove_separators

_SWISS_VAT_NUMBER = re.compile(r"CHE([0-9]{9})(?:MWST|TVA|IVA|TPV|VAT)?")
_FOREIGN_VAT_NUMBER = re.compile(r"[A-Z]{2}(?=(?:[A-Z]*[0-9]){5})[A-Z0-9]{5,13}")


def normalize_vat_number(value: str) -> str | None:
    """Return `value` as "CHE-106.017.086" or "DE136695976", or None if it has neither format."""
    number = remove_separators(value)
    if swiss_number := _SWISS_VAT_NUMBER.fullmatch(number):
        return uid.format(f"CHE{swiss_number[1]}")
    return number if _FOREIGN_VAT_NUMBER.fullmatch(number) and number[:2] != "CH" else None


def compute_vat_on_net(net_amount: Decimal, rate: Decimal) -> Decimal:
    """Return the tax that `rate`, in percent, adds to `net_amount`."""
    return _round_to_cents(net_amount * rate / 100)


def compute_vat_in_gross(gross_amount: Decimal, rate: Decimal) -> Decimal:
    """Return the tax at `rate`, in percent, that `gross_amount` includes."""
    return _round_to_cents(gross_amount * rate / (100 + rate))


def _round_to_cents(amount: Decimal) -> Decimal:
    return amount.quantize(Decimal("0.01"), ROUND_HALF_UP)
