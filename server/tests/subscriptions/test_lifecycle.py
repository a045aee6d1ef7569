from datetime import UTC, date, datetime
from decimal import Decimal

import pytest
from sqlalchemy import select

from couvert.accounts.models import Plan, RedirectStatus
from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.errors import ConflictError
from couvert.subscriptions.collection import set_paid_amount
from couvert.subscriptions.lifecycle import set_cancellation, upgrade_plan
from couvert.subscriptions.models import SubscriptionBill
from couvert.subscriptions.queries import get_latest_bill
from couvert.subscriptions.tasks import enqueue_ended_periods
from tests.factories.accounts import create_account, create_business_account
from tests.support.tasks import pop_queued_tasks, run_queued_tasks

FIRST_DAY = datetime(2027, 1, 9, 12, tzinfo=UTC)
LAST_DAY = datetime(2028, 1, 8, 12, tzinfo=UTC)
RENEWAL_DAY = datetime(2028, 1, 9, 12, tzinfo=UTC)


@pytest.fixture(autouse=True)
def start_on_first_day(time_machine):
    time_machine.move_to(FIRST_DAY)


@pytest.fixture
def run_renewal(time_machine):
    def run_at(instant):
        db.session.commit()
        time_machine.move_to(instant)
        enqueue_ended_periods()
        run_queued_tasks()

    return run_at


def subscribe_account(account):
    upgrade_plan(account.id, Plan.STANDARD)
    set_paid_amount(get_latest_bill(account.id), Decimal("119.00"))
    db.session.commit()
    pop_queued_tasks()
    return account


def list_bills():
    bills = db.session.scalars(select(SubscriptionBill).order_by(SubscriptionBill.number))
    return [(bill.period_start, bill.period_end, bill.amount_chf) for bill in bills]


def test_upgrade_applies_at_once():
    assert subscribe_account(create_account()).plan == "standard"


def test_upgrade_bills_one_year():
    subscribe_account(create_account())

    assert list_bills() == [(date(2027, 1, 9), date(2028, 1, 8), Decimal("119.00"))]


def test_upgrade_to_premium_credits_the_unused_days(time_machine):
    account = subscribe_account(create_account())
    # 73 of 365 days remain, a fifth of CHF 119.00.
    time_machine.move_to(datetime(2027, 10, 28, 12, tzinfo=UTC))

    upgrade_plan(account.id, Plan.PREMIUM)

    assert list_bills()[1] == (date(2027, 10, 28), date(2028, 10, 27), Decimal("215.20"))


def test_credit_uses_the_billed_price_after_a_price_change(settings, monkeypatch):
    account = subscribe_account(create_account())
    monkeypatch.setattr(settings, "standard_price_chf", Decimal("149.00"))

    upgrade_plan(account.id, Plan.PREMIUM)

    assert list_bills()[1] == (date(2027, 1, 9), date(2028, 1, 8), Decimal("120.00"))


@pytest.mark.parametrize("plan", [Plan.FREE, Plan.STARTER, Plan.STANDARD])
def test_only_a_higher_plan_is_sold(plan):
    account = create_account(plan=Plan.STANDARD)

    with pytest.raises(ConflictError):
        upgrade_plan(account.id, plan)


def test_renewal_bills_the_next_year_once(run_renewal):
    subscribe_account(create_account())

    run_renewal(RENEWAL_DAY)
    run_renewal(RENEWAL_DAY)

    assert list_bills()[1:] == [(date(2028, 1, 9), date(2029, 1, 8), Decimal("119.00"))]


def test_cancelled_plan_lasts_until_its_last_day(run_renewal):
    account = subscribe_account(create_account())
    set_cancellation(account.id, is_cancelled=True)

    run_renewal(LAST_DAY)

    assert account.plan == "standard"


def test_cancelled_private_account_returns_to_free_without_redirecting(run_renewal):
    account = subscribe_account(create_account(redirect_status=RedirectStatus.ACTIVE))
    set_cancellation(account.id, is_cancelled=True)

    run_renewal(RENEWAL_DAY)

    assert (account.plan, account.redirect_status) == ("free", "off")


def test_cancelled_business_account_returns_to_starter_with_its_counter(run_renewal):
    account = subscribe_account(create_business_account(starter_uploads_used=18))
    set_cancellation(account.id, is_cancelled=True)

    run_renewal(RENEWAL_DAY)

    assert (account.plan, account.starter_uploads_used) == ("starter", 18)


def test_account_awaiting_deletion_is_not_billed_again(run_renewal):
    subscribe_account(create_account(deletion_due_at=get_now()))

    run_renewal(RENEWAL_DAY)

    assert len(list_bills()) == 1


def test_plan_set_by_the_operator_is_not_billed(app, run_renewal):
    account = subscribe_account(create_account())

    app.test_cli_runner().invoke(args=f"subscriptions set-plan {account.id} premium")
    run_renewal(RENEWAL_DAY)

    assert (account.plan, len(list_bills())) == ("premium", 1)
