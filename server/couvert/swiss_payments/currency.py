"""The currencies that a QR-bill can have."""

from enum import StrEnum


class Currency(StrEnum):
    CHF = "CHF"
    EUR = "EUR"


def parse_currency(code: str | None) -> Currency | None:
    """Return the currency with the ISO code `code`, or None if it cannot be paid."""
    return next((currency for currency in Currency if currency == code), None)
