"""Group separators in IBANs and references."""

import re
import unicodedata

# Includes the zero-width and direction characters that come with copied text.
_SEPARATORS = re.compile(r"[\s.\-\u00ad\u200b-\u2015\u202a-\u202e\u2060\ufeff]")


def remove_separators(value: str) -> str:
    """Return `value` in upper case, without whitespace, points and dashes."""
    return _SEPARATORS.sub("", unicodedata.normalize("NFKC", value)).upper()


def group_characters(value: str, group_size: int) -> str:
    """Return `value` with a space after every `group_size` characters."""
    return " ".join(value[start : start + group_size] for start in range(0, len(value), group_size))
