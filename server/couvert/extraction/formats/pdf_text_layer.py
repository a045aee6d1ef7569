"""The text layer of a PDF page."""

import math
import re
import statistics
import sys
import unicodedata

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_raw

from couvert.extraction.layout import PageText, TextBox
from couvert.extraction.text_cleanup import clean_text

# PDFium reports a hyphen at the end of a line as U+0002, with no line break after it.
_LINE_END_HYPHEN = "\x02"
_WORD = re.compile(r"[^\s\x02]+\x02?")
_GLYPH_INDEX = re.compile(r"[\x01\x03-\x08\x0e-\x1f]|(?<![^\s\x00])\x00")
_UNMAPPED_CHARACTER = re.compile(r"[\ue000-\uf8ff\ufffd]")
_ANGLE_SAMPLE_STEP = 10

_MAX_UNMAPPED_SHARE = 0.2
_MIN_ALPHANUMERIC_SHARE = 0.5
_MIN_VOWEL_SHARE = 0.25
_MIN_SAMPLE_LENGTH = 60


def read_text_layer(page: pdfium.PdfPage) -> PageText:
    """Return the text of `page`, with boxes turned so that most of the text is upright."""
    text_page = page.get_textpage()
    # One string index per PDFium character index, which `get_text_range` does not guarantee.
    characters = "".join(
        chr(min(pdfium_raw.FPDFText_GetUnicode(text_page.raw, index), sys.maxunicode))
        for index in range(text_page.count_chars())
    )
    characters = _GLYPH_INDEX.sub("\ufffd", characters)
    matches = list(_WORD.finditer(characters))
    if not matches:
        return PageText()
    quarter_turns = statistics.mode(
        round(pdfium_raw.FPDFText_GetCharAngle(text_page, match.start()) / (math.pi / 2)) % 4
        for match in matches[::_ANGLE_SAMPLE_STEP]
    )
    words = (_locate_word(text_page, match, quarter_turns) for match in matches)
    return PageText(clean_text(characters), words)


def is_garbled(text: str) -> bool:
    """Return whether `text` comes from a font whose glyphs map to no or to wrong characters."""
    # Leaders and rules, such as "......", count as one character.
    characters = re.sub(r"([-_.=*\u2026\u2500])\1+", r"\1", "".join(text.split()))
    if len(_UNMAPPED_CHARACTER.findall(characters)) > _MAX_UNMAPPED_SHARE * len(characters):
        return True
    if len(characters) < _MIN_SAMPLE_LENGTH:
        return False
    if sum(map(str.isalnum, characters)) < _MIN_ALPHANUMERIC_SHARE * len(characters):
        return True
    letters = "".join(re.findall(r"[a-z]{4,}", unicodedata.normalize("NFD", text).lower()))
    vowel_count = sum(map(letters.count, "aeiou"))
    return len(letters) >= _MIN_SAMPLE_LENGTH and vowel_count < _MIN_VOWEL_SHARE * len(letters)


def _locate_word(
    text_page: pdfium.PdfTextPage, match: re.Match[str], quarter_turns: int
) -> TextBox:
    first_box = text_page.get_charbox(match.start(), loose=True)
    last_box = text_page.get_charbox(match.end() - 1, loose=True)
    lefts, bottoms, rights, tops = zip(first_box, last_box, strict=True)
    left, top, right, bottom = min(lefts), -max(tops), max(rights), -min(bottoms)
    for _ in range(quarter_turns):
        left, top, right, bottom = top, -right, bottom, -left
    return TextBox(clean_text(match[0].replace(_LINE_END_HYPHEN, "-")), left, top, right, bottom)
