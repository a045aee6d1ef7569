"""Links a bank account through OAuth 2.0 with a single-use state and PKCE."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from authlib.common.security import generate_token
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from sqlalchemy import delete, select

from couvert.accounts.models import Membership
from couvert.accounts.permissions import Permission, require_permission, require_verified_address
from couvert.accounts.queries import find_membership
from couvert.core.clock import get_now
from couvert.core.config import get_settings
from couvert.core.database import db
from couvert.core.encryption import compute_keyed_hash
from couvert.core.errors import CommonFieldError, InvalidInputError
from couvert.core.translations import Language
from couvert.payments.bank_accounts import (
    list_bank_accounts,
    lock_bank_account,
    queue_bank_change_mails,
)
from couvert.payments.bank_linking import link_bank_accounts
from couvert.payments.errors import InvalidConsentError
from couvert.payments.gateway import Bank, ConsentRequest, ConsentResponse, get_bank_gateway
from couvert.payments.models import BankAccount, BankConsent, PendingConsent
from couvert.payments.user_devices import find_request_device

CONSENT_TIMEOUT = timedelta(minutes=30)
TOKEN_LENGTH = 48


@dataclass(frozen=True)
class OfferedAccount:
    iban: str
    name: str | None
    is_linked: bool


@dataclass(frozen=True)
class ConsentResult:
    """A declined consent has neither `bank_account` nor `offered_accounts`.

    Attributes:
        bank_account: The first of the bank accounts that the consent has linked.
        offered_accounts: The accounts to select from, while the consent has linked none.
    """

    account_id: UUID
    bank_name: str
    bank_account: BankAccount | None
    offered_accounts: list[OfferedAccount] | None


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
    request = ConsentRequest(
        bank.id, state, code_challenge, get_bank_return_url(), language, iban, find_request_device()
    )
    return get_bank_gateway().start_consent(request)


def complete_consent(
    user_id: UUID, state: str, code: str | None, issuer: str | None = None
) -> ConsentResult:
    """Store the consent, and link its account if it covers one. Without `code`, the user declined.

    `state` selects the account, since the app can have switched to another one meanwhile.
    A repetition with the same `code` does not call the bank again.

    Raises:
        InvalidConsentError: If `state` is used, expired or another user's, or `code` is wrong.
    """
    pending = _lock_pending_consent(user_id, state)
    code_hash = compute_keyed_hash("consent-code", pending.id, code or "")
    if pending.code_hash is None:
        if code:
            _exchange_code(pending, state, code, issuer)
        pending.code_hash = code_hash
    elif pending.code_hash != code_hash:
        raise InvalidConsentError("state was used with another code")
    return _build_result(pending)


def select_accounts(user_id: UUID, state: str, ibans: Collection[str]) -> ConsentResult:
    """Link `ibans`, of the accounts that the consent offers. A repetition returns the first result.

    Raises:
        InvalidConsentError: If `state` is expired or another user's, or has no consent.
        InvalidInputError: If the consent does not offer each of `ibans`.
    """
    pending = _lock_pending_consent(user_id, state)
    if pending.bank_account is None:
        if pending.bank_consent is None:
            raise InvalidConsentError("state has no completed consent")
        selected = [item.iban for item in pending.granted_accounts or [] if item.iban in ibans]
        if set(selected) != set(ibans):
            raise InvalidInputError(
                "ibans has an account that is not offered", {"ibans": CommonFieldError.INVALID}
            )
        _link_accounts(pending, pending.bank_consent, selected)
    return _build_result(pending)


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


def _exchange_code(pending: PendingConsent, state: str, code: str, issuer: str | None) -> None:
    response = ConsentResponse(
        bank_id=pending.bank_id,
        state=state,
        code=code,
        code_verifier=pending.code_verifier,
        redirect_uri=get_bank_return_url(),
        issuer=issuer,
        user_device=find_request_device(),
    )
    grant = get_bank_gateway().complete_consent(response)
    pending.granted_accounts = list(grant.accounts)
    pending.expires_at = get_now() + CONSENT_TIMEOUT
    pending.bank_consent = BankConsent(
        account_id=pending.account_id,
        bank_id=pending.bank_id,
        token=grant.token,
        expires_at=grant.expires_at,
    )
    db.session.flush()
    if len(grant.accounts) == 1:
        _link_accounts(pending, pending.bank_consent, [grant.accounts[0].iban])


def _link_accounts(pending: PendingConsent, consent: BankConsent, ibans: list[str]) -> None:
    pending.bank_account = link_bank_accounts(consent, pending.bank_name, ibans)[0]
    pending.granted_accounts = None
    queue_bank_change_mails(pending.bank_account, "bank_linked")


def _build_result(pending: PendingConsent) -> ConsentResult:
    offered_accounts = None
    if pending.granted_accounts is not None:
        linked_ibans = {item.iban for item in list_bank_accounts(pending.account_id)}
        offered_accounts = [
            OfferedAccount(item.iban, item.name, is_linked=item.iban in linked_ibans)
            for item in pending.granted_accounts
        ]
    return ConsentResult(
        pending.account_id, pending.bank_name, pending.bank_account, offered_accounts
    )


def _get_bank(bank_id: str) -> Bank:
    for bank in get_bank_gateway().list_banks():
        if bank.id == bank_id:
            return bank
    raise InvalidInputError("bankId is not a supported bank", {"bankId": CommonFieldError.INVALID})


def _hash_state(state: str) -> bytes:
    return compute_keyed_hash("consent-state", state)


def get_bank_return_url() -> str:
    """Return the page to which banks redirect. They accept only HTTPS, and it opens the app."""
    return f"{get_settings().public_base_url}/web/bank-consent"
