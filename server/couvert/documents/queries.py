"""Reading single documents and the pages of the postbox, the archive and the trash."""

from collections.abc import Collection, Sequence
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, func, select
from sqlalchemy.orm import joinedload, selectinload, undefer_group, with_expression

from couvert.auth.models import User
from couvert.core.database import db
from couvert.core.pagination import OrderColumn, Page, fetch_page
from couvert.documents.errors import DocumentInTrashError, DocumentNotFoundError
from couvert.documents.models import (
    Comment,
    Document,
    DocumentReminder,
    DocumentStatus,
    ReadReceipt,
)
from couvert.partners.models import Partner


class DocumentView(StrEnum):
    POSTBOX = "postbox"
    UNREAD = "unread"
    ASSIGNED = "assigned"
    REMINDERS = "reminders"
    ARCHIVE = "archive"
    TRASH = "trash"


IS_NOT_IN_TRASH = Document.deleted_at.is_(None)
_IS_IN_POSTBOX = IS_NOT_IN_TRASH & Document.archived_at.is_(None)
DATE_ORDER_COLUMNS = (Document.sort_date, Document.received_at, Document.id)
_POSTBOX_ORDER_COLUMNS = (func.coalesce(Document.returned_at, Document.received_at), Document.id)
_VIEW_ORDER_COLUMNS: dict[DocumentView, Sequence[OrderColumn]] = {
    DocumentView.POSTBOX: _POSTBOX_ORDER_COLUMNS,
    DocumentView.UNREAD: _POSTBOX_ORDER_COLUMNS,
    DocumentView.ASSIGNED: _POSTBOX_ORDER_COLUMNS,
    DocumentView.REMINDERS: (DocumentReminder.due_date, Document.id),
    DocumentView.ARCHIVE: DATE_ORDER_COLUMNS,
    DocumentView.TRASH: (Document.deleted_at, Document.id),
}
_LIST_OPTIONS = (
    joinedload(Document.sender_partner).load_only(Partner.name),
    joinedload(Document.assignee).load_only(User.name),
    selectinload(Document.tags),
    with_expression(
        Document.comment_count,
        select(func.count()).where(Comment.document_id == Document.id).scalar_subquery(),
    ),
)


def get_document(account_id: UUID, document_id: UUID, *, for_update: bool = False) -> Document:
    """Return the document `document_id`, also from the trash. `for_update` locks its row.

    Raises:
        DocumentNotFoundError: If `account_id` has no such document.
    """
    if for_update:
        return lock_documents(account_id, [document_id])[0]
    return _fetch_all(select(Document).filter_by(account_id=account_id), [document_id])[0]


def lock_documents(account_id: UUID, document_ids: Collection[UUID]) -> list[Document]:
    """Return the current state of `document_ids`, locked until the transaction ends.

    Raises:
        DocumentNotFoundError: If one of them is not a document of `account_id`.
    """
    statement = (
        select(Document)
        .filter_by(account_id=account_id)
        # A fixed order keeps concurrent bulk actions from deadlocking.
        .order_by(Document.id)
        .with_for_update(key_share=True)
    )
    return _fetch_all(statement, document_ids)


def lock_editable_document(account_id: UUID, document_id: UUID) -> Document:
    """Return the locked document `document_id`.

    Raises:
        DocumentNotFoundError: If `account_id` has no such document.
        DocumentInTrashError: If it is in the trash.
    """
    document = get_document(account_id, document_id, for_update=True)
    check_not_in_trash(document)
    return document


def check_not_in_trash(document: Document) -> None:
    if document.deleted_at is not None:
        raise DocumentInTrashError(f"Document {document.id} is in the trash")


def select_documents(account_id: UUID, user_id: UUID) -> Select[Document]:
    """Select the documents of `account_id` with everything that a list shows to `user_id`."""
    # For NOT EXISTS, PostgreSQL would hash all of the user's receipts to fill one page.
    receipt_count = select(func.count()).where(_is_receipt_of(user_id)).scalar_subquery()
    return (
        select(Document)
        .where(Document.account_id == account_id)
        .options(*_LIST_OPTIONS, with_expression(Document.is_unread, receipt_count == 0))
        .options(joinedload(Document.reminder.and_(DocumentReminder.author_id == user_id)))
        .execution_options(populate_existing=True)
    )


def get_document_for_user(account_id: UUID, user_id: UUID, document_id: UUID) -> Document:
    """Return `document_id` as `select_documents` loads it, with its mail columns."""
    statement = select_documents(account_id, user_id).options(undefer_group("mail"))
    return _fetch_all(statement, [document_id])[0]


def list_documents(
    account_id: UUID, user_id: UUID, view: DocumentView, cursor: str | None, limit: int
) -> Page[Document]:
    """Return a page of `view`, newest first. Reminders start with the soonest."""
    statement = select_documents(account_id, user_id).where(_build_view_condition(view, user_id))
    descending = view is not DocumentView.REMINDERS
    return fetch_page(statement, _VIEW_ORDER_COLUMNS[view], cursor, limit, descending)


def count_documents(account_id: UUID, user_id: UUID, view: DocumentView) -> int:
    statement = select(func.count()).where(
        Document.account_id == account_id, _build_view_condition(view, user_id)
    )
    return db.session.scalars(statement).one()


def _build_view_condition(view: DocumentView, user_id: UUID) -> ColumnElement[bool]:
    match view:
        case DocumentView.POSTBOX:
            return _IS_IN_POSTBOX
        case DocumentView.UNREAD:
            return _IS_IN_POSTBOX & ~exists().where(_is_receipt_of(user_id))
        case DocumentView.ASSIGNED:
            return _IS_IN_POSTBOX & (Document.assignee_id == user_id)
        case DocumentView.REMINDERS:
            # A reminder that was sent stays listed until its document is processed or archived.
            return (
                IS_NOT_IN_TRASH
                & (DocumentReminder.document_id == Document.id)
                & (DocumentReminder.author_id == user_id)
                & (DocumentReminder.is_pending | (Document.status == DocumentStatus.NEW))
            )
        case DocumentView.ARCHIVE:
            return IS_NOT_IN_TRASH & Document.archived_at.is_not(None)
        case DocumentView.TRASH:
            return Document.deleted_at.is_not(None)


def _is_receipt_of(user_id: UUID) -> ColumnElement[bool]:
    return (ReadReceipt.document_id == Document.id) & (ReadReceipt.user_id == user_id)


def _fetch_all(statement: Select[Document], document_ids: Collection[UUID]) -> list[Document]:
    statement = statement.where(Document.id.in_(document_ids))
    documents = list(db.session.scalars(statement.execution_options(populate_existing=True)))
    if missing_ids := set(document_ids) - {document.id for document in documents}:
        raise DocumentNotFoundError(f"Document {min(missing_ids)} does not exist in this account")
    return documents
