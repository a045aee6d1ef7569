"""The timeouts of every Redis connection, and publishing that an outage cannot stall."""

from collections.abc import Callable

from flask import current_app, g
from redis import Redis, RedisError

from couvert.core.database import run_after_commit

REDIS_TIMEOUT_OPTIONS = {"socket_connect_timeout": 2, "socket_timeout": 2}


def create_redis_client(redis_url: str) -> Redis:
    return Redis.from_url(redis_url, **REDIS_TIMEOUT_OPTIONS)


def ping_redis() -> None:
    redis: Redis = current_app.extensions["redis"]
    redis.ping()


def publish_after_commit(publish_message: Callable[[], object]) -> None:
    """Call `publish_message` once the transaction commits, provided that Redis answers.

    Celery and Socket.IO each retry a failed message, and Socket.IO does not report the failure.
    A ping does, so a request or task waits for one timeout and drops its remaining messages.
    """

    def publish_if_available() -> None:
        if g.get("is_redis_unavailable"):
            return
        try:
            ping_redis()
        except RedisError:
            g.is_redis_unavailable = True
            raise
        publish_message()

    run_after_commit(publish_if_available)
