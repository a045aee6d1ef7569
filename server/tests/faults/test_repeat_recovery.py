"""A worker is killed while it creates the invoices of four missed periods."""

from datetime import timedelta
from random import Random

import psycopg
import pytest

from couvert.core.clock import get_today
from couvert.core.task_queue import Queue
from dev.deployment.client import register_user
from dev.deployment.processes import wait_until
from dev.deployment.stack import Topology, start_temporary_stack
from tests.factories.repeats import RENT
from tests.faults.banks import RECOVERY_TIMEOUT_SECONDS
from tests.faults.injection import flush_redis

TOPOLOGY = Topology(worker_queues=(Queue.MAIL, Queue.DEFAULT, Queue.DEFAULT, Queue.PAYMENTS))
MISS_FOUR_PERIODS = """
    UPDATE invoice_repeats
    SET next_due_date = '2024-12-31', day_of_month = 31, end_date = '2025-03-31'
"""
BLOCKED_BACKENDS = "SELECT pid FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"


def start_repeat(user):
    invoice = user.post_json("/invoices", **RENT)["invoice"]
    body = {"interval": "monthly", "nextDueDate": str(get_today() + timedelta(days=30))}
    user.send_request("PUT", f"/invoices/{invoice['id']}/repeat", json=body)


def kill_workers_after_first_insert(stack):
    """The table lock lets a worker insert an invoice, and blocks the copy of its changes."""
    with psycopg.connect(stack.database_url) as connection:
        connection.execute("LOCK TABLE invoice_field_changes IN SHARE MODE")
        with psycopg.connect(stack.database_url) as update_connection:
            update_connection.execute(MISS_FOUR_PERIODS)
        wait_until(
            lambda: connection.execute(BLOCKED_BACKENDS).fetchone(), RECOVERY_TIMEOUT_SECONDS
        )
        for worker in stack.find_processes("worker-default"):
            worker.kill_and_restart()
        flush_redis(stack, Random())


@pytest.fixture(scope="module")
def user():
    with start_temporary_stack(TOPOLOGY) as stack:
        user = register_user(stack)
        start_repeat(user)
        kill_workers_after_first_insert(stack)
        wait_until(lambda: not user.get_json("/repeats")["items"], RECOVERY_TIMEOUT_SECONDS)
        yield user


def test_each_missed_period_has_one_open_invoice(user):
    invoices = user.list_items("/invoices", status="open")

    assert [invoice["dueDate"] for invoice in invoices if invoice["dueDate"]] == [
        "2024-12-31",
        "2025-01-31",
        "2025-02-28",
        "2025-03-31",
    ]


def test_no_payment_reached_the_bank(user):
    assert user.stack.file_bank.collect_orders() == []
