"""Notification e-mails and each user's switches for them. They carry no document content."""

from collections.abc import Mapping
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, or_, select, update
from sqlalchemy.dialects.postgresql import insert

from couvert.accounts.links import get_open_app_page_url, get_plan_page_url
from couvert.accounts.mails import build_account_mail, queue_owner_mail
from couvert.accounts.models import Account, NotificationKind, NotificationOptOut
from couvert.accounts.queries import select_member_users
from couvert.auth.models import User
from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.mail import queue_mail

PLAN_LIMIT_NOTIFICATION_INTERVAL = timedelta(days=1)


def notify_members(account_id: UUID, kind: NotificationKind, user_id: UUID | None = None) -> None:
    """E-mail the active members who have `kind` switched on, or only `user_id` among them."""
    opted_out_ids = select(NotificationOptOut.user_id).where(NotificationOptOut.kind == kind)
    recipients = select_member_users(account_id).where(User.id.not_in(opted_out_ids))
    if user_id is not None:
        recipients = recipients.where(User.id == user_id)
    account = db.session.get_one(Account, account_id)
    for user in db.session.scalars(recipients).all():
        mail = build_account_mail(
            user.email, user.language, kind, get_open_app_page_url(), account=account.name
        )
        queue_mail(mail, account_id)


def notify_plan_limit(account_id: UUID) -> None:
    """Tell the owner that a message was refused, at most once a day."""
    notified_at = Account.mail_refusal_notified_at
    is_due = or_(notified_at.is_(None), notified_at <= get_now() - PLAN_LIMIT_NOTIFICATION_INTERVAL)
    account = db.session.scalar(
        update(Account)
        .where(Account.id == account_id, is_due)
        .values(mail_refusal_notified_at=get_now())
        .returning(Account)
    )
    if account is not None:
        queue_owner_mail(account, "plan_limit", get_plan_page_url(account_id))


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
