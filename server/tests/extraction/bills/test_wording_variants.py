"""Less common ways to print a reference, a term, a number or an address."""

from datetime import date

import pytest
from openpyxl import Workbook

from couvert.swiss_payments.address import Address
from tests.extraction.builders import create_page, extract_file, read_slips, save_office_file

IBAN_LINE = "IBAN CH93 0076 2011 6238 5295 7"
QR_IBAN_LINE = "IBAN CH44 3199 9123 0008 8901 2"


def read_bill(text, title="Invoice", iban_line=IBAN_LINE):
    page = f"Bern, 04.01.2027\n\n{title}\n\nTotal  CHF 80.00\n\n{text}\n\n{iban_line}"
    (slip,) = read_slips(create_page(page))
    return slip


@pytest.mark.parametrize(
    "text",
    [
        "Zahlungsreferenz: K7/42QM",
        "Référence de paiement : K7/42QM",
        "Riferimento di pagamento  K7/42QM",
        "BIC       Payment reference\nBOFIIE2D  K7/42QM",
        "Payment reference: K7/42QM · BIC BOFIIE2D",
    ],
)
def test_labelled_code_is_the_reference(text):
    slip = read_bill(text)

    assert (slip.reference, slip.origins["reference"].rule) == (
        "K7/42QM",
        "find_labelled_reference",
    )


@pytest.mark.parametrize("value", ["Invoice 418", "Tessaro", "04.01.2027"])
def test_labelled_text_is_the_message_and_no_reference(value):
    slip = read_bill(f"Payment reference: {value}")

    assert (slip.message, slip.reference) == (value, None)


def test_qr_iban_takes_no_labelled_code():
    assert read_bill("Payment reference: K7PX42", iban_line=QR_IBAN_LINE).reference is None


@pytest.mark.parametrize(
    "text",
    [
        "Zahlbar bis Mitte Februar",
        "Zahlbar bis Mitte Februar 2027",
        "Payable jusqu'à mi-février",
        "Pagabile entro metà febbraio",
        "Please pay by mid-February.",
    ],
)
def test_middle_of_a_month_is_its_15th(text):
    assert read_bill(text).due_date == date(2027, 2, 15)


@pytest.mark.parametrize("text", ["Terms: NET30", "Net-30", "2/10, n/30"])
def test_term_code_gives_the_due_date(text):
    slip = read_bill(text)

    assert (slip.due_date, slip.origins["dueDate"].rule) == (date(2027, 2, 3), "_read_term_codes")


def test_article_number_is_no_term_code():
    assert read_bill("NET30  Patch cable  80.00").due_date is None


def test_missed_due_date_without_a_year_precedes_the_reminder():
    text = "Invoice 418 (due 15 December)\n\nPlease transfer the total by 14 January."

    assert read_bill(text, title="Reminder").due_date == date(2027, 1, 14)


@pytest.mark.parametrize(
    "text",
    [
        "Der Versand erfolgt nach eingegangener Zahlung.",
        "Les attestations suivent après paiement effectué.",
        "Gli attestati saranno inviati a pagamento avvenuto.",
        "Certificates follow after payment is received.",
    ],
)
def test_action_after_the_payment_does_not_settle_the_bill(text):
    assert read_bill(text).amount == 80


def test_field_named_invoice_gives_the_number():
    assert read_bill("Rechnung:  W-77120", title="Rechnung").invoice_number == "W-77120"


@pytest.mark.parametrize(
    "text",
    [
        "Rg. 7712 vom 01.11.2026",
        "Fact. 7712 du 01.11.2026",
        "Fatt. 7712 del 01.11.2026",
        "Inv. 7712 dated 01.11.2026",
    ],
)
def test_reminder_quotes_its_bill_by_an_abbreviation(text):
    slip = read_bill(text, title="Reminder")

    assert (slip.invoice_number, slip.invoice_date) == ("7712", date(2026, 11, 1))


def test_town_precedes_the_country_in_an_address_without_a_postal_code():
    slip = read_bill("Account holder: Liffey Events Ltd, 3 Lapps Quay, Cork, Ireland")

    assert slip.creditor_address == Address("Lapps Quay", "3", None, "Cork", "IE")


def test_creditor_is_read_from_a_later_worksheet():
    workbook = Workbook()
    for row in (["Tag", "Stunden"], ["Montag", 2]):
        workbook.active.append(row)
    sheet = workbook.create_sheet("Blatt 2")
    lines = ("Velowerk Egli GmbH", "Seeweg 2", "3011 Bern", "Rechnung", "Total CHF 80.00")
    for line in (*lines, "Zahlbar bis 03.02.2027", IBAN_LINE):
        sheet.append([line])

    (slip,) = extract_file(save_office_file(workbook)).slips

    assert (slip.creditor_name, slip.creditor_address.town) == ("Velowerk Egli GmbH", "Bern")
