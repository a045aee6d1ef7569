import docx
import pytest
from docx.oxml import parse_xml
from docx.oxml.ns import nsdecls

from tests.extraction.builders import extract_file, save_office_file

DEFINITION_ID = 90


def create_document(*levels):
    """Return a document with a list definition. Each level is (format, text, start)."""
    document = docx.Document()
    level_elements = "".join(
        f'<w:lvl w:ilvl="{index}"><w:start w:val="{start}"/><w:numFmt w:val="{number_format}"/>'
        f'<w:lvlText w:val="{text}"/></w:lvl>'
        for index, (number_format, text, start) in enumerate(levels)
    )
    definition = parse_xml(
        f'<w:abstractNum {nsdecls("w")} w:abstractNumId="{DEFINITION_ID}">'
        f"{level_elements}</w:abstractNum>"
    )
    document.part.numbering_part.element.insert(0, definition)
    return document


def add_list(document):
    return document.part.numbering_part.element.add_num(DEFINITION_ID)


def add_item(document, list_id, level_index=0, style=None):
    paragraph = document.add_paragraph("Miete", style)
    properties = paragraph.paragraph_format.element.get_or_add_pPr().get_or_add_numPr()
    properties.get_or_add_ilvl().val = level_index
    properties.get_or_add_numId().val = list_id


def list_labels(document):
    lines = extract_file(save_office_file(document)).text.splitlines()
    return [line.removesuffix("Miete").strip() for line in lines]


def test_inner_level_restarts_under_each_outer_item():
    document = create_document(("decimal", "Art. %1", 1), ("decimal", "%1.%2", 1))
    list_id = add_list(document).numId
    for level_index in (0, 1, 1, 0, 1):
        add_item(document, list_id, level_index)

    assert list_labels(document) == ["Art. 1", "1.1", "1.2", "Art. 2", "2.1"]


@pytest.mark.parametrize(
    ("number_format", "start", "expected"),
    [
        ("lowerLetter", 2, "b)"),
        ("upperLetter", 28, "BB)"),
        ("upperRoman", 4, "IV)"),
        ("lowerRoman", 0, "0)"),
        ("decimalZero", 7, "07)"),
        ("bullet", 1, "•"),
    ],
)
def test_number_has_the_format_of_its_level(number_format, start, expected):
    document = create_document((number_format, "%1)", start))
    add_item(document, add_list(document).numId)

    assert list_labels(document) == [expected]


def test_numbering_of_a_style_continues_after_other_paragraphs():
    document = docx.Document()
    for style in ("List Number", "List Paragraph", "List Bullet", "List Number"):
        document.add_paragraph("Miete", style)

    assert list_labels(document) == ["1.", "", "•", "2."]


def test_paragraph_can_switch_off_the_numbering_of_its_style():
    document = docx.Document()
    add_item(document, list_id=0, style="List Number")

    assert list_labels(document) == [""]


def test_list_with_a_start_override_restarts_once():
    document = create_document(("decimal", "%1.", 1))
    first_list, second_list = add_list(document), add_list(document)
    second_list.add_lvlOverride(0).add_startOverride(1)
    for list_element in (first_list, first_list, second_list, second_list):
        add_item(document, list_element.numId)

    assert list_labels(document) == ["1.", "2.", "1.", "2."]


def test_level_that_never_restarts_continues_after_a_higher_level():
    document = create_document(("upperRoman", "%1.", 1), ("decimal", "Art. %2", 1))
    article_level = document.part.numbering_part.element[0][1]
    article_level.append(parse_xml(f'<w:lvlRestart {nsdecls("w")} w:val="0"/>'))
    list_id = add_list(document).numId
    for level_index in (0, 1, 1, 0, 1):
        add_item(document, list_id, level_index)

    assert list_labels(document) == ["I.", "Art. 1", "Art. 2", "II.", "Art. 3"]


def test_skipped_level_counts_as_started():
    document = create_document(("decimal", "%1.", 1), ("decimal", "%1.%2", 1))
    list_id = add_list(document).numId
    for level_index in (1, 0, 1):
        add_item(document, list_id, level_index)

    assert list_labels(document) == ["1.1", "2.", "2.1"]


@pytest.mark.parametrize("change", ["del", "moveFrom"])
def test_paragraph_removed_by_a_tracked_change_is_not_counted(change):
    document = create_document(("decimal", "%1.", 1))
    list_id = add_list(document).numId
    for _ in range(3):
        add_item(document, list_id)
    properties = document.paragraphs[1].paragraph_format.element.pPr
    properties.append(parse_xml(f"<w:rPr {nsdecls('w')}><w:{change}/></w:rPr>"))

    assert list_labels(document) == ["1.", "", "2."]


def test_markup_in_a_label_stays_text():
    document = create_document(("decimal", "&lt;b&gt;%1", 1))
    add_item(document, add_list(document).numId)

    assert list_labels(document) == ["<b>1"]
