"""Correcting the name and address of a business account."""

from uuid import UUID

from couvert.accounts.creation import require_unused_name
from couvert.accounts.events import AccountEvent, emit_account_event
from couvert.accounts.queries import get_owner, list_owned_accounts, lock_account
from couvert.accounts.redirecting import handle_recipient_change
from couvert.auth.postal_address import PostalAddress


def update_business_details(
    account_id: UUID, name: str | None = None, address: PostalAddress | None = None
) -> None:
    """Set `name` and `address`; None leaves a value unchanged. The postbox address stays.

    Raises:
        InvalidInputError: If the owner has another business called `name`.
    """
    account = lock_account(account_id)
    name, address = name or account.name, address or account.business_address
    if (name, address) == (account.name, account.business_address):
        return
    if name != account.name:
        require_unused_name(name, set(list_owned_accounts(get_owner(account_id).id)) - {account})
    account.name, account.business_address = name, address
    handle_recipient_change(account_id)
    emit_account_event(account_id, AccountEvent.ACCOUNT_CHANGED)
