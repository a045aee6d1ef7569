from uuid import UUID

from sqlalchemy import select

from couvert.accounts.models import Account
from couvert.auth.models import User
from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.task_names import TaskName
from couvert.core.task_queue import celery, enqueue_after_commit
from couvert.deletion import account_purge, login_purge, trash
from couvert.deletion.models import PendingFilePurge


@celery.task(name=TaskName.PURGE_ACCOUNT)
def purge_account(account_id: UUID) -> None:
    account_purge.purge_account(account_id)


@celery.task(name=TaskName.PURGE_ACCOUNT_FILES)
def purge_account_files(account_id: UUID) -> None:
    account_purge.purge_account_files(account_id)


@celery.task(name=TaskName.PURGE_LOGIN)
def purge_login(user_id: UUID) -> None:
    login_purge.purge_login(user_id)


@celery.task(name=TaskName.ENQUEUE_DUE_PURGES)
def enqueue_due_purges() -> None:
    due_ids_by_task_name = {
        TaskName.PURGE_ACCOUNT: select(Account.id).where(Account.deletion_due_at <= get_now()),
        TaskName.PURGE_ACCOUNT_FILES: select(PendingFilePurge.id),
        TaskName.PURGE_LOGIN: select(User.id).where(User.deletion_due_at <= get_now()),
    }
    for task_name, due_ids in due_ids_by_task_name.items():
        for row_id in db.session.scalars(due_ids):
            enqueue_after_commit(task_name, row_id)


@celery.task(name=TaskName.PURGE_EXPIRED_DOCUMENTS)
def purge_expired_documents() -> None:
    trash.purge_expired_documents()
