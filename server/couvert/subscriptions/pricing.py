"""Which plans an account can buy, and what they cost."""

from datetime import date, timedelta
from decimal import Decimal

from dateutil.relativedelta import relativedelta

from couvert.accounts.models import Account, Plan
from couvert.core.clock import get_today
from couvert.core.config import get_settings
from couvert.subscriptions.models import GRACE_PERIOD, PAYMENT_TERM, SubscriptionBill
from couvert.subscriptions.queries import find_subscription, get_latest_bill

DAYS_PER_YEAR = 365
NO_CHARGE = Decimal("0.00")
MIN_BILL_AMOUNT = Decimal("0.01")
UPGRADES = {
    Plan.FREE: (Plan.STANDARD, Plan.PREMIUM),
    Plan.STARTER: (Plan.STANDARD, Plan.PREMIUM),
    Plan.STANDARD: (Plan.PREMIUM,),
    Plan.PREMIUM: (),
}


def get_yearly_price(plan: Plan) -> Decimal:
    settings = get_settings()
    prices = {Plan.STANDARD: settings.standard_price_chf, Plan.PREMIUM: settings.premium_price_chf}
    return prices.get(plan, NO_CHARGE)


def build_bill(
    account: Account, plan: Plan, period_start: date, credit_chf: Decimal = NO_CHARGE
) -> SubscriptionBill:
    """Return an unsaved bill for one year of `plan` from `period_start`."""
    return SubscriptionBill(
        account_id=account.id,
        plan=plan,
        price_chf=get_yearly_price(plan),
        credit_chf=credit_chf,
        vat_rate=get_settings().vat_rate_percent,
        period_start=period_start,
        period_end=period_start + relativedelta(years=1) - timedelta(days=1),
        issue_date=get_today(),
        deadline=get_today() + PAYMENT_TERM + GRACE_PERIOD,
    )


def build_upgrade_bill(account: Account, plan: Plan) -> SubscriptionBill:
    """Return an unsaved bill from today, less the days of the current plan that were billed."""
    max_credit = get_yearly_price(plan) - MIN_BILL_AMOUNT
    return build_bill(account, plan, get_today(), min(_compute_credit(account), max_credit))


def _compute_credit(account: Account) -> Decimal:
    subscription = find_subscription(account.id)
    if subscription is None:
        return NO_CHARGE
    latest_bill = get_latest_bill(account.id)
    unused_days = (subscription.renewal_date - get_today()).days
    credited_days = max(0, min(unused_days, DAYS_PER_YEAR))
    return round(latest_bill.price_chf * credited_days / DAYS_PER_YEAR, 2)
