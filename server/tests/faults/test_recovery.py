"""One workload of 500 documents and 100 payments under faults; each test checks one invariant."""

from collections import Counter
from decimal import Decimal

import pytest

from couvert.core.task_queue import Queue
from dev.deployment.client import register_user
from dev.deployment.processes import wait_until
from dev.deployment.stack import Topology, start_temporary_stack
from tests.faults.banks import RECOVERY_TIMEOUT_SECONDS, import_top_up
from tests.faults.workload import Workload

TOPOLOGY = Topology(
    api_process_count=2,
    gunicorn_worker_count=1,
    worker_queues=(Queue.MAIL, Queue.DEFAULT, Queue.DEFAULT, Queue.PAYMENTS, Queue.PAYMENTS),
    has_linked_bank=True,
)


def list_documents(user):
    return list(user.list_items("/documents", view="postbox"))


def is_work_finished(user):
    statuses = {document["extractionStatus"] for document in list_documents(user)}
    return "pending" not in statuses and not user.get_json("/invoices", status="scheduled")["items"]


@pytest.fixture(scope="module")
def workload():
    with start_temporary_stack(TOPOLOGY) as stack:
        user = register_user(stack)
        import_top_up(user, "20000.00")
        workload = Workload(stack, user)
        workload.run_with_faults()
        workload.settle_payments()
        wait_until(lambda: is_work_finished(user), RECOVERY_TIMEOUT_SECONDS)
        yield workload


def test_faults_interrupted_requests(workload):
    assert workload.retry_count > 0


def test_every_acknowledged_document_exists_once(workload):
    titles = [document["title"] for document in list_documents(workload.user)]

    assert sorted(titles) == sorted(workload.content_by_title)


def test_every_document_opens_byte_for_byte(workload):
    user = workload.user

    content_by_title = {
        document["title"]: user.send_request("GET", f"/documents/{document['id']}/file").content
        for document in list_documents(user)
    }

    assert content_by_title == workload.content_by_title


def test_every_document_has_one_invoice(workload):
    chips = [document["invoice"] for document in list_documents(workload.user)]

    assert Counter(chip and chip["invoiceCount"] for chip in chips) == {1: 500}


def test_every_confirmed_invoice_is_paid(workload):
    paid_invoices = workload.user.list_items("/invoices", status="paid")

    assert {invoice["id"] for invoice in paid_invoices} == workload.paid_invoice_ids


def test_faults_left_outcomes_unknown(workload):
    assert workload.unknown_payments


def test_every_payment_from_the_balance_was_delivered_once(workload):
    bank = workload.stack.file_bank
    bank.collect_orders()

    assert len(bank.received_files) == len(bank.orders) == 50


def test_every_payment_from_the_linked_bank_was_submitted_once(workload):
    submissions = workload.stack.sfti_bank.submissions.values()

    assert len(submissions) == len({item.payment_id for item in submissions}) == 50


def test_balance_equals_its_movements(workload):
    movements = workload.user.list_items("/transaction-account/movements")

    movement_sum = sum(Decimal(movement["amount"]) for movement in movements)

    # CHF 20,000.00, less 50 payments of CHF 248.65.
    assert Decimal(workload.user.get_account()["balanceChf"]) == movement_sum == Decimal("7567.50")
