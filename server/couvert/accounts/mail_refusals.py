"""Incoming mail that a limit refused: the state behind the Postbox banner, and the owner's mail."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from couvert.accounts.events import AccountEvent, emit_account_event
from couvert.accounts.links import get_open_app_page_url, get_plan_page_url
from couvert.accounts.mails import queue_owner_mail
from couvert.accounts.models import Account, MailRefusalCause, Plan
from couvert.accounts.plans import get_free_storage_bytes
from couvert.accounts.queries import lock_account
from couvert.core.clock import get_now

NOTIFICATION_INTERVAL = timedelta(days=1)
# Repeated refusals cause at most one update and one event in this interval.
RECORDING_INTERVAL = timedelta(minutes=10)
RATE_LIMIT_REFUSAL_LIFETIME = timedelta(hours=1)
# RFC 5321 advises a sender to retry for four to five days.
PLAN_LIMIT_REFUSAL_LIFETIME = timedelta(days=5)


@dataclass(frozen=True)
class MailRefusal:
    cause: MailRefusalCause
    refused_at: datetime


def find_mail_refusal(account: Account) -> MailRefusal | None:
    """Return the latest refusal, if it is recent and its cause persists."""
    if account.mail_refusal_cause is None or account.mail_refused_at is None:
        return None
    refusal = MailRefusal(account.mail_refusal_cause, account.mail_refused_at)
    return refusal if _is_current(refusal, account) else None


def record_mail_refusal(account_id: UUID, cause: MailRefusalCause) -> None:
    """Show the refusal to the members, and e-mail the owner at most once a day."""
    account = lock_account(account_id)
    current_refusal = find_mail_refusal(account)
    if current_refusal and not _is_replaced_by(current_refusal, cause):
        return
    account.mail_refusal_cause = cause
    account.mail_refusal_free_bytes = get_free_storage_bytes(account)
    account.mail_refused_at = get_now()
    emit_account_event(account_id, AccountEvent.ACCOUNT_CHANGED)
    _notify_owner(account, cause)


def _is_current(refusal: MailRefusal, account: Account) -> bool:
    age = get_now() - refusal.refused_at
    if refusal.cause is MailRefusalCause.RATE_LIMIT:
        return age < RATE_LIMIT_REFUSAL_LIFETIME
    if age >= PLAN_LIMIT_REFUSAL_LIFETIME:
        return False
    if refusal.cause is MailRefusalCause.STARTER_ALLOWANCE:
        return account.plan is Plan.STARTER
    return get_free_storage_bytes(account) <= (account.mail_refusal_free_bytes or 0)


def _is_replaced_by(refusal: MailRefusal, cause: MailRefusalCause) -> bool:
    if cause is refusal.cause:
        return get_now() - refusal.refused_at >= RECORDING_INTERVAL
    # Retries to a full postbox can exceed the rate limit. The plan's limit is the one to act on.
    return cause is not MailRefusalCause.RATE_LIMIT


def _notify_owner(account: Account, cause: MailRefusalCause) -> None:
    notified_at = account.mail_refusal_notified_at
    if notified_at is not None and get_now() - notified_at < NOTIFICATION_INTERVAL:
        return
    account.mail_refusal_notified_at = get_now()
    if cause is MailRefusalCause.RATE_LIMIT:
        queue_owner_mail(account, "rate_limit", get_open_app_page_url())
    else:
        queue_owner_mail(account, "plan_limit", get_plan_page_url(account.id))
