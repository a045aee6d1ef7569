from io import BytesIO

import pytest
from PIL import ExifTags, Image

from benchmarks.extraction_capture import encode_image
from couvert.extraction.errors import UnreadableFileError
from couvert.extraction.formats import large_images
from couvert.extraction.formats.image import decode_frame
from tests.extraction.builders import create_image, create_qr_image, extract_file
from tests.swiss_payments.payloads import create_payload

CODE = create_qr_image(create_payload())


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [
        ("JPEG", "RGB"),
        ("JPEG", "CMYK"),
        ("PNG", "P"),
        ("PNG", "LA"),
        ("HEIF", "RGB"),
        ("TIFF", "1"),
    ],
)
def test_slip_is_found_before_ocr(image_format, mode):
    extraction = extract_file(encode_image(CODE.convert(mode), image_format))

    assert (extraction.slips[0].iban, extraction.needs_ocr) == ("CH4431999123000889012", True)


def test_viewer_pdf_shows_each_tiff_page():
    blank_page = Image.new("1", (300, 400), 1)
    tiff = encode_image(blank_page, "TIFF", save_all=True, append_images=[CODE, blank_page])

    rendition = extract_file(extract_file(tiff).viewer_pdf)

    assert (rendition.page_count, rendition.slips[0].page_index) == (3, 1)


def test_second_picture_of_jpeg_is_not_a_page():
    content = encode_image(CODE, "MPO", save_all=True, append_images=[CODE.copy()])

    assert extract_file(content).page_count == 1


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "TIFF"])
def test_thumbnail_follows_exif_orientation(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = encode_image(Image.new("RGB", (400, 300)), image_format, exif=exif)

    assert Image.open(BytesIO(extract_file(content).thumbnail)).size == (300, 400)


def test_fax_with_unequal_resolutions_keeps_its_proportions():
    content = encode_image(Image.new("1", (200, 150)), "TIFF", dpi=(200, 100))

    assert Image.open(BytesIO(extract_file(content).thumbnail)).size == (200, 300)


def test_transparent_pixel_becomes_white():
    assert decode_frame(Image.new("RGBA", (1, 1), (0, 0, 0, 0))).getpixel((0, 0)) == (255, 255, 255)


def test_16_bit_sample_is_scaled():
    assert decode_frame(Image.new("I;16", (1, 1), 25_700)).getpixel((0, 0)) == 100


def test_large_image_is_reduced_to_a4_at_300_dpi():
    assert decode_frame(Image.new("1", (4962, 7016))).size == (2481, 3508)


def test_truncated_image_is_reported_as_damaged():
    with pytest.raises(UnreadableFileError, match="damaged"):
        extract_file(create_image("JPEG", (600, 800))[:1000])


@pytest.fixture
def small_decoding_limit(monkeypatch):
    monkeypatch.setattr(large_images, "MAX_DECODED_PIXELS", 100)


@pytest.mark.usefixtures("small_decoding_limit")
@pytest.mark.parametrize(
    ("image_format", "mode"), [("PNG", "P"), ("PNG", "LA"), ("TIFF", "1"), ("TIFF", "CMYK")]
)
def test_slip_is_found_in_a_large_image(image_format, mode):
    extraction = extract_file(encode_image(CODE.convert(mode), image_format))

    assert extraction.slips[0].iban == "CH4431999123000889012"


@pytest.mark.usefixtures("small_decoding_limit")
def test_slip_is_found_on_the_second_page_of_a_large_tiff():
    blank_page = Image.new("L", CODE.size, "white")

    extraction = extract_file(
        encode_image(blank_page, "TIFF", save_all=True, append_images=[CODE.copy()])
    )

    assert extraction.slips[0].page_index == 1


@pytest.mark.usefixtures("small_decoding_limit")
def test_truncated_large_image_is_damaged():
    content = encode_image(Image.effect_noise((400, 400), 50), "PNG")

    with pytest.raises(UnreadableFileError):
        extract_file(content[: len(content) // 2])
