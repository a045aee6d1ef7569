from datetime import UTC, datetime, timedelta

import pytest

from tests.factories.accounts import (
    PASSWORD,
    create_account,
    create_business_account,
    create_client,
    create_user,
    create_user_client,
)
from tests.support.mailbox import list_subjects

CONFIRMATION = {"password": PASSWORD}


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(datetime(2027, 1, 9, 12, tzinfo=UTC), tick=False)


def test_account_deletion_is_due_after_thirty_days():
    response = create_client(create_account()).post("/account/deletion", json=CONFIRMATION)

    assert response.json["deletionDueAt"] == "2027-02-08T12:00:00+00:00"


def test_owner_is_told_the_deletion_date():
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
