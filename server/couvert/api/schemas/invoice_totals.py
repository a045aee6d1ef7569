from marshmallow import fields

from couvert.api.schemas.base import EnumField, Money, ResponseSchema
from couvert.swiss_payments.currency import Currency


class CurrencySumSchema(ResponseSchema):
    currency = EnumField(Currency)
    amount = Money()


class InvoiceTotalSchema(ResponseSchema):
    invoice_count = fields.Integer()
    sums = fields.List(fields.Nested(CurrencySumSchema))


class PaidYearSchema(ResponseSchema):
    year = fields.Integer()
    total = fields.Nested(InvoiceTotalSchema)
    months = fields.List(
        fields.Nested(InvoiceTotalSchema), metadata={"description": "January to December."}
    )


class InvoiceTotalsSchema(ResponseSchema):
    scheduled = fields.Nested(InvoiceTotalSchema)
    paid_years = fields.List(
        fields.Nested(PaidYearSchema), metadata={"description": "The latest year first."}
    )


class MatchTotalsSchema(ResponseSchema):
    paid = fields.Nested(InvoiceTotalSchema)
    scheduled = fields.Nested(InvoiceTotalSchema)
    unpaid = fields.Nested(InvoiceTotalSchema)
    receipts = fields.Nested(
        InvoiceTotalSchema,
        metadata={"description": "The documents with an amount and without an invoice."},
    )
    uncounted_slip_count = fields.Integer(
        metadata={"description": "Unpaid slips that can be alternatives. No total has them."}
    )
    documentless_count = fields.Integer(
        metadata={"description": "The invoices in the totals that have no document."}
    )
