from enum import StrEnum
from typing import TypedDict

from marshmallow import fields

from couvert.accounts.invitations import is_invitation_expired
from couvert.accounts.members import can_manage_member
from couvert.accounts.models import Membership, MembershipStatus, Role
from couvert.api.schemas.base import EnumField, RequestSchema, ResponseSchema
from couvert.api.schemas.personal_details import EmailAddress


class AssignableRole(StrEnum):
    ADMIN = Role.ADMIN
    MEMBER = Role.MEMBER


class MemberSchema(ResponseSchema):
    id = fields.UUID()
    user_id = fields.UUID(allow_none=True)
    name = fields.String(allow_none=True)
    email = fields.String()
    role = EnumField(Role)
    status = EnumField(MembershipStatus)
    may_pay_invoices = fields.Boolean()
    invited_at = fields.DateTime()
    is_invitation_expired = fields.Boolean()
    is_current_user = fields.Boolean()
    can_manage = fields.Boolean()


class MemberListSchema(ResponseSchema):
    items = fields.List(fields.Nested(MemberSchema))


class NewInvitation(TypedDict):
    email: str
    role: AssignableRole
    may_pay_invoices: bool


class NewInvitationSchema(RequestSchema):
    email = EmailAddress(required=True)
    role = EnumField(AssignableRole, required=True)
    may_pay_invoices = fields.Boolean(load_default=True)


class MemberChange(TypedDict, total=False):
    role: AssignableRole
    may_pay_invoices: bool


class MemberChangeSchema(RequestSchema):
    role = EnumField(AssignableRole)
    may_pay_invoices = fields.Boolean()


def describe_member(member: Membership, viewer: Membership) -> dict[str, object]:
    """Return the values of `MemberSchema`: `member` as the holder of `viewer` sees it."""
    return {
        "id": member.id,
        "user_id": member.user_id,
        "name": member.user.name if member.user else None,
        "email": member.user.email if member.user else member.invited_email,
        "role": member.role,
        "status": member.status,
        "may_pay_invoices": member.may_pay_invoices,
        "invited_at": member.invited_at,
        "is_invitation_expired": is_invitation_expired(member),
        "is_current_user": member.id == viewer.id,
        "can_manage": can_manage_member(viewer, member),
    }
