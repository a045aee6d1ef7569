from datetime import UTC, date, datetime

import pytest

from couvert.core.clock import get_now
from couvert.documents.models import DocumentStatus
from couvert.extraction.results import DocumentCategory
from tests.factories.documents import create_document, create_partner
from tests.factories.payments import create_invoice
from tests.support.documents import (
    change_documents,
    get_detail,
    get_error,
    list_titles,
    search_titles,
)


def edit_document(client, document, **details):
    return client.patch(f"/documents/{document.id}", json=details)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("senderName", "Sparkasse Rietlen"),
        ("documentDate", "2026-03-04"),
        ("category", "contract"),
        ("taxYear", 2025),
        ("deadline", "2027-01-27"),
    ],
)
def test_detail_is_stored(account, client, field, value):
    document = create_document(account)

    edit_document(client, document, **{field: value})

    assert get_detail(client, document.id)[field] == value


def test_null_clears_a_detail_and_keeps_the_others(account, client):
    document = create_document(account, tax_year=2025, document_date=date(2026, 3, 4))

    detail = edit_document(client, document, taxYear=None).json

    assert (detail["taxYear"], detail["documentDate"]) == (None, "2026-03-04")


@pytest.mark.parametrize(
    ("field", "value"),
    [("category", "invoice"), ("taxYear", 25), ("documentDate", "0026-03-04"), ("title", " ")],
)
def test_invalid_detail_is_refused(account, client, field, value):
    response = edit_document(client, create_document(account), **{field: value})

    assert list(response.json["fields"]) == [field]


def test_details_in_the_trash_cannot_be_edited(account, client):
    document = create_document(account, deleted_at=get_now())

    assert get_error(edit_document(client, document, taxYear=2025)) == (409, "document_in_trash")


def test_history_has_the_previous_and_new_value_of_what_changed(account, client):
    document = create_document(account, tax_year=2025, category=DocumentCategory.LETTER)

    [event] = edit_document(client, document, taxYear=2026, category="letter").json["history"]

    assert event["detailChanges"] == [
        {"field": "taxYear", "previousValue": "2025", "newValue": "2026"}
    ]


def test_repeated_edit_adds_no_history_entry(account, client):
    document = create_document(account)
    edit_document(client, document, documentDate="2026-03-04")

    assert len(edit_document(client, document, documentDate="2026-03-04").json["history"]) == 1


def test_search_finds_the_edited_sender(account, client):
    edit_document(client, create_document(account, sender_name="Rietlen"), senderName="Aarhorn")

    assert search_titles(client, "aarhorn") == ["Household policy"]
    assert search_titles(client, "rietlen") == []


def test_edited_sender_replaces_the_partner_of_the_mail_address(account, client):
    address = "service@firnova.example"
    partner = create_partner(account, email=address)
    document = create_document(account, sender_partner=partner, mail_sender_address=address)

    detail = edit_document(client, document, senderName="Garage Meier").json

    assert (detail["senderName"], detail["senderPartnerId"]) == ("Garage Meier", None)


def test_edited_sender_links_the_partner_with_that_name(account, client):
    partner = create_partner(account, "Garage Meier")

    detail = edit_document(client, create_document(account), senderName="Garage Meier").json

    assert detail["senderPartnerId"] == str(partner.id)


def test_bulk_change_sets_the_tax_year(account, client):
    documents = [create_document(account), create_document(account)]

    change_documents(client, *documents, taxYear=2026)

    assert [get_detail(client, document.id)["taxYear"] for document in documents] == [2026, 2026]


@pytest.mark.parametrize("previous_year", [None, 2024])
def test_undo_restores_the_tax_year(account, client, previous_year):
    document = create_document(account, tax_year=previous_year)
    undo_changes = change_documents(client, document, taxYear=2026).json["undoChanges"]

    client.patch("/documents", json={"changes": undo_changes})

    assert get_detail(client, document.id)["taxYear"] == previous_year


def test_archive_is_ordered_by_date_and_else_by_arrival(account, client):
    archived = {"status": DocumentStatus.ARCHIVED}
    create_document(account, title="2025", received_at=datetime(2025, 6, 1, tzinfo=UTC), **archived)
    create_document(account, title="2026", document_date=date(2026, 3, 4), **archived)
    create_document(account, title="2019", document_date=date(2019, 3, 4), **archived)

    assert list_titles(client, "archive") == ["2026", "2025", "2019"]


def test_date_filter_uses_the_date_of_the_document(account, client):
    document = create_document(account, received_at=datetime(2027, 1, 9, tzinfo=UTC))

    edit_document(client, document, documentDate="2026-12-31")

    assert search_titles(client, dateFrom="2026-01-01", dateTo="2026-12-31") == ["Household policy"]
    assert search_titles(client, dateFrom="2027-01-01") == []


def test_document_with_an_invoice_has_only_that_category(account, client):
    create_document(account, title="Receipt", category=DocumentCategory.RECEIPT)
    bill = create_document(account, title="Bill", category=DocumentCategory.RECEIPT)
    create_invoice(account, bill)

    assert search_titles(client, category="receipt") == ["Receipt"]
    assert search_titles(client, category="invoice") == ["Bill"]
