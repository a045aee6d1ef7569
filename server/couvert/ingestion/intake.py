"""The one path by which a file becomes a document."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from couvert.accounts.blocked_senders import find_blocked_sender
from couvert.accounts.links import get_account_list_page_url, get_document_page_url
from couvert.accounts.models import NotificationKind
from couvert.accounts.notifications import notify_members
from couvert.accounts.plans import add_storage, reserve_quota
from couvert.accounts.queries import get_owner, lock_account
from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.file_storage import store_file
from couvert.core.translations import translate_key
from couvert.documents.events import emit_content_changed
from couvert.documents.history import record_event
from couvert.documents.models import Document, DocumentEventKind, DocumentSource
from couvert.documents.read_receipts import mark_read
from couvert.documents.sender_links import link_sender
from couvert.documents.senders import set_sender_name
from couvert.documents.term_lists import index_document
from couvert.extraction.file_types import FileType
from couvert.extraction.mail.linked_text import TextLink
from couvert.extraction.naming import MAX_NAME_LENGTH, choose_title
from couvert.extraction.text_cleanup import clean_line
from couvert.ingestion.blocked_mail import check_blocked_mail_limit, move_to_trash_as_blocked
from couvert.ingestion.file_checks import check_incoming_file
from couvert.ingestion.jobs import create_job


@dataclass(frozen=True)
class MailDetails:
    from_address: str | None = None
    is_from_verified: bool = False
    sender_address: str | None = None
    subject: str | None = None
    # Whether the message holds no other document, so that its subject describes this one.
    is_only_document: bool = True
    body: str | None = None
    links: Sequence[TextLink] = ()
    cover_note: str | None = None
    skipped_attachment_names: Sequence[str] = ()


@dataclass(frozen=True)
class IncomingDocument:
    """A file and the metadata from its source.

    Attributes:
        client_id: The idempotency key within the account.
        uploader_id: The user who scanned or uploaded it. If None, members are notified of it.
        file_type: The result of the type check, if the caller has already applied it.
    """

    content: bytes
    file_name: str
    source: DocumentSource
    title: str | None = None
    sender_name: str | None = None
    client_id: UUID | None = None
    uploader_id: UUID | None = None
    is_exempt_from_limits: bool = False
    file_type: FileType | None = None
    mail: MailDetails = MailDetails()


def ingest_document(account_id: UUID, incoming: IncomingDocument) -> Document:
    """Apply `ingest_documents` to a single file."""
    return ingest_documents(account_id, [incoming])[0]


def ingest_documents(account_id: UUID, batch: Sequence[IncomingDocument]) -> list[Document]:
    """Store all of `batch` or nothing, and schedule the extraction. The caller commits.

    A repeated batch returns the documents of its first delivery and counts nothing. A batch from a
    blocked sender goes to the trash.

    Raises:
        ApplicationError: If `check_incoming_file` refuses a file.
        PlanLimitError: If `batch` exceeds the starter allowance or the storage of the plan.
        BlockedMailLimitError: If `batch` exceeds the limit on mail of blocked senders.
    """
    file_types = [
        item.file_type or check_incoming_file(item.content, item.file_name, item.source)
        for item in batch
    ]
    # With the lock, a retry that overlaps its first attempt waits and then finds its document.
    lock_account(account_id)
    if existing_documents := _find_delivered(account_id, batch):
        return existing_documents

    size_bytes = sum(len(item.content) for item in batch)
    from_addresses = {item.mail.from_address for item in batch if item.mail.from_address}
    is_blocked = any(find_blocked_sender(account_id, address) for address in from_addresses)
    if is_blocked:
        check_blocked_mail_limit(account_id, size_bytes, document_count=len(batch))
    elif all(item.is_exempt_from_limits for item in batch):
        add_storage(account_id, size_bytes)
    else:
        reserve_quota(account_id, size_bytes, document_count=len(batch))

    documents = [
        _store_document(account_id, item, file_type)
        for item, file_type in zip(batch, file_types, strict=True)
    ]
    emit_content_changed(account_id, documents)
    if is_blocked:
        move_to_trash_as_blocked(documents)
    elif any(item.uploader_id is None for item in batch):
        page_url = (
            get_document_page_url(account_id, documents[0].id)
            if len(documents) == 1
            else get_account_list_page_url(account_id, "postbox")
        )
        notify_members(account_id, NotificationKind.NEW_MAIL, page_url=page_url)
    return documents


def _find_delivered(account_id: UUID, batch: Sequence[IncomingDocument]) -> list[Document]:
    client_ids = [item.client_id for item in batch if item.client_id]
    statement = select(Document).where(
        Document.account_id == account_id, Document.client_id.in_(client_ids)
    )
    return list(db.session.scalars(statement.order_by(Document.received_at)))


def _store_document(account_id: UUID, incoming: IncomingDocument, file_type: FileType) -> Document:
    mail = incoming.mail
    subject = mail.subject if mail.is_only_document else None
    chosen_title = choose_title(incoming.title, subject, incoming.file_name)
    title = chosen_title.text or translate_key(
        "couvert.ingestion", get_owner(account_id).language, "untitled_document"
    )
    document = Document(
        account_id=account_id,
        client_id=incoming.client_id,
        source=incoming.source,
        added_by_id=incoming.uploader_id,
        title=title,
        is_title_provisional=chosen_title.is_provisional,
        received_at=get_now(),
        file_name=clean_line(incoming.file_name)[:MAX_NAME_LENGTH] or title + file_type.extension,
        mime_type=file_type.value,
        size_bytes=len(incoming.content),
        file_key=store_file(account_id, incoming.content),
        mail_from_address=mail.from_address,
        is_mail_from_verified=mail.is_from_verified,
        mail_sender_address=mail.sender_address,
        mail_subject=mail.subject,
        mail_body=mail.body,
        mail_links=list(mail.links) or None,
        mail_cover_note=mail.cover_note,
        skipped_attachment_names=list(mail.skipped_attachment_names),
    )
    set_sender_name(document, incoming.sender_name)
    db.session.add(document)
    db.session.flush()

    link_sender(document)
    record_event(document.id, DocumentEventKind.RECEIVED, incoming.uploader_id)
    if incoming.uploader_id:
        mark_read(incoming.uploader_id, [document.id])
    index_document(document)
    create_job(document.id)
    return document
