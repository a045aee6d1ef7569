from datetime import timedelta

import pytest

from couvert.core.clock import get_today
from tests.factories.accounts import (
    create_business_account,
    create_client,
    create_member,
    get_owner_membership,
)
from tests.factories.payments import (
    create_bank_account,
    create_invoice,
    create_payment,
    post_payment,
)
from tests.support.events import capture_events


@pytest.fixture
def invoices(account):
    return [create_invoice(account), create_invoice(account)]


def mark_paid(client, invoices, paid_date="2026-12-18"):
    body = {"invoiceIds": [invoice.id for invoice in invoices], "paidDate": paid_date}
    return client.post("/invoices/mark-paid", json=body)


def list_status_dates(client, status):
    return [item["statusDate"] for item in client.get(f"/invoices?status={status}").json["items"]]


def is_unread(client, invoice):
    return client.get(f"/documents/{invoice.document_id}").json["isUnread"]


def test_selection_is_paid_on_the_given_date(owner_client, invoices):
    mark_paid(owner_client, invoices)

    assert list_status_dates(owner_client, "paid") == ["2026-12-18", "2026-12-18"]


def test_repeat_with_another_date_corrects_it(owner_client, invoice):
    mark_paid(owner_client, [invoice])

    mark_paid(owner_client, [invoice], "2026-12-01")

    assert list_status_dates(owner_client, "paid") == ["2026-12-01"]


def test_request_without_a_date_keeps_the_given_one(owner_client, invoice):
    mark_paid(owner_client, [invoice])

    owner_client.post(f"/invoices/{invoice.id}/mark-paid")

    assert list_status_dates(owner_client, "paid") == ["2026-12-18"]


def test_date_after_today_is_refused(owner_client, invoice):
    response = mark_paid(owner_client, [invoice], (get_today() + timedelta(days=1)).isoformat())

    assert (response.status_code, response.json["fields"]) == (422, {"paidDate": "invalid"})


def test_mistyped_year_is_refused(owner_client, invoice):
    response = mark_paid(owner_client, [invoice], "1026-12-18")

    assert (response.status_code, response.json["fields"]) == (422, {"paidDate": "invalid"})


def test_selection_emits_one_event_of_each_type(account, owner_client, invoices):
    with capture_events(get_owner_membership(account).user) as events:
        mark_paid(owner_client, invoices)

    assert sorted(event["type"] for event in events) == ["document_changed", "invoice_changed"]


def test_selection_with_a_scheduled_invoice_marks_none(account, owner_client, invoices):
    create_payment(account, max(invoices, key=lambda invoice: invoice.id))

    response = mark_paid(owner_client, invoices)

    assert (response.status_code, list_status_dates(owner_client, "paid")) == (409, [])


def test_marking_of_a_selection_is_reversible(owner_client, invoices):
    mark_paid(owner_client, invoices)

    owner_client.post("/invoices/mark-unpaid", json={"invoiceIds": [item.id for item in invoices]})

    assert list_status_dates(owner_client, "open") == [None, None]


def test_marking_as_paid_marks_the_document_read(owner_client, invoice):
    mark_paid(owner_client, [invoice])

    assert not is_unread(owner_client, invoice)


def test_paying_marks_the_document_read_only_for_the_payer():
    account = create_business_account()
    invoice = create_invoice(account)
    payer_client = create_client(account)
    member_client = create_client(account, create_member(account).user)

    post_payment(payer_client, invoice, create_bank_account(account))

    assert (is_unread(payer_client, invoice), is_unread(member_client, invoice)) == (False, True)
