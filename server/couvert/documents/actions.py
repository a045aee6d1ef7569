"""Changing the status, the tags, the tax year and the title of documents."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from couvert.accounts.events import AccountEvent
from couvert.core.clock import get_now
from couvert.documents.detail_edits import record_edits
from couvert.documents.events import emit_document_changed, emit_documents_changed, emit_to_viewers
from couvert.documents.history import record_event
from couvert.documents.models import Document, DocumentEventKind, DocumentStatus
from couvert.documents.queries import check_not_in_trash, lock_documents
from couvert.documents.tags import add_tags, check_tags_exist, remove_tags
from couvert.documents.term_lists import index_document


@dataclass(frozen=True)
class DocumentChange:
    """A change of one document. A `status` or `tax_year` of None keeps the current one."""

    document_id: UUID
    status: DocumentStatus | None = None
    add_tag_ids: Sequence[UUID] = ()
    remove_tag_ids: Sequence[UUID] = ()
    tax_year: int | None = None
    clears_tax_year: bool = False


def apply_changes(
    account_id: UUID, actor_id: UUID, changes: Sequence[DocumentChange]
) -> list[DocumentChange]:
    """Apply `changes` and return the changes that undo them.

    Raises:
        DocumentNotFoundError: If a document is not one of `account_id`.
        TagNotFoundError: If a tag to add is not one of `account_id`.
        DocumentInTrashError: If a document is in the trash.
    """
    documents = lock_documents(account_id, [change.document_id for change in changes])
    check_tags_exist(account_id, {tag_id for change in changes for tag_id in change.add_tag_ids})
    documents_by_id = {document.id: document for document in documents}
    undo_changes = [
        _apply_change(documents_by_id[change.document_id], change, actor_id) for change in changes
    ]
    emit_documents_changed(account_id, documents)
    if any(change.add_tag_ids or change.remove_tag_ids for change in undo_changes):
        emit_to_viewers(account_id, documents, AccountEvent.TAG_LIST_CHANGED)
    return undo_changes[::-1]


def archive_document(document: Document, actor_id: UUID | None) -> None:
    _set_status(document, DocumentStatus.ARCHIVED, actor_id)
    emit_document_changed(document)


def mark_new(document: Document, actor_id: UUID) -> None:
    """Make `document` new mail in the postbox, also if it is processed or archived."""
    _set_status(document, DocumentStatus.NEW, actor_id)


def rename_document(document: Document, actor_id: UUID, title: str) -> None:
    """Set the title of `document`, whose row the caller has locked."""
    if title == document.title:
        return
    document.title = title
    document.is_title_provisional = False
    record_event(document.id, DocumentEventKind.RENAMED, actor_id, detail=title)
    index_document(document)
    emit_document_changed(document)


def _apply_change(document: Document, change: DocumentChange, actor_id: UUID) -> DocumentChange:
    check_not_in_trash(document)
    previous_status, previous_tax_year = document.status, document.tax_year
    is_tax_year_changed = False
    if change.tax_year or change.clears_tax_year:
        is_tax_year_changed = record_edits(document, actor_id, {"tax_year": change.tax_year})
    if change.status is not None:
        _set_status(document, change.status, actor_id)
    removed_tag_ids = remove_tags(document.id, set(change.remove_tag_ids) - set(change.add_tag_ids))
    added_tag_ids = add_tags(document.id, change.add_tag_ids)
    if added_tag_ids or removed_tag_ids:
        index_document(document)
    return DocumentChange(
        document.id,
        status=None if document.status is previous_status else previous_status,
        add_tag_ids=removed_tag_ids,
        remove_tag_ids=added_tag_ids,
        tax_year=previous_tax_year if is_tax_year_changed else None,
        clears_tax_year=is_tax_year_changed and previous_tax_year is None,
    )


def _set_status(document: Document, status: DocumentStatus, actor_id: UUID | None) -> None:
    if status is document.status:
        return
    record_event(document.id, _get_event_kind(document.status, status), actor_id)
    document.status = status
    document.archived_at = get_now() if status is DocumentStatus.ARCHIVED else None


def _get_event_kind(previous_status: DocumentStatus, status: DocumentStatus) -> DocumentEventKind:
    if previous_status is DocumentStatus.ARCHIVED:
        return DocumentEventKind.MOVED_TO_POSTBOX
    return {
        DocumentStatus.NEW: DocumentEventKind.MARKED_NEW,
        DocumentStatus.PROCESSED: DocumentEventKind.PROCESSED,
        DocumentStatus.ARCHIVED: DocumentEventKind.ARCHIVED,
    }[status]
