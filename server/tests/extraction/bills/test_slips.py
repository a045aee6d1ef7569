from decimal import Decimal

import pytest

from couvert.extraction.results import PaymentSlip
from couvert.swiss_payments.address import Address
from tests.extraction.builders import create_page, read_slips
from tests.swiss_payments.payloads import create_payload

DIRECT_DEBIT_NOTICE = "Der Betrag wird Ihrem Konto belastet. Bitte nicht einzahlen."
PAYMENT_PART = """
Sanitär Brunner AG, IBAN CH93 0076 2011 6238 5295 7

Zahlteil            Konto / Zahlbar an
                    CH44 3199 9123 0008 8901 2
                    Sanitär Brunner AG
                    Aarestrasse 14
                    3011 Bern
                    Referenz
                    21 00000 00003 13947 14300 09017
Währung  Betrag     Zusätzliche Informationen
CHF      1 949.75   Rate 2
                    Zahlbar durch
"""


def test_valid_code_is_confident():
    (slip,) = read_slips(create_page("Total CHF 5.00", create_payload()))

    assert (slip.amount, slip.confidence, slip.fields_to_check) == (Decimal("1949.75"), 1.0, ())


@pytest.mark.parametrize(
    ("payload_fields", "expected_field"),
    [
        ({"iban": "CH4531999123000889012"}, "iban"),
        ({"iban": "DE89370400440532013000", "reference": ("NON", "")}, "iban"),
        ({"iban": "CH9300762011623852957"}, "reference"),
        ({"reference": ("QRR", "210000000003139471430009018")}, "reference"),
        ({"reference": ("NON", "")}, "reference"),
        ({"amount": ""}, "amount"),
    ],
)
def test_defective_field_of_code_is_marked(payload_fields, expected_field):
    (slip,) = read_slips(create_page("", create_payload(**payload_fields)))

    assert (slip.confidence, slip.fields_to_check) == (0.75, (expected_field,))


def test_shifted_payload_is_not_confident():
    assert read_slips(create_page("", create_payload(message="A\nB")))[0].confidence == 0.7


def test_repeated_code_is_one_slip():
    page = create_page("", create_payload())

    assert len(read_slips(page, page)) == 1


def test_marketing_code_is_skipped():
    assert read_slips(create_page("", "https://example.com")) == ()


def test_notice_with_zero_amount_overrules_text():
    text = "Rechnung\nTotal CHF 80.00\nIBAN CH93 0076 2011 6238 5295 7"
    payload = create_payload(amount="0.00", message="NICHT ZUR ZAHLUNG VERWENDEN")

    assert read_slips(create_page(text, payload)) == ()


def test_zero_amount_without_notice_is_an_open_amount():
    (slip,) = read_slips(create_page("Rechnung", create_payload(amount="0.00")))

    assert (slip.amount, slip.fields_to_check) == (None, ("amount",))


def test_code_on_direct_debit_notice_is_not_a_slip():
    assert read_slips(create_page(DIRECT_DEBIT_NOTICE, create_payload())) == ()


def test_slip_from_before_ocr_is_marked_instead_of_dropped():
    (slip,) = read_slips(create_page(DIRECT_DEBIT_NOTICE, create_payload(), needs_ocr=True))

    assert (slip.confidence, slip.fields_to_check) == (0.75, ("amount",))


def test_conditional_payment_statement_does_not_lower_confidence():
    page = create_page("Falls Sie bereits bezahlt haben, danken wir Ihnen.", create_payload())

    assert read_slips(page)[0].confidence == 1.0


@pytest.mark.parametrize("row", ["Saldo  0.00", "Zahlung erhalten  -1949.75"])
def test_row_of_earlier_bill_does_not_lower_confidence(row):
    page = create_page(f"{row}\nRechnungsbetrag  1949.75", create_payload())

    assert read_slips(page)[0].confidence == 1.0


def test_code_with_deadline_is_marked_instead_of_dropped():
    text = "Rechnung / Quittung\n\nZahlbar innert 30 Tagen\n\nBetrag dankend erhalten:"

    (slip,) = read_slips(create_page(text, create_payload()))

    assert slip.fields_to_check == ("amount",)


def test_printed_payment_part_is_read_without_code():
    assert read_slips(create_page(PAYMENT_PART)) == (
        PaymentSlip(
            page_index=0,
            creditor_name="Sanitär Brunner AG",
            creditor_address=Address("Aarestrasse", "14", "3011", "Bern", "CH"),
            iban="CH4431999123000889012",
            reference="210000000003139471430009017",
            amount=Decimal("1949.75"),
            currency="CHF",
            message="Rate 2",
            due_date=None,
            confidence=0.65,
            fields_to_check=("creditorName", "creditorAddress", "iban", "reference", "amount"),
        ),
    )


def test_ocr_confusions_are_undone_by_check_digits():
    text = PAYMENT_PART.replace("0008 8901", "OOO8 B9Ol").replace("00003", "O0OO3")

    (slip,) = read_slips(create_page(text))

    assert (slip.iban, slip.reference) == ("CH4431999123000889012", "210000000003139471430009017")


def test_printed_copy_of_decoded_slip_is_not_a_second_slip():
    pages = [create_page(PAYMENT_PART), create_page("", create_payload(message="Rate 2"))]

    assert len(read_slips(*pages)) == 1


@pytest.mark.parametrize(
    ("is_text_complete", "expected"), [(False, ["Rate 3"]), (True, ["Rate 3", "Rate 2"])]
)
def test_slips_from_text_follow_those_from_codes(is_text_complete, expected):
    pages = [create_page(PAYMENT_PART), create_page("", create_payload(message="Rate 3"))]

    slips = read_slips(*pages, is_text_complete=is_text_complete)

    assert [slip.message for slip in slips] == expected


def test_each_value_of_a_printed_payment_part_has_an_origin():
    (slip,) = read_slips(create_page(PAYMENT_PART))

    assert {field: origin.rule for field, origin in slip.origins.items()} == {
        "creditorName": "_read_payment_part",
        "creditorAddress": "_read_payment_part",
        "iban": "_read_payment_part",
        "amount": "_read_payment_part",
        "reference": "find_reference",
        "currency": "find_currency",
    }
