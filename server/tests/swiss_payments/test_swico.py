from datetime import date, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from couvert.swiss_payments.swico import parse_billing_information


@pytest.mark.parametrize(
    "line",
    [
        "//S1/11/270104/40/2:10;0:30",
        "//S1/11/270104/40/0:30;2:10",
        "//S1/11/2701041530/40/2.00:10;0.00:30",
        "//S1/10/7/11/270104/20//30/106017086/40/0:30",
        r"//S1/10/X\/11\/260101/11/270104/40/0:30",
    ],
)
def test_due_date_is_invoice_date_plus_net_term(line):
    assert parse_billing_information(line).due_date == date(2027, 2, 3)


@pytest.mark.parametrize(
    "line",
    [
        "",
        "Thank you",
        "//S1/11/270104",
        "//S1/40/0:30",
        "//S1/11/270104/40/2:10",
        "//S1/11/271304/40/0:30",
        "//S1/date/11/270104/40/0:30",
    ],
)
def test_incomplete_or_invalid_line_has_no_due_date(line):
    assert parse_billing_information(line).due_date is None


@given(st.dates(date(2000, 1, 1), date(2099, 12, 31)), st.integers(0, 365), st.text())
def test_escaped_invoice_number_does_not_affect_due_date(invoice_date, day_count, number):
    escaped_number = number.replace("\\", r"\\").replace("/", r"\/")
    line = f"//S1/10/{escaped_number}/11/{invoice_date:%y%m%d}/40/0:{day_count}"

    assert parse_billing_information(line).due_date == invoice_date + timedelta(days=day_count)


@given(st.text("/\\0123456789;."))
def test_line_without_conditions_never_has_due_date(text):
    assert parse_billing_information(f"//S1/11/{text}").due_date is None


def test_invoice_number_is_unescaped():
    assert parse_billing_information(r"//S1/10/X.66711\/8824").invoice_number == "X.66711/8824"


@pytest.mark.parametrize("value", ["106017086", "CHE-106.017.086"])
def test_vat_number_gets_its_printed_format(value):
    assert parse_billing_information(f"//S1/30/{value}").vat_number == "CHE-106.017.086"


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("8.1", [("8.1", "None")]),
        ("8.1:553.39;2.6:-40", [("8.1", "553.39"), ("2.6", "-40")]),
        ("8.1;2.6", []),
        ("8.1:553.39;none", []),
    ],
)
def test_vat_rates_are_read_only_if_all_are_usable(value, expected):
    rates = parse_billing_information(f"//S1/32/{value}").vat_rates

    assert [(str(rate.rate), str(rate.net_amount)) for rate in rates] == expected
