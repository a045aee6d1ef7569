"""Marks a query's matches in original text.

Folding changes offsets. The text is therefore only simplified, character by character, and the
query is unfolded into a pattern for the spellings that remain.
"""

import re
import unicodedata
from dataclasses import dataclass

from couvert.search_terms.folding import (
    APOSTROPHES,
    fold_letters,
    get_variants,
    is_amount,
    split_query,
)

CONTEXT_BEFORE_LENGTH = 30
CONTEXT_AFTER_LENGTH = 90
ELLIPSIS = "…"

# Character classes beyond Latin-1 are slow to compile, so these rarer characters are replaced.
_EXTENDED_LATIN_LETTERS = map(chr, [*range(0x100, 0x250), *range(0x1E00, 0x1F00)])
_REPLACEMENTS = {
    **{letter: fold_letters(letter)[0] for letter in _EXTENDED_LATIN_LETTERS},
    **dict.fromkeys(APOSTROPHES, "'"),
    **dict.fromkeys("–—", "-"),
}
_REPLACED_CHARACTER = re.compile(f"[{''.join(_REPLACEMENTS)}]")

_TERM_UNIT = re.compile(r"ss|[aou]e|.")
_UNIT_PATTERNS = {
    **dict.fromkeys(["a", "ae"], "[aàáâãäåæ]e?"),
    **dict.fromkeys(["o", "oe"], "[oòóôõöø]e?"),
    **dict.fromkeys(["u", "ue"], "[uùúûü]e?"),
    "c": "[cç]",
    "e": "[eèéêë]",
    "i": "[iìíîï]",
    "n": "[nñ]",
    "s": "[sß]",
    "ss": "(?:ss|ß)",
    "y": "[yýÿ]",
}
_LETTER_SEPARATOR = r"(?:-\s?)?"
_DIGIT_SEPARATOR = r"[-/.,'\s]?"
_NUMBER_START = r"(?<!\d)(?<!\d[.,'])"


@dataclass(frozen=True)
class TextSegment:
    text: str
    is_match: bool


def compile_query_pattern(query: str) -> re.Pattern[str] | None:
    """Return a pattern for any term of `query` in simplified text, or None if it has no term."""
    variants = {variant for term in split_query(query) for variant in get_variants(term)}
    patterns = dict.fromkeys(map(_unfold_term, sorted(variants, key=len, reverse=True)))
    return re.compile("|".join(patterns)) if patterns else None


def highlight_matches(text: str, pattern: re.Pattern[str] | None) -> list[TextSegment]:
    """Split `text` into the segments that match `pattern` and those between them."""
    segments = []
    position = 0
    for match in pattern.finditer(_simplify_text(text)) if pattern else ():
        segments.append(TextSegment(text[position : match.start()], is_match=False))
        segments.append(TextSegment(text[match.start() : match.end()], is_match=True))
        position = match.end()
    segments.append(TextSegment(text[position:], is_match=False))
    return [segment for segment in segments if segment.text]


def create_snippet(text: str, pattern: re.Pattern[str]) -> list[TextSegment]:
    """Return one highlighted line around the first match in `text`. Without one it is empty."""
    composed_text = unicodedata.normalize("NFKC", text)
    if match := pattern.search(_simplify_text(composed_text)):
        return highlight_matches(_extract_context(composed_text, *match.span()), pattern)
    return []


def _simplify_text(text: str) -> str:
    """Return `text` in lower case and with `_REPLACEMENTS` applied. Offsets stay the same."""
    return _REPLACED_CHARACTER.sub(lambda match: _REPLACEMENTS[match[0]], text).lower()


def _extract_context(text: str, match_start: int, match_end: int) -> str:
    start = max(match_start - CONTEXT_BEFORE_LENGTH, 0)
    end = match_end + CONTEXT_AFTER_LENGTH
    before, after = text[start:match_start], text[match_end:end]
    if start > 0:
        before = ELLIPSIS + re.sub(r"^\S+(?=\s)", "", before)
    if end < len(text):
        after = re.sub(r"(?<=\s)\S+$", "", after) + ELLIPSIS
    return " ".join(f"{before}{text[match_start:match_end]}{after}".split())


def _unfold_term(term: str) -> str:
    # No optional separator may adjoin a point: the ambiguity would make matching exponential.
    parts = [_unfold_part(part) for part in term.split(".")]
    if term.endswith(".00"):
        parts[-1] = "(?:00|-+)"
    pattern = "[.,]".join(parts)
    if is_amount(term):
        return _NUMBER_START + pattern
    # "konto" must not take the first letter of "eröffnung" for part of an umlaut.
    return pattern if term.endswith("e") else pattern.removesuffix("e?")


def _unfold_part(part: str) -> str:
    separator = _LETTER_SEPARATOR if part.isalpha() else _DIGIT_SEPARATOR
    return separator.join(_UNIT_PATTERNS.get(unit, unit) for unit in _TERM_UNIT.findall(part))
