"""Socket.IO events about a user's login. They have no payload."""

from collections.abc import Iterable
from enum import StrEnum
from functools import partial
from uuid import UUID

from sqlalchemy import select

from couvert.auth.models import UserSession
from couvert.core.database import db
from couvert.core.redis_client import publish_after_commit
from couvert.core.sockets import emit_to_sessions


class SessionEvent(StrEnum):
    SESSION_REVOKED = "session_revoked"
    PROFILE_CHANGED = "profile_changed"


def emit_session_event(event: SessionEvent, session_ids: Iterable[UUID]) -> None:
    """Send `event` to the sockets of `session_ids` once the transaction has committed."""
    publish_after_commit(partial(emit_to_sessions, list(session_ids), event.value))


def emit_profile_changed(user_id: UUID) -> None:
    session_ids = db.session.scalars(select(UserSession.id).filter_by(user_id=user_id))
    emit_session_event(SessionEvent.PROFILE_CHANGED, session_ids)
