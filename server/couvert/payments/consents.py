"""Links a bank account through OAuth 2.0 with a single-use state and PKCE."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from authlib.common.security import generate_token
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from couvert.accounts.models import Membership
from couvert.accounts.permissions import Permission, require_permission, require_verified_address
from couvert.accounts.queries import find_membership
from couvert.core.clock import get_now
from couvert.core.config import get_settings
from couvert.core.database import db
from couvert.core.encryption import compute_keyed_hash
from couvert.core.errors import CommonFieldError, InvalidInputError
from couvert.core.translations import Language
from couvert.payments.bank_accounts import lock_bank_account, publish_bank_account
from couvert.payments.errors import InvalidConsentError
from couvert.payments.gateway import Bank, Consent, ConsentRequest, get_bank_gateway
from couvert.payments.models import UNSETTLED_STATUSES, BankAccount, Payment, PendingConsent

CONSENT_TIMEOUT = timedelta(minutes=30)
TOKEN_LENGTH = 48


@dataclass(frozen=True)
class ConsentResult:
    """`bank_account` is None if the user declined."""

    account_id: UUID
    bank_account: BankAccount | None


def start_consent(
    membership: Membership, bank_id: str, language: Language, bank_account_id: UUID | None = None
) -> str:
    """Return the URL of the bank's consent page. `bank_account_id` is preselected there.

    The consent replaces the one that the user left unfinished in this account.
    """
    require_verified_address(membership)
    account_id = membership.account_id
    iban = lock_bank_account(account_id, bank_account_id).iban if bank_account_id else None
    bank = _get_bank(bank_id)
    unfinished = {"account_id": account_id, "user_id": membership.user_id, "code_hash": None}
    db.session.execute(delete(PendingConsent).filter_by(**unfinished))
    state, code_verifier = generate_token(TOKEN_LENGTH), generate_token(TOKEN_LENGTH)
    db.session.add(
        PendingConsent(
            account_id=account_id,
            user_id=membership.user_id,
            state_hash=_hash_state(state),
            code_verifier=code_verifier,
            bank_id=bank.id,
            bank_name=bank.name,
            expires_at=get_now() + CONSENT_TIMEOUT,
        )
    )
    db.session.flush()
    code_challenge = create_s256_code_challenge(code_verifier)
    request = ConsentRequest(bank.id, state, code_challenge, _get_redirect_uri(), language, iban)
    return get_bank_gateway().start_consent(request)


def complete_consent(user_id: UUID, state: str, code: str | None) -> ConsentResult:
    """Link the bank account, or renew it if its IBAN is known. Without `code`, the user declined.

    `state` selects the account, since the app can have switched to another one meanwhile.
    A repetition with the same `code` returns the first result.

    Raises:
        InvalidConsentError: If `state` is used, expired or another user's, or `code` is wrong.
    """
    pending = _lock_pending_consent(user_id, state)
    code_hash = compute_keyed_hash("consent-code", pending.id, code or "")
    if pending.code_hash is None:
        pending.bank_account = _link_bank_account(pending, code) if code else None
        pending.code_hash = code_hash
    elif pending.code_hash != code_hash:
        raise InvalidConsentError("state was used with another code")
    return ConsentResult(pending.account_id, pending.bank_account)


def delete_expired_states() -> None:
    db.session.execute(delete(PendingConsent).where(PendingConsent.expires_at <= get_now()))


def _lock_pending_consent(user_id: UUID, state: str) -> PendingConsent:
    pending = db.session.scalar(
        select(PendingConsent)
        .filter_by(state_hash=_hash_state(state), user_id=user_id)
        .where(PendingConsent.expires_at > get_now())
        .with_for_update()
    )
    membership = find_membership(user_id, pending.account_id) if pending else None
    if pending is None or membership is None:
        raise InvalidConsentError("state is unknown, used or expired")
    require_permission(membership, Permission.MANAGE_BANK_ACCOUNTS)
    return pending


def _link_bank_account(pending: PendingConsent, code: str) -> BankAccount:
    consent = get_bank_gateway().complete_consent(
        pending.bank_id, code, pending.code_verifier, _get_redirect_uri()
    )
    bank_account = _save_bank_account(pending.account_id, pending.bank_name, consent)
    _resume_polling(bank_account.id)
    publish_bank_account(bank_account)
    return bank_account


def _save_bank_account(account_id: UUID, bank_name: str, consent: Consent) -> BankAccount:
    consent_values = {
        "bank_id": consent.bank_id,
        "bank_name": bank_name,
        "consent_token": consent.token,
        "consent_expires_at": consent.expires_at,
        "is_removed": False,
    }
    iban_hash = compute_keyed_hash("bank-account-iban", account_id, consent.iban)
    return db.session.scalars(
        insert(BankAccount)
        .values(account_id=account_id, iban=consent.iban, iban_hash=iban_hash, **consent_values)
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


def _get_bank(bank_id: str) -> Bank:
    for bank in get_bank_gateway().list_banks():
        if bank.id == bank_id:
            return bank
    raise InvalidInputError("bankId is not a supported bank", {"bankId": CommonFieldError.INVALID})


def _hash_state(state: str) -> bytes:
    return compute_keyed_hash("consent-state", state)


def _get_redirect_uri() -> str:
    return f"{get_settings().app_link_base_url}bank-consent"
