"""Limits on authentication attempts, shared by the API and the web app."""

from limits import parse_many

from couvert.auth.errors import TooManyAttemptsError
from couvert.auth.users import hash_email
from couvert.core.config import get_settings
from couvert.core.rate_limits import limiter

limit_client_attempts = limiter.shared_limit(
    lambda: get_settings().auth_rate_limit_per_client, scope="auth", methods=["POST"]
)


def count_address_attempt(scope: str, email: str) -> None:
    """Count one attempt in `scope` for `email`, whichever client makes it.

    Raises:
        TooManyAttemptsError: If the attempt exceeds `AUTH_RATE_LIMIT_PER_ADDRESS`.
    """
    for limit in parse_many(get_settings().auth_rate_limit_per_address):
        if not limiter.limiter.hit(limit, scope, hash_email(email).hex()):
            raise TooManyAttemptsError(f"{scope} attempts for this address exceed {limit}")
