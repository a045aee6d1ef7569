"""Forwarding a document by e-mail or to another member of its account."""

from uuid import UUID, uuid4

from couvert.accounts.models import NotificationKind
from couvert.accounts.notifications import notify_members
from couvert.accounts.queries import select_member_users
from couvert.auth.models import User
from couvert.core.database import db
from couvert.core.errors import NotFoundError
from couvert.core.mail import MailAttachment, OutgoingMail, queue_mail
from couvert.core.translations import translate
from couvert.documents.actions import move_to_postbox
from couvert.documents.comments import add_comment
from couvert.documents.events import emit_document_changed
from couvert.documents.file_names import get_download_name
from couvert.documents.history import record_event
from couvert.documents.models import Document, DocumentEventKind
from couvert.documents.read_receipts import mark_unread
from couvert.extraction.file_types import FileType


def forward_by_email(document: Document, user: User, recipient: str, message: str | None) -> None:
    """Send the original of `document` to `recipient`, with `user` as the reply address."""

    def get_text(key: str) -> str:
        values = {"name": user.name, "email": user.email, "title": document.title}
        return translate("couvert.documents", user.language, f"forwarding_mail.{key}", **values)

    # MIME forbids base64 for message/rfc822, and only base64 keeps the original byte for byte.
    is_message = document.mime_type == FileType.EML
    mime_type = "application/octet-stream" if is_message else document.mime_type
    mail = OutgoingMail(
        recipient=recipient,
        language=user.language,
        subject=get_text("subject"),
        paragraphs=[get_text("introduction"), get_text("reply_hint")],
        quotation=message or None,
        attachment=MailAttachment(document.file_key, get_download_name(document), mime_type),
        reply_to=user.email,
    )
    queue_mail(mail, document.account_id)
    record_event(document.id, DocumentEventKind.FORWARDED, user.id, detail=recipient)
    emit_document_changed(document)


def forward_to_member(
    document: Document, actor_id: UUID, recipient_id: UUID, message: str | None
) -> None:
    """Assign the locked `document` to `recipient_id`, as unread mail in the postbox.

    `message` becomes a comment.

    Raises:
        NotFoundError: If `recipient_id` is not an active member of the document's account.
    """
    members = select_member_users(document.account_id)
    recipient = db.session.scalar(members.where(User.id == recipient_id))
    if recipient is None:
        raise NotFoundError(f"User {recipient_id} is not a member of this account")
    document.assignee = recipient
    record_event(document.id, DocumentEventKind.FORWARDED, actor_id, detail=recipient.name)
    move_to_postbox(document, actor_id)
    mark_unread(recipient_id, document.id)
    if message:
        add_comment(document, actor_id, uuid4(), message)
    notify_members(document.account_id, NotificationKind.DOCUMENT_FORWARDED, user_id=recipient_id)
    emit_document_changed(document)
