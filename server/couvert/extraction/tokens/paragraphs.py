"""Joins the lines that wrap one paragraph."""

import re
from math import inf

from couvert.extraction.layout import PageText, TextBox, group_into_rows
from couvert.swiss_payments.iban import is_valid_iban

_MIN_WRAPPED_LINE_LENGTH = 55
_MAX_ROW_LABEL_LENGTH = 28
# In line heights.
_MAX_WORD_GAP = 1.5
_FINAL_IBAN_GROUPS = re.compile(r"\b[A-Z]{2}[0-9]{2}(?: [0-9A-Z]{4}){1,7}$")


def group_into_paragraphs(page_text: PageText) -> list[list[TextBox]]:
    """Return the cells of the page, row by row, with each wrapped line after its predecessor."""
    paragraphs: list[list[TextBox]] = []
    open_paragraphs: dict[TextBox, list[TextBox]] = {}
    wrap_limit = -inf
    for row in group_into_rows(page_text.cells):
        for left_cell, cell in zip([None, *row], row, strict=False):
            # Only running text wraps, so the numbers of a table need no neighbour search.
            can_continue = cell.text[0].islower() or cell.top <= wrap_limit
            above = page_text.find_cell_above(cell) if can_continue else None
            if left_cell and _is_word_gap(left_cell, cell):
                paragraph = open_paragraphs[left_cell]
            elif above and above in open_paragraphs and _is_wrapped(page_text, above, cell):
                paragraph = open_paragraphs.pop(above)
            else:
                paragraph = []
                paragraphs.append(paragraph)
            paragraph.append(cell)
            open_paragraphs[cell] = paragraph
            is_long = len(cell.text) >= _MIN_WRAPPED_LINE_LENGTH
            if is_long or _ends_in_lower_case(cell) or _ends_inside_iban(cell):
                wrap_limit = max(wrap_limit, cell.bottom + cell.height)
    return paragraphs


def _ends_in_lower_case(line: TextBox) -> bool:
    return line.text.rpartition(" ")[2].islower()


def _ends_inside_iban(line: TextBox) -> bool:
    groups = _FINAL_IBAN_GROUPS.search(line.text)
    return groups is not None and not is_valid_iban(groups[0].replace(" ", ""))


def _is_word_gap(left_cell: TextBox, cell: TextBox) -> bool:
    """Justified text and OCR can leave a gap inside a sentence that is wide enough for a table."""
    is_sentence = len(left_cell.text) > _MAX_ROW_LABEL_LENGTH and _ends_in_lower_case(left_cell)
    is_close = cell.left - left_cell.right <= _MAX_WORD_GAP * cell.height
    return is_sentence and is_close and " " in cell.text and left_cell.text[-1].isalpha()


def _is_wrapped(page_text: PageText, line: TextBox, next_line: TextBox) -> bool:
    if next_line.text[0].isdigit() and _ends_inside_iban(line):
        return True
    starts_in_sentence = next_line.text[0].islower()
    is_aligned = starts_in_sentence or abs(line.left - next_line.left) <= line.height
    if not is_aligned or next_line.top - line.bottom > line.height:
        return False
    is_table_row = page_text.get_cells_to_right(line) and page_text.get_cells_to_right(next_line)
    if starts_in_sentence or len(line.text) >= _MIN_WRAPPED_LINE_LENGTH:
        return not is_table_row or (starts_in_sentence and len(line.text) > _MAX_ROW_LABEL_LENGTH)
    is_row_label = len(line.text) <= _MAX_ROW_LABEL_LENGTH and next_line.text[:2].istitle()
    return _ends_in_lower_case(line) and not (is_row_label or is_table_row)
