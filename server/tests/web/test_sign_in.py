from datetime import timedelta

import pytest

from couvert.core.clock import get_now
from tests.factories.accounts import (
    PASSWORD,
    create_account,
    create_business_account,
    create_user,
    create_user_client,
)
from tests.support.mailbox import get_wrong_code, read_mail_code

EMAIL = "anna@example.ch"


@pytest.fixture
def user(app):
    return create_user(EMAIL)


@pytest.fixture(autouse=True)
def plan_path(user):
    return f"/web/accounts/{create_account(user).id}"


def submit_password(browser, password=PASSWORD):
    browser.open_url("/web/sign-in")
    browser.submit_form("Sign in", email=" Anna@Example.ch", password=password)


def test_password_and_code_open_the_plan_page(browser):
    browser.sign_in(EMAIL)

    assert browser.heading == "Your plan"


def test_address_matches_in_either_unicode_form(browser):
    create_user("anna@z\u00fcrich.example")
    browser.open_url("/web/sign-in")

    browser.submit_form("Sign in", email="anna@zu\u0308rich.example", password=PASSWORD)

    assert browser.heading == "Enter your sign-in code"


def test_password_alone_does_not_sign_in(browser, plan_path):
    submit_password(browser)

    browser.open_url(plan_path)

    assert browser.heading == "Sign in to Couvert"


def test_wrong_password_shows_an_error_and_keeps_the_address(browser):
    submit_password(browser, "wrong password")

    assert "The e-mail or the password is wrong." in browser.text
    assert browser.page.forms[0].fields["email"] == " Anna@Example.ch"


def test_wrong_code_shows_an_error(browser):
    submit_password(browser)

    browser.submit_form("Confirm", code=get_wrong_code(read_mail_code(EMAIL)))

    assert "This code is wrong." in browser.text


def test_expired_code_returns_to_the_password_form(browser, time_machine):
    submit_password(browser)
    time_machine.move_to(get_now() + timedelta(minutes=10))

    browser.submit_form("Confirm", code=read_mail_code(EMAIL))

    assert browser.heading == "Sign in to Couvert"


def test_resent_code_signs_in(browser, time_machine):
    submit_password(browser)
    time_machine.move_to(get_now() + timedelta(minutes=11))

    browser.submit_form("Send a new code")
    browser.submit_form("Confirm", code=read_mail_code(EMAIL))

    assert browser.heading == "Your plan"


def test_sign_in_continues_to_the_requested_account(browser, user):
    business_path = f"/web/accounts/{create_business_account(user).id}"

    browser.sign_in(EMAIL, start_url=business_path)

    assert browser.response.request.path == business_path


@pytest.mark.parametrize("target", ["https://other.example/web/", "//other.example", "/me"])
def test_sign_in_ignores_a_target_outside_the_web_app(browser, plan_path, target):
    browser.sign_in(EMAIL, start_url=f"/web/sign-in?next={target}")

    assert browser.response.request.url == f"http://localhost{plan_path}"


def test_sign_out_revokes_the_session_of_the_cookie(browser, client, plan_path):
    browser.sign_in(EMAIL)
    signed_in_cookie = client.get_cookie("session").value

    browser.submit_form("Sign out")
    client.set_cookie("session", signed_in_cookie)
    browser.open_url(plan_path)

    assert browser.heading == "Sign in to Couvert"


def test_password_change_in_the_app_signs_the_browser_out(browser, user, plan_path):
    browser.sign_in(EMAIL)
    passwords = {"currentPassword": PASSWORD, "newPassword": "a new password"}

    create_user_client(user).put("/me/password", json=passwords)
    browser.open_url(plan_path)

    assert browser.heading == "Sign in to Couvert"


def test_cookie_does_not_authenticate_the_api(browser, client):
    browser.sign_in(EMAIL)

    assert client.get("/me").status_code == 401


def test_client_limit_is_shared_with_the_api(browser, client, settings, monkeypatch):
    monkeypatch.setattr(settings, "auth_rate_limit_per_client", "1/hour")
    client.post("/auth/sign-in", json={"email": EMAIL, "password": "wrong password"})

    submit_password(browser)

    assert (browser.response.status_code, browser.heading) == (429, "Too many attempts")
