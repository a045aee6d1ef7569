"""Reads stored documents again. `Document.needs_reprocessing` records what remains of a run."""

from sqlalchemy import exists, func, select, update

from couvert.core.database import db
from couvert.documents.models import Document, ExtractionStatus
from couvert.ingestion.jobs import create_job
from couvert.ingestion.models import ExtractionJob

_IS_COMPLETED = Document.extraction_status == ExtractionStatus.COMPLETED
_IS_WAITING = Document.needs_reprocessing & _IS_COMPLETED
_MARKING_BATCH_SIZE = 1000


def count_remaining_documents() -> int:
    """Count the documents of the current run that wait, are queued or are being read."""
    waiting_count = select(func.count()).where(_IS_WAITING).scalar_subquery()
    job_count = select(func.count()).where(ExtractionJob.is_reprocessing).scalar_subquery()
    return sum(db.session.execute(select(waiting_count, job_count)).one())


def mark_all_documents() -> None:
    """Start a run over every document that was read. Commits after each batch."""
    unmarked_ids = select(Document.id).where(_IS_COMPLETED, ~Document.needs_reprocessing)
    # Skipping locked rows until the next batch rules out deadlocks with requests.
    batch = unmarked_ids.limit(_MARKING_BATCH_SIZE).with_for_update(
        key_share=True, skip_locked=True
    )
    while db.session.scalar(select(exists(unmarked_ids))):
        db.session.execute(
            update(Document).where(Document.id.in_(batch)).values(needs_reprocessing=True),
            execution_options={"synchronize_session": False},
        )
        db.session.commit()


def queue_next_documents(max_job_count: int) -> None:
    """Queue the newest waiting documents until `max_job_count` jobs exist.

    The jobs of new documents count too, so those take precedence.
    """
    job_count = db.session.scalars(select(func.count()).select_from(ExtractionJob)).one()
    documents = db.session.scalars(
        select(Document)
        .where(_IS_WAITING, ~exists().where(ExtractionJob.document_id == Document.id))
        .order_by(Document.received_at.desc())
        .limit(max(0, max_job_count - job_count))
        .with_for_update(key_share=True, skip_locked=True)
    ).all()
    for document in documents:
        document.needs_reprocessing = False
        create_job(document.id, is_reprocessing=True)
