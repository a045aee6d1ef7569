from uuid import UUID

from marshmallow import fields

from couvert.api.schemas.base import ResponseSchema, RetryableRequest, RetryableRequestSchema, Text
from couvert.api.schemas.comments import MAX_COMMENT_LENGTH
from couvert.api.schemas.personal_details import EmailAddress


class EmailForwarding(RetryableRequest):
    email: str
    message: str | None


class EmailForwardingSchema(RetryableRequestSchema):
    email = EmailAddress(required=True)
    message = Text(max_length=MAX_COMMENT_LENGTH, load_default=None)


class MemberForwarding(RetryableRequest):
    user_id: UUID
    message: str | None


class MemberForwardingSchema(RetryableRequestSchema):
    user_id = fields.UUID(required=True)
    message = Text(max_length=MAX_COMMENT_LENGTH, load_default=None)


class RecipientListSchema(ResponseSchema):
    items = fields.List(fields.String())
