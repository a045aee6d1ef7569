"""Writes each document's encrypted term list."""

import secrets

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.dialects.postgresql import insert

from couvert.core.database import db
from couvert.core.encryption import get_key_ring
from couvert.core.task_names import TaskName
from couvert.core.task_queue import enqueue_after_commit
from couvert.documents.models import Comment, Document, DocumentTag, Tag, TermList
from couvert.search_terms.term_sets import create_term_set


def index_document(document: Document) -> None:
    """Rebuild the term list of `document`, whose row the caller has locked or inserted."""
    comment_texts = db.session.scalars(select(Comment.text).filter_by(document_id=document.id))
    tag_names = db.session.scalars(
        select(Tag.name).join(DocumentTag).filter_by(document_id=document.id)
    )
    texts = [
        document.title,
        document.sender_name,
        document.sender_display_name,
        document.mail_sender_address,
        document.mail_from_address,
        document.mail_subject,
        document.file_name if document.mail_subject else None,
        document.text_content,
        document.mail_body,
        document.mail_cover_note,
        None if document.receipt_amount is None else f"{document.receipt_amount:.2f}",
        *comment_texts,
        *tag_names,
    ]
    # The separator keeps the digits at the end of one text from being joined with the next text.
    term_set = create_term_set(" ; ".join(filter(None, texts)))
    document.term_list_version = secrets.randbits(63)
    document.is_term_list_outdated = False
    columns = {
        "version": document.term_list_version,
        "ciphertext": get_key_ring().encrypt(term_set, document.id.bytes),
    }
    db.session.execute(
        insert(TermList)
        .values(id=document.id, **columns)
        .on_conflict_do_update(index_elements=[TermList.id], set_=columns)
    )


def schedule_indexing(condition: ColumnElement[bool]) -> None:
    """Enqueue a rebuild of the term lists of the documents that meet `condition`.

    A tag or a partner can have thousands of documents, too many to index within a request timeout.
    """
    db.session.execute(update(Document).where(condition).values(is_term_list_outdated=True))
    enqueue_after_commit(TaskName.REFRESH_TERM_LISTS)
