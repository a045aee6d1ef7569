from unittest.mock import Mock
from uuid import uuid4

import pytest

from benchmarks.extraction_capture import encode_image, render_page
from benchmarks.extraction_samples import create_letter_html, render_pages
from couvert.accounts.models import Account
from couvert.accounts.queries import get_owner
from couvert.core.database import db
from couvert.core.file_storage import list_file_keys
from couvert.core.task_queue import Queue
from couvert.documents.models import Document
from couvert.ingestion import job_runner, renditions
from couvert.ingestion.models import ExtractionJob, ExtractionStage
from tests.extraction.builders import extract_file
from tests.support.documents import get_detail, upload_file
from tests.support.events import capture_events
from tests.support.tasks import run_queued_tasks


@pytest.fixture(scope="module")
def photo():
    return encode_image(render_page(render_pages(create_letter_html(item_count=1))), "JPEG")


@pytest.fixture
def scan_id(client, photo):
    """A camera scan that has its first renditions and waits for OCR."""
    document_id = upload_file(client, photo, source="scan").json["id"]
    run_queued_tasks([Queue.DEFAULT])
    return document_id


def download_pdf(client, document_id):
    return client.get(f"/documents/{document_id}/pdf").data


def forward(client, document_id):
    body = {"clientId": uuid4(), "email": "treuhand@example.ch"}
    client.post(f"/documents/{document_id}/forward-by-email", json=body)


def get_attachment(mail_sender):
    [message] = [message for message in mail_sender.messages if "treuhand" in message["To"]]
    [attachment] = message.iter_attachments()
    return attachment.get_content()


def test_ocr_replaces_the_viewer_pdf_with_a_searchable_one(client, scan_id):
    run_queued_tasks()

    assert "Sanitär Brunner AG" in extract_file(download_pdf(client, scan_id)).text


def test_replacement_changes_the_rendition_version(client, scan_id):
    first_version = get_detail(client, scan_id)["renditionVersion"]

    run_queued_tasks()

    assert (first_version, get_detail(client, scan_id)["renditionVersion"]) == (0, 1)


def test_replacement_emits_an_event(account, scan_id):
    with capture_events(get_owner(account.id)) as events:
        run_queued_tasks([Queue.OCR])

    assert "document_changed" in [event["type"] for event in events]


def test_replaced_files_are_deleted(account, scan_id):
    run_queued_tasks()

    document = db.session.get_one(Document, scan_id, populate_existing=True)
    stored_keys = {key for key in list_file_keys() if key.startswith(str(account.id))}
    assert stored_keys == {document.file_key, document.viewer_file_key, document.thumbnail_file_key}


def test_storage_counts_only_the_original(account, photo, scan_id):
    run_queued_tasks()

    assert db.session.get_one(
        Account, account.id, populate_existing=True
    ).storage_used_bytes == len(photo)


def test_repeated_ocr_task_replaces_nothing(client, scan_id):
    run_queued_tasks()

    job_runner.run_stage(scan_id, ExtractionStage.OCR)

    assert get_detail(client, scan_id)["renditionVersion"] == 1


def test_crash_before_the_commit_keeps_the_first_pdf(client, scan_id, monkeypatch):
    first_pdf = download_pdf(client, scan_id)
    monkeypatch.setattr(job_runner, "save_content", Mock(side_effect=MemoryError))

    with pytest.raises(MemoryError):
        job_runner.run_stage(scan_id, ExtractionStage.OCR)
    db.session.rollback()

    assert download_pdf(client, scan_id) == first_pdf


def test_storage_outage_during_ocr_uses_up_no_attempt(scan_id, monkeypatch):
    monkeypatch.setattr(renditions, "store_file", Mock(side_effect=OSError))

    run_queued_tasks([Queue.OCR])

    assert db.session.get_one(ExtractionJob, scan_id, populate_existing=True).attempt_count == 0


def test_camera_scan_is_shared_as_its_clean_pdf(client, scan_id):
    run_queued_tasks()

    shared_file = get_detail(client, scan_id)["sharedFile"]

    assert (shared_file["isOriginal"], shared_file["mimeType"]) == (False, "application/pdf")


def test_uploaded_photo_is_shared_as_the_original(client, photo):
    document_id = upload_file(client, photo).json["id"]
    run_queued_tasks()

    shared_file = get_detail(client, document_id)["sharedFile"]

    assert (shared_file["isOriginal"], shared_file["mimeType"]) == (True, "image/jpeg")


def test_forward_attaches_the_clean_pdf_of_a_camera_scan(client, scan_id, mail_sender):
    run_queued_tasks()

    forward(client, scan_id)
    run_queued_tasks()

    assert get_attachment(mail_sender) == download_pdf(client, scan_id)


def test_unsent_forward_survives_the_replacement(client, scan_id, mail_sender):
    forward(client, scan_id)
    run_queued_tasks([Queue.OCR])

    run_queued_tasks()

    assert get_attachment(mail_sender) == download_pdf(client, scan_id)
