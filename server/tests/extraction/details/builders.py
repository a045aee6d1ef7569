"""Lays text out as the pages of a letter."""

import re
from textwrap import dedent

from couvert.extraction.details.reading import read_details
from couvert.extraction.layout import PageText, TextBox
from couvert.extraction.tokens.page import tokenize_pages

# An A4 page in points, with 60 lines of 110 characters.
_WIDTH, _HEIGHT = 595, 842
_MARGIN = 28
_LINE_HEIGHT = 13
_CHARACTER_WIDTH = 5
_FONT_SIZES = {"": 10, "*": 10, "#": 18, "~": 7}
_CELL = re.compile(r"(?P<style>[*#~]?)(?P<text>\S+(?: \S+)*)")
_LINE_NUMBER = re.compile(r"@(\d+)")


def lay_out_page(text):
    """Two spaces separate cells. A cell that starts with * is bold, # large and ~ small.

    A line "@12" continues at line 12. The address window starts there, and the footer at line 57.
    """
    words, line_index = [], 0
    for line in dedent(text).strip("\n").splitlines():
        if line_number := _LINE_NUMBER.fullmatch(line):
            line_index = int(line_number[1])
            continue
        for cell in _CELL.finditer(line):
            words += _lay_out_cell(cell, _MARGIN + line_index * _LINE_HEIGHT)
        line_index += 1
    return PageText(text, words, width=_WIDTH, height=_HEIGHT)


def read_letter(*page_texts, slips=()):
    return read_details(tokenize_pages([lay_out_page(text) for text in page_texts]), slips)


def _lay_out_cell(cell, top):
    size = _FONT_SIZES[cell["style"]]
    for word in re.finditer(r"\S+", cell["text"]):
        left = _MARGIN + (cell.start() + word.start()) * _CHARACTER_WIDTH
        right = left + len(word[0]) * _CHARACTER_WIDTH
        yield TextBox(word[0], left, top, right, top + 11, size, is_bold=cell["style"] == "*")
