"""The documents that a split creates. They count nothing against the plan."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update

from couvert.accounts.events import AccountEvent
from couvert.core.database import db
from couvert.core.file_storage import store_file
from couvert.documents.events import emit_to_viewers
from couvert.documents.history import record_event
from couvert.documents.models import (
    Document,
    DocumentEventKind,
    DocumentSource,
    OriginalFile,
    ReadReceipt,
)
from couvert.documents.read_receipts import mark_read
from couvert.documents.senders import set_sender_name
from couvert.documents.tags import add_tags
from couvert.documents.term_lists import index_document
from couvert.extraction.naming import MAX_NAME_LENGTH
from couvert.extraction.results import DetailField
from couvert.ingestion.jobs import create_job

# How the whole document arrived and where it is. Everything else is read from each part.
_INHERITED_ATTRIBUTES = (
    "account_id",
    "source",
    "status",
    "archived_at",
    "assignee_id",
    "added_by_id",
    "file_name",
    "mime_type",
    "original_id",
    "page_edit_id",
    "mail_from_address",
    "is_mail_from_verified",
    "mail_sender_address",
    "mail_subject",
    "mail_body",
    "mail_links",
    "mail_cover_note",
)


def create_parts(document: Document, actor_id: UUID, files: Sequence[bytes]) -> list[Document]:
    """Store each of `files` as a further part of `document`, with its tags, and have it read."""
    tag_ids = [tag.id for tag in document.tags]
    readers = select(ReadReceipt.user_id).filter_by(document_id=document.id)
    reader_ids = db.session.scalars(readers).all()
    parts = [_build_part(document, number, pdf) for number, pdf in enumerate(files, start=2)]
    db.session.add_all(parts)
    db.session.flush()
    db.session.execute(
        update(OriginalFile)
        .filter_by(id=document.original_id)
        .values(part_count=OriginalFile.part_count + len(parts))
    )
    for part in parts:
        add_tags(part.id, tag_ids)
        record_event(part.id, DocumentEventKind.SPLIT_OFF, actor_id, detail=document.title)
        index_document(part)
        create_job(part.id)
    for reader_id in reader_ids:
        mark_read(reader_id, [part.id for part in parts])
    emit_to_viewers(document.account_id, [document], AccountEvent.TAG_LIST_CHANGED)
    return parts


def clear_read_content(document: Document) -> None:
    """Remove the text and the sender of `document`, which can come from pages that it has lost."""
    document.text_content = ""
    is_sender_edited = DetailField.SENDER_NAME in document.edited_details
    if not is_sender_edited and document.source is not DocumentSource.REDIRECT:
        set_sender_name(document, None)
        if not document.is_partner_set_by_user:
            document.sender_partner = None
    index_document(document)


def _build_part(document: Document, part_number: int, pdf: bytes) -> Document:
    suffix = f" ({part_number})"
    # Lists start with the newest document, so this keeps the parts in their order.
    offset = timedelta(microseconds=part_number)
    part = Document(
        **{name: getattr(document, name) for name in _INHERITED_ATTRIBUTES},
        title=document.title[: MAX_NAME_LENGTH - len(suffix)] + suffix,
        is_title_provisional=True,
        received_at=document.received_at - offset,
        returned_at=document.returned_at - offset if document.returned_at else None,
        file_key=store_file(document.account_id, pdf),
        size_bytes=len(pdf),
    )
    if document.source is DocumentSource.REDIRECT:
        set_sender_name(part, document.sender_name)
    return part
