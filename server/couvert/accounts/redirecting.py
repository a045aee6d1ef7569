"""Mail redirecting: a user requests or stops it, and the operator activates it."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from couvert.accounts.errors import PlanUpgradeRequiredError
from couvert.accounts.events import AccountEvent, emit_account_event
from couvert.accounts.links import get_open_app_page_url
from couvert.accounts.mails import queue_operator_mail, queue_owner_mail
from couvert.accounts.models import Account, Membership, RedirectStatus
from couvert.accounts.permissions import require_verified_address
from couvert.accounts.plans import PLAN_LIMITS
from couvert.accounts.queries import get_postal_address, lock_account
from couvert.core.database import db
from couvert.core.errors import ConflictError


def request_redirecting(membership: Membership) -> None:
    """Move redirecting from `off` to `requested`; any other status stays as it is.

    Raises:
        PlanUpgradeRequiredError: If the plan has no redirecting.
        AddressNotVerifiedError: If the account is private and its address is not verified.
    """
    account = lock_account(membership.account_id)
    if not PLAN_LIMITS[account.plan].allows_redirecting:
        raise PlanUpgradeRequiredError(f"The {account.plan} plan has no mail redirecting")
    require_verified_address(membership)
    if account.redirect_status != RedirectStatus.OFF:
        return
    account.redirect_address = get_postal_address(account)
    _set_redirect_status(account, RedirectStatus.REQUESTED)
    queue_operator_mail(
        f"Mail redirecting requested: {account.redirect_code}",
        f"Account {account.id} has requested mail redirecting.",
        "The command 'accounts list-redirect-requests' shows its postal address.",
    )


def activate_redirecting(account_id: UUID) -> None:
    """Record that the postal service now delivers the account's letters to the scanning centre.

    Raises:
        ConflictError: If the status is not `requested`.
    """
    account = lock_account(account_id)
    if account.redirect_status != RedirectStatus.REQUESTED:
        raise ConflictError(f"Redirecting is {account.redirect_status}, expected requested")
    _set_redirect_status(account, RedirectStatus.ACTIVE)
    queue_owner_mail(account, "redirecting_active", get_open_app_page_url())


def stop_redirecting(account_id: UUID) -> None:
    account = lock_account(account_id)
    if account.redirect_status == RedirectStatus.OFF:
        return
    account.redirect_address = None
    _set_redirect_status(account, RedirectStatus.OFF)
    queue_operator_mail(
        f"Mail redirecting stopped: {account.redirect_code}",
        f"End the postal redirection order for redirect code {account.redirect_code}.",
    )


def handle_recipient_change(account_id: UUID) -> None:
    """Withdraw a pending request, or keep active redirecting for its `redirect_address`.

    Call it after a change of the account's name or address. Both cases notify the operator.
    """
    account = lock_account(account_id)
    if account.redirect_status == RedirectStatus.REQUESTED:
        stop_redirecting(account_id)
    elif account.redirect_status == RedirectStatus.ACTIVE:
        queue_operator_mail(
            f"Name or address changed during mail redirecting: {account.redirect_code}",
            f"The name or the address of account {account.id} has changed.",
            "The redirection order stays active for the name and address that it was placed for. "
            "Letters to the new ones are redirected only after a new request.",
        )


def list_redirect_requests() -> Sequence[Account]:
    requested = select(Account).where(Account.redirect_status == RedirectStatus.REQUESTED)
    return db.session.scalars(requested.order_by(Account.created_at)).all()


def _set_redirect_status(account: Account, status: RedirectStatus) -> None:
    account.redirect_status = status
    emit_account_event(account.id, AccountEvent.ACCOUNT_CHANGED)
