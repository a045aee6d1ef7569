from datetime import date
from decimal import Decimal

import pytest
from PIL import ImageDraw

from benchmarks.extraction_capture import encode_image, render_page, simulate_photo, simulate_scan
from benchmarks.extraction_samples import create_bill_pdf, render_pages
from couvert.extraction.formats.pdf import merge_pdfs
from couvert.extraction.imaging.tesseract import TesseractUnavailableError, find_data_directory
from tests.extraction.builders import create_image, read_with_ocr

LINES = [
    "Die Prämie für Ihre Krankenversicherung",
    "Veuillez agréer nos salutations distinguées",
    "La ringraziamo per la sua fiducia",
    "Thank you for your enquiry",
]
LETTER = "<br>".join(LINES)


@pytest.fixture(scope="module")
def letter_page():
    return render_page(render_pages(LETTER))


def read_lines(image):
    return read_with_ocr(encode_image(image, "JPEG")).text.splitlines()


@pytest.mark.parametrize("degrees", [0, 8, 90, 183, 268])
def test_rotated_scan_is_read_in_four_languages(letter_page, degrees):
    assert read_lines(simulate_scan(letter_page, degrees)) == LINES


def test_photo_with_shadow_is_read():
    page = render_page(render_pages(f'<p style="margin: 195mm 0 0 75mm">{LETTER}</p>'), dpi=250)

    assert read_lines(simulate_photo(page)) == LINES


def test_white_text_on_dark_bar_is_read():
    html = f'<p style="background: navy; color: white; padding: 2mm">Zahlungsfrist</p>{LETTER}'

    assert read_lines(render_page(render_pages(html))) == ["Zahlungsfrist", *LINES]


def test_screenshot_in_dark_mode_is_read(letter_page):
    assert read_lines(letter_page.point(lambda value: 240 - value * 0.85)) == LINES


def test_only_pages_without_text_layer_get_ocr(letter_page):
    pdf, _ = merge_pdfs([render_pages("Ωmega"), encode_image(letter_page, "PDF")])

    assert read_with_ocr(pdf).text.splitlines() == ["Ωmega", "", *LINES]


@pytest.mark.parametrize("size", [(1, 1), (3, 70_000), (800, 1100)])
def test_blank_image_has_no_text(size):
    assert read_with_ocr(create_image(size=size)).text == ""


def test_scan_with_covered_code_is_read_from_print():
    page = render_page(create_bill_pdf())
    ImageDraw.Draw(page).rectangle((520, 1690, 900, 1930), fill="white")

    (slip,) = read_with_ocr(encode_image(simulate_scan(page), "JPEG")).slips

    assert (slip.iban, slip.reference, slip.amount, slip.due_date, slip.confidence) == (
        "CH4431999123000889012",
        "210000000003139471430009017",
        Decimal("1949.75"),
        date(2027, 2, 8),
        0.65,
    )


def test_missing_tesseract_program_is_named(monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))

    with pytest.raises(TesseractUnavailableError, match="tesseract --list-langs"):
        find_data_directory()


def test_missing_languages_are_named(monkeypatch, tmp_path):
    (tmp_path / "eng.traineddata").touch()
    monkeypatch.setenv("TESSDATA_PREFIX", str(tmp_path))

    with pytest.raises(TesseractUnavailableError, match=r"lacks deu, fra, ita$"):
        find_data_directory()
