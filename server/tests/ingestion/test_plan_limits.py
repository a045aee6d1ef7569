from functools import partial
from uuid import uuid4

from tests.factories.accounts import create_account, create_business_account, create_client
from tests.support.concurrency import run_concurrently
from tests.support.documents import get_error, list_items, upload_file


def upload_simultaneously(account, client_ids):
    uploads = [
        partial(upload_file, create_client(account), clientId=client_id) for client_id in client_ids
    ]
    return [response.status_code for response in run_concurrently(uploads)]


def test_upload_after_the_25th_is_refused():
    client = create_client(create_business_account(starter_uploads_used=24))

    assert upload_file(client).status_code == 201
    assert get_error(upload_file(client)) == (403, "starter_allowance_used")


def test_one_of_ten_simultaneous_uploads_is_accepted_at_24_used():
    account = create_business_account(starter_uploads_used=24)

    statuses = upload_simultaneously(account, [str(uuid4()) for _ in range(10)])

    assert sorted(statuses) == [201] + [403] * 9
    assert len(list_items(create_client(account))) == 1
    assert account.starter_uploads_used == 25


def test_retry_of_the_accepted_upload_succeeds_without_counting():
    account = create_business_account(starter_uploads_used=24)
    client_ids = [str(uuid4()) for _ in range(10)]
    accepted_id = client_ids[upload_simultaneously(account, client_ids).index(201)]

    assert upload_file(create_client(account), clientId=accepted_id).status_code == 201
    assert (account.starter_uploads_used, account.storage_used_bytes) == (25, 12)


def test_simultaneous_retries_all_succeed_with_one_document():
    account = create_business_account(starter_uploads_used=24)

    statuses = upload_simultaneously(account, [str(uuid4())] * 5)

    assert statuses == [201] * 5
    assert len(list_items(create_client(account))) == 1


def test_deletion_does_not_decrement_the_starter_counter():
    client = create_client(create_business_account(starter_uploads_used=24))
    client.delete(f"/documents/{upload_file(client).json['id']}")

    assert upload_file(client).status_code == 403


def test_upload_beyond_the_storage_limit_is_refused():
    client = create_client(create_account(storage_used_bytes=1024**3 - 5))

    assert get_error(upload_file(client, b"123456")) == (403, "storage_limit_reached")


def test_refused_upload_leaves_no_file(settings):
    upload_file(create_client(create_business_account(starter_uploads_used=25)))

    assert list(settings.storage_directory.glob("*/*")) == []
