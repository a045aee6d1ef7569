"""Verification of the private address by the code in a letter."""

from datetime import date, timedelta
from uuid import UUID

from limits import RateLimitItemPerDay
from sqlalchemy import delete, select

from couvert.accounts.creation import create_private_account
from couvert.accounts.errors import LetterLimitReachedError
from couvert.accounts.events import AccountEvent, emit_account_event
from couvert.accounts.models import Account, AccountType, AddressLetter, Membership, RedirectStatus
from couvert.accounts.queries import list_owned_accounts, lock_account
from couvert.accounts.redirecting import stop_redirecting
from couvert.auth.codes import verify_code
from couvert.auth.errors import CodeExpiredError
from couvert.auth.models import User
from couvert.auth.postal_address import PostalAddress
from couvert.auth.users import lock_user
from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.errors import ConflictError
from couvert.core.rate_limits import limiter
from couvert.core.task_names import TaskName
from couvert.core.task_queue import enqueue_after_commit

LETTER_CODE_LIFETIME = timedelta(days=30)
# Each letter costs postage and grants five more attempts at a code.
LETTER_LIMIT = RateLimitItemPerDay(3, multiples=7)


def add_private_account(user: User, birth_date: date, address: PostalAddress) -> Membership:
    """Create the private account of `user` and send the letter that verifies `address`."""
    membership = create_private_account(user, birth_date, address)
    _queue_letter(user)
    return membership


def change_private_address(user: User, address: PostalAddress) -> None:
    """Replace the address, which is unverified until the code of a new letter is entered.

    A pending redirect request is withdrawn, since it would now name an unverified address.
    Active redirecting continues for the previous address.
    """
    account = lock_account(_lock_private_address(user).id)
    if address == user.private_address:
        return
    user.private_address = address
    user.address_verified = False
    _queue_letter(user)
    if account.redirect_status == RedirectStatus.REQUESTED:
        stop_redirecting(account.id)
    emit_account_event(account.id, AccountEvent.ACCOUNT_CHANGED)


def request_new_letter(user: User) -> None:
    """Send another letter. The code of the previous one stops working."""
    _lock_private_address(user)
    if user.address_verified:
        raise ConflictError(f"The address of user {user.id} is already verified")
    _queue_letter(user)


def verify_address(user: User, code: str) -> None:
    """Mark the address as verified if `code` is the one in the latest letter."""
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


def find_letter(user_id: UUID) -> AddressLetter | None:
    """Return the letter whose code is awaited. A verified address has none."""
    return db.session.scalar(select(AddressLetter).where(AddressLetter.user_id == user_id))


def _queue_letter(user: User) -> None:
    if not limiter.limiter.hit(LETTER_LIMIT, "address_letter", str(user.id)):
        raise LetterLimitReachedError(f"Address letters are limited to {LETTER_LIMIT}")
    db.session.execute(delete(AddressLetter).where(AddressLetter.user_id == user.id))
    letter = AddressLetter(user_id=user.id, sent_at=get_now())
    db.session.add(letter)
    db.session.flush()
    enqueue_after_commit(TaskName.SEND_ADDRESS_LETTER, letter.id)


def _lock_private_address(user: User) -> Account:
    """Lock `user` against a concurrent address change and return their private account."""
    lock_user(user)
    for account in list_owned_accounts(user.id):
        if account.type == AccountType.PRIVATE:
            return account
    raise ConflictError(f"User {user.id} has no private account")
