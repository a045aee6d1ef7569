"""Reads the files that a bank delivers: pain.002 and camt messages, alone or in a ZIP archive."""

import zlib
from collections.abc import Iterator
from dataclasses import dataclass, field
from io import BytesIO
from lzma import LZMAError
from pathlib import Path, PurePosixPath
from zipfile import BadZipFile, ZipFile

from couvert.swiss_payments import pain002
from couvert.swiss_payments.camt.parser import parse_camt
from couvert.swiss_payments.camt.periods import StatementPeriod, parse_statement_periods
from couvert.swiss_payments.camt.transactions import CamtTransaction, MessageType
from couvert.swiss_payments.xml_messages import InvalidMessageError, parse_document

ZIP_SIGNATURE = b"PK"
MAX_UNPACKED_BYTES = 500 * 1000 * 1000


@dataclass(frozen=True)
class BankMessage:
    """A camt message has `transactions` and `periods`, and a pain.002 message has `statuses`."""

    name: str
    transactions: list[CamtTransaction] = field(default_factory=list)
    periods: list[StatementPeriod] = field(default_factory=list)
    statuses: list[pain002.OrderStatus] = field(default_factory=list)


def read_bank_file(path: Path) -> list[BankMessage]:
    """Return the message at `path`, or those in the archive at `path`. Content decides the type.

    Raises:
        InvalidMessageError: With the name of the file that is unreadable or invalid.
    """
    try:
        content = path.read_bytes()
        is_archive = content.startswith(ZIP_SIGNATURE)
        members = list(_unpack_archive(path, content)) if is_archive else [(str(path), content)]
    # RuntimeError: a password, or an unsupported compression method. ValueError: a bad offset.
    except (
        OSError,
        BadZipFile,
        EOFError,
        RuntimeError,
        ValueError,
        LZMAError,
        zlib.error,
    ) as error:
        raise InvalidMessageError(f"{path}: {error}") from error
    return [_parse_message(name, member_content) for name, member_content in members]


def _unpack_archive(path: Path, content: bytes) -> Iterator[tuple[str, bytes]]:
    with ZipFile(BytesIO(content)) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_BYTES:
            raise BadZipFile(f"more than {MAX_UNPACKED_BYTES} bytes unpacked")
        for member in archive.infolist():
            # macOS adds hidden files with metadata.
            if not member.is_dir() and not PurePosixPath(member.filename).name.startswith("."):
                yield f"{path}/{member.filename}", archive.read(member)


def _parse_message(name: str, content: bytes) -> BankMessage:
    try:
        root, message_type = parse_document(content, *MessageType, pain002.MESSAGE_TYPE)
        if message_type == pain002.MESSAGE_TYPE:
            return BankMessage(name, statuses=pain002.parse_pain002(content))
        return BankMessage(name, parse_camt(content), parse_statement_periods(root))
    except InvalidMessageError as error:
        raise InvalidMessageError(f"{name}: {error}") from error
