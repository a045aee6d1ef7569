"""Listing, changing and revoking the members of an account."""

import logging
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import joinedload

from couvert.accounts.errors import AccountNotFoundError, RoleForbiddenError
from couvert.accounts.events import AccountEvent, emit_account_event, emit_membership_revoked
from couvert.accounts.models import MemberAccess, Membership, MembershipStatus, Role
from couvert.accounts.permissions import Permission, has_permission, require_permission
from couvert.accounts.queries import list_memberships, lock_account
from couvert.core.database import db, run_after_commit
from couvert.core.errors import CommonFieldError, InvalidInputError, NotFoundError

logger = logging.getLogger(__name__)


def list_members(actor: Membership) -> list[Membership]:
    """Return the members by role, followed by the invitations if `actor` manages members."""
    statement = (
        select(Membership)
        .filter_by(account_id=actor.account_id)
        .where(Membership.status != MembershipStatus.REVOKED)
        .options(joinedload(Membership.user))
    )
    if not has_permission(actor, Permission.MANAGE_MEMBERS):
        statement = statement.where(Membership.status == MembershipStatus.ACTIVE)
    return sorted(
        db.session.scalars(statement),
        key=lambda member: (
            member.status == MembershipStatus.INVITED,
            list(Role).index(member.role),
            member.invited_at,
        ),
    )


def can_manage_member(actor: Membership, member: Membership) -> bool:
    """Return whether `actor` may change `member`, which excludes the owner and `actor` itself."""
    return (
        has_permission(actor, Permission.MANAGE_MEMBERS)
        and member.role != Role.OWNER
        and member.id != actor.id
    )


def lock_member_list(actor: Membership) -> None:
    """Serialize changes to the members, and check that `actor` may still make them."""
    lock_account(actor.account_id)
    db.session.refresh(actor)
    if actor.status != MembershipStatus.ACTIVE:
        raise AccountNotFoundError(f"Account {actor.account_id} not found")
    require_permission(actor, Permission.MANAGE_MEMBERS)


def lock_managed_member(actor: Membership, member_id: UUID) -> Membership:
    """Return the locked member or invitation `member_id` of the account of `actor`.

    Raises:
        NotFoundError: If `member_id` is revoked or belongs to another account.
        RoleForbiddenError: If `actor` may not change it.
    """
    member = _lock_member(actor, member_id)
    if member.status == MembershipStatus.REVOKED:
        raise NotFoundError(f"Member {member_id} is revoked")
    return member


def update_member(
    actor: Membership,
    member_id: UUID,
    role: Role | None = None,
    may_pay_invoices: bool | None = None,
    access: MemberAccess | None = None,
) -> Membership:
    """Change the rights of a member. None leaves a value unchanged, but an admin sees all mail."""
    member = lock_managed_member(actor, member_id)
    if role == Role.MEMBER:
        revoke_invitations_by(member)
    role = role or member.role
    access = access or (member.access if role == Role.MEMBER else MemberAccess.FULL)
    if access == MemberAccess.ASSIGNED != member.access:
        member.visibility_version += 1
    if may_pay_invoices is None:
        may_pay_invoices = member.may_pay_invoices
    set_rights(member, role, access, may_pay_invoices)
    emit_account_event(actor.account_id, AccountEvent.MEMBER_CHANGED, member.id)
    emit_account_event(actor.account_id, AccountEvent.ACCOUNT_CHANGED)
    return member


def set_rights(
    member: Membership, role: Role, access: MemberAccess, may_pay_invoices: bool
) -> None:
    """Store the rights of `member`. Read-only access switches `may_pay_invoices` off.

    Raises:
        InvalidInputError: If `role` is admin and `access` is not full.
    """
    if role != Role.MEMBER and access != MemberAccess.FULL:
        raise InvalidInputError(
            "access must be full for an admin", fields={"access": CommonFieldError.INVALID}
        )
    member.role = role
    member.access = access
    member.may_pay_invoices = may_pay_invoices and access != MemberAccess.READ_ONLY


def revoke_member(actor: Membership, member_id: UUID) -> None:
    """End the access of a member, or withdraw an invitation. A repeat has no effect."""
    member = _lock_member(actor, member_id)
    if member.status != MembershipStatus.REVOKED:
        revoke_invitations_by(member)
        mark_revoked(member)


def revoke_invitations_by(member: Membership) -> None:
    """Revoke the open invitations of `member`. Call it before an admin loses that role.

    An invitation whose author was not recorded may be theirs, and is revoked too.
    """
    if member.role == Role.MEMBER or member.status != MembershipStatus.ACTIVE:
        return
    invitations = (
        select(Membership)
        .filter_by(account_id=member.account_id, status=MembershipStatus.INVITED)
        .where(or_(Membership.inviter_id == member.id, Membership.inviter_id.is_(None)))
        .with_for_update()
    )
    for invitation in db.session.scalars(invitations).all():
        mark_revoked(invitation)


def revoke_user_invitations(user_id: UUID) -> None:
    """Revoke the open invitations of `user_id` in every account."""
    for membership in list_memberships(user_id):
        revoke_invitations_by(membership)


def _lock_member(actor: Membership, member_id: UUID) -> Membership:
    lock_member_list(actor)
    member = db.session.scalar(
        select(Membership).filter_by(id=member_id, account_id=actor.account_id).with_for_update()
    )
    if member is None:
        raise NotFoundError(f"Member {member_id} not found")
    if not can_manage_member(actor, member):
        raise RoleForbiddenError(f"Member {member_id} is the owner or the caller")
    return member


def mark_revoked(member: Membership) -> None:
    member.status = MembershipStatus.REVOKED
    member.invited_email = member.invited_email_hash = None
    emit_account_event(member.account_id, AccountEvent.MEMBER_CHANGED, member.id)
    if member.user_id is not None:
        emit_membership_revoked(member.account_id, member.user_id)
        # After a restore, the operator repeats the revocation from this line.
        run_after_commit(lambda: logger.info("Member revoked", extra={"id": member.id}))
