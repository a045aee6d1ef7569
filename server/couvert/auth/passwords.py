"""Argon2id password hashing."""

import unicodedata

from passlib.context import CryptContext

from couvert.auth.errors import AuthFieldError, WrongPasswordError
from couvert.auth.models import User
from couvert.auth.rate_limits import clear_password_attempts, count_password_attempt

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 128

# The cost parameters are OWASP's recommendation for Argon2id.
_crypt_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19456, argon2__rounds=2, argon2__parallelism=1
)


def hash_password(password: str) -> str:
    return _crypt_context.hash(_encode_password(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Return whether `password` matches. A `password_hash` of None takes as long and fails."""
    if len(password) > MAX_PASSWORD_LENGTH:
        return False
    return _crypt_context.verify(_encode_password(password), password_hash)


def verify_password_attempt(email: str, password: str, password_hash: str | None) -> bool:
    """Return whether `password` matches, and count a wrong one for `email` and the client.

    Raises:
        TooManyAttemptsError: If the attempt exceeds `AUTH_RATE_LIMIT_PER_ADDRESS`.
    """
    count_password_attempt(email)
    is_valid = verify_password(password, password_hash)
    if is_valid:
        clear_password_attempts(email)
    return is_valid


def require_password(
    user: User,
    password: str,
    field_name: str = "password",
    field_error: AuthFieldError = AuthFieldError.WRONG_PASSWORD,
) -> None:
    """Confirm a sensitive action of the signed-in `user` with their `password`.

    Raises:
        WrongPasswordError: If `password` does not match; it has `field_error` for `field_name`.
    """
    if not verify_password_attempt(user.email, password, user.password_hash):
        raise WrongPasswordError(
            f"{field_name} does not match the user's password", fields={field_name: field_error}
        )


def _encode_password(password: str) -> bytes:
    # Keyboards differ in whether they produce "ü" as one code point or as two.
    return unicodedata.normalize("NFC", password).encode(errors="surrogatepass")
