"""The requests and responses about several invoices at once."""

from datetime import date
from typing import TypedDict
from uuid import UUID

from marshmallow import fields, validate

from couvert.api.schemas.base import EnumField, RequestSchema, ResponseSchema
from couvert.api.schemas.documents import DocumentSummarySchema
from couvert.api.schemas.invoices import InvoiceSchema
from couvert.api.schemas.payments import (
    InvoiceWarningSchema,
    PaymentInput,
    PaymentRequestSchema,
    PaymentSchema,
)
from couvert.invoices.models import InvoiceStatus
from couvert.invoices.selection import MAX_SELECTION_SIZE
from couvert.invoices.warnings import WarningKind
from couvert.payments.ebanking.errors import QrBillError
from couvert.payments.errors import PaymentFieldError
from couvert.payments.review import REVIEWABLE_WARNING_KINDS, ExclusionReason

# Keeps a request within the app's timeout. A larger selection takes several requests.
MAX_PAYMENT_COUNT = 100

validate_selection_size = validate.Length(min=1, max=MAX_SELECTION_SIZE)


class InvoiceSelectionQuery(TypedDict):
    status: InvoiceStatus


class InvoiceSelectionQuerySchema(RequestSchema):
    status = EnumField(InvoiceStatus, required=True)


class InvoiceSelectionSchema(ResponseSchema):
    invoice_ids = fields.List(fields.UUID())
    alternative_slip_count = fields.Integer(metadata={"description": "These are left out."})


class InvoiceIds(TypedDict):
    invoice_ids: list[UUID]


class InvoiceIdsSchema(RequestSchema):
    invoice_ids = fields.List(fields.UUID(), required=True, validate=validate_selection_size)


class PaidMarking(InvoiceIds):
    paid_date: date


class PaidMarkingSchema(InvoiceIdsSchema):
    paid_date = fields.Date(required=True, metadata={"description": "Today at the latest."})


class PayableInvoiceSchema(ResponseSchema):
    invoice = fields.Nested(InvoiceSchema)
    warnings = fields.List(fields.Nested(InvoiceWarningSchema))
    latest_execution_date = fields.Date()
    earlier_business_day = fields.Date(
        allow_none=True,
        metadata={"description": "Set if banks are closed on the default execution date."},
    )
    transaction_account_error = EnumField(PaymentFieldError, allow_none=True)
    qr_bill_error = EnumField(QrBillError, allow_none=True)


class ExcludedInvoiceSchema(ResponseSchema):
    invoice = fields.Nested(InvoiceSchema)
    reason = EnumField(ExclusionReason)


class PaymentReviewSchema(ResponseSchema):
    payable = fields.List(fields.Nested(PayableInvoiceSchema))
    excluded = fields.List(fields.Nested(ExcludedInvoiceSchema))
    unavailable_invoice_ids = fields.List(
        fields.UUID(), metadata={"description": "Scheduled, paid, removed or in the trash."}
    )


class BatchPaymentInput(PaymentInput):
    invoice_id: UUID


class BatchPaymentSchema(PaymentRequestSchema):
    class Meta(PaymentRequestSchema.Meta):
        exclude = ("duplicate_invoice_id",)

    invoice_id = fields.UUID(required=True)
    confirmed_warnings = fields.List(
        EnumField(WarningKind, validate=validate.OneOf(list(map(str, REVIEWABLE_WARNING_KINDS))))
    )


class PaymentBatch(TypedDict):
    payments: list[BatchPaymentInput]


class PaymentBatchSchema(RequestSchema):
    payments = fields.List(
        fields.Nested(BatchPaymentSchema),
        required=True,
        validate=validate.Length(min=1, max=MAX_PAYMENT_COUNT),
    )


class PaymentRefusalSchema(ResponseSchema):
    """The error that paying this invoice alone would get."""

    code = fields.String()
    field_errors = fields.Dict(attribute="fields", keys=fields.String(), values=fields.String())


class PaymentResultSchema(ResponseSchema):
    invoice_id = fields.UUID()
    payment = fields.Nested(PaymentSchema, allow_none=True)
    refusal = fields.Nested(PaymentRefusalSchema, attribute="error", allow_none=True)


class PaymentResultListSchema(ResponseSchema):
    results = fields.List(fields.Nested(PaymentResultSchema))


class PaymentLookup(TypedDict):
    client_ids: list[UUID]


class PaymentLookupSchema(RequestSchema):
    client_ids = fields.List(fields.UUID(), required=True, validate=validate_selection_size)


class ConfirmedPaymentsSchema(ResponseSchema):
    payments = fields.List(fields.Nested(PaymentSchema))
    documents_to_archive = fields.List(fields.Nested(DocumentSummarySchema))
