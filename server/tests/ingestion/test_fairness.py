from unittest.mock import Mock
from uuid import UUID

import pytest

from couvert.core.task_queue import Queue
from couvert.ingestion import job_runner, preemption
from couvert.ingestion.tasks import extract_text_layer, recognize_text
from tests.factories.accounts import create_account, create_client
from tests.factories.incoming import render_bill, render_letter, scan_pdf
from tests.support.documents import get_detail, upload_file
from tests.support.tasks import pop_queued_tasks, run_queued_tasks


@pytest.fixture
def other_client():
    return create_client(create_account())


@pytest.fixture
def short_time_slice(monkeypatch):
    monkeypatch.setattr(preemption, "TIME_SLICE_SECONDS", 0)


def upload(client, content=b"A short note"):
    return UUID(upload_file(client, content).json["id"])


def get_status(client, document_id):
    return get_detail(client, document_id)["extractionStatus"]


def test_document_passes_the_backlog_of_another_account(client, other_client):
    for _ in range(10):
        upload(other_client)
    document_id = upload(client)

    assert pop_queued_tasks([Queue.DEFAULT])[3] == ("extract_text_layer", [document_id])


@pytest.mark.usefixtures("short_time_slice")
def test_long_job_yields_to_another_account(client, other_client):
    long_id, bill_id = upload(other_client), upload(client, render_bill())

    extract_text_layer(long_id)

    assert get_status(client, bill_id) == "completed"
    assert get_status(other_client, long_id) == "completed"


@pytest.mark.usefixtures("short_time_slice")
def test_long_job_does_not_yield_to_its_own_account(client):
    long_id, waiting_id = upload(client), upload(client)

    extract_text_layer(long_id)

    assert get_status(client, waiting_id) == "pending"


@pytest.mark.usefixtures("short_time_slice")
def test_scan_does_not_yield_to_one_that_is_as_long(client, other_client):
    scan = scan_pdf(render_letter("Mietvertrag"))
    running_id, waiting_id = upload(other_client, scan), upload(client, scan)
    run_queued_tasks([Queue.DEFAULT])

    recognize_text(running_id)

    assert get_status(client, waiting_id) == "pending"


@pytest.mark.usefixtures("short_time_slice")
def test_failure_of_an_interrupting_job_does_not_fail_the_long_one(
    client, other_client, monkeypatch
):
    long_id, failing_id = upload(other_client), upload(client)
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
    upload(other_client)
    upload(client)

    run_queued_tasks()

    assert extract_document.call_count == 2
