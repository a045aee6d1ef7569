"""The interface through which Couvert reaches banks. docs/bank-adapter.md has the contract."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from flask import current_app

from couvert.core.translations import Language
from couvert.swiss_payments.address import Address, Party
from couvert.swiss_payments.currency import Currency
from couvert.swiss_payments.references import ReferenceType


class PaymentStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    EXECUTED = "executed"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


class PaymentNotice(StrEnum):
    """Why an unsettled payment needs the user's attention."""

    AWAITING_APPROVAL = "awaiting_approval"
    OUTCOME_UNKNOWN = "outcome_unknown"


@dataclass(frozen=True)
class Bank:
    """The app opens `e_banking_url` for a payment that needs the user's attention."""

    id: str
    name: str
    e_banking_url: str | None = None


@dataclass(frozen=True, repr=False)
class UserDevice:
    """The client of the user who caused a call. `user_agent` is printable ASCII."""

    ip_address: str
    user_agent: str


@dataclass(frozen=True)
class ConsentRequest:
    """An OAuth 2.0 authorization request.

    Attributes:
        code_challenge: The PKCE challenge, method S256.
        iban: The bank account to preselect, when the user renews a consent.
    """

    bank_id: str
    state: str
    code_challenge: str
    redirect_uri: str
    language: Language
    iban: str | None
    user_device: UserDevice | None = None


@dataclass(frozen=True, repr=False)
class ConsentResponse:
    """The bank's redirect for the `ConsentRequest` with this `state`, which Couvert has verified.

    Attributes:
        issuer: The `iss` parameter of the redirect (RFC 9207). The adapter verifies it.
    """

    bank_id: str
    state: str
    code: str
    code_verifier: str
    redirect_uri: str
    issuer: str | None = None
    user_device: UserDevice | None = None


@dataclass(frozen=True, repr=False)
class GrantedAccount:
    """A payment account that a consent covers. `name` is the bank's label for it."""

    iban: str
    name: str | None = None


@dataclass(frozen=True, repr=False)
class ConsentGrant:
    """A new consent. `token` is opaque to Couvert, stored encrypted, and shared by `accounts`."""

    token: str
    expires_at: datetime
    accounts: Sequence[GrantedAccount]


@dataclass(frozen=True)
class Consent:
    """The permission to pay from `iban`. `consent_tokens.renew_token` replaces its `token`.

    Attributes:
        id: The same for all bank accounts of one `ConsentGrant`.
        user_device: None for a call that no user caused.
    """

    id: UUID
    bank_id: str
    token: str = field(repr=False)
    iban: str = field(repr=False)
    expires_at: datetime
    user_device: UserDevice | None = None


@dataclass(frozen=True, repr=False)
class PaymentOrder:
    """What the user confirmed, and what is known of its submission.

    Attributes:
        payment_id: The idempotency key.
        ultimate_debtor: Whom the creditor sees as the payer. Its address can be incomplete. None
            for a payment that release 1.0.0 confirmed.
        is_resubmission: For `create_payment`: whether an earlier call may have reached the bank.
        is_from_other_adapter: For `create_payment`: whether another adapter, or release 1.0.0,
            made the first of those calls.
        bank_reference: The latest `StatusReport.bank_reference`.
    """

    payment_id: UUID
    creditor_name: str
    creditor_address: Address
    iban: str
    reference: str | None
    reference_type: ReferenceType
    message: str | None
    amount: Decimal
    currency: Currency
    execution_date: date
    ultimate_debtor: Party | None = None
    is_resubmission: bool = False
    is_from_other_adapter: bool = False
    bank_reference: str | None = None


@dataclass(frozen=True)
class StatusReport:
    """A payment's status at the bank.

    Attributes:
        message: The reason for a rejection. The user sees it unchanged.
        booking_date: The day on which the bank debited an executed payment. It becomes the paid
            date. Without it, that is the day of the report.
        bank_reference: The bank's id for the payment, stored encrypted. None keeps the stored one.
        notice: Shown in the timeline of an unsettled payment, until a report has none.
        next_poll_at: When the next poll is useful. None selects Couvert's own schedule.
    """

    status: PaymentStatus
    message: str | None = None
    booking_date: date | None = None
    bank_reference: str | None = field(default=None, repr=False)
    notice: PaymentNotice | None = None
    next_poll_at: datetime | None = None


class BankGateway(Protocol):
    """A `consent` of None selects the operator's collection account.

    Every method raises `BankUnavailableError` when the bank's answer is unknown, or its subclass
    `BankNotReachedError` when the request was certainly not sent. The payment methods raise
    `ConsentExpiredError` when the bank refuses `consent` and therefore does nothing. They run
    under the payment's row lock, and its transaction stores their report.
    """

    def list_banks(self) -> Sequence[Bank]:
        """Return the banks that users can link."""

    def start_consent(self, request: ConsentRequest) -> str:
        """Return the URL of the bank's consent page."""

    def complete_consent(self, response: ConsentResponse) -> ConsentGrant:
        """Exchange the authorization code, or raise `InvalidConsentError`."""

    def revoke_consent(self, bank_id: str, token: str) -> None:
        """Revoke the consent of `token`. One that is already invalid is no error."""

    def create_payment(self, consent: Consent | None, order: PaymentOrder) -> StatusReport:
        """Submit `order`. For a known `payment_id`, create nothing and return its status.

        If `order.is_resubmission` and the bank has no idempotency key, send nothing and return
        PENDING with the notice OUTCOME_UNKNOWN.
        """

    def cancel_payment(self, consent: Consent | None, order: PaymentOrder) -> StatusReport:
        """Return CANCELLED if the bank will never execute the payment, and else its status."""

    def get_payment_status(self, consent: Consent | None, order: PaymentOrder) -> StatusReport:
        """Return the status of a payment that the bank has accepted."""


def get_bank_gateway() -> BankGateway:
    gateway: BankGateway = current_app.extensions["bank_gateway"]
    return gateway
