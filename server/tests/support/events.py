"""Reads the events that the server publishes to Redis for Socket.IO."""

import json
from contextlib import contextmanager

from redis import Redis

from couvert.accounts.events import SOCKET_EVENT_NAME
from couvert.auth.sessions import create_session
from couvert.core.config import get_settings
from couvert.core.database import db
from couvert.core.sockets import get_socket_room

END_MARKER = b"end"


@contextmanager
def capture_socket_messages(session_id):
    """Yield a list that, after the block, holds the Socket.IO messages sent to `session_id`."""
    room = get_socket_room(session_id)
    settings = get_settings()
    channel = f"{settings.redis_key_prefix}:events"
    room_messages = []
    with Redis.from_url(settings.redis_url) as redis, redis.pubsub() as subscription:
        subscription.subscribe(channel)
        messages = (message["data"] for message in subscription.listen())
        next(messages)  # Redis confirms the subscription first.
        yield room_messages
        redis.publish(channel, END_MARKER)
        for message in map(json.loads, iter(messages.__next__, END_MARKER)):
            if room in message["room"]:
                room_messages.append(message)


@contextmanager
def capture_events(user):
    """Yield a list that, after the block, holds the account events sent to a session of `user`."""
    events = []
    with capture_socket_messages(_create_session_id(user)) as messages:
        yield events
    for message in messages:
        if message["event"] == SOCKET_EVENT_NAME:
            events.extend(message["data"])


@contextmanager
def capture_event_names(user):
    """Yield a list that, after the block, names the events sent to a session of `user`."""
    names = []
    with capture_socket_messages(_create_session_id(user)) as messages:
        yield names
    names.extend(message["event"] for message in messages)


def _create_session_id(user):
    session = create_session(user)
    db.session.commit()
    return session.id
