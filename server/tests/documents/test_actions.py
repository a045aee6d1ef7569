import pytest

from couvert.documents.models import DocumentStatus
from tests.factories.accounts import create_account
from tests.factories.documents import create_document, create_tag
from tests.factories.payments import create_invoice
from tests.support.documents import (
    change_documents,
    get_detail,
    get_error,
    list_items,
    list_titles,
    upload_file,
)


def test_processed_document_stays_in_the_postbox(account, client):
    change_documents(client, create_document(account), status="processed")

    assert [item["status"] for item in list_items(client)] == ["processed"]


def test_archiving_moves_the_document_to_the_archive_with_its_tags(account, client):
    tag_ids = [create_tag(account, "Tax 2025").id, create_tag(account, "Insurance").id]

    change_documents(client, create_document(account), status="archived", addTagIds=tag_ids)

    [item] = list_items(client, "archive")
    assert [tag["name"] for tag in item["tags"]] == ["Tax 2025", "Insurance"]
    assert list_items(client, "postbox") == []


def test_order_of_archiving_does_not_affect_the_archive(account, client):
    older, newer = create_document(account, title="Older"), create_document(account, title="Newer")

    change_documents(client, newer, status="archived")
    change_documents(client, older, status="archived")

    assert list_titles(client, "archive") == ["Newer", "Older"]


def test_archiving_keeps_the_invoice_open(account, client):
    invoice = create_invoice(account)

    change_documents(client, invoice.document, status="archived")

    open_invoices = client.get("/invoices?status=open").json["items"]
    assert [item["id"] for item in open_invoices] == [str(invoice.id)]


def test_undo_restores_the_status_and_tags_of_each_document(account, client):
    tax_tag, home_tag = create_tag(account, "Tax"), create_tag(account, "Home")
    documents = [
        create_document(account, tags=[home_tag]),
        create_document(account, tags=[tax_tag], status=DocumentStatus.PROCESSED),
    ]
    items_before = list_items(client)
    response = change_documents(
        client, *documents, status="archived", addTagIds=[tax_tag.id], removeTagIds=[home_tag.id]
    )

    client.patch("/documents", json={"changes": response.json["undoChanges"]})

    assert list_items(client) == items_before


def test_bulk_change_with_a_foreign_document_changes_nothing(account, client):
    documents = [create_document(account), create_document(create_account())]

    response = change_documents(client, *documents, status="archived")

    assert get_error(response) == (404, "document_not_found")
    assert [document.status for document in documents] == ["new", "new"]


def test_tag_of_another_account_cannot_be_assigned(account, client):
    foreign_tag = create_tag(create_account())

    response = change_documents(client, create_document(account), addTagIds=[foreign_tag.id])

    assert get_error(response) == (404, "tag_not_found")


def test_rename_sets_the_trimmed_title(account, client):
    response = client.patch(f"/documents/{create_document(account).id}", json={"title": " Lease "})

    assert response.json["title"] == "Lease"
    assert list_titles(client) == ["Lease"]


@pytest.mark.parametrize(("title", "expected_code"), [("  ", "required"), ("x" * 201, "too_long")])
def test_invalid_title_is_refused(account, client, title, expected_code):
    response = client.patch(f"/documents/{create_document(account).id}", json={"title": title})

    assert response.json["fields"] == {"title": expected_code}


def test_history_names_each_action_and_its_user(client):
    document_id = upload_file(client).json["id"]
    client.patch(f"/documents/{document_id}", json={"title": "Lease"})
    client.post(f"/documents/{document_id}/forward-by-email", json={"email": "tax@example.ch"})
    for status in ("archived", "archived", "new"):
        client.patch(
            "/documents", json={"changes": [{"documentId": document_id, "status": status}]}
        )

    history = get_detail(client, document_id)["history"]

    assert [(entry["kind"], entry["actorName"], entry["detail"]) for entry in history] == [
        ("received", "Anna Keller", None),
        ("renamed", "Anna Keller", "Lease"),
        ("forwarded", "Anna Keller", "tax@example.ch"),
        ("archived", "Anna Keller", None),
        ("moved_to_postbox", "Anna Keller", None),
    ]
