"""The words of documents and mail, in one TOML file for each language and subject."""

import re
import unicodedata

_NON_ASCII = re.compile(r"[^\x00-\x7f]")
_REPLACEMENTS = {
    "ß": "s",
    **dict.fromkeys("\u2018\u2019\u02bc`", "'"),
    **dict.fromkeys("\u2010\u2011\u2012\u2013\u2014\u2212", "-"),
}


def fold_text(text: str) -> str:
    """Return `text` in lower case and without accents. Every character keeps its index."""
    return _NON_ASCII.sub(lambda match: _fold_character(match[0]), text).lower()


def _fold_character(character: str) -> str:
    return _REPLACEMENTS.get(character) or unicodedata.normalize("NFKD", character.lower())[0]
