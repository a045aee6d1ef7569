"""Forwarding a document to a member of its account, which assigns it to them."""

from uuid import UUID

from sqlalchemy import select

from couvert.accounts.models import Membership, NotificationKind
from couvert.accounts.notifications import notify_members
from couvert.accounts.queries import select_member_users
from couvert.auth.models import User
from couvert.core.database import db
from couvert.core.errors import NotFoundError
from couvert.documents.actions import mark_new
from couvert.documents.comments import add_comment
from couvert.documents.events import emit_document_changed, emit_documents_changed
from couvert.documents.forwarding import create_forwarding
from couvert.documents.history import record_event
from couvert.documents.models import Document, DocumentEventKind
from couvert.documents.queries import lock_editable_document
from couvert.documents.read_receipts import mark_unread


def forward_to_member(
    account_id: UUID,
    document_id: UUID,
    actor_id: UUID,
    *,
    client_id: UUID,
    user_id: UUID,
    message: str | None,
) -> None:
    """Assign `document_id` to `user_id` as new and unread mail, once for each `client_id`.

    `message` becomes a comment.

    Raises:
        NotFoundError: If `user_id` is not an active member of the account.
    """
    # A concurrent revocation waits for this lock, and then finds the assignment.
    members = select_member_users(account_id).with_for_update(read=True, of=Membership)
    recipient = db.session.scalar(members.where(User.id == user_id))
    if recipient is None:
        raise NotFoundError(f"User {user_id} is not a member of this account")
    document = lock_editable_document(account_id, document_id)
    if create_forwarding(document, actor_id, client_id) is None:
        return
    document.assignee = recipient
    record_event(document.id, DocumentEventKind.FORWARDED, actor_id, detail=recipient.name)
    mark_new(document, actor_id)
    mark_unread(user_id, document.id)
    if message:
        add_comment(document, actor_id, client_id, message)
    notify_members(account_id, NotificationKind.DOCUMENT_FORWARDED, user_id=user_id)
    emit_document_changed(document)


def unassign_former_members(account_id: UUID) -> None:
    """Remove each assignment to a user who is no longer a member of `account_id`."""
    member_ids = select_member_users(account_id).with_only_columns(User.id)
    documents = db.session.scalars(
        select(Document)
        .where(Document.account_id == account_id, Document.assignee_id.not_in(member_ids))
        .order_by(Document.id)
        .with_for_update(key_share=True)
    ).all()
    for document in documents:
        document.assignee = None
    if documents:
        emit_documents_changed(account_id, documents)
