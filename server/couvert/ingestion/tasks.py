"""Every process imports this module, but only workers load the parsers, which takes seconds."""

from importlib import import_module
from uuid import UUID

from celery.signals import worker_init

from couvert.core.task_names import TaskName
from couvert.core.task_queue import celery
from couvert.ingestion.jobs import enqueue_stale_jobs
from couvert.ingestion.models import ExtractionStage
from couvert.ingestion.pending_bodies import enqueue_stale_bodies

TEXT_LAYER_TIMEOUT_SECONDS = 9 * 60
# Allows for 500 pages at several seconds each.
OCR_TIMEOUT_SECONDS = 59 * 60
KILL_DELAY_SECONDS = 60


@worker_init.connect
def preload_parsers(**_: object) -> None:
    """Load the parsers before the pool forks, so that no document waits for them."""
    import_module("couvert.ingestion.job_runner")


@celery.task(
    name=TaskName.EXTRACT_TEXT_LAYER,
    soft_time_limit=TEXT_LAYER_TIMEOUT_SECONDS,
    time_limit=TEXT_LAYER_TIMEOUT_SECONDS + KILL_DELAY_SECONDS,
)
def extract_text_layer(document_id: UUID) -> None:
    _run_stage(document_id, ExtractionStage.TEXT_LAYER, TEXT_LAYER_TIMEOUT_SECONDS)


@celery.task(
    name=TaskName.RECOGNIZE_TEXT,
    soft_time_limit=OCR_TIMEOUT_SECONDS,
    time_limit=OCR_TIMEOUT_SECONDS + KILL_DELAY_SECONDS,
)
def recognize_text(document_id: UUID) -> None:
    _run_stage(document_id, ExtractionStage.OCR, OCR_TIMEOUT_SECONDS)


@celery.task(name=TaskName.IMPORT_MAIL_BODY)
def import_mail_body(body_id: UUID) -> None:
    from couvert.ingestion.body_import import import_body

    import_body(body_id)


@celery.task(name=TaskName.RECOVER_STALE_JOBS)
def recover_stale_jobs() -> None:
    enqueue_stale_jobs()
    enqueue_stale_bodies()


def _run_stage(document_id: UUID, stage: ExtractionStage, timeout_seconds: int) -> None:
    from couvert.ingestion.preemption import run_preemptible_stage

    run_preemptible_stage(document_id, stage, timeout_seconds)
