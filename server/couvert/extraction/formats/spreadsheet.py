"""XLSX files. The rendition shows the values of each visible sheet as a table."""

import re
from collections.abc import Iterator
from contextlib import closing
from html import escape, unescape
from io import BytesIO
from itertools import islice
from zipfile import ZipFile

import openpyxl
from openpyxl.worksheet._read_only import ReadOnlyWorksheet

from couvert.extraction.formats.cell_values import format_cell, normalize_number_format
from couvert.extraction.formats.html_rendering import create_image_url, render_sections
from couvert.extraction.formats.office import open_package, rewrite_package
from couvert.extraction.formats.parsed_file import ParsedFile
from couvert.extraction.text_cleanup import clean_line

_STYLES_PART = "xl/styles.xml"
_FORMAT_CODE = re.compile(rb'(?<=formatCode=")[^"]{1,1000}(?=")')
_ROWS_PER_SECTION = 200
_COLUMNS_PER_SECTION = 25
_MAX_COLUMN_CHARACTERS = 40
_CHARACTER_WIDTH_MM = 2.2
_CELL_PADDING_MM = 8
_PAGE_MARGINS_MM = 36
_A4_WIDTH_MM = 210
_STYLE = """
table { table-layout: fixed; border-spacing: 0; margin-top: 4pt }
tr:nth-child(odd) { background: #f3f3f3 }
td { padding: 2pt 11pt 2pt 2pt; vertical-align: top; white-space: pre-line }
"""

# The text of each cell that is not empty, by column index.
_Row = dict[int, str]


def parse_spreadsheet(content: bytes) -> ParsedFile:
    """Render the XLSX `content`. A formula shows the value that was saved with it.

    Raises:
        UnreadableFileError: If it is encrypted or damaged.
    """
    return render_sections(_convert_workbook(content))


def _convert_workbook(content: bytes) -> Iterator[str]:
    with open_package(content) as stream:
        source = _normalize_number_formats(stream)
        with closing(openpyxl.load_workbook(source, read_only=True, data_only=True)) as workbook:
            for sheet in workbook:
                if isinstance(sheet, ReadOnlyWorksheet) and sheet.sheet_state == "visible":
                    yield from _convert_sheet(sheet)
        if images := "".join(_convert_images(stream)):
            yield images


def _normalize_number_formats(stream: BytesIO) -> BytesIO:
    """Rewrite the formats first: openpyxl reads `CHF 0.00` as a time, because of its H."""
    package = ZipFile(stream)
    styles = package.read(_STYLES_PART) if _STYLES_PART in package.namelist() else b""
    new_styles = _FORMAT_CODE.sub(
        lambda match: escape(normalize_number_format(unescape(match[0].decode()))).encode(), styles
    )
    if new_styles == styles:
        return stream
    return rewrite_package(
        package, lambda name: new_styles if name == _STYLES_PART else package.read(name)
    )


def _convert_sheet(sheet: ReadOnlyWorksheet) -> Iterator[str]:
    remaining_rows = _read_rows(sheet)
    is_long = False
    while rows := list(islice(remaining_rows, _ROWS_PER_SECTION)):
        is_long = is_long or len(rows) == _ROWS_PER_SECTION
        remaining_columns = iter(sorted({index for row in rows for index in row}))
        while column_indexes := list(islice(remaining_columns, _COLUMNS_PER_SECTION)):
            table = [[row.get(index, "") for index in column_indexes] for row in rows]
            yield _convert_table(sheet.title, table, is_long=is_long)


def _read_rows(sheet: ReadOnlyWorksheet) -> Iterator[_Row]:
    sheet.reset_dimensions()  # Some writers declare a range that omits cells.
    for cells in sheet.iter_rows():
        row = {
            index: format_cell(cell.value, cell.number_format or "")
            for index, cell in enumerate(cells)
            if cell.value is not None
        }
        if any(row.values()):
            yield row


def _convert_table(title: str, table: list[list[str]], *, is_long: bool) -> str:
    """Return a section whose page is as wide as `table` needs."""
    lengths = [
        min(max(map(len, column)), _MAX_COLUMN_CHARACTERS) for column in zip(*table, strict=True)
    ]
    widths = [length * _CHARACTER_WIDTH_MM + _CELL_PADDING_MM for length in lengths]
    page_width = max(_A4_WIDTH_MM, sum(widths) + _PAGE_MARGINS_MM)
    style = f"<style>@page {{ size: {page_width}mm 297mm }} {_STYLE}</style>"
    # WeasyPrint needs as long for a table cell as for a whole line of text.
    content = _format_listing(table, lengths) if is_long else _format_grid(table, widths)
    return f"{style}<small>{escape(title)}</small>{content}"


def _format_grid(table: list[list[str]], widths: list[float]) -> str:
    columns = "".join(f'<col style="width: {width}mm">' for width in widths)
    rows = ("<tr>" + "".join(f"<td>{escape(text)}</td>" for text in row) + "</tr>" for row in table)
    return f'<table style="width: {sum(widths)}mm">{columns}{"".join(rows)}</table>'


def _format_listing(table: list[list[str]], lengths: list[int]) -> str:
    lines = ("   ".join(map(str.ljust, map(clean_line, row), lengths)) for row in table)
    return "".join(f"<pre>{escape(line)}</pre>" for line in lines)


def _convert_images(stream: BytesIO) -> Iterator[str]:
    """Yield the workbook's images, one of which can be a QR code. Read-only mode omits them."""
    archive = ZipFile(stream)
    for name in archive.namelist():
        if name.startswith("xl/media/") and (url := create_image_url(archive.read(name))):
            yield f'<p><img src="{url}"></p>'
