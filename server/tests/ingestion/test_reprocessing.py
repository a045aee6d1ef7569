import pypdfium2
import pytest

from couvert.core.database import db
from couvert.core.task_queue import Queue
from couvert.documents.models import DocumentSource
from couvert.documents.queries import get_document
from couvert.ingestion import cli
from couvert.ingestion.jobs import restart_extraction
from couvert.ingestion.reprocessing import queue_next_documents
from tests.factories.documents import create_document
from tests.factories.incoming import render_bill, render_letter, scan_pdf
from tests.support.documents import get_detail, list_items, search_titles, upload_file
from tests.support.tasks import pop_queued_tasks, run_queued_tasks


@pytest.fixture(autouse=True)
def read_tax_year(set_read_details):
    set_read_details(title="Interest statement", tax_year=2026)


def list_tax_years(client):
    return [item["taxYear"] for item in list_items(client)]


def test_every_document_gets_its_details(account, client, reprocess_documents):
    create_document(account, render_letter())
    create_document(account, render_letter())

    result = reprocess_documents()

    assert list_tax_years(client) == [2026, 2026]
    assert result.output.splitlines() == [
        "Documents remaining: 2",
        "Documents remaining: 1",
        "Reprocessing is complete.",
    ]


def test_generated_title_is_kept(account, client, reprocess_documents):
    create_document(account, render_letter(), title="Scan 0007", is_title_provisional=True)

    reprocess_documents()

    assert list_items(client)[0]["title"] == "Scan 0007"


def test_cleared_detail_is_kept(account, client, reprocess_documents):
    document = create_document(account, render_letter(), tax_year=2026)
    client.patch(f"/documents/{document.id}", json={"taxYear": None})

    reprocess_documents()

    assert list_tax_years(client) == [None]


def test_no_invoice_is_created(account, client, reprocess_documents):
    create_document(account, render_bill())

    reprocess_documents()

    assert list_items(client)[0]["invoice"] is None


def test_failure_leaves_the_document_completed(account, client, reprocess_documents):
    create_document(account, b"%PDF-1.7\n1 0 obj truncated")

    reprocess_documents()

    assert list_items(client)[0]["extractionStatus"] == "completed"


def test_scan_keeps_its_text_until_ocr_has_run(account, client):
    scan = scan_pdf(render_letter())
    create_document(account, scan, text_content="Kontrabass", needs_reprocessing=True)
    queue_next_documents(max_job_count=1)

    run_queued_tasks([Queue.DEFAULT])

    assert search_titles(client, "kontrabass") == ["Household policy"]


def test_scan_gets_a_clean_page(account, client, reprocess_documents):
    document = create_document(account, scan_pdf(render_letter()), source=DocumentSource.SCAN)

    reprocess_documents()

    with pypdfium2.PdfDocument(client.get(f"/documents/{document.id}/pdf").data) as pdf:
        assert "Vertrauen" in pdf[0].get_textpage().get_text_range()


def test_interrupted_run_resumes(app, account, monkeypatch, reprocess_documents):
    for _ in range(3):
        create_document(account, render_letter())

    def interrupt(_seconds):
        raise KeyboardInterrupt

    with monkeypatch.context() as patch:
        patch.setattr(cli, "sleep", interrupt)
        app.test_cli_runner().invoke(args=["ingestion", "reprocess"])
    run_queued_tasks()

    assert reprocess_documents().output.startswith("Documents remaining: 2\n")


def test_nothing_is_queued_while_a_new_document_waits(account, client):
    create_document(account, render_letter(), needs_reprocessing=True)
    upload_file(client)
    pop_queued_tasks()

    queue_next_documents(max_job_count=1)
    db.session.commit()

    assert pop_queued_tasks() == []


def test_restart_replaces_a_waiting_reprocessing_job(account, client):
    document = create_document(account, render_bill(), needs_reprocessing=True)
    queue_next_documents(max_job_count=1)
    db.session.commit()

    restart_extraction(get_document(account.id, document.id, for_update=True))
    run_queued_tasks()

    assert get_detail(client, document.id)["invoice"]["amount"] == "248.65"
