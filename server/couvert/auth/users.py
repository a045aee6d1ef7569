"""Creating users and finding them by e-mail address."""

import unicodedata

from email_validator import EmailNotValidError, validate_email
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from couvert.auth.errors import EmailTakenError, LoginSuspendedError
from couvert.auth.models import User
from couvert.core.clock import get_now
from couvert.core.config import get_settings
from couvert.core.database import db
from couvert.core.encryption import compute_keyed_hash
from couvert.core.translations import Language


def normalize_email(email: str) -> str:
    return unicodedata.normalize("NFC", email).strip().lower()


def is_email_valid(email: str) -> bool:
    try:
        validate_email(email, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError:
        return False
    return True


def hash_email(email: str) -> bytes:
    """Return the lookup key of `email`, which ignores letter case and outer whitespace."""
    return compute_keyed_hash("email", normalize_email(email))


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email_hash == hash_email(email)))


def create_user(email: str, name: str, password_hash: str, language: Language) -> User:
    """Create a user without an account, and record their acceptance of the current terms.

    Raises:
        EmailTakenError: If `email` is registered. Call this only for a caller who has proved
            that they receive mail at `email`, since the error reveals the registration.
    """
    user = db.session.scalar(
        insert(User)
        .values(
            email=normalize_email(email),
            email_hash=hash_email(email),
            name=name,
            password_hash=password_hash,
            language=language,
            terms_accepted_at=get_now(),
            terms_version=get_settings().terms_version,
        )
        .on_conflict_do_nothing()
        .returning(User)
    )
    if user is None:
        raise EmailTakenError("email is already registered")
    return user


def require_not_suspended(user: User) -> None:
    """Raise `LoginSuspendedError`. Call this only after the caller has proved a credential."""
    if user.suspended_at is not None:
        raise LoginSuspendedError(f"User {user.id} is suspended")


def lock_user(user: User) -> None:
    """Reload and lock `user`. A transaction that also locks an account locks the user first."""
    db.session.flush()
    db.session.refresh(user, with_for_update={"key_share": True})
