"""Loads the wording files, `<language>/<subject>.toml`.

A key is written "subject.list", such as "date_labels.due_date". The English file of a subject
describes each list, and docs/extraction.md describes the format.
"""

import tomllib
from collections.abc import Iterable
from functools import cache
from importlib.resources import files
from typing import Any

LANGUAGES = ("de", "fr", "it", "en")
# These subjects apply in every language on any page: a Sàrl also writes in German.
MULTILINGUAL_SUBJECTS = ("companies", "payment_part", "vat")


@cache
def load_table(subject: str, language: str) -> dict[str, Any]:
    path = files("couvert.extraction.wording") / language / f"{subject}.toml"
    return tomllib.loads(path.read_text("utf-8"))


def get_entries(key: str, languages: Iterable[str] = LANGUAGES) -> list[str]:
    """Return the entries of the list `key` as they are written."""
    subject, name = key.split(".")
    return [entry for language in languages for entry in load_table(subject, language)[name]]


def get_mapping(key: str, languages: Iterable[str] = LANGUAGES) -> dict[str, Any]:
    """Return the value of each word of the table `key`, such as 3 for "März"."""
    subject, name = key.split(".")
    tables = (load_table(subject, language)[name] for language in languages)
    return {word: value for table in tables for word, value in table.items()}
