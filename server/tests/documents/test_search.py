import pytest

from couvert.documents.models import DocumentStatus
from tests.factories.accounts import create_account, create_client
from tests.factories.documents import create_document
from tests.factories.incoming import render_letter, scan_pdf
from tests.support.documents import post_comment, search_items, search_titles, upload_file
from tests.support.tasks import run_queued_tasks

LETTER_LINES = [
    "Frau Anna Müller, Lindmattweg 12, 8049 Zürich",
    "Ihre Krankenversicherung, Abrechnung RE-2026-48417",
    "Wir vergüten Ihnen CHF 1'234.50",
    "auf Ihr Konto CH93 0076 2011 6238 5295 7",
]
QUERIES = [
    "muller",
    "Mueller",
    "zurich",
    "versicherung",
    "1234.50",
    "8417",
    "CH9300762011623852957",
]


@pytest.mark.parametrize("query", QUERIES)
def test_query_finds_its_document_and_no_other(account, client, query):
    create_document(account, title="Letter", text_content="\n".join(LETTER_LINES))
    create_document(account, title="Other", text_content="Mietvertrag für die Wohnung in Bern")

    assert search_titles(client, query) == ["Letter"]


@pytest.mark.parametrize("query", QUERIES)
def test_query_never_finds_a_document_of_another_account(account, client, query):
    create_document(account, text_content="\n".join(LETTER_LINES))
    search_titles(client, query)

    assert search_titles(create_client(create_account()), query) == []


def test_queries_find_a_scanned_letter(client):
    upload_file(client, scan_pdf(render_letter("<p>".join(LETTER_LINES))), title="Scan")
    run_queued_tasks()

    titles_by_query = {query: search_titles(client, query) for query in QUERIES}

    assert titles_by_query == {query: ["Scan"] for query in QUERIES}


@pytest.mark.parametrize("column", ["title", "sender_name", "text_content", "mail_body"])
def test_search_covers_each_text(account, client, column):
    create_document(account, **{column: "Seeholm Immobilien"})

    assert len(search_items(client, "seeholm")) == 1


def test_search_covers_the_name_of_an_attachment(account, client):
    create_document(account, title="Mail", mail_subject="Mail", file_name="Lohnausweis.pdf")

    assert search_titles(client, "lohnausweis") == ["Mail"]


def test_search_covers_postbox_and_archive_but_not_the_trash(account, client):
    create_document(account, title="Old lease", status=DocumentStatus.ARCHIVED)
    create_document(account, title="New lease")
    client.delete(f"/documents/{create_document(account, title='Draft lease').id}")

    assert search_titles(client, "lease") == ["New lease", "Old lease"]


def test_search_follows_a_restored_document(account, client):
    create_document(account, title="New lease")
    document = create_document(account, title="Draft lease")
    client.delete(f"/documents/{document.id}")
    search_titles(client, "lease")

    client.post("/trash/restore", json={"documentIds": [document.id]})

    assert search_titles(client, "lease") == ["Draft lease", "New lease"]


def test_search_follows_a_rename(account, client):
    document = create_document(account, title="Draft")
    search_titles(client, "draft")

    client.patch(f"/documents/{document.id}", json={"title": "Lease"})

    assert (search_titles(client, "draft"), search_titles(client, "lease")) == ([], ["Lease"])


def test_search_follows_a_new_comment(account, client):
    document = create_document(account)
    search_titles(client, "bike")

    post_comment(client, document.id, "E-Bike")

    [item] = search_items(client, "bike")
    assert item["snippet"] == [{"text": "E-", "isMatch": False}, {"text": "Bike", "isMatch": True}]


def test_result_highlights_title_sender_and_text(account, client):
    create_document(account, title="Prämie", sender_name="Alvetta", text_content="Jahresprämie")

    [item] = search_items(client, "praemie alvetta")

    assert item["title"] == [{"text": "Prämie", "isMatch": True}]
    assert item["sender"] == [{"text": "Alvetta", "isMatch": True}]
    assert item["snippet"][1] == {"text": "prämie", "isMatch": True}


@pytest.mark.parametrize(
    "query", ["'; DROP TABLE x --", "%", "_", "\\", "(x|*", "x\0x", "x\ud800", "😀", "xy " * 5000]
)
def test_any_characters_are_a_valid_query(account, client, query):
    create_document(account)

    assert search_titles(client, query) == []


def test_pages_cover_every_match_once(account, client):
    for title in ("Lease 1", "Bill", "Lease 2", "Bill", "Bill", "Lease 3"):
        create_document(account, title=title)
    body = {"query": "lease", "limit": 2}

    first_page = client.post("/search", json=body).json
    last_page = client.post("/search", json=body | {"cursor": first_page["nextCursor"]}).json

    assert [item["document"]["title"] for item in first_page["items"]] == ["Lease 3", "Lease 2"]
    assert [item["document"]["title"] for item in last_page["items"]] == ["Lease 1"]
    assert last_page["nextCursor"] is None
