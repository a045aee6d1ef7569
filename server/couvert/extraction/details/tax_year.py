"""The year that a certificate is for. Each public function is one rule."""

from collections import Counter
from collections.abc import Iterator
from datetime import date

from couvert.extraction.details.date_fields import get_token_date
from couvert.extraction.details.finding import Finding
from couvert.extraction.details.letter import Letter
from couvert.extraction.details.title import Title
from couvert.extraction.tokens.labels import iterate_value_spans
from couvert.extraction.tokens.spans import DateToken, NumberToken, Span, Token

_YEARS = range(1990, 2100)
# A duplicate can be issued years later. An older year is that of a birth or of a contract's start.
_MAX_AGE_YEARS = 5
_MAX_TOKENS_AFTER_LABEL = 6


def find_tax_year(
    letter: Letter, title: Title | None, document_date: date | None
) -> Finding[int] | None:
    years = (
        range(document_date.year - _MAX_AGE_YEARS, document_date.year + 1)
        if document_date
        else _YEARS
    )
    return (
        (find_year_in_title(title, years) if title else None)
        or find_labelled_year(letter, years)
        or find_year_end(letter, years, document_date)
        or find_most_frequent_year(letter, years, document_date)
    )


def find_year_in_title(title: Title, years: range) -> Finding[int] | None:
    for line in title.lines:
        for year, token in _iterate_years(line, years):
            return Finding(year, token.create_origin("find_year_in_title"))
    return None


def find_labelled_year(letter: Letter, years: range) -> Finding[int] | None:
    for label in letter.first_page.find("dating.year_labels"):
        for span in iterate_value_spans(label):
            for year, token in _iterate_years(span, years):
                if token in span.tokens[:_MAX_TOKENS_AFTER_LABEL]:
                    return Finding(year, token.create_origin("find_labelled_year", label))
    return None


def find_year_end(letter: Letter, years: range, document_date: date | None) -> Finding[int] | None:
    """Balances are stated as of 31 December. The latest one that has passed counts."""
    tokens = [
        token
        for token in letter.first_page.get_tokens(DateToken)
        if (token.month, token.day) == (12, 31)
        and token.year in years
        and (token.get_date() or date.max) <= (document_date or date.max)
    ]
    token = max(tokens, key=lambda token: token.year or 0, default=None)
    return (
        Finding(token.year, token.create_origin("find_year_end")) if token and token.year else None
    )


def find_most_frequent_year(
    letter: Letter, years: range, document_date: date | None
) -> Finding[int] | None:
    """The date of issue does not count. Among equally frequent years, the latest wins."""
    page = letter.first_page
    mentions = [
        (year, token)
        for year, token in _iterate_years(Span(page, 0, len(page.text)), years)
        if document_date is None or get_token_date(token) != document_date
    ]
    if not mentions:
        return None
    counts = Counter(year for year, _ in mentions)
    year, token = max(mentions, key=lambda mention: (counts[mention[0]], mention[0]))
    return Finding(year, token.create_origin("find_most_frequent_year"))


def _iterate_years(span: Span, years: range) -> Iterator[tuple[int, Token]]:
    for token in span.tokens:
        if (year := _get_year(token)) and year in years:
            yield year, token


def _get_year(token: Token) -> int | None:
    if value := get_token_date(token):
        return value.year
    return int(token.text) if isinstance(token, NumberToken) and token.text.isdecimal() else None
