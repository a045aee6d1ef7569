"""Documents as the API returns them."""

from collections.abc import Sequence
from typing import TypedDict

from marshmallow import fields

from couvert.api.schemas.base import EnumField, PageQuerySchema, PageSchema, ResponseSchema
from couvert.api.schemas.comments import CommentSchema
from couvert.api.schemas.invoices import InvoiceChipSchema
from couvert.api.schemas.tags import TagSchema
from couvert.deletion.trash import get_purge_time
from couvert.documents.comments import list_comments
from couvert.documents.file_names import get_download_name
from couvert.documents.history import list_events
from couvert.documents.models import (
    Document,
    DocumentEventKind,
    DocumentSource,
    DocumentStatus,
    ExtractionStatus,
)
from couvert.documents.queries import DocumentView
from couvert.documents.tags import suggest_tags
from couvert.extraction.limits import MAX_EXTRACTED_PAGES
from couvert.invoices.queries import get_invoice_chips, has_scheduled_payment


class DocumentListQuery(TypedDict):
    view: DocumentView
    cursor: str | None
    limit: int


class DocumentListQuerySchema(PageQuerySchema):
    view = EnumField(DocumentView, load_default=DocumentView.POSTBOX)


class AssigneeSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()


class DocumentSummarySchema(ResponseSchema):
    id = fields.UUID()
    title = fields.String()
    sender_name = fields.String(allow_none=True)
    sender_partner_id = fields.UUID(allow_none=True)
    source = EnumField(DocumentSource)
    status = EnumField(DocumentStatus)
    mime_type = fields.String()
    page_count = fields.Integer(allow_none=True)
    extraction_status = EnumField(ExtractionStatus)
    has_thumbnail = fields.Boolean()
    is_invoice = fields.Boolean()
    is_unread = fields.Boolean()
    comment_count = fields.Integer()
    received_at = fields.DateTime()
    archived_at = fields.DateTime(allow_none=True)
    deleted_at = fields.DateTime(allow_none=True)
    purge_at = fields.DateTime(allow_none=True)
    assignee = fields.Nested(AssigneeSchema, allow_none=True)
    tags = fields.List(fields.Nested(TagSchema))
    invoice = fields.Nested(InvoiceChipSchema, allow_none=True)


class DocumentPageSchema(PageSchema):
    items = fields.List(fields.Nested(DocumentSummarySchema))


class DocumentMailSchema(ResponseSchema):
    sender_address = fields.String(attribute="mail_sender_address", allow_none=True)
    subject = fields.String(attribute="mail_subject")
    body = fields.String(attribute="mail_body")


class DocumentEventSchema(ResponseSchema):
    id = fields.UUID()
    kind = EnumField(DocumentEventKind)
    actor_name = fields.String(allow_none=True)
    detail = fields.String(
        allow_none=True, metadata={"description": "The new title, or the recipient."}
    )
    created_at = fields.DateTime()


class DocumentDetailSchema(DocumentSummarySchema):
    file_name = fields.String(metadata={"description": "A safe name for the downloaded original."})
    original_file_name = fields.String()
    size_bytes = fields.Integer()
    has_viewer_pdf = fields.Boolean()
    extracted_page_limit = fields.Integer(
        allow_none=True, metadata={"description": "Set if the pages beyond it were not read."}
    )
    mail = fields.Nested(DocumentMailSchema, allow_none=True)
    skipped_attachment_names = fields.List(fields.String())
    comments = fields.List(fields.Nested(CommentSchema))
    history = fields.List(fields.Nested(DocumentEventSchema))
    suggested_tags = fields.List(fields.Nested(TagSchema))
    can_delete = fields.Boolean()


class UnreadCountSchema(ResponseSchema):
    count = fields.Integer()


def describe_documents(documents: Sequence[Document]) -> list[dict[str, object]]:
    """Return the summaries of `documents`, which `select_documents` has loaded."""
    invoice_chips = get_invoice_chips([document.id for document in documents])
    return [
        {
            "id": document.id,
            "title": document.title,
            "sender_name": document.sender_display_name,
            "sender_partner_id": document.sender_partner_id,
            "source": document.source,
            "status": document.status,
            "mime_type": document.mime_type,
            "page_count": document.page_count,
            "extraction_status": document.extraction_status,
            "has_thumbnail": document.thumbnail_file_key is not None,
            "is_invoice": document.is_invoice,
            "is_unread": document.is_unread,
            "comment_count": document.comment_count,
            "received_at": document.received_at,
            "archived_at": document.archived_at,
            "deleted_at": document.deleted_at,
            "purge_at": get_purge_time(document),
            "assignee": document.assignee,
            "tags": document.tags,
            "invoice": invoice_chips.get(document.id),
        }
        for document in documents
    ]


def describe_document_detail(document: Document) -> dict[str, object]:
    return describe_documents([document])[0] | {
        "file_name": get_download_name(document),
        "original_file_name": document.file_name,
        "size_bytes": document.size_bytes,
        "has_viewer_pdf": document.viewer_file_key is not None,
        "extracted_page_limit": MAX_EXTRACTED_PAGES if document.is_truncated else None,
        "mail": None if document.mail_body is None else document,
        "skipped_attachment_names": document.skipped_attachment_names,
        "comments": list_comments(document.id),
        "history": list_events(document.id),
        "suggested_tags": suggest_tags(document),
        "can_delete": not has_scheduled_payment(document.id),
    }
