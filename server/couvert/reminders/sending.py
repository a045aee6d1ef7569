"""Finds what members need a reminder of, and sends each reminder once."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import Date, Select, cast, literal, select
from sqlalchemy.dialects.postgresql import insert

from couvert.accounts.models import NotificationKind
from couvert.accounts.notifications import notify_members
from couvert.core.clock import get_now, get_today
from couvert.core.database import db
from couvert.invoices.models import Invoice, InvoiceStatus
from couvert.invoices.queries import IS_PAYABLE
from couvert.payments.gateway import PaymentStatus
from couvert.payments.models import BankAccount, Payment
from couvert.reminders.models import SentReminder

DUE_NOTICE_PERIOD = timedelta(days=3)
CONSENT_NOTICE_PERIOD = timedelta(days=7)


def remind_of_due_invoices() -> None:
    today = get_today()
    _notify_once(
        NotificationKind.INVOICE_DUE,
        select(Invoice.account_id, Invoice.id, cast(Invoice.due_date, Date)).where(
            IS_PAYABLE, Invoice.due_date.between(today, today + DUE_NOTICE_PERIOD)
        ),
    )


def remind_of_failed_payments() -> None:
    _notify_once(
        NotificationKind.PAYMENT_FAILED,
        select(Payment.account_id, Payment.id, Payment.execution_date)
        .join(Invoice, Invoice.id == Payment.invoice_id)
        .where(Payment.status == PaymentStatus.REJECTED, Invoice.status == InvoiceStatus.FAILED),
    )


def remind_of_expiring_consents() -> None:
    _notify_once(
        NotificationKind.CONSENT_EXPIRING,
        select(BankAccount.account_id, BankAccount.id, cast(BankAccount.consent_expires_at, Date))
        .where(BankAccount.consent_expires_at <= get_now() + CONSENT_NOTICE_PERIOD)
        .where(~BankAccount.is_removed),
    )


def _notify_once(kind: NotificationKind, subjects: Select[UUID, UUID, date]) -> None:
    """Send one e-mail per account that has new `subjects`: account id, subject id, event date.

    The `SentReminder` rows and the outbox rows share a transaction.
    """
    account_ids = db.session.scalars(
        insert(SentReminder)
        .from_select(
            ["account_id", "subject_id", "event_date", "kind"],
            subjects.add_columns(literal(kind.value)),
        )
        .on_conflict_do_nothing()
        .returning(SentReminder.account_id)
    )
    for account_id in set(account_ids):
        notify_members(account_id, kind)
