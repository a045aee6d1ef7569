from enum import StrEnum
from typing import TypedDict

from marshmallow import fields

from couvert.accounts.models import MemberAccess, MembershipStatus, Role
from couvert.api.schemas.base import (
    EnumField,
    RequestSchema,
    ResponseSchema,
    RetryableRequest,
    RetryableRequestSchema,
)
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
    access = EnumField(MemberAccess)
    status = EnumField(MembershipStatus)
    may_pay_invoices = fields.Boolean()
    invited_at = fields.DateTime()
    is_invitation_expired = fields.Boolean()
    is_current_user = fields.Boolean()
    can_manage = fields.Boolean()


class MemberListSchema(ResponseSchema):
    items = fields.List(fields.Nested(MemberSchema))


class NewInvitation(RetryableRequest):
    email: str
    role: AssignableRole
    access: MemberAccess
    may_pay_invoices: bool


class NewInvitationSchema(RetryableRequestSchema):
    email = EmailAddress(required=True)
    role = EnumField(AssignableRole, required=True)
    access = EnumField(MemberAccess, load_default=MemberAccess.FULL)
    may_pay_invoices = fields.Boolean(load_default=False)


class MemberChange(TypedDict, total=False):
    role: AssignableRole
    access: MemberAccess
    may_pay_invoices: bool


class MemberChangeSchema(RequestSchema):
    role = EnumField(AssignableRole)
    access = EnumField(MemberAccess)
    may_pay_invoices = fields.Boolean()
