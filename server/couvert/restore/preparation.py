"""Makes a restored database safe to serve. It runs before any process starts."""

from datetime import datetime, timedelta

from sqlalchemy import delete, func, or_, select, update

from couvert.accounts.formats import format_date
from couvert.accounts.links import get_open_app_page_url
from couvert.accounts.mails import build_account_mail
from couvert.accounts.members import mark_revoked
from couvert.accounts.models import Account, Membership, MembershipStatus
from couvert.auth.models import Challenge, User, UserSession
from couvert.core.clock import ZURICH, get_now
from couvert.core.database import db
from couvert.core.mail import queue_mail
from couvert.invoices.models import UNPAID_STATUSES, Invoice
from couvert.operator_actions.models import LoginRecovery, RecoveryStatus
from couvert.payments.models import UNSETTLED_STATUSES, Payment, SourceType
from couvert.subscriptions.models import SubscriptionBill

MIN_DELETION_DELAY = timedelta(days=14)
SKIPPED_BILL_NUMBER_COUNT = 100_000


def prepare_restored_database() -> None:
    _revoke_credentials()
    _prevent_repeated_payments()
    _postpone_deletions()
    _skip_bill_numbers()


def notify_users(backup_time: datetime) -> int:
    """E-mail every user a list of what to check, and return the number of users."""
    local_time = backup_time.astimezone(ZURICH)
    time_text = f"{format_date(local_time.date())}, {local_time:%H:%M}"
    # After `prepare_restored_database`, only a login to purge again has a deletion that is due.
    is_kept = or_(User.deletion_due_at.is_(None), User.deletion_due_at > get_now())
    users = db.session.scalars(select(User).where(is_kept)).all()
    url = get_open_app_page_url()
    for user in users:
        queue_mail(
            build_account_mail(user.email, user.language, "data_restored", url, time=time_text)
        )
    return len(users)


def _revoke_credentials() -> None:
    """Any session, code, recovery or invitation can have been revoked since the backup."""
    db.session.execute(delete(Challenge))
    db.session.execute(delete(UserSession))
    pending_recoveries = update(LoginRecovery).filter_by(status=RecoveryStatus.PENDING)
    db.session.execute(pending_recoveries.values(status=RecoveryStatus.STOPPED))
    invitations = select(Membership).filter_by(status=MembershipStatus.INVITED)
    for invitation in db.session.scalars(invitations).all():
        mark_revoked(invitation)


def _prevent_repeated_payments() -> None:
    """Any open invoice can have been paid since the backup, and any payment submitted."""
    db.session.execute(
        update(Invoice)
        .where(Invoice.status.in_(UNPAID_STATUSES))
        .values(has_unknown_payment_outcome=True)
    )
    # The collection account's bank recognizes a repeated file by its message id.
    db.session.execute(
        update(Payment)
        .filter_by(source_type=SourceType.BANK, submission_attempt_count=0)
        .where(Payment.status.in_(UNSETTLED_STATUSES))
        .values(submission_attempt_count=1, submission_attempted_at=get_now())
    )


def _postpone_deletions() -> None:
    """Any deletion can have been cancelled since the backup."""
    earliest_time = get_now() + MIN_DELETION_DELAY
    for model in (Account, User):
        early_deletions = update(model).where(model.deletion_due_at < earliest_time)
        db.session.execute(early_deletions.values(deletion_due_at=earliest_time))


def _skip_bill_numbers() -> None:
    """The payment of a bill that the backup lacks must not settle a new bill with its number."""
    sequence = func.pg_get_serial_sequence(SubscriptionBill.__tablename__, "number")
    next_number = func.nextval(sequence) + SKIPPED_BILL_NUMBER_COUNT
    db.session.execute(select(func.setval(sequence, next_number)))
