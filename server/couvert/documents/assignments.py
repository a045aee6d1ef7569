"""Forwarding a document to a member of its account, which assigns it to them."""

from uuid import UUID

from sqlalchemy import select, update

from couvert.accounts.events import AccountEvent, emit_user_event
from couvert.accounts.links import get_document_page_url
from couvert.accounts.models import Membership, MembershipStatus, NotificationKind
from couvert.accounts.notifications import notify_members
from couvert.accounts.queries import list_assigned_access_user_ids, select_member_users
from couvert.auth.models import User
from couvert.core.database import db
from couvert.core.errors import NotFoundError
from couvert.core.row_filters import include_hidden_rows
from couvert.documents.actions import mark_new
from couvert.documents.comments import add_comment
from couvert.documents.events import emit_document_changed, emit_documents_changed
from couvert.documents.forwarding import create_forwarding
from couvert.documents.history import record_event
from couvert.documents.models import Document, DocumentEventKind, Forwarding
from couvert.documents.queries import lock_editable_document
from couvert.documents.read_receipts import mark_unread

# They refresh what becomes visible together with a document.
DEPENDENT_EVENTS = (
    AccountEvent.INVOICE_CHANGED,
    AccountEvent.PARTNER_LIST_CHANGED,
    AccountEvent.TAG_LIST_CHANGED,
)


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
    # A member with assigned access no longer sees the document when they repeat the request.
    if _is_forwarded(account_id, document_id, client_id):
        return
    # A concurrent change of a member waits for this lock, and then finds the assignment.
    members = select_member_users(account_id).with_for_update(
        read=True, key_share=True, of=Membership
    )
    recipient = {user.id: user for user in db.session.scalars(members)}.get(user_id)
    if recipient is None:
        raise NotFoundError(f"User {user_id} is not a member of this account")
    document = lock_editable_document(account_id, document_id)
    if create_forwarding(document, actor_id, client_id) is None:
        return
    _assign_document(document, recipient, actor_id)
    if message:
        with include_hidden_rows():
            add_comment(document, actor_id, client_id, message)
    page_url = get_document_page_url(account_id, document_id)
    notify_members(account_id, NotificationKind.DOCUMENT_FORWARDED, user_id, page_url)


def _is_forwarded(account_id: UUID, document_id: UUID, client_id: UUID) -> bool:
    forwardings = select(Forwarding).filter_by(
        account_id=account_id, document_id=document_id, client_id=client_id
    )
    return db.session.scalars(select(forwardings.exists())).one()


def _assign_document(document: Document, recipient: User, actor_id: UUID) -> None:
    previous_viewer_ids = document.viewer_ids
    document.assignee = recipient
    record_event(document.id, DocumentEventKind.FORWARDED, actor_id, detail=recipient.name)
    mark_new(document, actor_id)
    mark_unread(recipient.id, document.id)
    db.session.flush()
    emit_document_changed(document)
    _emit_visibility_changes(
        document.account_id,
        added_ids=document.viewer_ids - previous_viewer_ids,
        removed_ids=previous_viewer_ids - document.viewer_ids,
    )


def _emit_visibility_changes(
    account_id: UUID, added_ids: set[UUID], removed_ids: set[UUID]
) -> None:
    """Update the apps of the members with assigned access who gain or lose a document."""
    for user_id in list_assigned_access_user_ids(account_id):
        if user_id in added_ids:
            for event in DEPENDENT_EVENTS:
                emit_user_event(user_id, account_id, event)
        if user_id in removed_ids:
            db.session.execute(
                update(Membership)
                .filter_by(account_id=account_id, user_id=user_id, status=MembershipStatus.ACTIVE)
                .values(visibility_version=Membership.visibility_version + 1)
            )
            emit_user_event(user_id, account_id, AccountEvent.ACCOUNT_CHANGED)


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
