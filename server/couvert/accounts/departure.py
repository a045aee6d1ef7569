"""Leaving an account."""

from uuid import UUID

from couvert.accounts.errors import RoleForbiddenError
from couvert.accounts.members import mark_revoked, revoke_invitations_by
from couvert.accounts.models import MembershipStatus, Role
from couvert.accounts.queries import find_membership, lock_account
from couvert.core.database import db
from couvert.core.errors import NotFoundError


def leave_account(user_id: UUID, account_id: UUID) -> None:
    """End the membership of `user_id`, as a revocation does.

    Raises:
        NotFoundError: If `user_id` is not an active member of `account_id`.
        RoleForbiddenError: If `user_id` is the owner.
    """
    membership = find_membership(user_id, account_id)
    if membership is None:
        raise NotFoundError(f"User {user_id} is not a member of account {account_id}")
    lock_account(account_id)
    # A concurrent request may have revoked the member, or handed the account over to them.
    db.session.refresh(membership, with_for_update=True)
    if membership.role == Role.OWNER:
        raise RoleForbiddenError("The owner cannot leave the account")
    if membership.status == MembershipStatus.ACTIVE:
        revoke_invitations_by(membership)
        mark_revoked(membership)
