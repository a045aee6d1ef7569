import re
from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from couvert.accounts.invitations import invite_member
from couvert.accounts.models import Role
from couvert.core.clock import get_now
from couvert.core.translations import Language
from tests.factories.accounts import (
    create_account,
    create_business_account,
    create_user,
    get_owner_membership,
)
from tests.support.mailbox import read_invitation_token, read_last_mail


def create_invitation_token(**account_values):
    owner = get_owner_membership(create_business_account(**account_values))
    invite_member(owner, "nadia@example.ch", Role.MEMBER, may_pay_invoices=True)
    return read_invitation_token("nadia@example.ch")


def test_start_page_shows_the_prices_without_sign_in(browser):
    browser.open_url("/web/")

    assert "CHF 119.00 a year" in browser.text


@pytest.mark.parametrize(
    ("accept_language", "expected_heading"),
    [
        ("de-CH,de;q=0.9,en;q=0.8", "Bei Couvert anmelden"),
        ("fr-CH", "Connexion à Couvert"),
        ("it", "Accedi a Couvert"),
        ("ja", "Sign in to Couvert"),
    ],
)
def test_page_uses_the_language_of_the_browser(browser, accept_language, expected_heading):
    browser.open_url("/web/sign-in", headers={"Accept-Language": accept_language})

    assert browser.heading == expected_heading


def test_page_uses_the_language_of_the_signed_in_user(browser):
    create_account(create_user("anna@example.ch", language=Language.FR))

    browser.sign_in("anna@example.ch")

    assert browser.heading == "Abonnement"


def test_language_choice_applies_to_later_pages(browser):
    browser.open_url("/web/")
    browser.follow_link("Deutsch")

    browser.open_url("/web/sign-in")

    assert browser.heading == "Bei Couvert anmelden"


def test_invitation_page_links_to_the_app(browser):
    token = create_invitation_token()

    browser.open_url(f"/web/invitation/{token}")

    assert browser.get_link_url("Open the Couvert app") == f"couvert://invitation/{token}"


def test_invitation_page_uses_the_language_of_its_mail(browser):
    create_user("nadia@example.ch", language=Language.FR)
    create_invitation_token()
    url = re.search(r"http\S+/invitation/\S+", read_last_mail("nadia@example.ch"))[0]

    browser.open_url(url, headers={"Accept-Language": "de"})

    assert browser.page.get("lang") == "fr"


def test_markup_in_the_business_name_is_shown_as_text(browser):
    browser.open_url(f"/web/invitation/{create_invitation_token(name='<b>A & B</b>')}")

    assert browser.heading == "Join <b>A & B</b>"


def test_expired_invitation_is_explained(browser, time_machine):
    token = create_invitation_token()
    time_machine.move_to(get_now() + timedelta(days=7))

    browser.open_url(f"/web/invitation/{token}")

    assert (browser.response.status_code, browser.heading) == (410, "This invitation has expired")


def test_page_behind_notification_mails_links_to_the_app(browser):
    browser.open_url("/web/open")

    assert browser.get_link_url("Open the Couvert app") == "couvert://"


def test_page_behind_a_reminder_links_to_its_document(browser):
    app_path = f"accounts/{uuid4()}/documents/{uuid4()}"

    browser.open_url(f"/web/open/{app_path}")

    assert browser.get_link_url("Open the Couvert app") == f"couvert://{app_path}"


@pytest.mark.parametrize(
    "path", ["postbox", "invoices", "bank-accounts", f"invoices/{UUID(int=1)}"]
)
def test_page_behind_a_notification_links_to_its_screen(browser, path):
    app_path = f"accounts/{uuid4()}/{path}"

    browser.open_url(f"/web/open/{app_path}")

    assert browser.get_link_url("Open the Couvert app") == f"couvert://{app_path}"


def test_unknown_path_gets_an_error_page(browser):
    browser.open_url("/web/unknown")

    assert (browser.response.status_code, browser.heading) == (404, "Page not found")
