"""Password reset by e-mailed code, and password change by a signed-in user."""

from uuid import UUID

from couvert.auth.challenges import (
    create_challenge,
    delete_user_challenges,
    send_code,
    verify_challenge,
)
from couvert.auth.mails import queue_password_changed_mail
from couvert.auth.models import Challenge, ChallengePurpose, User, UserSession
from couvert.auth.passwords import hash_password, require_password
from couvert.auth.rate_limits import count_address_attempt
from couvert.auth.sessions import create_session, revoke_other_sessions
from couvert.auth.users import find_user_by_email
from couvert.core.database import db
from couvert.core.translations import Language


def start_password_reset(email: str) -> Challenge:
    """Send a reset code if `email` is registered. The result looks the same if it is not."""
    purpose = ChallengePurpose.PASSWORD_RESET
    count_address_attempt(purpose, email)
    user = find_user_by_email(email)
    if user is None:
        return create_challenge(purpose, email, Language.EN)
    challenge = create_challenge(purpose, user.email, user.language, user.id)
    send_code(challenge)
    return challenge


def complete_password_reset(challenge_id: UUID, code: str, new_password: str) -> UserSession:
    """Set `new_password` and return a new session, which is the user's only one."""
    challenge = verify_challenge(challenge_id, code, ChallengePurpose.PASSWORD_RESET)
    session = create_session(db.session.get_one(User, challenge.user_id))
    _replace_password(session, new_password)
    return session


def change_password(session: UserSession, current_password: str, new_password: str) -> None:
    """Set `new_password` and revoke every session of the user except `session`."""
    require_password(session.user, current_password, field_name="currentPassword")
    _replace_password(session, new_password)


def _replace_password(session: UserSession, new_password: str) -> None:
    session.user.password_hash = hash_password(new_password)
    # This also ends a sign-in that was started with the old password.
    delete_user_challenges(session.user_id)
    revoke_other_sessions(session)
    queue_password_changed_mail(session.user)
