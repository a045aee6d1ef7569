"""Queues outgoing e-mail in the transaction of the change that it reports."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from pydantic import TypeAdapter

from couvert.core.database import db
from couvert.core.models import OutboxMail
from couvert.core.task_names import TaskName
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
    reply_to: str | None = None


MAIL_SERIALIZER = TypeAdapter(OutgoingMail)


def queue_mail(mail: OutgoingMail, account_id: UUID | None = None) -> None:
    """Send `mail` once the transaction commits. Purging `account_id` drops it if still unsent."""
    row = OutboxMail(account_id=account_id, content_json=MAIL_SERIALIZER.dump_json(mail).decode())
    db.session.add(row)
    db.session.flush()
    enqueue_after_commit(TaskName.DELIVER_MAIL, row.id)
