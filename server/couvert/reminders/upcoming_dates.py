"""The dates for which a user's phone schedules local notifications."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import Date, cast, func, select

from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.documents.models import Document, DocumentReminder
from couvert.documents.queries import IS_NOT_IN_TRASH
from couvert.invoices.models import Invoice
from couvert.invoices.queries import IS_PAYABLE

# iOS keeps 64 pending notifications, so a later date of an account is never scheduled.
MAX_DATE_COUNT = 64


@dataclass(frozen=True)
class DueDate:
    account_id: UUID
    due_date: date
    invoice_count: int
    invoice_id: UUID | None


@dataclass(frozen=True)
class ReminderDate:
    account_id: UUID
    due_date: date
    document_id: UUID


def has_open_invoices(account_id: UUID) -> bool:
    invoice_ids = select(Invoice.id).where(Invoice.account_id == account_id, IS_PAYABLE)
    return db.session.scalar(invoice_ids.limit(1)) is not None


def list_due_dates(account_id: UUID) -> list[DueDate]:
    """List the days from today on which open invoices of `account_id` are due."""
    rows = db.session.execute(
        select(cast(Invoice.due_date, Date), func.array_agg(Invoice.id))
        .where(Invoice.account_id == account_id, IS_PAYABLE, Invoice.due_date >= get_today())
        .group_by(Invoice.due_date)
        .order_by(Invoice.due_date)
        .limit(MAX_DATE_COUNT)
    )
    return [
        DueDate(account_id, due_date, len(ids), ids[0] if len(ids) == 1 else None)
        for due_date, ids in rows
    ]


def list_reminder_dates(account_id: UUID, author_id: UUID) -> list[ReminderDate]:
    """List the reminders of `author_id` from today on, also one that was e-mailed today."""
    today = get_today()
    reminders = db.session.scalars(
        select(DocumentReminder)
        .join(Document, Document.id == DocumentReminder.document_id)
        .where(Document.account_id == account_id, IS_NOT_IN_TRASH)
        .where(DocumentReminder.author_id == author_id, DocumentReminder.due_date >= today)
    )
    dates = {
        (due_date, reminder.document_id)
        for reminder in reminders
        for due_date in (reminder.due_date, reminder.last_due_date)
        if due_date is not None and due_date >= today
    }
    return [ReminderDate(account_id, *entry) for entry in sorted(dates)[:MAX_DATE_COUNT]]
