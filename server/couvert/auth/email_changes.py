"""Moves a login to another e-mail address, which confirms the change with a code."""

from uuid import UUID

from sqlalchemy.exc import IntegrityError

from couvert.auth.challenges import (
    create_challenge,
    delete_user_challenges,
    find_challenge,
    send_code,
    verify_challenge,
)
from couvert.auth.errors import AuthFieldError, CodeExpiredError, EmailTakenError
from couvert.auth.mails import queue_address_in_use_mail, queue_email_changed_mail
from couvert.auth.models import Challenge, ChallengePurpose, User
from couvert.auth.passwords import require_password
from couvert.auth.session_events import emit_profile_changed
from couvert.auth.users import find_user_by_email, hash_email, lock_user, normalize_email
from couvert.core.database import db
from couvert.core.errors import InvalidInputError

PURPOSE = ChallengePurpose.EMAIL_CHANGE


def start_email_change(user: User, email: str, password: str, client_id: UUID) -> Challenge:
    """Check `password`, and send the code that confirms `email`.

    Raises:
        InvalidInputError: If `email` is the current address of `user`.
    """
    require_password(user, password)
    if normalize_email(email) == user.email:
        raise InvalidInputError(
            "email is the user's current address", fields={"email": AuthFieldError.EMAIL_UNCHANGED}
        )
    return send_email_change_code(user, email, client_id)


def send_email_change_code(user: User, email: str, client_id: UUID) -> Challenge:
    """Send a code to `email`, or a notice if it has another login. The result is the same."""
    challenge = find_challenge(client_id, PURPOSE, email)
    if challenge is not None and challenge.user_id == user.id:
        return challenge
    challenge = create_challenge(client_id, PURPOSE, email, user.language, user.id)
    holder = find_user_by_email(email)
    if holder is None or holder.id == user.id:
        send_code(challenge)
    else:
        queue_address_in_use_mail(holder)
    return challenge


def apply_email_change(user: User, challenge_id: UUID, code: str, client_id: UUID) -> None:
    """Give `user` the address that `code` confirms. A wrong code commits its attempt.

    Raises:
        CodeExpiredError: If `challenge_id` belongs to another user.
        EmailTakenError: If the address was registered after the code was sent.
    """
    lock_user(user)
    challenge = verify_challenge(challenge_id, code, PURPOSE, client_id)
    if challenge.user_id != user.id:
        raise CodeExpiredError(f"Challenge {challenge_id} belongs to another user")
    if challenge.email == user.email:
        return
    queue_email_changed_mail(user)
    user.email, user.email_hash = challenge.email, hash_email(challenge.email)
    try:
        db.session.flush()
    except IntegrityError:
        raise EmailTakenError("email is already registered") from None
    # This ends the sign-ins and resets whose codes go to the previous address.
    delete_user_challenges(user.id, except_id=challenge.id)
    emit_profile_changed(user.id)
