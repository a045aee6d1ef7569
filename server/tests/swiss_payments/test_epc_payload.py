from decimal import Decimal

import pytest

from couvert.swiss_payments.currency import Currency
from couvert.swiss_payments.epc_payload import EpcTransfer, parse_epc_payload
from tests.swiss_payments.payloads import create_epc_payload, create_payload


def test_every_line_is_read():
    payload = create_epc_payload(amount="EUR12.3", reference="RF18 5390 0754 7034", text="Danke")

    assert parse_epc_payload(payload.replace("\n", "\r\n")) == EpcTransfer(
        iban="DE89370400440532013000",
        creditor_name="Rheinblick Verlag GmbH",
        amount=Decimal("12.30"),
        currency=Currency.EUR,
        reference="RF18539007547034",
        message="Danke",
    )


def test_invoice_number_in_the_reference_line_becomes_the_message():
    transfer = parse_epc_payload(create_epc_payload(reference="RE-2027-114"))

    assert (transfer.reference, transfer.message) == (None, "RE-2027-114")


@pytest.mark.parametrize("amount", ["", "EUR", "EUR0.00"])
def test_payer_chooses_a_missing_amount(amount):
    transfer = parse_epc_payload(create_epc_payload(amount=amount))

    assert (transfer.amount, transfer.currency) == (None, Currency.EUR)


@pytest.mark.parametrize("amount", ["USD12.30", "EUR1.234,50", "EUR-5"])
def test_malformed_amount_line_gives_no_amount(amount):
    assert parse_epc_payload(create_epc_payload(amount=amount)).amount is None


@pytest.mark.parametrize(
    "payload", [create_payload(), "https://example.ch/BCD", "BCD\n002\n1\nSDD\n"]
)
def test_other_code_is_not_a_transfer(payload):
    assert parse_epc_payload(payload) is None
