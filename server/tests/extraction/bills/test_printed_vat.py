import pytest

from couvert.extraction.bills.vat_lines import find_vat_lines
from couvert.extraction.bills.vat_number import find_vat_number
from couvert.extraction.tokens.page import tokenize_text


def read_vat_lines(text):
    lines = find_vat_lines([tokenize_text(text)])
    return [f"{line.rate.normalize()}% {line.amount}" for line in lines.value] if lines else []


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("CHE-106.017.086 MWST", "CHE-106.017.086"),
        ("N° TVA  CHE 106 017 086", "CHE-106.017.086"),
        ("USt-IdNr.: DE 136 695 976", "DE136695976"),
        ("Ihre USt-IdNr.: ATU12345678\nUSt-IdNr.: DE136695976", "DE136695976"),
        ("UID: ATU12345678", "ATU12345678"),
        ("UID: CHE-106.017.086", None),
        ("MWST  DE89 3704 0044 0532 0130 00", None),
    ],
)
def test_vat_number_is_the_creditors_beside_the_name_of_the_tax(text, expected):
    number = find_vat_number([tokenize_text(text)])

    assert (number and number.value) == expected


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("Netto  200.00\nMWST 8.1 % auf 200.00  16.20", id="added"),
        pytest.param("Total 216.20\ndont TVA 8.1%: 16.20", id="included"),
        pytest.param("Netto  199.80\nMWST  8.1%  16.20", id="rounded"),
        pytest.param("Satz    Netto     MWST\n8.1%    200.00    16.20", id="table"),
        pytest.param("MwSt-%    Netto     Betrag\n8.1       200.00    16.20", id="bare rate"),
        pytest.param("MWST  200.00  8.1  16.20", id="bare rate in a named row"),
        pytest.param("Netto     MWST 8.1%\n200.00    16.20", id="heading"),
    ],
)
def test_amount_is_the_share_of_a_printed_amount(text):
    assert read_vat_lines(text) == ["8.1% 16.20"]


def test_amounts_of_two_rates_are_confirmed_by_their_sum():
    text = "Net total: 500.00\nVAT 7%: 14.00\nVAT 19%: 57.00"

    assert read_vat_lines(text) == ["7% 14.00", "19% 57.00"]


def test_total_of_a_rate_outranks_its_items():
    text = "Kette  100.00  MWST 8.1%  8.10\nNetto  300.00\nMWST 8.1%  24.30"

    assert read_vat_lines(text) == ["8.1% 24.30"]


def test_rate_without_a_printed_share_has_no_amount():
    assert read_vat_lines("Total inkl. 8.1% MWST  108.10") == ["8.1% None"]


@pytest.mark.parametrize(
    "text",
    [
        "Total inkl. MWST 100.00, abzüglich 2% Skonto 2.00",
        "Menge    Preis    Total inkl. MWST\n10       5.00     50.00",
    ],
)
def test_other_number_is_not_a_rate(text):
    assert read_vat_lines(text) == []
