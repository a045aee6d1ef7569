from typing import TypedDict
from uuid import UUID

from marshmallow import fields

from couvert.api.schemas.base import RequestSchema, ResponseSchema, Text

MAX_COMMENT_LENGTH = 2000


class NewComment(TypedDict):
    client_id: UUID
    text: str


class NewCommentSchema(RequestSchema):
    client_id = fields.UUID(required=True, metadata={"description": "A retry repeats this id."})
    text = Text(max_length=MAX_COMMENT_LENGTH, required=True)


class CommentSchema(ResponseSchema):
    id = fields.UUID()
    author_id = fields.UUID(allow_none=True)
    author_name = fields.String(allow_none=True)
    text = fields.String()
    created_at = fields.DateTime()
