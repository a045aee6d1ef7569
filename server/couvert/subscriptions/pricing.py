"""Which plans an account can buy, and what they cost."""

from datetime import date, timedelta
from decimal import Decimal

from dateutil.relativedelta import relativedelta

from couvert.accounts.models import Account, Plan
from couvert.core.clock import get_today
from couvert.core.config import get_settings
from couvert.core.database import db
from couvert.subscriptions.models import Subscription, SubscriptionBill

DAYS_PER_YEAR = 365
NO_CHARGE = Decimal("0.00")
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
        period_start=period_start,
        period_end=period_start + relativedelta(years=1) - timedelta(days=1),
        issue_date=get_today(),
    )


def build_upgrade_bill(account: Account, plan: Plan) -> SubscriptionBill:
    """Return an unsaved bill from today, less the days of the current plan that were billed."""
    subscription = db.session.get(Subscription, account.id)
    unused_days = (subscription.renewal_date - get_today()).days if subscription else 0
    credited_days = max(0, min(unused_days, DAYS_PER_YEAR))
    credit = get_yearly_price(account.plan) * credited_days / DAYS_PER_YEAR
    return build_bill(account, plan, get_today(), round(credit, 2))
