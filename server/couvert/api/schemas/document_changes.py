"""The requests that change documents."""

from typing import TypedDict
from uuid import UUID

from marshmallow import fields, validate

from couvert.api.schemas.base import EnumField, RequestSchema, ResponseSchema
from couvert.api.schemas.personal_details import SingleLineText
from couvert.documents.models import DocumentStatus
from couvert.extraction.naming import MAX_NAME_LENGTH

validate_document_count = validate.Length(min=1, max=500)
validate_tag_count = validate.Length(max=50)
validate_tax_year = validate.Range(min=1900, max=2100)


class DocumentEdit(TypedDict, total=False):
    title: str
    sender_partner_id: UUID | None


class DocumentEditSchema(RequestSchema):
    title = SingleLineText(max_length=MAX_NAME_LENGTH)
    sender_partner_id = fields.UUID(allow_none=True)


class DocumentChangeInput(TypedDict):
    document_id: UUID
    status: DocumentStatus | None
    add_tag_ids: list[UUID]
    remove_tag_ids: list[UUID]


class DocumentChangeSchema(RequestSchema):
    document_id = fields.UUID(required=True)
    status = EnumField(DocumentStatus, load_default=None)
    add_tag_ids = fields.List(fields.UUID(), load_default=list, validate=validate_tag_count)
    remove_tag_ids = fields.List(fields.UUID(), load_default=list, validate=validate_tag_count)


class DocumentChanges(TypedDict):
    changes: list[DocumentChangeInput]


class DocumentChangesSchema(RequestSchema):
    changes = fields.List(
        fields.Nested(DocumentChangeSchema), required=True, validate=validate_document_count
    )


class UndoChangesSchema(ResponseSchema):
    undo_changes = fields.List(fields.Nested(DocumentChangeSchema))


class DocumentIds(TypedDict):
    document_ids: list[UUID]


class DocumentIdsSchema(RequestSchema):
    document_ids = fields.List(fields.UUID(), required=True, validate=validate_document_count)
