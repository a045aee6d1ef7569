"""Comments on documents."""

from uuid import UUID

from sqlalchemy import select

from couvert.core.database import db
from couvert.documents.events import emit_document_changed
from couvert.documents.models import Comment, Document
from couvert.documents.term_lists import index_document


def add_comment(document: Document, author_id: UUID, client_id: UUID, text: str) -> Comment:
    """Comment on `document`, whose row the caller has locked.

    A retry with the same `client_id` returns the first comment.
    """
    comment = db.session.scalar(
        select(Comment).filter_by(document_id=document.id, client_id=client_id)
    )
    if comment is None:
        comment = Comment(
            document_id=document.id, client_id=client_id, author_id=author_id, text=text
        )
        db.session.add(comment)
        index_document(document)
        emit_document_changed(document)
    return comment


def list_comments(document_id: UUID) -> list[Comment]:
    """Return the comments on `document_id`, oldest first."""
    statement = select(Comment).filter_by(document_id=document_id)
    return list(db.session.scalars(statement.order_by(Comment.sequence_number)))
