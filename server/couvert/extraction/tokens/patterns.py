"""Turns the words of `values.toml` into parts of the scanners' patterns."""

import re
from collections.abc import Iterable
from typing import Any

from couvert.extraction.wording import fold_text
from couvert.extraction.wording.tables import LANGUAGES, get_mapping


def join_words(words: Iterable[str]) -> str:
    """Return a pattern for any of `words` in folded text, which prefers the longest."""
    folded_words = sorted(set(map(fold_text, words)), key=lambda word: (-len(word), word))
    return f"(?:{'|'.join(map(re.escape, folded_words)) or '(?!)'})"


def get_folded_mapping(key: str, languages: Iterable[str] = LANGUAGES) -> dict[str, Any]:
    return {fold_text(word): value for word, value in get_mapping(key, languages).items()}
