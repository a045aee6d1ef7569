"""The trash, which keeps deleted documents for 30 days."""

import logging
from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import DBAPIError

from couvert.accounts.events import AccountEvent
from couvert.accounts.plans import release_storage
from couvert.accounts.queries import get_membership
from couvert.core.clock import get_now
from couvert.core.database import db, run_after_commit
from couvert.core.encryption import DecryptionError
from couvert.core.errors import ConflictError
from couvert.core.file_storage import delete_file
from couvert.documents.errors import DocumentHasScheduledPaymentError
from couvert.documents.events import emit_document_changed, emit_documents_changed, emit_to_viewers
from couvert.documents.history import record_event
from couvert.documents.models import Document, DocumentEventKind
from couvert.documents.originals import delete_unused_original
from couvert.documents.queries import lock_documents
from couvert.documents.term_lists import remove_from_index
from couvert.ingestion.blocked_mail import unblock_document
from couvert.invoices.permissions import require_deletion_permission
from couvert.invoices.queries import has_scheduled_payment
from couvert.payments.retention import delete_document_invoices

logger = logging.getLogger(__name__)

TRASH_RETENTION = timedelta(days=30)


def move_to_trash(account_id: UUID, actor_id: UUID, document_ids: Collection[UUID]) -> None:
    """Move all of `document_ids` to the trash, or none.

    Raises:
        DocumentNotFoundError: If one of them is not a document of `account_id`.
        DocumentHasScheduledPaymentError: If one of them has a scheduled payment.
        RoleForbiddenError: If the invoices of one of them forbid `actor_id` to delete it.
    """
    documents = lock_documents(account_id, document_ids)
    require_deletion_permission(get_membership(actor_id, account_id), documents)
    for document in documents:
        if has_scheduled_payment(document.id):
            raise DocumentHasScheduledPaymentError(
                f"Document {document.id} has a scheduled payment"
            )
        if document.deleted_at is None:
            document.deleted_at = get_now()
            record_event(document.id, DocumentEventKind.DELETED, actor_id)
    _emit_visibility_changed(account_id, documents)


def restore_from_trash(account_id: UUID, actor_id: UUID, document_ids: Collection[UUID]) -> None:
    """Return `document_ids` to the postbox or the archive, wherever each was before.

    Raises:
        PlanLimitError: If mail of a blocked sender, which counts from now on, exceeds the plan.
    """
    documents = lock_documents(account_id, document_ids)
    for document in documents:
        if document.deleted_at is not None:
            document.deleted_at = None
            record_event(document.id, DocumentEventKind.RESTORED, actor_id)
        if document.is_blocked:
            unblock_document(document)
    _emit_visibility_changed(account_id, documents)


def purge_from_trash(account_id: UUID, document_id: UUID) -> None:
    """Delete the rows and files of `document_id` before `TRASH_RETENTION` has passed.

    Raises:
        DocumentNotFoundError: If it is not a document of `account_id`.
        ConflictError: If it is not in the trash.
    """
    [document] = lock_documents(account_id, [document_id])
    if document.deleted_at is None:
        raise ConflictError(f"Document {document_id} is not in the trash")
    _purge_document(document)


def get_purge_time(document: Document) -> datetime | None:
    return document.deleted_at + TRASH_RETENTION if document.deleted_at else None


def purge_expired_documents() -> None:
    """Delete the rows and files of documents that have been in the trash for `TRASH_RETENTION`.

    Commits after each document, so that one that fails blocks no other.
    """
    is_expired = Document.deleted_at <= get_now() - TRASH_RETENTION
    for document_id in db.session.scalars(select(Document.id).where(is_expired)).all():
        # The condition is repeated, since a user may have restored the document meanwhile.
        statement = select(Document).where(Document.id == document_id, is_expired)
        try:
            if document := db.session.scalar(statement.with_for_update(skip_locked=True)):
                _purge_document(document)
            db.session.commit()
        except (DecryptionError, DBAPIError):
            db.session.rollback()
            logger.exception("Purging document %s failed", document_id)


def _purge_document(document: Document) -> None:
    delete_document_invoices(document.id)
    remove_from_index(document)
    db.session.delete(document)
    if document.original_id:
        delete_unused_original(document.original_id)
    elif not document.is_blocked:
        release_storage(document.account_id, document.size_bytes)
    file_keys = {document.file_key, document.viewer_file_key, document.thumbnail_file_key}
    for file_key in filter(None, file_keys):
        run_after_commit(partial(delete_file, file_key))
    emit_document_changed(document)
    if document.is_invoice:
        emit_to_viewers(document.account_id, [document], AccountEvent.INVOICE_CHANGED)


def _emit_visibility_changed(account_id: UUID, documents: Sequence[Document]) -> None:
    """Invoice lists, tag counts and partner counts all leave out the documents in the trash."""
    emit_documents_changed(account_id, documents)
    emit_to_viewers(account_id, documents, AccountEvent.TAG_LIST_CHANGED)
    emit_to_viewers(account_id, documents, AccountEvent.PARTNER_LIST_CHANGED)
    if any(document.is_invoice for document in documents):
        emit_to_viewers(account_id, documents, AccountEvent.INVOICE_CHANGED)
