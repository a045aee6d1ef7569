"""Uploads PDFs of several pages, and edits them."""

from uuid import uuid4

import pypdfium2

from couvert.core.task_queue import celery
from dev.letters.pdf_files import join_pdfs
from tests.factories.incoming import render_bill, render_letter
from tests.factories.payments import REGULAR_IBAN
from tests.support.documents import get_detail, list_items, upload_file
from tests.support.tasks import pop_queued_tasks, run_queued_tasks

OTHER_IBAN = "CH5604835012345678009"
LETTER_AND_BILL = join_pdfs(render_letter(), render_bill())
COVER_PAGE = render_letter(
    "<h1>Rechnung</h1><p>Aarlicht Energie AG<p>Rechnungsbetrag CHF 248.65"
    f"<p>Zahlbar bis 15.03.2027<p>IBAN {REGULAR_IBAN}"
)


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


def read_parts_in_reverse():
    for task_name, arguments in reversed(pop_queued_tasks()):
        celery.tasks[task_name](*arguments)
    run_queued_tasks()


def list_invoices(client, document_id):
    return client.get(f"/documents/{document_id}/invoices").json["items"]


def list_field_values(client, field_name):
    """Return `field_name` of each invoice, for each document of the postbox."""
    return [
        [invoice[field_name] for invoice in list_invoices(client, item["id"])]
        for item in list_items(client)
    ]


def purge_document(client, document_id):
    client.post("/trash", json={"documentIds": [document_id]})
    client.delete(f"/trash/{document_id}")
