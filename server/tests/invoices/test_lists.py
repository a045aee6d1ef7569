from datetime import date

import time_machine

from couvert.documents.models import DocumentStatus
from couvert.invoices.queries import get_invoice_chips
from tests.factories.accounts import create_account
from tests.factories.documents import create_document
from tests.factories.payments import (
    create_invoice,
    create_invoices,
    create_paid_invoice,
    create_payment,
    create_slip,
)
from tests.support.statements import record_statements


def list_amounts(client, status):
    return [item["amount"] for item in client.get(f"/invoices?status={status}").json["items"]]


def test_open_invoices_are_ordered_by_due_date_with_undated_ones_last(account, owner_client):
    create_invoice(account, amount="3.00", due_date=None)
    create_invoice(account, amount="2.00", due_date=date(2027, 2, 1))
    create_invoice(account, amount="1.00", due_date=date(2027, 1, 5))

    assert list_amounts(owner_client, "open") == ["1.00", "2.00", "3.00"]


def test_paid_invoices_are_ordered_latest_first(account, owner_client):
    with time_machine.travel("2026-12-18 12:00Z"):
        create_paid_invoice(account, amount="2.00")
    with time_machine.travel("2026-11-02 12:00Z"):
        create_paid_invoice(account, amount="1.00")

    assert list_amounts(owner_client, "paid") == ["2.00", "1.00"]


def test_list_holds_only_the_requested_status(account, owner_client):
    create_invoice(account, amount="1.00")
    create_payment(account, create_invoice(account, amount="2.00"))

    assert list_amounts(owner_client, "scheduled") == ["2.00"]


def test_list_omits_other_accounts(owner_client):
    create_invoice(create_account())

    assert list_amounts(owner_client, "open") == []


def test_cursor_continues_among_undated_invoices(account, owner_client):
    create_invoices(create_document(account), [create_slip(amount) for amount in "123"])
    cursor = owner_client.get("/invoices?status=open&limit=2").json["nextCursor"]

    page = owner_client.get("/invoices", query_string={"status": "open", "cursor": cursor}).json

    assert ([item["amount"] for item in page["items"]], page["nextCursor"]) == (["3.00"], None)


def test_list_takes_three_statements_including_authentication(account, owner_client):
    for _ in range(10):
        create_invoices(create_document(account), [create_slip(), create_slip()])

    with record_statements() as statements:
        response = owner_client.get("/invoices?status=open")

    assert (len(response.json["items"]), len(statements)) == (20, 3)


def test_archiving_does_not_hide_an_open_invoice(account, owner_client):
    create_invoice(account, create_document(account, status=DocumentStatus.ARCHIVED))

    assert list_amounts(owner_client, "open") == ["80.00"]


def test_slips_of_one_document_are_numbered(account, owner_client):
    create_invoices(create_document(account), [create_slip(), create_slip()])
    create_invoice(account)

    items = owner_client.get("/invoices?status=open").json["items"]

    assert [(item["slipNumber"], item["slipCount"]) for item in items] == [(1, 2), (2, 2), (1, 1)]


def test_detail_lists_the_other_slips_of_the_document(account, owner_client):
    total, _ = create_invoices(create_document(account), [create_slip("300"), create_slip("150")])

    siblings = owner_client.get(f"/invoices/{total.id}").json["siblingInvoices"]

    assert [sibling["amount"] for sibling in siblings] == ["150.00"]


def test_chip_shows_the_first_unpaid_slip(account):
    document = create_document(account)
    first, second = create_invoices(document, [create_slip(), create_slip()])
    create_payment(account, first)

    chip = get_invoice_chips([document.id])[document.id]

    assert (chip.invoice.id, chip.invoice_count) == (second.id, 2)
