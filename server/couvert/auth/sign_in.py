"""Sign-in with a password and an e-mailed code."""

from uuid import UUID

from couvert.auth.challenges import create_challenge, send_code, verify_challenge
from couvert.auth.errors import InvalidCredentialsError
from couvert.auth.models import Challenge, ChallengePurpose, User, UserSession
from couvert.auth.passwords import verify_password
from couvert.auth.rate_limits import count_address_attempt
from couvert.auth.sessions import create_session
from couvert.auth.users import find_user_by_email
from couvert.core.database import db


def start_sign_in(email: str, password: str) -> Challenge:
    """Check `password` and send a sign-in code to `email`.

    Raises:
        InvalidCredentialsError: If `email` is not registered or `password` does not match.
    """
    count_address_attempt(ChallengePurpose.SIGN_IN, email)
    user = find_user_by_email(email)
    is_password_valid = verify_password(password, user.password_hash if user else None)
    if user is None or not is_password_valid:
        raise InvalidCredentialsError("email and password match no user")
    challenge = create_challenge(ChallengePurpose.SIGN_IN, user.email, user.language, user.id)
    send_code(challenge)
    return challenge


def complete_sign_in(challenge_id: UUID, code: str) -> UserSession:
    challenge = verify_challenge(challenge_id, code, ChallengePurpose.SIGN_IN)
    db.session.delete(challenge)
    return create_session(db.session.get_one(User, challenge.user_id))
