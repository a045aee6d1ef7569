"""Completing a recovery: the letter's code, then the code that confirms the new address."""

from uuid import UUID

from sqlalchemy import ColumnElement, select

from couvert.accounts.members import revoke_user_invitations
from couvert.accounts.profile_changes import change_email
from couvert.auth.challenges import delete_user_challenges
from couvert.auth.email_changes import send_email_change_code
from couvert.auth.mails import queue_password_changed_mail
from couvert.auth.models import Challenge
from couvert.auth.passwords import hash_password
from couvert.auth.sessions import revoke_user_sessions
from couvert.auth.users import lock_user
from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.operator_actions.errors import (
    RecoveryEndedError,
    RecoveryWaitingError,
    UnknownRecoveryError,
)
from couvert.operator_actions.models import LoginRecovery, RecoveryStatus
from couvert.operator_actions.recovery import hash_recovery_code, is_recovery_open


def submit_new_credentials(
    letter_code: str, email: str, password: str, client_id: UUID
) -> Challenge:
    """Hold `password` in the recovery of `letter_code`, and send a code to `email`.

    Raises:
        RecoveryError: If `letter_code` is unknown, not yet usable, or no longer usable.
    """
    recovery = _lock_recovery(LoginRecovery.code_hash == hash_recovery_code(letter_code))
    if recovery is None:
        raise UnknownRecoveryError("letter_code matches no recovery")
    if not is_recovery_open(recovery):
        raise RecoveryEndedError(f"Recovery {recovery.id} is {recovery.status} or has expired")
    if get_now() < recovery.usable_from:
        raise RecoveryWaitingError(f"Recovery {recovery.id} is in its waiting period")
    challenge = send_email_change_code(recovery.user, email, client_id)
    recovery.challenge_id, recovery.password_hash = challenge.id, hash_password(password)
    return challenge


def complete_recovery(challenge_id: UUID, code: str, client_id: UUID) -> None:
    """Replace the address and the password, and revoke the user's sessions and invitations.

    A repeat has no effect. A wrong code commits its attempt.

    Raises:
        RecoveryEndedError: If the recovery was stopped or replaced, or has expired.
    """
    recovery = _lock_recovery(LoginRecovery.challenge_id == challenge_id)
    if recovery is not None and recovery.status == RecoveryStatus.COMPLETED:
        return
    if recovery is None or recovery.password_hash is None or not is_recovery_open(recovery):
        raise RecoveryEndedError(f"Challenge {challenge_id} has no open recovery")
    user = recovery.user
    change_email(user, challenge_id, code, client_id)
    user.password_hash, user.password_change_client_id = recovery.password_hash, None
    recovery.status, recovery.password_hash = RecoveryStatus.COMPLETED, None
    delete_user_challenges(user.id, except_id=challenge_id)
    revoke_user_sessions(user.id)
    revoke_user_invitations(user.id)
    queue_password_changed_mail(user)


def _lock_recovery(condition: ColumnElement[bool]) -> LoginRecovery | None:
    """Return the current state of a recovery. The lock of its user serializes every change."""
    recoveries = select(LoginRecovery).where(condition)
    if recovery := db.session.scalar(recoveries):
        lock_user(recovery.user)
    return db.session.scalar(recoveries.execution_options(populate_existing=True))
