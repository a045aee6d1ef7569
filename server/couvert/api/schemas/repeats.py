from marshmallow import fields

from couvert.api.schemas.base import EnumField, Money, RequestSchema, ResponseSchema
from couvert.api.schemas.invoices import create_detail_field
from couvert.invoices.repeat_models import RepeatInterval
from couvert.swiss_payments.currency import Currency


class RepeatSchema(ResponseSchema):
    id = fields.UUID()
    creditor_name = fields.String(attribute="details.creditorName")
    iban = fields.String(attribute="details.iban")
    reference = fields.String(attribute="details.reference", allow_none=True)
    message = fields.String(attribute="details.message", allow_none=True)
    amount = fields.String(attribute="details.amount")
    currency = fields.String(
        attribute="details.currency", metadata={"enum": list(map(str, Currency))}
    )
    interval = EnumField(RepeatInterval)
    day_of_month = fields.Integer(metadata={"description": "A shorter month uses its last day."})
    next_due_date = fields.Date(metadata={"description": "Of the next invoice to be created."})
    end_date = fields.Date(allow_none=True)


class RepeatListSchema(ResponseSchema):
    items = fields.List(fields.Nested(RepeatSchema))


class RepeatChangeSchema(RequestSchema):
    """An omitted field stays unchanged."""

    interval = EnumField(RepeatInterval)
    next_due_date = fields.Date()
    end_date = fields.Date(allow_none=True)
    amount = Money()
    iban = create_detail_field()
    reference = create_detail_field()
    message = create_detail_field()


class RepeatStartSchema(RepeatChangeSchema):
    """The details default to those of the invoice."""

    interval = EnumField(RepeatInterval, required=True)
    next_due_date = fields.Date(required=True)
