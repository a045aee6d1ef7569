"""Renders the formats that have no pages of their own, through WeasyPrint."""

import base64
import logging
import re
from collections.abc import Iterable, Iterator
from io import BytesIO

from weasyprint import CSS, HTML
from weasyprint.urls import URLFetcher

from couvert.extraction.errors import FailureCause, UnreadableFileError
from couvert.extraction.file_types import EMBEDDED_IMAGE_FORMATS, IMAGE_DECODE_ERRORS, open_image
from couvert.extraction.formats.image import decode_frame
from couvert.extraction.formats.large_images import shrink_large_frame
from couvert.extraction.formats.page_fitting import fit_pages_to_content
from couvert.extraction.formats.parsed_file import ParsedFile
from couvert.extraction.formats.pdf import parse_pdfs
from couvert.extraction.yield_points import add_yield_points

# WeasyPrint's messages quote the URLs and styles of the document, which must stay out of logs.
logging.getLogger("weasyprint").propagate = False
logging.getLogger("fontTools").setLevel(logging.ERROR)

# WeasyPrint raises these for infinite lengths and for very deep nesting.
_LAYOUT_ERRORS = (ArithmeticError, AssertionError, RecursionError, TypeError, ValueError)
_SECTION_LENGTH = 60_000
_TAG_OR_LONG_WORD = re.compile(r'<(?:"[^"]*"|[^">])*+>|(?P<word>(?:&#?\w+;|[^\s<&]){40})')
_STYLESHEET = """
@page { size: A4; margin: 18mm }
body { margin: 0; font: 10pt/1.35 Helvetica, Arial, sans-serif; overflow-wrap: break-word }
pre { margin: 0; font: 9pt/12pt monospace; white-space: pre-wrap }
img { max-width: 100%; max-height: 250mm }
table { max-width: 100% }
table.grid { border-collapse: collapse; margin: 6pt 0 }
table.grid td { border: 0.5pt solid #ccc; padding: 2pt 7pt; vertical-align: top }
"""


def render_sections(sections: Iterable[str]) -> ParsedFile:
    """Render HTML `sections`, each from a new page, until `MAX_EXTRACTED_PAGES` is reached.

    WeasyPrint holds the layout of one section in memory. It loads `data:` URLs only.

    Raises:
        UnreadableFileError: If a section cannot be laid out.
    """
    return parse_pdfs(_render_pdfs(add_yield_points(sections)), is_rendition=True)


def group_blocks(blocks: Iterable[str]) -> Iterator[str]:
    """Join HTML `blocks` into sections of about 20 pages. Image data does not count."""
    section: list[str] = []
    section_length = 0
    for block in blocks:
        section.append(block)
        section_length += sum(
            len(part) for part in block.split('"') if not part.startswith("data:")
        )
        if section_length >= _SECTION_LENGTH:
            yield "".join(section)
            section, section_length = [], 0
    if section:
        yield "".join(section)


def break_long_words(html: str) -> str:
    """Insert zero-width spaces, so that a long URL in a table cell does not widen the page."""
    return _TAG_OR_LONG_WORD.sub(lambda match: match[0] + ("\u200b" if match["word"] else ""), html)


def create_image_url(content: bytes) -> str | None:
    """Return a `data:` URL of `content` at a bounded size, or None unless it is a raster image."""
    output = BytesIO()
    try:
        image = open_image(content, EMBEDDED_IMAGE_FORMATS)
        output_format = "jpeg" if image.format in ("JPEG", "MPO", "HEIF") else "png"
        decode_frame(shrink_large_frame(image, content)).save(
            output, output_format, quality=85, compress_level=1
        )
    except IMAGE_DECODE_ERRORS:
        return None
    return f"data:image/{output_format};base64,{base64.b64encode(output.getvalue()).decode()}"


def _render_pdfs(sections: Iterator[str]) -> Iterator[bytes]:
    yield _render_pdf(next(sections, ""))  # An empty file still has one page.
    yield from map(_render_pdf, sections)


def _render_pdf(section: str) -> bytes:
    try:
        document = HTML(string=section, url_fetcher=URLFetcher(allowed_protocols={"data"}))
        stylesheets = [CSS(string=_STYLESHEET)]
        pdf = document.write_pdf(stylesheets=stylesheets, presentational_hints=True)
    except _LAYOUT_ERRORS as error:
        raise UnreadableFileError(FailureCause.DAMAGED) from error
    return fit_pages_to_content(pdf)
