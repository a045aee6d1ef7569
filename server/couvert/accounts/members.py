"""Listing, changing and revoking the members of an account."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from couvert.accounts.errors import RoleForbiddenError
from couvert.accounts.events import AccountEvent, emit_account_event, emit_membership_revoked
from couvert.accounts.models import Membership, MembershipStatus, Role
from couvert.accounts.permissions import Permission, has_permission
from couvert.core.database import db
from couvert.core.errors import NotFoundError


def list_members(actor: Membership) -> list[Membership]:
    """Return the members by role, followed by the invitations if `actor` manages members."""
    statement = _select_members(actor.account_id).options(joinedload(Membership.user))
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


def lock_managed_member(actor: Membership, member_id: UUID) -> Membership:
    """Return the locked member or invitation `member_id` of the account of `actor`.

    Raises:
        NotFoundError: If `member_id` is revoked or belongs to another account.
        RoleForbiddenError: If `actor` may not change it.
    """
    member = db.session.scalar(
        _select_members(actor.account_id).where(Membership.id == member_id).with_for_update()
    )
    if member is None:
        raise NotFoundError(f"Member {member_id} not found")
    if not can_manage_member(actor, member):
        raise RoleForbiddenError(f"Member {member_id} is the owner or the caller")
    return member


def update_member(
    actor: Membership,
    member_id: UUID,
    role: Role | None = None,
    may_pay_invoices: bool | None = None,
) -> Membership:
    """Change `role` and `may_pay_invoices`; None leaves a value unchanged."""
    member = lock_managed_member(actor, member_id)
    if role is not None:
        member.role = role
    if may_pay_invoices is not None:
        member.may_pay_invoices = may_pay_invoices
    emit_account_event(actor.account_id, AccountEvent.MEMBER_CHANGED, member.id)
    emit_account_event(actor.account_id, AccountEvent.ACCOUNT_CHANGED)
    return member


def revoke_member(actor: Membership, member_id: UUID) -> None:
    """End the access of a member, or withdraw an invitation."""
    member = lock_managed_member(actor, member_id)
    member.status = MembershipStatus.REVOKED
    member.invited_email = member.invited_email_hash = None
    emit_account_event(actor.account_id, AccountEvent.MEMBER_CHANGED, member.id)
    if member.user_id is not None:
        emit_membership_revoked(actor.account_id, member.user_id)


def _select_members(account_id: UUID) -> Select[Membership]:
    return select(Membership).where(
        Membership.account_id == account_id, Membership.status != MembershipStatus.REVOKED
    )
