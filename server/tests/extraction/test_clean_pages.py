from io import BytesIO

import numpy as np
import pypdfium2 as pdfium
import pytest
from PIL import Image, ImageDraw, ImageFilter

from benchmarks.extraction_capture import encode_image, render_page, simulate_photo, simulate_scan
from benchmarks.extraction_samples import create_bill_pdf, create_letter_html, render_pages
from couvert.extraction import page_recognition
from couvert.extraction.file_types import check_file
from couvert.extraction.formats.pdf import merge_pdfs
from couvert.extraction.formats.pdf_text_layer import read_text_layer
from couvert.extraction.pipeline import recognize_document
from tests.extraction.builders import extract_file

# In pixels of the letter at 200 dpi, below its text.
PICTURE_BOX = (300, 1400, 1300, 2100)


@pytest.fixture(scope="module")
def letter():
    return render_page(render_pages(create_letter_html(item_count=4)))


@pytest.fixture(scope="module")
def bill_photo():
    return simulate_photo(render_page(create_bill_pdf(), dpi=250))


@pytest.fixture(scope="module")
def bill_renditions(bill_photo):
    return create_renditions(bill_photo.rotate(90, expand=True))


def create_renditions(image, **options):
    content = image if isinstance(image, bytes) else encode_image(image, "JPEG", quality=90)
    return recognize_document(content, check_file(content), **options).renditions


def render_viewer_page(renditions):
    """Return the first page as RGB pixels, at the size of an A4 page at 200 dpi."""
    page = pdfium.PdfDocument(renditions.viewer_pdf)[0]
    return np.asarray(page.render(scale=200 / 72).to_pil().convert("RGB"))


def read_viewer_page(renditions, page_index=0):
    return read_text_layer(pdfium.PdfDocument(renditions.viewer_pdf)[page_index])


def find_word(page_text, text):
    return next(word for word in page_text.words if word.text == text)


def create_texture(size, blur_radius):
    noise = np.random.default_rng(0).integers(0, 256, (size[1], size[0], 3), np.uint8)
    return Image.fromarray(noise).filter(ImageFilter.GaussianBlur(blur_radius))


def test_sideways_photo_becomes_an_upright_a4_page(bill_renditions):
    page = pdfium.PdfDocument(bill_renditions.viewer_pdf)[0]

    assert page.get_size() == pytest.approx((595, 842), abs=1)


def test_thumbnail_shows_the_clean_page(bill_renditions):
    assert Image.open(BytesIO(bill_renditions.thumbnail)).size == pytest.approx((354, 500), abs=1)


def test_table_and_shadow_are_removed(bill_renditions):
    right_margin = render_viewer_page(bill_renditions)[:, -60:-5]

    assert np.percentile(right_margin, 1) >= 245


def test_qr_code_decodes_on_the_clean_page(bill_renditions):
    assert extract_file(bill_renditions.viewer_pdf).slips[0].iban == "CH4431999123000889012"


def test_text_layer_lies_over_the_print(bill_renditions):
    page_text = read_viewer_page(bill_renditions)

    box = page_text.get_viewer_box([find_word(page_text, "Rechnung")])

    assert (box.left, box.top, box.right) == pytest.approx((0.095, 0.215, 0.26), abs=0.012)


def test_text_layer_is_invisible(bill_renditions):
    page = pdfium.PdfDocument(bill_renditions.viewer_pdf)[0]

    text_objects = page.get_objects(filter=[pdfium.raw.FPDF_PAGEOBJ_TEXT])

    assert set(map(pdfium.raw.FPDFTextObj_GetTextRenderMode, text_objects)) == {3}


def test_text_layer_keeps_words_and_accents(bill_renditions):
    assert "Montage und Material gemäss Rapport 4100" in read_viewer_page(bill_renditions).text


def test_skewed_scan_is_straightened(letter):
    page_text = read_viewer_page(create_renditions(simulate_scan(letter, skew_degrees=4)))

    assert find_word(page_text, "85.50").top == pytest.approx(
        find_word(page_text, "4100").top, abs=1
    )


