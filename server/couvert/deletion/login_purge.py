"""Removes a user's personal details and login."""

import logging
from uuid import UUID

from sqlalchemy import delete

from couvert.accounts.events import AccountEvent, emit_account_event
from couvert.accounts.mails import build_account_mail
from couvert.accounts.members import revoke_invitations_by
from couvert.accounts.models import AddressLetter
from couvert.accounts.queries import list_memberships, list_owned_accounts
from couvert.auth.models import User
from couvert.auth.session_events import emit_profile_changed
from couvert.auth.sessions import revoke_user_sessions
from couvert.core.clock import get_now
from couvert.core.database import db, run_after_commit
from couvert.core.mail import queue_mail

logger = logging.getLogger(__name__)


def erase_private_details(user: User) -> None:
    """Erase what only the purged private account of `user` needed."""
    user.iso_birth_date = None
    user.private_address = None
    user.address_verified = False
    db.session.execute(delete(AddressLetter).where(AddressLetter.user_id == user.id))
    emit_profile_changed(user.id)


def purge_login(user_id: UUID) -> None:
    """Delete the user if the deletion is due and they no longer own an account."""
    user = db.session.get(User, user_id, with_for_update=True, populate_existing=True)
    if user is None or user.deletion_due_at is None or user.deletion_due_at > get_now():
        return
    if list_owned_accounts(user_id):
        return
    for membership in list_memberships(user_id):
        revoke_invitations_by(membership)
        emit_account_event(membership.account_id, AccountEvent.MEMBER_CHANGED, membership.id)
    queue_mail(build_account_mail(user.email, user.language, "login_deleted", None))
    revoke_user_sessions(user_id)
    db.session.delete(user)
    # After a restore, the operator repeats the purge from this line.
    run_after_commit(lambda: logger.info("Login purged", extra={"id": user_id}))
