from datetime import date
from typing import NotRequired, TypedDict
from uuid import UUID

from marshmallow import fields

from couvert.api.schemas.bank_accounts import BankAccountSchema
from couvert.api.schemas.base import EnumField, Money, RequestSchema, ResponseSchema
from couvert.api.schemas.bills import BillSchema
from couvert.api.schemas.invoices import InvoiceSchema
from couvert.api.schemas.page_excerpts import FieldOriginSchema
from couvert.api.schemas.payment_files import PaymentFileSchema
from couvert.api.schemas.repeats import RepeatSchema
from couvert.core.errors import CommonFieldError
from couvert.invoices.errors import InvoiceFieldError
from couvert.invoices.models import InvoiceField, InvoiceStatus
from couvert.invoices.repeat_models import RepeatInterval
from couvert.invoices.warnings import WarningKind
from couvert.payments.ebanking.errors import QrBillError
from couvert.payments.errors import PaymentFieldError
from couvert.payments.gateway import PaymentNotice, PaymentStatus
from couvert.payments.models import SourceType
from couvert.swiss_payments.currency import Currency

FIELD_ERROR_CODES = [code.value for code in (*CommonFieldError, *InvoiceFieldError)]


def _create_address_field(key: str) -> fields.String:
    return fields.String(attribute=f"creditor_address.{key}", allow_none=True)


class PaymentInput(TypedDict):
    client_id: UUID
    invoice_version: int
    source_type: SourceType
    bank_account_id: NotRequired[UUID | None]
    execution_date: date
    confirmed_warnings: NotRequired[list[WarningKind]]
    duplicate_invoice_id: NotRequired[UUID]


class PaymentRequestSchema(RequestSchema):
    client_id = fields.UUID(required=True, metadata={"description": "The same for a retry."})
    invoice_version = fields.Integer(required=True, strict=True)
    source_type = EnumField(SourceType, required=True)
    bank_account_id = fields.UUID(allow_none=True)
    execution_date = fields.Date(required=True)
    confirmed_warnings = fields.List(EnumField(WarningKind))
    duplicate_invoice_id = fields.UUID(
        metadata={"description": "The earlier invoice of the confirmed duplicate warning."}
    )


class Settlement(TypedDict):
    paid_date: date | None


class SettlementSchema(RequestSchema):
    paid_date = fields.Date(
        required=True, allow_none=True, metadata={"description": "Null if the bank will never pay."}
    )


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
    creditor_street = _create_address_field("street")
    creditor_building_number = _create_address_field("building_number")
    creditor_postal_code = _create_address_field("postal_code")
    creditor_town = _create_address_field("town")
    creditor_country = _create_address_field("country")
    iban = fields.String()
    reference = fields.String(allow_none=True)
    message = fields.String(allow_none=True)
    amount = Money()
    currency = EnumField(Currency)
    execution_date = fields.Date()
    notice = EnumField(PaymentNotice, allow_none=True)
    is_overdue = fields.Boolean()
    is_settled_manually = fields.Boolean()
    bank_message = fields.String(allow_none=True)
    confirmed_by = fields.Nested(PayerSchema, allow_none=True)
    created_at = fields.DateTime()
    accepted_at = fields.DateTime(allow_none=True)
    sent_at = fields.DateTime(allow_none=True)
    settled_at = fields.DateTime(allow_none=True)


class EarlierInvoiceSchema(ResponseSchema):
    id = fields.UUID()
    status = EnumField(InvoiceStatus, metadata={"description": "If unpaid, it was exported."})
    status_date = fields.Date(attribute="payment_date")
    is_dismissed = fields.Boolean()
    repeat_interval = EnumField(RepeatInterval, allow_none=True)
    creditor_name = fields.String(allow_none=True)
    iban = fields.String()
    reference = fields.String(allow_none=True)
    amount = Money(allow_none=True)
    currency = EnumField(Currency, allow_none=True)


class WarningMailSchema(ResponseSchema):
    from_address = fields.String(attribute="mail_from_address", allow_none=True)
    is_from_verified = fields.Boolean(attribute="is_mail_from_verified")
    received_at = fields.DateTime()


class WarningChangeSchema(ResponseSchema):
    field = EnumField(
        InvoiceField,
        allow_none=True,
        metadata={"description": "Null if only the author and time of the edit are known."},
    )
    previous_value = fields.String(allow_none=True)
    new_value = fields.String(allow_none=True)
    author_name = fields.String(allow_none=True)
    changed_at = fields.DateTime()


class InvoiceWarningSchema(ResponseSchema):
    kind = EnumField(WarningKind)
    earlier_invoice = fields.Nested(EarlierInvoiceSchema, allow_none=True)
    earlier_payment = fields.Nested(PaymentSchema, allow_none=True, dump_default=None)
    mail = fields.Nested(WarningMailSchema, attribute="mailed_document", allow_none=True)
    changes = fields.List(fields.Nested(WarningChangeSchema))
    is_cause_hidden = fields.Boolean(
        metadata={"description": "Whether the cause is mail that the member may not see."}
    )


class InvoiceDetailSchema(ResponseSchema):
    invoice = fields.Nested(InvoiceSchema)
    bill = fields.Nested(BillSchema, attribute="invoice", dump_only=True)
    origins_to_check = fields.List(fields.Nested(FieldOriginSchema))
    sibling_invoices = fields.List(fields.Nested(InvoiceSchema))
    field_errors = fields.Dict(
        keys=fields.String(),
        values=fields.String(metadata={"enum": FIELD_ERROR_CODES}),
        metadata={"description": "What Pay would refuse, by field name."},
    )
    warnings = fields.List(fields.Nested(InvoiceWarningSchema))
    payment = fields.Nested(PaymentSchema, allow_none=True)
    cancelled_payment = fields.Nested(PaymentSchema, allow_none=True)
    latest_execution_date = fields.Date()
    transaction_account_error = EnumField(PaymentFieldError, allow_none=True)
    qr_bill_error = EnumField(QrBillError, allow_none=True)
    payment_file = fields.Nested(
        PaymentFileSchema,
        allow_none=True,
        metadata={"description": "The last export, while none of its invoices has changed."},
    )
    can_pay = fields.Boolean()
    can_cancel = fields.Boolean()
    can_settle = fields.Boolean()
    can_check = fields.Boolean()
    can_archive_document = fields.Boolean()
    can_mark_paid = fields.Boolean()
    can_mark_unpaid = fields.Boolean()
    can_dismiss = fields.Boolean()
    can_pay_again = fields.Boolean()
    can_repeat = fields.Boolean()
    repeat = fields.Nested(
        RepeatSchema, allow_none=True, metadata={"description": "Null unless it is active."}
    )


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
