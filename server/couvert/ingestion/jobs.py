"""Extraction jobs. PostgreSQL records them, so a lost task only delays its document."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.task_names import TaskName
from couvert.core.task_priorities import choose_priority
from couvert.core.task_queue import enqueue_after_commit
from couvert.documents.events import emit_document_changed
from couvert.documents.models import Document, ExtractionStatus
from couvert.ingestion.errors import ExtractionRunningError
from couvert.ingestion.models import ExtractionJob, ExtractionStage

STALE_JOB_AGE = timedelta(minutes=1)
# Jobs also become stale behind a long queue. The limit bounds the duplicate tasks that they cause.
MAX_RECOVERED_JOB_COUNT = 500

_TASK_NAMES = {
    ExtractionStage.TEXT_LAYER: TaskName.EXTRACT_TEXT_LAYER,
    ExtractionStage.OCR: TaskName.RECOGNIZE_TEXT,
}


def create_job(document_id: UUID, *, is_reprocessing: bool = False) -> None:
    account_id = db.session.get_one(Document, document_id).account_id
    job = ExtractionJob(
        document_id=document_id, account_id=account_id, is_reprocessing=is_reprocessing
    )
    start_stage(job, ExtractionStage.TEXT_LAYER)
    db.session.add(job)


def restart_extraction(document: Document) -> None:
    """Read the locked `document` again, like a new one. A waiting job is replaced.

    Raises:
        ExtractionRunningError: If a worker is reading it.
    """
    job_query = select(ExtractionJob).filter_by(document_id=document.id)
    # The worker that holds the job waits for the document's lock, so waiting here would deadlock.
    if waiting_job := db.session.scalar(job_query.with_for_update(skip_locked=True)):
        db.session.delete(waiting_job)
        db.session.flush()
    elif db.session.scalar(job_query):
        raise ExtractionRunningError(f"Document {document.id} is being read")
    document.extraction_status = ExtractionStatus.PENDING
    document.needs_reprocessing = False
    create_job(document.id)
    emit_document_changed(document)


def start_stage(job: ExtractionJob, stage: ExtractionStage) -> None:
    job.stage = stage
    job.attempt_count = 0
    _enqueue_job(job)


def lock_job(document_id: UUID, stage: ExtractionStage) -> ExtractionJob | None:
    """Return the locked job, or None if `stage` is done or another worker is running it."""
    return db.session.scalar(
        select(ExtractionJob)
        .filter_by(document_id=document_id, stage=stage)
        .with_for_update(skip_locked=True)
        .execution_options(populate_existing=True)
    )


def enqueue_stale_jobs() -> None:
    """Enqueue again the jobs that have waited for `STALE_JOB_AGE` and are not running."""
    stale_jobs = db.session.scalars(
        select(ExtractionJob)
        .where(ExtractionJob.enqueued_at <= get_now() - STALE_JOB_AGE)
        .order_by(ExtractionJob.enqueued_at)
        .limit(MAX_RECOVERED_JOB_COUNT)
        .with_for_update(skip_locked=True)
    )
    for job in stale_jobs:
        _enqueue_job(job)


def retry_failed_extractions() -> int:
    """Schedule the documents whose attempts were exhausted once more, and return their count."""
    documents = db.session.scalars(
        select(Document)
        .filter_by(extraction_status=ExtractionStatus.FAILED)
        .with_for_update(key_share=True)
    ).all()
    for document in documents:
        restart_extraction(document)
    return len(documents)


def _enqueue_job(job: ExtractionJob) -> None:
    job.enqueued_at = get_now()
    backlog = select(ExtractionJob).filter_by(account_id=job.account_id, stage=job.stage)
    enqueue_after_commit(_TASK_NAMES[job.stage], job.document_id, priority=choose_priority(backlog))
