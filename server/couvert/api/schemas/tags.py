from typing import TypedDict

from marshmallow import fields

from couvert.api.schemas.base import RequestSchema, ResponseSchema
from couvert.api.schemas.personal_details import SingleLineText

MAX_TAG_NAME_LENGTH = 50


class TagName(TypedDict):
    name: str


class TagNameSchema(RequestSchema):
    name = SingleLineText(max_length=MAX_TAG_NAME_LENGTH, required=True)


class TagSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()


class TagWithCountSchema(TagSchema):
    document_count = fields.Integer()


class TagListSchema(ResponseSchema):
    items = fields.List(fields.Nested(TagWithCountSchema))
