"""The details of a document: what extraction has read, and what users have edited."""

from couvert.documents.models import Document, DocumentSource
from couvert.documents.senders import find_usual_spelling, set_sender_name
from couvert.extraction.file_types import FileType
from couvert.extraction.naming import MAX_NAME_LENGTH
from couvert.extraction.results import DetailField, DocumentCategory, DocumentDetails


def apply_details(
    document: Document, details: DocumentDetails, creditor_name: str | None = None
) -> None:
    """Store the `details` that no user has edited. The caller locks and indexes `document`.

    A bill belongs to its creditor, so `creditor_name` takes precedence over every other sender.
    """
    edited_fields = document.edited_details
    if details.title and document.is_title_provisional:
        document.title = details.title[:MAX_NAME_LENGTH]
    sender_name = creditor_name or _get_stated_sender(document)
    if not sender_name and details.sender_name:
        sender_name = find_usual_spelling(document.account_id, details.sender_name)
    if sender_name and DetailField.SENDER_NAME not in edited_fields:
        set_sender_name(document, sender_name[:MAX_NAME_LENGTH])
    if DetailField.DOCUMENT_DATE not in edited_fields:
        document.document_date = details.document_date
    if DetailField.CATEGORY not in edited_fields:
        is_invoice = details.category is DocumentCategory.INVOICE
        document.category = None if is_invoice else details.category
    if DetailField.TAX_YEAR not in edited_fields:
        document.tax_year = details.tax_year
    if DetailField.DEADLINE not in edited_fields:
        document.deadline = details.deadline
        document.deadline_quote = details.deadline_quote


def _get_stated_sender(document: Document) -> str | None:
    """Return the stored sender if its source is more reliable than a letterhead.

    These sources are an invoice, the scanning centre and, for the body of a mail, its author.
    """
    is_stated = (
        document.is_invoice
        or document.source is DocumentSource.REDIRECT
        or document.mime_type == FileType.EML
    )
    return document.sender_name if is_stated else None
