"""Notification e-mails and each user's switches for them. They carry no document content."""

from collections.abc import Mapping
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from couvert.accounts.links import get_open_app_page_url
from couvert.accounts.mails import build_account_mail
from couvert.accounts.models import (
    Account,
    MemberAccess,
    Membership,
    NewMailNotification,
    NotificationKind,
    NotificationOptOut,
)
from couvert.accounts.queries import select_member_users
from couvert.auth.models import User
from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.mail import queue_mail

NEW_MAIL_INTERVAL = timedelta(hours=1)


def notify_members(
    account_id: UUID,
    kind: NotificationKind,
    user_id: UUID | None = None,
    page_url: str | None = None,
) -> None:
    """E-mail the active members who have `kind` switched on, or only `user_id` among them.

    A member with assigned access is notified only as `user_id`.
    Each of them gets at most one new-mail notification for the account in `NEW_MAIL_INTERVAL`.
    The mail links to `page_url`, or else to the app.
    """
    opted_out_ids = select(NotificationOptOut.user_id).where(NotificationOptOut.kind == kind)
    recipients = select_member_users(account_id).where(User.id.not_in(opted_out_ids))
    if user_id is None:
        recipients = recipients.where(Membership.access != MemberAccess.ASSIGNED)
    else:
        recipients = recipients.where(User.id == user_id)
    account = db.session.get_one(Account, account_id)
    users = db.session.scalars(recipients).all()
    if kind is NotificationKind.NEW_MAIL:
        users = [user for user in users if _reserve_new_mail_notification(account_id, user.id)]
    for user in users:
        mail = build_account_mail(
            user.email,
            user.language,
            kind,
            page_url or get_open_app_page_url(),
            account=account.name,
        )
        queue_mail(mail, account_id)


def get_notification_switches(user_id: UUID) -> dict[NotificationKind, bool]:
    opted_out_kinds = db.session.scalars(
        select(NotificationOptOut.kind).where(NotificationOptOut.user_id == user_id)
    ).all()
    return {kind: kind not in opted_out_kinds for kind in NotificationKind}


def set_notification_switches(user_id: UUID, switches: Mapping[NotificationKind, bool]) -> None:
    """Switch each kind in `switches` on or off, and leave the other kinds unchanged."""
    for kind, is_enabled in switches.items():
        if is_enabled:
            db.session.execute(delete(NotificationOptOut).filter_by(user_id=user_id, kind=kind))
        else:
            opt_out = insert(NotificationOptOut).values(user_id=user_id, kind=kind)
            db.session.execute(opt_out.on_conflict_do_nothing())


def _reserve_new_mail_notification(account_id: UUID, user_id: UUID) -> bool:
    """Record a notification and return True, unless one was sent within `NEW_MAIL_INTERVAL`."""
    now = get_now()
    statement = (
        insert(NewMailNotification)
        .values(account_id=account_id, user_id=user_id, sent_at=now)
        .on_conflict_do_update(
            index_elements=["account_id", "user_id"],
            set_={"sent_at": now},
            where=NewMailNotification.sent_at <= now - NEW_MAIL_INTERVAL,
        )
        .returning(NewMailNotification.sent_at)
    )
    return db.session.scalar(statement) is not None
