"""A document is received, commented on, searched for and paid. No store may reveal its content."""

import base64
import logging
import re
import subprocess

import pytest
from redis import Connection

from couvert.invoices.queries import list_document_invoices
from dev.fake_bank.scenarios import execute_payment
from tests.factories.accounts import create_account, create_client
from tests.factories.incoming import create_message, render_bill
from tests.factories.payments import REGULAR_IBAN, create_accepted_payment, create_bank_account
from tests.support.documents import (
    change_documents,
    get_detail,
    post_comment,
    receive_message,
    search_titles,
)

MARKER = "zwirbelquox"
SECRETS = (MARKER, REGULAR_IBAN, "%PDF-")


def process_marked_document():
    """Insert the marker into every text that a user or a sender controls."""
    account = create_account()
    client = create_client(account)
    bill = render_bill(f"{MARKER} AG", text=f"Rechnung für {MARKER} " * 5, message=MARKER)
    attachments = {f"{MARKER}.pdf": bill, "a.txt": MARKER.encode(), f"{MARKER}.exe": b"MZ\0\0"}
    sender = f"{MARKER} <{MARKER}@example.ch>"
    document = receive_message(account, create_message(attachments, MARKER, sender, MARKER))

    path = f"/documents/{document.id}"
    client.patch(path, json={"title": f"Bill {MARKER}"})
    post_comment(client, document.id, f"Comment {MARKER}")
    tag_id = client.post("/tags", json={"name": MARKER}).json["id"]
    change_documents(client, document, status="archived", addTagIds=[tag_id])
    client.post(f"{path}/forward-by-email", json={"email": f"{MARKER}@example.ch"})
    client.post("/recent-searches", json={"query": MARKER})
    client.get(client.post("/exports", json={"query": MARKER}).json["downloadPath"])
    [invoice] = list_document_invoices(account.id, document.id)
    execute_payment(create_accepted_payment(account, invoice, create_bank_account(account)))

    assert search_titles(client, f"comment {MARKER}") == [f"Bill {MARKER}"]
    assert get_detail(client, document.id)["invoice"]["status"] == "paid"
    return str(document.id)


def find_secrets(content):
    """Return the secrets that `content` holds as text, or in hexadecimal as a bytea dump does."""
    lowercase_content = content.lower()
    return [
        secret
        for secret in SECRETS
        if secret.lower() in lowercase_content or secret.encode().hex() in lowercase_content
    ]


@pytest.fixture
def redis_traffic(monkeypatch):
    """Everything that this process sends to Redis, which includes events that are never stored."""
    chunks = []
    send_packed_command = Connection.send_packed_command

    def record_and_send(connection, command, *args, **kwargs):
        chunks.extend(bytes(chunk).decode("latin-1") for chunk in command)
        send_packed_command(connection, command, *args, **kwargs)

    monkeypatch.setattr(Connection, "send_packed_command", record_and_send)
    return chunks


def test_database_dump_reveals_no_content(settings):
    document_id = process_marked_document()

    dump = subprocess.check_output(["pg_dump", "--data-only", settings.database_url], text=True)

    assert document_id in dump
    assert find_secrets(dump) == []


def test_file_store_reveals_no_content(settings):
    process_marked_document()

    paths = list(settings.storage_directory.glob("*/*"))

    assert len(paths) == 5
    assert find_secrets("".join(f"{path}{path.read_text('latin-1')}" for path in paths)) == []


def test_redis_receives_no_content(redis_traffic):
    document_id = process_marked_document()

    traffic = "".join(redis_traffic)
    encoded_bodies = re.findall(r'"body": "([^"]+)"', traffic)
    task_bodies = "".join(base64.b64decode(body).decode() for body in encoded_bodies)
    assert document_id.replace("-", "") in task_bodies
    assert find_secrets(traffic + task_bodies) == []


def test_logs_reveal_no_content(caplog):
    caplog.set_level(logging.DEBUG)

    document_id = process_marked_document()

    assert document_id in caplog.text
    assert find_secrets(str([vars(record) for record in caplog.records])) == []
