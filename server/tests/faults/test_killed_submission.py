"""The payments worker is killed after a linked bank has stored its submission."""

from threading import Event

import pytest

from couvert.core.task_queue import Queue
from dev.deployment.client import register_user
from dev.deployment.processes import wait_until
from dev.deployment.stack import Topology, start_temporary_stack
from dev.letters.rendering import render_sample_bill
from dev.test_banks.sfti.bank import Fault
from tests.faults.banks import wait_for_unknown_outcomes

TOPOLOGY = Topology(
    gunicorn_worker_count=1,
    worker_queues=(Queue.MAIL, Queue.DEFAULT, Queue.PAYMENTS),
    has_linked_bank=True,
)


@pytest.fixture
def user():
    with start_temporary_stack(TOPOLOGY) as stack:
        yield register_user(stack)


def test_restarted_worker_does_not_submit_again(user):
    user.upload_file(render_sample_bill())
    [invoice] = wait_until(lambda: list(user.list_items("/invoices", status="open")))
    [worker] = user.stack.find_processes("worker-payments")
    is_restarted = Event()

    def kill_worker():
        worker.kill_and_restart()
        is_restarted.set()

    fault = Fault(201, {"submissionId": "unread"}, is_processed=True, before_response=kill_worker)
    user.stack.sfti_bank.add_fault("api.create_payment", fault)

    user.pay_invoice(invoice, user.link_bank())
    wait_until(is_restarted.is_set)

    assert len(wait_for_unknown_outcomes(user)) == 1
    assert len(user.stack.sfti_bank.submissions) == 1
