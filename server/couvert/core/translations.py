"""Texts in the users' languages, from each package's `locales/<language>.toml`."""

import tomllib
from collections.abc import Iterator, Mapping
from enum import StrEnum
from functools import cache
from importlib.resources import files


class Language(StrEnum):
    DE = "de"
    FR = "fr"
    IT = "it"
    EN = "en"


def translate_key(package: str, language: Language, key: str, /, **values: object) -> str:
    """Return the text of the dotted `key`, with its `{placeholders}` replaced by `values`."""
    return load_catalog(package, language)[key].format(**values)


@cache
def load_catalog(package: str, language: Language) -> dict[str, str]:
    source = (files(package) / "locales" / f"{language}.toml").read_text(encoding="utf-8")
    return dict(_flatten_table(tomllib.loads(source)))


def _flatten_table(table: Mapping[str, object], prefix: str = "") -> Iterator[tuple[str, str]]:
    for name, value in table.items():
        if isinstance(value, dict):
            yield from _flatten_table(value, f"{prefix}{name}.")
        else:
            yield prefix + name, str(value)
