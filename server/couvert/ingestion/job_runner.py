"""Runs one stage of an extraction job, with a bounded number of attempts."""

import logging
from uuid import UUID

from celery.exceptions import SoftTimeLimitExceeded

from couvert.core.database import db
from couvert.core.encryption import DecryptionError
from couvert.core.file_storage import read_file
from couvert.documents.events import emit_content_changed
from couvert.documents.models import Document, ExtractionStatus
from couvert.documents.queries import lock_documents
from couvert.extraction.errors import UnreadableFileError
from couvert.extraction.file_types import FileType
from couvert.extraction.pipeline import extract_document, recognize_document
from couvert.ingestion.extraction_results import save_content, save_pages
from couvert.ingestion.jobs import lock_job, start_stage
from couvert.ingestion.models import ExtractionJob, ExtractionStage
from couvert.ingestion.pending_bodies import enqueue_body_beside
from couvert.ingestion.renditions import save_renditions

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 5


def run_stage(document_id: UUID, stage: ExtractionStage) -> None:
    """Run `stage` for `document_id`, unless it is done or running. The caller commits."""
    job = lock_job(document_id, stage)
    if job is None:
        return
    document = db.session.get_one(Document, document_id)
    if job.attempt_count >= MAX_ATTEMPT_COUNT:
        _finish_job(job, document, ExtractionStatus.FAILED)
        return

    # The file is read first, so that an I/O error of the storage volume uses up no attempt.
    try:
        content = read_file(document.file_key)
    except (FileNotFoundError, DecryptionError):
        # The remaining attempts allow for a network volume's cache and for a key being deployed.
        logger.exception("Reading the file of document %s failed", document.id)
        job.attempt_count += 1
        return
    # The attempt is committed first, so that it also counts if the file kills the process.
    job.attempt_count += 1
    db.session.commit()
    if lock_job(document_id, stage) is None:
        return

    try:
        if stage is ExtractionStage.TEXT_LAYER:
            _run_text_layer_stage(job, document, content)
        else:
            _run_ocr_stage(job, document, content)
    except UnreadableFileError as error:
        _finish_job(job, document, ExtractionStatus(error.cause))
    except SoftTimeLimitExceeded:
        _finish_job(job, document, ExtractionStatus.FAILED)


def _run_text_layer_stage(job: ExtractionJob, document: Document, content: bytes) -> None:
    extraction = extract_document(content, FileType(document.mime_type))
    try:
        save_pages(document, extraction)
    except OSError:
        _record_storage_failure(job)
        return
    # The stored text of a reprocessed scan stays until OCR has replaced it.
    if not (job.is_reprocessing and extraction.needs_ocr):
        save_content(job, document, extraction)
    if extraction.needs_ocr:
        start_stage(job, ExtractionStage.OCR)
        emit_content_changed(document.account_id, [document])
    else:
        _finish_job(job, document, ExtractionStatus.COMPLETED)


def _run_ocr_stage(job: ExtractionJob, document: Document, content: bytes) -> None:
    recognition = recognize_document(
        content, FileType(document.mime_type), keeps_orientation=document.has_edited_pages
    )
    if recognition.renditions:
        lock_documents(document.account_id, [document.id])
        try:
            save_renditions(document, recognition.renditions)
        except OSError:
            _record_storage_failure(job)
            return
    save_content(job, document, recognition)
    _finish_job(job, document, ExtractionStatus.COMPLETED)


def _record_storage_failure(job: ExtractionJob) -> None:
    """The storage volume failed, not the file, so no attempt is used. Beat enqueues `job` again."""
    logger.exception("Storing the renditions of document %s failed", job.document_id)
    job.attempt_count -= 1


def _finish_job(job: ExtractionJob, document: Document, status: ExtractionStatus) -> None:
    logger.info("Extraction of document %s ended with status %s", document.id, status)
    if not job.is_reprocessing:
        document.extraction_status = status
    db.session.delete(job)
    enqueue_body_beside(document)
    emit_content_changed(document.account_id, [document])
