"""Ends a recovery whose letter reached a postbox, where every member can read its code."""

from urllib.parse import urlsplit
from uuid import UUID

from sqlalchemy import select

from couvert.accounts.links import get_recovery_page_url
from couvert.accounts.mails import queue_operator_mail
from couvert.accounts.queries import select_member_users
from couvert.auth.models import User
from couvert.core.database import db
from couvert.operator_actions.models import LoginRecovery
from couvert.operator_actions.recovery import is_recovery_open, mark_stopped


def is_recovery_letter(text: str) -> bool:
    """Return whether `text` names the recovery page. OCR misreads the random code too often."""
    return urlsplit(get_recovery_page_url()).path in "".join(text.split()).lower()


def stop_member_recoveries(account_id: UUID) -> None:
    """Stop the open recovery of each member of `account_id`, and notify the operator."""
    member_ids = select_member_users(account_id).with_only_columns(User.id)
    recoveries = select(LoginRecovery).where(LoginRecovery.user_id.in_(member_ids))
    for recovery in filter(is_recovery_open, db.session.scalars(recoveries.with_for_update())):
        mark_stopped(recovery)
        queue_operator_mail(
            f"Recovery letter redirected: user {recovery.user_id}",
            f"The scanning centre delivered a recovery letter to account {account_id}, so the "
            "recovery was stopped. Run 'operator recover-login' again, and post the letter with "
            "the instruction not to redirect it.",
        )
