"""Recognises dates, and months with a year."""

from __future__ import annotations

import re
from collections.abc import Iterator
from datetime import date
from functools import cache
from typing import TYPE_CHECKING

from couvert.extraction.tokens.patterns import get_folded_mapping, join_words
from couvert.extraction.tokens.spans import DateToken, MonthToken, Token, create_date
from couvert.extraction.wording.tables import LANGUAGES, get_entries

if TYPE_CHECKING:
    from couvert.extraction.tokens.page import TokenPage

_MONTHS = get_folded_mapping("values.months")
_YEAR = r"(?P<year>(?:19|20)[0-9]{2})"
_DAY_AND_MONTH = r"(?P<day>[0-3]?[0-9]){0}(?P<month>[0-3]?[0-9])"
_NUMERIC_FORMATS = (
    _YEAR + r"[-/.](?P<month>[01][0-9])[-/.](?P<day>[0-3][0-9])",
    # OCR drops some points and reads others as commas.
    r"(?<![.,])(?P<day>[0-3][0-9]) (?P<month>[01][0-9])[. ](?P<year>20[0-9]{2})",
    _DAY_AND_MONTH.format(" ?[-/.,] ?") + " ?[-/., ] ?" + _YEAR,
    r"(?<![0-9][/.])" + _DAY_AND_MONTH.format("[-/.]") + r"[-/.](?P<year>[0-9]{2})(?![/.][0-9])",
    r"(?<![.,'])(?<!chf )(?<!fr\. )" + _DAY_AND_MONTH.format(r"\.") + r"\.(?! ?[0-9]|-(?![ 0-9]))",
)
_NUMERIC_PATTERNS = [
    re.compile(rf"(?=[0-9])(?<![0-9]){text}(?![0-9])") for text in _NUMERIC_FORMATS
]
_LETTERS = re.compile("[a-z]+")
_SLASHED_DATE = re.compile(
    r"(?<![0-9/-])([0-3]?[0-9])([/-])([0-3]?[0-9])\2(?:20)?[0-9]{2}(?![0-9])"
)
# As in "Salem, OR 97301". DE, FR and IT are the prefixes of European postal codes.
_US_TOWN_LINE = re.compile(r"[a-z], (?!DE|FR|IT)[A-Z]{2} [0-9]{5}(?:-[0-9]{4})?\b(?! [A-Z][a-z])")
# OCR reads the French "1er" as "ler", "Ier" or "rer".
_MISREAD_FIRST = re.compile(r"(?<![a-z])[lir](?=er )")
_MONTH_COUNT = 12
_MIDDLE_DAY = 15
_LEAP_YEAR = 2000
# A two-digit year above this is in the 20th century.
_MAX_SHORT_YEAR = 98


def is_month_first(text: str) -> bool:
    """Return whether most unambiguous dates of `text` are like 01/31/2027, not 31/01/2027.

    Without such dates, an address in the United States decides.
    """
    pairs = [(int(first), int(second)) for first, _, second in _SLASHED_DATE.findall(text)]
    month_first_count = sum(first <= _MONTH_COUNT < second for first, second in pairs)
    day_first_count = sum(second <= _MONTH_COUNT < first for first, second in pairs)
    if pairs and month_first_count == day_first_count:
        return bool(_US_TOWN_LINE.search(text))
    return month_first_count > day_first_count


def scan_dates(page: TokenPage, text: str) -> Iterator[Token]:
    text = _MISREAD_FIRST.sub("1", text)
    matches = [match for pattern in _NUMERIC_PATTERNS for match in pattern.finditer(text)]
    # The patterns with the names of months are slow, so they see only the lines that have one.
    for line in re.finditer(".+", text):
        if not _MONTHS.keys().isdisjoint(_LETTERS.findall(line[0])):
            patterns = _compile_named_formats(page.languages)
            matches += [match for p in patterns for match in p.finditer(text, *line.span())]
    return filter(None, (_create_token(page, match) for match in matches))


@cache
def _compile_named_formats(languages: tuple[str, ...]) -> list[re.Pattern[str]]:
    """With a year, a month of any language counts. Without one, "2 Set" could be a quantity."""
    suffix = join_words(get_entries("values.ordinal_suffixes"))
    # OCR reads a raised suffix as marks.
    day = rf"(?P<day>[0-3]?[0-9])(?:{suffix}|[%\"'*°]{{1,2}})?"
    day_and_gap = rf"{day}[ .-]{{0,2}}(?:of )?"
    end = join_words(get_entries("values.month_end_words"))
    middle = join_words(get_entries("values.month_middle_words"))
    month_part = rf"(?<![a-z])(?:(?P<end>{end})|(?P<middle>{middle}))[ -]"
    any_month, own_month = (
        rf"(?P<month>{join_words(get_folded_mapping('values.months', scope))})(?![a-z])"
        for scope in (LANGUAGES, languages)
    )
    year = r"\.?[ ,-]{0,3}" + _YEAR
    formats = (
        day_and_gap + any_month + year,
        rf"{day}[-/]{any_month}[-/](?P<year>[0-9]{{2}})",
        rf"(?<![a-z]){any_month}\.? {day}{year}",
        month_part + any_month + year,
        rf"(?<![a-z]){any_month}{year}",
        r"(?<![0-9][.,])" + day_and_gap + own_month,
        rf"(?<![a-z]){own_month}\.? {day}(?![.,'][0-9])",
        month_part + own_month,
    )
    return [re.compile(rf"(?<![0-9]){date_format}(?![0-9])") for date_format in formats]


def _create_token(page: TokenPage, match: re.Match[str]) -> Token | None:
    groups = match.groupdict()
    month = _MONTHS.get(groups["month"]) or int(groups["month"])
    day = int(groups["day"]) if "day" in groups else None
    if groups.get("middle"):
        day = _MIDDLE_DAY
    year = int(groups["year"]) if "year" in groups else None
    if year is not None and year < 100:
        year += 2000 if year <= _MAX_SHORT_YEAR else 1900
    if year and day is None and "end" not in groups:
        return MonthToken(page, *match.span(), date(year, month, 1))
    can_swap = day and day <= _MONTH_COUNT and _SLASHED_DATE.fullmatch(match[0])
    if day and can_swap and (page.is_month_first or month > _MONTH_COUNT):
        day, month = month, day
    is_valid = create_date(year or _LEAP_YEAR, month, day)
    return DateToken(page, *match.span(), year, month, day) if is_valid else None
