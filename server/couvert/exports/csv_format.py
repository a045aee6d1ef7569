"""The CSV dialect that Excel expects with Swiss regional settings."""

import codecs
import csv
import re
from collections.abc import Iterable, Iterator, Sequence
from datetime import date, datetime
from decimal import Decimal
from io import StringIO

from couvert.accounts.formats import format_date
from couvert.core.clock import ZURICH
from couvert.core.translations import Language, translate_key

_FORMULA_PREFIXES = ("=", "+", "-", "@")
_IDENTIFIER_COLUMNS = ("invoice_number", "reference")
# Excel would drop the leading zeros of such text, round it, or read a decimal number or a date.
_CONVERTED_TEXT = re.compile(
    r"0\d+|\d{12,}|\d+[.,eE]\d+|\d{1,4}[-/:]\d{1,2}|\d{1,2}[-/]\d{4}|\d{1,4}([-./]\d{1,4}){2}"
)

Cells = dict[str, str | Decimal | date | None]


def stream_table(
    columns: Sequence[str], rows: Iterable[Cells], language: Language
) -> Iterator[bytes]:
    """Yield the header and each row. A name in `columns` is also the key of its label."""
    # Excel reads UTF-8 only after a byte order mark.
    yield codecs.BOM_UTF8
    yield _encode_line(translate_label(language, f"column.{name}") for name in columns)
    for row in rows:
        yield encode_row(columns, row)


def encode_row(columns: Sequence[str], row: Cells) -> bytes:
    return _encode_line(_format_cell(name, row.get(name)) for name in columns)


def translate_label(language: Language, key: str) -> str:
    return translate_key("couvert.exports", language, key)


def _encode_line(texts: Iterable[str]) -> bytes:
    output = StringIO()
    csv.writer(output, delimiter=";").writerow(texts)
    return output.getvalue().encode()


def _format_cell(column: str, value: str | Decimal | date | None) -> str:
    """Return text on one line, after an apostrophe if Excel would evaluate or convert it."""
    if isinstance(value, Decimal):
        return f"{value:.2f}"
    if isinstance(value, datetime):
        return f"{value.astimezone(ZURICH):%d.%m.%Y %H:%M}"
    if isinstance(value, date):
        return format_date(value)
    line = " ".join((value or "").split())
    is_converted = column in _IDENTIFIER_COLUMNS and _CONVERTED_TEXT.fullmatch(line)
    return f"'{line}" if is_converted or line.startswith(_FORMULA_PREFIXES) else line
