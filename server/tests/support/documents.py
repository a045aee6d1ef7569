"""The document requests that several test modules make."""

from io import BytesIO
from uuid import uuid4

from couvert.core.database import db
from couvert.documents.index_merging import merge_next_segment
from couvert.ingestion.mail_intake import deliver_message
from tests.support.tasks import run_queued_tasks


def upload_file(client, content=b"A short note", name="note.txt", **form):
    defaults = {"file": (BytesIO(content), name), "clientId": str(uuid4()), "source": "upload"}
    return client.post("/documents", data=defaults | form)


def receive_message(account, raw_message):
    """Deliver `raw_message`, run its extraction and return its first document."""
    documents = deliver_message(account.id, raw_message)
    run_queued_tasks()
    return documents[0]


def get_detail(client, document_id):
    return client.get(f"/documents/{document_id}").json


def list_items(client, view="postbox"):
    return client.get("/documents", query_string={"view": view}).json["items"]


def list_titles(client, view="postbox"):
    return [item["title"] for item in list_items(client, view)]


def change_documents(client, *documents, **change):
    changes = [{"documentId": document.id, **change} for document in documents]
    return client.patch("/documents", json={"changes": changes})


def post_comment(client, document_id, text, client_id=None):
    body = {"clientId": client_id or uuid4(), "text": text}
    return client.post(f"/documents/{document_id}/comments", json=body)


def put_reminder(client, document_id, due_date, **body):
    return client.put(f"/documents/{document_id}/reminder", json={"dueDate": due_date, **body})


def search_items(client, query="", **filters):
    return client.post("/search", json={"query": query, "filters": filters}).json["items"]


def search_titles(client, query="", **filters):
    return [item["document"]["title"] for item in search_items(client, query, **filters)]


def get_error(response):
    return response.status_code, response.json["code"]


def merge_index(account):
    """Move all term lists of `account` into segments, whether or not they are due."""
    while merge_next_segment(account.id):
        db.session.commit()
    db.session.commit()
