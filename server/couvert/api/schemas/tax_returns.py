from marshmallow import fields

from couvert.api.schemas.base import ResponseSchema
from couvert.api.schemas.documents import DocumentSummarySchema


class TaxYearSummarySchema(ResponseSchema):
    year = fields.Integer()
    document_count = fields.Integer()
    missing_count = fields.Integer()


class TaxYearListSchema(ResponseSchema):
    current_year = fields.Integer(metadata={"description": "The latest year that has ended."})
    items = fields.List(fields.Nested(TaxYearSummarySchema))


class MissingCertificateSchema(ResponseSchema):
    document_id = fields.UUID(metadata={"description": "The certificate of the year before."})
    sender_name = fields.String()
    last_date = fields.Date()
    received_count = fields.Integer(metadata={"description": "The sender's certificates so far."})
    expected_count = fields.Integer(metadata={"description": "Those of the year before."})
    is_dismissed = fields.Boolean()


class TaxReturnSchema(ResponseSchema):
    documents = fields.List(fields.Nested(DocumentSummarySchema))
    missing_certificates = fields.List(fields.Nested(MissingCertificateSchema))
