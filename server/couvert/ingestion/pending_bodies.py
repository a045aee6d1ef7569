"""Mail bodies that wait for the extraction of their attachments. PostgreSQL records them."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.task_names import TaskName
from couvert.core.task_queue import enqueue_after_commit
from couvert.documents.models import Document
from couvert.ingestion.models import PendingBody

STALE_BODY_AGE = timedelta(minutes=10)


def add_pending_body(
    client_id: UUID, content: bytes, sender_name: str | None, attachments: Sequence[Document]
) -> None:
    """Record the ASCII message `content`, unless `client_id` is already recorded."""
    statement = insert(PendingBody).values(
        id=client_id,
        account_id=attachments[0].account_id,
        attachment_ids=[document.id for document in attachments],
        content=content.decode("ascii"),
        sender_name=sender_name,
        enqueued_at=get_now(),
    )
    db.session.execute(statement.on_conflict_do_nothing())


def enqueue_body_beside(attachment: Document) -> None:
    """Enqueue the import of the body that waits for `attachment`, if there is one."""
    body_ids = select(PendingBody.id).where(
        PendingBody.account_id == attachment.account_id,
        PendingBody.attachment_ids.contains([attachment.id]),
    )
    for body_id in db.session.scalars(body_ids):
        enqueue_after_commit(TaskName.IMPORT_MAIL_BODY, body_id)


def enqueue_stale_bodies() -> None:
    """Enqueue again the bodies whose task was lost, or that a limit of the plan has refused."""
    body_ids = db.session.scalars(
        update(PendingBody)
        .where(PendingBody.enqueued_at <= get_now() - STALE_BODY_AGE)
        .values(enqueued_at=get_now())
        .returning(PendingBody.id)
    )
    for body_id in body_ids:
        enqueue_after_commit(TaskName.IMPORT_MAIL_BODY, body_id)
