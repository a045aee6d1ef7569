"""The subject of a letter, or the heading of another document."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace

from couvert.extraction.details.address_blocks import has_town
from couvert.extraction.details.document_date import find_dateline
from couvert.extraction.details.letter import Letter
from couvert.extraction.details.lines import (
    find_label,
    get_size,
    get_top,
    has_amount_in_row,
    has_contact_data,
    is_close_beside,
    is_next_line,
    iterate_label_values,
    list_words,
)
from couvert.extraction.details.names import DOCUMENT_NAME_KEYS, Name, read_name
from couvert.extraction.naming import MAX_NAME_LENGTH, remove_subject_prefixes
from couvert.extraction.results import Origin
from couvert.extraction.tokens.spans import Cell, Phrase, Span

# Factors by which a property raises the prominence of a line, whose base is its relative size.
_BOLD_FACTOR = 1.2
_DOCUMENT_NAME_FACTOR = 1.35
_SUBJECT_POSITION_FACTOR = 1.35
_MAX_SIZE_RATIO = 2.2
_MIN_SIZE_RATIO = 0.85
_MIN_PROMINENCE = 1.15
_SIMILAR_RATIO = 0.88

_MAX_TITLE_TOP = 0.55
_MAX_LINE_COUNT = 3
_MAX_WORD_COUNT = 18
_MAX_DOCUMENT_NAME_INDEX = 3
_MIN_LETTER_COUNT = 3
_MIN_TABLE_COLUMN_COUNT = 3
_MAX_SUBJECT_DISTANCE = 6  # In line heights.

# The letter and the check box of a form's row, as on the salary certificate, or a bullet.
_LEADING_MARKS = re.compile(r"(?:[A-Z] (?=[Xx☒☑⊠✓✔] ))?(?:[Xx] (?=\w{8})|[^\w\s«\"„“(]+ ?)*")
_SPACED_LETTERS = re.compile(r"(?:\w ){4,}\w")
_SENTENCE = re.compile(r"(?:\S+ ){4,}\w{3,}[.:,]")


@dataclass(frozen=True)
class Title:
    """`lines` are the printed lines of `text`, without a label."""

    text: str
    lines: tuple[Span, ...]
    origin: Origin


def find_title(letter: Letter, sender_names: Sequence[Name]) -> Title | None:
    """Return the labelled subject, else the most prominent line that can be a title."""
    return find_labelled_subject(letter) or find_prominent_line(letter, sender_names)


def find_labelled_subject(letter: Letter) -> Title | None:
    for cell in filter(letter.is_above_salutation, letter.cells):
        label = find_label(cell, "letter.subject_labels")
        if label and get_top(cell) <= _MAX_TITLE_TOP:
            subject = next(iterate_label_values(label), None)
            if subject and list_words(subject):
                return _create_title(letter, subject, "find_labelled_subject", label)
    return None


def find_prominent_line(letter: Letter, sender_names: Sequence[Name]) -> Title | None:
    """Size, weight, the name of a document and the position above the salutation add up."""
    cells = [cell for cell in letter.cells if _can_be_title(letter, cell, sender_names)]
    subject_cells = _list_subject_cells(letter, cells)
    prominences = {cell: _compute_prominence(letter, cell, subject_cells) for cell in cells}
    cells = [cell for cell in cells if prominences[cell] >= _MIN_PROMINENCE]
    cells = [cell for cell in cells if not _is_part_of_letterhead(letter, cell)] or (
        [] if letter.salutation and letter.address_blocks else cells
    )
    if not cells:
        return None
    min_prominence = _SIMILAR_RATIO * max(prominences[cell] for cell in cells)
    cell = next(cell for cell in cells if prominences[cell] >= min_prominence)
    above = cell.cell_above
    if above and above in cells and _continues_title(letter, above, cell, is_second_line=True):
        cell = above
    return _create_title(letter, cell, "find_prominent_line", _find_document_name(cell))


def _can_be_title(letter: Letter, cell: Cell, sender_names: Sequence[Name]) -> bool:
    has_position = letter.is_above_salutation(cell) and (
        letter.salutation or get_top(cell) <= _MAX_TITLE_TOP
    )
    if not has_position or not _has_title_form(letter, cell):
        return False
    name = read_name(cell)
    is_name = name and (name.legal_form or any(map(name.matches, sender_names)))
    return not is_name and not _is_field(letter, cell)


def _has_title_form(letter: Letter, cell: Cell) -> bool:
    """Return whether `cell` is a short text, and no part of an address, a date or a table."""
    is_address = cell in letter.address_cells and not _find_document_name(cell)
    return not (
        sum(map(str.isalpha, cell.text)) < _MIN_LETTER_COUNT
        or not list_words(cell)
        or len(cell.text.split()) > _MAX_WORD_COUNT
        or get_size(cell) < _MIN_SIZE_RATIO * letter.body_size
        or cell is letter.salutation
        or is_address
        or (has_town(cell) and not _is_emphasised(letter, cell))
        or (_SENTENCE.fullmatch(cell.text) and not _is_emphasised(letter, cell))
        or cell.find_leading("letter.postal_marks", "letter.forms_of_address")
        or has_contact_data(cell)
        or has_amount_in_row(cell)
        or find_dateline(cell)
    )


def _is_field(letter: Letter, cell: Cell) -> bool:
    """Return whether `cell` is a label, a value or both, or a heading of a table's column."""
    if find_label(cell, "letter.field_labels", "letter.recipient_labels", "dating.issue_labels"):
        return True
    if get_size(cell) > letter.body_size / _SIMILAR_RATIO:
        return False
    left_cell = cell.left_cell
    has_field_label = cell.find_leading("letter.field_labels", "dating.issue_labels")
    has_number = cell.find("letter.number_labels") or re.search(r": ?\S*[0-9]", cell.text)
    has_value = any(
        is_close_beside(cell, other) and re.search("[0-9:]", other.text)
        for other in cell.right_cells[:1]
    )
    return bool(
        len(cell.row) >= _MIN_TABLE_COLUMN_COUNT
        or has_field_label
        or cell.text.endswith(":")
        or (left_cell and left_cell.text.endswith(":"))
        or has_value
        or (has_number and not cell.box.is_bold)
    )


