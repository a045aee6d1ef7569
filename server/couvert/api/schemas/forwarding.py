from typing import TypedDict
from uuid import UUID

from marshmallow import fields

from couvert.api.schemas.base import RequestSchema, Text
from couvert.api.schemas.comments import MAX_COMMENT_LENGTH
from couvert.api.schemas.personal_details import EmailAddress


class EmailForwarding(TypedDict):
    email: str
    message: str | None


class EmailForwardingSchema(RequestSchema):
    email = EmailAddress(required=True)
    message = Text(max_length=MAX_COMMENT_LENGTH, load_default=None)


class MemberForwarding(TypedDict):
    user_id: UUID
    message: str | None


class MemberForwardingSchema(RequestSchema):
    user_id = fields.UUID(required=True)
    message = Text(max_length=MAX_COMMENT_LENGTH, load_default=None)
