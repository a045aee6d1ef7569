"""A mail and letter sender that writes to a directory, which the dev console reads."""

import email.policy
import time
from dataclasses import dataclass
from datetime import datetime
from email.message import EmailMessage
from email.parser import BytesParser
from pathlib import Path
from urllib.parse import quote, unquote

from flask import current_app

from couvert.core.atomic_files import write_atomically
from couvert.core.clock import ZURICH
from couvert.core.letters import Letter


@dataclass(frozen=True)
class SentMail:
    name: str
    sent_at: datetime
    message: EmailMessage

    def get_body(self, subtype: str = "plain") -> str:
        body = self.message.get_body((subtype,))
        return "" if body is None else str(body.get_content())


@dataclass(frozen=True)
class SentLetter:
    path: Path
    sent_at: datetime
    recipient_name: str


@dataclass(frozen=True)
class DirectoryOutbox:
    directory: Path

    def send_message(self, message: EmailMessage) -> None:
        write_atomically(self._create_path(message["To"], "eml"), [message.as_bytes()])

    def send_letter(self, letter: Letter) -> None:
        write_atomically(self._create_path(letter.recipient_name, "pdf"), [letter.pdf])

    def list_mails(self, recipient: str | None = None, limit: int = 30) -> list[SentMail]:
        """Return the latest `limit` mails, newest first."""
        return [self.read_mail(path.name) for path in self._list_paths(recipient, "eml")[:limit]]

    def read_mail(self, name: str) -> SentMail:
        path = self.directory / name
        parser = BytesParser(EmailMessage, policy=email.policy.default)
        return SentMail(name, _get_sent_time(path), parser.parsebytes(path.read_bytes()))

    def list_letters(self, recipient_name: str | None = None, limit: int = 10) -> list[SentLetter]:
        """Return the latest `limit` letters, newest first."""
        return [
            SentLetter(path, _get_sent_time(path), unquote(path.stem.partition(" ")[2]))
            for path in self._list_paths(recipient_name, "pdf")[:limit]
        ]

    def _create_path(self, recipient: str, extension: str) -> Path:
        return self.directory / f"{time.time_ns()} {_encode_recipient(recipient)}.{extension}"

    def _list_paths(self, recipient: str | None, extension: str) -> list[Path]:
        recipient_pattern = "*" if recipient is None else _encode_recipient(recipient)
        return sorted(self.directory.glob(f"* {recipient_pattern}.{extension}"), reverse=True)


def get_outbox() -> DirectoryOutbox:
    outbox: DirectoryOutbox = current_app.extensions["mail_sender"]
    return outbox


def _encode_recipient(recipient: str) -> str:
    return quote(recipient, safe="@")[:200]


def _get_sent_time(path: Path) -> datetime:
    return datetime.fromtimestamp(path.stat().st_mtime, ZURICH)
