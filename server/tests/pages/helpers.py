"""Uploads PDFs of several pages, and edits them."""

from uuid import uuid4

import pypdfium2

from tests.support.documents import get_detail, list_items, upload_file
from tests.support.tasks import run_queued_tasks


def upload_and_read(client, content, name="Scan 0001.pdf"):
    document_id = upload_file(client, content, name).json["id"]
    run_queued_tasks()
    return document_id


def build_page_edit(client, document_id, **body):
    detail = get_detail(client, document_id)
    return {
        "clientId": uuid4(),
        "renditionVersion": detail["renditionVersion"],
        "rotations": [0] * detail["pageCount"],
    } | body


def post_page_edit(client, document_id, body):
    return client.post(f"/documents/{document_id}/page-edits", json=body)


def edit_and_read(client, document_id, **body):
    """Apply the edit, run the extractions, and return the ids of the postbox in its order."""
    response = post_page_edit(client, document_id, build_page_edit(client, document_id, **body))
    assert response.status_code == 204
    run_queued_tasks()
    return [item["id"] for item in list_items(client)]


def download_pages(client, document_id, rendition="file"):
    """Return the text and the rotation of each page."""
    content = client.get(f"/documents/{document_id}/{rendition}").data
    with pypdfium2.PdfDocument(content) as pdf:
        return [(page.get_textpage().get_text_range(), page.get_rotation()) for page in pdf]
