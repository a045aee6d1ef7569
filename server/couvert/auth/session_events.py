"""Socket.IO events about a user's login. They have no payload."""

from collections.abc import Iterable
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select

from couvert.auth.models import UserSession
from couvert.core.database import db
from couvert.core.redis_client import publish_after_commit
from couvert.core.sockets import get_socket_room, socketio


class SessionEvent(StrEnum):
    SESSION_REVOKED = "session_revoked"
    PROFILE_CHANGED = "profile_changed"


def emit_session_event(event: SessionEvent, session_ids: Iterable[UUID]) -> None:
    """Send `event` to the sockets of `session_ids` once the transaction has committed."""
    rooms = [get_socket_room(session_id) for session_id in session_ids]
    # Flask-SocketIO treats an empty list of rooms as a broadcast.
    if rooms:
        publish_after_commit(lambda: socketio.emit(event.value, to=rooms))  # type: ignore[arg-type]  # The stubs omit lists.


def emit_profile_changed(user_id: UUID) -> None:
    session_ids = db.session.scalars(select(UserSession.id).filter_by(user_id=user_id))
    emit_session_event(SessionEvent.PROFILE_CHANGED, session_ids)
