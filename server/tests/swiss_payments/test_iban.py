import pytest
from hypothesis import given
from hypothesis import strategies as st

from couvert.swiss_payments.iban import (
    create_iban,
    format_iban,
    is_qr_iban,
    is_valid_iban,
    normalize_iban,
)

swiss_ibans = st.builds(
    create_iban,
    st.sampled_from(["CH", "LI"]),
    st.from_regex(r"[0-9]{5}[A-Z0-9]{12}", fullmatch=True),
)


@pytest.mark.parametrize(
    "typed_iban",
    [
        "CH93 0076 2011 6238 5295 7",
        " ch9300762011623852957\n",
        "CH93-0076-2011-6238-5295-7",
        "IBAN: CH93\u00a00076\u202f2011 6238 5295 7",
        "\u202aCH93 0076 2011 6238 5295 7\u200b",
    ],
)
def test_typed_iban_is_normalized(typed_iban):
    assert normalize_iban(typed_iban) == "CH9300762011623852957"


@pytest.mark.parametrize(
    "iban", ["", "CH93", "CH9400762011623852957", "CH930076201162385295", "XX9300762011623852957"]
)
def test_malformed_iban_is_invalid(iban):
    assert not is_valid_iban(iban)


def test_foreign_iban_is_valid():
    assert is_valid_iban("FR14 2004 1010 0505 0001 3M02 606")


@pytest.mark.parametrize(
    ("institution_id", "expected"),
    [("29999", False), ("30000", True), ("31999", True), ("32000", False)],
)
def test_qr_iban_is_decided_by_institution_id(institution_id, expected):
    assert is_qr_iban(create_iban("CH", f"{institution_id}123000889012")) is expected


def test_iban_is_formatted_in_groups_of_four():
    assert format_iban("CH9300762011623852957") == "CH93 0076 2011 6238 5295 7"


@given(swiss_ibans)
def test_created_iban_is_valid(iban):
    assert is_valid_iban(iban)


@given(swiss_ibans)
def test_normalizing_reverses_formatting(iban):
    assert normalize_iban(format_iban(iban).lower()) == iban


@given(swiss_ibans, st.integers(2, 8), st.integers(1, 9))
def test_one_wrong_digit_invalidates_iban(iban, index, offset):
    wrong_digit = (int(iban[index]) + offset) % 10

    assert not is_valid_iban(f"{iban[:index]}{wrong_digit}{iban[index + 1 :]}")


@given(st.text(max_size=16))
def test_arbitrary_account_part_is_invalid(text):
    assert not is_valid_iban(f"CH93{text}")
