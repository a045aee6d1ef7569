from datetime import date

import pytest

from couvert.extraction.results import DocumentCategory
from couvert.ingestion.mail_intake import deliver_message
from tests.factories.documents import create_document
from tests.factories.incoming import create_message, render_bill, render_letter
from tests.support.documents import get_detail, list_items, list_titles, search_titles, upload_file
from tests.support.tasks import run_queued_tasks

READ_DETAILS = {
    "title": "Interest statement",
    "senderName": "Sparkasse Rietlen",
    "documentDate": "2027-01-04",
    "category": "certificate",
    "taxYear": 2026,
    "deadline": "2027-01-27",
}


@pytest.fixture(autouse=True)
def read_certificate(set_read_details):
    set_read_details(
        title="Interest statement",
        sender_name="Sparkasse Rietlen",
        document_date=date(2027, 1, 4),
        category=DocumentCategory.CERTIFICATE,
        tax_year=2026,
        deadline=date(2027, 1, 27),
    )


def test_details_that_were_read_are_stored(client):
    upload_file(client, name="Scan 0007.txt")

    run_queued_tasks()

    assert list_items(client)[0].items() >= READ_DETAILS.items()


def test_search_finds_the_title_and_sender_that_were_read(client):
    upload_file(client, name="Scan 0007.txt")

    run_queued_tasks()

    assert search_titles(client, "interest rietlen") == ["Interest statement"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", "Scan 8"),
        ("senderName", "Bank Aarhorn"),
        ("documentDate", "2026-12-31"),
        ("category", "letter"),
        ("taxYear", 2025),
        ("deadline", "2027-02-01"),
    ],
)
def test_extraction_keeps_an_edit_and_stores_the_other_details(client, field, value):
    document_id = upload_file(client, name="Scan 0007.txt").json["id"]
    client.patch(f"/documents/{document_id}", json={field: value})

    run_queued_tasks()

    assert get_detail(client, document_id).items() >= (READ_DETAILS | {field: value}).items()


def test_edited_sender_outranks_the_creditor(client):
    document_id = upload_file(client, render_bill()).json["id"]
    client.patch(f"/documents/{document_id}", json={"senderName": "Our landlord"})

    run_queued_tasks()

    assert get_detail(client, document_id)["senderName"] == "Our landlord"


def test_creditor_outranks_the_letterhead(client):
    upload_file(client, render_bill())

    run_queued_tasks()

    assert list_items(client)[0]["senderName"] == "Aarlicht Energie AG"


def test_author_of_a_mail_body_outranks_the_sender_that_was_read(account, client):
    deliver_message(account.id, create_message())

    run_queued_tasks()

    assert list_items(client)[0]["senderName"] == "Firnova Versicherungen"


def test_chosen_file_name_outranks_the_title_that_was_read(client):
    upload_file(client, name="Savings.txt")

    run_queued_tasks()

    assert list_titles(client) == ["Savings"]


def test_generated_file_name_remains_if_no_title_was_read(client, set_read_details):
    set_read_details()
    upload_file(client, name="Scan 0007.txt")

    run_queued_tasks()

    assert list_titles(client) == ["Scan 0007"]


def test_subject_is_the_title_of_the_only_attachment(account, client):
    deliver_message(account.id, create_message({"Savings.pdf": render_letter()}))

    run_queued_tasks()

    assert list_titles(client) == ["Household policy 2027"]


def test_several_attachments_are_not_named_for_the_subject(account, client):
    attachments = {"Savings.pdf": render_letter(), "document(3).pdf": render_letter("Interest")}
    deliver_message(account.id, create_message(attachments))

    run_queued_tasks()

    assert sorted(list_titles(client)) == ["Interest statement", "Savings"]


def test_sender_gets_the_most_frequent_spelling_of_the_account(account, client):
    for name in ("Sparkasse Rietlen AG", *["Sparkasse Rietlen Genossenschaft"] * 2):
        create_document(account, sender_name=name)
    document_id = upload_file(client).json["id"]

    run_queued_tasks()

    assert get_detail(client, document_id)["senderName"] == "Sparkasse Rietlen Genossenschaft"


@pytest.mark.parametrize("stored_name", ["SPARKASSE RIETLEN", "Sparkasse Rietlen Immobilien"])
def test_sender_gets_no_spelling_in_capitals_or_with_other_words(account, client, stored_name):
    create_document(account, sender_name=stored_name)
    document_id = upload_file(client).json["id"]

    run_queued_tasks()

    assert get_detail(client, document_id)["senderName"] == "Sparkasse Rietlen"
