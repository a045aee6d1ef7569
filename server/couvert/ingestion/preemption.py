"""Between the pages of a long document, the worker reads the documents of other accounts."""

import logging
import time
from dataclasses import dataclass, field, replace
from functools import partial
from uuid import UUID

from flask import current_app
from sqlalchemy import func, select

from couvert.core.database import db
from couvert.documents.models import Document
from couvert.extraction.yield_points import call_at_yield_points
from couvert.ingestion.job_runner import run_stage
from couvert.ingestion.models import ExtractionJob, ExtractionStage

logger = logging.getLogger(__name__)

# A job that runs for less than this time is never suspended.
TIME_SLICE_SECONDS = 0.2
# Each suspended job keeps its memory and a database connection.
MAX_SUSPENDED_JOB_COUNT = 2


class _TimeoutExhaustedError(Exception):
    """Less than half of the task's timeout remains when a suspended job resumes."""


@dataclass
class _RunningJob:
    """`suspended_ids` are the documents whose extraction waits for this one."""

    document_id: UUID
    stage: ExtractionStage
    preemption_deadline: float
    resumption_deadline: float
    suspended_ids: tuple[UUID, ...] = ()
    resumed_at: float = field(default_factory=time.monotonic)


def run_preemptible_stage(document_id: UUID, stage: ExtractionStage, timeout_seconds: int) -> None:
    """Call `run_stage`. Other jobs interrupt it only in the first quarter of `timeout_seconds`."""
    now = time.monotonic()
    _run_job(_RunningJob(document_id, stage, now + timeout_seconds / 4, now + timeout_seconds / 2))


def _run_job(job: _RunningJob) -> None:
    try:
        with call_at_yield_points(partial(_yield_to_waiting_job, job)):
            run_stage(job.document_id, job.stage)
    except _TimeoutExhaustedError:
        # A timeout would mark the document as failed. Beat enqueues the job again instead.
        db.session.rollback()


def _yield_to_waiting_job(job: _RunningJob) -> None:
    now = time.monotonic()
    if now < job.resumed_at + TIME_SLICE_SECONDS or now >= job.preemption_deadline:
        return
    if len(job.suspended_ids) >= MAX_SUSPENDED_JOB_COUNT:
        return
    suspended_ids = (*job.suspended_ids, job.document_id)
    # The new context has a transaction of its own.
    with current_app.app_context():
        try:
            if next_id := _find_waiting_document(job, suspended_ids):
                _run_job(
                    replace(job, document_id=next_id, suspended_ids=suspended_ids, resumed_at=now)
                )
                db.session.commit()
        except Exception:
            # The error must not fail the suspended job. Beat enqueues the failed one again.
            logger.exception("A job that interrupted document %s failed", job.document_id)
    job.resumed_at = time.monotonic()
    if job.resumed_at > job.resumption_deadline:
        raise _TimeoutExhaustedError


def _find_waiting_document(job: _RunningJob, suspended_ids: tuple[UUID, ...]) -> UUID | None:
    """Return a shorter document, or one of unknown length, of the account with the fewest jobs."""
    suspended_account_ids = select(ExtractionJob.account_id).where(
        ExtractionJob.document_id.in_(suspended_ids)
    )
    page_count = select(Document.page_count).filter_by(id=job.document_id).scalar_subquery()
    return db.session.scalar(
        select(ExtractionJob.document_id)
        .join(Document)
        .where(
            ExtractionJob.stage == job.stage,
            # A job with an attempt is running elsewhere, or may have killed its worker.
            ExtractionJob.attempt_count == 0,
            ExtractionJob.account_id.not_in(suspended_account_ids.correlate(None)),
            (Document.page_count < page_count.correlate(None)).is_not(False),
        )
        .order_by(func.count().over(partition_by=ExtractionJob.account_id))
        .order_by(ExtractionJob.enqueued_at)
        .limit(1)
    )
