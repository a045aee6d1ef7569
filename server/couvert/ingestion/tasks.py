from uuid import UUID

from couvert.core.task_queue import Queue, celery
from couvert.ingestion.job_runner import run_stage
from couvert.ingestion.jobs import enqueue_stale_jobs
from couvert.ingestion.models import ExtractionStage


@celery.task(soft_time_limit=9 * 60, time_limit=10 * 60)
def extract_text_layer(document_id: UUID) -> None:
    run_stage(document_id, ExtractionStage.TEXT_LAYER)


# The limits allow for 500 pages at several seconds each.
@celery.task(queue=Queue.OCR, soft_time_limit=59 * 60, time_limit=60 * 60)
def recognize_text(document_id: UUID) -> None:
    run_stage(document_id, ExtractionStage.OCR)


@celery.task
def recover_stale_jobs() -> None:
    enqueue_stale_jobs()


celery.add_periodic_task(30, recover_stale_jobs.s(), name="recover-stale-extraction-jobs")
