"""Pairs labels with their values: in one cell, side by side, or one above the other."""

from collections.abc import Iterator

from couvert.extraction.tokens.spans import Cell, Span

# In line heights.
_MAX_ROW_GAP = 2


def iterate_value_spans(label: Span) -> Iterator[Span]:
    """Yield where the value of `label` can be: after it, in the next cell, in the cell below."""
    yield label.after
    cell = label.page.get_cell(label.end - 1)
    yield from cell.right_cells[:1]
    if below := _find_in_adjacent_row(cell, cell.cell_below, direction=1):
        yield below


def find_heading(cell: Cell) -> Cell | None:
    """Return the cell above `cell`, or the one with its index in a row of unaligned headings."""
    return _find_in_adjacent_row(cell, cell.cell_above, direction=-1)


def _find_in_adjacent_row(cell: Cell, aligned: Cell | None, direction: int) -> Cell | None:
    rows, row_index = cell.page.rows, cell.page.row_indexes[cell.box]
    if not 0 <= row_index + direction < len(rows):
        return aligned
    row, other_row = rows[row_index], rows[row_index + direction]
    if len(row) == 1 or len(other_row) != len(row):
        return aligned
    other = other_row[row.index(cell)]
    gap = abs(other.box.center_y - cell.box.center_y) - cell.box.height
    return other if gap <= _MAX_ROW_GAP * cell.box.height else aligned
