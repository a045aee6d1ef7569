from decimal import Decimal

import pytest
from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError

from couvert.core.database import db
from couvert.documents.models import DocumentStatus
from couvert.payments import batch
from couvert.payments.models import Payment
from dev.fake_bank import scenarios
from tests.factories.accounts import create_account, create_client
from tests.factories.payment_batches import build_batch_body, create_bill
from tests.factories.payments import QR_REFERENCE, create_invoice


@pytest.fixture
def bills(account):
    """Three bills of CHF 10, 20 and 30."""
    return [create_bill(account, index, amount=f"{index}0.00") for index in (1, 2, 3)]


def list_outcomes(response):
    return [
        result["payment"]["status"] if result["payment"] else result["refusal"]["code"]
        for result in response.json["results"]
    ]


def count_payments():
    return db.session.scalar(select(func.count()).select_from(Payment))


def look_up_payments(client, body):
    client_ids = [payment["clientId"] for payment in body["payments"]]
    return client.post("/payments/lookup", json={"clientIds": client_ids}).json


def test_each_invoice_gets_a_payment(owner_client, bills):
    response = owner_client.post("/payments", json=build_batch_body(bills))

    assert [result["payment"]["amount"] for result in response.json["results"]] == [
        "10.00",
        "20.00",
        "30.00",
    ]


def test_changed_invoice_does_not_stop_the_others(owner_client, bills):
    body = build_batch_body(bills)
    owner_client.patch(f"/invoices/{bills[1].id}", json={"version": 1, "amount": "25.00"})

    response = owner_client.post("/payments", json=body)

    assert list_outcomes(response) == ["pending", "invoice_changed", "pending"]


def test_uncovered_invoice_leaves_the_balance_to_the_next(account, owner_client):
    amounts = ["60.00", "50.00", "40.00"]
    invoices = [create_bill(account, index, amount=amount) for index, amount in enumerate(amounts)]

    response = owner_client.post("/payments", json=build_batch_body(invoices))

    db.session.refresh(account)
    assert list_outcomes(response) == ["pending", "insufficient_balance", "pending"]
    assert (count_payments(), account.balance_chf) == (2, Decimal("0.00"))


def test_refusal_names_the_invalid_field(owner_client, invoice):
    body = build_batch_body([invoice], executionDate="2020-01-01")

    [result] = owner_client.post("/payments", json=body).json["results"]

    assert result["refusal"]["fieldErrors"] == {"executionDate": "execution_date_in_past"}


def test_second_copy_of_a_bill_is_refused(account, owner_client, bank_account):
    invoices = [create_invoice(account, reference=QR_REFERENCE) for _ in range(2)]

    response = owner_client.post("/payments", json=build_batch_body(invoices, bank_account))

    assert list_outcomes(response) == ["pending", "warning_not_confirmed"]


def test_second_iban_of_a_creditor_is_refused(account, owner_client, bank_account):
    invoices = [create_invoice(account), create_invoice(account, iban="CH0530998000771204456")]

    response = owner_client.post("/payments", json=build_batch_body(invoices, bank_account))

    assert list_outcomes(response) == ["pending", "warning_not_confirmed"]


def test_invoice_that_is_listed_twice_is_paid_once(owner_client, bills):
    response = owner_client.post("/payments", json=build_batch_body([bills[0], bills[0]]))

    assert list_outcomes(response) == ["pending", "invoice_status_conflict"]


@pytest.mark.parametrize("kind", ["possible_duplicate", "new_iban"])
def test_warning_with_its_own_step_cannot_be_confirmed(owner_client, invoice, kind):
    body = build_batch_body([invoice], confirmedWarnings=[kind])

    assert owner_client.post("/payments", json=body).status_code == 422


def test_invoice_of_another_account_is_not_found(owner_client):
    body = build_batch_body([create_invoice(create_account())])

    assert list_outcomes(owner_client.post("/payments", json=body)) == ["not_found"]


@pytest.fixture
def interrupted_body(owner_client, bills, monkeypatch):
    """The body of a request that lost its database connection after the first payment."""
    body = build_batch_body(bills)
    confirm_payment = batch.confirm_payment

    def confirm_first_payment(membership, invoice_id, request):
        if invoice_id != bills[0].id:
            raise OperationalError("SELECT 1", None, ConnectionError())
        return confirm_payment(membership, invoice_id, request)

    with monkeypatch.context() as patch:
        patch.setattr(batch, "confirm_payment", confirm_first_payment)
        assert owner_client.post("/payments", json=body).status_code == 503
    return body


def test_lookup_after_an_interruption_lists_the_committed_payment(owner_client, interrupted_body):
    payments = look_up_payments(owner_client, interrupted_body)["payments"]

    assert [payment["amount"] for payment in payments] == ["10.00"]


def test_retry_after_an_interruption_pays_the_rest_once(account, owner_client, interrupted_body):
    response = owner_client.post("/payments", json=interrupted_body)

    db.session.refresh(account)
    assert list_outcomes(response) == ["pending", "pending", "pending"]
    assert (count_payments(), account.balance_chf) == (3, Decimal("40.00"))


def test_lookup_omits_the_payments_of_another_account(owner_client, bills):
    body = build_batch_body(bills)
    owner_client.post("/payments", json=body)

    assert look_up_payments(create_client(create_account()), body)["payments"] == []


def test_lookup_offers_only_paid_postbox_documents_for_the_archive(owner_client, bills):
    paid, rejected, archived = bills
    body = build_batch_body(bills)
    owner_client.post("/payments", json=body)
    payment = db.session.scalar(select(Payment).filter_by(invoice_id=rejected.id))
    scenarios.poll_payment(payment)
    scenarios.reject_payment(payment, "Account closed")
    change = {"documentId": archived.document_id, "status": DocumentStatus.ARCHIVED}
    owner_client.patch("/documents", json={"changes": [change]})

    documents = look_up_payments(owner_client, body)["documentsToArchive"]

    assert [document["id"] for document in documents] == [str(paid.document_id)]
