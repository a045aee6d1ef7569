import pytest

from couvert.core.clock import get_now
from couvert.core.task_queue import Queue
from couvert.payments.tasks import enqueue_due_payments
from tests.support.payment_fixtures import account, bank_account, invoice, owner_client
from tests.support.sfti import sfti_server
from tests.support.tasks import run_queued_tasks

__all__ = ["account", "bank_account", "invoice", "owner_client", "sfti_server"]


@pytest.fixture
def run_ledger(app):
    def run_command(*arguments):
        return app.test_cli_runner().invoke(args=["ledger", *map(str, arguments)])

    return run_command


@pytest.fixture
def run_beat_after(time_machine):
    time_machine.move_to(get_now(), tick=False)

    def run_beat(seconds):
        time_machine.shift(seconds)
        enqueue_due_payments()
        run_queued_tasks([Queue.PAYMENTS])

    return run_beat
