from concurrent.futures import ThreadPoolExecutor

from couvert.extraction.pdf_pages import read_first_pages
from tests.factories.incoming import create_blank_pdf


def test_pages_can_be_read_from_several_threads():
    content = create_blank_pdf(3)

    with ThreadPoolExecutor(8) as pool:
        results = pool.map(lambda _: read_first_pages(content, 1000), range(48))

    assert {len(page_texts) for page_texts in results} == {3}
