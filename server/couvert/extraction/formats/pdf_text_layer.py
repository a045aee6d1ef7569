"""The text layer of a PDF page."""

import ctypes
import math
import re
import statistics
import sys
import unicodedata
from collections.abc import Iterable, Iterator
from functools import cache, partial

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

# TeX prints an accented letter as two glyphs: a spacing diacritic over the base letter.
_COMBINING_MARKS = {
    "`": "\u0300",
    "\u00b4": "\u0301",
    "\u02c6": "\u0302",
    "\u02dc": "\u0303",
    "\u00a8": "\u0308",
    "\u02c7": "\u030c",
    "\u00b8": "\u0327",
}
_SPACING_DIACRITIC = re.compile(f"[{''.join(_COMBINING_MARKS)}]")
_DOTLESS_I = "\u0131"
_BASE_LETTER = re.compile(f"[aceinosuz{_DOTLESS_I}]", re.IGNORECASE)
_ZERO_WIDTH_SPACE = "\u200b"  # `clean_text` removes it.
_MAX_DIACRITIC_DISTANCE = 120

_BOLD_FONT_NAME = re.compile(rb"bold|black|heavy|demi|[-,]bd|(?:cm|sf)bx", re.IGNORECASE)
_MIN_BOLD_WEIGHT = 600
_MAX_FONT_NAME_LENGTH = 128

# Left, top, right and bottom.
_Edges = tuple[float, float, float, float]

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
    characters = _combine_diacritics(text_page, _GLYPH_INDEX.sub("\ufffd", characters))
    matches = list(_WORD.finditer(characters))
    if not matches:
        return PageText()
    quarter_turns = statistics.mode(
        round(pdfium_raw.FPDFText_GetCharAngle(text_page, match.start()) / (math.pi / 2)) % 4
        for match in matches[::_ANGLE_SAMPLE_STEP]
    )
    page_edges = left, top, right, bottom = _turn_upright(page.get_bbox(), quarter_turns)
    return PageText(
        clean_text(characters),
        _read_words(text_page, matches, quarter_turns, page_edges),
        width=right - left,
        height=bottom - top,
        quarter_turns=(quarter_turns + page.get_rotation() // 90) % 4,
    )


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


def _combine_diacritics(text_page: pdfium.PdfTextPage, characters: str) -> str:
    """Merge each spacing diacritic into the letter that it overlaps, keeping every index.

    PDFium can list the diacritic anywhere on its line. One used as an apostrophe overlaps nothing.
    """
    get_box = cache(partial(text_page.get_charbox, loose=True))
    combined = list(characters)
    for diacritic in _SPACING_DIACRITIC.finditer(characters):
        index = diacritic.start()
        left, bottom, right, top = get_box(index)
        center_x, center_y = (left + right) / 2, (bottom + top) / 2
        start, end = max(0, index - _MAX_DIACRITIC_DISTANCE), index + _MAX_DIACRITIC_DISTANCE
        for letter in _BASE_LETTER.finditer(characters, start, end):
            left, bottom, right, top = get_box(letter.start())
            if left < center_x < right and bottom < center_y < top:
                pair = letter[0].replace(_DOTLESS_I, "i") + _COMBINING_MARKS[diacritic[0]]
                combined[letter.start()] = unicodedata.normalize("NFC", pair)[0]
                combined[index] = _ZERO_WIDTH_SPACE
                break
    return "".join(combined)


def _read_words(
    text_page: pdfium.PdfTextPage,
    matches: Iterable[re.Match[str]],
    quarter_turns: int,
    page_edges: _Edges,
) -> Iterator[TextBox]:
    page_left, page_top, _, _ = page_edges
    first, last = pdfium_raw.FS_RECTF(), pdfium_raw.FS_RECTF()
    # A text object has one font and one size, and usually holds a whole line.
    styles_by_object: dict[bytes, tuple[float, bool]] = {}
    for match in matches:
        index = match.start()
        pdfium_raw.FPDFText_GetLooseCharBox(text_page.raw, index, first)
        pdfium_raw.FPDFText_GetLooseCharBox(text_page.raw, match.end() - 1, last)
        pdf_box = (
            min(first.left, last.left),
            min(first.bottom, last.bottom),
            max(first.right, last.right),
            max(first.top, last.top),
        )
        left, top, right, bottom = _turn_upright(pdf_box, quarter_turns)
        object_address = bytes(pdfium_raw.FPDFText_GetTextObject(text_page.raw, index))
        if object_address not in styles_by_object:
            style = _get_font_size(text_page, index), _is_bold(text_page, index)
            styles_by_object[object_address] = style
        text = clean_text(match[0].replace(_LINE_END_HYPHEN, "-"))
        edges = (left - page_left, top - page_top, right - page_left, bottom - page_top)
        yield TextBox(text, *edges, *styles_by_object[object_address])


def _turn_upright(pdf_box: tuple[float, float, float, float], quarter_turns: int) -> _Edges:
    """Return the edges of `pdf_box`, whose y axis points up, after counterclockwise turns."""
    left, bottom, right, top = pdf_box
    top, bottom = -top, -bottom
    for _ in range(quarter_turns):
        left, top, right, bottom = top, -right, bottom, -left
    return left, top, right, bottom


def _get_font_size(text_page: pdfium.PdfTextPage, index: int) -> float:
    # Many producers set a size of 1 and scale the text with its matrix.
    matrix = pdfium_raw.FS_MATRIX()
    pdfium_raw.FPDFText_GetMatrix(text_page.raw, index, matrix)
    nominal_size: float = pdfium_raw.FPDFText_GetFontSize(text_page.raw, index)
    return abs(nominal_size) * math.hypot(matrix.c, matrix.d)


def _is_bold(text_page: pdfium.PdfTextPage, index: int) -> bool:
    if pdfium_raw.FPDFText_GetFontWeight(text_page.raw, index) >= _MIN_BOLD_WEIGHT:
        return True
    # PDFium derives the weight from the stem width, which many producers do not fill in.
    font_name = ctypes.create_string_buffer(_MAX_FONT_NAME_LENGTH)
    pdfium_raw.FPDFText_GetFontInfo(text_page.raw, index, font_name, len(font_name), None)
    return bool(_BOLD_FONT_NAME.search(font_name.value))
