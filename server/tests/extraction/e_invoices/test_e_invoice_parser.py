from datetime import date
from decimal import Decimal

import pytest

from couvert.extraction.e_invoices.parser import EInvoice, parse_e_invoice
from couvert.extraction.results import VatLine
from couvert.swiss_payments.address import Address, Party
from tests.factories.e_invoices import create_cii, create_ubl, create_zugferd_1


def parse_xml(xml):
    return parse_e_invoice(xml.encode())


@pytest.mark.parametrize("create_xml", [create_cii, create_zugferd_1, create_ubl])
def test_each_syntax_gives_the_same_values(create_xml):
    assert parse_xml(create_xml()) == EInvoice(
        is_payable=True,
        number="2027-114",
        issue_date=date(2027, 1, 4),
        creditor=Party("Rheinblick Verlag GmbH", Address("Uferweg", "3", "79539", "Lörrach", "DE")),
        debtor=Party("Anna Keller", Address()),
        ibans=("DE89370400440532013000",),
        remittance_text=None,
        amount=Decimal("214.20"),
        currency_code="EUR",
        due_date=date(2027, 2, 3),
        vat_number="DE136695976",
        vat_lines=(VatLine(Decimal(19), Decimal("34.20")),),
    )


@pytest.mark.parametrize(
    "values",
    [
        pytest.param({"type_code": "381"}, id="credit note"),
        pytest.param({"type_code": "389"}, id="self-billed"),
        pytest.param({"means_code": "59"}, id="direct debit"),
        pytest.param({"means_code": "48"}, id="card"),
        pytest.param({"amount": "0.00"}, id="prepaid"),
        pytest.param({"amount": "-8.79"}, id="correction"),
    ],
)
def test_invoice_without_a_transfer_is_not_payable(values):
    assert parse_xml(create_cii(**values)).is_payable is False


@pytest.mark.parametrize(("amount_due", "expected"), [("114.20", "114.20"), ("", "214.20")])
def test_amount_due_precedes_the_total(amount_due, expected):
    assert parse_xml(create_cii(amount=amount_due)).amount == Decimal(expected)


@pytest.mark.parametrize("amount", ["NaN", "1e400", "214,20", "9" * 40])
def test_malformed_amount_is_none(amount):
    assert parse_xml(create_cii(amount=amount)).amount is None


def test_impossible_date_is_none():
    assert parse_xml(create_cii().replace("20270203", "20270231")).due_date is None


def test_payee_does_not_get_the_address_of_the_seller():
    xml = create_cii(settlement="<PayeeTradeParty><Name>Faktura AG</Name></PayeeTradeParty>")

    assert parse_xml(xml).creditor == Party("Faktura AG", Address())


def test_discount_date_is_not_the_due_date():
    discount_terms = (
        "<SpecifiedTradePaymentTerms><DueDateDateTime><DateTimeString>20270114</DateTimeString>"
        "</DueDateDateTime></SpecifiedTradePaymentTerms>"
    )

    assert parse_xml(create_cii(settlement=discount_terms)).due_date == date(2027, 2, 3)


def test_xml_that_declares_an_entity_is_refused():
    xml = '<!DOCTYPE Invoice [<!ENTITY number "7">]>' + create_ubl().replace("2027-114", "&number;")

    assert parse_xml(xml) is None


@pytest.mark.parametrize("xml", ["", "<Invoice", "<Order/>", "<Invoice><ID>7</ID></Invoice>"])
def test_other_xml_is_not_an_e_invoice(xml):
    assert parse_xml(xml) is None
