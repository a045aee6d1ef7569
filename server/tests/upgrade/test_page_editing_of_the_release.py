from hashlib import sha256

from sqlalchemy import select

from couvert.core.database import db
from couvert.documents.models import DocumentEvent
from tests.pages.helpers import edit_and_read, list_invoices
from tests.support.documents import get_detail


def rotate_pages(client, document_id):
    edit_and_read(
        client, document_id, rotations=[180] * get_detail(client, document_id)["pageCount"]
    )


def test_payment_entry_is_linked_to_its_invoice(release):
    statement = select(DocumentEvent.kind).filter_by(invoice_id=release.invoices["paid"])

    assert db.session.scalars(statement).all() == ["paid"]


def test_rotation_keeps_the_one_edited_invoice(release):
    client, document_id = release.create_client("reto", "business"), release.documents["edited"]

    rotate_pages(client, document_id)

    invoice_ids = [invoice["id"] for invoice in list_invoices(client, document_id)]
    assert invoice_ids == [release.invoices["edited"]]


def test_rotation_keeps_the_original(release):
    client, document_id = release.create_client(), release.documents["paid"]

    rotate_pages(client, document_id)

    original = client.get(f"/documents/{document_id}/original").data
    assert sha256(original).hexdigest() == release.file_digests["paid"]
