import re
from datetime import date
from decimal import Decimal
from io import BytesIO
from zipfile import ZipFile

import docx
import openpyxl
import pytest
from docx.oxml import OxmlElement

from benchmarks.extraction_capture import encode_image
from couvert.extraction.errors import UnreadableFileError
from couvert.extraction.file_types import COMPOUND_FILE_SIGNATURE
from tests.extraction.builders import (
    create_docx,
    create_qr_image,
    create_xlsx,
    create_zip,
    extract_file,
    save_office_file,
)
from tests.swiss_payments.payloads import create_payload

CODE_PNG = encode_image(create_qr_image(create_payload()), "PNG")


def replace_in_parts(content, pattern, replacement):
    package = ZipFile(BytesIO(content))
    return create_zip(
        {name: re.sub(pattern, replacement, package.read(name)) for name in package.namelist()}
    )


@pytest.mark.parametrize(
    "content", [create_docx("Miete"), create_xlsx(["Miete"])], ids=["DOCX", "XLSX"]
)
def test_strict_open_xml_is_read(content):
    namespace = rb"schemas\.openxmlformats\.org/(officeDocument|\w+ml)/2006/"

    strict_content = replace_in_parts(content, namespace, rb"purl.oclc.org/ooxml/\1/")

    assert "Miete" in extract_file(strict_content).text


def test_macro_enabled_document_is_read():
    content = replace_in_parts(
        create_docx("Miete"),
        rb"openxmlformats-officedocument\.wordprocessingml\.document\.main",
        b"ms-word.document.macroEnabled.main",
    )

    assert extract_file(content).text == "Miete"


def test_docx_text_includes_header_table_and_footer():
    document = docx.Document()
    document.sections[0].header.add_paragraph("Kopfzeile")
    document.add_paragraph("Absatz")
    document.add_table(rows=1, cols=1).cell(0, 0).text = "Zelle"
    document.sections[0].footer.add_paragraph("Fusszeile")

    text = extract_file(save_office_file(document)).text

    assert text.split() == ["Kopfzeile", "Absatz", "Zelle", "Fusszeile"]


@pytest.mark.parametrize(("tag", "expected"), [("w:ins", "Zusatz"), ("w:del", "")])
def test_docx_tracked_change_is_applied(tag, expected):
    document = docx.Document()
    run_element = document.add_paragraph().add_run("Zusatz").element
    change = OxmlElement(tag)
    run_element.addprevious(change)
    change.append(run_element)

    assert extract_file(save_office_file(document)).text == expected


def test_qr_code_in_docx_is_read():
    document = docx.Document()
    document.add_picture(BytesIO(CODE_PNG), width=docx.shared.Mm(50))

    assert extract_file(save_office_file(document)).slips[0].amount == Decimal("1949.75")


def test_qr_code_in_xlsx_is_read():
    workbook = openpyxl.Workbook()
    workbook.active.add_image(openpyxl.drawing.image.Image(BytesIO(CODE_PNG)))

    assert extract_file(save_office_file(workbook)).slips[0].amount == Decimal("1949.75")


def test_markup_in_docx_stays_text():
    assert extract_file(create_docx("<b>A &amp; B</b>")).text == "<b>A &amp; B</b>"


def test_markup_in_xlsx_stays_text():
    assert extract_file(create_xlsx(["<b>A &amp; B</b>"])).text == "Sheet\n<b>A &amp; B</b>"


def test_each_visible_sheet_is_a_page():
    workbook = openpyxl.Workbook()
    for title in ("Januar", "Februar", "Intern"):
        workbook.create_sheet(title).append(["Miete"])
    workbook["Intern"].sheet_state = "hidden"

    assert extract_file(save_office_file(workbook)).text == "Januar\nMiete\n\nFebruar\nMiete"


def test_wide_sheet_keeps_every_column():
    headings = [f"Kostenstelle{index}" for index in range(60)]

    assert set(headings) <= set(extract_file(create_xlsx(headings)).text.split())


def test_long_sheet_keeps_every_row():
    content = create_xlsx(*(["Miete", "<A>"] for _ in range(250)))

    assert " ".join(extract_file(content).text.split()).count("Miete <A>") == 250


def test_bill_in_xlsx_is_read():
    content = create_xlsx(
        ["Rechnung"],
        ["Total CHF", 1200.5],
        ["Zahlbar bis", date(2027, 2, 3)],
        ["IBAN", "CH93 0076 2011 6238 5295 7"],
    )

    (slip,) = extract_file(content).slips

    assert (slip.amount, slip.due_date) == (Decimal("1200.50"), date(2027, 2, 3))


@pytest.mark.parametrize("main_part", ["word/document.xml", "xl/workbook.xml"])
def test_incomplete_package_is_reported_as_damaged(main_part):
    with pytest.raises(UnreadableFileError, match="damaged"):
        extract_file(create_zip({main_part: "<"}))


def test_encrypted_package_is_reported():
    with pytest.raises(UnreadableFileError, match="password_protected"):
        extract_file(COMPOUND_FILE_SIGNATURE + "EncryptedPackage".encode("utf-16-le"))


def test_long_word_table_keeps_every_row():
    document = docx.Document()
    for number, cell in enumerate(document.add_table(250, 1).columns[0].cells):
        cell.text = f"Zeile{number}"

    words = extract_file(save_office_file(document)).text.split()

    assert words == [f"Zeile{number}" for number in range(250)]
