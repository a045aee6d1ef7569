"""Turns the printed lines of a title into one line of text."""

import re
from collections.abc import Sequence
from itertools import pairwise

from couvert.extraction.details.letter import Letter
from couvert.extraction.details.names import DOCUMENT_NAME_KEYS
from couvert.extraction.details.title_lines import is_wrapped_title
from couvert.extraction.naming import MAX_NAME_LENGTH, remove_subject_prefixes
from couvert.extraction.tokens.spans import Cell, Span

# The letter and the check box of a form's row, as on the salary certificate, or a bullet.
_LEADING_MARKS = re.compile(r"(?:[A-Z] (?=[Xx☒☑⊠✓✔] ))?(?:[Xx] (?=\w{8})|[^\w\s«\"„“(]+ ?)*")
_HYPHENATION = re.compile(r"(?<=[a-zäöü])-\n(?=[a-zäöüéè])(?!und |oder )")
_WORD = re.compile(r"\w+")
_TWO_WORDS = re.compile(r"\w+ \w+")


def compose_title(letter: Letter, lines: Sequence[Span]) -> str:
    """Join `lines` without labels and marks. A dash separates a line that starts a new phrase."""
    text = lines[0].text
    for above, line in pairwise(lines):
        text += (" – " if _starts_new_phrase(letter, above.cell, line.cell) else "\n") + line.text
    # The page's text is in Unicode's form NFKC, which turns "3½" into "31⁄2".
    text = _HYPHENATION.sub("", text).replace("\n", " ").replace("1⁄2", "½")
    text = _LEADING_MARKS.sub("", remove_subject_prefixes(text), count=1)
    return (_choose_translation(letter, lines, text) or text)[:MAX_NAME_LENGTH]


def _starts_new_phrase(letter: Letter, above: Cell, line: Cell) -> bool:
    """Return whether `above` ends although the first word of `line` would have fitted on it."""
    if is_wrapped_title(letter, above, line) or above.text.isupper() or above.text[-1] in ".:!?":
        return False
    first_word = line.boxes[0]
    right_margin = max(cell.box.right for cell in letter.cells)
    return above.box.right + first_word.right - first_word.left < right_margin


def _choose_translation(letter: Letter, lines: Sequence[Span], text: str) -> str | None:
    """If `text` only names a document in several languages, return the recipient's or the first."""
    # "Portfolio statement" is one name, although its first word is also German.
    if _TWO_WORDS.fullmatch(text):
        return None
    phrases = [phrase for line in lines for phrase in line.find(*DOCUMENT_NAME_KEYS)]
    names: dict[str, str] = {}
    for phrase in sorted(phrases, key=lambda phrase: (phrase.start, -phrase.end)):
        if not any(phrase.text in name for name in names.values()):
            names.setdefault(phrase.entry.language, phrase.text)
    if len(names) < 2 or _WORD.findall(" ".join(names.values())) != _WORD.findall(text):
        return None
    forms_of_address = letter.first_page.find("letter.forms_of_address")
    languages = [*(phrase.entry.language for phrase in forms_of_address), *names]
    return next(names[language] for language in languages if language in names)
