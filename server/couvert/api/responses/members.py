from couvert.accounts.invitations import is_invitation_expired
from couvert.accounts.members import can_manage_member
from couvert.accounts.models import Membership


def describe_member(member: Membership, viewer: Membership) -> dict[str, object]:
    """Return the values of `MemberSchema`: `member` as the holder of `viewer` sees it."""
    return {
        "id": member.id,
        "user_id": member.user_id,
        "name": member.user.name if member.user else None,
        "email": member.user.email if member.user else member.invited_email,
        "role": member.role,
        "access": member.access,
        "status": member.status,
        "may_pay_invoices": member.may_pay_invoices,
        "invited_at": member.invited_at,
        "is_invitation_expired": is_invitation_expired(member),
        "is_current_user": member.id == viewer.id,
        "can_manage": can_manage_member(viewer, member),
    }
