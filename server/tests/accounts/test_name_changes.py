import pytest

from couvert.accounts.models import Plan, RedirectStatus
from couvert.accounts.queries import get_owner
from tests.factories.accounts import (
    create_account,
    create_business_account,
    create_client,
    create_member,
    create_user,
)
from tests.support.events import capture_events
from tests.support.mailbox import list_letters, read_last_letter, read_letter_code


@pytest.fixture
def account(app):
    return create_account(create_user(name="Lena Brandli"), plan=Plan.STANDARD)


def change_name(account, name, user=None):
    return create_client(account, user).patch("/me", json={"name": name})


def test_private_account_takes_the_name_and_keeps_its_postbox_address(account):
    postbox_email = account.postbox_email

    change_name(account, "  Lena   Keller ")

    assert (account.name, account.postbox_email) == ("Lena Keller", postbox_email)


def test_business_account_keeps_its_name(account):
    business = create_business_account(get_owner(account.id))

    change_name(account, "Lena Keller")

    assert business.name == "Atelier Lindhorn GmbH"


def test_blank_name_is_refused(account):
    assert change_name(account, " ").json["fields"] == {"name": "required"}


def test_other_name_needs_a_new_letter(account):
    profile = change_name(account, "Lena Keller").json

    assert not profile["addressVerified"]
    assert "Dear Lena Keller" in read_last_letter()


def test_code_of_the_letter_to_the_previous_name_stops_working(account):
    change_name(account, "Lena Keller")
    code = read_letter_code()
    change_name(account, "Eva Graf")

    response = create_client(account).post("/me/address/verification", json={"code": code})

    assert response.json["code"] == "wrong_code"


def test_corrected_case_and_accents_need_no_letter(account):
    profile = change_name(account, "Lena Brändli").json

    assert (profile["name"], profile["addressVerified"], list_letters()) == (
        "Lena Brändli",
        True,
        [],
    )


def test_other_name_withdraws_a_redirecting_request(account):
    create_client(account).post("/account/redirecting")

    change_name(account, "Lena Keller")

    assert account.redirect_status == RedirectStatus.OFF


def test_household_member_does_not_rename_the_shared_postbox(account):
    change_name(account, "Nadia Graf", create_member(account).user)

    assert (account.name, list_letters()) == ("Lena Brandli", [])


def test_colleagues_refresh_the_member_list():
    business = create_business_account()
    employee = create_member(business).user

    with capture_events(get_owner(business.id)) as events:
        change_name(business, "Nadia Graf", employee)

    assert [event["type"] for event in events] == ["member_changed"]
