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
from couvert.swiss_payments.address import Address
from couvert.swiss_payments.currency import Currency
from couvert.swiss_payments.references import ReferenceType


class PaymentStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    EXECUTED = "executed"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


@dataclass(frozen=True)
class Bank:
    id: str
    name: str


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


@dataclass(frozen=True)
class Consent:
    """The permission to pay from `iban`. `token` is opaque to Couvert, and stored encrypted."""

    bank_id: str
    token: str = field(repr=False)
    iban: str = field(repr=False)
    expires_at: datetime


@dataclass(frozen=True, repr=False)
class PaymentOrder:
    """What the user confirmed. `payment_id` is the idempotency key."""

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


@dataclass(frozen=True)
class StatusReport:
    """A payment's status at the bank. The user sees the `message` of a rejection unchanged.

    `booking_date` is the day on which the bank debited an executed payment. It becomes the paid
    date. Without it, that is the day of the report.
    """

    status: PaymentStatus
    message: str | None = None
    booking_date: date | None = None


class BankGateway(Protocol):
    """A `consent` of None selects the operator's collection account.

    Every method raises `BankUnavailableError` when the bank's answer is unknown. The payment
    methods raise `ConsentExpiredError` when the bank refuses `consent` and therefore does nothing.
    """

    def list_banks(self) -> Sequence[Bank]:
        """Return the banks that users can link."""

    def start_consent(self, request: ConsentRequest) -> str:
        """Return the URL of the bank's consent page."""

    def complete_consent(
        self, bank_id: str, code: str, code_verifier: str, redirect_uri: str
    ) -> Consent:
        """Exchange the authorization `code`, or raise `InvalidConsentError`."""

    def create_payment(self, consent: Consent | None, order: PaymentOrder) -> StatusReport:
        """Submit `order`. For a known `payment_id`, create nothing and return its status."""

    def cancel_payment(self, consent: Consent | None, payment_id: UUID) -> StatusReport:
        """Return CANCELLED if the bank will never execute the payment, and else its status."""

    def get_payment_status(self, consent: Consent | None, payment_id: UUID) -> StatusReport:
        """Return the status of a payment that the bank has accepted."""


def get_bank_gateway() -> BankGateway:
    gateway: BankGateway = current_app.extensions["bank_gateway"]
    return gateway
