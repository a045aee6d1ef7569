from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

from PIL import Image

from couvert.extraction.pdf_pages import render_page_thumbnail
from tests.factories.incoming import create_blank_pdf


def test_thumbnails_can_be_rendered_from_several_threads():
    content = create_blank_pdf(3)

    with ThreadPoolExecutor(8) as pool:
        images = pool.map(lambda index: render_page_thumbnail(content, index % 3, 400), range(48))

    assert {Image.open(BytesIO(image)).size for image in images} == {(283, 400)}
