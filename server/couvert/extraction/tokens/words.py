"""Splits the text between the values into words, and the page into sentences."""

from __future__ import annotations

import re
from collections.abc import Iterator
from itertools import pairwise
from typing import TYPE_CHECKING

from couvert.extraction.tokens.spans import AmountToken, NumberToken, Token, Word
from couvert.extraction.wording.matching import fold_word
from couvert.extraction.wording.tables import get_entries

if TYPE_CHECKING:
    from couvert.extraction.tokens.page import TokenPage

_WORD = re.compile(
    # A title can have spaces between its letters.
    r"(?:[a-z] ){4,}[a-z]\b|"
    r"(?:[a-z]{1,3}[-/]?)?[0-9][a-z0-9]*(?:[-/.][a-z]*[0-9][a-z0-9]*)*"
    r"|[^\W_]+|(?<![^ ])-(?= )|_{3,}|[^\w\s.'\"\0-]"
)
_ABBREVIATIONS = frozenset(map(fold_word, get_entries("language.abbreviations")))
_MAX_ORDINAL = 31
# Several rules compare each value of a sentence with each other one.
_MAX_SENTENCE_TOKENS = 80


def scan_words(page: TokenPage, text: str) -> Iterator[Word]:
    for match in _WORD.finditer(text):
        printed_text = page.text[match.start() : match.end()]
        folded_text = fold_word(printed_text) if "ß" in printed_text else match[0]
        yield Word(page, *match.span(), folded_text.replace(" ", ""))


def find_sentence_starts(page: TokenPage) -> Iterator[int]:
    """Yield the offset of each sentence after the first. A paragraph or a cell starts one too."""
    token_count = 0
    for previous, token in pairwise(page.tokens):
        gap = page.text[previous.end : token.start]
        token_count += 1
        if "\n" in gap:
            yield previous.end + gap.rindex("\n") + 1
        elif token_count > _MAX_SENTENCE_TOKENS or _ends_sentence(previous, gap, token):
            yield token.start
        else:
            continue
        token_count = 0


def _ends_sentence(token: Token, gap: str, next_token: Token) -> bool:
    if " " not in gap or not token.page.text[next_token.start].isupper():
        return False
    if token.text in ("!", "?"):
        return True
    # Several points are a leader between a label and its value.
    if gap.count(".") != 1:
        return False
    if isinstance(token, Word):
        is_initial = len(token.folded) == 1 and token.folded.isalpha()
        return not is_initial and token.folded not in _ABBREVIATIONS
    is_ordinal = isinstance(token, NumberToken) and token.value <= _MAX_ORDINAL
    return isinstance(token, AmountToken) or not is_ordinal
