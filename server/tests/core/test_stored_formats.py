"""Values as release 1.0.0 stores them under the development keys. They must always open."""

from couvert.core.encryption import compute_keyed_hash, get_key_ring
from couvert.core.file_storage import get_file_path, read_file

COLUMN_VALUE = "0100018f51036271307fbe985dd2be57bd6a42c38fd16c0005d5f3cf2a763d005a95db13a1437b"
FILE_CONTENT = "0100014ad67fa6d8b72ebc7072b1261a24937e6b85da6b345cd84c01654b864354c847fcadf205"
LOOKUP_HASH = "cfe0398668d9f77d56053d3aa3ad1584613ea2b561595e854ea6026e5595d353"


def test_column_value_of_format_1_decrypts():
    assert get_key_ring().decrypt(bytes.fromhex(COLUMN_VALUE)) == b"Rechnung"


def test_file_of_format_1_decrypts():
    path = get_file_path("account/file")
    path.parent.mkdir()
    path.write_bytes(bytes.fromhex(FILE_CONTENT))

    assert read_file("account/file") == b"%PDF-1.7"


def test_lookup_hash_matches_the_stored_one():
    assert compute_keyed_hash("tag", "account", "zürich").hex() == LOOKUP_HASH
