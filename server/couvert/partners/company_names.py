"""Compares the names of partners and creditors."""

import re
import unicodedata
from collections.abc import Iterable
from difflib import SequenceMatcher
from enum import Enum, auto
from functools import lru_cache

from couvert.search_terms.folding import collapse_umlauts, fold_letters

LEGAL_FORMS = {
    *("ag", "aktiengesellschaft", "gmbh", "genossenschaft", "kg", "klg"),
    *("sa", "sarl", "sagl", "sas", "srl"),
    *("ltd", "limited", "inc", "incorporated", "corp", "corporation", "co", "llc", "plc"),
}
COUNTRY_NAMES = {"schweiz", "suisse", "svizzera", "switzerland"}
CONJUNCTIONS = {"und", "et", "and"}
IGNORED_WORDS = LEGAL_FORMS | COUNTRY_NAMES | CONJUNCTIONS
# Maps each ASCII character to the letter that it resembles.
ASCII_HOMOGLYPHS = str.maketrans("0i13458", "olleasb")
# Shorter words that differ in one letter are different names, such as EWB and EWZ.
MIN_MISSPELLED_LENGTH = 5
# A shorter name resembles a part of an unrelated one by chance: Sanitas, Sanitär Huber.
MIN_DISTINCTIVE_LENGTH = 8


class NameMatch(Enum):
    SAME = auto()
    SIMILAR = auto()
    DIFFERENT = auto()


def compare_company_names(first_name: str, second_name: str) -> NameMatch:
    """Return how closely `first_name` and `second_name` match.

    SAME ignores case, accents, punctuation, word order, the legal form and "(Schweiz)".
    SIMILAR also allows added words, other spacing, homoglyphs and one wrong letter in a word.
    """
    first_words, second_words = _split_words(first_name), _split_words(second_name)
    if set(first_words) == set(second_words):
        return NameMatch.SAME
    first_words, second_words = _replace_homoglyphs(first_words), _replace_homoglyphs(second_words)
    if _contains_name(first_words, second_words) or _contains_name(second_words, first_words):
        return NameMatch.SIMILAR
    return NameMatch.DIFFERENT


def find_similar_names(name: str, other_names: Iterable[str]) -> set[str]:
    """Return the `other_names` that are not `NameMatch.DIFFERENT` from `name`."""
    keys = _get_spelling_keys(name)

    def is_candidate(other_name: str) -> bool:
        other_keys = _get_spelling_keys(other_name)
        return keys is None or other_keys is None or not keys.isdisjoint(other_keys)

    return {
        other_name
        for other_name in filter(is_candidate, other_names)
        if compare_company_names(name, other_name) is not NameMatch.DIFFERENT
    }


def get_name_key(name: str) -> frozenset[str]:
    """Return a value that is equal for two names exactly if they are `NameMatch.SAME`."""
    return frozenset(_split_words(name))


# A review compares each of its invoices with every creditor that the account has paid.
@lru_cache(maxsize=2048)
def _get_spelling_keys(name: str) -> frozenset[str] | None:
    """Return keys of which two matching names share at least one, or None unless `name` is ASCII.

    Two words that differ in one letter become equal when each loses at most one letter.
    """
    words = _replace_homoglyphs(_split_words(name))
    joined_words = "".join(words)
    if not joined_words.isascii():
        return None
    variants = (
        word[:index] + word[index + 1 :]
        for word in (*words, joined_words)
        for index in range(len(word) + 1)
    )
    return frozenset({*variants, joined_words[:MIN_DISTINCTIVE_LENGTH]})


@lru_cache(maxsize=2048)
def _split_words(name: str) -> tuple[str, ...]:
    """Return the folded words that identify a company or, if none does, the whole `name`."""
    visible_name = "".join(letter for letter in name if unicodedata.category(letter) != "Cf")
    folded_name = collapse_umlauts(fold_letters(visible_name)).replace(".", "")
    words = [word for word in re.findall(r"[^\W_]+", folded_name) if word not in IGNORED_WORDS]
    return tuple(words) or (folded_name,)


@lru_cache(maxsize=2048)
def _replace_homoglyphs(words: tuple[str, ...]) -> tuple[str, ...]:
    return tuple(
        word.replace("rn", "m").replace("vv", "w").translate(ASCII_HOMOGLYPHS) for word in words
    )


def _contains_name(words: tuple[str, ...], name_words: tuple[str, ...]) -> bool:
    """Return whether `words` hold a lookalike of `name_words`, word by word or without spaces."""
    joined_words, joined_name = "".join(words), "".join(name_words)
    if _are_lookalikes(joined_words, joined_name, allow_misspelling=True):
        return True
    is_distinctive = len(joined_name) >= MIN_DISTINCTIVE_LENGTH
    if is_distinctive and joined_words.startswith(joined_name):
        return True

    def contains_word(searched_word: str) -> bool:
        return any(
            _are_lookalikes(word, searched_word, allow_misspelling=is_distinctive) for word in words
        )

    return contains_word(joined_name) or all(map(contains_word, name_words))


def _are_lookalikes(first_word: str, second_word: str, *, allow_misspelling: bool) -> bool:
    if first_word == second_word:
        return True
    length = max(len(first_word), len(second_word))
    misspelling_count = 1 if allow_misspelling and length >= MIN_MISSPELLED_LENGTH else 0
    if abs(len(first_word) - len(second_word)) > misspelling_count:
        return False
    # A letter of another script counts as a homoglyph of any letter.
    homoglyph_count = abs(_count_non_ascii(first_word) - _count_non_ascii(second_word))
    max_difference_count = misspelling_count + homoglyph_count
    # This lower bound excludes most pairs before the much slower `SequenceMatcher`.
    if len(set(first_word) - set(second_word)) > max_difference_count:
        return False
    blocks = SequenceMatcher(a=first_word, b=second_word).get_matching_blocks()
    return length - sum(block.size for block in blocks) <= max_difference_count


def _count_non_ascii(word: str) -> int:
    return len(word) - len(word.encode("ascii", errors="ignore"))
