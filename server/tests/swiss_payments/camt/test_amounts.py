import pytest

from couvert.swiss_payments.camt.parser import parse_camt
from tests.factories.camt import build_camt, build_details, build_entry

QR_REFERENCE = "210000000003139471430009017"
WITHOUT_AMOUNT = build_details(QR_REFERENCE, amount="")


def build_instructed_details(amount):
    return f'<TxDtls><AmtDtls><InstdAmt><Amt Ccy="CHF">{amount}</Amt></InstdAmt></AmtDtls></TxDtls>'


def parse_entry(*details, **entry_values):
    """Return the amount of each transaction, with a note if it cannot be booked as it is."""
    return [
        f"{item.amount}{' total' * item.is_batch_total}{' mismatch' * item.has_sum_mismatch}"
        for item in parse_camt(build_camt(build_entry(*details, **entry_values)))
    ]


def test_batch_is_itemized_by_its_instructed_amounts():
    details = map(build_instructed_details, ["30", "50"])

    assert parse_entry(*details, batch_size=2) == ["30.00", "50.00"]


def test_credit_less_a_fee_has_its_booked_amount():
    assert parse_entry(build_instructed_details("87")) == ["80.00"]


@pytest.mark.parametrize("direction", ["CRDT", "DBIT"])
def test_instructed_amount_below_an_unmarked_total_is_kept(direction):
    details = build_instructed_details("30")

    assert parse_entry(details, batch_size="", direction=direction) == ["30.00 mismatch"]


@pytest.mark.parametrize(
    "details",
    [[WITHOUT_AMOUNT], [WITHOUT_AMOUNT] * 2, [build_details(QR_REFERENCE)]],
    ids=["one without an amount", "two without an amount", "one with the total"],
)
def test_transaction_never_gets_the_total_of_its_batch(details):
    assert parse_entry(*details, batch_size=2) == ["80.00 total"]


def test_batch_with_a_missing_amount_keeps_its_total_and_the_stated_amounts():
    details = [WITHOUT_AMOUNT, build_details(amount="30")]

    assert parse_entry(*details, batch_size="") == ["80.00 total", "30.00 mismatch"]


def test_single_transaction_without_an_amount_has_that_of_its_entry():
    assert parse_entry(WITHOUT_AMOUNT) == ["80.00"]
