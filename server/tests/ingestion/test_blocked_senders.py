import pytest

from couvert.accounts import blocked_senders
from couvert.accounts.queries import get_owner
from couvert.core.clock import get_now
from couvert.deletion.trash import TRASH_RETENTION, purge_expired_documents
from couvert.ingestion import blocked_mail
from tests.factories.accounts import (
    create_account,
    create_business_account,
    create_client,
    create_member,
    create_user,
)
from tests.factories.documents import create_document
from tests.factories.incoming import create_message, render_bill
from tests.support.documents import get_detail, get_error, list_items, list_titles, receive_message
from tests.support.mailbox import list_subjects
from tests.support.smtp import send_message
from tests.support.tasks import run_queued_tasks

BLOCKED_ADDRESS = "offers@wohnwerk.example"


@pytest.fixture
def account(app):
    return create_business_account()


def block_sender(client, address=BLOCKED_ADDRESS):
    return client.post("/blocked-senders", json={"address": address})


def list_addresses(client):
    return [item["address"] for item in client.get("/blocked-senders").json["items"]]


def create_offer(sender=f"Wohnwerk <{BLOCKED_ADDRESS}>"):
    return create_message({"bill.pdf": render_bill()}, subject="Offer", sender=sender)


def restore_document(client, document):
    return client.post("/trash/restore", json={"documentIds": [document.id]})


@pytest.fixture
def blocked_document(account, client):
    block_sender(client)
    return receive_message(account, create_offer())


@pytest.mark.usefixtures("blocked_document")
def test_mail_goes_to_the_trash(client):
    assert (list_titles(client), list_titles(client, "trash")) == ([], ["Offer"])


def test_history_names_the_cause(client, blocked_document):
    history = get_detail(client, blocked_document.id)["history"]

    assert [entry["kind"] for entry in history] == ["received", "blocked"]


def test_bill_creates_no_invoice_and_no_partner(client, blocked_document):
    assert (blocked_document.is_invoice, client.get("/partners").json["items"]) == (False, [])


@pytest.mark.usefixtures("blocked_document")
def test_mail_causes_no_notification(account):
    assert list_subjects(get_owner(account.id).email) == []


@pytest.mark.usefixtures("blocked_document")
def test_mail_is_not_counted_against_the_plan(account):
    assert (account.starter_uploads_used, account.storage_used_bytes) == (0, 0)


@pytest.mark.usefixtures("blocked_document")
def test_purge_releases_no_storage(account, time_machine):
    time_machine.move_to(get_now() + TRASH_RETENTION)

    purge_expired_documents()

    assert (list_titles(create_client(account), "trash"), account.storage_used_bytes) == ([], 0)


@pytest.mark.usefixtures("blocked_document")
@pytest.mark.parametrize("limit_name", ["MAX_BLOCKED_DOCUMENT_COUNT", "MAX_BLOCKED_BYTES"])
def test_blocked_mail_over_its_own_limit_gets_452_without_a_banner(
    smtp, account, client, monkeypatch, limit_name
):
    monkeypatch.setattr(blocked_mail, limit_name, 1)

    code, _ = send_message(smtp, account.postbox_email, create_offer())

    assert (code, client.get("/accounts").json["items"][0]["mailRefusal"]) == (452, None)


def test_restored_bill_gets_its_invoice(client, blocked_document):
    restore_document(client, blocked_document)
    run_queued_tasks()

    assert [item["invoice"]["amount"] for item in list_items(client)] == ["248.65"]


def test_restored_mail_is_counted_once(account, client, blocked_document):
    restore_document(client, blocked_document)
    client.delete(f"/documents/{blocked_document.id}")
    restore_document(client, blocked_document)

    assert (account.starter_uploads_used, account.storage_used_bytes) == (1, len(render_bill()))


def test_mail_is_not_restored_past_the_starter_allowance():
    account = create_business_account(starter_uploads_used=25)
    client = create_client(account)
    block_sender(client)

    response = restore_document(client, receive_message(account, create_offer()))

    assert get_error(response) == (403, "starter_allowance_used")


@pytest.mark.parametrize(
    ("typed_address", "from_address"),
    [
        (" Offers@Wohnwerk.example ", "OFFERS@wohnwerk.example"),
        ("info@müller.example", "info@xn--mller-kva.example"),
    ],
)
def test_spelling_of_the_address_is_ignored(account, client, typed_address, from_address):
    block_sender(client, typed_address)

    receive_message(account, create_message(sender=from_address))

    assert list_titles(client) == []


def test_blocked_address_quoted_in_the_body_blocks_nothing(account, client):
    block_sender(client)
    body = f"---------- Forwarded message ---------\nFrom: Wohnwerk <{BLOCKED_ADDRESS}>\n\nHello"

    receive_message(account, create_message(subject="Fwd: Offer", body=body))

    assert len(list_titles(client)) == 1


def test_block_applies_to_its_account_only(client):
    block_sender(client)
    other_account = create_account()

    receive_message(other_account, create_offer())

    assert list_titles(create_client(other_account)) == ["Offer"]


def test_mail_arrives_again_after_unblocking(account, client):
    block_sender(client)

    client.post("/blocked-senders/unblock", json={"address": BLOCKED_ADDRESS})
    receive_message(account, create_offer())

    assert (list_addresses(client), list_titles(client)) == ([], ["Offer"])


def test_repeated_request_blocks_once(client):
    statuses = [block_sender(client).status_code for _ in range(2)]

    assert (statuses, list_addresses(client)) == ([201, 201], [BLOCKED_ADDRESS])


def test_address_of_a_member_cannot_be_blocked(account, client):
    response = block_sender(client, create_member(account).user.email.upper())

    assert response.json["fields"] == {"address": "sender_is_member"}


def test_sender_who_becomes_a_member_is_not_blocked(account, client):
    block_sender(client)
    create_member(account, user=create_user(BLOCKED_ADDRESS))

    receive_message(account, create_offer())

    assert (list_addresses(client), list_titles(client)) == ([], ["Offer"])


def test_number_of_blocked_senders_is_limited(client, monkeypatch):
    monkeypatch.setattr(blocked_senders, "MAX_BLOCKED_SENDER_COUNT", 1)
    block_sender(client)

    response = block_sender(client, "prizes@quickmail.example")

    assert response.json["fields"] == {"address": "too_many_blocked_senders"}


def test_document_blocks_its_from_address_and_not_the_quoted_one(account, client):
    document = create_document(
        account, mail_from_address="root@localhost", mail_sender_address="service@firnova.example"
    )

    client.post(f"/documents/{document.id}/block-sender")

    assert list_addresses(client) == ["root@localhost"]


def test_document_without_a_from_address_blocks_nothing(account, client):
    response = client.post(f"/documents/{create_document(account).id}/block-sender")

    assert get_error(response) == (409, "conflict")


@pytest.mark.parametrize(
    ("from_address", "expected_value"),
    [
        ("service@firnova.example", True),
        (BLOCKED_ADDRESS, False),
        ("nadia@lindhorn.example", False),
        (None, False),
    ],
)
def test_document_states_whether_its_sender_can_be_blocked(
    account, client, from_address, expected_value
):
    block_sender(client)
    create_member(account, user=create_user("nadia@lindhorn.example"))
    document = create_document(account, mail_from_address=from_address)

    assert get_detail(client, document.id)["canBlockSender"] is expected_value
