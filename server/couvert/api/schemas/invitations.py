from typing import TypedDict

from marshmallow import fields

from couvert.accounts.models import AccountType, MemberAccess, Role
from couvert.api.schemas.base import (
    EnumField,
    RequestSchema,
    ResponseSchema,
    RetryableRequest,
    RetryableRequestSchema,
    Text,
)
from couvert.api.schemas.personal_details import (
    MAX_NAME_LENGTH,
    SingleLineText,
    validate_new_password,
)
from couvert.core.translations import Language

MAX_TOKEN_LENGTH = 200


class InvitationToken(TypedDict):
    token: str


class InvitationTokenSchema(RequestSchema):
    token = Text(required=True, max_length=MAX_TOKEN_LENGTH)


class InvitationSchema(ResponseSchema):
    account_name = fields.String(attribute="membership.account.name")
    account_type = EnumField(AccountType, attribute="membership.account.type")
    access = EnumField(MemberAccess, attribute="membership.access")
    role = EnumField(Role, attribute="membership.role")
    email = fields.String()
    has_login = fields.Boolean()


class InvitationJoin(RetryableRequest):
    token: str
    name: str
    password: str
    language: Language


class InvitationJoinSchema(InvitationTokenSchema, RetryableRequestSchema):
    name = SingleLineText(required=True, max_length=MAX_NAME_LENGTH)
    password = fields.String(required=True, validate=validate_new_password)
    language = EnumField(Language, required=True)


class JoinedSessionSchema(ResponseSchema):
    token = fields.String()
    user_id = fields.UUID()
    account_id = fields.UUID()
