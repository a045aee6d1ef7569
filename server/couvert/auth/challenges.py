"""The e-mailed code that confirms a registration, a sign-in, a reset or a new address."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from couvert.auth.codes import assign_code, verify_code
from couvert.auth.errors import CodeExpiredError, TooManyAttemptsError
from couvert.auth.mails import queue_code_mail
from couvert.auth.models import Challenge, ChallengePurpose, SessionKind, User, UserSession
from couvert.auth.rate_limits import count_code_mail, count_reset_code_attempt
from couvert.auth.sessions import create_session
from couvert.auth.users import normalize_email
from couvert.core.client_ids import lock_client_id
from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.translations import Language

CODE_LIFETIME = timedelta(minutes=10)
RESEND_DELAY = timedelta(seconds=30)
# An expired challenge is kept this long, so that its user can still ask for a new code.
CHALLENGE_RETENTION = timedelta(days=1)


def find_challenge(client_id: UUID, purpose: ChallengePurpose, email: str) -> Challenge | None:
    """Return the unexpired challenge that an earlier attempt of the same request created."""
    lock_client_id(client_id)
    challenges = db.session.scalars(
        select(Challenge)
        .filter_by(client_id=client_id, purpose=purpose)
        .where(Challenge.sent_at > get_now() - CODE_LIFETIME)
    )
    return next((row for row in challenges if row.email == normalize_email(email)), None)


def create_challenge(
    client_id: UUID,
    purpose: ChallengePurpose,
    email: str,
    language: Language,
    user_id: UUID | None = None,
) -> Challenge:
    """Create a challenge that accepts no code until `send_code` is called.

    Raises:
        TooManyAttemptsError: If too many codes were requested for `email`.
    """
    count_code_mail(purpose, email)
    challenge = Challenge(
        client_id=client_id,
        purpose=purpose,
        email=normalize_email(email),
        language=language,
        user_id=user_id,
        sent_at=get_now(),
    )
    db.session.add(challenge)
    db.session.flush()
    return challenge


def send_code(challenge: Challenge) -> None:
    queue_code_mail(challenge, assign_code(challenge))


def resend_code(challenge_id: UUID, client_id: UUID) -> Challenge:
    """Replace the challenge's code with a new one, once per `client_id`.

    Raises:
        CodeExpiredError: If `challenge_id` is unknown.
        TooManyAttemptsError: If the last code was sent less than `RESEND_DELAY` ago.
    """
    challenge = _lock_challenge(challenge_id)
    code_age = get_now() - challenge.sent_at
    if challenge.client_id == client_id and code_age < CODE_LIFETIME:
        return challenge
    if code_age < RESEND_DELAY:
        raise TooManyAttemptsError(f"A new code needs a delay of {RESEND_DELAY.seconds} s")
    count_code_mail(challenge.purpose, challenge.email)
    challenge.client_id = client_id
    challenge.sent_at = get_now()
    challenge.attempt_count = 0
    if challenge.session is not None:
        # No request has used the new code yet.
        challenge.session.client_id = None
    if challenge.code_hash is not None:
        send_code(challenge)
    return challenge


def verify_challenge(
    challenge_id: UUID, code: str, purpose: ChallengePurpose, client_id: UUID
) -> Challenge:
    """Return the locked challenge that `code` confirms. A wrong code commits its attempt.

    Raises:
        CodeExpiredError: If a request with another `client_id` has already used the code.
    """
    challenge = _lock_challenge(challenge_id)
    if challenge.purpose != purpose:
        raise CodeExpiredError(f"Challenge {challenge_id} does not have the purpose {purpose}")
    if challenge.session is not None and challenge.session.client_id not in (None, client_id):
        raise CodeExpiredError(f"The code of challenge {challenge_id} is already used")
    if purpose == ChallengePurpose.PASSWORD_RESET:
        count_reset_code_attempt(challenge.email)
    verify_code(challenge, code, CODE_LIFETIME)
    return challenge


def redeem_challenge(
    challenge: Challenge, client_id: UUID, kind: SessionKind = SessionKind.APP
) -> UserSession:
    """Return the one session of the verified `challenge`, and bind its code to `client_id`."""
    if challenge.session is None:
        user = db.session.get_one(User, challenge.user_id)
        # A challenge that was created concurrently with an e-mail change is not deleted by it.
        if challenge.email != user.email:
            raise CodeExpiredError(f"The code of challenge {challenge.id} went to a former address")
        challenge.session = create_session(user, kind)
    challenge.session.client_id = client_id
    return challenge.session


def delete_other_challenges(session: UserSession) -> None:
    """Delete the user's challenges, except the one that created `session`."""
    db.session.execute(
        delete(Challenge).where(
            Challenge.user_id == session.user_id, Challenge.session_id.is_distinct_from(session.id)
        )
    )


def delete_user_challenges(user_id: UUID, except_id: UUID) -> None:
    db.session.execute(
        delete(Challenge).where(Challenge.user_id == user_id, Challenge.id != except_id)
    )


def delete_expired_challenges() -> None:
    db.session.execute(delete(Challenge).where(Challenge.sent_at < get_now() - CHALLENGE_RETENTION))


def _lock_challenge(challenge_id: UUID) -> Challenge:
    challenge = db.session.get(
        Challenge, challenge_id, with_for_update=True, populate_existing=True
    )
    if challenge is None:
        raise CodeExpiredError(f"Challenge {challenge_id} is unknown")
    return challenge
