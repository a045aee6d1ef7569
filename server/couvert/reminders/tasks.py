"""Each account has its own task, so that one account's failure delays no other."""

from uuid import UUID

from couvert.core.task_names import TaskName
from couvert.core.task_queue import celery, enqueue_after_commit
from couvert.reminders import sending


@celery.task(name=TaskName.SEND_REMINDERS)
def send_reminders(account_id: UUID) -> None:
    sending.send_reminders(account_id)


@celery.task(name=TaskName.ENQUEUE_DUE_REMINDERS)
def enqueue_due_reminders() -> None:
    for account_id in sending.list_account_ids_to_remind():
        enqueue_after_commit(TaskName.SEND_REMINDERS, account_id)
