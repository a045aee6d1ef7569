from datetime import date

import pytest

from couvert.swiss_payments.camt.free_text import find_reference_in_text
from couvert.swiss_payments.camt.parser import parse_camt
from couvert.swiss_payments.camt.transactions import iterate_booked_transactions
from couvert.swiss_payments.xml_messages import InvalidMessageError
from tests.factories.camt import build_camt, build_details, build_entry

QR_REFERENCE = "210000000003139471430009017"


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "not well-formed XML"),
        (build_camt(build_entry())[:-30], "not well-formed XML"),
        (b'<?xml version="1.0" encoding="unknown"?><a/>', "not well-formed XML"),
        (b'<!DOCTYPE a [<!ENTITY b "c">]><a>&b;</a>', "DTDForbidden"),
        (build_camt().replace(b"camt.054", b"camt.052"), "expected a camt.053 or camt.054"),
        (build_camt(iban=""), "Acct/Id/IBAN is missing"),
        (build_camt(build_entry(amount="-5.00")), "Amt must have"),
        (build_camt(build_entry(amount="NaN")), "Amt must have"),
        (build_camt(build_entry(amount="1.005")), "Amt must have"),
        (build_camt(build_entry(currency="")), "Ccy of Amt"),
        (build_camt(build_entry(direction="BOTH")), "CdtDbtInd must be CRDT or DBIT"),
        (build_camt(build_entry(value_date="05.01.2027")), "ValDt must be"),
    ],
)
def test_invalid_file_is_refused_with_its_cause(content, expected_message):
    with pytest.raises(InvalidMessageError, match=expected_message):
        parse_camt(content)


@pytest.mark.parametrize(
    ("text", "expected"),
    [("100", "100.00"), ("474.4", "474.40"), (".3", "0.30"), ("5.25000", "5.25")],
)
def test_amount_has_two_decimals(text, expected):
    [transaction] = parse_camt(build_camt(build_entry(amount=text)))

    assert str(transaction.amount) == expected


def test_value_date_can_have_a_time_zone():
    [transaction] = parse_camt(build_camt(build_entry(value_date="2027-01-05+01:00")))

    assert transaction.value_date == date(2027, 1, 5)


def test_reference_in_the_text_of_a_batch_is_not_attributed_to_its_transactions():
    entry = build_entry(build_details(), build_details(), amount="160.00", text=QR_REFERENCE)

    assert [transaction.reference for transaction in parse_camt(build_camt(entry))] == [None, None]


def test_equal_transactions_of_one_file_have_different_keys():
    transactions = parse_camt(build_camt(build_entry(), build_entry()))

    assert [key for key, _ in iterate_booked_transactions(transactions)] == [
        "CH6307990000471100815|E1|CRDT|None|80.00|0",
        "CH6307990000471100815|E1|CRDT|None|80.00|1",
    ]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Ref. 21 00000 00003 13947 14300 09017, danke", QR_REFERENCE),
        ("05.01.2027 21 00000 00003 13947 14300 09017 100.00", QR_REFERENCE),
        ("top-up rf18 5390 0754 7034 for January", "RF18539007547034"),
        ("21 00000 00003 13947 14300 09018", None),
        ("Guthaben aufladen", None),
    ],
)
def test_reference_is_found_in_free_text(text, expected):
    assert find_reference_in_text(text) == expected
