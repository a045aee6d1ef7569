"""Stores what extraction has read: renditions, text, details and invoices."""

from collections.abc import Sequence

from couvert.documents.details import apply_details
from couvert.documents.models import Document, DocumentSource
from couvert.documents.queries import lock_documents
from couvert.documents.sender_links import link_creditor, link_sender
from couvert.documents.term_lists import index_document
from couvert.extraction.results import DocumentContent, Extraction, PaymentSlip, Renditions
from couvert.ingestion.models import ExtractionJob
from couvert.ingestion.renditions import save_renditions
from couvert.invoices.creditors import get_edited_creditor
from couvert.invoices.part_slips import save_part_slips
from couvert.invoices.slips import save_slips
from couvert.operator_actions.redirected_letters import is_recovery_letter, stop_member_recoveries


def save_pages(document: Document, extraction: Extraction) -> None:
    """Store the first renditions and the page count, unless an earlier run has."""
    if document.thumbnail_file_key:
        return
    save_renditions(document, Renditions(extraction.thumbnail, extraction.viewer_pdf))
    document.page_count = extraction.page_count
    document.is_truncated = extraction.is_truncated


def save_content(job: ExtractionJob, document: Document, content: DocumentContent) -> None:
    # Locking reloads the row, which a user may have edited during the extraction.
    lock_documents(document.account_id, [document.id])
    if job.is_reprocessing:
        document.is_title_provisional = False
    document.text_content = content.text
    slips = () if document.is_blocked or job.is_reprocessing else content.slips
    creditor_name = _get_creditor_name(document, slips)
    apply_details(document, content.details, creditor_name)
    if document.has_edited_pages:
        save_part_slips(document, slips)
    else:
        save_slips(document, slips)
    _link_partner(document, slips, creditor_name)
    index_document(document)
    is_new_paper_mail = document.source is DocumentSource.REDIRECT and not job.is_reprocessing
    if is_new_paper_mail and is_recovery_letter(content.text):
        stop_member_recoveries(document.account_id)


def _get_creditor_name(document: Document, slips: Sequence[PaymentSlip]) -> str | None:
    if slips and (invoice := get_edited_creditor(document)):
        return invoice.creditor_name
    return next((slip.creditor_name for slip in slips if slip.creditor_name), None)


def _link_partner(
    document: Document, slips: Sequence[PaymentSlip], creditor_name: str | None
) -> None:
    if creditor_name:
        named_slip = next((slip for slip in slips if slip.creditor_name), slips[0])
        link_creditor(document, creditor_name, named_slip.iban)
    elif slips or not document.is_invoice:
        link_sender(document, slips[0].iban if slips else None)
