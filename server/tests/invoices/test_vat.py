from decimal import Decimal

import pytest

from couvert.extraction.results import VatLine
from tests.factories.payments import (
    create_invoice,
    create_invoices,
    create_paid_invoice,
    create_slip,
)
from tests.support.documents import get_detail

VAT = {"vatNumber": "che106017086 mwst", "vatLines": [{"rate": "8.10", "amount": "6"}]}
READ_LINES = (VatLine(Decimal("2.6"), None),)


def edit_vat(owner_client, invoice, body=VAT):
    return owner_client.put(f"/invoices/{invoice.id}/vat", json=body)


def get_vat(owner_client, invoice):
    bill = owner_client.get(f"/invoices/{invoice.id}").json["bill"]
    return bill["vatNumber"], bill["vatLines"]


def test_vat_of_a_paid_invoice_is_stored_as_if_typed_cleanly(account, owner_client):
    invoice = create_paid_invoice(account)

    edit_vat(owner_client, invoice)

    assert get_vat(owner_client, invoice) == (
        "CHE-106.017.086",
        [{"rate": "8.1", "amount": "6.00"}],
    )


def test_vat_can_be_made_unknown(account, owner_client):
    invoice = create_invoice(account, vat_number="CHE-106.017.086", vat_lines=READ_LINES)

    edit_vat(owner_client, invoice, {"vatNumber": " ", "vatLines": []})

    assert get_vat(owner_client, invoice) == (None, None)


def test_extraction_keeps_edited_vat(account, owner_client):
    invoice = create_invoice(account)
    edit_vat(owner_client, invoice)

    create_invoices(invoice.document, [create_slip(vat_lines=READ_LINES)])

    assert get_vat(owner_client, invoice)[1] == [{"rate": "8.1", "amount": "6.00"}]


@pytest.mark.parametrize(
    "line", [{"rate": "810"}, {"rate": "8.1", "amount": "-1"}, {"amount": "6"}]
)
def test_invalid_line_is_refused(account, owner_client, line):
    assert edit_vat(owner_client, create_invoice(account), {"vatLines": [line]}).status_code == 422


def test_edit_clears_the_check_of_an_open_invoice(account, owner_client):
    invoice = create_invoice(account)
    owner_client.post(f"/invoices/{invoice.id}/check", json={"version": invoice.version})

    edit_vat(owner_client, invoice)

    assert owner_client.get(f"/invoices/{invoice.id}").json["invoice"]["checkedBy"] is None


def test_repeated_edit_has_one_history_entry(account, owner_client):
    invoice = create_invoice(account)

    edit_vat(owner_client, invoice)
    edit_vat(owner_client, invoice)

    history = get_detail(owner_client, invoice.document_id)["history"]
    assert [entry["kind"] for entry in history].count("vat_edited") == 1
