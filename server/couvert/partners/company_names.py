"""Compares the names of partners and creditors."""

import re
import unicodedata
from difflib import SequenceMatcher
from enum import Enum, auto

from couvert.search_terms.folding import collapse_umlauts, fold_letters

LEGAL_FORMS = {
    *("ag", "aktiengesellschaft", "gmbh", "genossenschaft", "kg", "klg"),
    *("sa", "sarl", "sagl", "sas", "srl"),
    *("ltd", "limited", "inc", "incorporated", "corp", "corporation", "co", "llc", "plc"),
}
COUNTRY_NAMES = {"schweiz", "suisse", "svizzera", "switzerland"}
CONJUNCTIONS = {"und", "et", "and"}
# Maps each ASCII character to the letter that it resembles.
ASCII_HOMOGLYPHS = str.maketrans("0i13458", "olleasb")
# Shorter words that differ in one letter are different names, such as EWB and EWZ.
MIN_MISSPELLED_LENGTH = 5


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
    if _contains_name(first_words, second_words) or _contains_name(second_words, first_words):
        return NameMatch.SIMILAR
    return NameMatch.DIFFERENT


def _split_words(name: str) -> list[str]:
    """Return the folded words that identify a company or, if none does, the whole `name`."""
    visible_name = "".join(letter for letter in name if unicodedata.category(letter) != "Cf")
    folded_name = collapse_umlauts(fold_letters(visible_name)).replace(".", "")
    ignored_words = LEGAL_FORMS | COUNTRY_NAMES | CONJUNCTIONS
    words = [word for word in re.findall(r"\w+", folded_name) if word not in ignored_words]
    return words or [folded_name]


def _contains_name(words: list[str], name_words: list[str]) -> bool:
    """Return whether `words` hold a lookalike of `name_words`, word by word or without spaces."""
    has_each_word = all(_contains_word(words, name_word) for name_word in name_words)
    return has_each_word or _contains_word([*words, "".join(words)], "".join(name_words))


def _contains_word(words: list[str], searched_word: str) -> bool:
    return any(_are_lookalikes(word, searched_word) for word in words)


def _are_lookalikes(first_word: str, second_word: str) -> bool:
    first, second = _replace_homoglyphs(first_word), _replace_homoglyphs(second_word)
    length = max(len(first), len(second))
    allowed_difference_count = 1 if length >= MIN_MISSPELLED_LENGTH else 0
    if abs(len(first) - len(second)) > allowed_difference_count:
        return False
    blocks = SequenceMatcher(a=first, b=second).get_matching_blocks()
    difference_count = length - sum(block.size for block in blocks)
    # A letter of another script counts as a homoglyph of any letter.
    homoglyph_count = abs(_count_non_ascii(first) - _count_non_ascii(second))
    return difference_count - homoglyph_count <= allowed_difference_count


def _replace_homoglyphs(word: str) -> str:
    return word.replace("rn", "m").replace("vv", "w").translate(ASCII_HOMOGLYPHS)


def _count_non_ascii(word: str) -> int:
    return sum(not letter.isascii() for letter in word)
