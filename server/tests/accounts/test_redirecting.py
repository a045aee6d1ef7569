import pytest

from couvert.accounts.models import Plan, RedirectStatus
from tests.factories.accounts import create_account, create_client
from tests.support.mailbox import list_subjects

OPERATOR_EMAIL = "operator@office.couvert.example"
NEW_ADDRESS = {"street": "Rue du Lac 3", "postcode": "1800", "town": "Vevey"}


def request_redirecting(account):
    return create_client(account).post("/account/redirecting")


@pytest.mark.parametrize("plan", [Plan.STANDARD, Plan.PREMIUM])
def test_paid_plan_can_request_redirecting(plan):
    assert request_redirecting(create_account(plan=plan)).json["redirectStatus"] == "requested"


@pytest.mark.parametrize("plan", [Plan.FREE, Plan.STARTER])
def test_missing_plan_is_reported_before_the_unverified_address(plan):
    response = request_redirecting(create_account(plan=plan, address_verified=False))

    assert (response.status_code, response.json["code"]) == (403, "plan_upgrade_required")


def test_private_account_needs_a_verified_address():
    response = request_redirecting(create_account(plan=Plan.STANDARD, address_verified=False))

    assert response.json["code"] == "address_not_verified"


def test_repeated_request_leaves_active_redirecting_active():
    account = create_account(plan=Plan.STANDARD, redirect_status=RedirectStatus.ACTIVE)

    assert request_redirecting(account).json["redirectStatus"] == "active"


@pytest.mark.parametrize("status", [RedirectStatus.REQUESTED, RedirectStatus.ACTIVE])
def test_user_can_switch_redirecting_off(status):
    client = create_client(create_account(plan=Plan.STANDARD, redirect_status=status))

    assert client.delete("/account/redirecting").json["redirectStatus"] == "off"


def test_operator_is_notified_of_each_change():
    account = create_account(plan=Plan.STANDARD, redirect_code="K7M2X9PQ")

    request_redirecting(account)
    create_client(account).delete("/account/redirecting")

    assert list_subjects(OPERATOR_EMAIL) == [
        "Mail redirecting requested: K7M2X9PQ",
        "Mail redirecting stopped: K7M2X9PQ",
    ]


def change_address_while_redirecting(status):
    account = create_account(plan=Plan.STANDARD, redirect_code="K7M2X9PQ")
    request_redirecting(account)
    account.redirect_status = status
    client = create_client(account)
    client.put("/me/address", json=NEW_ADDRESS)
    return client.get("/accounts").json["items"][0]


def test_changed_address_withdraws_a_request():
    account = change_address_while_redirecting(RedirectStatus.REQUESTED)

    assert (account["redirectStatus"], account["redirectAddress"]) == ("off", None)


def test_active_redirecting_names_the_previous_address():
    account = change_address_while_redirecting(RedirectStatus.ACTIVE)

    assert (account["redirectStatus"], account["redirectAddress"]["town"]) == ("active", "Zürich")


@pytest.mark.parametrize(
    ("status", "expected_subject"),
    [
        (RedirectStatus.REQUESTED, "Mail redirecting stopped: K7M2X9PQ"),
        (RedirectStatus.ACTIVE, "Name or address changed during mail redirecting: K7M2X9PQ"),
    ],
)
def test_operator_is_notified_of_a_changed_address(status, expected_subject):
    change_address_while_redirecting(status)

    assert list_subjects(OPERATOR_EMAIL)[-1] == expected_subject
