"""Suspending a login. Its accounts keep receiving mail and executing confirmed payments."""

from couvert.auth.models import User
from couvert.auth.sessions import revoke_user_sessions
from couvert.auth.users import lock_user
from couvert.core.clock import get_now
from couvert.core.errors import ConflictError


def suspend_user(user: User) -> None:
    lock_user(user)
    if user.suspended_at is not None:
        raise ConflictError(f"User {user.id} is already suspended")
    user.suspended_at = get_now()
    revoke_user_sessions(user.id)


def reinstate_user(user: User) -> None:
    lock_user(user)
    if user.suspended_at is None:
        raise ConflictError(f"User {user.id} is not suspended")
    user.suspended_at = None
