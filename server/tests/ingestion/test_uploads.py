from uuid import uuid4

import pytest

from couvert.ingestion import intake
from tests.factories.incoming import create_blank_pdf, render_letter
from tests.support.documents import get_error, list_items, list_titles, upload_file

MEGABYTE = 1024 * 1024


def test_upload_appears_in_the_postbox_while_it_is_being_read(client):
    response = upload_file(client, render_letter(), source="scan", title="Salary statement")

    assert response.status_code == 201
    [item] = list_items(client)
    assert item.items() <= response.json.items()
    assert (item["title"], item["source"]) == ("Salary statement", "scan")
    assert item["extractionStatus"] == "pending"


def test_original_is_downloaded_byte_for_byte(client):
    document_id = upload_file(client, render_letter()).json["id"]

    response = client.get(f"/documents/{document_id}/file")

    assert response.data == render_letter()
    assert response.content_length == len(render_letter())


def test_content_decides_the_type(client):
    assert upload_file(client, render_letter(), "photo.jpg").json["mimeType"] == "application/pdf"


@pytest.mark.parametrize(
    ("form", "expected_title"),
    [
        ({"name": "tax_return.txt"}, "tax return"),
        ({"name": "Pr%C3%A4mie.txt", "fileName": "Prämie.txt"}, "Prämie"),
        ({"name": ".txt", "title": "  "}, "Untitled document"),
        ({"title": "Two\nlines\0"}, "Two lines"),
    ],
)
def test_upload_gets_a_title(client, form, expected_title):
    assert upload_file(client, **form).json["title"] == expected_title


def test_response_names_the_client_id(client):
    client_id = str(uuid4())

    assert upload_file(client, clientId=client_id).json["clientId"] == client_id


def test_retry_returns_the_first_document(client):
    client_id = str(uuid4())
    first_response = upload_file(client, clientId=client_id)

    retry_response = upload_file(client, clientId=client_id)

    assert (retry_response.status_code, retry_response.json) == (201, first_response.json)
    assert list_titles(client) == ["note"]


def test_retry_does_not_recreate_a_deleted_document(client):
    client_id = str(uuid4())
    client.delete(f"/documents/{upload_file(client, clientId=client_id).json['id']}")

    assert upload_file(client, clientId=client_id).status_code == 201
    assert list_titles(client) == []


def test_file_of_50_mb_is_accepted(client):
    assert upload_file(client, b"x" * 50 * MEGABYTE).status_code == 201


@pytest.mark.parametrize("size_bytes", [50 * MEGABYTE + 1, 60 * MEGABYTE])
def test_larger_file_is_refused_with_the_limit(client, size_bytes):
    response = upload_file(client, b"x" * size_bytes)

    assert get_error(response) == (413, "file_too_large")
    assert "50 MB" in response.json["message"]


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [(b"", (422, "empty_file")), (b"GIF89a\x01\x00\x01\x00\x00", (415, "unsupported_type"))],
)
def test_unusable_file_is_refused(client, content, expected_error):
    assert get_error(upload_file(client, content, "bill.pdf")) == expected_error
    assert list_titles(client) == []


@pytest.mark.parametrize(
    ("source", "page_count", "expected_status"),
    [("scan", 30, 201), ("scan", 31, 413), ("upload", 31, 201)],
)
def test_only_a_scan_is_limited_to_30_pages(client, source, page_count, expected_status):
    response = upload_file(client, create_blank_pdf(page_count), source=source)

    assert response.status_code == expected_status


@pytest.mark.parametrize("form", [{"source": "redirect"}, {"file": "text"}, {"clientId": "1"}])
def test_invalid_form_field_is_named(client, form):
    assert upload_file(client, **form).json["fields"] == dict.fromkeys(form, "invalid")


def test_failed_storage_write_stores_and_counts_nothing(client, account, monkeypatch):
    def fail_write(*_):
        raise OSError("No space left on device")

    monkeypatch.setattr(intake, "store_file", fail_write)

    assert upload_file(client).status_code >= 500
    assert list_titles(client) == []
    assert account.storage_used_bytes == 0
