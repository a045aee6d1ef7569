"""Changes of a user's name and e-mail address, with their effects on the user's accounts."""

from uuid import UUID

from sqlalchemy import select

from couvert.accounts.address_verification import restart_verification
from couvert.accounts.events import AccountEvent, emit_account_event
from couvert.accounts.members import mark_revoked
from couvert.accounts.models import AccountType, Membership, MembershipStatus
from couvert.accounts.queries import list_memberships, list_owned_accounts, lock_account
from couvert.auth.email_changes import apply_email_change
from couvert.auth.models import User
from couvert.auth.session_events import emit_profile_changed
from couvert.auth.users import lock_user
from couvert.core.database import db
from couvert.search_terms.folding import fold_letters


def change_name(user: User, name: str) -> None:
    """Rename `user` and their private account, whose postbox address stays.

    The verification letter proved that the previous name lives at the address. A change of more
    than letter case and accents therefore needs a new letter; otherwise a user could redirect the
    mail of a neighbour.
    """
    lock_user(user)
    if name == user.name:
        return
    needs_verification = fold_letters(name) != fold_letters(user.name)
    user.name = name
    for account in list_owned_accounts(user.id):
        if account.type == AccountType.PRIVATE:
            lock_account(account.id).name = name
            emit_account_event(account.id, AccountEvent.ACCOUNT_CHANGED)
            if needs_verification:
                restart_verification(user, account)
    emit_profile_changed(user.id)
    _emit_member_changed(user)


def change_email(user: User, challenge_id: UUID, code: str, client_id: UUID) -> None:
    """Give `user` the address that `code` confirms. A wrong code commits its attempt."""
    apply_email_change(user, challenge_id, code, client_id)
    revoke_redundant_invitations(user)
    _emit_member_changed(user)


def revoke_redundant_invitations(user: User) -> None:
    """Revoke the open invitations of the address of `user` to accounts that they are in."""
    account_ids = [membership.account_id for membership in list_memberships(user.id)]
    invitations = (
        select(Membership)
        .filter_by(status=MembershipStatus.INVITED, invited_email_hash=user.email_hash)
        .where(Membership.account_id.in_(account_ids))
        .with_for_update()
    )
    for invitation in db.session.scalars(invitations).all():
        mark_revoked(invitation)


def _emit_member_changed(user: User) -> None:
    for membership in list_memberships(user.id):
        emit_account_event(membership.account_id, AccountEvent.MEMBER_CHANGED, membership.id)
