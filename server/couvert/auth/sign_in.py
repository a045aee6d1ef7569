"""Sign-in with a password and an e-mailed code."""

from uuid import UUID

from couvert.auth.challenges import (
    create_challenge,
    find_challenge,
    redeem_challenge,
    send_code,
    verify_challenge,
)
from couvert.auth.errors import InvalidCredentialsError
from couvert.auth.models import Challenge, ChallengePurpose, SessionKind, UserSession
from couvert.auth.passwords import verify_password_attempt
from couvert.auth.users import find_user_by_email, require_not_suspended

PURPOSE = ChallengePurpose.SIGN_IN


def start_sign_in(email: str, password: str, client_id: UUID) -> Challenge:
    """Check `password` and send a sign-in code to `email`, once per `client_id`.

    Raises:
        InvalidCredentialsError: If `email` is not registered or `password` does not match.
        LoginSuspendedError: If both match, and the operator has suspended the user.
    """
    user = find_user_by_email(email)
    is_valid = verify_password_attempt(email, password, user.password_hash if user else None)
    if user is None or not is_valid:
        raise InvalidCredentialsError("email and password match no user")
    require_not_suspended(user)
    if challenge := find_challenge(client_id, PURPOSE, email):
        return challenge
    challenge = create_challenge(client_id, PURPOSE, user.email, user.language, user.id)
    send_code(challenge)
    return challenge


def complete_sign_in(
    challenge_id: UUID, code: str, client_id: UUID, kind: SessionKind = SessionKind.APP
) -> UserSession:
    """Return the session that `code` confirms. A wrong code commits its attempt."""
    challenge = verify_challenge(challenge_id, code, PURPOSE, client_id)
    return redeem_challenge(challenge, client_id, kind)
