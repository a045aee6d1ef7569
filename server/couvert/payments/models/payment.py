from datetime import date, datetime, time
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    ForeignKey,
    Index,
    UniqueConstraint,
    and_,
    or_,
    text,
)
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from couvert.auth.models import User
from couvert.core.clock import ZURICH, get_today
from couvert.core.database import AccountId, Base, CreatedAt, PrimaryKey
from couvert.core.encrypted_types import EncryptedJson, EncryptedText
from couvert.documents.models import OptionalUserId
from couvert.invoices.column_types import EncryptedValue
from couvert.payments.gateway import PaymentNotice, PaymentOrder, PaymentStatus, UserDevice
from couvert.payments.models.banks import DEFAULT_BANK_KEY, BankAccount
from couvert.swiss_payments.address import Address, Party
from couvert.swiss_payments.business_days import get_previous_business_day
from couvert.swiss_payments.currency import Currency
from couvert.swiss_payments.references import get_reference_type

UNSETTLED_STATUSES = (PaymentStatus.PENDING, PaymentStatus.SENT)


class SourceType(StrEnum):
    BANK = "bank"
    TRANSACTION = "transaction"


def _get_last_reported_day(source_type: SourceType) -> datetime:
    """Return the start of the last business day whose payments should all be reported by now.

    The statement of the collection account arrives on the following business day.
    """
    day = get_previous_business_day(get_today())
    if source_type is SourceType.TRANSACTION:
        day = get_previous_business_day(day)
    return datetime.combine(day, time.min, ZURICH)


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
    ultimate_debtor: Mapped[Party | None] = mapped_column(EncryptedValue(Party))
    # The client that confirmed the payment. It is erased once the bank has the order.
    user_device: Mapped[UserDevice | None] = mapped_column(EncryptedValue(UserDevice))

    status: Mapped[PaymentStatus] = mapped_column(default=PaymentStatus.PENDING)
    bank_message: Mapped[str | None] = mapped_column(EncryptedText)
    bank_reference: Mapped[str | None] = mapped_column(EncryptedText)
    notice: Mapped[PaymentNotice | None]
    created_at: Mapped[CreatedAt]
    # Both are committed before the bank is called. From then on the bank may hold the payment.
    submission_attempted_at: Mapped[datetime | None]
    submission_attempt_count: Mapped[int] = mapped_column(default=0)
    # The class of the `BankGateway` at the first attempt. None if release 1.0.0 made that.
    gateway_name: Mapped[str | None]
    accepted_at: Mapped[datetime | None]
    sent_at: Mapped[datetime | None]
    settled_at: Mapped[datetime | None]
    # Whether a person, and not the bank, stated the final status.
    is_settled_manually: Mapped[bool] = mapped_column(default=False, server_default="false")
    # None once the status is final.
    next_poll_at: Mapped[datetime | None]
    # Selects the `BankSchedule` that polls the payment.
    bank_key: Mapped[UUID] = mapped_column(
        default=DEFAULT_BANK_KEY, server_default=str(DEFAULT_BANK_KEY)
    )
    # Whether a statement of the collection account has shown this payment's debit.
    is_reconciled: Mapped[bool] = mapped_column(default=False)

    bank_account: Mapped[BankAccount | None] = relationship()
    confirmed_by: Mapped[User | None] = relationship()

    @property
    def is_unsettled(self) -> bool:
        return self.status in UNSETTLED_STATUSES

    @hybrid_property
    def is_overdue(self) -> bool:
        """Whether the payment is unsettled although its bank should have reported the outcome.

        One that is confirmed on its execution date can miss the cut-off, and gets a day more.
        """
        day = _get_last_reported_day(self.source_type)
        return self.is_unsettled and self.execution_date <= day.date() and self.created_at < day

    @is_overdue.inplace.expression
    @classmethod
    def _match_overdue(cls) -> ColumnElement[bool]:
        days = {source_type: _get_last_reported_day(source_type) for source_type in SourceType}
        is_late = (
            and_(cls.source_type == source, cls.execution_date <= day.date(), cls.created_at < day)
            for source, day in days.items()
        )
        # Only an unsettled payment has `next_poll_at`, which is indexed.
        return and_(cls.next_poll_at.is_not(None), or_(*is_late))

    @property
    def bank_id(self) -> str | None:
        return self.bank_account.bank_id if self.bank_account else None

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
            ultimate_debtor=self.ultimate_debtor,
            bank_reference=self.bank_reference,
        )
