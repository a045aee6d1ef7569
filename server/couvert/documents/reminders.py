"""Setting and removing a user's reminder on a document. `reminders/` sends it."""

from datetime import date
from uuid import UUID

from sqlalchemy import delete

from couvert.accounts.events import AccountEvent, emit_user_event
from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.core.errors import InvalidInputError
from couvert.documents.errors import DocumentFieldError
from couvert.documents.models import Document, DocumentReminder


def set_reminder(
    document: Document, author_id: UUID, *, due_date: date, note: str | None, repeats_yearly: bool
) -> None:
    """Replace the reminder of `author_id` on `document`, whose row the caller has locked.

    Raises:
        InvalidInputError: If `due_date` is not after today.
    """
    if due_date <= get_today():
        raise InvalidInputError(
            "dueDate must be after today", fields={"dueDate": DocumentFieldError.DATE_NOT_IN_FUTURE}
        )
    db.session.merge(
        DocumentReminder(
            document_id=document.id,
            author_id=author_id,
            due_date=due_date,
            note=note,
            repeats_yearly=repeats_yearly,
            last_due_date=None,
        )
    )
    _emit_reminder_changed(document, author_id)


def remove_reminder(document: Document, author_id: UUID) -> None:
    db.session.execute(
        delete(DocumentReminder).filter_by(document_id=document.id, author_id=author_id)
    )
    _emit_reminder_changed(document, author_id)


def _emit_reminder_changed(document: Document, author_id: UUID) -> None:
    emit_user_event(author_id, document.account_id, AccountEvent.DOCUMENT_CHANGED, document.id)
