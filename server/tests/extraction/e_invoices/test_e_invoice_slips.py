from base64 import b64encode
from datetime import date
from decimal import Decimal

import pytest

from benchmarks.extraction_capture import encode_image
from tests.extraction.builders import create_qr_image, extract_file
from tests.factories.e_invoices import IBAN, PRINTED_BILL, create_cii, render_e_invoice
from tests.swiss_payments.payloads import create_epc_payload

OTHER_IBAN = "DE02120300000000202051"
REFERENCE = "<PaymentReference>RF18539007547034</PaymentReference>"


def read_e_invoice(html=PRINTED_BILL, **xml_values):
    return extract_file(render_e_invoice(create_cii(**xml_values), html)).slips


def create_code_tag():
    image = encode_image(create_qr_image(create_epc_payload()), "PNG")
    return f"<img src='data:image/png;base64,{b64encode(image).decode()}'>"


def test_e_invoice_that_the_print_confirms_is_confident():
    [slip] = read_e_invoice()

    assert (slip.iban, slip.amount, slip.due_date) == (IBAN, Decimal("214.20"), date(2027, 2, 3))
    assert (slip.confidence, slip.fields_to_check) == (0.95, ())


def test_confirmed_value_has_the_box_of_its_print():
    [slip] = read_e_invoice()

    assert slip.origins["amount"].rule == "read_e_invoice"
    assert slip.origins["amount"].box.bottom < slip.origins["iban"].box.bottom


def test_invoice_number_is_the_message_without_a_reference():
    assert read_e_invoice()[0].message == "2027-114"


@pytest.mark.parametrize("xml_values", [{"iban": OTHER_IBAN}, {"amount": "914.20"}])
def test_print_replaces_a_value_that_it_contradicts(xml_values):
    [slip] = read_e_invoice(**xml_values)

    assert (slip.iban, slip.amount, slip.confidence) == (IBAN, Decimal("214.20"), 0.7)


@pytest.mark.parametrize(("printed", "expected"), [("", 0.7), ("<p>RF18 5390 0754 7034", 0.95)])
def test_reference_must_be_printed_too(printed, expected):
    [slip] = read_e_invoice(PRINTED_BILL + printed, settlement=REFERENCE)

    assert (slip.reference, slip.confidence) == ("RF18539007547034", expected)


def test_iban_that_is_not_printed_is_to_be_checked():
    [slip] = read_e_invoice(PRINTED_BILL.partition("<p>IBAN")[0])

    assert (slip.iban, "iban" in slip.fields_to_check) == (IBAN, True)


def test_currency_that_cannot_be_paid_is_left_empty():
    [slip] = read_e_invoice(currency="GBP")

    assert (slip.currency, "currency" in slip.fields_to_check) == (None, True)


@pytest.mark.parametrize("xml_values", [{"type_code": "381"}, {"means_code": "59"}])
def test_credit_note_or_direct_debit_has_no_slip_whatever_is_printed(xml_values):
    html = f"{PRINTED_BILL}<p>Bitte überweisen Sie den Betrag.{create_code_tag()}"

    assert read_e_invoice(html, **xml_values) == ()


def test_printed_direct_debit_counts_if_the_xml_has_no_account():
    html = "<h1>Rechnung</h1><p>Der Betrag von 214,20 € wird per Lastschrift eingezogen."

    assert read_e_invoice(html, iban="") == ()


def test_code_and_e_invoice_are_one_slip_with_the_values_of_both():
    [slip] = read_e_invoice(f"<p>{'Vielen Dank. ' * 40}{create_code_tag()}")

    assert (slip.confidence, slip.vat_number, slip.creditor_address.town) == (
        1.0,
        "DE136695976",
        "Lörrach",
    )
    assert slip.origins["vatNumber"].rule == "add_e_invoice_data"


def test_damaged_xml_leaves_the_print_to_be_read():
    html = f"{PRINTED_BILL}<p>Bitte überweisen Sie den Betrag bis 03.02.2027."

    [slip] = extract_file(render_e_invoice(create_cii()[:400], html)).slips

    assert (slip.amount, slip.confidence) == (Decimal("214.20"), 0.5)
