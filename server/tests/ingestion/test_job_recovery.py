from contextlib import suppress
from datetime import timedelta
from unittest.mock import Mock
from uuid import UUID

import pytest
import time_machine
from celery.exceptions import SoftTimeLimitExceeded

from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.file_storage import get_file_path
from couvert.documents.models import Document
from couvert.ingestion import job_runner, renditions
from couvert.ingestion.tasks import extract_text_layer, recover_stale_jobs
from tests.factories.incoming import render_bill
from tests.support.documents import get_detail, upload_file
from tests.support.tasks import pop_queued_tasks, run_queued_tasks


@pytest.fixture
def document_id(client):
    """A document whose extraction task was lost."""
    response = upload_file(client, render_bill())
    pop_queued_tasks()
    return UUID(response.json["id"])


@pytest.fixture
def extract_document(monkeypatch):
    spy = Mock(wraps=job_runner.extract_document)
    monkeypatch.setattr(job_runner, "extract_document", spy)
    return spy


def get_status(client, document_id):
    return get_detail(client, document_id)["extractionStatus"]


def test_beat_recovers_a_lost_task(client, document_id):
    with time_machine.travel(get_now() + timedelta(seconds=61)):
        recover_stale_jobs()
    run_queued_tasks()

    assert get_status(client, document_id) == "completed"


def test_beat_does_not_enqueue_a_recent_job(document_id):
    recover_stale_jobs()

    assert pop_queued_tasks() == []


def test_repeated_task_extracts_once(document_id, extract_document):
    extract_text_layer(document_id)
    extract_text_layer(document_id)

    assert extract_document.call_count == 1


def test_running_job_is_not_started_by_a_second_worker(document_id, extract_document):
    def start_second_task(*_):
        extract_text_layer(document_id)
        raise SoftTimeLimitExceeded

    extract_document.side_effect = start_second_task
    extract_text_layer(document_id)

    assert extract_document.call_count == 1


def test_file_that_kills_the_worker_fails_after_five_attempts(
    client, document_id, extract_document
):
    extract_document.side_effect = SystemExit

    for _ in range(10):
        with suppress(SystemExit):
            extract_text_layer(document_id)

    assert extract_document.call_count == 5
    assert get_status(client, document_id) == "failed"


def test_file_that_exceeds_the_time_limit_is_not_retried(client, document_id, extract_document):
    extract_document.side_effect = SoftTimeLimitExceeded

    extract_text_layer(document_id)

    assert get_status(client, document_id) == "failed"


def get_original_path(document_id):
    return get_file_path(db.session.get_one(Document, document_id).file_key)


def test_missing_file_fails_after_five_attempts(client, document_id):
    get_original_path(document_id).unlink()

    for _ in range(6):
        extract_text_layer(document_id)

    assert get_status(client, document_id) == "failed"


def test_undecryptable_file_fails_after_five_attempts(client, document_id):
    get_original_path(document_id).write_bytes(b"damaged")

    for _ in range(6):
        extract_text_layer(document_id)

    assert get_status(client, document_id) == "failed"


def test_file_that_is_missing_once_is_extracted_on_the_next_attempt(client, document_id):
    path = get_original_path(document_id)
    moved_path = path.rename(path.with_name("moved"))
    extract_text_layer(document_id)
    moved_path.rename(path)

    extract_text_layer(document_id)

    assert get_status(client, document_id) == "completed"


@pytest.mark.parametrize(
    ("module", "function_name"), [(job_runner, "read_file"), (renditions, "store_file")]
)
def test_storage_outage_uses_up_no_attempt(client, document_id, monkeypatch, module, function_name):
    with monkeypatch.context() as patch:
        patch.setattr(module, function_name, Mock(side_effect=OSError))
        for _ in range(6):
            with suppress(OSError):
                extract_text_layer(document_id)

    extract_text_layer(document_id)

    assert get_status(client, document_id) == "completed"


def test_operator_retries_failed_extractions(app, client, document_id, extract_document):
    extract_document.side_effect = SoftTimeLimitExceeded
    extract_text_layer(document_id)
    extract_document.side_effect = None

    result = app.test_cli_runner().invoke(args=["ingestion", "retry-failed"])
    run_queued_tasks()

    assert result.output == "Documents scheduled for extraction: 1\n"
    assert get_status(client, document_id) == "completed"
