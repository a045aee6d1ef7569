from datetime import date
from io import BytesIO

import pypdfium2 as pdfium
import pytest
from PIL import Image
from weasyprint import HTML, Attachment

from benchmarks.extraction_samples import create_bill_pdf, render_pages
from couvert.extraction import limits
from couvert.extraction.errors import UnreadableFileError
from couvert.extraction.formats.html_rendering import create_image_url
from couvert.extraction.formats.pdf import merge_pdfs
from couvert.extraction.formats.pdf_text_layer import is_garbled
from tests.extraction.builders import create_image, extract_file, read_fixture, read_with_ocr


def rotate_content(pdf, degrees):
    document = pdfium.PdfDocument.new()
    content = pdfium.PdfDocument(pdf).page_as_xobject(0, document).as_pageobject()
    content.transform(pdfium.PdfMatrix().translate(-298, -421).rotate(degrees).translate(421, 421))
    page = document.new_page(842, 842)
    page.insert_obj(content)
    page.gen_content()
    output = BytesIO()
    document.save(output)
    return output.getvalue()


def test_text_layer_is_read_without_ocr():
    extraction = extract_file(render_pages("Erste Seite", "", "Dritte Seite"))

    assert (extraction.text, extraction.needs_ocr) == ("Erste Seite\n\n\n\nDritte Seite", False)


def test_original_is_the_viewer_pdf():
    assert extract_file(render_pages("Brief")).viewer_pdf is None


def test_thumbnail_is_500_pixels_high():
    assert Image.open(BytesIO(extract_file(render_pages("Brief")).thumbnail)).height == 500


def test_qr_code_is_found_on_a_later_page():
    pdf, _ = merge_pdfs([render_pages("Brief"), create_bill_pdf(), render_pages("AGB")])

    assert [slip.page_index for slip in extract_file(pdf).slips] == [1]


@pytest.mark.parametrize("degrees", [90, 180, 270])
def test_due_date_is_read_from_rotated_text_layer(degrees):
    (slip,) = extract_file(rotate_content(create_bill_pdf(), degrees)).slips

    assert slip.due_date == date(2027, 2, 8)


def test_form_values_are_text():
    assert "Balthasar" in extract_file(read_fixture("pdf-filled-form.pdf")).text


def test_nul_is_removed_from_text_layer():
    text = extract_file(read_fixture("pdf-nul-in-text-layer.pdf")).text

    assert text.replace("\n", "").isprintable()


def test_owner_password_does_not_prevent_reading():
    assert extract_file(read_fixture("pdf-owner-password.pdf")).page_count == 2


def test_user_password_is_reported():
    with pytest.raises(UnreadableFileError, match="password_protected"):
        extract_file(read_fixture("pdf-user-password.pdf"))


def test_truncated_file_is_reported_as_damaged():
    with pytest.raises(UnreadableFileError, match="damaged"):
        extract_file(render_pages("Brief")[:300])


def test_pages_beyond_limit_are_counted_but_not_read(monkeypatch):
    monkeypatch.setattr(limits, "MAX_EXTRACTED_PAGES", 1)

    extraction = extract_file(render_pages("Eins", "Zwei"))

    assert (extraction.page_count, extraction.text, extraction.is_truncated) == (2, "Eins", True)


def test_scan_with_text_stamp_needs_ocr():
    scan = f'<img src="{create_image_url(create_image())}" style="width: 170mm">'
    stamp = "Eingegangen am 4. Januar 2027, digitalisiert durch das Scancenter Mittelland"

    assert extract_file(render_pages(stamp + scan)).needs_ocr


def test_garbled_text_layer_is_replaced_by_ocr():
    assert "Stromverbrauch" in read_with_ocr(read_fixture("pdf-garbage-text-layer.pdf")).text


def test_shifted_glyph_codes_are_garbled():
    assert is_garbled("5HFKQXQJ IU GLH /LHIHUXQJ YRP 'H]HPEHU ]DKOEDU LQQHUW GUHLVVLJ 7DJHQ " * 2)


def test_table_with_leaders_is_not_garbled():
    assert not is_garbled("Miete ........................ CHF 1'890.00\n" * 10)


def create_portfolio(embedded_content):
    attachment = Attachment(string=embedded_content, name="Rechnung.pdf")
    return HTML(string="Deckblatt").write_pdf(attachments=[attachment])


def test_files_of_a_portfolio_follow_its_cover():
    portfolio = create_portfolio(HTML(string="Rechnung").write_pdf())

    assert extract_file(portfolio).text.split() == ["Deckblatt", "Rechnung"]


def test_portfolio_with_a_damaged_file_keeps_its_cover():
    assert extract_file(create_portfolio(b"%PDF-1.7")).text == "Deckblatt"
