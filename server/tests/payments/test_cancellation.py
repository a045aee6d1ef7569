from decimal import Decimal
from unittest.mock import Mock

import pytest

from couvert.documents.history import list_events
from couvert.payments.errors import BankUnavailableError
from dev.fake_bank.records import Behavior
from dev.fake_bank.scenarios import poll_payment
from tests.factories.payments import create_accepted_payment, create_payment
from tests.support.tasks import run_queued_tasks


def post_cancellation(client, payment):
    return client.post(f"/payments/{payment.id}/cancel")


def test_cancellation_reopens_the_invoice(account, owner_client):
    detail = post_cancellation(owner_client, create_accepted_payment(account)).json

    assert (detail["invoice"]["status"], detail["payment"]) == ("open", None)


def test_repeated_cancellation_refunds_once(account, owner_client):
    payment = create_accepted_payment(account)
    post_cancellation(owner_client, payment)

    response = post_cancellation(owner_client, payment)

    assert (response.status_code, account.balance_chf) == (200, Decimal("100.00"))


@pytest.mark.parametrize("create", [create_payment, create_accepted_payment])
def test_cancellation_enters_the_history_once(account, owner_client, invoice, create):
    payment = create(account, invoice)

    post_cancellation(owner_client, payment)
    post_cancellation(owner_client, payment)

    assert [(event.kind, event.actor.name) for event in list_events(invoice.document_id)] == [
        ("payment_scheduled", "Anna Keller"),
        ("payment_cancelled", "Anna Keller"),
    ]


def test_reopened_invoice_names_the_cancelled_payment(account, owner_client):
    payment = create_accepted_payment(account)

    detail = post_cancellation(owner_client, payment).json

    assert detail["cancelledPayment"]["id"] == str(payment.id)


def test_payment_cancelled_before_submission_never_reaches_the_bank(account, owner_client, bank):
    post_cancellation(owner_client, create_payment(account))

    run_queued_tasks()

    assert bank.controls.list_payments() == []


@pytest.mark.parametrize(
    "behavior",
    [Behavior.HOLD, Behavior.TIME_OUT_BEFORE_ACCEPTING, Behavior.TIME_OUT_AFTER_ACCEPTING],
)
def test_payment_is_cancelled_at_the_bank_after_any_attempt(account, owner_client, bank, behavior):
    bank.controls.set_next_behavior(behavior)
    payment = create_payment(account)
    run_queued_tasks()

    post_cancellation(owner_client, payment)

    assert [record.status for record in bank.controls.list_payments()] == ["cancelled"]


def test_payment_that_the_bank_has_just_sent_is_not_cancelled(account, owner_client, bank):
    payment = create_accepted_payment(account)
    bank.controls.send_payment(payment.id)

    response = post_cancellation(owner_client, payment)

    assert (response.status_code, response.json["code"]) == (409, "payment_not_cancellable")
    assert (payment.status, account.balance_chf) == ("sent", Decimal("20.00"))


def test_sent_payment_offers_no_cancellation(account, owner_client, bank):
    payment = create_accepted_payment(account)
    bank.controls.send_payment(payment.id)

    poll_payment(payment)

    assert owner_client.get(f"/invoices/{payment.invoice_id}").json["canCancel"] is False


def test_unanswered_cancellation_refunds_nothing(account, owner_client, bank, monkeypatch):
    payment = create_accepted_payment(account)
    monkeypatch.setattr(bank, "cancel_payment", Mock(side_effect=BankUnavailableError("timeout")))

    response = post_cancellation(owner_client, payment)

    assert (response.status_code, response.json["code"]) == (503, "bank_unavailable")
    assert (payment.status, account.balance_chf) == ("pending", Decimal("20.00"))


def test_cancellation_at_the_bank_is_found_by_the_next_poll(account, bank):
    payment = create_accepted_payment(account)
    bank.cancel_payment(None, payment.order)

    poll_payment(payment)

    assert (payment.status, account.balance_chf) == ("cancelled", Decimal("100.00"))


def test_cancellation_needs_a_valid_consent(account, owner_client, bank_account, bank):
    payment = create_accepted_payment(account, bank_account=bank_account)
    bank.controls.expire_consent(bank_account.consent.token)

    response = post_cancellation(owner_client, payment)

    assert response.json["code"] == "consent_expired"
    assert (payment.status, bank_account.status) == ("pending", "expired")
