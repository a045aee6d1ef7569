from datetime import date
from decimal import Decimal

import pytest

from couvert.core.database import db
from couvert.extraction.results import Box, Origin, SlipField, VatLine
from couvert.swiss_payments.address import Address
from tests.factories.documents import create_document
from tests.factories.payments import create_invoice, create_invoices, create_payment, create_slip


@pytest.fixture
def document(account):
    return create_document(account)


def test_detail_returns_what_the_bill_states(account, owner_client):
    invoice = create_invoice(
        account,
        invoice_number="2027-114",
        invoice_date=date(2027, 1, 4),
        vat_number="CHE-106.017.086",
        vat_lines=(VatLine(Decimal("8.10"), Decimal("5.99")), VatLine(Decimal(20), None)),
        debtor_name="Anna Keller",
        debtor_address=Address("Lindenweg", "4", "3007", "Bern", "CH"),
    )

    assert owner_client.get(f"/invoices/{invoice.id}").json["bill"] == {
        "invoiceNumber": "2027-114",
        "invoiceDate": "2027-01-04",
        "vatNumber": "CHE-106.017.086",
        "vatLines": [{"rate": "8.1", "amount": "5.99"}, {"rate": "20", "amount": None}],
        "debtorName": "Anna Keller",
        "debtorAddress": {
            "street": "Lindenweg",
            "buildingNumber": "4",
            "postalCode": "3007",
            "town": "Bern",
            "country": "CH",
        },
    }


def test_values_that_the_bill_does_not_state_are_null(account, owner_client):
    invoice = create_invoice(account)

    assert set(owner_client.get(f"/invoices/{invoice.id}").json["bill"].values()) == {None}


def test_origins_are_stored(account):
    origins = {SlipField.AMOUNT: Origin(1, Box(0.5, 0.25, 0.75, 0.3), "find_total", ("total",))}
    invoice = create_invoice(account, origins=origins)

    db.session.expire_all()

    assert invoice.origins == origins


def test_extraction_keeps_edited_vat(document):
    [invoice] = create_invoices(document, [create_slip()])
    invoice.is_vat_edited = True
    db.session.commit()

    create_invoices(document, [create_slip(vat_lines=(VatLine(Decimal("8.1"), None),))])

    assert invoice.vat_lines is None


@pytest.mark.parametrize(("read_amount", "expected"), [("80.00", "114"), ("90.00", None)])
def test_scheduled_invoice_gets_the_number_only_of_its_own_bill(
    account, document, read_amount, expected
):
    [invoice] = create_invoices(document, [create_slip("80.00")])
    create_payment(account, invoice)

    create_invoices(document, [create_slip(read_amount, invoice_number="114")])

    assert invoice.invoice_number == expected


def test_detail_has_the_printed_origins_of_the_fields_to_check(account, owner_client):
    printed_origin = Origin(1, Box(0.5, 0.25, 0.75, 0.3), "find_total")
    invoice = create_invoice(
        account,
        confidence=0.5,
        fields_to_check=(SlipField.CREDITOR_ADDRESS, SlipField.AMOUNT, SlipField.DUE_DATE),
        origins={
            SlipField.CREDITOR_ADDRESS: printed_origin,
            SlipField.IBAN: printed_origin,
            SlipField.AMOUNT: Origin(0, None, "find_total"),
        },
    )

    assert owner_client.get(f"/invoices/{invoice.id}").json["originsToCheck"] == [
        {
            "field": "creditorTown",
            "pageNumber": 2,
            "box": {"left": 0.5, "top": 0.25, "right": 0.75, "bottom": 0.3},
        }
    ]
