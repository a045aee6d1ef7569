from uuid import UUID

from couvert.accounts.models import NotificationKind
from couvert.accounts.notifications import get_notification_switches
from couvert.accounts.queries import list_memberships
from couvert.documents.queries import DocumentView, count_documents
from couvert.reminders import upcoming_dates
from couvert.visibility import restrict_queries


def describe_upcoming_dates(user_id: UUID) -> dict[str, object]:
    switches = get_notification_switches(user_id)
    due_dates: list[upcoming_dates.DueDate] = []
    reminders: list[upcoming_dates.ReminderDate] = []
    unread_count = 0
    has_open_invoices = False
    for membership in list_memberships(user_id):
        restrict_queries(membership)
        account_id = membership.account_id
        if switches[NotificationKind.INVOICE_DUE]:
            due_dates += upcoming_dates.list_due_dates(account_id)
        if switches[NotificationKind.DOCUMENT_REMINDER]:
            reminders += upcoming_dates.list_reminder_dates(account_id, user_id)
        unread_count += count_documents(account_id, user_id, DocumentView.UNREAD)
        has_open_invoices = has_open_invoices or upcoming_dates.has_open_invoices(account_id)
    return {
        "due_dates": due_dates,
        "reminders": reminders,
        "unread_count": unread_count,
        "has_open_invoices": has_open_invoices,
    }
