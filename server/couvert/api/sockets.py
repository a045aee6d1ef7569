"""Authenticates Socket.IO connections. Clients only listen; see `couvert.accounts.events`."""

from flask_socketio import (  # type: ignore[attr-defined]  # The stubs omit the error class.
    ConnectionRefusedError,
    join_room,
)

from couvert.api.access import find_session_by_token
from couvert.core.errors import ForbiddenError, UnauthenticatedError
from couvert.core.http import is_transport_allowed
from couvert.core.sockets import get_socket_room, socketio


def register_socket_handlers() -> None:
    socketio.on_event("connect", authenticate_socket)


def authenticate_socket(auth: object = None) -> None:
    """Accept a connection whose `auth` is `{"token": <session token>}`."""
    if not is_transport_allowed():
        raise ConnectionRefusedError(ForbiddenError.code)
    token = auth.get("token") if isinstance(auth, dict) else None
    session = find_session_by_token(token) if isinstance(token, str) else None
    if session is None:
        raise ConnectionRefusedError(UnauthenticatedError.code)
    join_room(get_socket_room(session.id))