def test_sheet_that_leaves_the_picture_is_not_cut_out(bill_photo):
    renditions = create_renditions(bill_photo.crop((0, 0, 2250, 1500)))

    table = render_viewer_page(renditions)[:, :60]

    assert np.percentile(table, 10) < 150


def test_shaded_box_is_not_taken_for_the_sheet():
    html = (
        f'<div style="background: #ccc; height: 150mm">{create_letter_html()}</div><p>Fussnote</p>'
    )

    assert "Fussnote" in read_viewer_page(create_renditions(render_page(render_pages(html)))).text


@pytest.mark.parametrize("color", [(220, 60, 60), (40, 60, 160), (255, 250, 130), (170, 170, 170)])
def test_stamp_signature_highlighter_and_pencil_keep_their_colour(letter, color):
    page = letter.convert("RGB")
    ImageDraw.Draw(page).line((300, 1500, 900, 1500), fill=color, width=12)

    pixel = render_viewer_page(create_renditions(page))[1500, 600]

    assert pixel.tolist() == pytest.approx(color, abs=25)


def test_smooth_gray_photograph_survives_a_shadow(letter):
    page = letter.copy()
    page.paste(
        Image.linear_gradient("L").resize((1000, 700)).point(lambda v: 60 + v / 2), PICTURE_BOX
    )

    pixels = render_viewer_page(create_renditions(simulate_photo(page)))

    assert pixels[1450:2050, 350:1250].mean() == pytest.approx(120, abs=25)


def test_coloured_paper_keeps_its_colour(letter):
    page = Image.merge("RGB", (letter, letter, letter.point(lambda value: value * 0.6)))

    pixel = render_viewer_page(create_renditions(page))[2000, 800]

    assert pixel.tolist() == pytest.approx([255, 255, 153], abs=10)


def test_page_with_a_noisy_picture_takes_at_most_500_kb(letter):
    page = letter.convert("RGB")
    page.paste(create_texture((1500, 1300), blur_radius=0), (70, 1000))

    assert len(create_renditions(page).viewer_pdf) <= 500_000


@pytest.mark.parametrize(("page_count", "expected_bytes"), [(30, 450_000), (500, 120_000)])
def test_pages_of_a_long_document_share_one_size_limit(page_count, expected_bytes):
    assert page_recognition.get_max_image_bytes(page_count) == expected_bytes


def test_page_is_kept_if_its_clean_image_loses_the_qr_code(bill_photo, monkeypatch):
    monkeypatch.setattr(page_recognition, "_MAX_IMAGE_BYTES", 8_000)

    assert create_renditions(bill_photo) is None


@pytest.mark.parametrize("blur_radius", [2, 30])
def test_picture_that_is_not_paper_is_left_as_it_is(blur_radius):
    assert create_renditions(create_texture((900, 600), blur_radius)) is None


def test_mixed_pdf_keeps_its_text_pages_and_their_order(letter):
    scan = encode_image(letter, "PDF", resolution=200)
    pdf, _ = merge_pdfs([render_pages("Ωmega"), scan, render_pages("Σigma")])

    renditions = create_renditions(pdf)

    first_words = [read_viewer_page(renditions, index).words[0].text for index in range(3)]
    assert first_words == ["Ωmega", "Sanitär", "Σigma"]


def test_orientation_that_a_user_chose_is_kept(letter):
    renditions = create_renditions(letter.rotate(90, expand=True), keeps_orientation=True)

    assert read_viewer_page(renditions).quarter_turns == 3


def test_thumbnail_keeps_the_orientation_that_a_user_chose(letter):
    renditions = create_renditions(letter.rotate(90, expand=True), keeps_orientation=True)

    pixels = np.asarray(Image.open(BytesIO(renditions.thumbnail)))

    assert (pixels[:, :250].min() < 200, pixels[:, 250:].min() < 200) == (True, False)


def test_clean_page_is_not_cleaned_again(letter):
    assert create_renditions(create_renditions(letter).viewer_pdf) is None
