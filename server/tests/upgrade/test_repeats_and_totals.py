"""Invoices that release 1.0.0 stored can be summed, paid again and repeated."""

from uuid import uuid4


def list_warning_kinds(detail):
    return [warning["kind"] for warning in detail["warnings"]]


def repeat_invoice(client, invoice_id):
    """Start a repeat, and return the detail of the invoice that it creates at once."""
    body = {"interval": "monthly", "nextDueDate": "2027-01-15"}
    client.put(f"/invoices/{invoice_id}/repeat", json=body)
    [invoice] = client.post("/search/documentless-invoices", json={}).json["items"]
    return client.get(f"/invoices/{invoice['id']}").json


def test_stored_payments_are_summed(release):
    [paid_year] = release.create_client().get("/invoices/totals").json["paidYears"]

    assert (paid_year["year"], paid_year["total"]) == (
        2027,
        {"invoiceCount": 3, "sums": [{"currency": "CHF", "amount": "557.65"}]},
    )


def test_paying_a_stored_invoice_again_is_a_possible_duplicate(release):
    client, source = release.create_client(), {"sourceInvoiceId": release.invoices["paid"]}
    values = client.get("/invoices/template", query_string=source).json["values"]

    detail = client.post("/invoices", json=values | source | {"clientId": str(uuid4())}).json

    assert list_warning_kinds(detail) == ["possible_duplicate"]


def test_repeat_keeps_the_stored_edit_of_a_member(release):
    detail = repeat_invoice(release.create_client("reto", "business"), release.invoices["edited"])

    assert "changed_details" in list_warning_kinds(detail)
