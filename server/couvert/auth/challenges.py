"""The e-mailed code that confirms a registration, a sign-in or a password reset."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from couvert.auth.codes import assign_code, verify_code
from couvert.auth.errors import CodeExpiredError, TooManyAttemptsError
from couvert.auth.mails import queue_code_mail
from couvert.auth.models import Challenge, ChallengePurpose
from couvert.auth.rate_limits import count_address_attempt
from couvert.auth.users import normalize_email
from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.translations import Language

CODE_LIFETIME = timedelta(minutes=10)
RESEND_DELAY = timedelta(seconds=30)
# An expired challenge is kept this long, so that its user can still ask for a new code.
CHALLENGE_RETENTION = timedelta(days=1)


def create_challenge(
    purpose: ChallengePurpose, email: str, language: Language, user_id: UUID | None = None
) -> Challenge:
    """Create a challenge that accepts no code until `send_code` is called."""
    challenge = Challenge(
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


def resend_code(challenge_id: UUID) -> Challenge:
    """Replace the challenge's code with a new one.

    Raises:
        CodeExpiredError: If `challenge_id` is unknown.
        TooManyAttemptsError: If the last code was sent less than `RESEND_DELAY` ago.
    """
    challenge = _lock_challenge(challenge_id)
    if get_now() < challenge.sent_at + RESEND_DELAY:
        raise TooManyAttemptsError(f"A new code needs a delay of {RESEND_DELAY.seconds} s")
    count_address_attempt(challenge.purpose, challenge.email)
    challenge.sent_at = get_now()
    challenge.attempt_count = 0
    if challenge.code_hash is not None:
        send_code(challenge)
    return challenge


def verify_challenge(challenge_id: UUID, code: str, purpose: ChallengePurpose) -> Challenge:
    """Return the locked challenge that `code` confirms. The caller deletes it after use."""
    challenge = _lock_challenge(challenge_id)
    if challenge.purpose != purpose:
        raise CodeExpiredError(f"Challenge {challenge_id} does not have the purpose {purpose}")
    verify_code(challenge, code, CODE_LIFETIME)
    return challenge


def delete_user_challenges(user_id: UUID) -> None:
    db.session.execute(delete(Challenge).where(Challenge.user_id == user_id))


def delete_expired_challenges() -> None:
    db.session.execute(delete(Challenge).where(Challenge.sent_at < get_now() - CHALLENGE_RETENTION))


def _lock_challenge(challenge_id: UUID) -> Challenge:
    challenge = db.session.get(
        Challenge, challenge_id, with_for_update=True, populate_existing=True
    )
    if challenge is None:
        raise CodeExpiredError(f"Challenge {challenge_id} is unknown or already confirmed")
    return challenge
