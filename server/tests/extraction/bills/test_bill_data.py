"""A bill's number, date and debtor, and which pages and source each value is from."""

from datetime import date
from decimal import Decimal

import pytest

from couvert.extraction.bills.bill_number import find_bill_number
from couvert.extraction.bills.debtor import find_debtor
from couvert.extraction.results import VatLine
from couvert.extraction.tokens.page import tokenize_text
from couvert.swiss_payments.address import Address, Party
from tests.extraction.builders import create_page, read_slips
from tests.swiss_payments.payloads import create_payload

BILL = "Rechnung Nr. 114\nRechnungsdatum: 04.01.2027\nMWST 8.1 %  81.00\nTotal CHF 1081.00"
SENDER = "Malerei Egli GmbH\nFalkgasse 9\n3280 Murten\nTel. 026 555 01 02\n\n\n"
ANNA = "Anna Keller\nLindenweg 4\n3007 Bern"


def create_instalment(amount, message):
    return create_payload(amount=amount, message=message)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Rechnungsnummer: 01.234.567.8-2027-1", "01.234.567.8-2027-1"),
        ("Rechnung Nr. 7 vom 04.01.2027", "7"),
        ("Handelsrechnung (380) Nr. 471102", "471102"),
        ("Facture FA-2027/0009", "FA-2027/0009"),
        ("Invoice no.  Customer no.\nR-5783       415", "R-5783"),
        ("Jahresrechnung 2026", None),
        ("Rechnung 04.01.2027", None),
        ("Rechnung 120.50", None),
    ],
)
def test_number_follows_its_label(text, expected):
    found = find_bill_number([tokenize_text(text)])

    assert (found and found[1].text) == expected


@pytest.mark.parametrize(
    ("text", "rule"),
    [
        (f"Frau\n{ANNA}", "_find_addressee"),
        (f"Rechnungsadresse:\n{ANNA}", "find_labelled_debtor"),
    ],
)
def test_debtor_is_the_labelled_party_or_the_addressee(text, rule):
    debtor = find_debtor([tokenize_text(f"{SENDER}{text}" + "\n\n\nRechnung" * 10)])

    assert debtor.value == Party("Anna Keller", Address("Lindenweg", "4", "3007", "Bern"))
    assert debtor.origin.rule == rule


def test_delivery_address_is_not_the_debtor():
    page = tokenize_text(f"{SENDER}Lieferadresse:\n{ANNA}" + "\n\n\nRechnung" * 10)

    assert find_debtor([page]) is None


def test_code_supplies_the_debtor():
    payload = create_payload(debtor=("S", "Urs Meier", "", "", "8004", "Zürich", "CH"))

    [slip] = read_slips(create_page(f"Zahlbar durch\n{ANNA}", payload))

    assert slip.debtor_name == "Urs Meier"


def test_swico_data_outranks_the_print():
    payload = create_payload(billing_information="//S1/10/B-77/11/270105/30/106017086")

    [slip] = read_slips(create_page(BILL, payload))

    assert (slip.invoice_number, slip.invoice_date, slip.vat_number) == (
        "B-77",
        date(2027, 1, 5),
        "CHE-106.017.086",
    )
    assert slip.origins["invoiceNumber"].rule == "_read_swico_data"


@pytest.mark.parametrize(
    ("rates", "expected"), [("8.1", ["8.10"]), ("8.1:50;2.6:52.70", ["4.05", "1.37"])]
)
def test_swico_rates_give_their_amounts(rates, expected):
    payload = create_payload(amount="108.10", billing_information=f"//S1/32/{rates}")

    [slip] = read_slips(create_page("", payload))

    assert [str(line.amount) for line in slip.vat_lines] == expected


def test_print_supplies_what_the_code_lacks():
    [slip] = read_slips(create_page(BILL, create_payload(amount="1081.00")))

    assert (slip.invoice_number, slip.invoice_date, slip.vat_lines) == (
        "114",
        date(2027, 1, 4),
        (VatLine(Decimal("8.1"), Decimal("81.00")),),
    )


def test_only_the_slip_for_the_total_gets_the_printed_vat_amount():
    slips = read_slips(
        create_page(BILL, create_instalment("1081.00", "Total")),
        create_page("", create_instalment("540.50", "Rate 1")),
        create_page("", create_instalment("540.50", "Rate 2")),
    )

    assert [(slip.invoice_number, slip.vat_lines[0].amount) for slip in slips] == [
        ("114", Decimal("81.00")),
        ("114", None),
        ("114", None),
    ]


def test_bills_of_one_file_keep_their_own_numbers():
    slips = read_slips(
        create_page(BILL, create_instalment("1081.00", "")),
        create_page("Rechnung Nr. 115", create_instalment("20.00", "")),
    )

    assert [slip.invoice_number for slip in slips] == ["114", "115"]


def test_slips_of_two_creditors_on_one_page_get_no_printed_number():
    other_creditor = ("S", "Elektro Rohr AG", "", "", "3011", "Bern", "CH")

    slips = read_slips(create_page(BILL, create_payload(), create_payload(creditor=other_creditor)))

    assert [slip.invoice_number for slip in slips] == [None, None]
