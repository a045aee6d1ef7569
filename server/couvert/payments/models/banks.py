from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from couvert.core.clock import get_now
from couvert.core.database import AccountId, Base, CreatedAt, PrimaryKey
from couvert.core.encrypted_types import EncryptedText
from couvert.documents.models import UserId
from couvert.invoices.column_types import EncryptedValue
from couvert.payments.gateway import Consent, GrantedAccount

# The `Payment.bank_key` of the operator's bank, and of a payment that is not being polled.
DEFAULT_BANK_KEY = UUID(int=0)


class BankAccountStatus(StrEnum):
    ACTIVE = "active"
    EXPIRED = "expired"
    REMOVED = "removed"


class BankConsent(Base):
    """The token that the bank accounts of one consent share.

    `renew_token` locks the row on a second connection, so no payment call may hold its lock.
    """

    __tablename__ = "bank_consents"

    id: Mapped[PrimaryKey]
    account_id: Mapped[AccountId] = mapped_column(index=True)
    bank_id: Mapped[str] = mapped_column(EncryptedText)
    token: Mapped[str] = mapped_column(EncryptedText)
    expires_at: Mapped[datetime]


class ConsentRevocation(Base):
    """A token that its bank has yet to revoke. It names no account, so it can outlive a purge."""

    __tablename__ = "consent_revocations"

    id: Mapped[PrimaryKey]
    bank_id: Mapped[str] = mapped_column(EncryptedText)
    token: Mapped[str] = mapped_column(EncryptedText)
    created_at: Mapped[CreatedAt]


class BankAccount(Base):
    """A linked bank account. A removed one stays, without a consent, for the payment records."""

    __tablename__ = "bank_accounts"
    __table_args__ = (
        UniqueConstraint("account_id", "iban_hash"),
        CheckConstraint("is_removed = (bank_consent_id IS NULL)", name="consent_consistent"),
    )

    id: Mapped[PrimaryKey]
    account_id: Mapped[AccountId]
    bank_id: Mapped[str] = mapped_column(EncryptedText)
    bank_name: Mapped[str] = mapped_column(EncryptedText)
    iban: Mapped[str] = mapped_column(EncryptedText)
    iban_hash: Mapped[bytes]
    bank_consent_id: Mapped[UUID | None] = mapped_column(ForeignKey("bank_consents.id"), index=True)
    # The consent's expiry, or the earlier time at which the bank refused it.
    consent_expires_at: Mapped[datetime] = mapped_column(index=True)
    is_removed: Mapped[bool]
    created_at: Mapped[CreatedAt]

    bank_consent: Mapped[BankConsent | None] = relationship()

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
        stored = self.bank_consent
        if stored is None:
            raise LookupError(f"Bank account {self.id} is removed and has no consent")
        return Consent(stored.id, self.bank_id, stored.token, self.iban, self.consent_expires_at)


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
    # Set by the completion. A declined consent has only `code_hash`.
    code_hash: Mapped[bytes | None]
    bank_consent_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("bank_consents.id", ondelete="SET NULL"), index=True
    )
    granted_accounts: Mapped[list[GrantedAccount] | None] = mapped_column(
        EncryptedValue(list[GrantedAccount])
    )
    # The first of the linked bank accounts.
    bank_account_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("bank_accounts.id", ondelete="CASCADE"), index=True
    )

    bank_consent: Mapped[BankConsent | None] = relationship()
    bank_account: Mapped[BankAccount | None] = relationship()


class BankSchedule(Base):
    """When the payments whose `bank_key` is `id` can next be polled."""

    __tablename__ = "bank_schedules"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # The calls that have failed since the bank last responded.
    failure_count: Mapped[int] = mapped_column(server_default="0")
    # The end of the backoff, or of the lease of the task that polls the bank.
    available_at: Mapped[datetime]
