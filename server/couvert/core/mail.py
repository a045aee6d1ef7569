"""Queues outgoing e-mail in the transaction of the change that it reports."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from pydantic import ConfigDict, TypeAdapter, with_config
from sqlalchemy import select

from couvert.core.config import get_settings
from couvert.core.database import db
from couvert.core.errors import AttachmentTooLargeError
from couvert.core.models import OutboxMail
from couvert.core.task_names import TaskName
from couvert.core.task_priorities import Priority, choose_priority
from couvert.core.task_queue import enqueue_after_commit
from couvert.core.translations import Language


@dataclass(frozen=True)
class MailAction:
    label: str
    url: str


@dataclass(frozen=True)
class MailAttachment:
    file_key: str
    file_name: str
    mime_type: str


@with_config(ConfigDict(ser_json_bytes="base64", val_json_bytes="base64"))
@dataclass(frozen=True)
class OutgoingMail:
    """The content of one e-mail. Every text is plain; the HTML layout escapes it."""

    recipient: str
    language: Language
    subject: str
    paragraphs: Sequence[str]
    code: str | None = None
    quotation: str | None = None
    action: MailAction | None = None
    attachment: MailAttachment | None = None
    attached_message: bytes | None = None
    reply_to: str | None = None


MAIL_SERIALIZER = TypeAdapter(OutgoingMail)


def get_attachment_limit_bytes() -> int:
    return get_settings().forwarding_limit_megabytes * 1024**2


def check_attachment_size(size_bytes: int) -> None:
    """Raise `AttachmentTooLargeError` if `size_bytes` exceeds the forwarding limit."""
    if size_bytes > get_attachment_limit_bytes():
        megabytes = get_settings().forwarding_limit_megabytes
        raise AttachmentTooLargeError(f"The size exceeds the forwarding limit of {megabytes} MB")


def queue_mail(mail: OutgoingMail, account_id: UUID | None = None) -> UUID:
    """Send `mail` once the transaction commits, and return its id.

    A mail with a code has the highest priority. Purging `account_id` deletes an unsent `mail`.
    """
    backlog = select(OutboxMail).filter_by(account_id=account_id)
    priority = Priority.URGENT if mail.code else choose_priority(backlog)
    content_json = MAIL_SERIALIZER.dump_json(mail).decode()
    row = OutboxMail(account_id=account_id, content_json=content_json, priority=priority)
    db.session.add(row)
    db.session.flush()
    enqueue_after_commit(TaskName.DELIVER_MAIL, row.id, priority=priority)
    return row.id
