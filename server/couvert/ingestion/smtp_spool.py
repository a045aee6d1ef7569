"""Holds a message while it arrives, so that a slow connection occupies almost no memory."""

import os
from tempfile import SpooledTemporaryFile

from cryptography.hazmat.primitives.ciphers import Cipher, algorithms, modes

MAX_IN_MEMORY_BYTES = 256 * 1024


class MessageSpool:
    """A temporary file, encrypted with a key that exists only in this object."""

    def __init__(self) -> None:
        self.size_bytes = 0
        self._cipher = Cipher(algorithms.AES256(os.urandom(32)), modes.CTR(os.urandom(16)))
        self._encryptor = self._cipher.encryptor()
        self._file = SpooledTemporaryFile(MAX_IN_MEMORY_BYTES)  # noqa: SIM115  # See `close`.

    def write(self, data: bytes) -> None:
        self._file.write(self._encryptor.update(data))
        self.size_bytes += len(data)

    def read(self) -> bytes:
        """Return everything that was written."""
        self._file.seek(0)
        return self._cipher.decryptor().update(self._file.read())

    def close(self) -> None:
        self._file.close()
