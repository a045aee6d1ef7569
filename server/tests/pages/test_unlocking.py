import logging

import pytest

from couvert.core.file_storage import list_file_keys, read_file
from dev.letters.pdf_files import encrypt_pdf
from tests.access.test_repeated_requests import read_all_rows
from tests.extraction.builders import read_fixture
from tests.factories.incoming import render_bill
from tests.pages.helpers import download_pages, upload_and_read
from tests.support.documents import get_detail
from tests.support.tasks import pop_queued_tasks, run_queued_tasks

DOCUMENT_PASSWORD = "Grüezi 1988"
LOCKED_BILL = encrypt_pdf(render_bill(), DOCUMENT_PASSWORD)


@pytest.fixture
def document_id(client):
    return upload_and_read(client, LOCKED_BILL)


def unlock(client, document_id, password=DOCUMENT_PASSWORD):
    return client.post(f"/documents/{document_id}/unlock", json={"password": password})


def test_unlocked_bill_is_read_like_any_other(client, document_id):
    unlock(client, document_id)
    run_queued_tasks()

    detail = get_detail(client, document_id)
    assert (detail["extractionStatus"], detail["invoice"]["amount"]) == ("completed", "248.65")


def test_file_opens_without_the_password(client):
    document_id = upload_and_read(client, read_fixture("pdf-user-password.pdf"))

    unlock(client, document_id, "example-user")

    assert len(download_pages(client, document_id)) == 1


def test_rc4_file_opens_with_a_password_that_has_an_umlaut(client):
    document_id = upload_and_read(
        client, encrypt_pdf(render_bill(), DOCUMENT_PASSWORD, uses_aes=False)
    )

    assert unlock(client, document_id).status_code == 204


def test_original_stays_locked(client, document_id):
    unlock(client, document_id)

    assert client.get(f"/documents/{document_id}/original").data == LOCKED_BILL


def test_wrong_password_is_a_field_error(client, document_id):
    response = unlock(client, document_id, "grüezi 1988")

    assert response.json["fields"] == {"password": "wrong_document_password"}
    assert get_detail(client, document_id)["extractionStatus"] == "password_protected"


def test_unpaired_surrogate_is_a_field_error(client, document_id):
    assert unlock(client, document_id, "\ud800").json["fields"] == {"password": "invalid"}


def test_retry_unlocks_once(client, document_id):
    unlock(client, document_id)

    assert unlock(client, document_id).status_code == 204
    history = get_detail(client, document_id)["history"]
    assert [event["kind"] for event in history] == ["received", "unlocked"]


def test_password_reaches_no_row_file_task_or_log(client, document_id, caplog):
    caplog.set_level(logging.DEBUG)

    unlock(client, document_id)

    assert DOCUMENT_PASSWORD not in repr([read_all_rows(), pop_queued_tasks(), caplog.text])
    assert not any(DOCUMENT_PASSWORD.encode() in read_file(key) for key in list_file_keys())
