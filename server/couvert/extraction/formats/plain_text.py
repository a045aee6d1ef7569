"""TXT files."""

import re
from collections.abc import Iterator
from html import escape
from itertools import islice

from couvert.extraction.formats.html_rendering import render_sections
from couvert.extraction.formats.parsed_file import ParsedFile
from couvert.extraction.text_cleanup import clean_text, decode_text

# 91 characters fill a line. Lines are wrapped here, so that a section is whole pages.
_LINE = re.compile(r"(?!\Z)(?:[^\r\n]{0,91}+(?:\r\n?|\n|\Z)|[^\r\n]{1,91} |[^\r\n]{91})")
_TERMINAL_COLOR_CODE = re.compile(r"\x1b\[[0-9;]*m")
_LINES_PER_SECTION = 122  # Two full pages.


def parse_plain_text(content: bytes) -> ParsedFile:
    """Render the text file `content`."""
    text = _TERMINAL_COLOR_CODE.sub("", decode_text(content))
    return render_sections(convert_text_to_sections(text))


def convert_text_to_sections(text: str) -> Iterator[str]:
    """Yield HTML sections that show `text` with its line breaks and column alignment."""
    lines = (clean_text(match[0]) for match in _LINE.finditer(text.rstrip().expandtabs()))
    while section_lines := list(islice(lines, _LINES_PER_SECTION)):
        yield "".join(f"<pre>{escape(line) or ' '}</pre>" for line in section_lines)
