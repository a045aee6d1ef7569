"""The rate limiter. Its keys are stored in Redis: hash any key that holds personal data."""

from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from couvert.core.config import Settings
from couvert.core.encryption import compute_keyed_hash
from couvert.core.redis_client import REDIS_TIMEOUT_OPTIONS


def hash_client_address() -> str:
    """Return the rate-limit key of the current request's IP address."""
    return compute_keyed_hash("client_address", get_remote_address()).hex()


limiter = Limiter(key_func=hash_client_address)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": f"{settings.redis_key_prefix}:limits",
            **REDIS_TIMEOUT_OPTIONS,
        },
    )
    limiter.init_app(app)
