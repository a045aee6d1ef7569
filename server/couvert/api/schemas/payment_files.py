from datetime import date
from typing import NotRequired, TypedDict
from uuid import UUID

from marshmallow import fields, validate

from couvert.api.schemas.base import (
    EnumField,
    RequestSchema,
    ResponseSchema,
    RetryableRequest,
    RetryableRequestSchema,
    Text,
)
from couvert.invoices.selection import MAX_SELECTION_SIZE
from couvert.invoices.warnings import WarningKind
from couvert.payments.ebanking.models import PaymentFileFormat
from couvert.payments.ebanking.qr_bills import MAX_QR_BILL_COUNT


class InvoiceConfirmationInput(TypedDict, total=False):
    invoice_version: int
    execution_date: date
    confirmed_warnings: list[WarningKind]
    duplicate_invoice_id: UUID


class InvoiceConfirmationSchema(RequestSchema):
    """The fields are those of a payment request."""

    invoice_version = fields.Integer(strict=True)
    execution_date = fields.Date()
    confirmed_warnings = fields.List(EnumField(WarningKind))
    duplicate_invoice_id = fields.UUID()


class InvoiceExportInput(RetryableRequest):
    invoice_ids: list[UUID]
    confirmations: NotRequired[dict[UUID, InvoiceConfirmationInput]]


class QrBillRequestSchema(RetryableRequestSchema):
    invoice_ids = fields.List(
        fields.UUID(), required=True, validate=validate.Length(min=1, max=MAX_QR_BILL_COUNT)
    )
    confirmations = fields.Dict(
        keys=fields.UUID(),
        values=fields.Nested(InvoiceConfirmationSchema),
        metadata={"description": "By invoice id. An invoice without warnings needs none."},
    )


class PaymentFileInput(InvoiceExportInput):
    debtor_iban: str


class PaymentFileRequestSchema(QrBillRequestSchema):
    invoice_ids = fields.List(
        fields.UUID(), required=True, validate=validate.Length(min=1, max=MAX_SELECTION_SIZE)
    )
    debtor_iban = Text(max_length=100, required=True)


class PaymentFileSchema(ResponseSchema):
    id = fields.UUID()
    format = EnumField(PaymentFileFormat)
    file_name = fields.String()
    mime_type = fields.String()
    invoice_count = fields.Function(
        lambda payment_file: len(payment_file.invoice_ids), metadata={"type": "integer"}
    )


class PaymentFileDefaultsSchema(ResponseSchema):
    debtor_iban = fields.String(
        allow_none=True, metadata={"description": "That of the user's last file in this account."}
    )
