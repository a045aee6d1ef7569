from inspect import signature

import pytest
from celery.beat import Scheduler

from couvert.core.task_names import TaskName
from couvert.core.task_queue import Queue, celery
from couvert.task_schedule import TASK_MODULES
from tests.support.tasks import pop_queued_tasks


def run_every_beat_entry():
    scheduler = Scheduler(celery)
    for entry in scheduler.schedule.values():
        scheduler.apply_async(entry)


def test_task_names_equal_the_registered_tasks():
    registered_names = {
        name for name, task in celery.tasks.items() if task.__module__.startswith("couvert.")
    }

    assert registered_names == set(TaskName)


def test_every_task_is_in_a_listed_module():
    module_names = {celery.tasks[name].__module__ for name in TaskName}

    assert module_names == {module.__name__ for module in TASK_MODULES}


def test_beat_enqueues_every_task_that_takes_no_row_id():
    expected_names = {name for name in TaskName if not signature(celery.tasks[name].run).parameters}

    run_every_beat_entry()

    assert {name for name, _ in pop_queued_tasks()} == expected_names


@pytest.mark.parametrize(
    ("task_name", "queue"),
    [(TaskName.ENQUEUE_DUE_PAYMENTS, Queue.PAYMENTS), (TaskName.ENQUEUE_DUE_MAILS, Queue.MAIL)],
)
def test_beat_uses_the_queue_of_the_task(task_name, queue):
    run_every_beat_entry()

    assert (task_name, []) in pop_queued_tasks([queue])
