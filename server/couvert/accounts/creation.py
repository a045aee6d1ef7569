"""Creating private and business accounts."""

from collections.abc import Iterable
from datetime import date
from uuid import UUID

from couvert.accounts.errors import (
    AccountFieldError,
    AddressNotVerifiedError,
    PrivateAccountExistsError,
)
from couvert.accounts.identifiers import (
    generate_redirect_code,
    hash_postbox_email,
    issue_postbox_email,
)
from couvert.accounts.models import Account, AccountType, Membership, MembershipStatus, Role
from couvert.accounts.plans import INITIAL_PLANS
from couvert.accounts.postbox_address import replace_postbox_email
from couvert.accounts.queries import find_ownership_by_client_id, list_owned_accounts
from couvert.auth.models import User
from couvert.auth.postal_address import PostalAddress
from couvert.auth.session_events import emit_profile_changed
from couvert.auth.users import lock_user
from couvert.core.database import db
from couvert.core.errors import InvalidInputError


def create_private_account(
    user: User, birth_date: date, address: PostalAddress, client_id: UUID | None = None
) -> Membership:
    """Create the private account of `user`, with `address` not yet verified.

    Raises:
        PrivateAccountExistsError: If `user` already has a private account.
    """
    lock_user(user)
    if user.private_address is not None:
        raise PrivateAccountExistsError(f"User {user.id} already has a private account")
    user.iso_birth_date = birth_date.isoformat()
    user.private_address = address
    return _create_account(user, AccountType.PRIVATE, user.name, client_id)


def create_business_account(
    owner: User, name: str, address: PostalAddress, client_id: UUID | None = None
) -> Membership:
    """Create a business account and return the membership of `owner`.

    A repeat of `client_id` returns the same account, and applies any corrected value to it.

    Raises:
        AddressNotVerifiedError: If the private address of `owner` is not verified.
        InvalidInputError: If `owner` already owns a business called `name`.
    """
    lock_user(owner)
    if not owner.address_verified:
        raise AddressNotVerifiedError("A business account needs an owner with a verified address")
    if ownership := find_ownership_by_client_id(owner.id, client_id):
        _correct_business_account(owner, ownership.account, name, address)
        return ownership
    require_unused_name(name, list_owned_accounts(owner.id))
    return _create_account(owner, AccountType.BUSINESS, name, client_id, address)


def add_member(
    account: Account, user: User, role: Role, may_pay_invoices: bool = False
) -> Membership:
    membership = Membership(
        account=account,
        user=user,
        role=role,
        status=MembershipStatus.ACTIVE,
        may_pay_invoices=may_pay_invoices,
    )
    db.session.add(membership)
    db.session.flush()
    return membership


def require_unused_name(name: str, accounts: Iterable[Account]) -> None:
    if any(
        account.type == AccountType.BUSINESS and account.name.casefold() == name.casefold()
        for account in accounts
    ):
        raise InvalidInputError(
            "The user already owns a business account with this name",
            fields={"name": AccountFieldError.BUSINESS_NAME_TAKEN},
        )


def _correct_business_account(
    owner: User, account: Account, name: str, address: PostalAddress
) -> None:
    account.business_address = address
    if name != account.name:
        require_unused_name(name, set(list_owned_accounts(owner.id)) - {account})
        account.name = name
        replace_postbox_email(account.id, account.postbox_email)


def _create_account(
    owner: User,
    account_type: AccountType,
    name: str,
    client_id: UUID | None,
    address: PostalAddress | None = None,
) -> Membership:
    # An account needs its owner, so a pending deletion of the login no longer applies.
    owner.deletion_due_at = None
    emit_profile_changed(owner.id)
    postbox_email = issue_postbox_email(name)
    account = Account(
        client_id=client_id,
        type=account_type,
        name=name,
        business_address=address,
        postbox_email=postbox_email,
        postbox_email_hash=hash_postbox_email(postbox_email),
        plan=INITIAL_PLANS[account_type],
        redirect_code=generate_redirect_code(),
    )
    return add_member(account, owner, Role.OWNER, may_pay_invoices=True)
