"""What release 1.0.0 stored opens after the upgrade."""

from hashlib import sha256

import pytest
from sqlalchemy import func, inspect, select, table

from couvert.accounts.models import Account
from couvert.core.database import Base, db
from couvert.core.encryption import KeyRing
from couvert.core.migration import upgrade_database
from couvert.core.task_names import TaskName
from couvert.core.task_queue import enqueue_after_commit
from couvert.maintenance.key_rotation import rotate_keys
from couvert.maintenance.storage_checks import find_unreadable_documents
from tests.support.documents import merge_index, search_items, search_titles
from tests.support.tasks import run_queued_tasks

BUSINESS_DOCUMENT_NAMES = {"edited", "redirected_letter", "subscription_bill"}


def count_rows(table_name):
    return db.session.scalar(select(func.count()).select_from(table(table_name)))


def create_document_client(release, document_name):
    account = "business" if document_name in BUSINESS_DOCUMENT_NAMES else "private"
    return release.create_client(account=account)


def list_values(client, path, field):
    return [item[field] for item in client.get(path).json["items"]]


def test_upgrade_deletes_no_row(restored_release, settings):
    table_names = set(inspect(db.engine).get_table_names()) & set(Base.metadata.tables)
    row_counts = {name: count_rows(name) for name in table_names}
    db.session.close()

    upgrade_database(settings.database_url)

    assert min(row_counts.values()) > 0
    assert [name for name in table_names if count_rows(name) < row_counts[name]] == []


def test_every_row_loads_with_the_current_column_types(release):
    for model_table in Base.metadata.sorted_tables:
        assert len(db.session.execute(select(model_table)).all()) == count_rows(model_table.name)


def test_every_encrypted_column_and_file_survives_a_key_rotation(release, app, settings):
    app.extensions["key_ring"] = KeyRing({**settings.encryption_keys, 2: bytes(32)}, 2)

    result = rotate_keys()

    assert result.undecryptable_items == []
    assert (result.file_count, result.remaining_row_count) == (34, 0)


def test_every_document_has_its_files(release):
    assert find_unreadable_documents() == set()


def test_every_original_is_unchanged(release):
    digests = {}
    for name, document_id in release.documents.items():
        response = create_document_client(release, name).get(f"/documents/{document_id}/file")
        digests[name] = sha256(response.data).hexdigest()

    assert digests == release.file_digests


@pytest.mark.parametrize("suffix", ["", "/pdf", "/thumbnail", "/invoices"])
def test_every_extracted_document_opens(release, suffix):
    statuses = {
        name: create_document_client(release, name).get(f"/documents/{document_id}{suffix}").status
        for name, document_id in release.documents.items()
        if name != "pending"
    }

    assert statuses == dict.fromkeys(statuses, "200 OK")


def test_document_lists_keep_their_documents(release):
    client = release.create_client()

    assert len(list_values(client, "/documents?view=postbox", "title")) == 9
    assert list_values(client, "/documents?view=archive", "title") == [
        "Household policy",
        "Akontorechnung Strom",
    ]
    assert list_values(client, "/documents?view=trash", "title") == ["Notiz"]


def test_document_keeps_its_mail_tags_comments_and_history(release):
    document = release.create_client().get(f"/documents/{release.documents['forwarded_mail']}").json

    assert document["mail"]["subject"] == "Fwd: Haushaltpolice 2027"
    assert document["skippedAttachmentNames"] == ["Tarife.zip"]
    assert [tag["name"] for tag in document["tags"]] == ["Insurance", "Steuern 2026"]
    assert document["comments"][0]["text"] == "Ask whether the Lastenvelo is covered."
    assert [event["kind"] for event in document["history"]] == [
        "received",
        "archived",
        "renamed",
        "forwarded",
    ]


def test_invoices_keep_their_status_and_amount(release):
    states = {}
    for name in release.invoices.keys() - {"dismissed"}:
        detail = create_document_client(release, name).get(f"/invoices/{release.invoices[name]}")
        states[name] = (detail.json["invoice"]["status"], detail.json["invoice"]["amount"])

    assert states == {
        "cancelled": ("open", "120.00"),
        "edited": ("open", "999.95"),
        "failed": ("failed", "2450.00"),
        "marked_paid": ("paid", "248.65"),
        "open": ("open", "248.65"),
        "paid": ("paid", "220.00"),
        "paid_from_balance": ("paid", "89.00"),
        "scheduled": ("scheduled", "1890.00"),
        "subscription_bill": ("open", "119.00"),
    }


@pytest.mark.parametrize(
    ("path", "field", "expected_values"),
    [
        ("/accounts", "name", ["Lena Brändli", "Atelier Lindhorn GmbH"]),
        ("/accounts", "plan", ["free", "standard"]),
        ("/bank-accounts", "status", ["active", "expired"]),
        ("/invoices?status=open", "creditorName", ["Aarlicht Energie AG", "Velowerk Rietwyl AG"]),
        ("/invoices?status=paid", "amount", ["248.65", "89.00", "220.00"]),
        ("/invoices?status=scheduled", "creditorName", ["Seeholm Immobilien AG"]),
        ("/recent-searches", "query", ["versicherung"]),
        ("/tags", "name", ["Insurance", "Steuern 2026"]),
        ("/transaction-account/movements", "amount", ["-89.00", "30.00", "50.00", "200.00"]),
    ],
)
def test_private_lists_keep_their_items(release, path, field, expected_values):
    assert list_values(release.create_client(), path, field) == expected_values


@pytest.mark.parametrize(
    ("path", "field", "expected_values"),
    [
        ("/members", "role", ["owner", "admin", "member", "member"]),
        ("/partners", "name", ["Couvert AG", "Papyra Druck AG"]),
    ],
)
def test_business_lists_keep_their_items(release, path, field, expected_values):
    assert list_values(release.create_client("reto", "business"), path, field) == expected_values


@pytest.mark.parametrize(
    ("query", "expected_title"),
    [
        ("household", "Household policy"),
        ("versicherung", "Household policy"),
        ("lastenvelo", "Household policy"),
        ("mueller", "Einladung Quartierfest"),
        ("strombezug", "Stromrechnung, letztes Quartal"),
    ],
)
def test_search_finds_titles_texts_and_comments(release, query, expected_title):
    response = release.create_client().post("/search", json={"query": query})

    assert [hit["document"]["title"] for hit in response.json["items"]] == [expected_title]


def test_search_finds_a_text_once_the_term_lists_are_merged(release):
    merge_index(db.session.get_one(Account, release.accounts["private"]))

    assert search_titles(release.create_client(), "lastenvelo") == ["Household policy"]


def test_search_has_snippets_once_the_term_lists_are_refreshed(release):
    merge_index(db.session.get_one(Account, release.accounts["private"]))
    enqueue_after_commit(TaskName.REFRESH_TERM_LISTS)
    run_queued_tasks()

    [item] = search_items(release.create_client(), "lastenvelo")

    assert {"text": "Lastenvelo", "isMatch": True} in item["snippet"]


def test_search_finds_a_tag_once_the_term_lists_are_refreshed(release):
    enqueue_after_commit(TaskName.REFRESH_TERM_LISTS)
    run_queued_tasks()

    response = release.create_client().post("/search", json={"query": "insurance"})

    assert [hit["document"]["title"] for hit in response.json["items"]] == ["Household policy"]
