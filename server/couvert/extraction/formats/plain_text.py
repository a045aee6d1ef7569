"""TXT files."""

import re
from collections.abc import Iterator
from html import escape
from itertools import islice

from couvert.extraction.formats.html_rendering import render_sections
from couvert.extraction.formats.parsed_file import ParsedFile
from couvert.extraction.text_cleanup import clean_text, decode_text

# WeasyPrint's time is quadratic in the length of a line, so a very long one is split at a space.
_LINE = re.compile(
    r"(?!\Z)(?:[^\r\n]{0,2000}+(?:\r\n?|\n|\Z)|[^\r\n]{1,2000} |[^\r\n]{2000})",
)
_TERMINAL_COLOR_CODE = re.compile(r"\x1b\[[0-9;]*m")
_LINES_PER_SECTION = 610  # Ten full pages.


def parse_plain_text(content: bytes) -> ParsedFile:
    """Render the text file `content`."""
    text = _TERMINAL_COLOR_CODE.sub("", decode_text(content))
    return render_sections(convert_text_to_sections(text))


def convert_text_to_sections(text: str) -> Iterator[str]:
    """Yield HTML sections that show `text` with its line breaks and column alignment."""
    lines = (clean_text(match[0]).expandtabs() for match in _LINE.finditer(text.rstrip()))
    while section_lines := list(islice(lines, _LINES_PER_SECTION)):
        yield "".join(f"<pre>{escape(line) or ' '}</pre>" for line in section_lines)
