"""Live updates about documents."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select

from couvert.accounts.events import AccountEvent, emit_account_event
from couvert.core.database import db
from couvert.documents.models import Document


def emit_document_changed(document: Document) -> None:
    emit_documents_changed(document.account_id, [document])


def emit_documents_changed(account_id: UUID, documents: Sequence[Document]) -> None:
    """Emit one event, which names no document if several changed."""
    document_id = documents[0].id if len(documents) == 1 else None
    emit_to_viewers(account_id, documents, AccountEvent.DOCUMENT_CHANGED, document_id)


def emit_content_changed(account_id: UUID, documents: Sequence[Document]) -> None:
    """Emit the events for `documents` that are new, or whose text and sender were extracted."""
    emit_documents_changed(account_id, documents)
    emit_to_viewers(account_id, documents, AccountEvent.PARTNER_LIST_CHANGED)


def emit_to_viewers(
    account_id: UUID,
    documents: Sequence[Document],
    event: AccountEvent,
    resource_id: UUID | None = None,
) -> None:
    """Emit `event` to the members who see one of `documents`."""
    viewer_ids = {user_id for document in documents for user_id in document.viewer_ids}
    emit_account_event(account_id, event, resource_id, viewer_ids)


def list_viewer_ids(condition: ColumnElement[bool]) -> set[UUID]:
    """Return the `viewer_ids` of the documents that meet `condition`."""
    statement = select(Document.assignee_id, Document.added_by_id).where(condition).distinct()
    return {user_id for row in db.session.execute(statement) for user_id in row if user_id}
