from datetime import date
from typing import NotRequired, TypedDict
from uuid import UUID

from marshmallow import fields

from couvert.api.schemas.bank_accounts import BankAccountSchema
from couvert.api.schemas.base import EnumField, Money, RequestSchema, ResponseSchema
from couvert.api.schemas.invoices import InvoiceSchema
from couvert.core.errors import CommonFieldError
from couvert.invoices.errors import InvoiceFieldError
from couvert.invoices.models import InvoiceStatus
from couvert.invoices.warnings import WarningKind
from couvert.payments.gateway import PaymentStatus
from couvert.payments.models import SourceType
from couvert.swiss_payments.currency import Currency

FIELD_ERROR_CODES = [code.value for code in (*CommonFieldError, *InvoiceFieldError)]


class PaymentInput(TypedDict):
    client_id: UUID
    invoice_version: int
    source_type: SourceType
    bank_account_id: NotRequired[UUID | None]
    execution_date: date
    confirmed_warnings: NotRequired[list[WarningKind]]


class PaymentRequestSchema(RequestSchema):
    client_id = fields.UUID(required=True, metadata={"description": "The same for a retry."})
    invoice_version = fields.Integer(required=True, strict=True)
    source_type = EnumField(SourceType, required=True)
    bank_account_id = fields.UUID(allow_none=True)
    execution_date = fields.Date(required=True)
    confirmed_warnings = fields.List(EnumField(WarningKind))


class PayerSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()


class PaymentSchema(ResponseSchema):
    id = fields.UUID()
    invoice_id = fields.UUID()
    status = EnumField(PaymentStatus)
    source_type = EnumField(SourceType)
    bank_account = fields.Nested(BankAccountSchema, allow_none=True)
    creditor_name = fields.String()
    iban = fields.String()
    reference = fields.String(allow_none=True)
    amount = Money()
    currency = EnumField(Currency)
    execution_date = fields.Date()
    bank_message = fields.String(allow_none=True)
    confirmed_by = fields.Nested(PayerSchema, allow_none=True)
    created_at = fields.DateTime()
    accepted_at = fields.DateTime(allow_none=True)
    sent_at = fields.DateTime(allow_none=True)
    settled_at = fields.DateTime(allow_none=True)


class EarlierInvoiceSchema(ResponseSchema):
    id = fields.UUID()
    status = EnumField(InvoiceStatus)
    status_date = fields.Date()
    iban = fields.String()
    amount = Money(allow_none=True)
    currency = EnumField(Currency, allow_none=True)


class InvoiceWarningSchema(ResponseSchema):
    kind = EnumField(WarningKind)
    earlier_invoice = fields.Nested(EarlierInvoiceSchema)
    earlier_payment = fields.Nested(PaymentSchema, allow_none=True)


class InvoiceDetailSchema(ResponseSchema):
    invoice = fields.Nested(InvoiceSchema)
    sibling_invoices = fields.List(fields.Nested(InvoiceSchema))
    field_errors = fields.Dict(
        keys=fields.String(),
        values=fields.String(metadata={"enum": FIELD_ERROR_CODES}),
        metadata={"description": "What Pay would refuse, by field name."},
    )
    warnings = fields.List(fields.Nested(InvoiceWarningSchema))
    payment = fields.Nested(PaymentSchema, allow_none=True)
    can_pay = fields.Boolean()
    can_cancel = fields.Boolean()


class BusinessDayQuery(TypedDict):
    day: date


class BusinessDayQuerySchema(RequestSchema):
    day = fields.Date(required=True, data_key="date")


class BusinessDaySchema(ResponseSchema):
    is_business_day = fields.Boolean()
    earlier_business_day = fields.Date(
        allow_none=True,
        metadata={"description": "The business day before a closed day, unless that is past."},
    )
