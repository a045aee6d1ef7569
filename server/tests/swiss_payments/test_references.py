import pytest
from hypothesis import given
from hypothesis import strategies as st

from couvert.swiss_payments.references import (
    ReferenceViolation,
    create_creditor_reference,
    create_qr_reference,
    find_reference_violation,
    is_valid_creditor_reference,
    is_valid_qr_reference,
    normalize_reference,
)
from couvert.swiss_payments.separators import group_characters

QR_IBAN = "CH4431999123000889012"
IBAN = "CH9300762011623852957"

qr_references = st.from_regex(r"[0-9]{1,26}", fullmatch=True).map(create_qr_reference)
creditor_references = st.from_regex(r"[A-Z0-9]{1,21}", fullmatch=True).map(
    create_creditor_reference
)


def test_qr_reference_gets_its_check_digit():
    assert create_qr_reference("21000000000313947143000901") == "210000000003139471430009017"


def test_creditor_reference_gets_its_check_digits():
    assert create_creditor_reference("539007547034") == "RF18539007547034"


@pytest.mark.parametrize("create_reference", [create_qr_reference, create_creditor_reference])
def test_overlong_reference_body_is_refused(create_reference):
    with pytest.raises(ValueError, match="must be 1 to"):
        create_reference("1" * 27)


def test_free_text_keeps_its_case_and_spaces():
    assert normalize_reference(" Rechnung 12-3 ") == "Rechnung 12-3"


@pytest.mark.parametrize(
    ("iban", "reference", "expected"),
    [
        (QR_IBAN, "21 00000 00003 13947 14300 09017", None),
        (QR_IBAN, None, ReferenceViolation.QR_REFERENCE_REQUIRED),
        (QR_IBAN, "210000000003139471430009018", ReferenceViolation.INVALID_QR_REFERENCE),
        (QR_IBAN, "RF18539007547034", ReferenceViolation.INVALID_QR_REFERENCE),
        (IBAN, "rf18 5390 0754 7034", None),
        (IBAN, "RF19539007547034", ReferenceViolation.INVALID_CREDITOR_REFERENCE),
        (IBAN, "RF-Technik, Rechnung 4", None),
        (IBAN, None, None),
    ],
)
def test_reference_must_suit_iban(iban, reference, expected):
    assert find_reference_violation(iban, reference) is expected


@given(qr_references)
def test_formatted_qr_reference_is_valid(reference):
    assert is_valid_qr_reference(group_characters(reference, 5))


@given(creditor_references)
def test_formatted_creditor_reference_is_valid_in_lower_case(reference):
    assert is_valid_creditor_reference(group_characters(reference, 4).lower())


@given(qr_references, st.integers(0, 26), st.integers(1, 9))
def test_one_wrong_digit_invalidates_qr_reference(reference, index, offset):
    digits = list(reference)
    digits[index] = str((int(digits[index]) + offset) % 10)

    assert not is_valid_qr_reference("".join(digits))


@given(st.text())
def test_creditor_reference_with_symbol_is_invalid(text):
    assert not is_valid_creditor_reference(f"RF18{text}!")
