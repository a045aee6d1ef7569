"""The Socket.IO instance. Every process emits through Redis."""

from collections.abc import Iterable
from uuid import UUID

from flask import Flask
from flask_socketio import SocketIO
from socketio import RedisManager

from couvert.core.config import Settings
from couvert.core.redis_client import REDIS_TIMEOUT_OPTIONS

socketio = SocketIO()


def init_sockets(app: Flask, settings: Settings) -> None:
    socketio.init_app(  # type: ignore[call-arg]  # The stubs omit Engine.IO's `transports`.
        app,
        async_mode=settings.socket_async_mode,
        client_manager=RedisManager(
            settings.redis_url,
            channel=f"{settings.redis_key_prefix}:events",
            redis_options=REDIS_TIMEOUT_OPTIONS,
        ),
        # Without long polling, the proxy needs no sticky sessions.
        transports=["websocket"],
        # A socket authenticates with the bearer token, never a cookie, so its origin is irrelevant.
        cors_allowed_origins="*",
    )


def get_socket_room(session_id: UUID) -> str:
    """Return the room of one session of one user."""
    return f"session:{session_id}"


def emit_to_sessions(session_ids: Iterable[UUID], event_name: str, *payload: object) -> None:
    rooms = [get_socket_room(session_id) for session_id in session_ids]
    # Flask-SocketIO treats an empty list of rooms as a broadcast.
    if rooms:
        socketio.emit(event_name, *payload, to=rooms)  # type: ignore[arg-type]  # The stubs omit lists.
