from sqlalchemy import select

from couvert.core.database import db
from couvert.core.task_names import TaskName
from couvert.core.task_queue import celery, enqueue_after_commit
from couvert.documents.models import Document
from couvert.documents.term_lists import index_document

REFRESH_BATCH_SIZE = 50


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
