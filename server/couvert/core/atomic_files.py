"""Durable file writes: after a crash, a path holds its complete old or new content."""

import os
from collections.abc import Iterable
from pathlib import Path
from uuid import uuid4

TEMPORARY_SUFFIX = ".tmp"


def write_atomically(path: Path, chunks: Iterable[bytes]) -> None:
    """Write `chunks` to a temporary file, fsync it and rename it to `path`."""
    temporary_path = path.with_name(uuid4().hex + TEMPORARY_SUFFIX)
    try:
        with temporary_path.open("xb") as file:
            file.writelines(chunks)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
    sync_directory(path.parent)


def sync_directory(directory: Path) -> None:
    """Make the entries of `directory` durable."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
