from datetime import UTC, date, datetime
from decimal import Decimal

import pypdfium2
import pytest

from couvert.accounts.queries import get_owner
from couvert.core.database import db
from couvert.extraction.results import DocumentCategory, VatLine
from tests.exports.test_zip_export import download_archive, read_index
from tests.factories.documents import create_document
from tests.factories.payments import (
    REGULAR_IBAN,
    create_accepted_payment,
    create_bank_account,
    create_invoice,
    create_invoices,
    create_paid_invoice,
    create_slip,
)
from tests.factories.repeats import create_manual_invoice

REFERENCE = "210000000003139471430009017"


def export_row(client):
    [row] = read_index(download_archive(client))
    return row


def read_pdf_text(content):
    return " ".join(pypdfium2.PdfDocument(content)[0].get_textpage().get_text_range().split())


def download_confirmation(client, invoice):
    payment_id = client.get(f"/invoices/{invoice.id}").json["payment"]["id"]
    return client.get(f"/payments/{payment_id}/confirmation")


def create_invoice_paid_on(account, paid_date, **slip_values):
    invoice = create_paid_invoice(account, **slip_values)
    invoice.status_date = paid_date
    db.session.commit()
    return invoice


def test_new_columns_follow_those_of_release_1_0_0(account, client):
    create_document(account)

    assert list(export_row(client))[8:] == [
        *("Invoice status", "Document date", "Category", "Invoice number"),
        *("VAT number", "VAT rate", "VAT amount", "IBAN", "Reference"),
        *("Paid on", "Paid from", "Paid by", "Checked by", "Note"),
    ]


def test_row_has_the_payment_data(account, client):
    create_invoice_paid_on(account, date(2026, 12, 30), reference=REFERENCE)

    row = export_row(client)

    assert row["IBAN"] == "CH44 3199 9123 0008 8901 2"
    assert row["Reference"] == "21 00000 00003 13947 14300 09017"
    assert row["Paid on"] == "30.12.2026"
    assert row["Paid from"].startswith("Bank Aarhorn")
    assert row["Paid by"] == get_owner(account.id).name


def test_scheduled_invoice_has_no_paid_date(account, client):
    create_accepted_payment(account, bank_account=create_bank_account(account))

    assert export_row(client)["Paid on"] == ""


def test_invoice_marked_as_paid_names_no_account(account, client):
    client.post(f"/invoices/{create_invoice(account).id}/mark-paid")

    assert export_row(client)["Paid from"] == "Outside Couvert"


def test_row_names_the_checker(account, client):
    invoice = create_invoice(account)
    client.post(f"/invoices/{invoice.id}/check", json={"version": invoice.version})

    assert export_row(client)["Checked by"] == get_owner(account.id).name


def test_vat_amount_is_the_sum_over_all_rates(account, client):
    lines = (VatLine(Decimal("8.10"), Decimal("4.05")), VatLine(Decimal("2.6"), Decimal("0.65")))
    create_invoice(account, vat_lines=lines)

    row = export_row(client)

    assert (row["VAT rate"], row["VAT amount"]) == ("8.1%, 2.6%", "4.70")


def test_vat_amount_is_empty_if_one_rate_has_none(account, client):
    lines = (VatLine(Decimal("8.1"), Decimal("4.05")), VatLine(Decimal("2.6"), None))
    create_invoice(account, vat_lines=lines)

    assert export_row(client)["VAT amount"] == ""


def test_unknown_vat_is_empty(account, client):
    create_invoice(account)

    row = export_row(client)

    assert (row["VAT number"], row["VAT rate"], row["VAT amount"]) == ("", "", "")


def test_invoice_number_is_never_a_formula(account, client):
    create_invoice(account, invoice_number="=1+1")

    assert export_row(client)["Invoice number"] == "'=1+1"


@pytest.mark.parametrize("number", ["004711", "2026-04", "12.10", "3E5", "2026000000004711"])
def test_invoice_number_that_excel_would_convert_stays_text(account, client, number):
    create_invoice(account, invoice_number=number)

    assert export_row(client)["Invoice number"] == f"'{number}"


@pytest.mark.parametrize("number", ["4711", "R-2026-04"])
def test_other_invoice_numbers_are_plain(account, client, number):
    create_invoice(account, invoice_number=number)

    assert export_row(client)["Invoice number"] == number


