"""Two API processes and two workers that share only PostgreSQL, Redis and the storage volume."""

import json

import pytest
import requests

from couvert.core.task_queue import Queue
from dev.deployment.client import PROXY_HEADERS, register_user
from dev.deployment.stack import Topology, start_temporary_stack
from dev.letters.rendering import render_sample_bill
from tests.support.emailed_bill import pay_emailed_bill

TOPOLOGY = Topology(
    api_process_count=2,
    gunicorn_worker_count=1,
    worker_queues=(Queue.MAIL, Queue.DEFAULT, Queue.DEFAULT, Queue.PAYMENTS),
)


@pytest.fixture(scope="module")
def stack():
    with start_temporary_stack(TOPOLOGY) as stack:
        yield stack


def test_emailed_bill_is_read_and_paid(stack):
    paid_invoice = pay_emailed_bill(stack)

    assert paid_invoice["amount"] == "248.65"


def test_socket_process_delivers_the_event_of_an_api_process(stack):
    user = register_user(stack)

    with user.connect_socket() as socket:
        user.upload_file(render_sample_bill())
        _name, event = socket.receive(timeout=30)

    assert event["accountId"] == user.account_id


def test_web_app_sets_a_secure_cookie(stack):
    response = requests.get(f"{stack.api_urls[0]}/web/sign-in", headers=PROXY_HEADERS, timeout=30)

    assert "; Secure" in response.headers["Set-Cookie"]


def test_plain_http_is_refused(stack):
    assert requests.post(f"{stack.api_urls[0]}/auth/sign-in", timeout=30).status_code == 403


def test_every_process_logs_only_json(stack):
    log_paths = [process.log_path for name, process in stack.processes.items() if name != "redis"]

    records = [json.loads(line) for path in log_paths for line in path.read_text().splitlines()]

    assert records
    assert all("request_id" in record for record in records)
