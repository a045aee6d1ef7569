"""Printed dates in folded text."""

import calendar
from datetime import date

from couvert.extraction.wording import compile_wording, find_number

_DAY = r"(?P<day>[0-3]?[0-9])(?:st|nd|rd|th|er|[°o])?"
_NAMED_MONTH = r"(?P<month>{months})\.?"
_OPTIONAL_YEAR = r"(?:[\s,-]{0,2}(?P<year>20[0-9]{2}))?"
_FORMATS = (
    r"(?P<year>20[0-9]{2})[-/.](?P<month>[01][0-9])[-/.](?P<day>[0-3][0-9])",
    # OCR drops some points and reads others as commas.
    r"(?<![.,])(?P<day>[0-3][0-9]) (?P<month>[01][0-9])[. ](?P<year>20[0-9]{2})",
    r"(?P<day>[0-3]?[0-9])\s?[-/.,]\s?(?P<month>[0-3]?[0-9])\s?[-/., ]\s?(?P<year>20[0-9]{2})",
    r"(?P<day>[0-3]?[0-9])[-/.](?P<month>[01]?[0-9])[-/.](?P<year>[0-9]{2})(?![-/.][0-9])",
    r"(?<![.,'])(?<!chf )(?<!fr\. )(?P<day>[0-3]?[0-9])\.(?P<month>[01]?[0-9])\.(?! ?[0-9-])",
    rf"{_DAY}-{_NAMED_MONTH}-(?P<year>[0-9]{{2}})",
    rf"{_DAY}[\s.-]{{0,2}}(?:of\s)?{_NAMED_MONTH}{_OPTIONAL_YEAR}",
    rf"{_NAMED_MONTH}\s{_DAY}(?![0-9]){_OPTIONAL_YEAR}",
    rf"{{end_of_month_words}}\s{_NAMED_MONTH}{_OPTIONAL_YEAR}",
)
_FORMAT_PATTERNS = [compile_wording(date_format) for date_format in _FORMATS]
_ANY_FORMAT = "|".join(_FORMATS).replace("P<day>", ":").replace("P<month>", ":")

# A fragment for `compile_wording` templates. Pass its group `date` to `parse_date`.
DATE = rf"(?<![0-9])(?P<date>{_ANY_FORMAT.replace('P<year>', ':')})(?![0-9])"


def parse_date(folded_text: str, earliest_date: date | None = None) -> date | None:
    """Return the date in `folded_text`, or None if there is no such date.

    A numeric date has its day first unless that is impossible. A date without a year is its first
    occurrence from `earliest_date`, and None without `earliest_date`.
    """
    match = next(
        filter(None, (pattern.fullmatch(folded_text) for pattern in _FORMAT_PATTERNS)), None
    )
    if not match:
        return None
    month = find_number("months", match["month"]) or int(match["month"])
    day = int(match["day"]) if "day" in match.groupdict() else None
    if day and month > 12 and "/" in folded_text:
        day, month = month, day
    if match.groupdict().get("year"):
        return _create_date(2000 + int(match["year"]) % 100, month, day)
    if earliest_date is None:
        return None
    candidates = (_create_date(earliest_date.year + offset, month, day) for offset in (0, 1))
    return next((value for value in candidates if value and value >= earliest_date), None)


def add_months(value: date, month_count: int) -> date:
    """Return the same day `month_count` months later, or the last day of a shorter month."""
    year, month_index = divmod(value.year * 12 + value.month - 1 + month_count, 12)
    month_end = get_month_end(date(year, month_index + 1, 1))
    return month_end.replace(day=min(value.day, month_end.day))


def get_month_end(value: date) -> date:
    return value.replace(day=calendar.monthrange(value.year, value.month)[1])


def _create_date(year: int, month: int, day: int | None) -> date | None:
    try:
        return get_month_end(date(year, month, 1)) if day is None else date(year, month, day)
    except ValueError:
        return None
