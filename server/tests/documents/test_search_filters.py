from datetime import datetime

import pytest

from tests.factories.accounts import create_account
from tests.factories.documents import create_document, create_partner, create_tag
from tests.support.documents import search_titles


def test_tag_filter_requires_every_tag(account, client):
    tax_tag, health_tag = create_tag(account, "Tax"), create_tag(account, "Health")
    create_document(account, title="Both", tags=[tax_tag, health_tag])
    create_document(account, title="One", tags=[tax_tag])

    assert search_titles(client, tagIds=[tax_tag.id, health_tag.id]) == ["Both"]


def test_filter_combines_with_the_query(account, client):
    tag = create_tag(account)
    create_document(account, title="Premium 2025", tags=[tag])
    create_document(account, title="Premium 2026")
    create_document(account, title="Lease", tags=[tag])

    assert search_titles(client, "premium", tagIds=[tag.id]) == ["Premium 2025"]


def test_partner_filter_lists_the_linked_documents(account, client):
    partner = create_partner(account)
    create_document(account, title="Linked", sender_partner=partner)
    create_document(account)

    assert search_titles(client, partnerId=partner.id) == ["Linked"]


def test_partner_of_another_account_matches_nothing(client):
    other_account = create_account()
    partner = create_partner(other_account)
    create_document(other_account, sender_partner=partner)

    assert search_titles(client, partnerId=partner.id) == []


def test_sender_without_a_partner_can_be_filtered(account, client):
    create_document(account, title="First", sender_name="Steueramt")
    create_document(account, title="Second", sender_name="Steueramt")
    create_document(account, sender_name="Firnova", sender_partner=create_partner(account))
    create_document(account)

    [sender] = client.get("/senders").json["items"]

    assert (sender["name"], sender["documentCount"]) == ("Steueramt", 2)
    assert search_titles(client, senderKey=sender["key"]) == ["Second", "First"]


def test_date_range_includes_both_days_in_zurich(account, client):
    for time in (
        "2024-12-31T22:59Z",
        "2024-12-31T23:00Z",
        "2025-12-31T22:59Z",
        "2025-12-31T23:00Z",
    ):
        create_document(account, title=time, received_at=datetime.fromisoformat(time))

    titles = search_titles(client, dateFrom="2025-01-01", dateTo="2025-12-31")

    assert titles == ["2025-12-31T22:59Z", "2024-12-31T23:00Z"]


def test_date_range_accepts_the_earliest_and_latest_date(account, client):
    create_document(account, title="Lease")

    assert search_titles(client, dateFrom="0001-01-01", dateTo="9999-12-31") == ["Lease"]


@pytest.mark.parametrize(("document_type", "expected"), [("invoice", "Bill"), ("other", "Letter")])
def test_type_filter_separates_invoices(account, client, document_type, expected):
    create_document(account, title="Bill", is_invoice=True)
    create_document(account, title="Letter")

    assert search_titles(client, type=document_type) == [expected]
