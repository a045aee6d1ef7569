import pytest

from couvert.swiss_payments.currency import Currency
from tests.factories.accounts import create_client
from tests.factories.payments import REGULAR_IBAN, create_bank_account, create_invoice, post_payment

TURKISH_IBAN = "TR330006100519786457841326"
LIECHTENSTEIN_IBAN = "LI21088100002324013AA"


@pytest.fixture
def pay_from_bank(account, time_machine):
    def post_on_date(today, execution_date, **slip_values):
        time_machine.move_to(f"{today} 12:00Z")
        invoice = create_invoice(account, **slip_values)
        bank_account = create_bank_account(account)
        client = create_client(account)
        return post_payment(client, invoice, bank_account, executionDate=execution_date)

    return post_on_date


def test_foreign_iban_cannot_be_paid_from_the_transaction_account(account, owner_client):
    invoice = create_invoice(account, iban=TURKISH_IBAN, reference=None)

    response = post_payment(owner_client, invoice)

    assert response.json["fields"] == {"sourceType": "transaction_account_swiss_iban_only"}


def test_foreign_iban_is_paid_from_a_bank(account, owner_client, bank_account):
    invoice = create_invoice(account, iban=TURKISH_IBAN, reference=None)

    assert post_payment(owner_client, invoice, bank_account).status_code == 201


def test_liechtenstein_iban_is_paid_from_the_transaction_account(account, owner_client):
    invoice = create_invoice(account, iban=LIECHTENSTEIN_IBAN, reference=None)

    assert post_payment(owner_client, invoice).status_code == 201


def test_qr_reference_of_zeros_is_refused(account, owner_client):
    response = post_payment(owner_client, create_invoice(account, reference="0" * 27))

    assert response.json["fields"] == {"reference": "qr_reference_all_zeros"}


@pytest.mark.parametrize(
    ("execution_date", "expected"),
    [
        ("2027-01-10", "execution_date_in_past"),
        ("2028-01-12", "execution_date_too_late"),
        ("2099-01-15", "execution_date_too_late"),
    ],
)
def test_execution_date_outside_the_next_year_is_refused(pay_from_bank, execution_date, expected):
    assert pay_from_bank("2027-01-11", execution_date).json["fields"] == {"executionDate": expected}


def test_execution_date_can_be_one_year_ahead(pay_from_bank):
    assert pay_from_bank("2027-01-11", "2028-01-11").status_code == 201


def test_euros_are_paid_to_a_qr_iban_until_november_2027(pay_from_bank):
    assert pay_from_bank("2027-11-30", "2027-11-30", currency=Currency.EUR).status_code == 201


def test_euros_to_a_qr_iban_cannot_be_scheduled_after_november_2027(pay_from_bank):
    response = pay_from_bank("2027-01-11", "2027-12-01", currency=Currency.EUR)

    assert response.json["fields"] == {"executionDate": "execution_date_too_late"}


def test_euros_to_a_qr_iban_are_refused_after_november_2027(pay_from_bank):
    response = pay_from_bank("2027-12-01", "2027-12-01", currency=Currency.EUR)

    assert response.json["fields"] == {"currency": "qr_iban_chf_only"}


def test_euros_are_paid_to_a_regular_iban_after_november_2027(pay_from_bank):
    values = {"currency": Currency.EUR, "iban": REGULAR_IBAN, "reference": None}

    assert pay_from_bank("2027-12-01", "2027-12-01", **values).status_code == 201
