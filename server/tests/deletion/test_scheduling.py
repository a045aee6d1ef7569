from datetime import UTC, datetime, timedelta

import pytest

from couvert.accounts.models import Role
from tests.factories.accounts import (
    PASSWORD,
    create_account,
    create_business_account,
    create_client,
    create_member,
    create_user,
    create_user_client,
)
from tests.support.events import capture_event_names
from tests.support.mailbox import list_subjects

CONFIRMATION = {"password": PASSWORD}
WITH_LOGIN = CONFIRMATION | {"includesLogin": True}


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(datetime(2027, 1, 9, 12, tzinfo=UTC), tick=False)


def test_account_deletion_is_due_after_thirty_days():
    response = create_client(create_account()).post("/account/deletion", json=CONFIRMATION)

    assert response.json["deletionDueAt"] == "2027-02-08T12:00:00+00:00"


def test_owner_is_notified_of_the_deletion_date():
    client = create_client(create_account(create_user("anna@example.ch")))

    client.post("/account/deletion", json=CONFIRMATION)

    assert list_subjects("anna@example.ch") == ["Your account will be deleted on 08.02.2027"]


def test_repeated_request_keeps_the_first_date(time_machine):
    client = create_client(create_account())
    client.post("/account/deletion", json=CONFIRMATION)
    time_machine.shift(timedelta(days=5))

    response = client.post("/account/deletion", json=CONFIRMATION)

    assert response.json["deletionDueAt"] == "2027-02-08T12:00:00+00:00"


@pytest.mark.parametrize("path", ["/account/deletion", "/me/deletion"])
def test_request_needs_the_password(path):
    response = create_client(create_account()).post(path, json={"password": "wrong password"})

    assert response.json["fields"] == {"password": "wrong_password"}


def test_login_deletion_is_due_after_thirty_days():
    response = create_user_client(create_user()).post("/me/deletion", json=CONFIRMATION)

    assert response.json["deletionDueAt"] == "2027-02-08T12:00:00+00:00"


def test_login_deletion_can_be_cancelled():
    client = create_user_client(create_user())
    client.post("/me/deletion", json=CONFIRMATION)

    assert client.delete("/me/deletion").json["deletionDueAt"] is None


def test_owner_must_delete_the_business_account_before_the_login():
    response = create_client(create_business_account()).post("/me/deletion", json=CONFIRMATION)

    assert (response.status_code, response.json["code"]) == (409, "owned_account_exists")


def test_keeping_the_account_keeps_the_login_of_its_owner():
    client = create_client(create_business_account())
    client.post("/account/deletion", json=CONFIRMATION)
    client.post("/me/deletion", json=CONFIRMATION)

    client.delete("/account/deletion")

    assert client.get("/me").json["deletionDueAt"] is None


def test_business_member_deletes_the_login_in_the_same_request():
    employee = create_member(create_business_account()).user
    client = create_client(create_account(employee))

    client.post("/account/deletion", json=WITH_LOGIN)

    assert client.get("/me").json["deletionDueAt"] == "2027-02-08T12:00:00+00:00"


def test_request_with_the_login_is_refused_whole_while_another_account_stays():
    owner = create_user()
    account = create_account(owner)
    create_business_account(owner)

    response = create_client(account).post("/account/deletion", json=WITH_LOGIN)

    assert (response.json["code"], account.deletion_due_at) == ("owned_account_exists", None)


@pytest.mark.parametrize("role", [Role.ADMIN, Role.MEMBER])
def test_members_are_notified_once_of_the_request_and_of_its_cancellation(role):
    account = create_business_account(name="Velowerk AG")
    create_member(account, role, create_user("anna@example.ch"))
    client = create_client(account)

    for method in ("POST", "POST", "DELETE", "DELETE"):
        client.open("/account/deletion", method=method, json=CONFIRMATION)

    assert list_subjects("anna@example.ch") == [
        "Velowerk AG will be deleted on 08.02.2027",
        "Velowerk AG will not be deleted",
    ]


def test_cancelled_login_deletion_emits_a_profile_event():
    owner = create_user()
    client = create_client(create_account(owner))
    client.post("/account/deletion", json=WITH_LOGIN)

    with capture_event_names(owner) as event_names:
        client.delete("/account/deletion")

    assert "profile_changed" in event_names
