"""Splits texts into passages, so that a snippet needs one passage instead of a whole document."""

import re
from collections.abc import Iterable, Iterator

from couvert.search_terms.folding import extract_terms

# At most 4,000 characters, up to the end of a line, else of a word.
_PASSAGE = re.compile(r".{1,4000}(?:\Z|\n)|.{1,4000}\s|.{1,4000}", re.DOTALL)
# A passage also holds the start of the next one, since an IBAN or a hyphenated word can span both.
_OVERLAP = re.compile(r".{0,200}\S{0,50}", re.DOTALL)


def split_passages(text: str) -> Iterator[str]:
    for passage in _PASSAGE.finditer(text):
        overlap = _OVERLAP.match(text, passage.end())
        yield passage[0] + (overlap[0] if overlap else "")


def create_term_list(passages: Iterable[str]) -> bytes:
    """Return one line for each passage, with its terms that no earlier passage has."""
    seen_terms: set[str] = set()
    lines = []
    for passage in passages:
        new_terms = extract_terms(passage) - seen_terms
        seen_terms |= new_terms
        lines.append(" ".join(sorted(new_terms)))
    return "\n".join(lines).encode()
