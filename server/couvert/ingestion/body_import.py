"""Makes a document of a mail's body that is a bill or a receipt while no attachment is."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, select, update

from couvert.accounts.errors import (
    PlanLimitError,
    StarterAllowanceUsedError,
    StorageLimitReachedError,
)
from couvert.accounts.mail_refusals import record_mail_refusal
from couvert.accounts.models import MailRefusalCause
from couvert.accounts.queries import lock_account
from couvert.core.database import db
from couvert.documents.events import emit_content_changed
from couvert.documents.models import Document, DocumentSource
from couvert.documents.queries import lock_documents
from couvert.documents.term_lists import index_document
from couvert.extraction.errors import UnreadableFileError
from couvert.extraction.file_types import FileType
from couvert.extraction.mail.body_message import is_bill_or_receipt
from couvert.extraction.mail.linked_text import TextLink
from couvert.extraction.mail.message import BODY_FILE_NAME
from couvert.extraction.naming import choose_title
from couvert.extraction.pipeline import extract_document
from couvert.extraction.results import DetailField, DocumentCategory
from couvert.ingestion.blocked_mail import BlockedMailLimitError
from couvert.ingestion.intake import IncomingDocument, MailDetails, ingest_document
from couvert.ingestion.job_runner import MAX_ATTEMPT_COUNT
from couvert.ingestion.jobs import restart_extraction
from couvert.ingestion.models import ExtractionJob, PendingBody

_BILL_CATEGORIES = (DocumentCategory.INVOICE, DocumentCategory.RECEIPT)
_REFUSAL_CAUSES = {
    StarterAllowanceUsedError: MailRefusalCause.STARTER_ALLOWANCE,
    StorageLimitReachedError: MailRefusalCause.STORAGE_LIMIT,
}


def import_body(body_id: UUID) -> None:
    """Import or discard the body, once all of its attachments are read. The caller commits."""
    body = db.session.get(PendingBody, body_id)
    if body is None or _is_being_read(body.attachment_ids):
        return
    account_id = body.account_id
    attachments = _list_attachments(body)
    is_document = (
        bool(attachments)
        and not any(document.effective_category in _BILL_CATEGORIES for document in attachments)
        and (body.is_refused or _holds_bill_or_receipt(body))
    )
    # The tasks of two attachments can both arrive here. The second one finds no body.
    lock_account(account_id)
    body = db.session.get(PendingBody, body_id, populate_existing=True)
    if body is not None and (not is_document or _deliver_body(body, attachments)):
        db.session.delete(body)


def _is_being_read(document_ids: Sequence[UUID]) -> bool:
    has_job = exists().where(ExtractionJob.document_id.in_(document_ids))
    return db.session.scalars(select(has_job)).one()


def _list_attachments(body: PendingBody) -> Sequence[Document]:
    """Return no attachments if all are deleted, as are those of a blocked sender."""
    documents = db.session.scalars(
        select(Document).where(Document.id.in_(body.attachment_ids))
    ).all()
    return documents if any(document.deleted_at is None for document in documents) else []


def _holds_bill_or_receipt(body: PendingBody) -> bool:
    if body.attempt_count >= MAX_ATTEMPT_COUNT:
        return False
    content = body.content.encode()
    # The attempt is committed first, so that it also counts if the body kills the process.
    db.session.execute(
        update(PendingBody)
        .filter_by(id=body.id)
        .values(attempt_count=PendingBody.attempt_count + 1)
    )
    db.session.commit()
    try:
        return is_bill_or_receipt(extract_document(content, FileType.EML))
    except UnreadableFileError:
        return False


def _deliver_body(body: PendingBody, attachments: Sequence[Document]) -> bool:
    """Return False if `body` must wait for room in the plan, like a message that is refused."""
    try:
        ingest_document(body.account_id, _describe_body(body, attachments[0]))
    except BlockedMailLimitError:
        return True
    except PlanLimitError as error:
        if not body.is_refused:
            record_mail_refusal(body.account_id, _REFUSAL_CAUSES[type(error)])
            body.is_refused = True
        return False
    for attachment in lock_documents(body.account_id, [document.id for document in attachments]):
        _remove_subject_title(attachment)
    return True


def _describe_body(body: PendingBody, attachment: Document) -> IncomingDocument:
    return IncomingDocument(
        body.content.encode(),
        BODY_FILE_NAME,
        DocumentSource.EMAIL,
        sender_name=body.sender_name,
        client_id=body.id,
        file_type=FileType.EML,
        mail=MailDetails(
            from_address=attachment.mail_from_address,
            is_from_verified=attachment.is_mail_from_verified,
            sender_address=attachment.mail_sender_address,
            subject=attachment.mail_subject,
            body=attachment.mail_body,
            links=[TextLink(*link) for link in attachment.mail_links or ()],
            cover_note=attachment.mail_cover_note,
            skipped_attachment_names=attachment.skipped_attachment_names,
        ),
    )


def _remove_subject_title(attachment: Document) -> None:
    """Title `attachment` as one of several documents, since the subject describes the body."""
    title = choose_title(None, None, attachment.file_name)
    has_subject_title = attachment.title == choose_title(None, attachment.mail_subject, None).text
    if not has_subject_title or not title.text or DetailField.TITLE in attachment.edited_details:
        return
    attachment.title, attachment.is_title_provisional = title.text, title.is_provisional
    index_document(attachment)
    emit_content_changed(attachment.account_id, [attachment])
    if title.is_provisional:
        restart_extraction(attachment)
