from uuid import UUID

from couvert.api.access import get_current_session, require_user
from couvert.api.blueprint import ApiBlueprint
from couvert.api.responses.sessions import describe_session
from couvert.api.schemas.sessions import DeviceSessionListSchema
from couvert.auth import sessions

blueprint = ApiBlueprint("sessions", __name__)


@blueprint.get("/me/sessions")
@require_user
@blueprint.response(200, DeviceSessionListSchema)
def list_sessions() -> dict[str, object]:
    """List the signed-in devices: this one, then the others by their last use."""
    current = get_current_session()
    listed = [current, *sessions.list_other_sessions(current)]
    return {"items": [describe_session(session, current) for session in listed]}


@blueprint.delete("/me/sessions")
@require_user
@blueprint.response(204)
def revoke_other_sessions() -> None:
    """Sign out every device except this one."""
    sessions.revoke_other_sessions(get_current_session())


@blueprint.delete("/me/sessions/<uuid:session_id>")
@require_user
@blueprint.response(204)
def revoke_session(session_id: UUID) -> None:
    """Sign out one device."""
    sessions.revoke_own_session(get_current_session().user_id, session_id)
