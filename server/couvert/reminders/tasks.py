"""Each account has its own task, so that one account's failure delays no other."""

from uuid import UUID

from couvert.core.task_queue import celery, enqueue_after_commit
from couvert.reminders import sending


@celery.task
def send_reminders(account_id: UUID) -> None:
    sending.send_reminders(account_id)


@celery.task
def enqueue_due_reminders() -> None:
    for account_id in sending.list_account_ids_to_remind():
        enqueue_after_commit(send_reminders.name, account_id)


celery.add_periodic_task(60, enqueue_due_reminders.s(), name="enqueue-due-reminders")
