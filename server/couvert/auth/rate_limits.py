"""Limits on authentication attempts, shared by the API and the web app.

A client is the IPv4 address or IPv6 /64 network of the current request. No single client can
exhaust a limit that all clients share, and wrong passwords count against no shared limit.
"""

from limits import RateLimitItem, RateLimitItemPerDay, parse_many

from couvert.auth.errors import TooManyAttemptsError
from couvert.auth.models import ChallengePurpose
from couvert.auth.users import hash_email
from couvert.core.config import get_settings
from couvert.core.rate_limits import hash_client_address, limiter

CODE_MAIL_LIMIT = RateLimitItemPerDay(200)
RESET_CODE_LIMIT = RateLimitItemPerDay(20)
RESET_CODE_LIMIT_PER_CLIENT = RateLimitItemPerDay(10)

limit_client_attempts = limiter.shared_limit(
    lambda: get_settings().auth_rate_limit_per_client, scope="auth", methods=["POST"]
)


def count_password_attempt(email: str) -> None:
    """Count an attempt before its password is checked, so that concurrent ones share the limit."""
    for limit in _list_address_limits():
        _count_attempt(limit, "password", email, hash_client_address())


def clear_password_attempts(email: str) -> None:
    for limit in _list_address_limits():
        limiter.limiter.clear(limit, "password", hash_email(email).hex(), hash_client_address())


def count_code_mail(purpose: ChallengePurpose, email: str) -> None:
    for limit in _list_address_limits():
        _count_attempt(limit, purpose, email, hash_client_address())
    _count_attempt(CODE_MAIL_LIMIT, purpose, email)


def count_reset_code_attempt(email: str) -> None:
    """Count an entered reset code. Unlike a sign-in code, it is the only credential."""
    _count_attempt(RESET_CODE_LIMIT_PER_CLIENT, "reset_code", email, hash_client_address())
    _count_attempt(RESET_CODE_LIMIT, "reset_code", email)


def _list_address_limits() -> list[RateLimitItem]:
    return parse_many(get_settings().auth_rate_limit_per_address)


def _count_attempt(limit: RateLimitItem, scope: str, email: str, *keys: str) -> None:
    if not limiter.limiter.hit(limit, scope, hash_email(email).hex(), *keys):
        raise TooManyAttemptsError(f"{scope} attempts for this address exceed {limit}")
