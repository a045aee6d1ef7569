"""Folds text into terms, so that case, accents and number formats make no difference.

A query term matches a document if one of its variants is a substring of a document term. That
covers word prefixes and the parts of German compounds. Only an amount must begin where a number
begins.
"""

import re
import unicodedata

_COMBINING_MARKS = re.compile("[\u0300-\u036f]")
# Unicode has no decomposition for these letters.
_LETTER_REPLACEMENTS = {"œ": "oe", "æ": "ae", "ø": "o", "đ": "d", "ł": "l", "\u0131": "i"}
_UNDECOMPOSED_LETTER = re.compile(f"[{''.join(_LETTER_REPLACEMENTS)}]")
_TRANSCRIBED_UMLAUT = re.compile("([aou])e")

APOSTROPHES = "'`\u00b4\u2018\u2019\u02bc"
_DIGIT_APOSTROPHE = re.compile(rf"(?<=\d)[{APOSTROPHES}](?=\d)")
_DIGIT_COMMA = re.compile(r"(?<=\d),(?=\d)")
_ZERO_CENTS_DASH = re.compile(r"(?<=\d)[.,][-\u2013\u2014]+(?!\w)")
_SPACED_AMOUNT = re.compile(r"\b(?<!\d\.)\d{1,3}(?: \d{3})+\.\d\d\b(?!\.\d)")
# After a currency, the first group cannot be a separate number such as a quantity.
_SPACED_AMOUNT_AFTER_CURRENCY = re.compile(rf"(?<=(?:chf|eur|fr\.)\s){_SPACED_AMOUNT.pattern}")
_AMOUNT = re.compile(r"\d+(?:\.\d{3})*\.\d\d")
_THOUSANDS_POINT = re.compile(r"\.(?=\d{3}(?!\d))")

_TERM = re.compile(r"[^\W_]+(?:(?<=\d)\.\d[^\W_]*)*")
_GROUPED_TERMS = (
    # An IBAN, whose groups can consist of letters.
    re.compile(r"\b[a-z]{2}\d{2}(?:\s+[a-z\d]{1,5}\b){3,8}"),
    # A reference, an amount, a phone number or an invoice number such as "RE-2026/0417".
    re.compile(r"\b(?:[a-z]{1,4}[-/]?)?\d[\d.]*(?:[-/\s]\d[\d.]*)*"),
    _SPACED_AMOUNT,
    # A word that is hyphenated, within a line or at its end.
    re.compile(r"\b[^\W\d_]+(?:-\n?[^\W\d_]+)+"),
)
_GROUP_SEPARATOR = re.compile(r"[-/\s]|\.$")


def fold_letters(text: str) -> str:
    """Return `text` in lower case, without accents and ligatures."""
    unaccented = _COMBINING_MARKS.sub("", unicodedata.normalize("NFKD", text).casefold())
    return _UNDECOMPOSED_LETTER.sub(lambda match: _LETTER_REPLACEMENTS[match[0]], unaccented)


def collapse_umlauts(term: str) -> str:
    """Replace ae, oe and ue in the folded `term` by a, o and u."""
    return _TRANSCRIBED_UMLAUT.sub(r"\1", term)


def extract_terms(text: str) -> set[str]:
    """Return every variant of the terms of a document's `text`. Groups are also joined."""
    folded = _SPACED_AMOUNT_AFTER_CURRENCY.sub(_remove_spaces, _fold_text(text))
    terms = set(_TERM.findall(folded))
    for pattern in _GROUPED_TERMS:
        terms.update(_GROUP_SEPARATOR.sub("", group) for group in pattern.findall(folded))
    return {variant for term in terms for variant in get_variants(term)}


def split_query(query: str) -> list[str]:
    """Return the distinct folded terms of `query`. Punctuation and symbols only separate them."""
    folded = _SPACED_AMOUNT.sub(_remove_spaces, _fold_text(query))
    return list(dict.fromkeys(_TERM.findall(folded)))


def is_amount(term: str) -> bool:
    return _AMOUNT.fullmatch(term) is not None


def get_variants(term: str) -> set[str]:
    """Return the folded `term`, and its forms without transcribed umlauts and thousands points.

    The collapsed form alone would lose "eröffnung" in "Kontoeröffnung".
    """
    return {term, collapse_umlauts(term), _THOUSANDS_POINT.sub("", term)}


def _remove_spaces(match: re.Match[str]) -> str:
    return match[0].replace(" ", "")


def _fold_text(text: str) -> str:
    text = _DIGIT_COMMA.sub(".", _DIGIT_APOSTROPHE.sub("", text))
    return fold_letters(_ZERO_CENTS_DASH.sub(".00", text))
