"""Giving a business account another owner."""

from uuid import UUID

from sqlalchemy import select

from couvert.accounts.errors import (
    DeletionPendingError,
    NewOwnerUnavailableError,
    RoleForbiddenError,
)
from couvert.accounts.events import AccountEvent, emit_account_event
from couvert.accounts.links import get_open_app_page_url
from couvert.accounts.mails import queue_member_mails
from couvert.accounts.models import Account, MemberAccess, Membership, MembershipStatus, Role
from couvert.accounts.permissions import Permission, require_permission
from couvert.accounts.queries import lock_account
from couvert.auth.models import User
from couvert.auth.passwords import require_password
from couvert.auth.users import lock_user
from couvert.core.database import db
from couvert.core.errors import NotFoundError


def hand_over_account(actor: Membership, member_id: UUID, password: str) -> None:
    """Make the admin `member_id` the owner, and `actor` an admin. A repeat has no effect.

    Raises:
        RoleForbiddenError: If `actor` is not the owner of a business account.
        NotFoundError: If `member_id` has not joined the account of `actor`.
        DeletionPendingError: If the deletion of the account is requested.
        NewOwnerUnavailableError: If `member_id` cannot become the owner.
    """
    member = db.session.scalar(
        select(Membership).filter_by(id=member_id, account_id=actor.account_id)
    )
    if member is None or member.user is None:
        raise NotFoundError(f"Member {member_id} not found")
    require_password(db.session.get_one(User, actor.user_id), password)
    account = lock_for_new_owner(actor.account_id, member.user)
    db.session.refresh(actor)
    db.session.refresh(member)
    if (actor.role, member.role) == (Role.ADMIN, Role.OWNER):
        return
    require_permission(actor, Permission.HAND_OVER_ACCOUNT)
    if account.deletion_due_at is not None:
        raise DeletionPendingError(f"Cancel the deletion of account {account.id} first")
    if (member.role, member.status) != (Role.ADMIN, MembershipStatus.ACTIVE):
        raise NewOwnerUnavailableError(f"Member {member_id} is not an active admin")
    replace_owner(member)


def lock_for_new_owner(account_id: UUID, new_owner: User) -> Account:
    """Lock `new_owner` against a deletion request or a suspension, and then the account."""
    lock_user(new_owner)
    return lock_account(account_id)


def replace_owner(member: Membership) -> None:
    """Make `member` the owner, and the previous owner an admin. Call `lock_for_new_owner` first.

    Raises:
        NewOwnerUnavailableError: If the login of `member` is suspended or about to be deleted.
    """
    user = db.session.get_one(User, member.user_id)
    if user.suspended_at is not None or user.deletion_due_at is not None:
        raise NewOwnerUnavailableError(f"User {user.id} is suspended or has a deletion request")
    ownerships = select(Membership).filter_by(account_id=member.account_id, role=Role.OWNER)
    db.session.scalars(ownerships).one().role = Role.ADMIN
    # A unique index allows one owner, so the demotion must reach the database first.
    db.session.flush()
    member.role, member.access, member.may_pay_invoices = Role.OWNER, MemberAccess.FULL, True
    queue_member_mails(
        member.account,
        [Role.OWNER, Role.ADMIN],
        "owner_changed",
        get_open_app_page_url(),
        owner=user.name,
    )
    emit_account_event(member.account_id, AccountEvent.MEMBER_CHANGED, member.id)
    emit_account_event(member.account_id, AccountEvent.ACCOUNT_CHANGED)


def require_owner(account_id: UUID, user: User) -> None:
    """Check, under the lock of the account, that a concurrent handover has not replaced `user`."""
    ownerships = select(Membership.user_id).filter_by(account_id=account_id, role=Role.OWNER)
    if db.session.scalar(ownerships) != user.id:
        raise RoleForbiddenError(f"User {user.id} does not own account {account_id}")
