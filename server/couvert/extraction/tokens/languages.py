"""The languages that a text is written in."""

import re
from functools import cache

from couvert.extraction.wording.matching import fold_word
from couvert.extraction.wording.tables import LANGUAGES, get_entries

_WORD = re.compile(r"[^\W\d_]+")
# A further language needs this many distinct words, or this share of those of the first language.
_MIN_WORD_COUNT = 5
_MIN_WORD_SHARE = 0.15


def detect_languages(text: str) -> tuple[str, ...]:
    """Return the languages of `text`, the main one first, or none if no common word occurs."""
    words = set(_WORD.findall(fold_word(text)))
    counts = {language: len(words & _load_common_words(language)) for language in LANGUAGES}
    min_count = max(1, min(_MIN_WORD_COUNT, _MIN_WORD_SHARE * max(counts.values())))
    languages = (language for language in LANGUAGES if counts[language] >= min_count)
    return tuple(sorted(languages, key=lambda language: -counts[language]))


@cache
def _load_common_words(language: str) -> frozenset[str]:
    return frozenset(map(fold_word, get_entries("language.common_words", [language])))
