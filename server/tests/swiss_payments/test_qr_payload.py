from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from couvert.swiss_payments.address import Address
from couvert.swiss_payments.qr_payload import QrBill, parse_qr_payload
from couvert.swiss_payments.swico import BillingInformation
from tests.swiss_payments.payloads import create_payload

PAYLOAD = create_payload()


@pytest.mark.parametrize(
    "payload",
    [
        pytest.param(PAYLOAD, id="conforming"),
        pytest.param(PAYLOAD.replace("\n", "\r\n"), id="CRLF"),
        pytest.param(PAYLOAD.replace("\n", "\r"), id="CR"),
        pytest.param(PAYLOAD + " \n\n\n\n\n", id="trailing lines"),
        pytest.param("\ufeff\\000026" + PAYLOAD, id="leading characters"),
        pytest.param(PAYLOAD.replace("0200", "0210"), id="version 0210"),
        pytest.param(create_payload(iban="CH44 3199 9123 0008 8901 2"), id="spaces in IBAN"),
        pytest.param(create_payload(amount="1'949.75"), id="grouped amount"),
        pytest.param(
            create_payload(reference=("QRR", "21 00000 00003 13947 14300 09017")),
            id="spaces in reference",
        ),
    ],
)
def test_payload_is_read_despite_deviation(payload):
    assert parse_qr_payload(payload) == QrBill(
        iban="CH4431999123000889012",
        creditor_name="Sanitär Brunner AG",
        creditor_address=Address("Aarestrasse", "14", "3011", "Bern", "CH"),
        amount=Decimal("1949.75"),
        currency="CHF",
        debtor_name=None,
        debtor_address=Address(),
        reference="210000000003139471430009017",
        message=None,
        billing_information=BillingInformation(),
        is_well_formed=True,
    )


@pytest.mark.parametrize("payload", ["", "https://example.com/SPC", "BCD\n002\n1", "SPC\n0100\n1"])
def test_other_code_is_not_a_bill(payload):
    assert parse_qr_payload(payload) is None


@pytest.mark.parametrize(
    ("text", "expected"), [("", None), (".30", Decimal("0.30")), ("50", Decimal("50.00"))]
)
def test_short_amount_is_read(text, expected):
    assert parse_qr_payload(create_payload(amount=text)).amount == expected


@pytest.mark.parametrize("amount", ["-5.00", "1e3", "NaN", "1.234", "1,234", "1000000000.00"])
def test_invalid_amount_makes_payload_malformed(amount):
    bill = parse_qr_payload(create_payload(amount=amount))

    assert (bill.amount, bill.is_well_formed) == (None, False)


@pytest.mark.parametrize(
    ("street_line", "town_line", "expected"),
    [
        ("Rue du Lac 3b", "1800 Vevey", Address("Rue du Lac", "3b", "1800", "Vevey", "CH")),
        ("Postfach", "FL-9490 Vaduz", Address("Postfach", None, "9490", "Vaduz", "LI")),
        ("", "NL-3511 KC Utrecht", Address(None, None, "3511 KC", "Utrecht", "NL")),
        ("", "Schweiz", Address(country="CH")),
    ],
)
def test_combined_address_is_split(street_line, town_line, expected):
    payload = create_payload(creditor=("K", "Muster AG", street_line, town_line, "", "", "CH"))

    assert parse_qr_payload(payload).creditor_address == expected


@given(st.integers(4, 30))
def test_stray_line_break_makes_payload_malformed(line_index):
    lines = PAYLOAD.split("\n")
    lines.insert(line_index, "")

    assert not parse_qr_payload("\n".join(lines)).is_well_formed


def test_details_after_stray_line_break_are_recovered():
    bill = parse_qr_payload(PAYLOAD.replace("Aarestrasse", "Aare-\nstrasse"))

    assert (bill.amount, bill.reference) == (Decimal("1949.75"), "210000000003139471430009017")


@given(st.decimals(Decimal("0.01"), Decimal("999999999.99"), places=2))
def test_any_amount_is_read_exactly(amount):
    assert parse_qr_payload(create_payload(amount=str(amount))).amount == amount


@given(st.integers(9, len(PAYLOAD) - 4), st.text(st.characters(exclude_characters="Dd")))
def test_truncated_payload_is_malformed(length, suffix):
    assert not parse_qr_payload(PAYLOAD[:length] + suffix).is_well_formed


def test_debtor_is_read():
    debtor = ("S", "Anna Keller", "Lindenweg", "4", "3007", "Bern", "CH")

    bill = parse_qr_payload(create_payload(debtor=debtor))

    assert (bill.debtor_name, bill.debtor_address.town) == ("Anna Keller", "Bern")
