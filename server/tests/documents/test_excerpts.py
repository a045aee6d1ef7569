from io import BytesIO

import pypdfium2
import pytest
from PIL import Image
from weasyprint import HTML

from tests.support.documents import upload_file
from tests.support.tasks import run_queued_tasks

# On the second page, a blue bar is the value and a red bar is its label.
PAGES = """<style>@page { size: 500pt 800pt; margin: 0 } div { position: absolute; top: 400pt }
</style><p style="break-after: page">The first page</p><p>The second page</p>
<div style="left: 260pt; width: 30pt; height: 12pt; background: #f00"></div>
<div style="left: 300pt; width: 50pt; height: 12pt; background: #00f"></div>"""
VALUE = {"pageNumber": 2, "left": 0.6, "top": 0.5, "right": 0.7, "bottom": 0.515}
CENTER_Y = 87


def upload_pdf(client, pdf):
    document_id = upload_file(client, pdf, "bill.pdf").json["id"]
    run_queued_tasks()
    return document_id


def get_excerpt(client, document_id, **query):
    return client.get(f"/documents/{document_id}/excerpt", query_string=VALUE | query)


def get_color(response, x):
    """Return the colour at `x` on the centre line, without the noise of JPEG."""
    pixel = Image.open(BytesIO(response.data)).getpixel((x, CENTER_Y))
    return tuple(round(level / 85) for level in pixel)


@pytest.fixture
def document_id(client):
    return upload_pdf(client, HTML(string=PAGES).write_pdf())


def test_excerpt_starts_with_the_label_and_shows_the_value(client, document_id):
    response = get_excerpt(client, document_id)

    assert (get_color(response, 40), get_color(response, 300)) == ((3, 0, 0), (0, 0, 2))


def test_value_is_highlighted(client, document_id):
    response = get_excerpt(client, document_id, left=0.1, right=0.2)

    assert (get_color(response, 100), get_color(response, 600)) == ((3, 3, 2), (3, 3, 3))


def test_box_refers_to_the_page_as_the_viewer_rotates_it(client):
    output = BytesIO()
    with pypdfium2.PdfDocument(HTML(string=PAGES).write_pdf()) as pdf:
        pdf[1].set_rotation(180)
        pdf.save(output)
    document_id = upload_pdf(client, output.getvalue())

    response = get_excerpt(client, document_id, left=0.3, right=0.4, top=0.485, bottom=0.5)

    assert get_color(response, 100) == (0, 0, 2)


@pytest.mark.parametrize("edges", [(0, 0, 1, 1), (1, 1, 1, 1), (0, 0, 0, 1)])
def test_any_box_gives_an_image_of_the_same_size(client, document_id, edges):
    box = dict(zip(("left", "top", "right", "bottom"), edges, strict=True))

    response = get_excerpt(client, document_id, **box)

    assert Image.open(BytesIO(response.data)).size == (780, 174)


def test_missing_page_is_not_found(client, document_id):
    assert get_excerpt(client, document_id, pageNumber=3).status_code == 404


@pytest.mark.parametrize("query", [{"left": 0.8}, {"top": -1}, {"right": "nan"}])
def test_invalid_box_is_refused(client, document_id, query):
    assert get_excerpt(client, document_id, **query).status_code == 422
