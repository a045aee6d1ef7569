"""Each account has its own task, so that one account's failure delays no other."""

from uuid import UUID

from couvert.core.task_names import TaskName
from couvert.core.task_queue import celery, enqueue_after_commit
from couvert.reminders import document_reminders, sending


@celery.task(name=TaskName.SEND_REMINDERS)
def send_reminders(account_id: UUID) -> None:
    document_reminders.send_document_reminders(account_id)
    sending.send_reminders(account_id)


@celery.task(name=TaskName.ENQUEUE_DUE_REMINDERS)
def enqueue_due_reminders() -> None:
    account_ids = {
        *document_reminders.list_account_ids_with_due_reminders(),
        *sending.list_account_ids_to_remind(),
    }
    for account_id in account_ids:
        enqueue_after_commit(TaskName.SEND_REMINDERS, account_id)
