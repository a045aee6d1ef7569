from marshmallow import fields

from couvert.api.schemas.base import EnumField, Money, RequestSchema, ResponseSchema
from couvert.invoices.repeat_models import RepeatInterval
from couvert.swiss_payments.currency import Currency


class RepeatSchema(ResponseSchema):
    id = fields.UUID()
    creditor_name = fields.String(attribute="details.creditorName")
    iban = fields.String(attribute="details.iban")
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


class RepeatStartSchema(RepeatChangeSchema):
    """The amount defaults to that of the invoice."""

    interval = EnumField(RepeatInterval, required=True)
    next_due_date = fields.Date(required=True)
