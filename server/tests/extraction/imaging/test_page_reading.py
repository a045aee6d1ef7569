import numpy as np
import pytest
from PIL import Image, ImageFilter

from benchmarks.extraction_capture import render_page, simulate_scan
from benchmarks.extraction_samples import render_pages
from couvert.extraction.imaging.ocr import read_image_text, read_page_image

GERMAN = "<p>Wir danken Ihnen für die Anfrage und senden Ihnen mit diesem Brief die Unterlagen.</p>"
FRENCH = "<p>Nous vous remercions de votre demande et vous envoyons le décompte des frais.</p>"
RECEIPT = """<pre style="font: 9pt monospace">  DORFLADEN FIRNBACH
14.11.2026 10:42
Vollmilch 1l      1.85
Ruchbrot 500g     2.90
Eier 6 Stk        6.80
TOTAL CHF        11.55
Bar              20.00
Vielen Dank</pre>"""


def read_scan(html):
    return read_page_image(np.asarray(simulate_scan(render_page(render_pages(html)))), []).page_text


@pytest.fixture(scope="module")
def words():
    html = (
        f'<p style="font-size: 20pt">Bestätigung</p><p><b>Wichtige Mitteilung</b></p>{GERMAN * 3}'
    )
    return {word.text: word for word in read_scan(html).words}


def test_french_page_keeps_its_accents():
    page_text = read_scan(f"{FRENCH}<p>Référence Récépissé Rhône Maraîchers</p>")

    assert page_text.text.splitlines()[-1] == "Référence Récépissé Rhône Maraîchers"


@pytest.mark.parametrize(
    ("html", "name"), [(GERMAN, "Aurélie Crèvecoeur, Genève"), (FRENCH, "Jürg Bärtschi, Zürich")]
)
def test_foreign_name_keeps_its_accents(html, name):
    assert read_scan(f"{html * 2}<p>{name}</p>").text.splitlines()[-1] == name


def test_amounts_keep_their_apostrophes():
    amounts = ["7'976.00", "4'458.15", "3'000.00"]

    lines = read_scan(GERMAN + "".join(f"<p>{amount}</p>" for amount in amounts)).text.splitlines()

    assert [line.replace("’", "'") for line in lines[1:]] == amounts


@pytest.mark.parametrize("degrees", [90, 180, 270])
def test_turned_till_receipt_is_read_upright(degrees):
    receipt = render_page(render_pages(RECEIPT), dpi=400).crop((250, 280, 1100, 1000))

    reading = read_page_image(np.asarray(simulate_scan(receipt, degrees + 1)), [])

    assert reading.page_text.text.splitlines()[0] == "DORFLADEN FIRNBACH"


def test_white_heading_on_a_tall_banner_is_read():
    style = "background: green; color: white; height: 90mm; padding: 10mm; font: bold 30pt Arial"

    assert read_scan(f'<p style="{style}">Ausverkauf</p>{GERMAN}').words[0].text == "Ausverkauf"


def test_font_size_does_not_depend_on_descenders(words):
    assert words["Mitteilung"].font_size == pytest.approx(words["danken"].font_size, rel=0.08)


def test_heading_has_its_larger_font_size(words):
    assert words["Bestätigung"].font_size / words["danken"].font_size == pytest.approx(2, rel=0.08)


def test_bold_words_are_marked(words):
    assert [words[text].is_bold for text in ("Wichtige", "Mitteilung", "danken")] == [
        True,
        True,
        False,
    ]


def test_texture_is_not_read_as_text():
    noise = Image.fromarray(np.random.default_rng(0).integers(0, 256, (400, 400), np.uint8))

    reading = read_page_image(np.asarray(noise.filter(ImageFilter.GaussianBlur(1.5))), [])

    assert reading.page_text.text == ""


def test_logo_is_read_without_a_page():
    logo = render_page(render_pages("<h2>Firnova</h2>")).crop((140, 170, 420, 280))

    assert read_image_text(np.asarray(logo)).text == "Firnova"
