import pytest

from couvert.accounts.models import Plan, RedirectStatus, Role
from couvert.accounts.queries import get_owner
from couvert.core.config import get_settings
from tests.factories.accounts import (
    create_account,
    create_business_account,
    create_client,
    create_member,
)
from tests.support.mailbox import list_subjects

OLD_ADDRESS = {"street": "Werkgasse 4", "postcode": "3018", "town": "Bern"}
NEW_ADDRESS = {"street": "Rue du Lac 3", "postcode": "1800", "town": "Vevey"}


@pytest.fixture
def account(app):
    return create_business_account(plan=Plan.STANDARD, redirect_code="K7M2X9PQ")


@pytest.fixture
def admin(account):
    return create_client(account, create_member(account, Role.ADMIN).user)


def test_new_name_keeps_both_addresses(account, admin):
    postbox_email = account.postbox_email

    result = admin.patch("/account", json={"name": "Lindhorn AG"}).json

    assert (result["name"], result["businessAddress"], result["postboxEmail"]) == (
        "Lindhorn AG",
        OLD_ADDRESS,
        postbox_email,
    )


def test_new_address_keeps_the_name(admin):
    result = admin.patch("/account", json={"address": NEW_ADDRESS}).json

    assert (result["name"], result["businessAddress"]) == ("Atelier Lindhorn GmbH", NEW_ADDRESS)


def test_name_of_another_business_of_the_owner_is_refused(account, admin):
    create_business_account(get_owner(account.id), "Velowerk AG")

    response = admin.patch("/account", json={"name": "velowerk ag"})

    assert response.json["fields"] == {"name": "business_name_taken"}


def test_private_account_is_refused():
    response = create_client(create_account()).patch("/account", json={"name": "Eva Graf"})

    assert response.status_code == 403


def test_change_withdraws_a_redirecting_request(admin):
    admin.post("/account/redirecting")

    assert admin.patch("/account", json={"address": NEW_ADDRESS}).json["redirectStatus"] == "off"


def test_unchanged_values_keep_a_redirecting_request(admin):
    admin.post("/account/redirecting")

    response = admin.patch("/account", json={"address": OLD_ADDRESS})

    assert response.json["redirectStatus"] == "requested"


def test_change_during_active_redirecting_notifies_the_operator():
    account = create_business_account(
        redirect_status=RedirectStatus.ACTIVE, redirect_code="K7M2X9PQ"
    )

    create_client(account).patch("/account", json={"name": "Lindhorn AG"})

    assert list_subjects(get_settings().operator_email) == [
        "Name or address changed during mail redirecting: K7M2X9PQ"
    ]
