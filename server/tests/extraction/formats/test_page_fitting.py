import docx
import pypdfium2
import pytest
from docx.enum.section import WD_ORIENT

from benchmarks.extraction_capture import encode_image
from couvert.extraction.file_types import FileType
from couvert.extraction.formats.html_rendering import create_image_url
from couvert.extraction.pipeline import extract_document
from tests.extraction.builders import (
    create_html_message,
    create_image,
    create_qr_image,
    create_xlsx,
    extract_file,
    save_office_file,
)
from tests.swiss_payments.payloads import create_payload

AMOUNT = "1'459.00"
ROW = f'<tr><td>Laptop<td align="right">CHF {AMOUNT}'
LINES = "Position<br>" * 120
WIDE_IMAGE_URL = create_image_url(create_image(size=(1800, 300)))
A4_SIZE = (595, 842)


def extract_html(html):
    return extract_document(bytes(create_html_message(html)), FileType.EML)


def list_visible_words(extraction):
    pages = pypdfium2.PdfDocument(extraction.viewer_pdf)
    return [word for page in pages for word in page.get_textpage().get_text_bounded().split()]


def get_page_size(extraction):
    return tuple(map(round, pypdfium2.PdfDocument(extraction.viewer_pdf)[0].get_size()))


def create_docx_table(cell_texts, orientation=WD_ORIENT.PORTRAIT):
    document = docx.Document()
    document.sections[0].orientation = orientation
    cells = document.add_table(rows=1, cols=len(cell_texts)).rows[0].cells
    for cell, text in zip(cells, cell_texts, strict=True):
        cell.text = text
    return save_office_file(document)


@pytest.mark.parametrize(
    "html",
    [
        pytest.param(f'<table width="750">{ROW}</table>', id="fixed width"),
        pytest.param(f'<table><td width="900"><table width="880">{ROW}', id="nested widths"),
        pytest.param(f"<table>{'<td nowrap>Rechnungsbetrag' * 16}<td>{AMOUNT}", id="columns"),
        pytest.param(f"<table><td><pre>Total{' ' * 300}{AMOUNT}</pre>", id="preformatted"),
        pytest.param(
            f'<table><td><img style="max-width: none" src="{WIDE_IMAGE_URL}"><td>{AMOUNT}',
            id="wide image",
        ),
        pytest.param(f'<p style="margin: -300px 0 0 -9999px">{AMOUNT}', id="negative margin"),
        pytest.param(f"{'<blockquote>' * 12}{AMOUNT}", id="nested quotations"),
        pytest.param(f'<div style="font-size: 0"><p class="total">{AMOUNT}', id="font size 0"),
        pytest.param(f'<div style="font-size: 0.0px"><p>{AMOUNT}', id="font size 0.0"),
        pytest.param(f'<p style="max-width: 0; overflow: hidden">{AMOUNT}', id="width 0"),
        pytest.param(f"<table><thead><td>{LINES}{AMOUNT}</thead><tr><td>Total", id="tall header"),
        pytest.param(f'<table align="left"><td>{LINES}{AMOUNT}</table>Danke', id="tall float"),
    ],
)
def test_html_mail_shows_the_whole_amount(html):
    assert AMOUNT in list_visible_words(extract_html(html))


@pytest.mark.parametrize("orientation", [WD_ORIENT.PORTRAIT, WD_ORIENT.LANDSCAPE])
def test_docx_table_shows_its_last_column(orientation):
    content = create_docx_table(["Nebenkostenanteil"] * 9 + [AMOUNT], orientation)

    assert AMOUNT in list_visible_words(extract_file(content))


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(create_xlsx(["W" * 60] * 24 + [AMOUNT]), id="XLSX columns"),
        pytest.param(create_xlsx(["Position\n" * 120 + AMOUNT]), id="XLSX tall cell"),
        pytest.param(f"{'x' * 500}{' ' * 300}{AMOUNT}".encode(), id="TXT long line"),
    ],
)
def test_file_shows_the_whole_amount(content):
    assert AMOUNT in list_visible_words(extract_file(content))


def test_qr_code_beyond_the_a4_edge_is_read():
    url = create_image_url(encode_image(create_qr_image(create_payload()), "PNG"))

    (slip,) = extract_html(f'<table width="1200"><td align="right"><img src="{url}">').slips

    assert slip.iban == "CH4431999123000889012"


@pytest.mark.parametrize("width", ["600", "100%", "5000", "300%"])
def test_page_stays_a4_if_the_width_fits_or_would_be_unreadable(width):
    assert get_page_size(extract_html(f'<table width="{width}">{ROW}</table>')) == A4_SIZE


def test_long_word_in_a_docx_table_does_not_widen_the_page():
    assert get_page_size(extract_file(create_docx_table(["a1" * 200, AMOUNT]))) == A4_SIZE


def test_landscape_docx_has_landscape_pages():
    content = create_docx_table([AMOUNT], WD_ORIENT.LANDSCAPE)

    assert get_page_size(extract_file(content)) == (842, 595)
