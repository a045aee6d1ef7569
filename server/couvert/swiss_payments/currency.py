"""The currencies that a QR-bill can have."""

from enum import StrEnum


class Currency(StrEnum):
    CHF = "CHF"
    EUR = "EUR"
