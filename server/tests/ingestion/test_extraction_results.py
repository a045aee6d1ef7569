from io import BytesIO

import pytest
from PIL import Image

from couvert.accounts.queries import get_owner
from couvert.core.task_queue import Queue
from couvert.extraction.errors import FailureCause, UnreadableFileError
from couvert.ingestion import job_runner
from tests.factories.incoming import render_bill, render_letter, scan_pdf
from tests.support.documents import get_detail, list_items, search_titles, upload_file
from tests.support.events import capture_events
from tests.support.tasks import run_queued_tasks

DAMAGED_PDF = b"%PDF-1.7\n1 0 obj truncated"


def test_bill_gets_its_invoice_and_its_creditor_as_sender(client):
    upload_file(client, render_bill())

    run_queued_tasks()

    [item] = list_items(client)
    assert (item["extractionStatus"], item["pageCount"]) == ("completed", 1)
    assert item["senderName"] == "Aarlicht Energie AG"
    assert (item["invoice"]["status"], item["invoice"]["amount"]) == ("open", "248.65")


def test_extraction_provides_a_thumbnail(client):
    document_id = upload_file(client, render_letter()).json["id"]

    run_queued_tasks()

    response = client.get(f"/documents/{document_id}/thumbnail")
    assert Image.open(BytesIO(response.data)).get_format_mimetype() == response.mimetype


@pytest.mark.parametrize("rendition", ["pdf", "thumbnail"])
def test_rendition_is_not_found_before_extraction(client, rendition):
    document_id = upload_file(client).json["id"]

    assert client.get(f"/documents/{document_id}/{rendition}").status_code == 404


def test_extraction_emits_events_for_the_document_and_its_invoice(account, client):
    upload_file(client, render_bill())

    with capture_events(get_owner(account.id)) as events:
        run_queued_tasks()

    assert {"document_changed", "invoice_changed"} <= {event["type"] for event in events}


def test_invoice_of_a_scan_appears_before_ocr(client):
    upload_file(client, scan_pdf(render_bill()), source="scan")

    run_queued_tasks([Queue.DEFAULT])

    [item] = list_items(client)
    assert (item["extractionStatus"], item["invoice"]["amount"]) == ("pending", "248.65")


def test_ocr_adds_the_due_date_to_the_same_invoice(client):
    upload_file(client, scan_pdf(render_bill()), source="scan")

    run_queued_tasks()

    [item] = list_items(client)
    assert (item["invoice"]["dueDate"], item["invoice"]["invoiceCount"]) == ("2027-02-28", 1)
    assert item["extractionStatus"] == "completed"


def test_damaged_file_stays_visible_with_its_original(client):
    upload_file(client, DAMAGED_PDF)

    run_queued_tasks()

    [item] = list_items(client)
    assert item["extractionStatus"] == "damaged"
    assert client.get(f"/documents/{item['id']}/file").data == DAMAGED_PDF


@pytest.mark.parametrize("cause", list(FailureCause))
def test_every_failure_cause_is_named(client, monkeypatch, cause):
    def fail_extraction(*_):
        raise UnreadableFileError(cause)

    monkeypatch.setattr(job_runner, "extract_document", fail_extraction)
    document_id = upload_file(client).json["id"]

    run_queued_tasks()

    assert get_detail(client, document_id)["extractionStatus"] == cause.value


def test_rename_during_extraction_stays_searchable(client, monkeypatch):
    document_id = upload_file(client, b"Hausrat").json["id"]
    extract_document = job_runner.extract_document

    def rename_and_extract(*arguments):
        client.patch(f"/documents/{document_id}", json={"title": "Inventory"})
        return extract_document(*arguments)

    monkeypatch.setattr(job_runner, "extract_document", rename_and_extract)
    run_queued_tasks()

    assert search_titles(client, "inventory hausrat") == ["Inventory"]
