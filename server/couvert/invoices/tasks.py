"""Each repeat has its own task, so that one failure delays no other."""

from uuid import UUID

from couvert.core.clock import get_today
from couvert.core.task_names import TaskName
from couvert.core.task_queue import celery, enqueue_after_commit
from couvert.invoices.repeat_invoices import create_due_invoices, list_due_repeat_ids, lock_repeat


@celery.task(name=TaskName.CREATE_REPEAT_INVOICES)
def create_repeat_invoices(repeat_id: UUID) -> None:
    if repeat := lock_repeat(repeat_id):
        create_due_invoices(repeat, get_today())


@celery.task(name=TaskName.ENQUEUE_DUE_REPEATS)
def enqueue_due_repeats() -> None:
    for repeat_id in list_due_repeat_ids(get_today()):
        enqueue_after_commit(TaskName.CREATE_REPEAT_INVOICES, repeat_id)
