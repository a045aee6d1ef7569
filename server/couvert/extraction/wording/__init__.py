"""The wording of bills and mail, with one TOML table per language.

An entry is a regular expression for whole words of folded text: lower case and without accents.
A space in an entry matches any one whitespace character. All languages are matched at once,
since many Swiss documents mix them. `en.toml` describes each key.
"""

import re
import tomllib
import unicodedata
from collections import defaultdict
from collections.abc import Iterable
from functools import cache
from importlib.resources import files

LANGUAGES = ("de", "fr", "it", "en")
TABLES = {
    language: tomllib.loads((files(__name__) / f"{language}.toml").read_text("utf-8"))
    for language in LANGUAGES
}

_PLACEHOLDER = re.compile(r"\{([a-z_]+)\}")
_LONG_WORD = re.compile(r"[a-z]{5,}")
_NON_ASCII = re.compile(r"[^\x00-\x7f]")
_REPLACEMENTS = {
    "ß": "s",
    **dict.fromkeys("\u2018\u2019\u02bc`", "'"),
    **dict.fromkeys("\u2010\u2011\u2012\u2013\u2014\u2212", "-"),
}


def fold_text(text: str) -> str:
    """Return `text` in lower case and without accents. Every character keeps its index."""
    return _NON_ASCII.sub(lambda match: _fold_character(match[0]), text).lower()


def compile_wording(template: str) -> re.Pattern[str]:
    """Compile `template`, in which `{key}` stands for any entry of `key` in any language."""
    return re.compile(
        _PLACEHOLDER.sub(lambda match: _join_entries(_get_entries(match[1])), template)
    )


def find_number(key: str, word: str) -> int | None:
    """Return the number that the mapping `key` gives the folded `word`, such as 3 for "marz"."""
    patterns = _compile_numbers(key).items()
    return next((number for number, pattern in patterns if pattern.fullmatch(word)), None)


def _fold_character(character: str) -> str:
    return _REPLACEMENTS.get(character) or unicodedata.normalize("NFKD", character.lower())[0]


@cache
def _compile_numbers(key: str) -> dict[int, re.Pattern[str]]:
    entries_by_number = defaultdict(list)
    for table in TABLES.values():
        for entry, number in table[key].items():
            entries_by_number[number].append(entry)
    return {
        number: re.compile(_join_entries(entries)) for number, entries in entries_by_number.items()
    }


def _get_entries(key: str) -> list[str]:
    return [entry for table in TABLES.values() for entry in table[key]]


def _join_entries(entries: Iterable[str]) -> str:
    alternatives = "|".join(sorted(dict.fromkeys(entries), key=len, reverse=True))
    # OCR confuses "i", "l" and "1", as in "Zahibar".
    alternatives = _LONG_WORD.sub(lambda word: re.sub("[il]", "[il1]", word[0]), alternatives)
    return "(?:(?<![a-z])(?:" + alternatives.replace(" ", r"\s") + ")(?:(?![a-z])|(?<![a-z])))"
