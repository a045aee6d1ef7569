"""Returns documents to the postbox on the day of their reminders."""

from collections.abc import Sequence
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import Select, select

from couvert.accounts.links import get_document_page_url
from couvert.accounts.models import MemberAccess, Membership, MembershipStatus, NotificationKind
from couvert.accounts.notifications import notify_members
from couvert.core.clock import get_now, get_today
from couvert.core.database import db
from couvert.documents.events import emit_documents_changed
from couvert.documents.history import record_event
from couvert.documents.models import Document, DocumentEventKind, DocumentReminder, DocumentStatus
from couvert.documents.queries import IS_NOT_IN_TRASH, lock_documents
from couvert.documents.read_receipts import mark_unread


def list_account_ids_with_due_reminders() -> Sequence[UUID]:
    account_ids = _select_due_reminders().with_only_columns(Document.account_id)
    return db.session.scalars(account_ids.distinct()).all()


def send_document_reminders(account_id: UUID) -> None:
    """Apply the due reminders of `account_id`, and notify the author of each."""
    due_reminders = _select_due_reminders().where(Document.account_id == account_id)
    document_ids = db.session.scalars(due_reminders.with_only_columns(Document.id)).all()
    documents = {document.id: document for document in lock_documents(account_id, document_ids)}
    # Read again under the locks, since a concurrent task or request may have changed them.
    reminders = db.session.scalars(due_reminders.where(Document.id.in_(documents))).all()
    if not reminders:
        return
    for reminder in reminders:
        _return_to_postbox(documents[reminder.document_id], reminder.author_id)
        _advance_reminder(reminder)
        page_url = get_document_page_url(account_id, reminder.document_id)
        notify_members(account_id, NotificationKind.DOCUMENT_REMINDER, reminder.author_id, page_url)
    emit_documents_changed(account_id, list(documents.values()))


def _select_due_reminders() -> Select[DocumentReminder]:
    """Select the unsent reminders up to today. One on a deleted or hidden document waits."""
    return (
        select(DocumentReminder)
        .select_from(DocumentReminder)
        .join(Document, Document.id == DocumentReminder.document_id)
        .join(Membership, Membership.user_id == DocumentReminder.author_id)
        .where(Membership.account_id == Document.account_id)
        .where(Membership.status == MembershipStatus.ACTIVE)
        .where(DocumentReminder.is_pending, DocumentReminder.due_date <= get_today())
        .where(IS_NOT_IN_TRASH)
        .where(
            (Membership.access != MemberAccess.ASSIGNED)
            | Document.is_visible_to(DocumentReminder.author_id)
        )
    )


def _return_to_postbox(document: Document, author_id: UUID) -> None:
    document.status = DocumentStatus.NEW
    document.archived_at = None
    document.returned_at = get_now()
    record_event(document.id, DocumentEventKind.REMINDER_DUE, author_id)
    mark_unread(author_id, document.id)


def _advance_reminder(reminder: DocumentReminder) -> None:
    while reminder.is_pending and reminder.due_date <= get_today():
        reminder.last_due_date = reminder.due_date
        if reminder.repeats_yearly:
            reminder.due_date += relativedelta(years=1)
