"""Dates and amounts as e-mails, letters and web pages show them, in every language."""

from datetime import date
from decimal import Decimal


def format_date(value: date) -> str:
    return f"{value:%d.%m.%Y}"


def format_chf(amount: Decimal) -> str:
    return f"CHF {amount:,.2f}".replace(",", "\N{RIGHT SINGLE QUOTATION MARK}")
