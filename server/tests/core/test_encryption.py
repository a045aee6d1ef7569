from uuid import uuid4

import pytest

from couvert.core.encryption import DecryptionError, KeyRing, compute_keyed_hash

KEYS = {1: b"1" * 32, 2: b"2" * 32}


def test_equal_plaintexts_give_different_ciphertexts():
    key_ring = KeyRing(KEYS, active_version=1)

    assert key_ring.encrypt(b"Rechnung") != key_ring.encrypt(b"Rechnung")


def test_ciphertext_of_an_earlier_key_version_decrypts():
    ciphertext = KeyRing(KEYS, active_version=1).encrypt(b"Rechnung")

    assert KeyRing(KEYS, active_version=2).decrypt(ciphertext) == b"Rechnung"


def test_missing_key_version_is_named():
    ciphertext = KeyRing(KEYS, active_version=2).encrypt(b"Rechnung")

    with pytest.raises(DecryptionError, match="no key for header 0x010002"):
        KeyRing({1: KEYS[1]}, active_version=1).decrypt(ciphertext)


def test_other_associated_data_is_rejected():
    key_ring = KeyRing(KEYS, active_version=1)
    ciphertext = key_ring.encrypt(b"Rechnung", b"row 1")

    with pytest.raises(DecryptionError):
        key_ring.decrypt(ciphertext, b"row 2")


@pytest.mark.parametrize("length", [0, 3, 7, 20, 38])
def test_truncated_ciphertext_is_rejected(length):
    key_ring = KeyRing(KEYS, active_version=1)

    with pytest.raises(DecryptionError):
        key_ring.decrypt(key_ring.encrypt(b"Rechnung")[:length])


def test_keyed_hash_differs_between_accounts():
    assert compute_keyed_hash("tag", uuid4(), "tax") != compute_keyed_hash("tag", uuid4(), "tax")


def test_keyed_hash_separates_its_parts():
    assert compute_keyed_hash("tag", "ab", "c") != compute_keyed_hash("tag", "a", "bc")
