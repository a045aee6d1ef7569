"""Replacing an account's postbox address."""

from uuid import UUID

from couvert.accounts.events import AccountEvent, emit_account_event
from couvert.accounts.identifiers import hash_postbox_email, issue_postbox_email
from couvert.accounts.queries import lock_account


def replace_postbox_email(account_id: UUID, previous_postbox_email: str) -> None:
    """Issue a new address, unless `previous_postbox_email` has been replaced already."""
    account = lock_account(account_id)
    if account.postbox_email_hash != hash_postbox_email(previous_postbox_email):
        return
    postbox_email = issue_postbox_email(account.name)
    account.postbox_email = postbox_email
    account.postbox_email_hash = hash_postbox_email(postbox_email)
    # Retries of refused mail go to the previous address, so none of it is still to arrive.
    account.mail_refusal_cause = None
    emit_account_event(account_id, AccountEvent.ACCOUNT_CHANGED)
