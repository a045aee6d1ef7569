"""Suspending a login. Its accounts keep receiving mail and executing confirmed payments."""

from datetime import timedelta

from couvert.accounts.events import AccountEvent, emit_account_event
from couvert.accounts.members import revoke_user_invitations
from couvert.accounts.queries import list_owned_accounts, lock_account
from couvert.auth.models import User
from couvert.auth.sessions import revoke_user_sessions
from couvert.auth.users import lock_user
from couvert.core.clock import get_now
from couvert.core.errors import ConflictError

MIN_CANCELLATION_PERIOD = timedelta(days=7)


def suspend_user(user: User) -> None:
    lock_user(user)
    if user.suspended_at is not None:
        raise ConflictError(f"User {user.id} is already suspended")
    user.suspended_at = get_now()
    revoke_user_sessions(user.id)
    revoke_user_invitations(user.id)


def reinstate_user(user: User) -> None:
    lock_user(user)
    if user.suspended_at is None:
        raise ConflictError(f"User {user.id} is not suspended")
    user.suspended_at = None
    _postpone_deletions(user)


def _postpone_deletions(user: User) -> None:
    """Leave `user` at least `MIN_CANCELLATION_PERIOD` to cancel each requested deletion."""
    earliest_due_at = get_now() + MIN_CANCELLATION_PERIOD
    if user.deletion_due_at is not None:
        user.deletion_due_at = max(user.deletion_due_at, earliest_due_at)
    for account in list_owned_accounts(user.id):
        lock_account(account.id)
        if account.deletion_due_at is not None:
            account.deletion_due_at = max(account.deletion_due_at, earliest_due_at)
            emit_account_event(account.id, AccountEvent.ACCOUNT_CHANGED)
