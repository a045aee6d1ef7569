"""Linked bank accounts."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, exists, select

from couvert.accounts.events import AccountEvent, emit_account_event
from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.errors import NotFoundError
from couvert.payments.errors import BankAccountInUseError
from couvert.payments.models import UNSETTLED_STATUSES, BankAccount, BankAccountStatus, Payment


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
    """Unlink the bank account and erase its consent token. A repetition does nothing.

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
    bank_account.is_removed = True
    bank_account.consent_token = ""
    publish_bank_account(bank_account)


def mark_consent_expired(bank_account: BankAccount) -> None:
    """Record that the bank refused the loaded consent, unless it has been renewed since."""
    refused_token = bank_account.consent_token
    db.session.refresh(bank_account, with_for_update={"key_share": True})
    is_renewed = bank_account.consent_token != refused_token
    if not is_renewed and bank_account.status is BankAccountStatus.ACTIVE:
        bank_account.consent_expires_at = get_now()
        publish_bank_account(bank_account)


def publish_bank_account(bank_account: BankAccount) -> None:
    db.session.flush()
    emit_account_event(bank_account.account_id, AccountEvent.BANK_ACCOUNT_CHANGED, bank_account.id)


def _select_bank_accounts(account_id: UUID) -> Select[BankAccount]:
    return select(BankAccount).where(BankAccount.account_id == account_id, ~BankAccount.is_removed)
