import signal

import psutil
import pytest

from couvert.core.task_queue import Queue
from dev.deployment.stack import Topology, start_temporary_stack

TOPOLOGY = Topology(gunicorn_worker_count=1, worker_queues=(Queue.MAIL,), uses_supervisor=True)


@pytest.fixture
def supervisor():
    with start_temporary_stack(TOPOLOGY) as stack:
        yield psutil.Process(stack.processes["workers"].pid)


def test_sigterm_stops_every_process(supervisor):
    children = supervisor.children()

    supervisor.send_signal(signal.SIGTERM)

    assert supervisor.wait(timeout=30) == 0
    assert [child.is_running() for child in children] == [False, False]


@pytest.mark.parametrize("child_index", [0, 1])
def test_supervisor_fails_when_a_worker_or_beat_is_killed(supervisor, child_index):
    supervisor.children()[child_index].kill()

    assert supervisor.wait(timeout=30) == 1
