"""The invitee's side of an invitation. The token is in the body, which access logs omit."""

from couvert.accounts import invitations
from couvert.api.access import create_session_token, get_current_user, require_user
from couvert.api.blueprint import ApiBlueprint
from couvert.api.responses.accounts import describe_account
from couvert.api.schemas.accounts import AccountSchema
from couvert.api.schemas.invitations import (
    InvitationJoin,
    InvitationJoinSchema,
    InvitationSchema,
    InvitationToken,
    InvitationTokenSchema,
    JoinedSessionSchema,
)
from couvert.auth.rate_limits import limit_client_attempts

blueprint = ApiBlueprint("invitations", __name__)


@blueprint.post("/invitations/preview")
@limit_client_attempts
@blueprint.arguments(InvitationTokenSchema)
@blueprint.response(200, InvitationSchema)
def preview_invitation(body: InvitationToken) -> invitations.Invitation:
    """Get the business and the role of an invitation."""
    return invitations.get_invitation(body["token"])


@blueprint.post("/invitations/join")
@limit_client_attempts
@blueprint.arguments(InvitationJoinSchema)
@blueprint.response(201, JoinedSessionSchema)
def join_with_new_login(body: InvitationJoin) -> dict[str, object]:
    """Accept an invitation by creating a login, and sign in."""
    session, membership = invitations.join_with_new_login(**body)
    return {
        "token": create_session_token(session),
        "user_id": session.user_id,
        "account_id": membership.account_id,
    }


@blueprint.post("/invitations/accept")
@require_user
@blueprint.arguments(InvitationTokenSchema)
@blueprint.response(200, AccountSchema)
def accept_invitation(body: InvitationToken) -> dict[str, object]:
    """Accept an invitation with the current login."""
    return describe_account(invitations.accept_invitation(body["token"], get_current_user()))
