import pytest

from benchmarks.extraction_capture import encode_image
from couvert.extraction.file_types import FileType
from couvert.extraction.mail.message import SkippedAttachment, parse_message
from tests.extraction.builders import (
    create_html_message,
    create_image,
    create_message,
    create_qr_image,
)
from tests.swiss_payments.payloads import create_payload


def create_illustrated_message(size, attributes=""):
    return create_html_message(f'<img src="cid:image" {attributes}>', create_image(size=size))


def get_file_type(message):
    (file,) = parse_message(bytes(message))
    return file.file_type


@pytest.mark.parametrize(
    ("size", "attributes"),
    [
        pytest.param((600, 200), "", id="logo"),
        pytest.param((1200, 628), "", id="banner"),
        pytest.param((1000, 1000), 'width="120"', id="logo scaled by attribute"),
        pytest.param((1000, 1000), 'style="width: 120px"', id="logo scaled by style"),
    ],
)
def test_decoration_does_not_replace_the_body(size, attributes):
    assert get_file_type(create_illustrated_message(size, attributes)) == FileType.EML


@pytest.mark.parametrize(
    ("size", "attributes"),
    [
        pytest.param((900, 1200), "", id="photo"),
        pytest.param((480, 640), "", id="reduced photo"),
        pytest.param((1170, 2532), 'width="218"', id="phone screenshot"),
        pytest.param((1920, 1080), 'width="100%"', id="desktop screenshot"),
    ],
)
def test_pasted_picture_is_a_document(size, attributes):
    assert get_file_type(create_illustrated_message(size, attributes)) == FileType.PNG


def test_small_picture_with_a_qr_bill_is_a_document():
    image = encode_image(create_qr_image(create_payload()), "PNG")

    assert get_file_type(create_html_message('<img src="cid:image">', image)) == FileType.PNG


def test_illustration_is_named_if_the_body_is_not_a_document():
    message = create_illustrated_message((800, 600))
    message.add_attachment("Police", filename="Police.txt")

    assert parse_message(bytes(message))[0].skipped == (SkippedAttachment("#1", None),)


def test_illustration_is_not_named_if_the_body_shows_it():
    assert parse_message(bytes(create_illustrated_message((800, 600))))[0].skipped == ()


def test_small_attached_image_is_a_document():
    assert get_file_type(create_message({"Beleg.png": create_image()})) == FileType.PNG


def test_logo_that_outlook_detached_is_not_a_document():
    assert get_file_type(create_message({"image001.png": create_image()})) == FileType.EML
