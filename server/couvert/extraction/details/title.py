"""The subject of a letter, or the heading of another document. Each public function is one rule."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

from couvert.extraction.details.finding import Finding
from couvert.extraction.details.letter import WINDOW_END, WINDOW_START, Letter
from couvert.extraction.details.lines import (
    SIMILAR_SIZE_RATIO,
    find_label,
    get_size,
    get_top,
    has_amount_in_row,
    is_next_line,
    iterate_label_values,
    list_words,
)
from couvert.extraction.details.names import DOCUMENT_NAME_KEYS
from couvert.extraction.details.title_lines import (
    can_be_title,
    find_document_name,
    is_second_title_line,
    is_wrapped_title,
)
from couvert.extraction.details.title_text import compose_title
from couvert.extraction.tokens.spans import Cell, Phrase, Span

_HEADING_KEYS = ("categories.bill_titles", "categories.receipt_titles")

# Factors by which a property raises the prominence of a line, whose base is its relative size.
_BOLD_FACTOR = 1.2
_DOCUMENT_NAME_FACTOR = 1.35
_SUBJECT_POSITION_FACTOR = 1.35
_MAX_SIZE_RATIO = 2.2
_MIN_PROMINENCE = 1.15

_MAX_TITLE_TOP = 0.55
_MAX_LINE_COUNT = 3
_MIN_TABLE_ROW_COUNT = 3
# In line heights.
_MAX_SUBJECT_DISTANCE = 6
_MAX_SUBJECT_INDENT = 2


@dataclass(frozen=True)
class Title(Finding[str]):
    """`lines` are the printed lines of the title, without a label."""

    lines: tuple[Span, ...]

    def find(self, *keys: str) -> list[Phrase]:
        return [phrase for line in self.lines for phrase in line.find(*keys)]


def find_title(letter: Letter, sender_name: str | None) -> Title | None:
    """Return the result of the first rule that has one."""
    upper_cells = list(_iterate_upper_cells(letter))
    return (
        find_labelled_subject(letter, upper_cells)
        or find_prominent_line(letter, upper_cells, sender_name)
        or find_subject_below_salutation(letter)
        or find_numbered_title(letter, upper_cells)
    )


def find_labelled_subject(letter: Letter, cells: Sequence[Cell]) -> Title | None:
    """Read "Betreff: …", "Concerne : …" or "Oggetto: …", unless a heading names the document."""
    for cell in cells:
        if letter.is_emphasised(cell) and cell.find_leading(*_HEADING_KEYS):
            return None
        if label := find_label(cell, "letter.subject_labels"):
            values = iterate_label_values(label)
            subject = next((value for value in values if value is not letter.salutation), None)
            if subject and list_words(subject):
                return _create_title(letter, subject, "find_labelled_subject", label)
    return None


def find_prominent_line(
    letter: Letter, upper_cells: Sequence[Cell], sender_name: str | None
) -> Title | None:
    """Size, weight, the name of a document and the position above the salutation add up."""
    cells = [
        cell
        for cell in upper_cells
        if (
            letter.is_emphasised(cell)
            or _is_in_subject_position(letter, cell)
            or find_document_name(cell)
        )
        and can_be_title(letter, cell, sender_name)
    ]
    subject_cells = _list_subject_cells(letter, cells)
    prominences = {cell: _compute_prominence(letter, cell, subject_cells) for cell in cells}
    prominent_cells = [cell for cell in cells if prominences[cell] >= _MIN_PROMINENCE]
    rivals = [cell for cell in prominent_cells if not _is_part_of_letterhead(letter, cell)]
    if not rivals and not (letter.salutation and letter.address_blocks):
        rivals = prominent_cells
    if not rivals:
        return None
    min_prominence = SIMILAR_SIZE_RATIO * max(prominences[cell] for cell in rivals)
    cell = next(cell for cell in rivals if prominences[cell] >= min_prominence)
    if (above := cell.cell_above) and above in rivals:
        is_second_line = cell in subject_cells and is_second_title_line(letter, above, cell)
        cell = above if is_second_line or is_wrapped_title(letter, above, cell) else cell
    return _create_title(letter, cell, "find_prominent_line", find_document_name(cell))


def find_subject_below_salutation(letter: Letter) -> Title | None:
    """British letters put the subject after "Dear …"."""
    cell = _find_first_text_line(letter)
    if cell is None:
        return None
    if label := find_label(cell, "letter.subject_labels"):
        return find_labelled_subject(letter, [cell])
    if letter.is_emphasised(cell) and can_be_title(letter, cell) and not cell.text.endswith("."):
        return _create_title(letter, cell, "find_subject_below_salutation", label)
    return None


def find_numbered_title(letter: Letter, cells: Sequence[Cell]) -> Title | None:
    """Without any emphasis, as in a text file, a line such as "Rechnung Nr. 418" is the title."""
    for cell in cells:
        name = cell.find_leading(*DOCUMENT_NAME_KEYS)
        if name and cell.find("letter.number_labels") and len(cell.row) == 1:
            return _create_title(letter, cell, "find_numbered_title", name)
    return None


def _iterate_upper_cells(letter: Letter) -> Iterator[Cell]:
    """Yield the cells above the text. Below a table, only the name of a document is a title."""
    if letter.salutation:
        yield from filter(letter.is_above_salutation, letter.cells)
        return
    amount_row_count = 0
    for row in letter.first_page.rows:
        if get_top(row[0]) > _MAX_TITLE_TOP:
            return
        if amount_row_count < _MIN_TABLE_ROW_COUNT:
            yield from row
            amount_row_count += len(row) > 1 and has_amount_in_row(row[0])
        else:
            yield from (cell for cell in row if _is_document_heading(letter, cell))


def _find_first_text_line(letter: Letter) -> Cell | None:
    if letter.salutation is None:
        return None
    salutation = letter.salutation.box
    lines = (
        cell
        for cell in letter.cells
        if cell.box.center_y > salutation.bottom and cell.box.right > salutation.left
    )
    return letter.salutation.cell_below or next(lines, None)


def _is_document_heading(letter: Letter, cell: Cell) -> bool:
    name = cell.find_leading(*DOCUMENT_NAME_KEYS)
    return bool(name and (letter.is_large(cell) or name.entry.key != "categories.letter_titles"))


def _is_part_of_letterhead(letter: Letter, cell: Cell) -> bool:
    """Return whether `cell` is above an address, where a logo or a slogan is, and names no kind."""
    if letter.is_large(cell) and cell.box.is_bold and get_top(cell) >= WINDOW_START:
        return False
    addresses = [block for block in letter.address_blocks if get_top(block.lines[0]) < WINDOW_END]
    is_above_address = any(cell.box.top < block.lines[-1].box.top for block in addresses)
    return is_above_address and not (
        _is_in_subject_position(letter, cell) or find_document_name(cell)
    )


def _list_subject_cells(letter: Letter, cells: Sequence[Cell]) -> list[Cell]:
    """Return the last block of `cells` above the salutation."""
    block = [cell for cell in cells if _is_in_subject_position(letter, cell)][-1:]
    while block and (above := block[0].cell_above):
        if above not in cells or not is_next_line(above, block[0]):
            break
        block.insert(0, above)
    return block


def _is_in_subject_position(letter: Letter, cell: Cell) -> bool:
    if letter.salutation is None:
        return False
    salutation = letter.salutation.box
    is_near = salutation.top - cell.box.bottom <= _MAX_SUBJECT_DISTANCE * salutation.height
    return (
        is_near and abs(cell.box.left - salutation.left) <= _MAX_SUBJECT_INDENT * salutation.height
    )


def _compute_prominence(letter: Letter, cell: Cell, subject_cells: Sequence[Cell]) -> float:
    return (
        min(get_size(cell) / letter.body_size, _MAX_SIZE_RATIO)
        * (_BOLD_FACTOR if cell.box.is_bold else 1)
        * (_DOCUMENT_NAME_FACTOR if find_document_name(cell) else 1)
        * (_SUBJECT_POSITION_FACTOR if cell in subject_cells else 1)
    )


def _create_title(letter: Letter, first_line: Span, rule: str, phrase: Phrase | None) -> Title:
    lines, cell = [first_line], first_line.cell
    while len(lines) < _MAX_LINE_COUNT and (below := cell.cell_below):
        is_second_line = len(lines) == 1 and is_second_title_line(letter, cell, below)
        if not (is_second_line or is_wrapped_title(letter, cell, below)):
            break
        lines.append(below)
        cell = below
    box = cell.page.page_text.get_viewer_box([box for line in lines for box in line.boxes])
    origin = replace(first_line.create_origin(rule, phrase), box=box)
    return Title(compose_title(letter, lines), origin, tuple(lines))
