"""The private address, and its verification by the code in a letter."""

from datetime import date, timedelta
from uuid import UUID

from couvert.accounts.address_letters import find_letter, find_letter_limit_end, queue_letter
from couvert.accounts.creation import create_private_account
from couvert.accounts.errors import LetterLimitReachedError
from couvert.accounts.events import AccountEvent, emit_account_event
from couvert.accounts.models import Account, AccountType, Membership
from couvert.accounts.queries import find_ownership_by_client_id, list_owned_accounts
from couvert.accounts.redirecting import handle_recipient_change
from couvert.auth.codes import verify_code
from couvert.auth.errors import CodeExpiredError
from couvert.auth.models import User
from couvert.auth.postal_address import PostalAddress
from couvert.auth.session_events import emit_profile_changed
from couvert.auth.users import lock_user
from couvert.core.database import db
from couvert.core.errors import ConflictError

LETTER_CODE_LIFETIME = timedelta(days=30)


def add_private_account(
    user: User, birth_date: date, address: PostalAddress, client_id: UUID | None = None
) -> Membership:
    """Create the private account of `user` and send the letter that verifies `address`.

    A repeat of `client_id` returns the same account, and applies any corrected value to it.
    """
    lock_user(user)
    if ownership := find_ownership_by_client_id(user.id, client_id):
        user.iso_birth_date = birth_date.isoformat()
        change_private_address(user, address)
        return ownership
    ownership = create_private_account(user, birth_date, address, client_id)
    queue_letter(user.id)
    return ownership


def change_private_address(user: User, address: PostalAddress) -> None:
    """Replace the address, which is unverified until the code of a new letter is entered."""
    account = _lock_private_address(user)
    if address == user.private_address:
        return
    user.private_address = address
    restart_verification(user, account)


def restart_verification(user: User, account: Account) -> None:
    """Send the locked `user` a new letter, after a change of the name or address of `account`."""
    user.address_verified = False
    queue_letter(user.id)
    handle_recipient_change(account.id)
    emit_account_event(account.id, AccountEvent.ACCOUNT_CHANGED)
    emit_profile_changed(user.id)


def request_new_letter(user: User, client_id: UUID) -> None:
    """Send another letter, once per `client_id`. The code of the previous one stops working.

    Raises:
        LetterLimitReachedError: If the letter limit allows no letter now.
    """
    _lock_private_address(user)
    if user.address_verified:
        raise ConflictError(f"The address of user {user.id} is already verified")
    letter = find_letter(user.id)
    if letter is not None and letter.client_id == client_id:
        return
    if limit_end := find_letter_limit_end(letter):
        raise LetterLimitReachedError(f"The next letter is allowed at {limit_end.isoformat()}")
    queue_letter(user.id, client_id)
    emit_profile_changed(user.id)


def verify_address(user: User, code: str) -> None:
    """Verify the address with the `code` of the latest letter. A wrong code commits its attempt."""
    account = _lock_private_address(user)
    if user.address_verified:
        return
    letter = find_letter(user.id)
    if letter is None:
        raise CodeExpiredError(f"User {user.id} has no verification letter")
    verify_code(letter, code, LETTER_CODE_LIFETIME)
    db.session.delete(letter)
    user.address_verified = True
    emit_account_event(account.id, AccountEvent.ACCOUNT_CHANGED)
    emit_profile_changed(user.id)


def _lock_private_address(user: User) -> Account:
    """Lock `user` against a concurrent address change and return their private account."""
    lock_user(user)
    for account in list_owned_accounts(user.id):
        if account.type == AccountType.PRIVATE:
            return account
    raise ConflictError(f"User {user.id} has no private account")
