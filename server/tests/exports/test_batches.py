from datetime import date
from io import BytesIO
from zipfile import ZipFile

import pytest

from couvert.exports import batches
from tests.exports.test_zip_export import download_archive, read_index
from tests.factories.documents import create_document
from tests.factories.payments import create_paid_invoice
from tests.factories.repeats import create_manual_invoice


@pytest.fixture(autouse=True)
def small_batches(monkeypatch):
    monkeypatch.setattr(batches, "BATCH_SIZE", 1)


def create_dated_document(account, title, day):
    return create_document(account, title=title, document_date=date(2026, 3, day))


def start_download(client):
    """Return the first chunk and an iterator of the others."""
    chunks = client.get(client.post("/exports", json={}).json["downloadPath"]).iter_encoded()
    return next(chunks), chunks


def list_file_names(first_chunk, chunks):
    return ZipFile(BytesIO(first_chunk + b"".join(chunks))).namelist()


def test_documents_of_several_batches_are_ordered_by_date(account, client):
    create_dated_document(account, "Lease", day=2)
    create_dated_document(account, "Premium", day=1)

    assert download_archive(client).namelist() == [
        "2026-03-01 Premium.pdf",
        "2026-03-02 Lease.pdf",
        "index.csv",
    ]


def test_file_names_are_distinct_across_batches(account, client):
    create_dated_document(account, "Lease", day=1)
    create_dated_document(account, "Lease", day=1)

    assert download_archive(client).namelist()[:2] == [
        "2026-03-01 Lease.pdf",
        "2026-03-01 Lease (2).pdf",
    ]


def test_index_has_the_rows_of_every_batch(account, client):
    create_paid_invoice(account)
    create_paid_invoice(account)
    create_manual_invoice(account)
    create_manual_invoice(account)

    assert len(read_index(download_archive(client))) == 4


def test_document_whose_date_changes_during_the_download_appears_once(account, client):
    document = create_dated_document(account, "Premium", day=1)
    create_dated_document(account, "Lease", day=2)
    download = start_download(client)

    client.patch(f"/documents/{document.id}", json={"documentDate": "2026-03-09"})

    assert list_file_names(*download) == [
        "2026-03-01 Premium.pdf",
        "2026-03-02 Lease.pdf",
        "index.csv",
    ]


def test_document_that_is_purged_during_the_download_is_omitted(account, client):
    create_dated_document(account, "Premium", day=1)
    document = create_dated_document(account, "Lease", day=2)
    download = start_download(client)

    client.delete(f"/documents/{document.id}")
    client.delete(f"/trash/{document.id}")

    assert list_file_names(*download) == ["2026-03-01 Premium.pdf", "index.csv"]
