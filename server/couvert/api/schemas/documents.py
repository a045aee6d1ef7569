"""Documents as the API returns them."""

from marshmallow import fields, validate

from couvert.api.schemas.base import (
    EnumField,
    Money,
    PageQuery,
    PageQuerySchema,
    PageSchema,
    ResponseSchema,
)
from couvert.api.schemas.comments import CommentSchema
from couvert.api.schemas.document_reminders import ReminderSchema
from couvert.api.schemas.invoices import InvoiceChipSchema, InvoiceFieldChangeSchema
from couvert.api.schemas.tags import TagSchema
from couvert.documents.models import (
    DocumentEventKind,
    DocumentSource,
    DocumentStatus,
    ExtractionStatus,
)
from couvert.documents.queries import DocumentView
from couvert.extraction.results import DetailField, DocumentCategory
from couvert.swiss_payments.currency import Currency


class DocumentListQuery(PageQuery):
    view: DocumentView


class DocumentListQuerySchema(PageQuerySchema):
    view = EnumField(DocumentView, load_default=DocumentView.POSTBOX)


class AssigneeSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()


class ReceiptAmountSchema(ResponseSchema):
    amount = Money()
    currency = EnumField(Currency)


class DocumentSummarySchema(ResponseSchema):
    id = fields.UUID()
    title = fields.String()
    sender_name = fields.String(allow_none=True)
    sender_partner_id = fields.UUID(allow_none=True)
    document_date = fields.Date(allow_none=True)
    category = EnumField(DocumentCategory, allow_none=True)
    tax_year = fields.Integer(allow_none=True)
    deadline = fields.Date(allow_none=True, metadata={"description": "Never that of a payment."})
    receipt_amount = fields.Nested(ReceiptAmountSchema, allow_none=True)
    source = EnumField(DocumentSource)
    status = EnumField(DocumentStatus)
    mime_type = fields.String()
    page_count = fields.Integer(allow_none=True)
    extraction_status = EnumField(ExtractionStatus)
    has_thumbnail = fields.Boolean()
    rendition_version = fields.Integer(
        metadata={"description": "Changes when the viewer PDF and the thumbnail are replaced."}
    )
    is_invoice = fields.Boolean()
    is_unread = fields.Boolean()
    comment_count = fields.Integer()
    received_at = fields.DateTime()
    returned_at = fields.DateTime(
        allow_none=True, metadata={"description": "When a reminder last returned it."}
    )
    archived_at = fields.DateTime(allow_none=True)
    deleted_at = fields.DateTime(allow_none=True)
    purge_at = fields.DateTime(allow_none=True)
    assignee = fields.Nested(AssigneeSchema, allow_none=True)
    is_assigned_to_me = fields.Boolean()
    reminder = fields.Nested(ReminderSchema, allow_none=True)
    tags = fields.List(fields.Nested(TagSchema))
    invoice = fields.Nested(InvoiceChipSchema, allow_none=True)
    has_scheduled_payment = fields.Boolean()
    may_delete = fields.Boolean(metadata={"description": "Whether the user has the permission."})


class DocumentPageSchema(PageSchema):
    items = fields.List(fields.Nested(DocumentSummarySchema))


class MailLinkSchema(ResponseSchema):
    start = fields.Integer(metadata={"description": "An offset in `body`, in code points."})
    end = fields.Integer()
    url = fields.String(metadata={"description": "An HTTP or HTTPS URL."})
    host = fields.String()


class DocumentMailSchema(ResponseSchema):
    from_address = fields.String(
        allow_none=True, metadata={"description": "The From header of the received message."}
    )
    is_from_verified = fields.Boolean()
    stated_sender_address = fields.String(
        allow_none=True,
        metadata={"description": "In a forward, the unverified author that it quotes."},
    )
    subject = fields.String()
    body = fields.String()
    links = fields.List(fields.Nested(MailLinkSchema))
    cover_note = fields.String(
        allow_none=True,
        metadata={"description": "The text of a forward to which the message was attached."},
    )


class DetailChangeSchema(ResponseSchema):
    field = fields.String(validate=validate.OneOf([field.value for field in DetailField]))
    previous_value = fields.String(allow_none=True)
    new_value = fields.String(allow_none=True)


class DocumentEventSchema(ResponseSchema):
    id = fields.UUID()
    kind = EnumField(DocumentEventKind)
    actor_name = fields.String(allow_none=True)
    detail = fields.String(
        allow_none=True,
        metadata={"description": "The new title, the recipient, or the invoice's amount."},
    )
    changes = fields.List(fields.Nested(InvoiceFieldChangeSchema))
    detail_changes = fields.List(fields.Nested(DetailChangeSchema))
    created_at = fields.DateTime()


class SharedFileSchema(ResponseSchema):
    is_original = fields.Boolean(metadata={"description": "If false, it is the viewer PDF."})
    file_name = fields.String()
    mime_type = fields.String()
    size_bytes = fields.Integer()


class DeadlineQuoteSchema(ResponseSchema):
    before = fields.String()
    deadline = fields.String()
    after = fields.String()


class OriginalFileSchema(ResponseSchema):
    file_name = fields.String()
    mime_type = fields.String()
    size_bytes = fields.Integer()


class DocumentDetailSchema(DocumentSummarySchema):
    file_name = fields.String(metadata={"description": "A safe name for the downloaded original."})
    original_file_name = fields.String()
    size_bytes = fields.Integer()
    original = fields.Nested(
        OriginalFileSchema,
        allow_none=True,
        metadata={"description": "Set once the document was unlocked, rotated or split."},
    )
    can_edit_pages = fields.Boolean()
    deadline_quote = fields.Nested(DeadlineQuoteSchema, allow_none=True)
    has_viewer_pdf = fields.Boolean()
    shared_file = fields.Nested(SharedFileSchema)
    extracted_page_limit = fields.Integer(
        allow_none=True, metadata={"description": "Set if the pages beyond it were not read."}
    )
    mail = fields.Nested(DocumentMailSchema, allow_none=True)
    skipped_attachment_names = fields.List(fields.String())
    comments = fields.List(fields.Nested(CommentSchema))
    history = fields.List(fields.Nested(DocumentEventSchema))
    suggested_tags = fields.List(fields.Nested(TagSchema))
    can_block_sender = fields.Boolean(
        metadata={"description": "The From address is neither a member's nor already blocked."}
    )


class UnreadCountSchema(ResponseSchema):
    count = fields.Integer()
    assigned_count = fields.Integer(
        allow_none=True, metadata={"description": "Null in an account with one member."}
    )
