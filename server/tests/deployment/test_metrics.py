import math

import pytest
import requests

from couvert.core.task_queue import Queue
from dev.deployment.processes import wait_until
from dev.deployment.stack import Topology, start_temporary_stack
from tests.support.metrics import METRICS_HEADERS, find_sample

TOPOLOGY = Topology(gunicorn_worker_count=3, worker_queues=(Queue.MAIL,), uses_supervisor=True)


@pytest.fixture(scope="module")
def api_url():
    with start_temporary_stack(TOPOLOGY) as stack:
        yield stack.api_urls[0]


def get_sample(api_url, name, **labels):
    response = requests.get(f"{api_url}/metrics", headers=METRICS_HEADERS, timeout=10)
    return find_sample(response.text, name, **labels)


def test_requests_of_all_workers_are_added(api_url):
    for _ in range(60):
        requests.get(f"{api_url}/health", timeout=10)

    name = "couvert_request_duration_seconds_count"
    assert get_sample(api_url, name, route="GET /health", status="204") == 60


def test_beat_records_its_ticks(api_url):
    wait_until(lambda: math.isfinite(get_sample(api_url, "couvert_beat_tick_age_seconds")))

    assert get_sample(api_url, "couvert_beat_tick_age_seconds") < 60
