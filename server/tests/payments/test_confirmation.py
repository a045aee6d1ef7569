from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

import pytest
from sqlalchemy import select

from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.payments.models import Payment
from couvert.swiss_payments.currency import Currency
from dev.fake_bank.scenarios import expire_consent, poll_payment, reject_payment
from tests.factories.accounts import (
    create_account,
    create_business_account,
    create_client,
    create_member,
)
from tests.factories.payments import (
    create_accepted_payment,
    create_bank_account,
    create_invoice,
    post_payment,
)


def list_payments():
    return db.session.scalars(select(Payment)).all()


def test_pay_schedules_the_invoice_for_the_execution_date(owner_client, invoice, bank_account):
    execution_date = (get_today() + timedelta(days=30)).isoformat()

    detail = post_payment(owner_client, invoice, bank_account, executionDate=execution_date).json

    assert detail["invoice"]["status"] == "scheduled"
    assert detail["invoice"]["statusDate"] == execution_date
    assert (detail["payment"]["status"], detail["canCancel"]) == ("pending", True)


def test_transaction_account_is_debited_at_confirmation(account, owner_client, invoice):
    post_payment(owner_client, invoice)

    assert account.balance_chf == Decimal("20.00")


def test_bank_payment_leaves_the_balance_unchanged(account, owner_client, invoice, bank_account):
    post_payment(owner_client, invoice, bank_account)

    assert (invoice.status, account.balance_chf) == ("scheduled", Decimal("100.00"))


def test_whole_balance_can_be_paid(account, owner_client):
    assert post_payment(owner_client, create_invoice(account, amount="100.00")).status_code == 201


def test_amount_above_the_balance_creates_no_payment(account, owner_client):
    response = post_payment(owner_client, create_invoice(account, amount="100.01"))

    assert (response.json["code"], list_payments()) == ("insufficient_balance", [])


def test_pay_reports_every_invalid_field_and_creates_no_payment(account, owner_client):
    invoice = create_invoice(account, iban="CH4431999123000889013", amount=None)

    response = post_payment(owner_client, invoice)

    assert response.json["fields"] == {"iban": "invalid_iban", "amount": "required"}
    assert list_payments() == []


def test_euros_cannot_be_paid_from_the_transaction_account(account, owner_client):
    response = post_payment(owner_client, create_invoice(account, currency=Currency.EUR))

    assert response.json["fields"] == {"sourceType": "transaction_account_chf_only"}


def test_euros_are_paid_from_a_bank(account, owner_client, bank_account):
    invoice = create_invoice(account, currency=Currency.EUR)

    assert post_payment(owner_client, invoice, bank_account).json["payment"]["currency"] == "EUR"


def test_bank_source_needs_a_bank_account(owner_client, invoice):
    response = post_payment(owner_client, invoice, sourceType="bank")

    assert response.json["fields"] == {"bankAccountId": "required"}


def test_transaction_source_with_a_bank_account_is_refused(owner_client, invoice, bank_account):
    response = post_payment(owner_client, invoice, bank_account, sourceType="transaction")

    assert response.json["fields"] == {"bankAccountId": "invalid"}


def test_bank_account_of_another_account_is_not_found(owner_client, invoice):
    foreign_bank_account = create_bank_account(create_account())

    assert post_payment(owner_client, invoice, foreign_bank_account).status_code == 404


def test_expired_bank_account_asks_for_a_reconnection(owner_client, invoice, bank_account):
    expire_consent(bank_account)

    response = post_payment(owner_client, invoice, bank_account)

    assert (response.status_code, response.json["code"]) == (409, "consent_expired")


def test_retry_returns_the_same_payment(owner_client, invoice):
    values = {"clientId": str(uuid4()), "invoiceVersion": 1}
    first = post_payment(owner_client, invoice, **values)

    retry = post_payment(owner_client, invoice, **values)

    assert (retry.status_code, retry.json["payment"]) == (201, first.json["payment"])


def test_retry_reports_a_rejection_since_the_first_request(owner_client, invoice):
    values = {"clientId": str(uuid4()), "invoiceVersion": 1}
    post_payment(owner_client, invoice, **values)
    [payment] = list_payments()
    poll_payment(payment)
    reject_payment(payment, "Account closed")

    detail = post_payment(owner_client, invoice, **values).json

    assert (detail["invoice"]["status"], detail["payment"]["status"]) == ("failed", "rejected")


def test_late_retry_does_not_repeat_a_cancelled_payment(account, owner_client, invoice):
    values = {"clientId": str(uuid4()), "invoiceVersion": 1}
    post_payment(owner_client, invoice, **values)
    owner_client.post(f"/payments/{list_payments()[0].id}/cancel")

    post_payment(owner_client, invoice, **values)

    assert [payment.status for payment in list_payments()] == ["cancelled"]


def test_client_id_of_another_invoice_is_refused(account, owner_client, invoice, bank_account):
    client_id = str(uuid4())
    post_payment(owner_client, invoice, bank_account, clientId=client_id)

    response = post_payment(owner_client, create_invoice(account), clientId=client_id)

    assert (response.status_code, response.json["code"]) == (409, "conflict")


def test_client_id_with_another_source_is_refused(owner_client, invoice, bank_account):
    values = {"clientId": str(uuid4()), "invoiceVersion": 1}
    post_payment(owner_client, invoice, bank_account, **values)

    assert post_payment(owner_client, invoice, **values).status_code == 409


def test_closed_execution_date_gets_the_business_day_before(owner_client):
    assert owner_client.get("/business-day?date=2099-12-25").json == {
        "isBusinessDay": False,
        "earlierBusinessDay": "2099-12-24",
    }


def test_second_confirmation_of_a_scheduled_invoice_is_refused(owner_client, invoice, bank_account):
    post_payment(owner_client, invoice, bank_account)

    response = post_payment(owner_client, invoice, bank_account)

    assert (response.status_code, response.json["code"]) == (409, "invoice_status_conflict")


def test_failed_invoice_can_be_edited_and_paid_again(account, owner_client, invoice):
    reject_payment(create_accepted_payment(account, invoice), "Wrong amount")
    owner_client.patch(f"/invoices/{invoice.id}", json={"version": invoice.version, "amount": "70"})

    payment = post_payment(owner_client, invoice).json["payment"]

    assert (payment["status"], payment["amount"]) == ("pending", "70.00")


def test_private_account_needs_a_verified_address():
    account = create_account(address_verified=False)

    response = post_payment(create_client(account), create_invoice(account))

    assert (response.status_code, response.json["code"]) == (403, "address_not_verified")


@pytest.mark.parametrize(("may_pay", "expected_status"), [(True, 201), (False, 403)])
def test_member_pays_only_with_the_permission(may_pay, expected_status):
    account = create_business_account()
    client = create_client(account, create_member(account, may_pay_invoices=may_pay).user)
    invoice = create_invoice(account)

    can_pay = client.get(f"/invoices/{invoice.id}").json["canPay"]
    response = post_payment(client, invoice, create_bank_account(account))

    assert (can_pay, response.status_code) == (may_pay, expected_status)
