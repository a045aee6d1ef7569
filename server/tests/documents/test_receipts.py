from couvert.extraction.results import DocumentCategory
from tests.factories.documents import create_document
from tests.factories.payments import create_invoice
from tests.support.documents import search_titles


def create_receipt(account, client, amount, currency="CHF", title="Pharmacy"):
    document = create_document(account, title=title, category=DocumentCategory.RECEIPT)
    body = {"amount": amount, "currency": currency}
    assert client.put(f"/documents/{document.id}/receipt-amount", json=body).status_code == 204
    return document


def get_receipt_total(client, query=""):
    return client.post("/search/invoice-totals", json={"query": query}).json["receipts"]


def test_row_has_the_amount(account, client):
    create_receipt(account, client, "42.50")

    [row] = client.get("/documents").json["items"]

    assert row["receiptAmount"] == {"amount": "42.50", "currency": "CHF"}


def test_receipt_is_found_by_its_amount(account, client):
    create_receipt(account, client, "1242.50")

    assert search_titles(client, "1'242.50") == ["Pharmacy"]


def test_search_sums_the_matching_receipts_by_currency(account, client):
    for amount, currency in [("42.50", "CHF"), ("7.60", "CHF"), ("9.00", "EUR")]:
        create_receipt(account, client, amount, currency)
    create_receipt(account, client, "100.00", title="Garage")

    assert get_receipt_total(client, "pharmacy") == {
        "invoiceCount": 3,
        "sums": [{"currency": "CHF", "amount": "50.10"}, {"currency": "EUR", "amount": "9.00"}],
    }


def test_receipt_that_became_an_invoice_is_not_counted_twice(account, client):
    create_invoice(account, create_receipt(account, client, "80.00"))

    assert get_receipt_total(client)["sums"] == []
