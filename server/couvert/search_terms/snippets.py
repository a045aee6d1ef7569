"""Marks a query's matches in original text.

Folding changes offsets, so the query is instead unfolded into a pattern for the original text.
"""

import re
import string
import unicodedata
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from couvert.search_terms.folding import APOSTROPHES, fold_letters, get_variants, split_query

CONTEXT_BEFORE_LENGTH = 30
CONTEXT_AFTER_LENGTH = 90
ELLIPSIS = "…"

_LATIN_CODE_POINTS = (*range(0xC0, 0x250), *range(0x1E00, 0x1F00))
_TERM_UNIT = re.compile(r"ss|[aou]e|\.00$|.")
_UNIT_PATTERNS = {".": "[.,]", ".00": r"[.,](?:00|[-\u2013\u2014]+)", "ss": "(?:ss|ß)"}
_LETTER_SEPARATOR = r"(?:-\s?)?"
_DIGIT_SEPARATOR = rf"[-/.,\s{APOSTROPHES}]?"


@dataclass(frozen=True)
class TextSegment:
    text: str
    is_match: bool


def _list_spellings() -> dict[str, str]:
    """Map each ASCII letter to the Latin letters whose folded form starts with it."""
    spellings = defaultdict(str, {letter: letter for letter in string.ascii_lowercase})
    for character in map(chr, _LATIN_CODE_POINTS):
        if character.islower():
            spellings[fold_letters(character)[0]] += character
    return dict(spellings)


_SPELLINGS = _list_spellings()


def compile_query_pattern(query: str) -> re.Pattern[str] | None:
    """Return a pattern for any term of `query` in unfolded text, or None if it has no term."""
    variants = {variant for term in split_query(query) for variant in get_variants(term)}
    if not variants:
        return None
    patterns = dict.fromkeys(map(_unfold_term, sorted(variants, key=len, reverse=True)))
    return re.compile("|".join(patterns), re.IGNORECASE)


def highlight_matches(text: str, pattern: re.Pattern[str] | None) -> list[TextSegment]:
    """Split `text` into the segments that match `pattern` and those between them."""
    segments = []
    position = 0
    for match in pattern.finditer(text) if pattern else ():
        segments += [
            TextSegment(text[position : match.start()], False),
            TextSegment(match[0], True),
        ]
        position = match.end()
    segments.append(TextSegment(text[position:], False))
    return [segment for segment in segments if segment.text]


def create_snippet(texts: Sequence[str], pattern: re.Pattern[str]) -> list[TextSegment]:
    """Return one highlighted line around the first match in `texts`. Without one it is empty."""
    for text in texts:
        if match := pattern.search(unicodedata.normalize("NFKC", text)):
            return highlight_matches(_extract_context(match), pattern)
    return []


def _extract_context(match: re.Match[str]) -> str:
    text = match.string
    start = max(match.start() - CONTEXT_BEFORE_LENGTH, 0)
    end = match.end() + CONTEXT_AFTER_LENGTH
    before, after = text[start : match.start()], text[match.end() : end]
    if start > 0:
        before = ELLIPSIS + re.sub(r"^\S+(?=\s)", "", before)
    if end < len(text):
        after = re.sub(r"(?<=\s)\S+$", "", after) + ELLIPSIS
    return " ".join(f"{before}{match[0]}{after}".split())


def _unfold_term(term: str) -> str:
    separator = _LETTER_SEPARATOR if term.isalpha() else _DIGIT_SEPARATOR
    pattern = separator.join(map(_unfold_unit, _TERM_UNIT.findall(term)))
    # "konto" must not take the first letter of "eröffnung" for part of an umlaut.
    return pattern if term.endswith("e") else pattern.removesuffix("e?")


def _unfold_unit(unit: str) -> str:
    if unit in _UNIT_PATTERNS:
        return _UNIT_PATTERNS[unit]
    letter = unit[0]
    spellings = f"[{_SPELLINGS.get(letter, letter)}]"
    return f"{spellings}e?" if letter in "aou" else spellings
