from couvert.auth.models import UserSession


def describe_session(session: UserSession, current_session: UserSession) -> dict[str, object]:
    """Return the values of `DeviceSessionSchema`."""
    return {
        "id": session.id,
        "kind": session.kind,
        "device_name": session.device_name,
        "browser_name": session.browser_name,
        "last_used_at": session.last_used_at,
        "is_current": session.id == current_session.id,
    }
