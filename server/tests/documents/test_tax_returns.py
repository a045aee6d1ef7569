from datetime import date

import pytest

from couvert.core.clock import get_now, get_today
from couvert.extraction.results import DocumentCategory
from tests.factories.documents import create_document, create_partner
from tests.support.statements import record_statements


def create_certificate(account, tax_year, sender_name="Bank Aarhorn", **columns):
    return create_document(
        account,
        sender_name=sender_name,
        category=DocumentCategory.CERTIFICATE,
        tax_year=tax_year,
        **columns,
    )


def list_hints(client, year=2025):
    return client.get(f"/tax-returns/{year}").json["missingCertificates"]


def get_dismissal_path(certificate, year=2025):
    return f"/tax-returns/{year}/dismissed-hints/{certificate.id}"


def test_return_lists_the_documents_of_its_year_outside_the_trash(account, client):
    create_certificate(account, 2025, title="Interest", document_date=date(2026, 1, 5))
    create_document(account, title="Course", tax_year=2025, document_date=date(2025, 5, 5))
    create_document(account, title="Deleted", tax_year=2025, deleted_at=get_now())
    create_document(account, title="Earlier", tax_year=2024)

    documents = client.get("/tax-returns/2025").json["documents"]

    assert [document["title"] for document in documents] == ["Interest", "Course"]


def test_sender_is_missing_once_with_its_latest_certificate(account, client):
    latest = create_certificate(account, 2024, document_date=date(2025, 2, 3))
    create_certificate(account, 2024, document_date=date(2025, 1, 14))

    assert list_hints(client) == [
        {
            "documentId": str(latest.id),
            "senderName": "Bank Aarhorn",
            "lastDate": "2025-02-03",
            "receivedCount": 0,
            "expectedCount": 1,
            "isDismissed": False,
        }
    ]


def test_second_certificate_of_a_sender_is_missing_after_the_first(account, client):
    pillar = create_certificate(account, 2024, title="Säule 3a 2024")
    create_certificate(account, 2024, title="Zinsausweis 2024")
    create_certificate(account, 2025, title="Zinsausweis 2025")

    [hint] = list_hints(client)

    assert hint["documentId"] == str(pillar.id)
    assert (hint["receivedCount"], hint["expectedCount"]) == (1, 2)


def test_copy_of_a_certificate_needs_no_successor_of_its_own(account, client):
    create_certificate(account, 2024, title="Zinsausweis 2024")
    create_certificate(account, 2024, title="ZINSAUSWEIS")
    create_certificate(account, 2025, title="Zinsausweis 2025")

    assert list_hints(client) == []


def test_successor_can_have_another_title(account, client):
    create_certificate(account, 2024, title="Zinsausweis")
    create_certificate(account, 2025, title="Steuerbescheinigung")

    assert list_hints(client) == []


def test_successor_can_spell_the_sender_differently(account, client):
    create_certificate(account, 2024)
    create_certificate(account, 2025, "BANK AARHORN AG")

    assert list_hints(client) == []


def test_successor_can_have_another_name_of_the_partner(account, client):
    partner = create_partner(account, "My bank")
    create_certificate(account, 2024, sender_partner=partner)
    create_certificate(account, 2025, "Sparkasse Rietlen", sender_partner=partner)

    assert list_hints(client) == []


def test_other_document_of_the_sender_is_no_successor(account, client):
    create_certificate(account, 2024)
    create_document(account, sender_name="Bank Aarhorn", tax_year=2025)

    assert len(list_hints(client)) == 1


def test_certificate_in_the_trash_is_no_successor(account, client):
    create_certificate(account, 2024)
    create_certificate(account, 2025, deleted_at=get_now())

    assert len(list_hints(client)) == 1


def test_certificate_without_a_sender_causes_no_hint(account, client):
    create_certificate(account, 2024, sender_name=None)

    assert list_hints(client) == []


def test_nothing_is_missing_before_the_year_has_ended(account, client):
    create_certificate(account, get_today().year - 1)

    assert list_hints(client, get_today().year) == []


def test_hint_stays_dismissed_when_a_later_certificate_of_the_year_before_arrives(account, client):
    client.put(get_dismissal_path(create_certificate(account, 2024)))

    create_certificate(account, 2024)

    assert [hint["isDismissed"] for hint in list_hints(client)] == [True]


def test_dismissed_hint_can_be_restored(account, client):
    path = get_dismissal_path(create_certificate(account, 2024))
    client.put(path)

    client.delete(path)

    assert [hint["isDismissed"] for hint in list_hints(client)] == [False]


def test_empty_account_has_the_current_tax_year(client):
    year = get_today().year - 1

    assert client.get("/tax-returns").json == {
        "currentYear": year,
        "items": [{"year": year, "documentCount": 0, "missingCount": 0}],
    }


def test_summary_counts_documents_and_hints_that_are_not_dismissed(account, client):
    create_certificate(account, 2023)
    client.put(get_dismissal_path(create_certificate(account, 2023, "Stiftung Licht"), 2024))
    create_document(account, tax_year=2024)

    assert client.get("/tax-returns").json["items"][1:] == [
        {"year": 2024, "documentCount": 1, "missingCount": 1},
        {"year": 2023, "documentCount": 2, "missingCount": 0},
    ]


@pytest.mark.parametrize("path", ["/tax-returns", "/tax-returns/2025"])
def test_request_takes_at_most_eight_statements(account, client, path):
    for number in range(10):
        partner = create_partner(account, f"Bank {number}")
        create_certificate(account, 2024 + number % 2, sender_partner=partner)

    with record_statements() as statements:
        client.get(path)

    assert len(statements) <= 8
