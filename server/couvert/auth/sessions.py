"""Revocable sessions that last 30 days from their last use."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update

from couvert.auth.models import User, UserSession
from couvert.core.clock import get_now
from couvert.core.database import db

SESSION_LIFETIME = timedelta(days=30)
# Recording every use would add a write to every read request.
LAST_USE_RESOLUTION = timedelta(minutes=10)


def create_session(user: User) -> UserSession:
    session = UserSession(user=user, last_used_at=get_now())
    db.session.add(session)
    db.session.flush()
    return session


def is_session_live() -> ColumnElement[bool]:
    """Return the SQL condition that selects unexpired sessions."""
    return UserSession.last_used_at > get_now() - SESSION_LIFETIME


def resume_session(session_id: UUID) -> UserSession | None:
    """Return the session and extend its lifetime, or None if it is revoked or expired."""
    session = db.session.scalar(
        select(UserSession).where(UserSession.id == session_id, is_session_live())
    )
    if session and get_now() - session.last_used_at > LAST_USE_RESOLUTION:
        # Unlike an ORM flush, a statement tolerates a concurrent revocation of the row.
        db.session.execute(
            update(UserSession).filter_by(id=session_id).values(last_used_at=get_now())
        )
        # Without the commit, the row lock would block the session's other requests.
        db.session.commit()
    return session


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(UserSession).where(UserSession.id == session_id))


def revoke_other_sessions(session: UserSession) -> None:
    db.session.execute(
        delete(UserSession).where(
            UserSession.user_id == session.user_id, UserSession.id != session.id
        )
    )


def delete_expired_sessions() -> None:
    db.session.execute(delete(UserSession).where(~is_session_live()))
