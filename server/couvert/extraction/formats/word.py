"""DOCX files. The rendition keeps text, tables, emphasis and images, but not the page layout."""

from collections.abc import Iterator
from html import escape

import docx
from docx.opc.constants import RELATIONSHIP_TYPE
from docx.opc.part import Part
from docx.oxml.ns import nsmap, qn
from docx.oxml.parser import parse_xml
from lxml.etree import QName, _Element

from couvert.extraction.formats.html_rendering import (
    create_image_url,
    group_blocks,
    render_sections,
)
from couvert.extraction.formats.office import open_package
from couvert.extraction.formats.parsed_file import ParsedFile

_EMUS_PER_POINT = 12_700
_STYLE = "<style>div { min-height: 1em; margin-bottom: 3pt; white-space: pre-wrap }</style>"
_HEADING_STYLE_PREFIXES = ("Title", "Titel", "Titre", "Titolo", "Heading", "berschrift")
_ALIGNMENTS = {"center": "center", "right": "right", "end": "right"}

# `Fallback` repeats the content of its sibling `Choice`; `del` and `moveFrom` are tracked changes.
_FIXED_HTML = {
    "tab": "  \t",
    "ptab": "  \t",
    "br": "<br>",
    "cr": "<br>",
    "noBreakHyphen": "-",
    "pPr": "",
    "Fallback": "",
    "del": "",
    "moveFrom": "",
}


def parse_word_document(content: bytes) -> ParsedFile:
    """Render the DOCX `content`.

    Raises:
        UnreadableFileError: If it is encrypted or damaged.
    """
    return render_sections(_STYLE + section for section in group_blocks(_convert_blocks(content)))


def _convert_blocks(content: bytes) -> Iterator[str]:
    with open_package(content) as stream:
        document = docx.Document(stream)
        yield from _convert_related_parts(document.part, RELATIONSHIP_TYPE.HEADER)
        for element in document.element.body:
            yield _convert_element(element, document.part)
        yield from _convert_related_parts(document.part, RELATIONSHIP_TYPE.FOOTNOTES)
        yield from _convert_related_parts(document.part, RELATIONSHIP_TYPE.ENDNOTES)
        yield from _convert_related_parts(document.part, RELATIONSHIP_TYPE.FOOTER)


def _convert_related_parts(main_part: Part, relationship_type: str) -> Iterator[str]:
    for relationship in main_part.rels.values():
        if relationship.reltype == relationship_type and not relationship.is_external:
            part = relationship.target_part
            root = parse_xml(part.blob)
            if root.find(".//w:t", nsmap) is not None or part.rels:
                yield _convert_children(root, part)


def _convert_children(element: _Element, part: Part) -> str:
    return "".join(_convert_element(child, part) for child in element)


def _convert_element(element: _Element, part: Part) -> str:
    if not isinstance(element.tag, str):
        return ""  # A comment or a processing instruction.
    match QName(element).localname:
        case name if name in _FIXED_HTML:
            html = _FIXED_HTML[name]
        case "t":
            html = escape(element.text or "")
        case "r":
            html = _convert_run(element, part)
        case "p":
            style = _get_paragraph_style(element)
            html = f'<div style="{style}">{_convert_children(element, part)}</div>'
        case "tbl":
            html = f'<table class="grid" width="100%">{_convert_children(element, part)}</table>'
        case "tr":
            html = f"<tr>{_convert_children(element, part)}</tr>"
        case "tc":
            column_span = escape(_get_property(element, "w:tcPr/w:gridSpan") or "1")
            html = f'<td colspan="{column_span}">{_convert_children(element, part)}</td>'
        case "blip" | "imagedata":
            html = _convert_image(element, part)
        case _:
            html = _convert_children(element, part)
    return html


def _convert_run(run: _Element, part: Part) -> str:
    if _is_enabled(run, "w:rPr/w:vanish"):
        return ""
    html = _convert_children(run, part)
    for tag in ("b", "i", "u"):
        if _is_enabled(run, f"w:rPr/w:{tag}"):
            html = f"<{tag}>{html}</{tag}>"
    half_points = _get_property(run, "w:rPr/w:sz") or ""
    if half_points.isdecimal():
        html = f'<span style="font-size: {int(half_points) / 2}pt">{html}</span>'
    return html


def _get_paragraph_style(paragraph: _Element) -> str:
    declarations = []
    style_id = _get_property(paragraph, "w:pPr/w:pStyle") or ""
    if style_id.startswith(_HEADING_STYLE_PREFIXES):
        declarations.append("font-size: 14pt; font-weight: bold; margin-top: 8pt")
    if style_id.startswith("List") or _is_enabled(paragraph, "w:pPr/w:numPr/w:numId"):
        declarations.append("display: list-item; margin-left: 14pt")
    if alignment := _ALIGNMENTS.get(_get_property(paragraph, "w:pPr/w:jc") or ""):
        declarations.append(f"text-align: {alignment}")
    if paragraph.find("w:r/w:br[@w:type='page']", nsmap) is not None:
        declarations.append("break-after: page")
    return "; ".join(declarations)


def _convert_image(image: _Element, part: Part) -> str:
    relationship = part.rels.get(image.get(qn("r:embed")) or image.get(qn("r:id")) or "")
    if relationship is None or relationship.is_external:
        return ""
    url = create_image_url(relationship.target_part.blob)
    if url is None:
        return ""
    drawing = next(image.iterancestors(qn("w:drawing")), image)
    extent = drawing.find("*/wp:extent", nsmap)
    width = "auto" if extent is None else f"{int(extent.get('cx', '0')) / _EMUS_PER_POINT}pt"
    return f'<img src="{url}" style="width: {width}">'


def _get_property(element: _Element, path: str) -> str | None:
    """Return the value of the property at `path`: "" if it has none, None if it is absent."""
    property_element = element.find(path, nsmap)
    return None if property_element is None else property_element.get(qn("w:val"), "")


def _is_enabled(element: _Element, path: str) -> bool:
    return _get_property(element, path) not in (None, "0", "false", "off", "none")
