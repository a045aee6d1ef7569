from typing import TypedDict

from marshmallow import ValidationError, fields, validate, validates_schema

from couvert.api.schemas.base import EnumField, RequestSchema, ResponseSchema
from couvert.extraction.limits import MAX_EXTRACTED_PAGES
from couvert.invoices.models import InvoiceField


def _create_edge_field() -> fields.Float:
    return fields.Float(required=True, validate=validate.Range(min=0, max=1))


class BoxSchema(ResponseSchema):
    """In fractions of the viewer's page, from its top left."""

    left = fields.Float()
    top = fields.Float()
    right = fields.Float()
    bottom = fields.Float()


class FieldOriginSchema(ResponseSchema):
    field = EnumField(InvoiceField)
    page_number = fields.Integer(metadata={"description": "From 1."})
    box = fields.Nested(BoxSchema)


class ExcerptQuery(TypedDict):
    page_number: int
    left: float
    top: float
    right: float
    bottom: float


class ExcerptQuerySchema(RequestSchema):
    page_number = fields.Integer(
        required=True, validate=validate.Range(min=1, max=MAX_EXTRACTED_PAGES)
    )
    left = _create_edge_field()
    top = _create_edge_field()
    right = _create_edge_field()
    bottom = _create_edge_field()

    @validates_schema
    def check_edges(self, query: ExcerptQuery, **_: object) -> None:
        if query["right"] < query["left"] or query["bottom"] < query["top"]:
            raise ValidationError("right and bottom must not be less than left and top.")
