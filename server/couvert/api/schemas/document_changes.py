"""The requests that change documents."""

from datetime import date
from typing import TypedDict
from uuid import UUID

from marshmallow import fields, validate

from couvert.api.schemas.base import EnumField, RequestSchema, ResponseSchema
from couvert.api.schemas.personal_details import SingleLineText
from couvert.documents.detail_edits import DetailEdits
from couvert.documents.models import DocumentStatus
from couvert.extraction.naming import MAX_NAME_LENGTH
from couvert.extraction.results import DocumentCategory

MIN_TAX_YEAR = 1900
MAX_TAX_YEAR = 2100

validate_document_count = validate.Length(min=1, max=500)
validate_tag_count = validate.Length(max=50)
validate_tax_year = validate.Range(min=MIN_TAX_YEAR, max=MAX_TAX_YEAR)
validate_detail_date = validate.Range(min=date(MIN_TAX_YEAR, 1, 1), max=date(MAX_TAX_YEAR, 12, 31))


class DocumentEdit(DetailEdits, total=False):
    title: str
    sender_partner_id: UUID | None


class DocumentEditSchema(RequestSchema):
    title = SingleLineText(max_length=MAX_NAME_LENGTH)
    sender_partner_id = fields.UUID(allow_none=True)
    sender_name = SingleLineText(max_length=MAX_NAME_LENGTH, allow_none=True)
    document_date = fields.Date(allow_none=True, validate=validate_detail_date)
    category = EnumField(
        DocumentCategory,
        allow_none=True,
        validate=validate.NoneOf([DocumentCategory.INVOICE]),
        metadata={"description": "Not `invoice`, which a document is while it has an invoice."},
    )
    tax_year = fields.Integer(allow_none=True, validate=validate_tax_year)
    deadline = fields.Date(allow_none=True, validate=validate_detail_date)


class DocumentChangeInput(TypedDict):
    document_id: UUID
    status: DocumentStatus | None
    add_tag_ids: list[UUID]
    remove_tag_ids: list[UUID]
    tax_year: int | None
    clears_tax_year: bool


class DocumentChangeSchema(RequestSchema):
    document_id = fields.UUID(required=True)
    status = EnumField(DocumentStatus, load_default=None)
    add_tag_ids = fields.List(fields.UUID(), load_default=list, validate=validate_tag_count)
    remove_tag_ids = fields.List(fields.UUID(), load_default=list, validate=validate_tag_count)
    tax_year = fields.Integer(load_default=None, validate=validate_tax_year)
    clears_tax_year = fields.Boolean(load_default=False)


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
