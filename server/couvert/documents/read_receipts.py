"""The unread state of documents, which is per user."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from couvert.accounts.events import AccountEvent, emit_user_event
from couvert.core.database import db
from couvert.documents.models import Document, ReadReceipt


def mark_read(user_id: UUID, document_ids: Iterable[UUID]) -> None:
    receipts = [{"document_id": document_id, "user_id": user_id} for document_id in document_ids]
    db.session.execute(insert(ReadReceipt).values(receipts).on_conflict_do_nothing())


def mark_opened(user_id: UUID, document: Document) -> None:
    """Mark `document` as read, and emit an event to the other devices of `user_id`."""
    mark_read(user_id, [document.id])
    emit_user_event(user_id, document.account_id, AccountEvent.DOCUMENT_CHANGED, document.id)


def mark_unread(user_id: UUID, document_id: UUID) -> None:
    db.session.execute(delete(ReadReceipt).filter_by(document_id=document_id, user_id=user_id))
