from typing import TypedDict

from marshmallow import fields

from couvert.api.schemas.base import RequestSchema, ResponseSchema
from couvert.api.schemas.personal_details import EmailAddress


class PostboxAddressReplacement(TypedDict):
    previous_postbox_email: str


class PostboxAddressReplacementSchema(RequestSchema):
    previous_postbox_email = fields.String(required=True)


class BlockedSenderSchema(ResponseSchema):
    address = fields.String()


class BlockedSenderListSchema(ResponseSchema):
    items = fields.List(fields.Nested(BlockedSenderSchema))


class SenderAddress(TypedDict):
    address: str


class SenderToBlockSchema(RequestSchema):
    address = EmailAddress(required=True)


class SenderToUnblockSchema(RequestSchema):
    # A From header that was blocked from its document need not be a valid address.
    address = fields.String(required=True)
