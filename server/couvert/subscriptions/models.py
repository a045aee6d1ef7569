from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import Identity
from sqlalchemy.orm import Mapped, mapped_column

from couvert.accounts.models import Plan
from couvert.core.database import AccountId, Base, PrimaryKey

FIRST_BILL_NUMBER = 10001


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
    __tablename__ = "subscription_bills"

    id: Mapped[PrimaryKey]
    account_id: Mapped[AccountId] = mapped_column(index=True)
    number: Mapped[int] = mapped_column(Identity(start=FIRST_BILL_NUMBER), unique=True)
    plan: Mapped[Plan]
    price_chf: Mapped[Decimal]
    credit_chf: Mapped[Decimal]
    period_start: Mapped[date]
    period_end: Mapped[date]
    issue_date: Mapped[date]
    is_delivered: Mapped[bool] = mapped_column(default=False)

    @property
    def amount_chf(self) -> Decimal:
        return self.price_chf - self.credit_chf
