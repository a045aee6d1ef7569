import pytest
from sqlalchemy import update

from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.ingestion.jobs import STALE_JOB_AGE, enqueue_stale_jobs
from couvert.ingestion.models import ExtractionJob
from tests.support.documents import get_detail, list_items
from tests.support.reprocessing import reprocess_documents
from tests.support.tasks import run_queued_tasks

__all__ = ["reprocess_documents"]


def list_documents(client):
    return list_items(client) + list_items(client, "archive")


def describe_titles_and_invoices(client):
    titles = {document["id"]: document["title"] for document in list_documents(client)}
    return titles, [client.get(f"/documents/{id_}/invoices").json for id_ in sorted(titles)]


@pytest.fixture
def client(release):
    """The owner's client, once the extraction that the release had begun has ended."""
    db.session.execute(update(ExtractionJob).values(enqueued_at=get_now() - STALE_JOB_AGE))
    enqueue_stale_jobs()
    run_queued_tasks()
    return release.create_client()


def test_reprocessing_reads_the_details(release, client, reprocess_documents):
    reprocess_documents()

    assert get_detail(client, release.documents["forwarded_mail"])["category"] == "letter"


def test_reprocessing_keeps_titles_and_invoices(client, reprocess_documents):
    expected = describe_titles_and_invoices(client)

    reprocess_documents()

    assert describe_titles_and_invoices(client) == expected
