"""Re-encrypts stored data under the active key, while the service runs.

Each batch of rows and each file is replaced atomically, and every ciphertext names its key. An
interrupted rotation therefore leaves everything readable, and the next run does what remains.
"""

from collections.abc import Sequence
from dataclasses import dataclass, field

from sqlalchemy import (
    ColumnElement,
    LargeBinary,
    RowMapping,
    Table,
    func,
    or_,
    select,
    tuple_,
    type_coerce,
    update,
)

from couvert.core.database import Base, db
from couvert.core.encrypted_types import EncryptedBytes, EncryptedJson, EncryptedText, RowCiphertext
from couvert.core.encryption import HEADER, DecryptionError, get_key_ring
from couvert.core.file_storage import get_file_path, list_file_keys, stream_file, write_segments

BATCH_SIZE = 200
ENCRYPTED_TYPES = (EncryptedBytes, EncryptedJson, EncryptedText, RowCiphertext)


@dataclass
class RotationResult:
    row_count: int = 0
    file_count: int = 0
    # Rows that still use an earlier key: other transactions had locked them, or they are damaged.
    remaining_row_count: int = 0
    # One description for each row and file that failed to decrypt.
    undecryptable_items: list[str] = field(default_factory=list)


def rotate_keys() -> RotationResult:
    """Re-encrypt all outdated rows and files. Commits after each batch of rows."""
    result = RotationResult()
    tables = [table for table in Base.metadata.sorted_tables if _list_encrypted_names(table)]
    for table in tables:
        _rotate_table(table, result)
    for file_key in list_file_keys():
        _rotate_file(file_key, result)
    result.remaining_row_count = sum(map(_count_outdated_rows, tables))
    return result


def _rotate_table(table: Table, result: RotationResult) -> None:
    """Re-encrypt the outdated rows of `table`. Commits after each batch."""
    key_columns = list(table.primary_key)
    ciphertexts = [type_coerce(table.c[name], LargeBinary) for name in _list_encrypted_names(table)]
    # Skipping locked rows, rather than waiting for them, rules out deadlocks with requests.
    first_batch = (
        select(*key_columns, *ciphertexts)
        .where(_is_outdated(table))
        .order_by(*key_columns)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    batch = first_batch
    while rows := db.session.execute(batch).mappings().all():
        for row in rows:
            row_key = tuple(row[column.name] for column in key_columns)
            try:
                _rotate_row(table, row)
                result.row_count += 1
            except DecryptionError:
                result.undecryptable_items.append(f"{table.name} row {' '.join(map(str, row_key))}")
        db.session.commit()
        batch = first_batch.where(tuple_(*key_columns) > row_key)


def _rotate_row(table: Table, row: RowMapping) -> None:
    key_ring = get_key_ring()
    values = {}
    for name in _list_encrypted_names(table):
        if row[name] is None:
            continue
        associated_data = row["id"].bytes if isinstance(table.c[name].type, RowCiphertext) else b""
        plaintext = key_ring.decrypt(row[name], associated_data)
        values[name] = type_coerce(key_ring.encrypt(plaintext, associated_data), LargeBinary)
    has_row_key = (column == row[column.name] for column in table.primary_key)
    db.session.execute(update(table).where(*has_row_key).values(values))


def _rotate_file(file_key: str, result: RotationResult) -> None:
    try:
        with get_file_path(file_key).open("rb") as file:
            if file.read(HEADER.size) == get_key_ring().active_header:
                return
        write_segments(file_key, stream_file(file_key))
        result.file_count += 1
    except DecryptionError:
        result.undecryptable_items.append(f"file {file_key}")
    except FileNotFoundError:
        pass  # A purge has deleted the file since the listing.


def _count_outdated_rows(table: Table) -> int:
    statement = select(func.count()).select_from(table).where(_is_outdated(table))
    return db.session.execute(statement).scalar_one()


def _is_outdated(table: Table) -> ColumnElement[bool]:
    headers = (
        func.substring(table.c[name], 1, HEADER.size, type_=LargeBinary)
        for name in _list_encrypted_names(table)
    )
    return or_(*(header != get_key_ring().active_header for header in headers))


def _list_encrypted_names(table: Table) -> Sequence[str]:
    return [column.name for column in table.columns if isinstance(column.type, ENCRYPTED_TYPES)]
