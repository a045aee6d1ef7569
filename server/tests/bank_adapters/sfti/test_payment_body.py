"""The OpenAPI file accepts unknown and missing details, so these tests compare bodies exactly."""

from dataclasses import replace
from datetime import date
from decimal import Decimal

import pytest

from couvert.bank_adapters.sfti.payment_body import build_payment_body
from couvert.swiss_payments.address import Address, Party
from couvert.swiss_payments.credit_transfer import CreditTransfer, InvalidTransferError
from couvert.swiss_payments.currency import Currency

SWISS_IBAN = "CH9300762011623852957"
GERMAN_IBAN = "DE89370400440532013000"
TRANSFER = CreditTransfer(
    id="0f8fad5bd9cb469fa16570867728950e",
    creditor=Party("Aarlicht Energie AG", Address("Werkstrasse", "8", "5000", "Aarau", "CH")),
    iban="CH4431999123000889012",
    amount=Decimal("1249.5"),
    currency=Currency.CHF,
    execution_date=date(2027, 1, 29),
    reference="210000000003139471430009017",
    message="Strom Dezember",
    ultimate_debtor=Party("Lena Brändli", Address(town="Zürich", country="CH")),
)
CREDITOR = {
    "name": "Aarlicht Energie AG",
    "postalAddress": {
        "streetName": "Werkstrasse",
        "buildingNumber": "8",
        "postCode": "5000",
        "townName": "Aarau",
        "country": "CH",
    },
}
DEBTOR = {"name": "Lena Brändli", "postalAddress": {"townName": "Zürich", "country": "CH"}}


def build_transaction(**values):
    body = build_payment_body(replace(TRANSFER, **values), "CH5604835012345678009", "couvert")
    return body["transactions"][0]


def test_qr_bill_with_a_qr_reference():
    assert build_payment_body(TRANSFER, "CH5604835012345678009", "couvert") == {
        "messageId": "0f8fad5bd9cb469fa16570867728950e",
        "initiatingPartyId": "couvert",
        "requestedExecutionDate": "2027-01-29",
        "bookingInstruction": "SINGLEBOOKING_SIA",
        "debtorAccount": {"type": "IBAN", "identification": "CH5604835012345678009"},
        "transactions": [
            {
                "instructionId": "0f8fad5bd9cb469fa16570867728950e",
                "endToEndId": "0f8fad5bd9cb469fa16570867728950e",
                "instructedAmount": {"amount": "1249.50", "currency": "CHF"},
                "qrDetails": {
                    "creditorAccount": {
                        "type": "QR_IBAN",
                        "identification": "CH4431999123000889012",
                    },
                    "creditor": CREDITOR,
                    "remittanceReference": {
                        "type": "QRR",
                        "reference": "210000000003139471430009017",
                    },
                    "ultimateDebtor": DEBTOR,
                },
            }
        ],
    }


@pytest.mark.parametrize("currency", list(Currency))
def test_swiss_iban_with_a_creditor_reference(currency):
    transaction = build_transaction(
        iban=SWISS_IBAN, reference="RF18539007547034", currency=currency
    )

    assert transaction["qrDetails"] == {
        "creditorAccount": {"type": "IBAN", "identification": SWISS_IBAN},
        "creditor": CREDITOR,
        "remittanceReference": {"type": "SCOR", "reference": "RF18539007547034"},
        "ultimateDebtor": DEBTOR,
    }


def test_free_text_reference_precedes_the_message():
    assert build_transaction(iban=SWISS_IBAN, reference="Nr. 4711")["qrDetails"] == {
        "creditorAccount": {"type": "IBAN", "identification": SWISS_IBAN},
        "creditor": CREDITOR,
        "remittanceInformation": "Nr. 4711 Strom Dezember",
        "ultimateDebtor": DEBTOR,
    }


def test_transfer_without_reference_and_message_has_one_remittance_field():
    details = build_transaction(iban=SWISS_IBAN, reference=None, message=None)["qrDetails"]

    assert details["remittanceInformation"] == "NOTPROVIDED"


def test_euro_transfer_abroad_is_a_sepa_transfer():
    transaction = build_transaction(iban=GERMAN_IBAN, reference=None, currency=Currency.EUR)

    assert transaction["ibanDetails"] == {
        "creditorAccount": {"type": "IBAN", "identification": GERMAN_IBAN},
        "creditor": CREDITOR,
        "remittanceInformation": "Strom Dezember",
        "sepaIndicator": True,
        "chargeBearer": "SLEV",
    }


def test_franc_transfer_abroad_is_not_a_sepa_transfer():
    assert build_transaction(iban=GERMAN_IBAN, reference=None)["ibanDetails"] == {
        "creditorAccount": {"type": "IBAN", "identification": GERMAN_IBAN},
        "creditor": CREDITOR,
        "remittanceInformation": "Strom Dezember",
    }


@pytest.mark.parametrize("debtor", [None, Party("Lena Brändli", Address(street="Lindmattweg"))])
def test_ultimate_debtor_without_a_town_is_omitted(debtor):
    assert "ultimateDebtor" not in build_transaction(ultimate_debtor=debtor)["qrDetails"]


def test_name_is_transliterated():
    creditor = replace(TRANSFER.creditor, name="L’Atelier – Gene\u0300ve")

    details = build_transaction(creditor=creditor)["qrDetails"]

    assert details["creditor"]["name"] == "L'Atelier - Genève"


def test_text_is_truncated_after_its_transliteration():
    details = build_transaction(iban=SWISS_IBAN, reference=None, message="…" * 140)["qrDetails"]

    assert details["remittanceInformation"] == "." * 140


def test_qr_iban_without_a_reference_is_refused():
    with pytest.raises(InvalidTransferError):
        build_transaction(reference=None)
