from dataclasses import astuple

import pypdfium2 as pdfium
import pytest
from weasyprint import HTML

from couvert.extraction.formats.pdf_text_layer import read_text_layer
from couvert.extraction.layout import PageText

STYLE = """<style>
@page { size: 400pt 800pt; margin: 0 }
body { margin: 0; font: 10pt/10pt monospace }
p { position: absolute; margin: 0; left: 100pt; top: 200pt; transform-origin: 0 0 }
</style>"""


def load_page(html):
    return pdfium.PdfDocument(HTML(string=STYLE + html).write_pdf())[0]


def read_box(page):
    page_text = read_text_layer(page)
    return pytest.approx(astuple(page_text.get_viewer_box(page_text.words)), abs=0.01)


def test_words_have_their_font_size():
    page = load_page("<p>klein <span style='font-size: 18pt'>gross</span></p>")

    assert [round(word.font_size) for word in read_text_layer(page).words] == [10, 18]


def test_words_have_their_weight():
    page = load_page("<p>mager <b>fett</b></p>")

    assert [word.is_bold for word in read_text_layer(page).words] == [False, True]


@pytest.mark.parametrize(
    ("rotation", "expected_box"),
    [
        (0, (0.25, 0.25, 0.4, 0.26)),
        (90, (0.74, 0.25, 0.75, 0.4)),
        (180, (0.6, 0.74, 0.75, 0.75)),
        (270, (0.25, 0.6, 0.26, 0.75)),
    ],
)
def test_box_follows_the_page_rotation(rotation, expected_box):
    page = load_page("<p>Mietobjekt</p>")
    page.set_rotation(rotation)

    assert read_box(page) == expected_box


def test_box_of_sideways_text_is_where_the_viewer_shows_it():
    page = load_page("<p style='transform: rotate(90deg)'>Mietobjekt</p>")

    assert read_box(page) == (0.225, 0.25, 0.25, 0.325)


def test_box_is_relative_to_the_crop_box():
    page = load_page("<p>Mietobjekt</p>")
    page.set_cropbox(100, 300, 300, 700)

    assert read_box(page) == (0, 0.25, 0.3, 0.275)


def test_plain_text_has_no_box():
    page_text = PageText.from_plain_text("Mietobjekt")

    assert page_text.get_viewer_box(page_text.words) is None


def test_diaeresis_printed_over_a_letter_is_an_umlaut():
    page = load_page("<p>F<span style='margin-right: -1ch'>&#xa8;</span>allig</p>")

    assert read_text_layer(page).text == "Fällig"


def test_diaeresis_listed_after_its_word_is_an_umlaut():
    page = load_page("<p>Kundigung</p><p style='margin-left: 1ch'>&#xa8;</p>")

    assert [word.text for word in read_text_layer(page).words] == ["Kündigung"]


def test_accent_used_as_an_apostrophe_is_kept():
    page = load_page("<p>l&#xb4;article</p>")

    assert read_text_layer(page).text == "l\u00b4article"
