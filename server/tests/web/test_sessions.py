from datetime import timedelta

import pytest

from couvert.accounts.models import Role
from couvert.core.clock import get_now
from tests.factories.accounts import (
    PASSWORD,
    create_account,
    create_business_account,
    create_client,
    create_member,
    create_user,
)
from tests.support.mailbox import read_mail_code

EMAIL = "anna@example.ch"


@pytest.fixture
def account(app):
    return create_business_account(create_user(EMAIL, address_verified=True))


def get_app_link(account, user=None):
    return create_client(account, user).get("/accounts").json["items"][0]["webAppUrl"]


def is_signed_in(browser, account):
    browser.open_url(get_app_link(account))
    return browser.heading == "Your plan"


def test_session_ends_after_fifteen_minutes_without_use(browser, account, time_machine):
    browser.sign_in(EMAIL)

    time_machine.move_to(get_now() + timedelta(minutes=15))

    assert not is_signed_in(browser, account)


def test_each_use_extends_the_session(browser, account, time_machine):
    browser.sign_in(EMAIL)
    time_machine.move_to(get_now() + timedelta(minutes=5))
    browser.open_url("/web/")

    time_machine.shift(timedelta(minutes=14))

    assert is_signed_in(browser, account)


def test_open_app_ends_the_session(browser, client, account):
    browser.sign_in(EMAIL)
    signed_in_cookie = client.get_cookie("session").value

    response = client.get(browser.get_link_url("Open app"))
    client.set_cookie("session", signed_in_cookie)

    assert response.location == "couvert://open"
    assert not is_signed_in(browser, account)


def test_link_to_an_account_of_another_user_ends_the_session(browser, account):
    browser.sign_in(EMAIL)

    browser.open_url(f"/web/accounts/{create_account().id}")

    assert browser.heading == "Sign in to Couvert"
    assert not is_signed_in(browser, account)


def test_app_link_of_another_member_of_the_account_ends_the_session(browser, account):
    browser.sign_in(EMAIL)

    browser.open_url(get_app_link(account, create_member(account, Role.MEMBER).user))

    assert browser.heading == "Sign in to Couvert"
    assert not is_signed_in(browser, account)


def test_sign_in_page_uses_the_language_of_the_app_link(browser, account):
    browser.open_url(f"{get_app_link(account)}&language=it", headers={"Accept-Language": "de"})

    assert browser.heading == "Accedi a Couvert"


def test_code_form_can_be_sent_again_after_a_lost_response(browser, client, account):
    browser.open_url("/web/sign-in")
    browser.submit_form("Sign in", email=EMAIL, password=PASSWORD)
    code_page, cookie = browser.page, client.get_cookie("session").value
    browser.submit_form("Confirm", code=read_mail_code(EMAIL))
    browser.page = code_page
    client.set_cookie("session", cookie)

    browser.submit_form("Confirm", code=read_mail_code(EMAIL))

    assert browser.heading == "Your plan"
