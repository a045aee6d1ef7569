from typing import TypedDict

from marshmallow import fields, validate

from couvert.api.schemas.base import RequestSchema, RetryableRequest, RetryableRequestSchema
from couvert.extraction.limits import MAX_EXTRACTED_PAGES

MAX_DOCUMENT_PASSWORD_LENGTH = 200

validate_page_count = validate.Length(max=MAX_EXTRACTED_PAGES)


class PageEdit(RetryableRequest):
    rendition_version: int
    rotations: list[int]
    split_after_pages: list[int]


class PageEditSchema(RetryableRequestSchema):
    rendition_version = fields.Integer(
        required=True, metadata={"description": "That of the pages that the user saw."}
    )
    rotations = fields.List(
        fields.Integer(validate=validate.OneOf([0, 90, 180, 270])),
        required=True,
        validate=validate_page_count,
        metadata={"description": "The clockwise degrees for each page of the viewer PDF."},
    )
    split_after_pages = fields.List(
        fields.Integer(),
        load_default=list,
        validate=validate_page_count,
        metadata={"description": "Page numbers, from 1."},
    )


class DocumentPassword(TypedDict):
    password: str


class DocumentPasswordSchema(RequestSchema):
    password = fields.String(
        required=True,
        validate=[
            validate.Length(min=1, max=MAX_DOCUMENT_PASSWORD_LENGTH),
            # qpdf takes UTF-8, which cannot encode an unpaired surrogate.
            validate.Predicate("isprintable"),
        ],
    )
