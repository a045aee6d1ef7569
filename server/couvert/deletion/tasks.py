from uuid import UUID

from sqlalchemy import select

from couvert.accounts.models import Account
from couvert.auth.models import User
from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.task_queue import celery, enqueue_after_commit
from couvert.deletion import account_purge, login_purge, trash
from couvert.deletion.models import PendingFilePurge


@celery.task
def purge_account(account_id: UUID) -> None:
    account_purge.purge_account(account_id)


@celery.task
def purge_account_files(account_id: UUID) -> None:
    account_purge.purge_account_files(account_id)


@celery.task
def purge_login(user_id: UUID) -> None:
    login_purge.purge_login(user_id)


@celery.task
def enqueue_due_purges() -> None:
    due_ids_by_task_name = {
        purge_account.name: select(Account.id).where(Account.deletion_due_at <= get_now()),
        purge_account_files.name: select(PendingFilePurge.id),
        purge_login.name: select(User.id).where(User.deletion_due_at <= get_now()),
    }
    for task_name, due_ids in due_ids_by_task_name.items():
        for row_id in db.session.scalars(due_ids):
            enqueue_after_commit(task_name, row_id)


@celery.task
def purge_expired_documents() -> None:
    trash.purge_expired_documents()


celery.add_periodic_task(3600, enqueue_due_purges.s(), name="enqueue-due-purges")
celery.add_periodic_task(3600, purge_expired_documents.s(), name="purge-expired-documents")
