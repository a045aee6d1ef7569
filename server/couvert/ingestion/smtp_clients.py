"""The limits on each SMTP client: its open connections, and its messages to one recipient."""

import logging
from collections.abc import Callable

import limits
from redis import RedisError

from couvert.core.config import get_settings
from couvert.core.encryption import compute_keyed_hash
from couvert.core.rate_limits import limiter

logger = logging.getLogger(__name__)

MAX_CONNECTION_COUNT = 200
MAX_CONNECTION_COUNT_PER_CLIENT = 20


class ConnectionRegistry:
    """The open connections of one listener. Only its event loop uses it."""

    def __init__(self) -> None:
        self._client_keys: dict[object, str] = {}

    def has_capacity(self, client_key: str) -> bool:
        client_keys = list(self._client_keys.values())
        return (
            len(client_keys) < MAX_CONNECTION_COUNT
            and client_keys.count(client_key) < MAX_CONNECTION_COUNT_PER_CLIENT
        )

    def add_connection(self, connection: object, client_key: str) -> None:
        self._client_keys[connection] = client_key

    def remove_connection(self, connection: object) -> None:
        del self._client_keys[connection]


def is_within_rate_limit(client_key: str, recipient: str) -> bool:
    """Return whether `client_key` may send another message to `recipient`."""
    return _apply_rate_limits(limiter.limiter.test, client_key, recipient)


def count_message(client_key: str, recipient: str) -> None:
    _apply_rate_limits(limiter.limiter.hit, client_key, recipient)


def _apply_rate_limits(
    operation: Callable[[limits.RateLimitItem, str], bool], client_key: str, recipient: str
) -> bool:
    key = compute_keyed_hash("smtp_client", client_key, recipient).hex()
    rate_limits = limits.parse_many(get_settings().smtp_rate_limit)
    try:
        return all(operation(rate_limit, key) for rate_limit in rate_limits)
    except RedisError:
        # Storing a message needs only PostgreSQL, so mail still arrives while Redis is down.
        logger.exception("The SMTP rate limit was not applied")
        return True
