"""Reads the account events that the server publishes to Redis for Socket.IO."""

import json
from contextlib import contextmanager

from redis import Redis

from couvert.accounts.events import get_socket_room
from couvert.auth.sessions import create_session
from couvert.core.config import get_settings
from couvert.core.database import db

END_MARKER = b"end"


@contextmanager
def capture_events(user):
    """Yield a list that, after the block, holds the payloads sent to a session of `user`."""
    room = get_socket_room(create_session(user).id)
    db.session.commit()
    settings = get_settings()
    channel = f"{settings.redis_key_prefix}:events"
    events = []
    with Redis.from_url(settings.redis_url) as redis, redis.pubsub() as subscription:
        subscription.subscribe(channel)
        messages = (message["data"] for message in subscription.listen())
        next(messages)  # Redis confirms the subscription first.
        yield events
        redis.publish(channel, END_MARKER)
        for message in map(json.loads, iter(messages.__next__, END_MARKER)):
            if room in message["room"]:
                events.extend(message["data"])
