"""What an adapter receives with an order, and what Couvert stores of its report."""

from functools import partial
from unittest.mock import Mock

import pytest

from couvert.core.database import db
from couvert.payments.errors import BankNotReachedError, BankUnavailableError
from couvert.payments.gateway import PaymentNotice, PaymentStatus, StatusReport, UserDevice
from couvert.payments.tasks import process_payment
from couvert.swiss_payments.address import Address, Party
from dev.fake_bank.records import Behavior
from dev.fake_bank.scenarios import poll_payment
from tests.factories.accounts import create_business_account
from tests.factories.payments import (
    create_accepted_payment,
    create_bank_account,
    create_invoice,
    create_payment,
    post_payment,
)
from tests.support.concurrency import run_concurrently
from tests.support.tasks import run_queued_tasks

UNKNOWN = StatusReport(PaymentStatus.PENDING, notice=PaymentNotice.OUTCOME_UNKNOWN)


@pytest.fixture(autouse=True)
def record_calls(bank, monkeypatch):
    for name in ("create_payment", "cancel_payment", "get_payment_status"):
        monkeypatch.setattr(bank, name, Mock(wraps=getattr(bank, name)))


def list_resubmission_flags(bank):
    return [call.args[1].is_resubmission for call in bank.create_payment.call_args_list]


def test_debtor_of_the_bill_is_the_ultimate_debtor(account):
    address = Address("Seeweg", "2", "6003", "Luzern", "CH")
    invoice = create_invoice(account, debtor_name="Reto Keller", debtor_address=address)

    assert create_payment(account, invoice).order.ultimate_debtor == Party("Reto Keller", address)


def test_business_is_the_ultimate_debtor_of_a_bill_without_one():
    account = create_business_account()

    order = create_payment(account, bank_account=create_bank_account(account)).order

    assert order.ultimate_debtor.name == account.name
    assert order.ultimate_debtor.address.town == account.business_address.town


def test_submission_names_the_device_that_confirmed(owner_client, invoice, bank_account, bank):
    owner_client.environ_base.update(REMOTE_ADDR="192.0.2.7", HTTP_USER_AGENT="Couvert/1 \xe9")

    post_payment(owner_client, invoice, bank_account)
    run_queued_tasks()

    consent, _ = bank.create_payment.call_args.args
    assert consent.user_device == UserDevice("192.0.2.7", "Couvert/1")


def test_device_is_erased_once_the_bank_has_the_order(account, bank_account):
    payment = create_payment(account, bank_account=bank_account)
    payment.user_device = UserDevice("192.0.2.7", "Couvert/1")

    run_queued_tasks()

    assert payment.user_device is None


def test_cancellation_names_its_device(account, owner_client, bank_account, bank):
    payment = create_accepted_payment(account, bank_account=bank_account)
    owner_client.environ_base.update(REMOTE_ADDR="192.0.2.7")

    owner_client.post(f"/payments/{payment.id}/cancel")

    consent, _ = bank.cancel_payment.call_args.args
    assert consent.user_device.ip_address == "192.0.2.7"


def test_bank_reference_reaches_every_later_poll(account, bank):
    bank.create_payment.return_value = StatusReport(PaymentStatus.PENDING, bank_reference="S-17")
    bank.get_payment_status.return_value = StatusReport(PaymentStatus.PENDING)
    payment = create_payment(account)

    for _ in range(3):
        poll_payment(payment)

    _, order = bank.get_payment_status.call_args.args
    assert order.bank_reference == "S-17"


@pytest.mark.parametrize(
    ("error", "expected"), [(BankUnavailableError, True), (BankNotReachedError, False)]
)
def test_retry_is_a_resubmission_only_if_the_bank_may_have_the_order(
    account, bank, error, expected
):
    bank.create_payment.side_effect = error("failed")
    payment = create_payment(account)

    poll_payment(payment)
    poll_payment(payment)

    assert list_resubmission_flags(bank) == [False, expected]


def test_retry_after_a_killed_worker_is_a_resubmission(account, bank):
    bank.create_payment.side_effect = [SystemExit, UNKNOWN]
    payment = create_payment(account)
    with pytest.raises(SystemExit):
        poll_payment(payment)
    db.session.rollback()

    poll_payment(payment)

    assert list_resubmission_flags(bank) == [False, True]


def test_simultaneous_tasks_submit_once_to_a_bank_without_idempotency(account, bank):
    accepted = StatusReport(PaymentStatus.PENDING, bank_reference="S-17")
    bank.create_payment.side_effect = lambda _, order: (
        UNKNOWN if order.is_resubmission else accepted
    )
    bank.get_payment_status.return_value = accepted
    payment = create_payment(account)

    run_concurrently([partial(process_payment, payment.id)] * 6)

    assert list_resubmission_flags(bank).count(False) == 1
    assert (payment.bank_reference, payment.notice) == ("S-17", None)


def test_unsubmitted_payment_is_cancelled_during_the_outage(account, owner_client, bank):
    bank.create_payment.side_effect = BankNotReachedError("connection refused")
    payment = create_payment(account)
    poll_payment(payment)

    owner_client.post(f"/payments/{payment.id}/cancel")

    assert payment.status == "cancelled"


def test_payment_with_an_unknown_outcome_is_not_cancelled(account, owner_client, bank):
    bank.controls.set_next_behavior(Behavior.LOSE_RESPONSE)
    payment = create_payment(account)
    poll_payment(payment)

    response = owner_client.post(f"/payments/{payment.id}/cancel")

    assert (response.json["code"], payment.status) == ("payment_outcome_unknown", "pending")


def test_approval_notice_is_shown_until_the_bank_sends_the_payment(account, owner_client, bank):
    bank.controls.set_next_behavior(Behavior.AWAIT_APPROVAL)
    payment = create_payment(account)
    notices = []

    for _ in range(2):
        poll_payment(payment)
        notices.append(
            owner_client.get(f"/invoices/{payment.invoice_id}").json["payment"]["notice"]
        )
        bank.controls.send_payment(payment.id)

    assert notices == ["awaiting_approval", None]
