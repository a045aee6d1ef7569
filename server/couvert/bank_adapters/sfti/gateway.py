"""The `BankGateway` for linked bank accounts."""

import logging
from collections.abc import Sequence
from contextlib import suppress
from dataclasses import replace
from datetime import timedelta
from http import HTTPStatus

from couvert.bank_adapters.sfti import oauth, statuses
from couvert.bank_adapters.sfti.client import PaymentClient, list_accounts
from couvert.bank_adapters.sfti.config import BankConfig
from couvert.bank_adapters.sfti.payment_body import build_payment_body
from couvert.bank_adapters.sfti.responses import Submission, parse_response
from couvert.bank_adapters.sfti.session import BankSession
from couvert.bank_adapters.transfers import build_transfer
from couvert.core.clock import get_now
from couvert.payments.errors import (
    BankNotReachedError,
    BankUnavailableError,
    ConsentExpiredError,
    InvalidConsentError,
)
from couvert.payments.gateway import (
    Bank,
    Consent,
    ConsentGrant,
    ConsentRequest,
    ConsentResponse,
    GrantedAccount,
    PaymentOrder,
    PaymentStatus,
    StatusReport,
    UserDevice,
)
from couvert.swiss_payments.credit_transfer import InvalidTransferError
from couvert.swiss_payments.iban import is_valid_iban, normalize_iban

logger = logging.getLogger(__name__)

# For all requests of one method together. The app waits 15 seconds for Couvert.
TIMEOUT_SECONDS = 10
# ISO 20022's transacting account, which SFTI recommends, and its current account.
PAYMENT_ACCOUNT_TYPES = ("TRAN", "CACC")
# The bank has marked the payment for deletion, or refuses to delete it.
NOT_DELETED_STATUSES = (
    HTTPStatus.CREATED,
    HTTPStatus.BAD_REQUEST,
    HTTPStatus.FORBIDDEN,
    HTTPStatus.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED,
    HTTPStatus.NOT_IMPLEMENTED,
)


class SftiBankGateway:
    """The API has no idempotency key, so an order that may have arrived is never sent again."""

    def __init__(
        self, configs: Sequence[BankConfig], timeout_seconds: float = TIMEOUT_SECONDS
    ) -> None:
        self._configs = {config.id: config for config in configs}
        self._timeout_seconds = timeout_seconds

    def list_banks(self) -> Sequence[Bank]:
        return [
            Bank(bank.id, bank.name, str(bank.e_banking_url) if bank.e_banking_url else None)
            for bank in self._configs.values()
        ]

    def start_consent(self, request: ConsentRequest) -> str:
        with self._open_session(request.bank_id, request.user_device) as session:
            return oauth.create_authorization_url(session, request)

    def complete_consent(self, response: ConsentResponse) -> ConsentGrant:
        with self._open_session(response.bank_id, response.user_device) as session:
            tokens = oauth.fetch_tokens(session, response)
            try:
                accounts = _list_payment_accounts(session, tokens)
            except (BankUnavailableError, InvalidConsentError):
                # Couvert never stores these tokens, so it could not revoke them later.
                with suppress(BankUnavailableError):
                    oauth.revoke_tokens(session, tokens)
                raise
            lifetime = timedelta(days=session.config.consent_lifetime_days)
            return ConsentGrant(tokens.model_dump_json(), get_now() + lifetime, accounts)

    def revoke_consent(self, bank_id: str, token: str) -> None:
        with self._open_session(bank_id, None) as session, suppress(ConsentExpiredError):
            oauth.revoke_tokens(session, oauth.parse_tokens(token))

    def create_payment(self, consent: Consent, order: PaymentOrder) -> StatusReport:
        if order.is_resubmission:
            return statuses.OUTCOME_UNKNOWN
        with self._open_session(consent.bank_id, consent.user_device) as session:
            config = session.config
            try:
                transfer = build_transfer(order)
                body = build_payment_body(transfer, consent.iban, config.initiating_party_id)
            except InvalidTransferError as error:
                logger.error("Payment %s is invalid: %s", order.payment_id, error)
                return StatusReport(PaymentStatus.REJECTED)
            client = PaymentClient(session, consent)
            # Without this, every payment during an outage would end with an unknown outcome.
            client.check_availability()
            response = client.submit_payment(body)
        if response.status_code in (HTTPStatus.BAD_REQUEST, HTTPStatus.FORBIDDEN):
            return statuses.convert_bad_request(response.content)
        submission = parse_response(response, HTTPStatus.CREATED, Submission)
        report = statuses.build_pending_report(config.requires_approval)
        return replace(report, bank_reference=submission.submission_id)

    def cancel_payment(self, consent: Consent, order: PaymentOrder) -> StatusReport:
        if order.bank_reference is None:
            return statuses.OUTCOME_UNKNOWN
        with self._open_session(consent.bank_id, consent.user_device) as session:
            client = PaymentClient(session, consent)
            response = client.delete_payment(order.bank_reference)
            if response.status_code == HTTPStatus.OK:
                return StatusReport(PaymentStatus.CANCELLED)
            if response.status_code not in NOT_DELETED_STATUSES:
                raise BankUnavailableError(f"The deletion returned HTTP {response.status_code}")
            response = client.fetch_status(order.bank_reference)
            return statuses.convert_status_response(response, session.config.requires_approval)

    def get_payment_status(self, consent: Consent, order: PaymentOrder) -> StatusReport:
        if order.bank_reference is None:
            return statuses.OUTCOME_UNKNOWN
        with self._open_session(consent.bank_id, consent.user_device) as session:
            response = PaymentClient(session, consent).fetch_status(order.bank_reference)
            return statuses.convert_status_response(response, session.config.requires_approval)

    def _open_session(self, bank_id: str, user_device: UserDevice | None) -> BankSession:
        if bank_id not in self._configs:
            logger.error("Bank %s is not in BANKS_FILE", bank_id)
            raise BankNotReachedError(f"Bank {bank_id} is not configured")
        return BankSession(self._configs[bank_id], user_device, self._timeout_seconds)


def _list_payment_accounts(session: BankSession, tokens: oauth.Tokens) -> list[GrantedAccount]:
    """Return each IBAN once, although a bank can list it for each of its currencies."""
    accounts_by_iban: dict[str, GrantedAccount] = {}
    try:
        for item in list_accounts(session, tokens):
            iban = normalize_iban(item.account.identification)
            if item.account_type_code in PAYMENT_ACCOUNT_TYPES and is_valid_iban(iban):
                accounts_by_iban.setdefault(iban, GrantedAccount(iban, item.designation))
    except ConsentExpiredError:
        raise InvalidConsentError("The consent does not allow listing accounts") from None
    return list(accounts_by_iban.values())
