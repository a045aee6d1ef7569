from datetime import MAXYEAR, MINYEAR, date
from decimal import Decimal
from typing import TypedDict

from marshmallow import fields, validate

from couvert.api.schemas.base import (
    EnumField,
    Money,
    PageQuery,
    PageQuerySchema,
    PageSchema,
    RequestSchema,
    ResponseSchema,
)
from couvert.api.schemas.comments import CommentSchema
from couvert.api.schemas.personal_details import SingleLineText
from couvert.invoices.changes import InvoiceDetails
from couvert.invoices.models import InvoiceField, InvoiceStatus
from couvert.invoices.repeat_models import RepeatInterval
from couvert.invoices.summary import DuePeriod
from couvert.swiss_payments.currency import Currency

# An unpaid invoice can hold a value that is too long to pay; `fieldErrors` then reports it.
MAX_STORED_LENGTH = 500


def create_detail_field() -> SingleLineText:
    return SingleLineText(max_length=MAX_STORED_LENGTH, allow_none=True)


class InvoiceDocumentSchema(ResponseSchema):
    id = fields.UUID()
    title = fields.String()
    has_thumbnail = fields.Function(
        lambda document: document.thumbnail_file_key is not None, metadata={"type": "boolean"}
    )
    rendition_version = fields.Integer()


class InvoiceUserSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()


class InvoiceSchema(ResponseSchema):
    id = fields.UUID()
    version = fields.Integer()
    status = EnumField(InvoiceStatus)
    status_date = fields.Date(
        allow_none=True,
        metadata={"description": "The day it is scheduled for, or was paid or failed on."},
    )
    export_date = fields.Date(
        allow_none=True, metadata={"description": "The day of the last export for e-banking."}
    )
    document_id = fields.UUID(allow_none=True)
    document = fields.Nested(InvoiceDocumentSchema, allow_none=True)
    is_manual = fields.Boolean(metadata={"description": "It never had a document."})
    repeat_interval = EnumField(
        RepeatInterval, allow_none=True, metadata={"description": "Set if it belongs to a repeat."}
    )
    slip_number = fields.Integer(metadata={"description": "From 1 to slipCount."})
    slip_count = fields.Integer()
    unpaid_copy_id = fields.UUID(
        allow_none=True, metadata={"description": "The same bill, unpaid, in another document."}
    )

    creditor_name = fields.String(allow_none=True)
    creditor_street = fields.String(allow_none=True)
    creditor_building_number = fields.String(allow_none=True)
    creditor_postal_code = fields.String(allow_none=True)
    creditor_town = fields.String(allow_none=True)
    creditor_country = fields.String(allow_none=True)
    iban = fields.String(allow_none=True)
    reference = fields.String(allow_none=True)
    message = fields.String(allow_none=True)
    amount = Money(allow_none=True)
    currency = EnumField(Currency, allow_none=True)
    due_date = fields.Date(allow_none=True)

    extracted_values = fields.Dict(
        keys=fields.String(),
        values=fields.String(allow_none=True),
        metadata={"description": "The values before any edit, by field name."},
    )
    default_execution_date = fields.Date()
    extraction_confidence = fields.Float()
    needs_check = fields.Boolean()
    fields_to_check = fields.List(fields.String(metadata={"enum": list(map(str, InvoiceField))}))
    is_overdue = fields.Boolean()
    is_marked_paid = fields.Boolean()
    is_in_trash = fields.Boolean()
    can_edit = fields.Boolean()

    checked_by = fields.Nested(
        InvoiceUserSchema,
        allow_none=True,
        metadata={"description": "Also null if the checker's login is deleted."},
    )
    checked_version = fields.Integer(allow_none=True)
    checked_at = fields.DateTime(allow_none=True)
    assignee = fields.Nested(InvoiceUserSchema, allow_none=True)
    latest_comment = fields.Nested(CommentSchema, allow_none=True)
    comment_count = fields.Integer()


class InvoicePageQuery(PageQuery):
    status: InvoiceStatus
    year: int | None


class InvoicePageQuerySchema(PageQuerySchema):
    status = EnumField(InvoiceStatus, required=True)
    year = fields.Integer(
        load_default=None,
        validate=validate.Range(min=MINYEAR, max=MAXYEAR),
        metadata={"description": "The year of statusDate, or of an open invoice's dueDate."},
    )


