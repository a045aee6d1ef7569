"""Encrypted files on the storage volume.

A file key is `<account id>/<random id>`, the path below `STORAGE_DIRECTORY`. A file is a sequence
of ciphertexts of `SEGMENT_SIZE` plaintext bytes each, so that it can be streamed. The last segment
is shorter, and may be empty. The file key and the segment index are the associated data, so that
a truncated, reordered or swapped file fails to decrypt.
"""

import os
import shutil
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import count
from pathlib import Path
from uuid import UUID, uuid4

from couvert.core.atomic_files import TEMPORARY_SUFFIX, sync_directory, write_atomically
from couvert.core.config import get_settings
from couvert.core.encryption import CIPHERTEXT_OVERHEAD, DecryptionError, KeyRing, get_key_ring
from couvert.core.errors import UnavailableError

SEGMENT_SIZE = 1024 * 1024


@dataclass(frozen=True)
class StoredFile:
    """Reads one file, also outside an application context."""

    file_key: str
    path: Path
    key_ring: KeyRing

    def stream_segments(self) -> Iterator[bytes]:
        with self.path.open("rb") as file:
            for index in count():
                ciphertext = file.read(SEGMENT_SIZE + CIPHERTEXT_OVERHEAD)
                associated_data = _build_associated_data(self.file_key, index)
                segment = self.key_ring.decrypt(ciphertext, associated_data)
                yield segment
                if len(segment) < SEGMENT_SIZE:
                    return

    def is_readable(self) -> bool:
        """Return whether the file exists and every segment decrypts."""
        try:
            for _segment in self.stream_segments():
                pass
        except (OSError, DecryptionError):
            return False
        return True


def get_free_bytes() -> int:
    """Return 0 without a free inode. A file system without an inode limit has `f_files` 0."""
    statistics = os.statvfs(get_settings().storage_directory)
    if statistics.f_files > 0 and statistics.f_favail == 0:
        return 0
    return statistics.f_bavail * statistics.f_frsize


def require_free_space() -> None:
    """Refuse new documents while only the reserve is free, which their renditions need.

    Raises:
        UnavailableError: If the volume is full, or not mounted.
    """
    settings = get_settings()
    if not os.access(settings.storage_directory, os.W_OK):
        raise UnavailableError("STORAGE_DIRECTORY is not writable")
    if get_free_bytes() <= settings.storage_reserve_megabytes * 1024**2:
        raise UnavailableError("STORAGE_DIRECTORY has less than STORAGE_RESERVE_MEGABYTES free")


def store_file(account_id: UUID, content: bytes | memoryview) -> str:
    """Encrypt `content`, write it durably and return its file key."""
    file_key = f"{account_id}/{uuid4()}"
    account_directory = get_file_path(file_key).parent
    if not account_directory.exists():
        account_directory.mkdir(exist_ok=True)
        sync_directory(account_directory.parent)
    view = memoryview(content)
    offsets = range(0, len(view) + 1, SEGMENT_SIZE)
    write_segments(file_key, (view[offset : offset + SEGMENT_SIZE] for offset in offsets))
    return file_key


def write_segments(file_key: str, segments: Iterable[bytes | memoryview]) -> None:
    """Replace the file of `file_key` with `segments`, encrypted under the active key."""
    key_ring = get_key_ring()
    ciphertexts = (
        key_ring.encrypt(segment, _build_associated_data(file_key, index))
        for index, segment in enumerate(segments)
    )
    write_atomically(get_file_path(file_key), ciphertexts)


def read_file(file_key: str) -> bytes:
    return b"".join(stream_file(file_key))


def stream_file(file_key: str) -> Iterator[bytes]:
    """Return the plaintext segments of `file_key`. Iterating needs no application context."""
    return get_stored_file(file_key).stream_segments()


def get_stored_file(file_key: str) -> StoredFile:
    return StoredFile(file_key, get_file_path(file_key), get_key_ring())


def delete_file(file_key: str) -> None:
    get_file_path(file_key).unlink(missing_ok=True)


def delete_account_files(account_id: UUID) -> None:
    account_directory = get_settings().storage_directory / str(account_id)
    if account_directory.exists():
        shutil.rmtree(account_directory)


def list_file_keys(include_temporary: bool = False) -> Iterator[str]:
    """Yield the key of every stored file. A temporary file is a write in progress, or crashed."""
    directory = get_settings().storage_directory
    for path in directory.glob("????????-????-????-????-????????????/*"):
        if include_temporary or path.suffix != TEMPORARY_SUFFIX:
            yield path.relative_to(directory).as_posix()


def get_file_path(file_key: str) -> Path:
    return get_settings().storage_directory / file_key


def _build_associated_data(file_key: str, segment_index: int) -> bytes:
    return f"{file_key}:{segment_index}".encode()
