from datetime import date

import pytest

from couvert.core.task_queue import Queue
from couvert.payments.tasks import enqueue_due_payments
from dev.fake_bank.records import Behavior
from tests.factories.accounts import create_client
from tests.factories.payments import create_bank_account, create_invoice, create_payment
from tests.support.tasks import run_queued_tasks


@pytest.fixture
def invoice(account, time_machine):
    time_machine.move_to("2027-01-11 12:00Z")
    return create_invoice(account, due_date=date(2027, 2, 10))


@pytest.fixture
def payment(account, invoice, bank):
    """A submitted payment that the bank executes on 10 February 2027."""
    bank.controls.set_next_behavior(Behavior.EXECUTE_ON_DATE)
    payment = create_payment(account, invoice, create_bank_account(account))
    run_queued_tasks([Queue.PAYMENTS])
    return payment


@pytest.fixture
def run_beat_at(time_machine):
    def run_beat(timestamp):
        time_machine.move_to(timestamp)
        enqueue_due_payments()
        run_queued_tasks([Queue.PAYMENTS])

    return run_beat


def test_payment_is_pending_until_its_date(invoice, payment, run_beat_at):
    run_beat_at("2027-02-09 23:59+01:00")

    assert (payment.status, invoice.status) == ("pending", "scheduled")


def test_invoice_is_paid_on_the_execution_date(invoice, payment, run_beat_at):
    run_beat_at("2027-02-09 23:59+01:00")

    run_beat_at("2027-02-10 00:30+01:00")

    assert (invoice.status, invoice.status_date) == ("paid", date(2027, 2, 10))


def test_payment_cancelled_the_day_before_is_not_executed(account, payment, bank, run_beat_at):
    run_beat_at("2027-02-09 12:00Z")

    create_client(account).post(f"/payments/{payment.id}/cancel")
    run_beat_at("2027-02-10 12:00Z")

    assert [record.status for record in bank.controls.list_payments()] == ["cancelled"]
