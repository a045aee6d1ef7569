"""The app refreshes only what an event names, so each change emits every event that applies."""

import pytest

from tests.factories.accounts import (
    create_business_account,
    create_client,
    create_member,
    get_owner_membership,
)
from tests.factories.documents import create_document, create_partner, create_tag
from tests.factories.payments import create_invoice
from tests.support.events import capture_events


@pytest.fixture
def account():
    return create_business_account()


@pytest.fixture
def owner(account):
    return get_owner_membership(account).user


def describe_events(events):
    return {(event["type"], event["resourceId"]) for event in events}


def test_reading_emits_an_event_to_the_other_sessions_of_the_reader(account, owner):
    document = create_document(account)

    with capture_events(owner) as events:
        create_client(account).post(f"/documents/{document.id}/read")

    assert describe_events(events) == {("document_changed", str(document.id))}


def test_reading_emits_no_event_to_other_members(account):
    document = create_document(account)

    with capture_events(create_member(account).user) as events:
        response = create_client(account).post(f"/documents/{document.id}/read")

    assert (response.status_code, events) == (204, [])


def test_tagging_names_the_document_and_the_tag_list(account, owner):
    document = create_document(account)
    change = {"documentId": document.id, "addTagIds": [create_tag(account).id]}

    with capture_events(owner) as events:
        create_client(account).patch("/documents", json={"changes": [change]})

    assert describe_events(events) == {
        ("document_changed", str(document.id)),
        ("tag_list_changed", None),
    }


def test_changing_the_partner_names_the_document_and_the_partner_list(account, owner):
    document = create_document(account)
    edit = {"senderPartnerId": create_partner(account).id}

    with capture_events(owner) as events:
        create_client(account).patch(f"/documents/{document.id}", json=edit)

    assert describe_events(events) == {
        ("document_changed", str(document.id)),
        ("partner_list_changed", None),
    }


def test_deleting_a_bill_names_the_document_and_the_lists_that_count_it(account, owner):
    document_id = create_invoice(account).document_id

    with capture_events(owner) as events:
        create_client(account).post("/trash", json={"documentIds": [document_id]})

    assert describe_events(events) == {
        ("document_changed", str(document_id)),
        ("tag_list_changed", None),
        ("partner_list_changed", None),
        ("invoice_changed", None),
    }
