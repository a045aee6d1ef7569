"""Revocable sessions, which expire after a period without use."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, or_, select, update

from couvert.auth.devices import get_request_device
from couvert.auth.models import SessionKind, User, UserSession
from couvert.auth.session_events import SessionEvent, emit_session_event
from couvert.auth.users import require_not_suspended
from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.errors import NotFoundError

SESSION_LIFETIMES = {SessionKind.APP: timedelta(days=30), SessionKind.WEB: timedelta(minutes=15)}
# Recording every use of the app would add a write to every read request.
LAST_USE_RESOLUTIONS = {SessionKind.APP: timedelta(minutes=10), SessionKind.WEB: timedelta(0)}


def create_session(
    user: User, kind: SessionKind = SessionKind.APP, client_id: UUID | None = None
) -> UserSession:
    """Create a session for the device of the current request.

    Raises:
        LoginSuspendedError: If the operator has suspended `user`.
    """
    require_not_suspended(user)
    device = get_request_device(kind)
    session = UserSession(
        user=user,
        kind=kind,
        client_id=client_id,
        device_name=device.name,
        browser_name=device.browser_name,
        last_used_at=get_now(),
    )
    db.session.add(session)
    db.session.flush()
    return session


def is_session_live() -> ColumnElement[bool]:
    """Return the SQL condition that selects unexpired sessions."""
    return or_(
        *(
            and_(UserSession.kind == kind, UserSession.last_used_at > get_now() - lifetime)
            for kind, lifetime in SESSION_LIFETIMES.items()
        )
    )


def find_session_by_client_id(user_id: UUID, client_id: UUID) -> UserSession | None:
    sessions = select(UserSession).filter_by(user_id=user_id, client_id=client_id)
    return db.session.scalar(sessions.where(is_session_live()))


def list_other_sessions(session: UserSession) -> Sequence[UserSession]:
    """Return the user's live sessions except `session`, the most recently used first."""
    return db.session.scalars(
        select(UserSession)
        .where(UserSession.user_id == session.user_id, UserSession.id != session.id)
        .where(is_session_live())
        .order_by(UserSession.last_used_at.desc())
    ).all()


def resume_session(session_id: UUID, kind: SessionKind = SessionKind.APP) -> UserSession | None:
    """Return the session, or None if it is revoked or expired. Commits its extended lifetime."""
    session = db.session.scalar(
        select(UserSession).filter_by(id=session_id, kind=kind).where(is_session_live())
    )
    # A suspension does not revoke the session of a concurrent sign-in.
    if session is None or session.user.suspended_at is not None:
        return None
    if get_now() - session.last_used_at > LAST_USE_RESOLUTIONS[kind]:
        # Unlike an ORM flush, a statement tolerates a concurrent revocation of the row.
        db.session.execute(
            update(UserSession).filter_by(id=session_id).values(last_used_at=get_now())
        )
        # Without the commit, the row lock would block the session's other requests.
        db.session.commit()
    return session


def revoke_session(session_id: UUID) -> None:
    _revoke_sessions(UserSession.id == session_id)


def revoke_own_session(user_id: UUID, session_id: UUID) -> None:
    """Revoke `session_id`, or raise `NotFoundError` if it is not a session of `user_id`."""
    if db.session.scalar(select(UserSession.user_id).filter_by(id=session_id)) != user_id:
        raise NotFoundError(f"Session {session_id} not found")
    revoke_session(session_id)


def revoke_other_sessions(session: UserSession) -> None:
    _revoke_sessions(UserSession.user_id == session.user_id, UserSession.id != session.id)


def revoke_user_sessions(user_id: UUID) -> None:
    _revoke_sessions(UserSession.user_id == user_id)


def delete_expired_sessions() -> None:
    db.session.execute(delete(UserSession).where(~is_session_live()))


def _revoke_sessions(*conditions: ColumnElement[bool]) -> None:
    deletion = delete(UserSession).where(*conditions).returning(UserSession.id)
    emit_session_event(SessionEvent.SESSION_REVOKED, db.session.scalars(deletion))
