from typing import TypedDict
from uuid import UUID

from marshmallow import fields

from couvert.api.schemas.base import (
    EnumField,
    Money,
    RequestSchema,
    ResponseSchema,
    RetryableRequest,
    RetryableRequestSchema,
)
from couvert.api.schemas.invoices import InvoiceDetailsInput, InvoiceDetailsSchema
from couvert.swiss_payments.currency import Currency


class TemplateQuery(TypedDict):
    source_invoice_id: UUID | None
    partner_id: UUID | None


class TemplateQuerySchema(RequestSchema):
    source_invoice_id = fields.UUID(load_default=None)
    partner_id = fields.UUID(load_default=None)


class InvoiceTemplateSchema(ResponseSchema):
    values = fields.Dict(
        keys=fields.String(),
        values=fields.String(allow_none=True),
        metadata={"description": "By field name."},
    )


class NewPaymentInput(InvoiceDetailsInput, TemplateQuery, RetryableRequest):
    template_iban: str | None


class NewPaymentSchema(InvoiceDetailsSchema, TemplateQuerySchema, RetryableRequestSchema):
    """sourceInvoiceId or partnerId names the template. It supplies no omitted value."""

    template_iban = fields.String(
        load_default=None, metadata={"description": "The template's IBAN that the form showed."}
    )


class RecentInvoiceSchema(ResponseSchema):
    id = fields.UUID()
    creditor_name = fields.String()
    iban = fields.String()
    amount = Money(allow_none=True)
    currency = EnumField(Currency, allow_none=True)
    status_date = fields.Date()


class RecentInvoiceListSchema(ResponseSchema):
    items = fields.List(fields.Nested(RecentInvoiceSchema))
