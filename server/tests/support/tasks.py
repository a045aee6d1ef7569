"""Runs the tasks that are queued in Redis, in the test's process."""

from couvert.core.database import db
from couvert.core.task_queue import Queue, celery


def pop_queued_tasks(queues=tuple(Queue)):
    """Remove the messages of `queues`, and return the task name and arguments of each."""
    tasks = []
    with celery.pool.acquire(block=True) as connection:
        for queue in queues:
            while message := connection.default_channel.basic_get(queue.value, no_ack=True):
                arguments, _keyword_arguments, _options = message.decode()
                tasks.append((message.headers["task"], arguments))
    return tasks


def run_queued_tasks(queues=tuple(Queue)):
    """Commit the test's session, then run tasks until `queues` are empty."""
    db.session.commit()
    while tasks := pop_queued_tasks(queues):
        for task_name, arguments in tasks:
            celery.tasks[task_name](*arguments)
    db.session.expire_all()
