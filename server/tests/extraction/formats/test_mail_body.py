import urllib.request
from decimal import Decimal
from unittest.mock import Mock

import pypdfium2
import pytest

from benchmarks.extraction_capture import encode_image
from couvert.extraction.file_types import FileType
from couvert.extraction.formats.html_rendering import create_image_url, render_sections
from couvert.extraction.pipeline import extract_document
from tests.extraction.builders import create_html_message, create_message, create_qr_image
from tests.swiss_payments.payloads import create_payload


def extract_message(message):
    return extract_document(bytes(message), FileType.EML)


def open_viewer_page(html):
    return pypdfium2.PdfDocument(extract_message(create_html_message(html)).viewer_pdf)[0]


def test_rendition_shows_subject_sender_and_body():
    message = create_message(subject="<i>Termin</i>", body="Bis Montag")

    assert (
        extract_message(message).text == "<i>Termin</i>\nAnna Keller · anna@example.com\nBis Montag"
    )


def test_scripts_and_styles_are_not_text():
    message = create_html_message("<style>p {}</style><script>run()</script><p>Sichtbar</p>")

    assert extract_message(message).text.splitlines()[2:] == ["Sichtbar"]


def test_bill_in_html_table_is_read():
    message = create_html_message(
        "<h1>Rechnung</h1><table><tr><td>Total<td>CHF 59.90"
        "<tr><td>IBAN<td>CH93 0076 2011 6238 5295 7</table>"
    )

    assert extract_message(message).slips[0].amount == Decimal("59.90")


def test_long_url_pushes_no_column_off_the_page():
    page = open_viewer_page(f"<table><tr><td>example.com/{'a1' * 100}<td>CHF 59.90</table>")

    assert "59.90" in page.get_textpage().get_text_bounded()


def test_white_text_is_rendered_like_any_other():
    white_page = open_viewer_page('<p style="color: #fff">Total</p>')
    plain_page = open_viewer_page("<p>Total</p>")

    assert white_page.render().to_pil() == plain_page.render().to_pil()


def test_qr_code_in_data_url_is_read():
    url = create_image_url(encode_image(create_qr_image(create_payload()), "PNG"))

    (slip,) = extract_message(create_html_message(f'<img src="{url}">')).slips

    assert slip.iban == "CH4431999123000889012"


@pytest.mark.parametrize("scheme", ["file", "http", "https", "ftp"])
def test_renderer_opens_no_url(scheme, tmp_path, monkeypatch):
    open_url = Mock(side_effect=OSError)
    monkeypatch.setattr(urllib.request.OpenerDirector, "open", open_url)
    url = tmp_path.as_uri() if scheme == "file" else f"{scheme}://tracker.invalid"

    render_sections([f'<link rel="stylesheet" href="{url}/a.css"><img src="{url}/a.png">'])

    open_url.assert_not_called()
