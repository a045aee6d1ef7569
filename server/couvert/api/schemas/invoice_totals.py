from marshmallow import fields

from couvert.api.schemas.base import EnumField, Money, ResponseSchema
from couvert.swiss_payments.currency import Currency


class CurrencySumSchema(ResponseSchema):
    currency = EnumField(Currency)
    amount = Money()


class InvoiceTotalSchema(ResponseSchema):
    invoice_count = fields.Integer()
    sums = fields.List(fields.Nested(CurrencySumSchema))


class YearTotalSchema(ResponseSchema):
    year = fields.Integer()
    total = fields.Nested(InvoiceTotalSchema)


class PaidYearSchema(YearTotalSchema):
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
    paid_years = fields.List(
        fields.Nested(YearTotalSchema), metadata={"description": "By paid date, the latest first."}
    )
    scheduled = fields.Nested(InvoiceTotalSchema)
    unpaid = fields.Nested(InvoiceTotalSchema)
    receipts = fields.Nested(
        InvoiceTotalSchema,
        metadata={"description": "The documents with an amount and without an invoice."},
    )
    uncounted_slip_count = fields.Integer(
        metadata={"description": "Unpaid slips that are an alternative. No total has them."}
    )
    documentless_count = fields.Integer(
        metadata={"description": "The invoices in the totals that have no document."}
    )
