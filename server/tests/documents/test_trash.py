from datetime import timedelta

import time_machine
from sqlalchemy import text

from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.file_storage import list_file_keys
from couvert.deletion.trash import purge_expired_documents
from couvert.documents.models import DocumentStatus
from dev.fake_bank.scenarios import execute_payment
from tests.factories.accounts import get_owner_membership
from tests.factories.documents import create_document
from tests.factories.payments import (
    create_accepted_payment,
    create_bank_account,
    create_invoice,
    create_invoices,
    create_payment,
    create_slip,
)
from tests.support.documents import (
    change_documents,
    get_error,
    list_items,
    list_titles,
    upload_file,
)
from tests.support.events import capture_events
from tests.support.tasks import run_queued_tasks


def purge_after(**elapsed_time):
    with time_machine.travel(get_now() + timedelta(**elapsed_time)):
        purge_expired_documents()


def test_deleted_document_moves_to_the_trash(account, client):
    client.delete(f"/documents/{create_document(account, title='Flyer').id}")

    assert (list_titles(client, "postbox"), list_titles(client, "trash")) == ([], ["Flyer"])


def test_restored_documents_return_to_their_previous_list(account, client):
    documents = [
        create_document(account, title="New"),
        create_document(account, title="Old", status=DocumentStatus.ARCHIVED),
    ]
    body = {"documentIds": [document.id for document in documents]}
    client.post("/trash", json=body)

    client.post("/trash/restore", json=body)

    assert (list_titles(client, "postbox"), list_titles(client, "archive")) == (["New"], ["Old"])


def test_document_in_the_trash_cannot_be_changed(account, client):
    document = create_document(account)
    client.delete(f"/documents/{document.id}")

    response = change_documents(client, document, status="archived")

    assert get_error(response) == (409, "document_in_trash")


def test_scheduled_payment_blocks_the_whole_deletion(account, client):
    invoice = create_invoice(account)
    create_payment(account, invoice, create_bank_account(account))
    document_ids = [create_document(account).id, invoice.document_id]

    response = client.post("/trash", json={"documentIds": document_ids})

    assert get_error(response) == (409, "document_has_scheduled_payment")
    assert list_titles(client, "trash") == []


def test_document_stays_in_the_trash_for_30_days(account, client):
    client.delete(f"/documents/{create_document(account, title='Flyer').id}")

    purge_after(days=29, hours=23)

    assert list_titles(client, "trash") == ["Flyer"]


def test_purge_frees_the_row_the_files_and_the_storage(account, client, settings):
    document_id = upload_file(client).json["id"]
    run_queued_tasks()
    client.delete(f"/documents/{document_id}")

    purge_after(days=30)

    assert client.get(f"/documents/{document_id}").status_code == 404
    assert list(settings.storage_directory.glob("*/*")) == []
    assert account.storage_used_bytes == 0


def test_damaged_row_does_not_block_the_purge_of_others(account, client):
    damaged_id, intact_id = create_document(account).id, create_document(account).id
    client.post("/trash", json={"documentIds": [damaged_id, intact_id]})
    db.session.execute(text("UPDATE documents SET title = '' WHERE id = :id"), {"id": damaged_id})
    db.session.commit()

    purge_after(days=30)

    assert client.get(f"/documents/{intact_id}").status_code == 404


def test_purge_keeps_documents_outside_the_trash(account, client):
    create_document(account, title="Lease")

    purge_after(days=365)

    assert list_titles(client) == ["Lease"]


def test_payment_record_outlives_its_document(account, client):
    invoice = create_invoice(account)
    execute_payment(create_accepted_payment(account, invoice, create_bank_account(account)))
    client.delete(f"/documents/{invoice.document_id}")

    purge_after(days=30)

    assert list_titles(client, "trash") == []
    assert client.get("/invoices?status=paid").json["items"][0]["id"] == str(invoice.id)


def test_delete_now_removes_the_document_and_its_files(account, client):
    document = create_document(account, deleted_at=get_now())

    client.delete(f"/trash/{document.id}")

    assert (list_titles(client, "trash"), list(list_file_keys())) == ([], [])


def test_delete_now_emits_an_event_for_the_invoice_lists(account, client):
    document = create_invoice(account).document
    client.delete(f"/documents/{document.id}")

    with capture_events(get_owner_membership(account).user) as events:
        client.delete(f"/trash/{document.id}")

    assert "invoice_changed" in [event["type"] for event in events]


def test_delete_now_keeps_a_document_that_was_restored_meanwhile(account, client):
    document = create_document(account, title="Lease")

    response = client.delete(f"/trash/{document.id}")

    assert (response.status_code, list_titles(client)) == (409, ["Lease"])


def test_list_marks_a_document_whose_second_invoice_is_scheduled(account, client):
    _, second_invoice = create_invoices(create_document(account), [create_slip(), create_slip()])
    create_payment(account, second_invoice, create_bank_account(account))

    assert [item["hasScheduledPayment"] for item in list_items(client)] == [True]
