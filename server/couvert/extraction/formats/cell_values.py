"""The text of a spreadsheet cell, as Excel shows it with Swiss regional settings."""

import re
from datetime import date, datetime, time, timedelta

from xlfmt import format_value

# Programs other than Excel write two forms that are no valid format codes.
_LITERAL_OR_UNQUOTED_EURO = re.compile(r'("[^"]*"|\[[^\]]*\])|EUR')
_SWISS_GROUPING = re.compile(r"(?<=#)['’](?=#)")
_GROUP_SEPARATOR = re.compile(r"(?<=[0-9]),(?=[0-9]{3})")


def format_cell(value: object, number_format: str) -> str:
    """Return `value` in the Excel `number_format`. A date is always written day first."""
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
    number_format = _LITERAL_OR_UNQUOTED_EURO.sub(lambda match: match[1] or '"EUR"', number_format)
    number_format = _SWISS_GROUPING.sub(",", number_format)
    try:
        text = format_value(value, number_format)
    except (ArithmeticError, LookupError, ValueError):  # A malformed format or an extreme value.
        return full_number
    return _GROUP_SEPARATOR.sub("’", " ".join(text.split()))
