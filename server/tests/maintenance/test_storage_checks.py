from datetime import timedelta
from unittest.mock import patch

import time_machine

from couvert.core.clock import get_now
from couvert.core.file_storage import delete_file, get_file_path, read_file, store_file
from couvert.maintenance.storage_checks import delete_orphaned_files, find_unreadable_documents
from tests.factories.accounts import create_account
from tests.factories.documents import create_document


def test_intact_document_is_not_reported():
    create_document(create_account())

    assert find_unreadable_documents() == set()


def test_document_with_a_missing_file_is_reported():
    document = create_document(create_account())
    delete_file(document.file_key)

    assert find_unreadable_documents() == {document.id}


def test_document_with_a_damaged_file_is_reported():
    document = create_document(create_account())
    path = get_file_path(document.file_key)
    path.write_bytes(path.read_bytes()[:-1])

    assert find_unreadable_documents() == {document.id}


def test_old_file_without_a_document_is_deleted():
    file_key = store_file(create_account().id, b"orphan")

    with time_machine.travel(get_now() + timedelta(days=2)):
        delete_orphaned_files()

    assert not get_file_path(file_key).exists()


def test_new_file_without_a_document_is_kept():
    file_key = store_file(create_account().id, b"uncommitted")

    delete_orphaned_files()

    assert read_file(file_key) == b"uncommitted"


def test_old_file_of_a_document_is_kept():
    document = create_document(create_account(), content=b"%PDF-1.7")

    with time_machine.travel(get_now() + timedelta(days=2)):
        delete_orphaned_files()

    assert read_file(document.file_key) == b"%PDF-1.7"


def test_file_renamed_after_the_listing_is_skipped():
    with patch("couvert.maintenance.storage_checks.list_file_keys", return_value=["renamed.tmp"]):
        assert delete_orphaned_files() == 0
