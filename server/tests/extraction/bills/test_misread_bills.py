"""Synthetic bills that each have one property which is easy to misread."""

import pytest

from tests.extraction.builders import extract_file, read_fixture


def read_bills(file_name):
    slips = extract_file(read_fixture(f"defects/{file_name}")).slips
    return [(str(slip.amount), str(slip.due_date)) for slip in slips]


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [
        ("compound-number.txt", [("80.00", "2027-03-26")]),
        ("label-payee.txt", [("184.00", "2027-02-10")]),
        ("month-first-date.txt", [("950.00", "2027-02-03")]),
        ("month-may.txt", [("600.00", "2027-05-15")]),
        ("net-total.txt", [("571.00", "2027-02-10")]),
        ("paid-by-card.txt", []),
        ("spacing-diaeresis.pdf", [("318.40", "2027-02-10")]),
        ("two-bills.pdf", [("318.40", "2027-02-10"), ("2140.00", "2027-02-28")]),
        ("zero-as-open-amount.pdf", [("None", "2027-02-10")]),
    ],
)
def test_file_gives_its_amounts_and_due_dates(file_name, expected):
    assert read_bills(file_name) == expected
