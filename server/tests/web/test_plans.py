from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from couvert.accounts.models import MemberAccess, Plan, Role
from couvert.accounts.queries import get_owner
from couvert.core.database import db
from couvert.subscriptions.lifecycle import upgrade_plan
from couvert.subscriptions.models import SubscriptionBill
from tests.factories.accounts import (
    create_business_account,
    create_client,
    create_member,
    create_user,
)
from tests.support.events import capture_events
from tests.support.mailbox import list_subjects
from tests.support.tasks import run_queued_tasks


@pytest.fixture
def account(app, time_machine):
    time_machine.move_to(datetime(2027, 1, 9, 12, tzinfo=UTC))
    return create_business_account(starter_uploads_used=18, storage_used_bytes=48 * 1024**2)


def open_plan_page(browser, account, user=None):
    [description] = create_client(account).get("/accounts").json["items"]
    browser.sign_in((user or get_owner(account.id)).email, start_url=description["webAppUrl"])


def upgrade_to_standard(browser):
    browser.follow_link("Upgrade to Standard")
    browser.submit_form("Upgrade for CHF 119.00")


def cancel_plan(browser):
    browser.follow_link("Cancel plan")
    browser.submit_form("Cancel plan")


def post_with_csrf_token(browser, path):
    csrf_token = browser.page.forms[0].fields["csrf_token"]
    browser.open_url(path, method="POST", data={"csrf_token": csrf_token})


def test_page_shows_the_usage_of_the_plan(browser, account):
    open_plan_page(browser, account)

    assert "Starter uploads 18 of 25 used Storage 48 MB of 2 GB used" in browser.text


def test_upgrade_changes_the_plan_in_the_app(browser, account):
    open_plan_page(browser, account)

    upgrade_to_standard(browser)

    assert create_client(account).get("/accounts").json["items"][0]["plan"] == "standard"


def test_upgrade_emits_an_account_event(browser, account):
    open_plan_page(browser, account)

    with capture_events(get_owner(account.id)) as events:
        upgrade_to_standard(browser)

    assert [event["type"] for event in events] == ["account_changed"]


def test_upgrade_sent_twice_is_billed_once(browser, account):
    open_plan_page(browser, account)
    upgrade_to_standard(browser)

    post_with_csrf_token(browser, f"/web/accounts/{account.id}/upgrade/standard")

    assert db.session.scalars(select(SubscriptionBill.plan)).all() == ["standard"]


def test_cancelled_plan_shows_its_last_day(browser, account):
    open_plan_page(browser, account)
    upgrade_to_standard(browser)

    cancel_plan(browser)

    assert "Ends on 08.01.2028" in browser.text


def test_cancelled_plan_can_be_resumed(browser, account):
    open_plan_page(browser, account)
    upgrade_to_standard(browser)
    cancel_plan(browser)

    browser.submit_form("Keep my plan")

    assert "Renews on 09.01.2028" in browser.text


def test_form_without_csrf_token_changes_nothing(browser, account):
    open_plan_page(browser, account)

    browser.open_url(f"/web/accounts/{account.id}/upgrade/standard", method="POST")

    assert (browser.heading, account.plan) == ("This page has expired", "starter")


def test_member_with_assigned_access_sees_no_usage(browser, account):
    open_plan_page(browser, account, create_member(account, access=MemberAccess.ASSIGNED).user)

    assert "18 of 25" not in browser.text
    assert "48 MB" not in browser.text


def test_member_is_offered_no_upgrade(browser, account):
    open_plan_page(browser, account, create_member(account).user)

    assert "Only owners and admins can change the plan." in browser.text
    assert "Upgrade to" not in browser.text


@pytest.mark.parametrize("action", ["upgrade/standard", "cancel", "resume"])
def test_member_cannot_change_the_plan(browser, account, action):
    open_plan_page(browser, account, create_member(account).user)

    post_with_csrf_token(browser, f"/web/accounts/{account.id}/{action}")

    assert browser.response.status_code == 403


def test_purchase_is_confirmed_once_to_the_buyer_and_the_owner(browser, account):
    admin = create_member(account, Role.ADMIN).user
    open_plan_page(browser, account, admin)

    upgrade_to_standard(browser)
    post_with_csrf_token(browser, f"/web/accounts/{account.id}/upgrade/standard")

    assert list_subjects(admin.email).count("Couvert Standard is active") == 1
    assert list_subjects(get_owner(account.id).email).count("Couvert Standard is active") == 1


def test_sign_in_with_another_login_is_explained(browser, account):
    open_plan_page(browser, account, create_user())

    assert "This account belongs to another login." in browser.text


def test_expired_session_buys_nothing(browser, account, time_machine):
    open_plan_page(browser, account)
    browser.follow_link("Upgrade to Standard")
    time_machine.shift(timedelta(minutes=15))

    browser.submit_form("Upgrade for CHF 119.00")

    assert "Your session has ended, and nothing was changed." in browser.text
    assert account.plan == "starter"


def test_upgrade_form_shows_the_vat(browser, account):
    open_plan_page(browser, account)

    browser.follow_link("Upgrade to Standard")

    assert "Includes 8.1% VAT (CHE-123.456.788 MWST) CHF 8.92" in browser.text


def test_upgrade_form_names_the_bill_that_stays_open(browser, account):
    upgrade_plan(account.id, Plan.STANDARD)
    run_queued_tasks()
    open_plan_page(browser, account)

    browser.follow_link("Upgrade to Premium")

    assert "remains payable too, with CHF 119.00 open" in browser.text


def test_overdue_bill_replaces_the_upgrade(browser, account, time_machine):
    upgrade_plan(account.id, Plan.STANDARD)
    run_queued_tasks()
    time_machine.shift(timedelta(days=31))

    open_plan_page(browser, account)

    assert "is overdue, with CHF 119.00 open" in browser.text
    assert "Upgrade to Premium" not in browser.text
