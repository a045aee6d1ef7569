"""Matches the entries of a subject against a sequence of words."""

import re
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from fnmatch import fnmatchcase
from functools import cache, lru_cache

from Stemmer import Stemmer

from couvert.extraction.wording import fold_text
from couvert.extraction.wording.tables import get_entries, load_table

# Points, apostrophes and hyphens only separate words, in an entry as on a page.
_ENTRY_WORD = re.compile(r"\*?[^\W_]+\*?|[^\w\s.'\"-]")
# Labels and names do not inflect, and their stems collide: "insurer", "insured", "insurance".
_UNSTEMMED_SUBJECTS = ("companies", "letter", "name_parts")
_MIN_STEMMED_LENGTH = 4
# OCR confuses "i", "l" and "1", as in "Zahibar". Short words would collide.
_MIN_OCR_TOLERANT_LENGTH = 5
_OCR_CONFUSIONS = str.maketrans("l1", "ii")
_CACHED_WORD_COUNT = 20_000


@dataclass(frozen=True)
class Entry:
    """One word or phrase of a wording file. `words` are folded, and keep their asterisks."""

    language: str
    key: str
    text: str
    words: tuple[str, ...]

    @property
    def specificity(self) -> tuple[int, bool, int]:
        """Rank by word count, then whole words before compounds, then by the matched length."""
        is_whole = "*" not in self.text
        return len(self.words), is_whole, 0 if is_whole else len(self.text.replace("*", ""))

    def __str__(self) -> str:
        return f"{self.language}/{self.key}: {self.text}"


def fold_word(word: str) -> str:
    return fold_text(word.replace("ß", "ss"))


def match_entries(
    words: Sequence[str], subject: str, languages: tuple[str, ...]
) -> Iterator[tuple[int, Entry]]:
    """Yield the longest matches in the folded `words` with their index, from left to right.

    A match hides every shorter one of `subject` inside it. An empty word matches nothing.
    """
    covered_end = 0
    for index, word in enumerate(words):
        candidates = _find_entries_starting_with(word, subject, languages)
        if not candidates:
            continue
        entries = [
            entry
            for entry in candidates
            if index + len(entry.words) > covered_end
            and _matches_following_words(entry, words, index)
            and (subject not in _UNSTEMMED_SUBJECTS or _is_verbatim(entry, words, index))
        ]
        if entries:
            specificity = max(entry.specificity for entry in entries)
            covered_end = index + specificity[0]
            best = {entry.key: entry for entry in entries[::-1] if entry.specificity == specificity}
            yield from ((index, entry) for entry in best.values())


def has_entry(words: Sequence[str], keys: Sequence[str], languages: tuple[str, ...]) -> bool:
    """Return whether the folded `words` match an entry of `keys`, even inside a longer match."""
    return any(
        entry.key in keys and _matches_following_words(entry, words, index)
        for subject in {key.partition(".")[0] for key in keys}
        for index, word in enumerate(words)
        for entry in _find_entries_starting_with(word, subject, languages)
    )


def _is_verbatim(entry: Entry, words: Sequence[str], index: int) -> bool:
    return all(map(fnmatchcase, words[index : index + len(entry.words)], entry.words))


def _matches_following_words(entry: Entry, words: Sequence[str], index: int) -> bool:
    following = words[index + 1 : index + len(entry.words)]
    return len(following) == len(entry.words) - 1 and all(
        _matches_word(pattern, word, entry.language)
        for pattern, word in zip(entry.words[1:], following, strict=True)
    )


@lru_cache(maxsize=5 * _CACHED_WORD_COUNT)
def _find_entries_starting_with(word: str, subject: str, languages: tuple[str, ...]) -> list[Entry]:
    entries = []
    for language in languages:
        entries_by_stem, compounds = _index_entries(subject, language)
        entries += entries_by_stem.get(_get_stem(word, language), [])
        entries += [entry for entry in compounds if _matches_word(entry.words[0], word, language)]
    return entries


@cache
def _index_entries(subject: str, language: str) -> tuple[dict[str, list[Entry]], list[Entry]]:
    """Return the entries by the stem of their first word, and those where it has an asterisk."""
    entries_by_stem, compounds = defaultdict(list), []
    for name, texts in load_table(subject, language).items():
        for text in texts:
            words = tuple(_ENTRY_WORD.findall(fold_word(text)))
            entry = Entry(language, f"{subject}.{name}", text, words)
            if "*" in words[0]:
                compounds.append(entry)
            else:
                entries_by_stem[_get_stem(words[0], language)].append(entry)
    return entries_by_stem, compounds


def _matches_word(pattern: str, word: str, language: str) -> bool:
    part = pattern.strip("*")
    if part == pattern:
        return _get_stem(word, language) == _get_stem(pattern, language)
    if not pattern.endswith("*"):
        # The stemmer cuts more off a long word, so it gets the last part alone.
        tails = (word[index:] for index, letter in enumerate(word) if letter == part[0])
        return any(_get_stem(tail, language) == _get_stem(part, language) for tail in tails)
    return part in word if pattern.startswith("*") else word.startswith(part)


@lru_cache(maxsize=_CACHED_WORD_COUNT)
def _get_stem(word: str, language: str) -> str:
    if own_stem := _load_word_forms(language).get(word):
        return own_stem
    stem: str = (
        _create_stemmer(language).stemWord(word) if len(word) >= _MIN_STEMMED_LENGTH else word
    )
    return stem.translate(_OCR_CONFUSIONS) if len(stem) >= _MIN_OCR_TOLERANT_LENGTH else stem


@cache
def _load_word_forms(language: str) -> dict[str, str]:
    groups = [fold_word(group).split() for group in get_entries("language.word_forms", [language])]
    # The prefix keeps the stem of a group distinct from every stem of the stemmer.
    return {form: f"={group[0]}" for group in groups for form in group}


@cache
def _create_stemmer(language: str) -> Stemmer:
    return Stemmer(language, maxCacheSize=0)
