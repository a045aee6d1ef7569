"""Makes extracted text safe to store and to show."""

import logging
import re
import unicodedata

from bs4 import UnicodeDammit

# UnicodeDammit warns of undecodable characters whenever the text is empty.
logging.getLogger("bs4.dammit").setLevel(logging.ERROR)

# Control characters, soft hyphens, zero-width and direction marks, surrogates and noncharacters.
_UNPRINTABLE = re.compile(
    r"[\x00-\x08\x0e-\x1f\x7f-\x9f\xad\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069"
    r"\ud800-\udfff\ufeff\ufffe\uffff]"
)
_ENCODINGS = ("utf-8", "windows-1252", "iso-8859-1")


def decode_text(content: bytes, declared_encoding: str = "utf-8") -> str:
    """Return the text of `content`, which has a BOM, `declared_encoding` or one of `_ENCODINGS`."""
    encodings = [declared_encoding, *_ENCODINGS]
    return UnicodeDammit(content, user_encodings=encodings).unicode_markup or ""


def clean_text(text: str) -> str:
    """Return `text` in NFC, with LF line breaks and without unprintable characters."""
    return unicodedata.normalize("NFC", _UNPRINTABLE.sub("", "\n".join(text.splitlines())))


def clean_line(text: str) -> str:
    """Return `text` cleaned, with each run of whitespace replaced by one space."""
    return " ".join(clean_text(text).split())