class InvoicePageSchema(PageSchema):
    items = fields.List(fields.Nested(InvoiceSchema))


class InvoiceListSchema(ResponseSchema):
    items = fields.List(fields.Nested(InvoiceSchema))


class DismissedInvoiceSchema(ResponseSchema):
    id = fields.UUID()
    creditor_name = fields.String(allow_none=True)
    amount = Money(allow_none=True)
    currency = EnumField(Currency, allow_none=True)
    due_date = fields.Date(allow_none=True)
    can_restore = fields.Boolean(attribute="can_edit")


class DocumentInvoicesSchema(InvoiceListSchema):
    dismissed_items = fields.List(fields.Nested(DismissedInvoiceSchema))


class InvoiceFieldChangeSchema(ResponseSchema):
    field = EnumField(InvoiceField)
    previous_value = fields.String(allow_none=True)
    new_value = fields.String(allow_none=True)


class InvoiceChipSchema(ResponseSchema):
    invoice_id = fields.UUID(attribute="invoice.id")
    status = EnumField(InvoiceStatus, attribute="invoice.status")
    amount = Money(attribute="invoice.amount", allow_none=True)
    currency = EnumField(Currency, attribute="invoice.currency", allow_none=True)
    due_date = fields.Date(attribute="invoice.due_date", allow_none=True)
    is_overdue = fields.Boolean(attribute="invoice.is_overdue")
    needs_check = fields.Boolean(attribute="invoice.needs_check")
    invoice_count = fields.Integer()


class PeriodTotalSchema(ResponseSchema):
    period = EnumField(DuePeriod)
    amount_chf = Money()


class InvoiceSummarySchema(ResponseSchema):
    open_count = fields.Integer()
    failed_count = fields.Integer()
    overdue_count = fields.Integer(metadata={"description": "Open and failed invoices."})
    uncounted_slip_count = fields.Integer(
        metadata={"description": "Open slips that are an alternative. No amount includes them."}
    )
    open_chf = Money()
    overdue_chf = Money()
    open_eur = Money()
    overdue_eur = Money()
    period_totals = fields.List(fields.Nested(PeriodTotalSchema))


class InvoiceDetailsInput(TypedDict, total=False):
    creditor_name: str | None
    creditor_street: str | None
    creditor_building_number: str | None
    creditor_postal_code: str | None
    creditor_town: str | None
    creditor_country: str | None
    iban: str | None
    reference: str | None
    message: str | None
    amount: Decimal | None
    currency: Currency | None
    due_date: date | None


class InvoiceDetailsSchema(RequestSchema):
    creditor_name = create_detail_field()
    creditor_street = create_detail_field()
    creditor_building_number = create_detail_field()
    creditor_postal_code = create_detail_field()
    creditor_town = create_detail_field()
    creditor_country = create_detail_field()
    iban = create_detail_field()
    reference = create_detail_field()
    message = create_detail_field()
    amount = Money(allow_none=True)
    currency = EnumField(Currency, allow_none=True)
    due_date = fields.Date(allow_none=True)


def extract_details(body: InvoiceDetailsInput) -> InvoiceDetails:
    return {
        InvoiceField[name.upper()]: value
        for name, value in body.items()
        if name.upper() in InvoiceField.__members__
    }


class InvoiceEdit(InvoiceDetailsInput):
    version: int
    is_checked: bool
    must_be_payable: bool


class InvoiceEditSchema(InvoiceDetailsSchema):
    """An omitted field stays unchanged. Null or blank text empties it."""

    version = fields.Integer(required=True, strict=True)
    is_checked = fields.Boolean(
        load_default=False, metadata={"description": "The user has checked the omitted fields too."}
    )
    must_be_payable = fields.Boolean(
        load_default=False, metadata={"description": "Refuse the edit if any field is invalid."}
    )


class InvoiceCheck(TypedDict):
    version: int


class InvoiceCheckSchema(RequestSchema):
    version = fields.Integer(required=True, strict=True)


class InvoiceDismissal(TypedDict):
    archive_document: bool


class InvoiceDismissalSchema(RequestSchema):
    archive_document = fields.Boolean(required=True)
