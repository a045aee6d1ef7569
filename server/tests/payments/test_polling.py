"""How often, and in which order, the workers call banks."""

from collections import Counter
from datetime import date, timedelta
from unittest.mock import Mock

import pytest

from couvert.core.clock import get_now, get_today
from couvert.core.database import db
from couvert.core.task_queue import Queue
from couvert.payments.errors import BankNotReachedError, BankUnavailableError
from couvert.payments.gateway import PaymentStatus, StatusReport
from couvert.payments.models import DEFAULT_BANK_KEY
from couvert.payments.poll_times import compute_next_poll_time
from couvert.payments.tasks import enqueue_due_payments
from dev.fake_bank.scenarios import poll_payment
from tests.factories.payments import (
    create_accepted_payment,
    create_bank_account,
    create_invoice,
    create_payment,
)
from tests.support.tasks import pop_queued_tasks, run_queued_tasks

TIMEOUT = BankUnavailableError("timeout")


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to("2027-01-11 12:00Z", tick=False)


@pytest.fixture
def get_payment_status(bank, monkeypatch):
    monkeypatch.setattr(bank, "get_payment_status", Mock(wraps=bank.get_payment_status))
    return bank.get_payment_status


@pytest.fixture
def polled_payments(account, bank_account):
    """Three payments at one bank, which are due after a second."""
    payments = [create_accepted_payment(account, bank_account=bank_account) for _ in range(3)]
    pop_queued_tasks()
    return payments


def test_scheduled_payment_is_polled_twice_a_day_after_its_first_hour(time_machine):
    created_at, execution_date = get_now(), date(2027, 2, 10)
    poll_counts = Counter()

    while get_today() < execution_date:
        if get_now() >= created_at + timedelta(hours=1):
            poll_counts[get_today()] += 1
        time_machine.move_to(
            compute_next_poll_time(created_at, execution_date, get_now()), tick=False
        )

    assert max(poll_counts.values()) == 2
    assert get_now().isoformat() == "2027-02-09T23:00:00+00:00"


@pytest.mark.parametrize(
    ("execution_date", "expected_minutes"),
    [(date(2027, 1, 11), 30), (date(2027, 1, 7), 30), (date(2027, 1, 6), 720)],
)
def test_payment_is_polled_every_half_hour_for_five_days_from_its_date(
    execution_date, expected_minutes
):
    poll_time = compute_next_poll_time(get_now() - timedelta(days=20), execution_date, get_now())

    assert poll_time - get_now() == timedelta(minutes=expected_minutes)


def test_adapter_can_set_the_next_poll(account, get_payment_status):
    cut_off = get_now() + timedelta(days=9)
    get_payment_status.return_value = StatusReport(PaymentStatus.PENDING, next_poll_at=cut_off)
    payment = create_accepted_payment(account)

    poll_payment(payment)

    assert payment.next_poll_at == cut_off


def test_one_tick_polls_all_due_payments(polled_payments, get_payment_status, run_beat_after):
    run_beat_after(2)

    assert get_payment_status.call_count == 3


def test_bank_has_one_queued_poll_at_a_time(polled_payments, time_machine):
    time_machine.shift(2)

    enqueue_due_payments()
    enqueue_due_payments()

    assert [name for name, _ in pop_queued_tasks()] == ["poll_bank"]


def test_lost_poll_is_enqueued_again(
    polled_payments, get_payment_status, run_beat_after, time_machine
):
    time_machine.shift(2)
    enqueue_due_payments()
    pop_queued_tasks()

    run_beat_after(30)

    assert get_payment_status.call_count == 3


def test_submission_is_taken_before_a_queued_poll(account, polled_payments, time_machine):
    time_machine.shift(2)
    enqueue_due_payments()

    create_payment(account)

    assert [name for name, _ in pop_queued_tasks()] == ["process_payment", "poll_bank"]


def test_backoff_doubles_while_a_bank_times_out(
    polled_payments, get_payment_status, run_beat_after
):
    get_payment_status.side_effect = TIMEOUT
    call_counts = []

    for _ in range(8):
        run_beat_after(1)
        call_counts.append(get_payment_status.call_count)

    assert call_counts == [1, 2, 2, 3, 3, 3, 3, 4]


def test_response_ends_the_backoff(polled_payments, get_payment_status, run_beat_after):
    get_payment_status.side_effect = TIMEOUT
    run_beat_after(1)
    get_payment_status.side_effect = None

    run_beat_after(1)

    assert get_payment_status.call_count == 4


def test_backoff_does_not_delay_another_bank(
    account, polled_payments, get_payment_status, run_beat_after
):
    get_payment_status.side_effect = TIMEOUT
    run_beat_after(1)

    payment = create_payment(account, bank_account=create_bank_account(account, "lindtal"))
    run_queued_tasks([Queue.PAYMENTS])

    assert payment.accepted_at == get_now()


def test_submission_waits_for_the_backoff_and_then_goes_first(
    account, bank_account, polled_payments, get_payment_status, run_beat_after
):
    get_payment_status.side_effect = TIMEOUT
    run_beat_after(1)
    payment = create_payment(account, bank_account=bank_account)
    run_queued_tasks([Queue.PAYMENTS])

    run_beat_after(1)

    assert payment.accepted_at - payment.created_at == timedelta(seconds=1)


def test_submission_to_a_failing_bank_occupies_no_second_worker(
    account, bank_account, polled_payments, get_payment_status, run_beat_after, time_machine
):
    get_payment_status.side_effect = TIMEOUT
    run_beat_after(1)
    time_machine.shift(1)

    payment = create_payment(account, bank_account=bank_account)
    run_queued_tasks([Queue.PAYMENTS])

    assert payment.submission_attempt_count == 0


def test_backoff_covers_payments_without_a_bank_key(
    polled_payments, get_payment_status, run_beat_after
):
    get_payment_status.side_effect = TIMEOUT
    for payment in polled_payments:
        payment.bank_key = DEFAULT_BANK_KEY
    db.session.commit()

    run_beat_after(1)

    assert get_payment_status.call_count == 1


def test_submission_is_retried_every_half_hour_in_a_long_outage(
    account, bank, monkeypatch, time_machine
):
    monkeypatch.setattr(bank, "create_payment", Mock(side_effect=BankNotReachedError("refused")))
    payment = create_payment(account, create_invoice(account, due_date=date(2027, 2, 10)))
    time_machine.shift(timedelta(days=1))

    poll_payment(payment)

    assert payment.next_poll_at - get_now() == timedelta(minutes=30)


def test_adapter_error_for_one_payment_does_not_stop_the_others(
    polled_payments, get_payment_status, run_beat_after
):
    report = StatusReport(PaymentStatus.EXECUTED)
    get_payment_status.side_effect = [KeyError("statusCode"), report, report]

    run_beat_after(2)

    assert Counter(payment.status for payment in polled_payments) == {"executed": 2, "pending": 1}
