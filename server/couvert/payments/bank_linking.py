"""Links the accounts that a consent covers."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.encryption import compute_keyed_hash
from couvert.payments.bank_accounts import publish_bank_account
from couvert.payments.models import UNSETTLED_STATUSES, BankAccount, BankConsent, Payment
from couvert.payments.revocations import release_consent


def link_bank_accounts(
    consent: BankConsent, bank_name: str, ibans: Sequence[str]
) -> list[BankAccount]:
    """Link each of `ibans`, or renew it if it is known. Revoke the consents that this replaces."""
    iban_hashes = [_hash_iban(consent.account_id, iban) for iban in ibans]
    previous_consent_ids = db.session.scalars(
        select(BankAccount.bank_consent_id)
        .where(BankAccount.account_id == consent.account_id, BankAccount.iban_hash.in_(iban_hashes))
        .order_by(BankAccount.id)
        .with_for_update(key_share=True)
    ).all()
    bank_accounts = [_save_bank_account(consent, bank_name, iban) for iban in ibans]
    for bank_account in bank_accounts:
        _resume_polling(bank_account.id)
        publish_bank_account(bank_account)
    for consent_id in sorted(set(filter(None, previous_consent_ids))):
        release_consent(consent_id)
    return bank_accounts


def _save_bank_account(consent: BankConsent, bank_name: str, iban: str) -> BankAccount:
    consent_values = {
        "bank_id": consent.bank_id,
        "bank_name": bank_name,
        "bank_consent_id": consent.id,
        "consent_expires_at": consent.expires_at,
        "is_removed": False,
    }
    iban_hash = _hash_iban(consent.account_id, iban)
    return db.session.scalars(
        insert(BankAccount)
        .values(account_id=consent.account_id, iban=iban, iban_hash=iban_hash, **consent_values)
        .on_conflict_do_update(index_elements=["account_id", "iban_hash"], set_=consent_values)
        .returning(BankAccount)
        .execution_options(populate_existing=True)
    ).one()


def _resume_polling(bank_account_id: UUID) -> None:
    """Poll now the payments that waited for a new consent. Locked ones are being polled."""
    waiting_ids = (
        select(Payment.id)
        .where(Payment.bank_account_id == bank_account_id, Payment.status.in_(UNSETTLED_STATUSES))
        .with_for_update(key_share=True, skip_locked=True)
    )
    db.session.execute(
        update(Payment).where(Payment.id.in_(waiting_ids)).values(next_poll_at=get_now())
    )


def _hash_iban(account_id: UUID, iban: str) -> bytes:
    return compute_keyed_hash("bank-account-iban", account_id, iban)
