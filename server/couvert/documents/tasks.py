from uuid import UUID

from sqlalchemy import select

from couvert.core.database import db
from couvert.core.task_names import TaskName
from couvert.core.task_queue import celery, enqueue_after_commit
from couvert.documents.index_merging import is_merge_due, list_accounts_to_merge, merge_next_segment
from couvert.documents.models import Document
from couvert.documents.term_lists import index_document

REFRESH_BATCH_SIZE = 50
MERGE_DISPATCH_SIZE = 50


@celery.task(name=TaskName.REFRESH_TERM_LISTS)
def refresh_term_lists() -> None:
    """Rebuild one batch of outdated term lists, and enqueue the next batch."""
    documents = db.session.scalars(
        select(Document)
        .where(Document.is_term_list_outdated)
        .limit(REFRESH_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    ).all()
    for document in documents:
        index_document(document)
    if len(documents) == REFRESH_BATCH_SIZE:
        enqueue_after_commit(TaskName.REFRESH_TERM_LISTS)


@celery.task(name=TaskName.ENQUEUE_DUE_INDEX_MERGES)
def enqueue_due_index_merges() -> None:
    for account_id in list_accounts_to_merge(MERGE_DISPATCH_SIZE):
        enqueue_after_commit(TaskName.MERGE_INDEX, account_id)


@celery.task(name=TaskName.MERGE_INDEX)
def merge_index(account_id: UUID) -> None:
    """Rewrite one segment of `account_id`, and enqueue the next one."""
    if is_merge_due(account_id) and merge_next_segment(account_id):
        enqueue_after_commit(TaskName.MERGE_INDEX, account_id)
