"""Linked bank accounts."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, exists, select

from couvert.accounts.events import AccountEvent, emit_account_event
from couvert.accounts.links import get_open_app_page_url
from couvert.accounts.mails import queue_member_mails
from couvert.accounts.models import Account, Role
from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.errors import NotFoundError
from couvert.payments.errors import BankAccountInUseError
from couvert.payments.models import UNSETTLED_STATUSES, BankAccount, Payment
from couvert.payments.revocations import release_consent


def list_bank_accounts(account_id: UUID) -> Sequence[BankAccount]:
    statement = _select_bank_accounts(account_id).order_by(BankAccount.created_at)
    return db.session.scalars(statement).all()


def lock_bank_account(account_id: UUID, bank_account_id: UUID) -> BankAccount:
    bank_account = db.session.scalar(
        _select_bank_accounts(account_id)
        .where(BankAccount.id == bank_account_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if bank_account is None:
        raise NotFoundError(f"Bank account {bank_account_id} does not exist")
    return bank_account


def remove_bank_account(account_id: UUID, bank_account_id: UUID) -> None:
    """Unlink the bank account, and revoke its consent unless another one shares that.

    A repetition does nothing.

    Raises:
        BankAccountInUseError: If it has a pending or sent payment.
    """
    removed_bank_accounts = select(BankAccount).filter_by(account_id=account_id, is_removed=True)
    if db.session.scalar(removed_bank_accounts.filter_by(id=bank_account_id)):
        return
    bank_account = lock_bank_account(account_id, bank_account_id)
    is_in_use = exists().where(
        Payment.bank_account_id == bank_account_id, Payment.status.in_(UNSETTLED_STATUSES)
    )
    if db.session.scalar(select(is_in_use)):
        raise BankAccountInUseError(f"Bank account {bank_account_id} has an unsettled payment")
    consent_id = bank_account.consent.id
    bank_account.is_removed = True
    bank_account.bank_consent = None
    publish_bank_account(bank_account)
    release_consent(consent_id)
    queue_bank_change_mails(bank_account, "bank_removed")


def queue_bank_change_mails(bank_account: BankAccount, section: str) -> None:
    """Send the mail of `section` to the owner and the admins. It cannot be switched off."""
    account = db.session.get_one(Account, bank_account.account_id)
    url = get_open_app_page_url()
    queue_member_mails(account, [Role.OWNER, Role.ADMIN], section, url, bank=bank_account.bank_name)


def mark_consent_expired(bank_account: BankAccount) -> None:
    """Record that the bank refused the loaded consent, for the bank accounts that still use it."""
    active_bank_accounts = db.session.scalars(
        _select_bank_accounts(bank_account.account_id)
        .where(BankAccount.bank_consent_id == bank_account.bank_consent_id)
        .where(BankAccount.consent_expires_at > get_now())
        .order_by(BankAccount.id)
        .with_for_update(key_share=True)
    ).all()
    for active_bank_account in active_bank_accounts:
        active_bank_account.consent_expires_at = get_now()
        publish_bank_account(active_bank_account)


def publish_bank_account(bank_account: BankAccount) -> None:
    db.session.flush()
    emit_account_event(bank_account.account_id, AccountEvent.BANK_ACCOUNT_CHANGED, bank_account.id)


def _select_bank_accounts(account_id: UUID) -> Select[BankAccount]:
    return select(BankAccount).where(BankAccount.account_id == account_id, ~BankAccount.is_removed)
