"""Inviting a person to a business or a household, and accepting the invitation."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from authlib.common.security import generate_token
from limits import RateLimitItemPerDay
from sqlalchemy import func, select

from couvert.accounts.errors import (
    AccountFieldError,
    HouseholdFullError,
    InvitationEmailMismatchError,
    InvitationExpiredError,
    InvitationNotFoundError,
    InvitationRequiresSignInError,
    InvitationRevokedError,
    InvitationUsedError,
)
from couvert.accounts.events import AccountEvent, emit_account_event
from couvert.accounts.links import get_invitation_page_url
from couvert.accounts.mails import build_account_mail
from couvert.accounts.members import (
    list_members,
    lock_managed_member,
    lock_member_list,
    revoke_member,
    set_rights,
)
from couvert.accounts.models import AccountType, MemberAccess, Membership, MembershipStatus, Role
from couvert.accounts.profile_changes import change_name
from couvert.accounts.queries import find_membership
from couvert.auth.models import User, UserSession
from couvert.auth.passwords import hash_password, verify_password
from couvert.auth.sessions import create_session, find_session_by_client_id
from couvert.auth.users import create_user, find_user_by_email, hash_email, normalize_email
from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.encryption import compute_keyed_hash
from couvert.core.errors import InvalidInputError, RateLimitedError
from couvert.core.mail import queue_mail
from couvert.core.rate_limits import limiter
from couvert.core.translations import Language

INVITATION_LIFETIME = timedelta(days=7)
INVITATION_LIMIT = RateLimitItemPerDay(100)
TOKEN_LENGTH = 32
# Beside the owner, invitations included.
MAX_HOUSEHOLD_MEMBER_COUNT = 4


@dataclass(frozen=True)
class Invitation:
    """An invitation that can be accepted. `has_login` is true if `email` is registered."""

    membership: Membership
    email: str
    has_login: bool


def invite_member(
    actor: Membership,
    email: str,
    role: Role,
    may_pay_invoices: bool,
    client_id: UUID | None = None,
    access: MemberAccess = MemberAccess.FULL,
) -> Membership:
    """Invite `email` to the account of `actor`, replacing a pending invitation of `email`.

    A repeat of `client_id` sends no second link. With another `email`, it revokes the first one.

    Raises:
        InvalidInputError: If `email` belongs to an active member, or `set_rights` refuses `access`.
        HouseholdFullError: If a private account would exceed `MAX_HOUSEHOLD_MEMBER_COUNT`.
    """
    lock_member_list(actor)
    identity = {
        "account_id": actor.account_id,
        "status": MembershipStatus.INVITED,
        "invited_email_hash": hash_email(email),
    }
    pending = db.session.scalar(select(Membership).filter_by(**identity).with_for_update())
    invitee = find_user_by_email(email)
    if invitee and find_membership(invitee.id, actor.account_id):
        raise InvalidInputError(
            "email belongs to an active member", fields={"email": AccountFieldError.ALREADY_MEMBER}
        )
    membership = pending or Membership(**identity)
    membership.invited_email = normalize_email(email)
    set_rights(membership, role, access, may_pay_invoices)
    db.session.add(membership)
    db.session.flush()
    if client_id is not None:
        _revoke_earlier_attempts(actor, membership, client_id)
    if actor.account.type == AccountType.PRIVATE:
        _check_household_size(actor)
    _send_invitation(actor, membership, membership.invited_email, client_id)
    return membership


def resend_invitation(actor: Membership, member_id: UUID, client_id: UUID) -> Membership:
    """Send a new link that is valid for `INVITATION_LIFETIME`. The previous link stops working."""
    membership = lock_managed_member(actor, member_id)
    if membership.invited_email is None:
        raise InvitationUsedError(f"Member {member_id} has already joined")
    _send_invitation(actor, membership, membership.invited_email, client_id)
    return membership


def is_invitation_expired(membership: Membership) -> bool:
    is_pending = membership.status == MembershipStatus.INVITED
    return is_pending and get_now() >= membership.invited_at + INVITATION_LIFETIME


def get_invitation(token: str) -> Invitation:
    """Return the locked invitation of `token`, or raise the error that names its state."""
    membership = _lock_invited_membership(token)
    if membership.status == MembershipStatus.REVOKED:
        raise InvitationRevokedError(f"Invitation {membership.id} was revoked")
    if membership.invited_email is None:
        raise InvitationUsedError(f"Invitation {membership.id} was already accepted")
    if is_invitation_expired(membership):
        raise InvitationExpiredError(f"Invitation {membership.id} has expired")
    email = membership.invited_email
    return Invitation(membership, email, has_login=find_user_by_email(email) is not None)


def join_with_new_login(
    token: str, name: str, password: str, language: Language, client_id: UUID
) -> tuple[UserSession, Membership]:
    """Create the invitee's login, without a private account, and accept the invitation.

    A repeat with the same `client_id` and `password` returns the same session, and applies `name`.

    Raises:
        InvitationRequiresSignInError: If the invited address already has a login.
    """
    membership = _lock_invited_membership(token)
    if session := _find_join_session(membership, client_id, password):
        change_name(session.user, name)
        return session, membership
    invitation = get_invitation(token)
    if invitation.has_login:
        raise InvitationRequiresSignInError("The invited address has a login; sign in to accept")
    user = create_user(invitation.email, name, hash_password(password), language)
    return create_session(user, client_id=client_id), _activate_membership(membership, user)


def accept_invitation(token: str, user: User) -> Membership:
    """Accept the invitation as the signed-in `user`. A repeat returns the same membership.

    Raises:
        InvitationEmailMismatchError: If the invitation was sent to another address.
    """
    membership = _lock_invited_membership(token)
    if (membership.user_id, membership.status) == (user.id, MembershipStatus.ACTIVE):
        return membership
    if get_invitation(token).email != user.email:
        raise InvitationEmailMismatchError("The invitation was sent to another address")
    return _activate_membership(membership, user)


def _lock_invited_membership(token: str) -> Membership:
    membership = db.session.scalar(
        select(Membership).filter_by(invite_token_hash=_hash_token(token)).with_for_update()
    )
    if membership is None:
        raise InvitationNotFoundError("token matches no invitation")
    return membership


def _find_join_session(
    membership: Membership, client_id: UUID, password: str
) -> UserSession | None:
    user = membership.user
    if user is None or membership.status != MembershipStatus.ACTIVE:
        return None
    session = find_session_by_client_id(user.id, client_id)
    return session if session and verify_password(password, user.password_hash) else None


def _activate_membership(membership: Membership, user: User) -> Membership:
    # An app that was offline since an earlier membership ended still holds its documents.
    membership.visibility_version = db.session.scalars(
        select(func.coalesce(func.max(Membership.visibility_version) + 1, 0)).where(
            Membership.account_id == membership.account_id, Membership.user_id == user.id
        )
    ).one()
    membership.user = user
    membership.status = MembershipStatus.ACTIVE
    membership.invited_email = membership.invited_email_hash = None
    db.session.flush()
    emit_account_event(membership.account_id, AccountEvent.MEMBER_CHANGED, membership.id)
    return membership


def _send_invitation(
    actor: Membership, membership: Membership, email: str, client_id: UUID | None
) -> None:
    if client_id is not None and client_id == membership.client_id:
        return
    if not limiter.limiter.hit(INVITATION_LIMIT, "invitation", str(actor.user_id)):
        raise RateLimitedError(f"Invitations are limited to {INVITATION_LIMIT}")
    token = generate_token(TOKEN_LENGTH)
    membership.invite_token_hash = _hash_token(token)
    membership.invited_at = get_now()
    membership.inviter_id = actor.id
    membership.client_id = client_id
    inviter = db.session.get_one(User, actor.user_id)
    # The language of a person without a login is unknown; the inviter's is the best estimate.
    language = (find_user_by_email(email) or inviter).language
    mail = build_account_mail(
        email,
        language,
        "household_invitation" if actor.account.type == AccountType.PRIVATE else "invitation",
        get_invitation_page_url(token),
        account=actor.account.name,
        inviter=inviter.name,
    )
    queue_mail(mail, actor.account_id)
    emit_account_event(actor.account_id, AccountEvent.MEMBER_CHANGED, membership.id)


def _check_household_size(owner: Membership) -> None:
    """An expired invitation counts too, since it can be sent again."""
    if len(list_members(owner)) - 1 > MAX_HOUSEHOLD_MEMBER_COUNT:
        raise HouseholdFullError(f"A household has at most {MAX_HOUSEHOLD_MEMBER_COUNT} members")


def _revoke_earlier_attempts(actor: Membership, invitation: Membership, client_id: UUID) -> None:
    earlier_ids = select(Membership.id).where(
        Membership.account_id == invitation.account_id,
        Membership.status == MembershipStatus.INVITED,
        Membership.client_id == client_id,
        Membership.id != invitation.id,
    )
    for member_id in db.session.scalars(earlier_ids).all():
        revoke_member(actor, member_id)


def _hash_token(token: str) -> bytes:
    return compute_keyed_hash("invitation_token", token)