def test_free_reference_keeps_its_leading_zeros(account, client):
    create_invoice(account, iban=REGULAR_IBAN, reference="000815")

    assert export_row(client)["Reference"] == "'000815"


def export_two_bills(account, client):
    document = create_document(
        account, sender_name="Aarlicht Energie AG", document_date=date(2026, 3, 1)
    )
    other_bill = create_slip(
        creditor_name="Garage Rietwyl", iban=REGULAR_IBAN, invoice_date=date(2026, 4, 2)
    )
    create_invoices(document, [create_slip(), other_bill])
    return read_index(download_archive(client))


def test_each_bill_of_a_document_has_its_own_creditor_and_date(account, client):
    rows = export_two_bills(account, client)

    assert [(row["Sender"], row["Document date"]) for row in rows] == [
        ("Aarlicht Energie AG", "01.03.2026"),
        ("Garage Rietwyl", "02.04.2026"),
    ]


def test_bills_of_different_creditors_have_no_note(account, client):
    assert [row["Note"] for row in export_two_bills(account, client)] == ["", ""]


def test_instalment_slips_have_a_note(account, client):
    create_invoices(create_document(account), [create_slip("900.00"), create_slip("450.00")])

    assert [row["Note"] for row in read_index(download_archive(client))] == [
        "One of several slips, which can be alternatives"
    ] * 2


def test_new_payment_has_the_date_of_its_creation(account, client):
    create_manual_invoice(account).created_at = datetime(2025, 12, 31, 23, 30, tzinfo=UTC)
    db.session.commit()

    assert export_row(client)["Received"] == "01.01.2026"


def test_receipt_has_the_amount_that_the_user_gave_it(account, client):
    receipt = create_document(account, category=DocumentCategory.RECEIPT)
    client.put(
        f"/documents/{receipt.id}/receipt-amount", json={"amount": "12.5", "currency": "EUR"}
    )

    row = export_row(client)

    assert (row["Category"], row["Amount"], row["Currency"]) == ("Receipt", "12.50", "EUR")


def test_amount_of_a_receipt_can_be_removed(account, client):
    path = f"/documents/{create_document(account).id}"
    client.put(f"{path}/receipt-amount", json={"amount": "12.50"})

    client.put(f"{path}/receipt-amount", json={"amount": None})

    assert client.get(path).json["receiptAmount"] is None


def test_invoice_without_a_document_has_a_row(account, client):
    invoice = create_paid_invoice(account)
    db.session.delete(invoice.document)
    db.session.commit()

    row = export_row(client)

    assert (row["File"], row["Sender"], row["Amount"]) == ("", "Aarlicht Energie AG", "80.00")


def test_export_has_a_confirmation_for_each_executed_payment(account, client):
    create_invoice(account)
    for _ in range(2):
        create_invoice_paid_on(account, date(2026, 12, 30))

    assert [name for name in download_archive(client).namelist() if "confirmation" in name] == [
        "2026-12-30 Payment confirmation - Aarlicht Energie AG.pdf",
        "2026-12-30 Payment confirmation - Aarlicht Energie AG (2).pdf",
    ]


def test_export_omits_the_confirmations_of_other_documents(account, client):
    create_paid_invoice(account)
    create_document(account, title="Lease")

    assert len(download_archive(client, query="lease").namelist()) == 2


def test_confirmation_states_the_payment(account, client):
    invoice = create_invoice_paid_on(
        account, date(2026, 12, 30), amount="1670.00", reference=REFERENCE
    )

    text = read_pdf_text(download_confirmation(client, invoice).data)

    assert "Amount CHF 1’670.00 Paid on 30.12.2026 Creditor Aarlicht Energie AG" in text
    assert "Reference 21 00000 00003 13947 14300 09017" in text


def test_html_in_a_message_stays_text(account, client):
    invoice = create_paid_invoice(account, message="<b>Rent</b>")

    assert "<b>Rent</b>" in read_pdf_text(download_confirmation(client, invoice).data)


def test_payment_that_is_not_executed_has_no_confirmation(account, client):
    payment = create_accepted_payment(account, bank_account=create_bank_account(account))

    assert client.get(f"/payments/{payment.id}/confirmation").status_code == 404
