"""A request that pays ten invoices is interrupted after the fifth, and is then retried."""

from concurrent.futures import ThreadPoolExecutor
from decimal import Decimal
from uuid import uuid4

import psycopg
import pytest

from couvert.core.clock import get_today
from couvert.core.task_queue import Queue
from dev.deployment.client import register_user
from dev.deployment.processes import wait_until
from dev.deployment.stack import Topology, start_temporary_stack
from dev.letters.catalog import load_letter
from dev.letters.rendering import DEFAULT_RECIPIENT, render_letter_pdf
from tests.faults.banks import RECOVERY_TIMEOUT_SECONDS, execute_payment_files, import_top_up

TOPOLOGY = Topology(worker_queues=(Queue.MAIL, Queue.DEFAULT, Queue.PAYMENTS))
BILL_COUNT = 10
BLOCKED_INDEX = 5
BLOCKED_BACKENDS = "FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"


def list_invoices(user, status):
    return list(user.list_items("/invoices", status=status))


def wait_for_all_invoices(user, status):
    wait_until(lambda: len(list_invoices(user, status)) == BILL_COUNT, RECOVERY_TIMEOUT_SECONDS)


def create_payment_requests(user):
    """Upload the bills, each over CHF 248.65, and return the requests that pay them."""
    for index in range(BILL_COUNT):
        letter = load_letter("electricity", reference_of=str(index))
        user.upload_file(render_letter_pdf(letter, DEFAULT_RECIPIENT, get_today()))
    wait_for_all_invoices(user, "open")
    return [
        {
            "clientId": str(uuid4()),
            "invoiceId": invoice["id"],
            "invoiceVersion": invoice["version"],
            "sourceType": "transaction",
            "executionDate": str(get_today()),
        }
        for invoice in list_invoices(user, "open")
    ]


def kill_api(stack, _lock_connection):
    stack.find_processes("http-api")[0].kill_and_restart()


def drop_database_connection(_stack, lock_connection):
    lock_connection.execute(f"SELECT pg_terminate_backend(pid) {BLOCKED_BACKENDS}")


def interrupt_payments(user, payments, inject_fault):
    """Inject the fault while the request waits for the row lock of the sixth invoice."""
    stack = user.stack
    with ThreadPoolExecutor() as executor, psycopg.connect(stack.database_url) as connection:
        blocked_id = payments[BLOCKED_INDEX]["invoiceId"]
        connection.execute("SELECT 1 FROM invoices WHERE id = %s FOR UPDATE", [blocked_id])
        request = executor.submit(user.post_json, "/payments", payments=payments)
        wait_until(lambda: connection.execute(f"SELECT pid {BLOCKED_BACKENDS}").fetchone())
        inject_fault(stack, connection)
        assert isinstance(request.exception(), OSError)
    stack.wait_until_ready()


@pytest.fixture(scope="module", params=[kill_api, drop_database_connection])
def recovery(request):
    """The user, and the number of payments that the lookup returned before the retry."""
    with start_temporary_stack(TOPOLOGY) as stack:
        user = register_user(stack)
        import_top_up(user, "3000.00")
        payments = create_payment_requests(user)
        interrupt_payments(user, payments, request.param)
        client_ids = [payment["clientId"] for payment in payments]
        lookup = user.post_json("/payments/lookup", clientIds=client_ids)
        user.post_json("/payments", payments=payments)
        execute_payment_files(stack, BILL_COUNT)
        wait_for_all_invoices(user, "paid")
        yield user, len(lookup["payments"])


def test_lookup_returns_the_payments_before_the_interruption(recovery):
    _user, payment_count = recovery

    assert payment_count == 5


def test_every_payment_reached_the_bank_once(recovery):
    user, _payment_count = recovery

    bank = user.stack.file_bank
    bank.collect_orders()

    assert len(bank.received_files) == len(bank.orders) == 10


def test_balance_is_debited_once_for_each_bill(recovery):
    user, _payment_count = recovery

    assert Decimal(user.get_account()["balanceChf"]) == Decimal("513.50")
