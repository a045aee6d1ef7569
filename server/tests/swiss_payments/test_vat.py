from decimal import Decimal

import pytest

from couvert.swiss_payments.vat import (
    compute_vat_in_gross,
    compute_vat_on_net,
    normalize_vat_number,
)


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("CHE 106 017 086 MWST", "CHE-106.017.086"),
        ("de 136 695 976", "DE136695976"),
        ("ATU12345678", "ATU12345678"),
        ("201/113/40209", None),
        ("CHE-106.017", None),
        ("UNBEKANNT", None),
    ],
)
def test_vat_number_is_normalized(value, expected):
    assert normalize_vat_number(value) == expected


def test_vat_on_a_net_amount_rounds_half_up():
    assert compute_vat_on_net(Decimal("5.00"), Decimal("8.1")) == Decimal("0.41")


def test_gross_amount_includes_its_vat():
    assert compute_vat_in_gross(Decimal("108.10"), Decimal("8.1")) == Decimal("8.10")
