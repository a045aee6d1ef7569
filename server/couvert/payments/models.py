from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from couvert.auth.models import User
from couvert.core.clock import get_now
from couvert.core.database import AccountId, Base, CreatedAt, PrimaryKey
from couvert.core.encrypted_types import EncryptedJson, EncryptedText
from couvert.documents.models import OptionalUserId, UserId
from couvert.payments.gateway import Consent, PaymentOrder, PaymentStatus
from couvert.swiss_payments.address import Address
from couvert.swiss_payments.currency import Currency
from couvert.swiss_payments.references import get_reference_type

UNSETTLED_STATUSES = (PaymentStatus.PENDING, PaymentStatus.SENT)


class BankAccountStatus(StrEnum):
    ACTIVE = "active"
    EXPIRED = "expired"
    REMOVED = "removed"


class SourceType(StrEnum):
    BANK = "bank"
    TRANSACTION = "transaction"


class BankAccount(Base):
    """A linked bank account. A removed one stays, without its token, for the payment records."""

    __tablename__ = "bank_accounts"
    __table_args__ = (UniqueConstraint("account_id", "iban_hash"),)

    id: Mapped[PrimaryKey]
    account_id: Mapped[AccountId]
    bank_id: Mapped[str] = mapped_column(EncryptedText)
    bank_name: Mapped[str] = mapped_column(EncryptedText)
    iban: Mapped[str] = mapped_column(EncryptedText)
    iban_hash: Mapped[bytes]
    consent_token: Mapped[str] = mapped_column(EncryptedText)
    consent_expires_at: Mapped[datetime] = mapped_column(index=True)
    is_removed: Mapped[bool]
    created_at: Mapped[CreatedAt]

    @property
    def status(self) -> BankAccountStatus:
        if self.is_removed:
            return BankAccountStatus.REMOVED
        is_expired = self.consent_expires_at <= get_now()
        return BankAccountStatus.EXPIRED if is_expired else BankAccountStatus.ACTIVE

    @property
    def iban_masked(self) -> str:
        return f"{self.iban[:2]}•• •••• {self.iban[-4:]}"

    @property
    def consent(self) -> Consent:
        return Consent(self.bank_id, self.consent_token, self.iban, self.consent_expires_at)


class PendingConsent(Base):
    """A consent from the redirect to the bank until `expires_at`, with its result once known."""

    __tablename__ = "pending_consents"

    id: Mapped[PrimaryKey]
    account_id: Mapped[AccountId] = mapped_column(index=True)
    user_id: Mapped[UserId]
    state_hash: Mapped[bytes] = mapped_column(unique=True)
    code_verifier: Mapped[str] = mapped_column(EncryptedText)
    bank_id: Mapped[str] = mapped_column(EncryptedText)
    bank_name: Mapped[str] = mapped_column(EncryptedText)
    expires_at: Mapped[datetime]
    # Both are set by the completion. A declined consent has no bank account.
    code_hash: Mapped[bytes | None]
    bank_account_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("bank_accounts.id", ondelete="CASCADE"), index=True
    )

    bank_account: Mapped[BankAccount | None] = relationship()


class Payment(Base):
    """One attempt to pay an invoice. It holds a copy of the details that the user confirmed."""

    __tablename__ = "payments"
    __table_args__ = (
        UniqueConstraint("account_id", "client_id"),
        Index(
            "uq_payments_effective_invoice",
            "invoice_id",
            unique=True,
            postgresql_where=text("status IN ('pending', 'sent', 'executed')"),
        ),
        Index("ix_payments_due", "next_poll_at", postgresql_where=text("next_poll_at IS NOT NULL")),
        Index(
            "ix_payments_reconciliation",
            "amount",
            postgresql_where=text("source_type = 'transaction'"),
        ),
        CheckConstraint("amount > 0", name="amount_positive"),
        # A payment without a bank account leaves the operator's account.
        CheckConstraint(
            "(source_type = 'bank') = (bank_account_id IS NOT NULL)", name="source_consistent"
        ),
    )

    id: Mapped[PrimaryKey]
    account_id: Mapped[AccountId]
    invoice_id: Mapped[UUID] = mapped_column(ForeignKey("invoices.id"), index=True)
    client_id: Mapped[UUID]
    confirmed_by_id: Mapped[OptionalUserId]
    source_type: Mapped[SourceType]
    bank_account_id: Mapped[UUID | None] = mapped_column(ForeignKey("bank_accounts.id"), index=True)

    invoice_version: Mapped[int]
    creditor_name: Mapped[str] = mapped_column(EncryptedText)
    creditor_address: Mapped[dict[str, str | None]] = mapped_column(EncryptedJson)
    iban: Mapped[str] = mapped_column(EncryptedText)
    reference: Mapped[str | None] = mapped_column(EncryptedText)
    message: Mapped[str | None] = mapped_column(EncryptedText)
    amount: Mapped[Decimal]
    currency: Mapped[Currency]
    execution_date: Mapped[date]

    status: Mapped[PaymentStatus] = mapped_column(default=PaymentStatus.PENDING)
    bank_message: Mapped[str | None] = mapped_column(EncryptedText)
    created_at: Mapped[CreatedAt]
    # Both are committed before the bank is called. From then on the bank may hold the payment.
    submission_attempted_at: Mapped[datetime | None]
    submission_attempt_count: Mapped[int] = mapped_column(default=0)
    accepted_at: Mapped[datetime | None]
    sent_at: Mapped[datetime | None]
    settled_at: Mapped[datetime | None]
    # None once the status is final.
    next_poll_at: Mapped[datetime | None]
    # Whether a statement of the collection account has shown this payment's debit.
    is_reconciled: Mapped[bool] = mapped_column(default=False)

    bank_account: Mapped[BankAccount | None] = relationship()
    confirmed_by: Mapped[User | None] = relationship()

    @property
    def is_unsettled(self) -> bool:
        return self.status in UNSETTLED_STATUSES

    @property
    def consent(self) -> Consent | None:
        return self.bank_account.consent if self.bank_account else None

    @property
    def order(self) -> PaymentOrder:
        return PaymentOrder(
            payment_id=self.id,
            creditor_name=self.creditor_name,
            creditor_address=Address(**self.creditor_address),
            iban=self.iban,
            reference=self.reference,
            reference_type=get_reference_type(self.iban, self.reference),
            message=self.message,
            amount=self.amount,
            currency=self.currency,
            execution_date=self.execution_date,
        )