def _is_emphasised(letter: Letter, cell: Cell) -> bool:
    return cell.box.is_bold or get_size(cell) > letter.body_size / _SIMILAR_RATIO


def _is_part_of_letterhead(letter: Letter, cell: Cell) -> bool:
    """Return whether `cell` is above an address, where a logo or a slogan is, and names no kind."""
    addresses = [block for block in letter.address_blocks if get_top(block.lines[0]) < 0.34]
    is_above_address = any(cell.box.top < block.lines[-1].box.top for block in addresses)
    is_beside_text = letter.salutation and _is_in_subject_position(letter.salutation, cell)
    return is_above_address and not is_beside_text and not _find_document_name(cell)


def _list_subject_cells(letter: Letter, cells: Sequence[Cell]) -> list[Cell]:
    """Return the last block of `cells` above the salutation."""
    salutation = letter.salutation
    near_cells = [
        cell for cell in cells if salutation and _is_in_subject_position(salutation, cell)
    ]
    block = near_cells[-1:]
    while block and (above := block[0].cell_above):
        if above not in cells or not is_next_line(above, block[0]):
            break
        block.insert(0, above)
    return block


def _is_in_subject_position(salutation: Cell, cell: Cell) -> bool:
    height = salutation.box.height
    is_near = salutation.box.top - cell.box.bottom <= _MAX_SUBJECT_DISTANCE * height
    return is_near and abs(cell.box.left - salutation.box.left) <= 2 * height


def _compute_prominence(letter: Letter, cell: Cell, subject_cells: Sequence[Cell]) -> float:
    return (
        min(get_size(cell) / letter.body_size, _MAX_SIZE_RATIO)
        * (_BOLD_FACTOR if cell.box.is_bold else 1)
        * (_DOCUMENT_NAME_FACTOR if _find_document_name(cell) else 1)
        * (_SUBJECT_POSITION_FACTOR if cell in subject_cells else 1)
    )


def _find_document_name(cell: Cell) -> Phrase | None:
    """Return the name of a kind of document among the first words of `cell`."""
    phrase = next(iter(cell.find(*DOCUMENT_NAME_KEYS)), None)
    words_before = list_words(Span(cell.page, cell.start, phrase.start)) if phrase else []
    return phrase if len(words_before) <= _MAX_DOCUMENT_NAME_INDEX else None


def _create_title(letter: Letter, first_line: Span, rule: str, phrase: Phrase | None) -> Title:
    lines, cell = [first_line], first_line.cell
    while len(lines) < _MAX_LINE_COUNT and (below := cell.cell_below):
        if not _continues_title(letter, cell, below, is_second_line=len(lines) == 1):
            break
        lines.append(cell := below)
    text = _join_lines(lines)
    boxes = [box for line in lines for box in line.boxes]
    origin = first_line.create_origin(rule, phrase)
    box = letter.first_page.page_text.get_viewer_box(boxes)
    return Title(text, tuple(lines), replace(origin, box=box))


def _continues_title(letter: Letter, line: Cell, below: Cell, *, is_second_line: bool) -> bool:
    """A title continues in the same type. Only a wrapped one has a third line."""
    sizes = sorted((get_size(line), get_size(below)))
    is_same_type = sizes[0] >= _SIMILAR_RATIO * sizes[1] and line.box.is_bold == below.box.is_bold
    if not (is_same_type and is_next_line(line, below) and letter.is_above_salutation(below)):
        return False
    last_word = line.text.split()[-1]
    if (
        below.text[0].islower()
        or last_word[-1] in "-–,&"
        or (last_word.islower() and len(last_word) <= 4)
    ):
        return True
    is_set_apart = _is_emphasised(letter, below) or letter.salutation is not None
    is_other_option = _find_document_name(line) and below.find(*DOCUMENT_NAME_KEYS)
    is_text = _has_title_form(letter, below) and not _is_field(letter, below)
    return is_second_line and is_set_apart and is_text and not is_other_option


def _join_lines(lines: Sequence[Span]) -> str:
    text = "\n".join(line.text for line in lines)
    text = re.sub(r"(?<=[a-zäöü])-\n(?=[a-zäöüéè])(?!und |oder )", "", text).replace("\n", " ")
    text = text.replace(" ", "") if _SPACED_LETTERS.fullmatch(text) else text
    return _LEADING_MARKS.sub("", remove_subject_prefixes(text), count=1)[:MAX_NAME_LENGTH]
