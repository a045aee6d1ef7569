"""Recognises durations, such as "30 Tage", "a fortnight" or "vingt et un jours"."""

from __future__ import annotations

import re
from collections.abc import Iterator
from functools import cache
from typing import TYPE_CHECKING

from couvert.extraction.tokens.patterns import get_folded_mapping, join_words
from couvert.extraction.tokens.spans import DurationToken
from couvert.extraction.wording.tables import get_entries

if TYPE_CHECKING:
    from couvert.extraction.tokens.page import TokenPage

_JOINERS = dict.fromkeys(get_entries("values.number_joiners"), 0)
_NUMBERS = get_folded_mapping("values.numbers") | _JOINERS
_NUMBER_WORD = re.compile(join_words(_NUMBERS))
_NAMED_DAY_COUNTS = get_folded_mapping("values.named_day_counts")


def scan_durations(page: TokenPage, text: str) -> Iterator[DurationToken]:
    for match in _compile_duration(page.languages).finditer(text):
        if match["named_days"]:
            yield DurationToken(page, *match.span(), _NAMED_DAY_COUNTS[match["named_days"]])
        elif match["named_month"]:
            yield DurationToken(page, *match.span(), month_count=1)
        elif match["months"]:
            yield DurationToken(page, *match.span(), month_count=_read_count(match["count"]))
        else:
            day_count = _read_count(match["count"]) * (7 if match["weeks"] else 1)
            if match["working_days"]:
                # A weekend for every five. With a remainder or a holiday, the date is early.
                day_count += 2 * (day_count // 5)
            yield DurationToken(page, *match.span(), day_count)


def _read_count(text: str) -> int:
    """The parts of a compound number add up, as in "einundzwanzig" and "forty-five"."""
    return (
        int(text) if text.isdigit() else sum(map(_NUMBERS.__getitem__, _NUMBER_WORD.findall(text)))
    )


@cache
def _compile_duration(languages: tuple[str, ...]) -> re.Pattern[str]:
    def join_list(name: str) -> str:
        return join_words(get_entries(f"values.{name}", languages))

    number = join_words(get_folded_mapping("values.numbers", languages))
    compound_number = rf"{number}(?:[ -]?(?:{join_list('number_joiners')}[ -]?)?{number}){{0,2}}"
    named_days = join_words(get_folded_mapping("values.named_day_counts", languages))
    return re.compile(
        rf"(?<![a-z0-9])(?<![0-9][.,'])(?:(?P<count>[0-9]{{1,3}}|{compound_number})"
        rf"(?: \([\w -]{{1,20}}\))?[ -]?(?:{join_list('duration_fillers')} )?"
        rf"(?:(?P<working_days>{join_list('working_day_units')})"
        rf"|{join_list('day_units')}|(?P<weeks>{join_list('week_units')})"
        rf"|(?P<months>{join_list('month_units')}))"
        rf"|(?P<named_days>{named_days})|(?P<named_month>{join_list('named_months')}))(?![a-z0-9])"
    )
