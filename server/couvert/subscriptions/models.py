from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Identity
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from couvert.accounts.models import Plan
from couvert.core.database import AccountId, Base, PrimaryKey
from couvert.swiss_payments.camt.transactions import MessageType
from couvert.swiss_payments.references import create_qr_reference
from couvert.swiss_payments.vat import compute_vat_in_gross

FIRST_BILL_NUMBER = 10001
PAYMENT_TERM = timedelta(days=30)
GRACE_PERIOD = timedelta(days=60)


class Subscription(Base):
    """The billing of `Account.plan`. A plan that the operator has set has no subscription."""

    __tablename__ = "subscriptions"

    account_id: Mapped[AccountId] = mapped_column(primary_key=True)
    period_end: Mapped[date]
    is_cancelled: Mapped[bool] = mapped_column(default=False)

    @property
    def renewal_date(self) -> date:
        return self.period_end + timedelta(days=1)


class SubscriptionBill(Base):
    """The account's row lock protects it."""

    __tablename__ = "subscription_bills"

    id: Mapped[PrimaryKey]
    account_id: Mapped[AccountId] = mapped_column(index=True)
    number: Mapped[int] = mapped_column(Identity(start=FIRST_BILL_NUMBER), unique=True)
    plan: Mapped[Plan]
    price_chf: Mapped[Decimal]
    credit_chf: Mapped[Decimal]
    # In percent, included in the price. None on a bill of release 1.0.0.
    vat_rate: Mapped[Decimal | None]
    period_start: Mapped[date]
    period_end: Mapped[date]
    issue_date: Mapped[date]
    is_delivered: Mapped[bool] = mapped_column(default=False)
    paid_chf: Mapped[Decimal] = mapped_column(server_default="0")
    # The plan's last day unless the bill is paid. None if the bill is not collected: release 1.0.0
    # issued it, or the operator has closed it or written it off.
    deadline: Mapped[date | None]
    reminder_count: Mapped[int] = mapped_column(server_default="0")
    # Whether the plan was ended while this bill was open. Paying it then restores the plan.
    has_ended_plan: Mapped[bool] = mapped_column(server_default="false")

    @hybrid_property
    def amount_chf(self) -> Decimal:
        return self.price_chf - self.credit_chf

    @hybrid_property
    def open_chf(self) -> Decimal:
        """Negative if too much was paid."""
        return self.amount_chf - self.paid_chf

    @property
    def vat_chf(self) -> Decimal:
        return compute_vat_in_gross(self.amount_chf, self.vat_rate or Decimal(0))

    @property
    def due_date(self) -> date:
        return self.issue_date + PAYMENT_TERM

    @property
    def reference(self) -> str:
        return create_qr_reference(str(self.number))


class BillingTransaction(Base):
    """A bill's payment, its reversal or a batch of credits, as one type of message states it."""

    __tablename__ = "billing_transactions"

    deduplication_key: Mapped[str] = mapped_column(primary_key=True)
    # None for a credit that names no bill.
    bill_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("subscription_bills.id", ondelete="SET NULL"), index=True
    )
    message_type: Mapped[MessageType]
    value_date: Mapped[date]
    # Negative for a reversal.
    amount: Mapped[Decimal]
    is_batch_total: Mapped[bool]


class BillingStatement(Base):
    """The period of an imported camt.053 of the billing account."""

    __tablename__ = "billing_statements"

    first_day: Mapped[date] = mapped_column(primary_key=True)
    last_day: Mapped[date] = mapped_column(primary_key=True)
    opening_balance: Mapped[Decimal | None]
    closing_balance: Mapped[Decimal]
