from datetime import timedelta

import pytest

from tests.factories.accounts import create_client
from tests.factories.documents import create_document
from tests.factories.payments import (
    REGULAR_IBAN,
    create_invoice,
    create_invoices,
    create_payment,
    create_slip,
)


@pytest.fixture
def copy(account, invoice):
    return create_invoice(account, reference=invoice.reference)


def list_copy_ids(client, status="open"):
    invoices = client.get(f"/invoices?status={status}").json["items"]
    return [invoice["unpaidCopyId"] for invoice in invoices]


def test_unpaid_copies_name_each_other(owner_client, invoice, copy):
    assert list_copy_ids(owner_client) == [str(copy.id), str(invoice.id)]


def test_bill_with_another_reference_is_not_a_copy(account, owner_client, invoice):
    create_invoice(account, amount=invoice.amount)

    assert list_copy_ids(owner_client) == [None, None]


def test_slips_of_one_document_are_not_copies(account, owner_client):
    create_invoices(create_document(account), [create_slip()] * 2)

    assert list_copy_ids(owner_client) == [None, None]


@pytest.mark.parametrize(("day_count", "expected"), [(59, True), (61, False)])
def test_without_a_reference_the_amount_counts_for_60_days(
    account, time_machine, day_count, expected
):
    time_machine.move_to("2027-01-04 12:00Z")
    create_invoice(account, iban=REGULAR_IBAN, reference=None)
    time_machine.shift(timedelta(days=day_count))
    create_invoice(account, iban=REGULAR_IBAN, reference=None)

    assert any(list_copy_ids(create_client(account))) is expected


def test_paying_one_copy_removes_the_mark_from_both(account, owner_client, copy):
    create_payment(account, copy)

    assert list_copy_ids(owner_client) + list_copy_ids(owner_client, "scheduled") == [None, None]


def test_dismissed_copy_does_not_count(owner_client, copy):
    owner_client.post(f"/invoices/{copy.id}/dismiss", json={"archiveDocument": True})

    assert list_copy_ids(owner_client) == [None]


def test_copy_in_the_trash_does_not_count(owner_client, copy):
    owner_client.post("/trash", json={"documentIds": [copy.document_id]})

    assert list_copy_ids(owner_client) == [None]
