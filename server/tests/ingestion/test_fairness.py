import time
from unittest.mock import Mock
from uuid import UUID

import pytest
from celery.exceptions import SoftTimeLimitExceeded

from couvert.core.task_queue import Queue
from couvert.extraction import pipeline
from couvert.extraction.formats.pdf import merge_pdfs
from couvert.ingestion import job_runner, preemption
from couvert.ingestion.tasks import TEXT_LAYER_TIMEOUT_SECONDS, extract_text_layer, recognize_text
from tests.factories.accounts import create_account, create_client
from tests.factories.incoming import create_blank_pdf, render_bill, render_letter, scan_pdf
from tests.support.documents import get_detail, upload_file
from tests.support.tasks import pop_queued_tasks, run_queued_tasks

LONG_PDF = create_blank_pdf(11)


@pytest.fixture
def other_client():
    return create_client(create_account())


@pytest.fixture
def short_time_slice(monkeypatch):
    monkeypatch.setattr(preemption, "TIME_SLICE_SECONDS", 0)


def upload(client, content=b"A short note"):
    return UUID(upload_file(client, content).json["id"])


def create_scan(page_count):
    return merge_pdfs([scan_pdf(render_letter("Mietvertrag"))] * page_count)[0]


def get_status(client, document_id):
    return get_detail(client, document_id)["extractionStatus"]


def test_document_is_read_before_the_backlog_of_another_account(client, other_client):
    for _ in range(10):
        upload(other_client)
    document_id = upload(client)

    assert pop_queued_tasks([Queue.DEFAULT])[3] == ("extract_text_layer", [document_id])


@pytest.mark.usefixtures("short_time_slice")
def test_long_job_yields_to_another_account(client, other_client):
    long_id, bill_id = upload(other_client, LONG_PDF), upload(client, render_bill())

    extract_text_layer(long_id)

    assert get_status(client, bill_id) == "completed"
    assert get_status(other_client, long_id) == "completed"


@pytest.mark.usefixtures("short_time_slice")
def test_long_job_does_not_yield_to_its_own_account(client):
    long_id, waiting_id = upload(client, LONG_PDF), upload(client)

    extract_text_layer(long_id)

    assert get_status(client, waiting_id) == "pending"


@pytest.mark.usefixtures("short_time_slice")
@pytest.mark.parametrize("content", [b"A short note", create_blank_pdf(3)], ids=["txt", "pdf"])
def test_short_job_does_not_yield_to_one_of_unknown_length(client, other_client, content):
    short_id, long_id = upload(client, content), upload(other_client, LONG_PDF)

    extract_text_layer(short_id)

    assert get_status(other_client, long_id) == "pending"


@pytest.mark.usefixtures("short_time_slice")
def test_long_job_yields_while_it_searches_for_slips(client, other_client, monkeypatch):
    long_id, note_ids = upload(other_client, LONG_PDF), []
    tokenize_pages = pipeline.tokenize_pages

    def upload_after_last_page(page_texts):
        if not note_ids:
            note_ids.append(upload(client))
        return tokenize_pages(page_texts)

    monkeypatch.setattr(pipeline, "tokenize_pages", upload_after_last_page)

    extract_text_layer(long_id)

    assert get_status(client, note_ids[0]) == "completed"


@pytest.mark.usefixtures("short_time_slice")
def test_job_whose_timeout_another_has_exhausted_does_not_fail(client, other_client, monkeypatch):
    long_id, slow_id = upload(other_client, LONG_PDF), upload(client)
    clock = Mock(return_value=time.monotonic() + 60)
    monkeypatch.setattr(preemption, "time", Mock(monotonic=clock))
    save_content = job_runner.save_content

    def exceed_timeout(job, document, content):
        if document.id != slow_id:
            raise SoftTimeLimitExceeded
        clock.return_value += TEXT_LAYER_TIMEOUT_SECONDS - 1
        save_content(job, document, content)

    monkeypatch.setattr(job_runner, "save_content", exceed_timeout)

    extract_text_layer(long_id)

    assert get_status(other_client, long_id) == "pending"


@pytest.mark.usefixtures("short_time_slice")
def test_scan_yields_to_a_shorter_one(client, other_client):
    running_id, waiting_id = upload(other_client, create_scan(2)), upload(client, create_scan(1))
    run_queued_tasks([Queue.DEFAULT])

    recognize_text(running_id)

    assert get_status(client, waiting_id) == "completed"


@pytest.mark.usefixtures("short_time_slice")
def test_scan_does_not_yield_to_one_that_is_as_long(client, other_client):
    scan = create_scan(page_count=2)
    running_id, waiting_id = upload(other_client, scan), upload(client, scan)
    run_queued_tasks([Queue.DEFAULT])

    recognize_text(running_id)

    assert get_status(client, waiting_id) == "pending"


@pytest.mark.usefixtures("short_time_slice")
def test_failure_of_an_interrupting_job_does_not_fail_the_long_one(
    client, other_client, monkeypatch
):
    long_id, failing_id = upload(other_client, LONG_PDF), upload(client)
    save_content = job_runner.save_content

    def fail_for_one_document(job, document, content):
        if document.id == failing_id:
            raise RuntimeError
        save_content(job, document, content)

    monkeypatch.setattr(job_runner, "save_content", fail_for_one_document)

    extract_text_layer(long_id)

    assert get_status(other_client, long_id) == "completed"


@pytest.mark.usefixtures("short_time_slice")
def test_queued_task_of_an_interrupting_job_does_not_read_it_again(
    client, other_client, monkeypatch
):
    extract_document = Mock(wraps=job_runner.extract_document)
    monkeypatch.setattr(job_runner, "extract_document", extract_document)
    upload(other_client, LONG_PDF)
    upload(client)

    run_queued_tasks()

    assert extract_document.call_count == 2
