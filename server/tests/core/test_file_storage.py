import random
from uuid import uuid4

import pytest

from couvert.core.encryption import CIPHERTEXT_OVERHEAD, DecryptionError
from couvert.core.file_storage import (
    SEGMENT_SIZE,
    delete_account_files,
    get_file_path,
    list_file_keys,
    read_file,
    store_file,
    write_segments,
)


def yield_segment_then_fail():
    yield bytes(SEGMENT_SIZE)
    raise OSError("No space left on device")


@pytest.mark.parametrize("size", [0, 1, SEGMENT_SIZE - 1, SEGMENT_SIZE, 2 * SEGMENT_SIZE + 1])
def test_stored_file_reads_back_byte_for_byte(size):
    content = random.Random(size).randbytes(size)

    assert read_file(store_file(uuid4(), content)) == content


def test_stored_file_contains_no_plaintext():
    file_key = store_file(uuid4(), b"Krankenkasse")

    assert b"Krankenkasse" not in get_file_path(file_key).read_bytes()


def test_file_truncated_at_a_segment_boundary_is_rejected():
    file_key = store_file(uuid4(), bytes(2 * SEGMENT_SIZE))
    path = get_file_path(file_key)
    path.write_bytes(path.read_bytes()[: SEGMENT_SIZE + CIPHERTEXT_OVERHEAD])

    with pytest.raises(DecryptionError):
        read_file(file_key)


def test_file_moved_to_another_key_is_rejected():
    first_key, second_key = store_file(uuid4(), b"first"), store_file(uuid4(), b"second")
    get_file_path(first_key).replace(get_file_path(second_key))

    with pytest.raises(DecryptionError):
        read_file(second_key)


def test_failed_rewrite_keeps_the_previous_content():
    file_key = store_file(uuid4(), b"original")

    with pytest.raises(OSError, match="No space"):
        write_segments(file_key, yield_segment_then_fail())

    assert read_file(file_key) == b"original"


def test_failed_write_leaves_no_temporary_file():
    file_key = store_file(uuid4(), b"original")

    with pytest.raises(OSError, match="No space"):
        write_segments(file_key, yield_segment_then_fail())

    assert list(list_file_keys(include_temporary=True)) == [file_key]


def test_deleting_account_files_keeps_other_accounts():
    account_id = uuid4()
    store_file(account_id, b"deleted")
    other_key = store_file(uuid4(), b"kept")

    delete_account_files(account_id)

    assert list(list_file_keys()) == [other_key]
