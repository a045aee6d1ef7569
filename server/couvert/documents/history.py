"""Who did what to a document, and when."""

from uuid import UUID

from sqlalchemy import select

from couvert.core.database import db
from couvert.documents.models import DocumentEvent, DocumentEventKind


def record_event(
    document_id: UUID,
    kind: DocumentEventKind,
    actor_id: UUID | None = None,
    detail: str | None = None,
) -> DocumentEvent:
    """Append to the history of `document_id`.

    `detail` is a new title, a recipient, or the currency and amount of an invoice.
    """
    event = DocumentEvent(document_id=document_id, kind=kind, actor_id=actor_id, detail=detail)
    db.session.add(event)
    return event


def list_events(document_id: UUID) -> list[DocumentEvent]:
    """Return the history of `document_id`, oldest entry first."""
    statement = select(DocumentEvent).filter_by(document_id=document_id)
    return list(db.session.scalars(statement.order_by(DocumentEvent.sequence_number)))
