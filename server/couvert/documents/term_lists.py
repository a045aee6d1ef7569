"""Writes a changed document's passages and its encrypted term list."""

import secrets
from collections.abc import Iterable

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.dialects.postgresql import insert

from couvert.core.database import db
from couvert.core.encryption import get_key_ring
from couvert.core.task_names import TaskName
from couvert.core.task_queue import enqueue_after_commit
from couvert.documents.models import Comment, Document, DocumentTag, Passage, Tag, TermList
from couvert.search_terms.passages import create_term_list, split_passages


def index_document(document: Document) -> None:
    """Make the current texts of `document` searchable. The caller has locked or inserted it."""
    passages = [passage for text in _list_long_texts(document) for passage in split_passages(text)]
    db.session.execute(delete(Passage).filter_by(document_id=document.id))
    if passages:
        rows = [
            {"document_id": document.id, "passage_index": index, "text": text}
            for index, text in enumerate(passages)
        ]
        db.session.execute(insert(Passage), rows)
    # The separator keeps the digits at the end of one text from being joined with the next text.
    terms = create_term_list([*passages, " ; ".join(_list_short_texts(document))])
    _save_term_list(document, terms)
    document.is_term_list_outdated = False


def remove_from_index(document: Document) -> None:
    """Mark the terms of `document` for removal by the next merge."""
    _save_term_list(document, b"")


def decrypt_term_lists(term_lists: Iterable[TermList]) -> dict[int, bytes]:
    """Return the terms of `term_lists` by document number."""
    decrypt = get_key_ring().decrypt
    return {
        item.document_number: decrypt(item.ciphertext, item.id.bytes)[item.terms_offset :]
        for item in term_lists
    }


def schedule_indexing(condition: ColumnElement[bool]) -> None:
    """Enqueue a rebuild of the term lists of the documents that meet `condition`.

    A tag or a partner can have thousands of documents, too many to index within a request timeout.
    """
    db.session.execute(update(Document).where(condition).values(is_term_list_outdated=True))
    enqueue_after_commit(TaskName.REFRESH_TERM_LISTS)


def _list_long_texts(document: Document) -> list[str]:
    """Return the texts that a snippet can quote, in order of preference."""
    comment_texts = db.session.scalars(select(Comment.text).filter_by(document_id=document.id))
    subject = None if document.mail_subject == document.title else document.mail_subject
    mail_texts = [document.mail_body, document.mail_cover_note, subject]
    return list(filter(None, [document.text_content, *comment_texts, *mail_texts]))


def _list_short_texts(document: Document) -> list[str]:
    tag_names = db.session.scalars(
        select(Tag.name).join(DocumentTag).filter_by(document_id=document.id)
    )
    texts = [
        document.title,
        document.sender_name,
        document.sender_display_name,
        document.mail_sender_address,
        document.mail_from_address,
        document.file_name if document.mail_subject else None,
        None if document.receipt_amount is None else f"{document.receipt_amount:.2f}",
        *tag_names,
    ]
    return list(filter(None, texts))


def _save_term_list(document: Document, terms: bytes) -> None:
    columns = {
        "version": secrets.randbits(63),
        "ciphertext": get_key_ring().encrypt(terms, document.id.bytes),
        "terms_offset": 0,
    }
    keys = {"account_id": document.account_id, "document_number": document.index_number}
    db.session.execute(
        insert(TermList)
        .values(id=document.id, **keys, **columns)
        .on_conflict_do_update(index_elements=[TermList.id], set_=columns)
    )
