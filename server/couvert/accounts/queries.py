"""Finding accounts and memberships."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import joinedload

from couvert.accounts.errors import AccountNotFoundError
from couvert.accounts.identifiers import hash_postbox_email, normalize_redirect_code
from couvert.accounts.models import (
    Account,
    AccountType,
    MemberAccess,
    Membership,
    MembershipStatus,
    Role,
)
from couvert.auth.models import User
from couvert.auth.postal_address import PostalAddress
from couvert.core.database import db


def find_membership(user_id: UUID, account_id: UUID) -> Membership | None:
    return db.session.scalar(
        _select_memberships(user_id).where(Membership.account_id == account_id)
    )


def get_membership(user_id: UUID, account_id: UUID) -> Membership:
    """Return the active membership, with its account. Every account route passes this check.

    Raises:
        AccountNotFoundError: If `user_id` is not an active member of `account_id`.
    """
    membership = find_membership(user_id, account_id)
    if membership is None:
        raise AccountNotFoundError(f"Account {account_id} not found")
    return membership


def list_memberships(user_id: UUID) -> list[Membership]:
    """Return the active memberships: their own private account, shared ones, businesses."""
    return sorted(
        db.session.scalars(_select_memberships(user_id)),
        key=lambda membership: (
            membership.account.type != AccountType.PRIVATE,
            membership.account.type == AccountType.PRIVATE and membership.role != Role.OWNER,
            membership.account.name.casefold(),
        ),
    )


def list_owned_accounts(user_id: UUID) -> list[Account]:
    memberships = list_memberships(user_id)
    return [membership.account for membership in memberships if membership.role == Role.OWNER]


def find_ownership_by_client_id(user_id: UUID, client_id: UUID | None) -> Membership | None:
    """Return the membership in the account that `user_id` created with the request `client_id`."""
    if client_id is None:
        return None
    ownerships = _select_memberships(user_id).where(Membership.role == Role.OWNER)
    return db.session.scalar(ownerships.where(Membership.account.has(client_id=client_id)))


def select_member_users(account_id: UUID) -> Select[User]:
    return (
        select(User)
        .join(Membership)
        .where(Membership.account_id == account_id, Membership.status == MembershipStatus.ACTIVE)
    )


def build_viewer_condition(viewer_ids: Collection[UUID]) -> ColumnElement[bool]:
    """Return the condition for the memberships that see all mail, and those of `viewer_ids`."""
    return (Membership.access != MemberAccess.ASSIGNED) | Membership.user_id.in_(viewer_ids)


def list_assigned_access_user_ids(account_id: UUID) -> Sequence[UUID]:
    members = select_member_users(account_id).where(Membership.access == MemberAccess.ASSIGNED)
    return db.session.scalars(members.with_only_columns(User.id)).all()


def get_owner(account_id: UUID) -> User:
    owners = select_member_users(account_id).where(Membership.role == Role.OWNER)
    return db.session.scalars(owners).one()


def get_postal_address(account: Account) -> PostalAddress:
    """Return the business address, or the owner's address for a private account."""
    address = account.business_address or get_owner(account.id).private_address
    if address is None:
        raise LookupError(f"Account {account.id} has no postal address")
    return address


def lock_account(account_id: UUID) -> Account:
    """Reload the account and hold its row lock until the transaction ends."""
    # A plain FOR UPDATE would also block the foreign-key checks of concurrent inserts.
    return db.session.get_one(
        Account, account_id, with_for_update={"key_share": True}, populate_existing=True
    )


def find_account_by_postbox_email(postbox_email: str) -> Account | None:
    return db.session.scalar(
        select(Account).where(Account.postbox_email_hash == hash_postbox_email(postbox_email))
    )


def find_account_by_redirect_code(redirect_code: str) -> Account | None:
    """Find the account in any redirect status: letters in transit are still delivered."""
    return db.session.scalar(
        select(Account).where(Account.redirect_code == normalize_redirect_code(redirect_code))
    )


def _select_memberships(user_id: UUID) -> Select[Membership]:
    return (
        select(Membership)
        .options(joinedload(Membership.account, innerjoin=True))
        .where(Membership.user_id == user_id, Membership.status == MembershipStatus.ACTIVE)
    )
