"""Live updates for the app. Events cross Redis unencrypted, so they carry ids only."""

from collections.abc import Collection
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, select

from couvert.accounts.models import Membership, MembershipStatus
from couvert.accounts.queries import build_viewer_condition
from couvert.auth.models import UserSession
from couvert.auth.sessions import is_session_live
from couvert.core.database import db
from couvert.core.redis_client import publish_after_commit
from couvert.core.sockets import emit_to_sessions

SOCKET_EVENT_NAME = "account_event"


class AccountEvent(StrEnum):
    """What has changed. The app refreshes only that, so a change emits each event that applies.

    Attributes:
        TAG_CHANGED: A tag was renamed or deleted, and with it any number of documents.
        TAG_LIST_CHANGED: A tag was added, or the set of documents that have it changed.
        PARTNER_CHANGED: A partner was saved or deleted, and with it any number of documents.
        PARTNER_LIST_CHANGED: The set of documents from a partner or another sender changed.
    """

    DOCUMENT_CHANGED = "document_changed"
    INVOICE_CHANGED = "invoice_changed"
    BANK_ACCOUNT_CHANGED = "bank_account_changed"
    BALANCE_CHANGED = "balance_changed"
    TAG_CHANGED = "tag_changed"
    TAG_LIST_CHANGED = "tag_list_changed"
    PARTNER_CHANGED = "partner_changed"
    PARTNER_LIST_CHANGED = "partner_list_changed"
    BLOCKED_SENDER_CHANGED = "blocked_sender_changed"
    MEMBER_CHANGED = "member_changed"
    ACCOUNT_CHANGED = "account_changed"
    MEMBERSHIP_REVOKED = "membership_revoked"


# The events that reveal nothing about the account's mail.
ACCOUNT_WIDE_EVENTS = frozenset(
    {AccountEvent.ACCOUNT_CHANGED, AccountEvent.BANK_ACCOUNT_CHANGED, AccountEvent.MEMBER_CHANGED}
)


def emit_account_event(
    account_id: UUID,
    event: AccountEvent,
    resource_id: UUID | None = None,
    viewer_ids: Collection[UUID] | None = None,
) -> None:
    """Send `event` to the users who are active members once the transaction has committed.

    Members with assigned access get it if they are in `viewer_ids`. Without `viewer_ids`, they get
    only the `ACCOUNT_WIDE_EVENTS`.
    """
    member_ids = select(Membership.user_id).where(
        Membership.account_id == account_id, Membership.status == MembershipStatus.ACTIVE
    )
    if viewer_ids is not None or event not in ACCOUNT_WIDE_EVENTS:
        member_ids = member_ids.where(build_viewer_condition(viewer_ids or ()))
    _emit_after_commit(UserSession.user_id.in_(member_ids), account_id, event, resource_id)


def emit_user_event(
    user_id: UUID, account_id: UUID, event: AccountEvent, resource_id: UUID | None = None
) -> None:
    """Send `event` only to the sessions of `user_id`, once the transaction has committed."""
    _emit_after_commit(UserSession.user_id == user_id, account_id, event, resource_id)


def emit_membership_revoked(account_id: UUID, user_id: UUID) -> None:
    """Emit the event on which the app of `user_id` leaves the account and erases its cache."""
    emit_user_event(user_id, account_id, AccountEvent.MEMBERSHIP_REVOKED)


def _emit_after_commit(
    is_recipient: ColumnElement[bool],
    account_id: UUID,
    event: AccountEvent,
    resource_id: UUID | None = None,
) -> None:
    payload = {
        "type": event.value,
        "accountId": str(account_id),
        "resourceId": str(resource_id) if resource_id else None,
    }

    def emit_event() -> None:
        session_ids = select(UserSession.id).where(is_recipient, is_session_live())
        emit_to_sessions(db.session.scalars(session_ids), SOCKET_EVENT_NAME, payload)

    publish_after_commit(emit_event)
