"""Forwarding a document by e-mail, and reporting a mail that the relay did not accept."""

from dataclasses import replace
from uuid import UUID

from limits import parse_many
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from couvert.accounts.formats import format_date
from couvert.accounts.links import get_open_app_page_url
from couvert.accounts.mails import build_account_mail
from couvert.accounts.models import Account
from couvert.auth.models import User
from couvert.core.clock import ZURICH
from couvert.core.database import db
from couvert.core.errors import RateLimitedError
from couvert.core.mail import (
    MAIL_SERIALIZER,
    MailAttachment,
    OutgoingMail,
    check_attachment_size,
    queue_mail,
)
from couvert.core.models import OutboxMail
from couvert.core.rate_limits import limiter
from couvert.core.translations import translate_key
from couvert.documents.events import emit_document_changed
from couvert.documents.file_names import get_shared_name
from couvert.documents.history import record_event
from couvert.documents.models import Document, DocumentEventKind, Forwarding
from couvert.documents.queries import get_document
from couvert.documents.read_receipts import mark_unread
from couvert.documents.shared_files import get_shared_file
from couvert.extraction.file_types import FileType

EMAIL_LIMITS_PER_USER = parse_many("20/hour;100/day")


def create_forwarding(document: Document, author_id: UUID, client_id: UUID) -> Forwarding | None:
    """Record the request `client_id`. Return None if it repeats an earlier one."""
    values = {
        "account_id": document.account_id,
        "document_id": document.id,
        "client_id": client_id,
        "author_id": author_id,
    }
    return db.session.scalar(
        insert(Forwarding).values(values).on_conflict_do_nothing().returning(Forwarding)
    )


def forward_by_email(
    document: Document, user: User, client_id: UUID, email: str, message: str | None
) -> None:
    """Send the shared file of `document` to `email`, once for each `client_id`.

    Raises:
        AttachmentTooLargeError: If the file exceeds the forwarding limit.
        RateLimitedError: If `user` exceeds `EMAIL_LIMITS_PER_USER`. A repeat does not count.
    """
    check_attachment_size(get_shared_file(document).size_bytes)
    forwarding = create_forwarding(document, user.id, client_id)
    if forwarding is None:
        return
    for limit in EMAIL_LIMITS_PER_USER:
        if not limiter.limiter.hit(limit, "forwarding", str(user.id)):
            raise RateLimitedError(f"Forwarding by e-mail is limited to {limit}")
    mail = _build_forwarding_mail(document, user, email, message)
    forwarding.mail_id = queue_mail(mail, document.account_id)
    record_event(document.id, DocumentEventKind.FORWARDED, user.id, detail=email)
    emit_document_changed(document)


def update_queued_attachments(document: Document) -> None:
    """Attach the current shared file of `document` to its forwards that are still unsent."""
    rows = db.session.scalars(
        select(OutboxMail)
        .join(Forwarding, Forwarding.mail_id == OutboxMail.id)
        .where(Forwarding.document_id == document.id)
        .with_for_update(of=OutboxMail)
    )
    for row in rows:
        mail = MAIL_SERIALIZER.validate_json(row.content_json)
        mail = replace(mail, attachment=_build_attachment(document))
        row.content_json = MAIL_SERIALIZER.dump_json(mail).decode()


def report_failed_forwarding(mail_id: UUID, recipient: str) -> None:
    """If the mail `mail_id` forwarded a document, record its failure and notify its author."""
    forwarding = db.session.scalar(select(Forwarding).filter_by(mail_id=mail_id))
    if forwarding is None:
        return
    if forwarding.document_id:
        document = get_document(forwarding.account_id, forwarding.document_id)
        record_event(document.id, DocumentEventKind.FORWARDING_FAILED, detail=recipient)
        if forwarding.author_id:
            mark_unread(forwarding.author_id, document.id)
        emit_document_changed(document)
    if forwarding.author:
        _queue_failure_mail(forwarding, forwarding.author, recipient)


def _build_forwarding_mail(
    document: Document, user: User, recipient: str, message: str | None
) -> OutgoingMail:
    def get_text(key: str) -> str:
        values = {"name": user.name, "email": user.email, "title": document.title}
        return translate_key("couvert.documents", user.language, f"forwarding_mail.{key}", **values)

    return OutgoingMail(
        recipient=recipient,
        language=user.language,
        subject=get_text("subject"),
        paragraphs=[get_text("introduction"), get_text("reply_hint")],
        quotation=message or None,
        attachment=_build_attachment(document),
        reply_to=user.email,
    )


def _build_attachment(document: Document) -> MailAttachment:
    file = get_shared_file(document)
    # MIME forbids base64 for message/rfc822, and only base64 keeps the original byte for byte.
    mime_type = (
        "application/octet-stream" if file.file_type is FileType.EML else file.file_type.value
    )
    return MailAttachment(file.file_key, get_shared_name(document), mime_type)


def _queue_failure_mail(forwarding: Forwarding, author: User, recipient: str) -> None:
    mail = build_account_mail(
        author.email,
        author.language,
        "forwarding_failed",
        get_open_app_page_url(),
        account=db.session.get_one(Account, forwarding.account_id).name,
        address=recipient,
        date=format_date(forwarding.created_at.astimezone(ZURICH)),
    )
    queue_mail(mail, forwarding.account_id)
