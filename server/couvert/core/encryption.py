"""AES-256-GCM under versioned keys, and keyed hashes for equality lookups.

A ciphertext is: format version (1 byte), key version (2 bytes, big-endian), nonce (12 bytes),
encrypted data, tag (16 bytes). The first three bytes are authenticated with the associated data.
"""

import hmac
import json
import os
import struct
from collections.abc import Mapping
from uuid import UUID

from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from flask import current_app

from couvert.core.config import get_settings

FORMAT_VERSION = 1
HEADER = struct.Struct(">BH")
NONCE_SIZE = 12
TAG_SIZE = 16
DATA_OFFSET = HEADER.size + NONCE_SIZE
CIPHERTEXT_OVERHEAD = DATA_OFFSET + TAG_SIZE


class DecryptionError(Exception):
    """A ciphertext is damaged, or its key is not configured."""


class KeyRing:
    """Encrypts under the key of `active_version`, and decrypts under any of `keys`."""

    def __init__(self, keys: Mapping[int, bytes], active_version: int) -> None:
        self.active_header = HEADER.pack(FORMAT_VERSION, active_version)
        self._ciphers = {
            HEADER.pack(FORMAT_VERSION, version): AESGCM(key) for version, key in keys.items()
        }

    def encrypt(self, data: bytes | memoryview, associated_data: bytes = b"") -> bytes:
        header = self.active_header
        nonce = os.urandom(NONCE_SIZE)
        return header + nonce + self._ciphers[header].encrypt(nonce, data, header + associated_data)

    def decrypt(self, ciphertext: bytes, associated_data: bytes = b"") -> bytes:
        """Return the plaintext of `ciphertext`.

        Raises:
            DecryptionError: If its key version is unknown or its authentication fails.
        """
        header = ciphertext[: HEADER.size]
        if header not in self._ciphers:
            raise DecryptionError(f"ENCRYPTION_KEYS has no key for header 0x{header.hex()}")
        nonce = ciphertext[HEADER.size : DATA_OFFSET]
        try:
            return self._ciphers[header].decrypt(
                nonce, ciphertext[DATA_OFFSET:], header + associated_data
            )
        except (InvalidTag, ValueError) as error:
            raise DecryptionError("ciphertext or associated_data failed authentication") from error


def get_key_ring() -> KeyRing:
    key_ring: KeyRing = current_app.extensions["key_ring"]
    return key_ring


def compute_keyed_hash(purpose: str, *parts: str | UUID) -> bytes:
    """Return the HMAC-SHA-256 of `purpose` and `parts` under `LOOKUP_KEY`.

    Include the account id in `parts`, so that equal values differ between accounts.
    """
    message = json.dumps([purpose, *map(str, parts)])
    return hmac.digest(get_settings().lookup_key, message.encode(), "sha256")
