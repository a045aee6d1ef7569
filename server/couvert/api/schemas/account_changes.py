from typing import TypedDict
from uuid import UUID

from marshmallow import fields

from couvert.api.schemas.base import RequestSchema
from couvert.api.schemas.personal_details import (
    MAX_NAME_LENGTH,
    PostalAddressSchema,
    SingleLineText,
)
from couvert.api.schemas.profile import PasswordConfirmation, PasswordConfirmationSchema
from couvert.auth.postal_address import PostalAddress


class BusinessChange(TypedDict, total=False):
    name: str
    address: PostalAddress


class BusinessChangeSchema(RequestSchema):
    name = SingleLineText(max_length=MAX_NAME_LENGTH)
    address = fields.Nested(PostalAddressSchema)


class Handover(PasswordConfirmation):
    member_id: UUID


class HandoverSchema(PasswordConfirmationSchema):
    member_id = fields.UUID(required=True)
