"""Transferring a business account whose owner cannot hand it over."""

from uuid import UUID

from couvert.accounts.creation import add_member
from couvert.accounts.models import AccountType, Role
from couvert.accounts.ownership import lock_for_new_owner, replace_owner
from couvert.accounts.profile_changes import revoke_redundant_invitations
from couvert.accounts.queries import find_membership
from couvert.auth.models import User
from couvert.core.errors import ConflictError


def transfer_account(account_id: UUID, new_owner: User) -> None:
    """Make `new_owner`, who need not be a member, the owner. The previous one becomes an admin.

    Raises:
        ConflictError: If the account is private, or `new_owner` owns it or cannot own it.
    """
    account = lock_for_new_owner(account_id, new_owner)
    if account.type != AccountType.BUSINESS:
        raise ConflictError(f"Account {account_id} is private, and belongs to its owner's address")
    member = find_membership(new_owner.id, account_id) or add_member(account, new_owner, Role.ADMIN)
    if member.role == Role.OWNER:
        raise ConflictError(f"User {new_owner.id} already owns account {account_id}")
    revoke_redundant_invitations(new_owner)
    replace_owner(member)
