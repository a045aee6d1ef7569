from base64 import b64encode
from io import BytesIO

import pypdfium2
import pytest
from PIL import Image

from couvert.extraction.errors import FailureCause, UnreadableFileError
from couvert.extraction.pdf_editing import PageSelection, remove_password, split_pdf
from tests.extraction.builders import extract_file, read_fixture
from tests.factories.incoming import render_letter

THREE_PAGES = "<p style='break-after: page'>One<p style='break-after: page'>Two<p>Three"


def extract_pages(content, pages):
    return split_pdf(content, [pages])[0]


def read_pages(content):
    with pypdfium2.PdfDocument(content) as pdf:
        return [(page.get_textpage().get_text_range(), page.get_rotation()) for page in pdf]


def test_extracted_file_holds_the_selected_pages_with_their_rotation():
    content = extract_pages(render_letter(THREE_PAGES), [PageSelection(1), PageSelection(2, 90)])

    assert read_pages(content) == [("Two", 0), ("Three", 90)]


def test_rotation_adds_to_that_of_the_page():
    rotated = extract_pages(render_letter("One"), [PageSelection(0, 270)])

    assert read_pages(extract_pages(rotated, [PageSelection(0, 180)])) == [("One", 90)]


def test_extracted_page_keeps_its_form_values():
    content = extract_pages(read_fixture("pdf-filled-form.pdf"), [PageSelection(0)])

    assert "Balthasar" in extract_file(content).text


def test_copy_opens_without_the_password():
    content = remove_password(read_fixture("pdf-user-password.pdf"), "example-user")

    assert len(read_pages(content)) == 1


def test_wrong_password_is_the_failure_cause():
    with pytest.raises(UnreadableFileError) as error:
        remove_password(read_fixture("pdf-user-password.pdf"), "wrong")

    assert error.value.cause is FailureCause.PASSWORD_PROTECTED


def test_extracted_file_omits_the_images_of_other_pages():
    image = BytesIO()
    Image.effect_noise((600, 600), 60).save(image, "JPEG")
    source = f"data:image/jpeg;base64,{b64encode(image.getvalue()).decode()}"
    # WeasyPrint gives all pages one resource dictionary.
    content = render_letter(f"<p style='break-after: page'>One</p><img src='{source}'>")

    assert len(extract_pages(content, [PageSelection(0)])) < 20_000
