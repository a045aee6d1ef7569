"""The characters that the Swiss Payment Standards allow in a QR-bill and in a payment order."""

import re
import unicodedata

from text_unidecode import unidecode

# U+00AD, the soft hyphen, is not printable.
_FORBIDDEN_CHARACTER = re.compile(r"[^\x20-\x7e\xa0-\xac\xae-\u017f\u0218-\u021b€]")


def transliterate_text(text: str) -> str:
    """Return `text` as one line of allowed characters. The result can be longer, or empty.

    Any other character becomes its ASCII equivalent, or is removed if it has none.
    """
    line = " ".join(unicodedata.normalize("NFC", text).split())
    return " ".join(_FORBIDDEN_CHARACTER.sub(_replace_character, line).split())


def _replace_character(match: re.Match[str]) -> str:
    # `unidecode` keeps control characters, and writes "[?]" for an unknown one.
    return _FORBIDDEN_CHARACTER.sub("", unidecode(match[0])).replace("[?]", "")
