import cv2
import numpy as np
import pytest
from PIL import Image

from couvert.extraction.imaging.qr_decoding import decode_qr_codes
from couvert.extraction.imaging.qr_search import find_qr_codes
from tests.extraction.builders import create_qr_image
from tests.swiss_payments.payloads import create_payload


def create_page_pixels(*payloads):
    page = Image.new("L", (1654, 2339), "white")
    for index, payload in enumerate(payloads):
        page.paste(create_qr_image(payload, scale=7), (500, 300 + 900 * index))
    return np.asarray(page)


@pytest.mark.parametrize("quarter_turns", range(4))
def test_codes_are_ordered_as_on_the_upright_page(quarter_turns):
    page = np.rot90(create_page_pixels("first", "second"), quarter_turns).copy()

    assert [code.payload for code in find_qr_codes(page)] == ["first", "second"]


@pytest.mark.parametrize("payload", ["Sanitär", "Sanitär".encode("latin-1")])
def test_umlauts_are_decoded(payload):
    (code,) = find_qr_codes(create_page_pixels(payload))

    assert code.payload == "Sanitär"


def test_code_on_crumpled_paper_is_decoded_after_flattening():
    page = create_page_pixels(create_payload())
    y, x = np.indices(page.shape, np.float32)
    crumpled = cv2.remap(page, x + 5 * np.sin(y / 55), y + 5 * np.sin(x / 55), cv2.INTER_LINEAR)

    assert decode_qr_codes(crumpled) == []
    assert [code.payload for code in find_qr_codes(crumpled)] == [create_payload()]
