from collections.abc import Sequence

from couvert.accounts.blocked_senders import can_block_sender
from couvert.api.access import get_current_membership
from couvert.api.responses.document_mail import describe_mail
from couvert.api.responses.history import describe_history
from couvert.deletion.trash import get_purge_time
from couvert.documents.comments import list_comments
from couvert.documents.file_names import get_download_name, get_shared_name
from couvert.documents.models import Document
from couvert.documents.originals import can_edit_pages, get_original_name, may_see_original
from couvert.documents.shared_files import get_shared_file
from couvert.documents.tags import suggest_tags
from couvert.extraction.limits import MAX_EXTRACTED_PAGES
from couvert.extraction.results import DetailField
from couvert.invoices.models import InvoiceStatus
from couvert.invoices.permissions import may_delete_document
from couvert.invoices.queries import get_invoice_chips


def describe_documents(documents: Sequence[Document]) -> list[dict[str, object]]:
    """Return the summaries of `documents`, which `select_documents` has loaded."""
    membership = get_current_membership()
    invoice_chips = get_invoice_chips([document.id for document in documents])
    scheduled_document_ids = {
        document_id
        for document_id, chip in invoice_chips.items()
        if InvoiceStatus.SCHEDULED in chip.statuses
    }
    return [
        {
            "id": document.id,
            "title": document.title,
            "sender_name": document.sender_display_name,
            "sender_partner_id": document.sender_partner_id,
            "document_date": document.document_date,
            "category": document.effective_category,
            "tax_year": document.tax_year,
            "deadline": document.deadline,
            "receipt_amount": _describe_receipt_amount(document),
            "source": document.source,
            "status": document.status,
            "mime_type": document.mime_type,
            "page_count": document.page_count,
            "extraction_status": document.extraction_status,
            "has_thumbnail": document.thumbnail_file_key is not None,
            "rendition_version": document.rendition_version,
            "is_invoice": document.is_invoice,
            "is_unread": document.is_unread,
            "comment_count": document.comment_count,
            "received_at": document.received_at,
            "returned_at": document.returned_at,
            "archived_at": document.archived_at,
            "deleted_at": document.deleted_at,
            "purge_at": get_purge_time(document),
            "assignee": document.assignee,
            "is_assigned_to_me": document.assignee_id == membership.user_id,
            "reminder": document.reminder,
            "tags": document.tags,
            "invoice": invoice_chips.get(document.id),
            "has_scheduled_payment": document.id in scheduled_document_ids,
            "may_delete": may_delete_document(membership, invoice_chips.get(document.id)),
        }
        for document in documents
    ]


def describe_document_detail(document: Document) -> dict[str, object]:
    return describe_documents([document])[0] | {
        "file_name": get_download_name(document),
        "original_file_name": document.file_name,
        "size_bytes": document.size_bytes,
        "original": _describe_original(document),
        "can_edit_pages": can_edit_pages(document),
        "deadline_quote": _describe_deadline_quote(document),
        "has_viewer_pdf": document.viewer_file_key is not None,
        "shared_file": _describe_shared_file(document),
        "extracted_page_limit": MAX_EXTRACTED_PAGES if document.is_truncated else None,
        "mail": describe_mail(document),
        "skipped_attachment_names": document.skipped_attachment_names,
        "comments": list_comments(document.id),
        "history": describe_history(document.id),
        "suggested_tags": suggest_tags(document),
        "can_block_sender": can_block_sender(document.account_id, document.mail_from_address),
    }


def _describe_receipt_amount(document: Document) -> dict[str, object] | None:
    if document.receipt_amount is None:
        return None
    return {"amount": document.receipt_amount, "currency": document.receipt_currency}


def _describe_shared_file(document: Document) -> dict[str, object]:
    file = get_shared_file(document)
    return {
        "is_original": file.file_key == document.file_key,
        "file_name": get_shared_name(document),
        "mime_type": file.file_type.value,
        "size_bytes": file.size_bytes,
    }


def _describe_original(document: Document) -> dict[str, object] | None:
    if document.original is None or not may_see_original(get_current_membership(), document):
        return None
    return {
        "file_name": get_original_name(document),
        "mime_type": document.original.mime_type,
        "size_bytes": document.original.size_bytes,
    }


def _describe_deadline_quote(document: Document) -> dict[str, str] | None:
    is_read = document.deadline and DetailField.DEADLINE not in document.edited_details
    if not is_read or document.deadline_quote is None:
        return None
    before, deadline, after = document.deadline_quote
    return {"before": before, "deadline": deadline, "after": after}
