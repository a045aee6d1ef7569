import errno
import os
from types import SimpleNamespace

import pytest

from couvert.core import file_storage
from tests.factories.incoming import create_message
from tests.support.documents import get_error, list_items, upload_file
from tests.support.smtp import send_message


@pytest.fixture
def full_volume(app, settings):
    app.extensions["settings"] = settings.model_copy(update={"storage_reserve_megabytes": 10**12})


def test_server_is_not_ready(client, full_volume):
    assert client.get("/ready").status_code == 503


@pytest.mark.parametrize(
    ("inode_count", "expected_status"),
    [pytest.param(1000, 503, id="all used"), pytest.param(0, 204, id="no limit")],
)
def test_readiness_without_a_free_inode(client, monkeypatch, inode_count, expected_status):
    statistics = SimpleNamespace(f_files=inode_count, f_favail=0, f_bavail=10**9, f_frsize=4096)
    monkeypatch.setattr(os, "statvfs", lambda _: statistics)

    assert client.get("/ready").status_code == expected_status


def test_upload_gets_503(client, full_volume):
    assert get_error(upload_file(client)) == (503, "unavailable")


def test_sender_of_mail_is_asked_to_retry(account, smtp, full_volume):
    code, _ = send_message(smtp, account.postbox_email, create_message())

    assert code == 451


@pytest.mark.parametrize(
    ("error_number", "expected_status"),
    [(errno.ENOSPC, 503), (errno.EDQUOT, 503), (errno.EIO, 500)],
)
def test_failed_write_stores_nothing(client, monkeypatch, error_number, expected_status):
    def fail_write(*_):
        raise OSError(error_number, "Write failed")

    monkeypatch.setattr(file_storage, "write_atomically", fail_write)

    assert upload_file(client).status_code == expected_status
    assert list_items(client) == []
