"""Makes extracted text safe to store and to show."""

import re
import unicodedata

# Control characters, soft hyphens, zero-width and direction marks, surrogates and noncharacters.
_UNPRINTABLE = re.compile(
    r"[\x00-\x08\x0e-\x1f\x7f-\x9f\xad\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069"
    r"\ud800-\udfff\ufeff\ufffe\uffff]"
)


def clean_text(text: str) -> str:
    """Return `text` in NFC, with LF line breaks and without unprintable characters."""
    return unicodedata.normalize("NFC", _UNPRINTABLE.sub("", "\n".join(text.splitlines())))


def clean_line(text: str) -> str:
    """Return `text` cleaned, with each run of whitespace replaced by one space."""
    return " ".join(clean_text(text).split())
