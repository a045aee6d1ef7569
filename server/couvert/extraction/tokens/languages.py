"""The languages that a text is written in."""

import re
from functools import cache

from couvert.extraction.wording.matching import fold_word
from couvert.extraction.wording.tables import LANGUAGES, get_entries

_WORD = re.compile(r"\w+")
# A further language needs this many distinct words, or this share of those of the first language.
_MIN_FURTHER_WORD_COUNT = 5
_MIN_FURTHER_WORD_SHARE = 0.15


def detect_languages(text: str, min_word_count: int = 1) -> tuple[str, ...]:
    """Return the languages of `text`, the main one first.

    The result is empty if `text` has fewer than `min_word_count` common words of each language.
    """
    words = set(_WORD.findall(fold_word(text)))
    counts = {language: len(words & _load_common_words(language)) for language in LANGUAGES}
    if max(counts.values()) < min_word_count:
        return ()
    min_count = min(_MIN_FURTHER_WORD_COUNT, _MIN_FURTHER_WORD_SHARE * max(counts.values()))
    languages = (language for language in LANGUAGES if counts[language] >= min_count)
    return tuple(sorted(languages, key=lambda language: -counts[language]))


@cache
def _load_common_words(language: str) -> frozenset[str]:
    return frozenset(map(fold_word, get_entries("language.common_words", [language])))
