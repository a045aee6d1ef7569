"""Password reset by e-mailed code, and password change by a signed-in user."""

from uuid import UUID

from couvert.auth.challenges import (
    create_challenge,
    delete_other_challenges,
    find_challenge,
    redeem_challenge,
    send_code,
    verify_challenge,
)
from couvert.auth.errors import AuthFieldError
from couvert.auth.mails import queue_password_changed_mail
from couvert.auth.models import Challenge, ChallengePurpose, User, UserSession
from couvert.auth.passwords import hash_password, require_password, verify_password_attempt
from couvert.auth.sessions import revoke_other_sessions
from couvert.auth.users import find_user_by_email, lock_user
from couvert.core.translations import Language

PURPOSE = ChallengePurpose.PASSWORD_RESET


def start_password_reset(email: str, client_id: UUID) -> Challenge:
    """Send a reset code if `email` is registered. The response is the same if it is not."""
    if challenge := find_challenge(client_id, PURPOSE, email):
        return challenge
    user = find_user_by_email(email)
    if user is None:
        return create_challenge(client_id, PURPOSE, email, Language.EN)
    challenge = create_challenge(client_id, PURPOSE, user.email, user.language, user.id)
    send_code(challenge)
    return challenge


def complete_password_reset(
    challenge_id: UUID, code: str, new_password: str, client_id: UUID
) -> UserSession:
    """Set `new_password` and return the user's only session. A wrong code commits its attempt."""
    session = redeem_challenge(verify_challenge(challenge_id, code, PURPOSE, client_id), client_id)
    if not _is_repeated_change(session.user, new_password, client_id):
        _replace_password(session, new_password, client_id)
    return session


def change_password(
    session: UserSession, current_password: str, new_password: str, client_id: UUID
) -> None:
    """Set `new_password` and revoke every session of the user except `session`."""
    user = session.user
    lock_user(user)
    if _is_repeated_change(user, new_password, client_id):
        return
    # After a lost response, the user does not know that an earlier attempt set another password.
    field_error = (
        AuthFieldError.PASSWORD_ALREADY_CHANGED
        if user.password_change_client_id == client_id
        else AuthFieldError.WRONG_PASSWORD
    )
    require_password(user, current_password, "currentPassword", field_error)
    _replace_password(session, new_password, client_id)


def _is_repeated_change(user: User, new_password: str, client_id: UUID) -> bool:
    return user.password_change_client_id == client_id and verify_password_attempt(
        user.email, new_password, user.password_hash
    )


def _replace_password(session: UserSession, new_password: str, client_id: UUID) -> None:
    session.user.password_hash = hash_password(new_password)
    session.user.password_change_client_id = client_id
    # This also ends a sign-in that was started with the old password.
    delete_other_challenges(session)
    revoke_other_sessions(session)
    queue_password_changed_mail(session.user)
