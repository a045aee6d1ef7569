from datetime import timedelta
from decimal import Decimal

import pypdfium2
import pytest
import zxingcpp

from couvert.core.clock import get_today
from couvert.swiss_payments.address import Address
from couvert.swiss_payments.currency import Currency
from couvert.swiss_payments.qr_payload import parse_qr_payload
from tests.factories.payment_files import download_file, post_qr_bills
from tests.factories.payments import QR_IBAN, QR_REFERENCE, REGULAR_IBAN, create_invoice


def decode_payloads(client, *invoices):
    """Export `invoices`, and return the text of the code on each page."""
    pdf = pypdfium2.PdfDocument(download_file(client, post_qr_bills(client, *invoices)).data)
    return [zxingcpp.read_barcode(page.render(scale=3).to_pil()).text for page in pdf]


def decode_bill(client, invoice):
    [payload] = decode_payloads(client, invoice)
    return parse_qr_payload(payload)


def test_code_has_exactly_the_edited_details(account, owner_client):
    invoice = create_invoice(
        account,
        reference=QR_REFERENCE,
        debtor_name="Zoë Müller",
        debtor_address=Address("Seeweg", "2", "8008", "Zürich", "CH"),
    )
    edit = {"version": invoice.version, "amount": "1234.50", "message": "<b>Strom</b> & Gas"}
    owner_client.patch(f"/invoices/{invoice.id}", json=edit)

    [payload] = decode_payloads(owner_client, invoice)

    assert payload.splitlines() == [
        *("SPC", "0200", "1", QR_IBAN),
        *("S", "Aarlicht Energie AG", "Werkstrasse", "8", "5000", "Aarau", "CH"),
        *[""] * 7,
        *("1234.50", "CHF"),
        *("S", "Zoë Müller", "Seeweg", "2", "8008", "Zürich", "CH"),
        *("QRR", QR_REFERENCE, "<b>Strom</b> & Gas", "EPD"),
    ]


def test_page_names_the_execution_date(account, owner_client):
    due_date = get_today() + timedelta(days=20)
    response = post_qr_bills(owner_client, create_invoice(account, due_date=due_date))

    [page] = pypdfium2.PdfDocument(download_file(owner_client, response).data)

    assert f"{due_date:%d.%m.%Y}" in page.get_textpage().get_text_range()


def test_selection_has_a_page_for_each_invoice(account, owner_client, invoice):
    payloads = decode_payloads(owner_client, invoice, create_invoice(account, amount="0.05"))

    amounts = [parse_qr_payload(payload).amount for payload in payloads]
    assert amounts == [Decimal("80.00"), Decimal("0.05")]


def test_creditor_reference_and_euros_are_kept(account, owner_client):
    invoice = create_invoice(
        account, iban=REGULAR_IBAN, reference="RF18539007547034", currency=Currency.EUR
    )

    bill = decode_bill(owner_client, invoice)

    assert (bill.reference, bill.currency) == ("RF18539007547034", Currency.EUR)


def test_free_text_reference_precedes_the_message(account, owner_client):
    invoice = create_invoice(account, iban=REGULAR_IBAN, reference="2027-14", message="Rent")

    bill = decode_bill(owner_client, invoice)

    assert (bill.reference, bill.message) == (None, "2027-14 Rent")


def test_name_is_written_in_the_swiss_character_set(account, owner_client):
    invoice = create_invoice(account, creditor_name="L\u2019E\u0301toile \u2013 Sàrl")

    assert decode_bill(owner_client, invoice).creditor_name == "L'Étoile - Sàrl"


def test_long_word_on_the_receipt_does_not_cover_the_code(account, owner_client):
    invoice = create_invoice(account, creditor_name="W" * 70)

    assert decode_bill(owner_client, invoice).creditor_name == "W" * 70


def test_debtor_without_an_address_is_omitted(account, owner_client):
    invoice = create_invoice(account, debtor_name="Anna Keller")

    assert decode_bill(owner_client, invoice).debtor_name is None


@pytest.mark.parametrize(
    ("slip_values", "expected_code"),
    [
        ({"iban": "DE89370400440532013000", "reference": None}, "qr_bill_swiss_iban_only"),
        ({"creditor_address": Address(town="Aarau", country="CH")}, "qr_bill_postal_code_required"),
        (
            {"iban": REGULAR_IBAN, "reference": "x" * 70, "message": "y" * 70},
            "qr_bill_text_too_long",
        ),
    ],
)
class TestInvoiceWithoutQrBill:
    def test_export_is_refused(self, account, owner_client, slip_values, expected_code):
        response = post_qr_bills(owner_client, create_invoice(account, **slip_values))

        assert response.json["fields"] == {"invoiceIds": expected_code}

    def test_detail_names_the_reason(self, account, owner_client, slip_values, expected_code):
        invoice = create_invoice(account, **slip_values)

        assert owner_client.get(f"/invoices/{invoice.id}").json["qrBillError"] == expected_code
