from dataclasses import astuple, replace
from datetime import date
from io import BytesIO

import cv2
import docx
import numpy as np
import pypdfium2 as pdfium
import pytest

from benchmarks.extraction_capture import encode_image, render_page, simulate_scan
from benchmarks.extraction_samples import create_bill_pdf
from couvert.extraction.file_types import FileType
from couvert.extraction.formats.html_rendering import create_image_url
from couvert.extraction.pipeline import extract_document
from tests.extraction.builders import create_message, extract_file, read_with_ocr, save_office_file
from tests.extraction.details.builders import read_letter
from tests.extraction.details.labelled_documents import render_html

TEXT = """Bern, 6. Mai 2026

Sanierung der Kellerräume

Sehr geehrte Frau Zurflüh

Bitte räumen Sie Ihr Abteil bis 15. Juni 2026. Wir danken Ihnen für Ihr Verständnis.

Freundliche Grüsse
"""
LETTER = f"""Verwaltung Seematt AG
Seeweg 2
3011 Bern

Nora Zurflüh
Amselweg 14
3007 Bern

{TEXT}"""
EXPECTED_DETAILS = (
    "Verwaltung Seematt AG",
    "Sanierung der Kellerräume",
    date(2026, 5, 6),
    "letter",
    None,
    date(2026, 6, 15),
)
BODY_HTML = f"""<div class="window">Nora Zurflüh<br>Amselweg 14<br>3007 Bern</div>
<div class="text" style="white-space: pre-line">{TEXT * 2}</div>"""


def list_values(extraction):
    return astuple(extraction.details)[:6]


def render_text(text):
    """Return an image of `text` in 12 pt type, 160 mm wide."""
    pdf = render_html(
        f"<style>@page {{ size: 160mm 12mm }}</style><p style='font-size:12pt;margin:3mm'>{text}"
    )
    return render_page(pdf, dpi=300)


def create_text_image(text):
    url = create_image_url(encode_image(render_text(text), "PNG"))
    return f'<img src="{url}" style="width: 160mm">'


def create_text_outlines(text):
    """Return an SVG element that draws `text` as paths."""
    image = render_text(text)
    is_ink = (np.asarray(image) < 128).astype(np.uint8)
    contours, _ = cv2.findContours(is_ink, cv2.RETR_LIST, cv2.CHAIN_APPROX_SIMPLE)
    path = "".join(f"M{' '.join(map(str, contour.flat))}Z" for contour in contours)
    return f"""<svg width="160mm" height="12mm" viewBox="0 0 {image.width} {image.height}">
    <path d="{path}" fill-rule="evenodd" stroke="black"/></svg>"""


def create_pdf_with_logo(body_html=BODY_HTML):
    return render_html(
        f'<div class="head">{create_text_image("Verwaltung Seematt AG")}</div>{body_html}'
    )


def test_text_file_has_details():
    assert list_values(extract_document(LETTER.encode(), FileType.TXT)) == EXPECTED_DETAILS


def test_word_document_has_details():
    document = docx.Document()
    for line in LETTER.splitlines():
        document.add_paragraph(line)

    assert list_values(extract_file(save_office_file(document))) == EXPECTED_DETAILS


def test_mail_body_has_details():
    message = create_message(
        subject="Sanierung der Kellerräume",
        sender="Verwaltung Seematt AG <info@seematt.example>",
        body=TEXT,
    )

    assert list_values(extract_document(bytes(message), FileType.EML)) == EXPECTED_DETAILS


def test_scan_has_details():
    pdf = render_html(f'<div class="head"><h2>Verwaltung Seematt AG</h2></div>{BODY_HTML}')
    scan = encode_image(simulate_scan(render_page(pdf), 2, 1), "JPEG")

    assert list_values(read_with_ocr(scan)) == EXPECTED_DETAILS


def test_bill_is_an_invoice_from_its_creditor():
    details = extract_file(create_bill_pdf()).details

    assert (details.sender_name, details.category) == ("Sanitär Brunner AG", "invoice")


def test_bill_without_layout_names_the_rules_of_its_sender_and_category():
    slip = replace(extract_file(create_bill_pdf()).slips[0], origins={})

    origins = read_letter("Besten Dank", slips=[slip]).origins

    assert origins["senderName"].rule == "_find_creditor"
    assert origins["category"].rule == "_classify_bill"


def test_logo_image_gives_the_missing_sender():
    assert read_with_ocr(create_pdf_with_logo()).details.sender_name == "Verwaltung Seematt AG"


def test_logo_drawn_as_outlines_gives_the_missing_sender():
    logo = f'<div class="head">{create_text_outlines("Verwaltung Seematt AG")}</div>'

    details = read_with_ocr(render_html(logo + BODY_HTML)).details

    assert details.sender_name == "Verwaltung Seematt AG"


def test_rule_in_the_head_needs_no_ocr():
    assert not extract_file(render_html(f'<div class="head"><hr></div>{BODY_HTML}')).needs_ocr


def test_logo_image_is_located_on_a_rotated_page():
    document = pdfium.PdfDocument(create_pdf_with_logo())
    document[0].set_rotation(90)
    document.save(output := BytesIO())

    box = read_with_ocr(output.getvalue()).details.origins["senderName"].box

    assert astuple(box) == pytest.approx((0.94, 0.12, 0.955, 0.34), abs=0.015)


def test_logo_image_needs_no_ocr_if_the_text_names_the_sender():
    footer = '<div class="footer">Verwaltung Seematt AG, Seeweg 2, 3011 Bern</div>'

    assert not extract_file(create_pdf_with_logo(footer + BODY_HTML)).needs_ocr


def test_logo_image_outranks_a_department_in_the_text():
    pdf = create_pdf_with_logo(BODY_HTML.replace("Grüsse\n", "Grüsse\n\nEinwohnerdienste\n"))

    assert read_with_ocr(pdf).details.sender_name == "Verwaltung Seematt AG"


def test_footer_image_gives_the_missing_iban():
    footer = create_text_image("Bankverbindung: IBAN CH94 0839 1000 4711 2036 5")
    html = f"""<div class="head">Velowerk Tannrüti GmbH</div><div class="footer">{footer}</div>
    <div class="text"><h2>Rechnung</h2><p>Total CHF 318.40<p>Zahlbar bis 10.02.2027</div>"""

    assert [slip.iban for slip in read_with_ocr(render_html(html)).slips] == [
        "CH9408391000471120365"
    ]
