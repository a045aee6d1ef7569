"""DOCX files. The rendition keeps text, lists, tables, emphasis and images, but not the layout."""

from collections.abc import Iterator
from dataclasses import dataclass
from html import escape
from itertools import islice

import docx
from docx.opc.constants import RELATIONSHIP_TYPE
from docx.opc.part import Part, XmlPart
from docx.oxml.ns import nsmap, qn
from docx.oxml.parser import parse_xml
from lxml.etree import QName, _Element

from couvert.extraction.formats.html_rendering import (
    break_long_words,
    create_image_url,
    group_blocks,
    render_sections,
)
from couvert.extraction.formats.office import open_package
from couvert.extraction.formats.parsed_file import ParsedFile
from couvert.extraction.formats.word_numbering import Numbering
from couvert.extraction.formats.word_properties import get_property, is_enabled

_EMUS_PER_POINT = 12_700
_LIST_INDENT_POINTS = 14
_ROWS_PER_BLOCK = 100
_STYLE = "<style>div { min-height: 1em; margin-bottom: 3pt; white-space: pre-wrap }</style>"
_LANDSCAPE_STYLE = "<style>@page { size: A4 landscape }</style>"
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


@dataclass(frozen=True)
class _Context:
    """`part` is the package part that holds the elements being converted."""

    part: Part
    numbering: Numbering


def parse_word_document(content: bytes) -> ParsedFile:
    """Render the DOCX `content`.

    Raises:
        UnreadableFileError: If it is encrypted or damaged.
    """
    return render_sections(_convert_sections(content))


def _convert_sections(content: bytes) -> Iterator[str]:
    with open_package(content) as stream:
        document = docx.Document(stream)
        body = document.element.body
        is_landscape = body.find("w:sectPr/w:pgSz[@w:orient='landscape']", nsmap) is not None
        style = _STYLE + (_LANDSCAPE_STYLE if is_landscape else "")
        for section in group_blocks(_convert_blocks(body, document.part)):
            yield style + break_long_words(section)


def _convert_blocks(body: _Element, main_part: Part) -> Iterator[str]:
    definition_parts = [
        *_list_related_parts(main_part, RELATIONSHIP_TYPE.NUMBERING),
        *_list_related_parts(main_part, RELATIONSHIP_TYPE.STYLES),
    ]
    definitions = [part.element for part in definition_parts if isinstance(part, XmlPart)]
    context = _Context(main_part, Numbering(definitions))
    yield from _convert_related_parts(context, RELATIONSHIP_TYPE.HEADER)
    yield from _convert_body(body, context)
    yield from _convert_related_parts(context, RELATIONSHIP_TYPE.FOOTNOTES)
    yield from _convert_related_parts(context, RELATIONSHIP_TYPE.ENDNOTES)
    yield from _convert_related_parts(context, RELATIONSHIP_TYPE.FOOTER)


def _convert_body(body: _Element, context: _Context) -> Iterator[str]:
    """A long table becomes several, since WeasyPrint holds the layout of a whole block."""
    for element in body:
        if element.tag in (qn("w:sdt"), qn("w:sdtContent")):
            yield from _convert_body(element, context)
        elif element.tag == qn("w:tbl"):
            rows = filter(None, (_convert_element(row, context) for row in element))
            while block_rows := "".join(islice(rows, _ROWS_PER_BLOCK)):
                yield _format_table(block_rows)
        else:
            yield _convert_element(element, context)


def _format_table(rows_html: str) -> str:
    return f'<table class="grid" width="100%">{rows_html}</table>'


def _list_related_parts(main_part: Part, relationship_type: str) -> list[Part]:
    return [
        relationship.target_part
        for relationship in main_part.rels.values()
        if relationship.reltype == relationship_type and not relationship.is_external
    ]


def _convert_related_parts(context: _Context, relationship_type: str) -> Iterator[str]:
    for part in _list_related_parts(context.part, relationship_type):
        root = parse_xml(part.blob)
        if root.find(".//w:t", nsmap) is not None or part.rels:
            yield _convert_children(root, _Context(part, context.numbering))


def _convert_children(element: _Element, context: _Context) -> str:
    return "".join(_convert_element(child, context) for child in element)


def _convert_element(element: _Element, context: _Context) -> str:
    if not isinstance(element.tag, str):
        return ""  # A comment or a processing instruction.
    match QName(element).localname:
        case name if name in _FIXED_HTML:
            html = _FIXED_HTML[name]
        case "t":
            html = escape(element.text or "")
        case "r":
            html = _convert_run(element, context)
        case "p":
            html = _convert_paragraph(element, context)
        case "tbl":
            html = _format_table(_convert_children(element, context))
        case "tr":
            html = f"<tr>{_convert_children(element, context)}</tr>"
        case "tc":
            column_span = escape(get_property(element, "w:tcPr/w:gridSpan") or "1")
            html = f'<td colspan="{column_span}">{_convert_children(element, context)}</td>'
        case "blip" | "imagedata":
            html = _convert_image(element, context.part)
        case _:
            html = _convert_children(element, context)
    return html


def _convert_run(run: _Element, context: _Context) -> str:
    if is_enabled(run, "w:rPr/w:vanish"):
        return ""
    html = _convert_children(run, context)
    for tag in ("b", "i", "u"):
        if is_enabled(run, f"w:rPr/w:{tag}"):
            html = f"<{tag}>{html}</{tag}>"
    half_points = get_property(run, "w:rPr/w:sz") or ""
    if half_points.isdecimal():
        html = f'<span style="font-size: {int(half_points) / 2}pt">{html}</span>'
    return html


def _convert_paragraph(paragraph: _Element, context: _Context) -> str:
    declarations = _list_paragraph_declarations(paragraph)
    label_html = ""
    if (label := context.numbering.create_label(paragraph)) and label.text:
        indent = _LIST_INDENT_POINTS * (label.level_index + 1)
        declarations.append(f"margin-left: {indent}pt; text-indent: -{_LIST_INDENT_POINTS}pt")
        label_html = f"{escape(label.text)}  "
    html = label_html + _convert_children(paragraph, context)
    return f'<div style="{"; ".join(declarations)}">{html}</div>'


def _list_paragraph_declarations(paragraph: _Element) -> list[str]:
    declarations = []
    style_id = get_property(paragraph, "w:pPr/w:pStyle") or ""
    if style_id.startswith(_HEADING_STYLE_PREFIXES):
        declarations.append("font-size: 14pt; font-weight: bold; margin-top: 8pt")
    if alignment := _ALIGNMENTS.get(get_property(paragraph, "w:pPr/w:jc") or ""):
        declarations.append(f"text-align: {alignment}")
    if paragraph.find("w:r/w:br[@w:type='page']", nsmap) is not None:
        declarations.append("break-after: page")
    return declarations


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
