"""The e-mail addresses to which a user last forwarded documents."""

from uuid import UUID

from sqlalchemy import select

from couvert.core.database import db
from couvert.documents.models import Document, DocumentEvent, DocumentEventKind

MAX_RECIPIENT_COUNT = 10
MAX_EVENT_COUNT = 200


def list_recent_recipients(account_id: UUID, user_id: UUID) -> list[str]:
    """Return the addresses, newest first, except those whose latest mail failed."""
    is_own = (DocumentEvent.kind == DocumentEventKind.FORWARDED) & (
        DocumentEvent.actor_id == user_id
    )
    events = db.session.execute(
        select(DocumentEvent.kind, DocumentEvent.detail)
        .join(Document)
        .where(Document.account_id == account_id)
        .where(is_own | (DocumentEvent.kind == DocumentEventKind.FORWARDING_FAILED))
        .order_by(DocumentEvent.sequence_number.desc())
        .limit(MAX_EVENT_COUNT)
    )
    latest_kinds: dict[str, DocumentEventKind] = {}
    for kind, recipient in events:
        # The recipient of a forwarding to a member is a name.
        if recipient and "@" in recipient:
            latest_kinds.setdefault(recipient.lower(), kind)
    addresses = [key for key, kind in latest_kinds.items() if kind is DocumentEventKind.FORWARDED]
    return addresses[:MAX_RECIPIENT_COUNT]
