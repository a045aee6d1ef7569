"""Makes extracted text safe to store and to show."""

import math
import re
import unicodedata

import charset_normalizer

# Control characters, soft hyphens, zero-width and direction marks, surrogates and noncharacters.
_UNPRINTABLE = re.compile(
    r"[\x00-\x08\x0e-\x1f\x7f-\x9f\xad\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069"
    r"\ud800-\udfff\ufeff\ufffe\uffff]"
)
_ENCODINGS = ["utf_8", "utf_16", "cp1252", "latin_1"]


def decode_text(content: bytes) -> str:
    """Return the text of `content`, which is UTF-8, UTF-16 with a BOM, or Windows-1252."""
    # The threshold admits any text that decodes, however many symbols it has.
    matches = charset_normalizer.from_bytes(content, cp_isolation=_ENCODINGS, threshold=math.inf)
    return str(matches.best())


def clean_text(text: str) -> str:
    """Return `text` in NFC, with LF line breaks and without unprintable characters."""
    return unicodedata.normalize("NFC", _UNPRINTABLE.sub("", "\n".join(text.splitlines())))


def clean_line(text: str) -> str:
    """Return `text` cleaned, with each run of whitespace replaced by one space."""
    return " ".join(clean_text(text).split())
