"""Dates and amounts as e-mails, letters and web pages show them, in every language."""

from datetime import date
from decimal import Decimal


def format_date(value: date) -> str:
    return f"{value:%d.%m.%Y}"


def format_money(amount: Decimal, currency: str) -> str:
    return f"{currency} {amount:,.2f}".replace(",", "\N{RIGHT SINGLE QUOTATION MARK}")


def format_chf(amount: Decimal) -> str:
    return format_money(amount, "CHF")


def format_percent(rate: Decimal) -> str:
    return f"{rate.normalize():f}%"
