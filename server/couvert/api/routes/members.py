from uuid import UUID

from couvert.accounts import invitations, members
from couvert.accounts.models import Role
from couvert.accounts.permissions import Permission
from couvert.api.access import get_current_membership, require_membership
from couvert.api.blueprint import ApiBlueprint
from couvert.api.responses.members import describe_member
from couvert.api.schemas.base import RetryableRequest, RetryableRequestSchema
from couvert.api.schemas.members import (
    MemberChange,
    MemberChangeSchema,
    MemberListSchema,
    MemberSchema,
    NewInvitation,
    NewInvitationSchema,
)
from couvert.documents.assignments import unassign_former_members

blueprint = ApiBlueprint("members", __name__)


@blueprint.get("/members")
@require_membership()
@blueprint.response(200, MemberListSchema)
def list_members() -> dict[str, object]:
    """List the members. Owners and admins also get the pending invitations."""
    actor = get_current_membership()
    return {"items": [describe_member(member, actor) for member in members.list_members(actor)]}


@blueprint.post("/members")
@require_membership(Permission.MANAGE_MEMBERS)
@blueprint.arguments(NewInvitationSchema)
@blueprint.response(201, MemberSchema)
def invite_member(body: NewInvitation) -> dict[str, object]:
    """Invite a person by e-mail."""
    actor = get_current_membership()
    member = invitations.invite_member(
        actor,
        body["email"],
        Role(body["role"]),
        body["may_pay_invoices"],
        body["client_id"],
        body["access"],
    )
    return describe_member(member, actor)


@blueprint.patch("/members/<uuid:member_id>")
@require_membership(Permission.MANAGE_MEMBERS)
@blueprint.arguments(MemberChangeSchema)
@blueprint.response(200, MemberSchema)
def update_member(body: MemberChange, member_id: UUID) -> dict[str, object]:
    """Change the role or access of a member or invitation, or whether it may pay invoices."""
    actor = get_current_membership()
    role = Role(body["role"]) if "role" in body else None
    member = members.update_member(
        actor, member_id, role, body.get("may_pay_invoices"), body.get("access")
    )
    return describe_member(member, actor)


@blueprint.delete("/members/<uuid:member_id>")
@require_membership(Permission.MANAGE_MEMBERS)
@blueprint.response(204)
def revoke_member(member_id: UUID) -> None:
    """Revoke a member or an invitation."""
    actor = get_current_membership()
    members.revoke_member(actor, member_id)
    unassign_former_members(actor.account_id)


@blueprint.post("/members/<uuid:member_id>/resend-invitation")
@require_membership(Permission.MANAGE_MEMBERS)
@blueprint.arguments(RetryableRequestSchema)
@blueprint.response(200, MemberSchema)
def resend_invitation(body: RetryableRequest, member_id: UUID) -> dict[str, object]:
    """Send a new invitation link."""
    actor = get_current_membership()
    member = invitations.resend_invitation(actor, member_id, body["client_id"])
    return describe_member(member, actor)
