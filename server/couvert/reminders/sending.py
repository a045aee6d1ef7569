"""Finds what members need a reminder of, and sends each reminder once."""

from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import Date, Select, Subquery, cast, exists, literal, select, union_all
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import selectinload

from couvert.accounts.links import get_account_list_page_url, get_invoice_page_url
from couvert.accounts.models import NotificationKind
from couvert.accounts.notifications import notify_members
from couvert.accounts.queries import list_assigned_access_user_ids
from couvert.core.clock import get_now, get_today
from couvert.core.database import db
from couvert.invoices.models import Invoice, InvoiceStatus
from couvert.invoices.queries import IS_PAYABLE
from couvert.payments.gateway import PaymentStatus
from couvert.payments.models import BankAccount, Payment
from couvert.reminders.models import SentReminder

DUE_NOTICE_PERIOD = timedelta(days=3)
CONSENT_NOTICE_PERIOD = timedelta(days=7)


def list_account_ids_to_remind() -> Sequence[UUID]:
    account_id, subject_id, event_date, kind = _select_reminders().c
    is_sent = exists().where(
        SentReminder.kind == kind,
        SentReminder.subject_id == subject_id,
        SentReminder.event_date == event_date,
    )
    return db.session.scalars(select(account_id).where(~is_sent).distinct()).all()


def send_reminders(account_id: UUID) -> None:
    """Send one e-mail for each kind of which `account_id` has unsent reminders.

    The `SentReminder` rows and the outbox rows share a transaction.
    """
    reminders = select(_select_reminders()).filter_by(account_id=account_id)
    new_reminders = db.session.execute(
        insert(SentReminder)
        .from_select(["account_id", "subject_id", "event_date", "kind"], reminders)
        .on_conflict_do_nothing()
        .returning(SentReminder.kind, SentReminder.subject_id)
    ).all()
    for kind in {reminder.kind for reminder in new_reminders}:
        subject_ids = [reminder.subject_id for reminder in new_reminders if reminder.kind == kind]
        if kind is NotificationKind.CONSENT_EXPIRING:
            page_url = get_account_list_page_url(account_id, "bank-accounts")
            notify_members(account_id, kind, page_url=page_url)
        else:
            _notify_of_invoices(account_id, kind, _list_invoices(subject_ids))


def _list_invoices(subject_ids: Sequence[UUID]) -> Sequence[Invoice]:
    """Return the invoices of `subject_ids`, which are ids of invoices or of payments."""
    payment_invoice_ids = select(Payment.invoice_id).where(Payment.id.in_(subject_ids))
    invoice_ids = [*subject_ids, *db.session.scalars(payment_invoice_ids)]
    return db.session.scalars(
        select(Invoice).where(Invoice.id.in_(invoice_ids)).options(selectinload(Invoice.document))
    ).all()


def _notify_of_invoices(
    account_id: UUID, kind: NotificationKind, invoices: Sequence[Invoice]
) -> None:
    notify_members(account_id, kind, page_url=_get_page_url(account_id, invoices))
    for user_id in list_assigned_access_user_ids(account_id):
        if visible_invoices := [invoice for invoice in invoices if user_id in invoice.viewer_ids]:
            notify_members(account_id, kind, user_id, _get_page_url(account_id, visible_invoices))


def _get_page_url(account_id: UUID, invoices: Sequence[Invoice]) -> str:
    """Return the page that opens the one item of `invoices` in the app, or else their list."""
    if len(invoices) == 1:
        return get_invoice_page_url(account_id, invoices[0].id)
    return get_account_list_page_url(account_id, "invoices")


def _select_reminders() -> Subquery:
    """Select the account id, subject id, event date and kind of each reminder, sent or not."""
    subjects_by_kind = {
        NotificationKind.INVOICE_DUE: _select_due_invoices(),
        NotificationKind.PAYMENT_FAILED: _select_failed_payments(),
        NotificationKind.PAYMENT_OVERDUE: _select_overdue_payments(),
        NotificationKind.CONSENT_EXPIRING: _select_expiring_consents(),
    }
    return union_all(
        *(subjects.add_columns(literal(kind.value)) for kind, subjects in subjects_by_kind.items())
    ).subquery()


def _select_due_invoices() -> Select[UUID, UUID, date]:
    today = get_today()
    return select(Invoice.account_id, Invoice.id, cast(Invoice.due_date, Date)).where(
        IS_PAYABLE, Invoice.due_date.between(today, today + DUE_NOTICE_PERIOD)
    )


def _select_failed_payments() -> Select[UUID, UUID, date]:
    return (
        select(Payment.account_id, Payment.id, Payment.execution_date)
        .join(Invoice, Invoice.id == Payment.invoice_id)
        .where(Payment.status == PaymentStatus.REJECTED, Invoice.status == InvoiceStatus.FAILED)
    )


def _select_overdue_payments() -> Select[UUID, UUID, date]:
    return select(Payment.account_id, Payment.id, Payment.execution_date).where(Payment.is_overdue)


def _select_expiring_consents() -> Select[UUID, UUID, date]:
    return (
        select(BankAccount.account_id, BankAccount.id, cast(BankAccount.consent_expires_at, Date))
        .where(BankAccount.consent_expires_at <= get_now() + CONSENT_NOTICE_PERIOD)
        .where(~BankAccount.is_removed)
    )
