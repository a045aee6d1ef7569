"""Requesting and cancelling the deletion of an account or a login."""

from datetime import datetime, timedelta
from uuid import UUID

from couvert.accounts.events import AccountEvent, emit_account_event
from couvert.accounts.formats import format_date
from couvert.accounts.links import get_open_app_page_url
from couvert.accounts.mails import build_account_mail, queue_member_mails, queue_owner_mail
from couvert.accounts.models import Account, Role
from couvert.accounts.ownership import require_owner
from couvert.accounts.queries import list_owned_accounts, lock_account
from couvert.auth.models import User
from couvert.auth.passwords import require_password
from couvert.auth.session_events import emit_profile_changed
from couvert.auth.users import lock_user
from couvert.core.clock import ZURICH, get_now
from couvert.core.mail import queue_mail
from couvert.deletion.errors import OwnedAccountExistsError

DELETION_DELAY = timedelta(days=30)
OTHER_ROLES = (Role.ADMIN, Role.MEMBER)


def request_account_deletion(
    account_id: UUID, owner: User, password: str, includes_login: bool = False
) -> None:
    """Schedule the purge after `DELETION_DELAY`. A repeated request keeps the first date.

    Raises:
        OwnedAccountExistsError: If `includes_login`, and `owner` keeps another account.
    """
    require_password(owner, password)
    lock_user(owner)
    account = lock_account(account_id)
    require_owner(account_id, owner)
    _schedule_account_deletion(account)
    if includes_login:
        _schedule_login_deletion(owner)


def cancel_account_deletion(account_id: UUID, owner: User) -> None:
    """Keep the account, and therefore the login of its `owner`."""
    lock_user(owner)
    account = lock_account(account_id)
    if account.deletion_due_at is None:
        return
    account.deletion_due_at = None
    account.deletion_delay_notified_at = None
    cancel_login_deletion(owner)
    queue_member_mails(account, OTHER_ROLES, f"{account.type}_deletion_cancelled")
    emit_account_event(account_id, AccountEvent.ACCOUNT_CHANGED)


def request_login_deletion(user: User, password: str) -> None:
    """Schedule the purge of the login after `DELETION_DELAY`.

    Raises:
        OwnedAccountExistsError: If `user` owns an account whose deletion is not requested.
    """
    require_password(user, password)
    lock_user(user)
    _schedule_login_deletion(user)


def cancel_login_deletion(user: User) -> None:
    user.deletion_due_at = None
    emit_profile_changed(user.id)


def _schedule_account_deletion(account: Account) -> None:
    if account.deletion_due_at is not None:
        return
    account.deletion_due_at = get_now() + DELETION_DELAY
    due_date = _format_due_date(account.deletion_due_at)
    url = get_open_app_page_url()
    queue_owner_mail(account, "account_deletion_requested", url, date=due_date)
    queue_member_mails(
        account, OTHER_ROLES, f"{account.type}_deletion_requested", url, date=due_date
    )
    emit_account_event(account.id, AccountEvent.ACCOUNT_CHANGED)


def _schedule_login_deletion(user: User) -> None:
    for account in list_owned_accounts(user.id):
        if account.deletion_due_at is None:
            raise OwnedAccountExistsError(f"Request the deletion of account {account.id} first")
    if user.deletion_due_at is not None:
        return
    user.deletion_due_at = get_now() + DELETION_DELAY
    mail = build_account_mail(
        user.email,
        user.language,
        "login_deletion_requested",
        get_open_app_page_url(),
        date=_format_due_date(user.deletion_due_at),
    )
    queue_mail(mail)
    emit_profile_changed(user.id)


def _format_due_date(due_at: datetime) -> str:
    return format_date(due_at.astimezone(ZURICH).date())
