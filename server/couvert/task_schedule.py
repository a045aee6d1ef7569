"""Imports every task module, and lists the tasks that Celery beat enqueues."""

from datetime import timedelta

from couvert.accounts import tasks as accounts_tasks
from couvert.auth import tasks as auth_tasks
from couvert.core import tasks as core_tasks
from couvert.core.task_names import TaskName
from couvert.deletion import tasks as deletion_tasks
from couvert.documents import tasks as documents_tasks
from couvert.ingestion import tasks as ingestion_tasks
from couvert.invoices import tasks as invoices_tasks
from couvert.payments import tasks as payments_tasks
from couvert.reminders import tasks as reminders_tasks
from couvert.subscriptions import tasks as subscriptions_tasks

# Importing a module registers its tasks.
TASK_MODULES = (
    accounts_tasks,
    auth_tasks,
    core_tasks,
    deletion_tasks,
    documents_tasks,
    ingestion_tasks,
    invoices_tasks,
    payments_tasks,
    reminders_tasks,
    subscriptions_tasks,
)

INTERVAL_BY_TASK_NAME = {
    TaskName.ENQUEUE_DUE_PAYMENTS: timedelta(seconds=2),
    TaskName.ENQUEUE_DUE_MAILS: timedelta(seconds=30),
    TaskName.RECOVER_STALE_JOBS: timedelta(seconds=30),
    TaskName.ENQUEUE_DUE_INDEX_MERGES: timedelta(minutes=1),
    TaskName.ENQUEUE_DUE_REMINDERS: timedelta(minutes=1),
    TaskName.ENQUEUE_DUE_REPEATS: timedelta(minutes=1),
    TaskName.ENQUEUE_UNDELIVERED_BILLS: timedelta(minutes=5),
    TaskName.ENQUEUE_UNPRINTED_LETTERS: timedelta(minutes=5),
    TaskName.REFRESH_TERM_LISTS: timedelta(minutes=5),
    TaskName.DELETE_EXPIRED_CONSENT_STATES: timedelta(hours=1),
    TaskName.DELETE_EXPIRED_CREDENTIALS: timedelta(hours=1),
    TaskName.ENQUEUE_DUE_PURGES: timedelta(hours=1),
    TaskName.ENQUEUE_ENDED_PERIODS: timedelta(hours=1),
    TaskName.ENQUEUE_OVERDUE_BILLS: timedelta(hours=1),
    TaskName.PURGE_EXPIRED_DOCUMENTS: timedelta(hours=1),
}
# Without an expiry, a stopped worker would accumulate 1,800 of these tasks an hour.
OPTIONS_BY_TASK_NAME = {TaskName.ENQUEUE_DUE_PAYMENTS: {"expires": 30}}

BEAT_SCHEDULE = {
    name.value: {
        "task": name.value,
        "schedule": interval,
        "options": OPTIONS_BY_TASK_NAME.get(name, {}),
    }
    for name, interval in INTERVAL_BY_TASK_NAME.items()
}
