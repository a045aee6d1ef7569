"""The text of a spreadsheet cell, as Excel shows it with Swiss regional settings."""

import re
from datetime import date, datetime, time, timedelta

from xlfmt import format_value

# Programs other than Excel leave a currency unquoted, or group digits by a literal apostrophe.
_LITERAL_OR_CURRENCY = re.compile(r'("[^"]*"|\[[^\]]*\])|CHF|EUR|USD|GBP|S?Fr\.')
_SWISS_GROUPING = re.compile(r"""(?<=#)[\\"]?['’]"?(?=#)""")
# xlfmt shows "$" for a locale without a currency, such as `[$-807]`.
_LOCALE = re.compile(r"\[\$-[^\]]*\]")
_GROUP_SEPARATOR = re.compile(r"(?<=[0-9]),(?=[0-9]{3})")
_NEGATIVE_SIGN = re.compile(r"[-−(]")
_NONZERO_DIGIT = re.compile(r"[1-9]")


def normalize_number_format(number_format: str) -> str:
    """Return `number_format` in a form that openpyxl and xlfmt read correctly."""
    number_format = _SWISS_GROUPING.sub(",", _LOCALE.sub("", number_format))
    return _LITERAL_OR_CURRENCY.sub(lambda match: match[1] or f'"{match[0]}"', number_format)


def format_cell(value: object, number_format: str) -> str:
    """Return `value` in the normalised `number_format`. A date is always written day first."""
    match value:
        case datetime() if value.time() != time.min:
            return f"{value:%d.%m.%Y %H:%M}"
        case date():
            return f"{value:%d.%m.%Y}"
        case time():
            return value.isoformat("seconds" if value.second else "minutes")
        case timedelta():
            return _format_number(value / timedelta(days=1), number_format)
        case bool():
            return str(value).upper()
        case int() | float():
            return _format_number(value, number_format)
        case _:
            return str(value).strip()


def _format_number(value: float, number_format: str) -> str:
    # Excel shortens a number without a format to the column's width, as in 1.23457E+14.
    full_number = str(value) if isinstance(value, int) else f"{value:.15g}"
    if number_format.lower() in ("", "general", "@"):
        return full_number
    try:
        text = format_value(value, number_format)
    except (ArithmeticError, LookupError, ValueError):  # A malformed format or an extreme value.
        return full_number
    # A format can mark a negative number by colour alone, which the rendition does not have.
    if value < 0 and _NONZERO_DIGIT.search(text) and not _NEGATIVE_SIGN.search(text):
        text = f"-{text.lstrip()}"
    return _GROUP_SEPARATOR.sub("’", " ".join(text.split()))
