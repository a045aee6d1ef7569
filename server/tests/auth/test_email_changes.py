from datetime import timedelta
from uuid import uuid4

import pytest

from couvert.accounts.invitations import invite_member
from couvert.accounts.models import Role
from couvert.auth.users import hash_email
from couvert.core.clock import get_now
from couvert.core.database import db
from tests.factories.accounts import (
    PASSWORD,
    create_business_account,
    create_member,
    create_user,
    create_user_client,
    get_owner_membership,
)
from tests.support.events import capture_event_names, capture_events
from tests.support.mailbox import get_wrong_code, list_subjects, read_mail_code
from tests.support.tasks import run_queued_tasks

OLD_EMAIL = "anna@example.ch"
NEW_EMAIL = "anna@keller.example"


@pytest.fixture
def user(app):
    return create_user(OLD_EMAIL)


@pytest.fixture
def phone(user):
    return create_user_client(user)


def start_change(client, email=NEW_EMAIL, password=PASSWORD):
    return client.post("/me/email", json={"email": email, "password": password})


def request_confirmation(client, email=NEW_EMAIL):
    challenge_id = start_change(client, email).json["challengeId"]
    return {"challengeId": challenge_id, "code": read_mail_code(email.strip().lower())}


def change_email(client, email=NEW_EMAIL):
    return client.post("/me/email/confirm", json=request_confirmation(client, email))


def request_reset_confirmation(client):
    response = client.post("/auth/password-reset", json={"email": OLD_EMAIL})
    code = read_mail_code(OLD_EMAIL)
    return {"challengeId": response.json["challengeId"], "code": code, "newPassword": "x" * 10}


def test_only_the_new_address_signs_in(client, phone):
    change_email(phone, " Anna@Keller.example ")

    statuses = [
        client.post("/auth/sign-in", json={"email": email, "password": PASSWORD}).status_code
        for email in (OLD_EMAIL, NEW_EMAIL)
    ]
    assert statuses == [422, 202]


def test_old_address_is_notified(phone):
    change_email(phone)

    assert list_subjects(OLD_EMAIL) == ["Your e-mail address was changed"]


def test_wrong_password_sends_no_code(phone):
    response = start_change(phone, password="not the password")

    assert response.json["fields"] == {"password": "wrong_password"}
    assert list_subjects(NEW_EMAIL) == []


def test_current_address_is_refused(phone):
    assert start_change(phone, "ANNA@example.ch").json["fields"] == {"email": "email_unchanged"}


def test_wrong_code_keeps_the_address(user, phone):
    confirmation = request_confirmation(phone)
    confirmation["code"] = get_wrong_code(confirmation["code"])

    response = phone.post("/me/email/confirm", json=confirmation)

    assert (response.json["code"], user.email) == ("wrong_code", OLD_EMAIL)


def test_registered_address_gets_the_same_response_and_no_code(phone):
    create_user("taken@example.ch")

    responses = [start_change(phone, email) for email in ("taken@example.ch", NEW_EMAIL)]

    assert [(response.status_code, sorted(response.json)) for response in responses] == [
        (202, ["challengeId", "resendAfterSeconds"])
    ] * 2
    assert list_subjects("taken@example.ch") == ["This address already has a Couvert login"]


def test_address_that_was_registered_after_the_code_is_refused(user, phone):
    confirmation = request_confirmation(phone)
    create_user(NEW_EMAIL)

    response = phone.post("/me/email/confirm", json=confirmation)

    assert (response.json["code"], user.email) == ("email_taken", OLD_EMAIL)
    assert list_subjects(OLD_EMAIL) == []


def test_code_of_another_user_is_refused(phone):
    other_phone = create_user_client(create_user())

    response = other_phone.post("/me/email/confirm", json=request_confirmation(phone))

    assert response.json["code"] == "code_expired"


def test_used_code_cannot_undo_a_later_change(phone):
    confirmation = request_confirmation(phone)
    phone.post("/me/email/confirm", json=confirmation)
    change_email(phone, "third@example.ch")

    assert phone.post("/me/email/confirm", json=confirmation).json["code"] == "code_expired"


def test_password_change_ends_a_started_change(phone):
    confirmation = request_confirmation(phone)
    phone.put("/me/password", json={"currentPassword": PASSWORD, "newPassword": "x" * 10})

    assert phone.post("/me/email/confirm", json=confirmation).json["code"] == "code_expired"


def test_open_reset_gets_no_new_code_at_the_old_address(client, phone, time_machine):
    reset = request_reset_confirmation(client)
    change_email(phone)
    time_machine.move_to(get_now() + timedelta(minutes=1))

    assert client.post("/auth/resend-code", json=reset).json["code"] == "code_expired"


def test_reset_concurrent_with_the_change_is_refused(client, user):
    reset = request_reset_confirmation(client)
    user.email, user.email_hash = NEW_EMAIL, hash_email(NEW_EMAIL)
    db.session.commit()

    assert client.post("/auth/password-reset/confirm", json=reset).json["code"] == "code_expired"


def test_codes_to_one_address_are_limited(phone):
    for _ in range(10):
        start_change(phone)

    assert start_change(phone).json["code"] == "too_many_attempts"


def test_other_devices_refresh_the_profile(user, phone):
    with capture_event_names(user) as event_names:
        change_email(phone)

    assert event_names == ["profile_changed"]


def test_colleagues_refresh_the_member_list(user, phone):
    account = create_business_account()
    create_member(account, user=user)

    with capture_events(get_owner_membership(account).user) as events:
        change_email(phone)

    assert [event["type"] for event in events] == ["member_changed"]


def test_invitation_of_the_new_address_to_a_joined_account_ends(user, phone):
    account = create_business_account()
    create_member(account, user=user)
    invitation = invite_member(get_owner_membership(account), NEW_EMAIL, Role.ADMIN, True, uuid4())
    run_queued_tasks()

    change_email(phone)

    assert invitation.status == "revoked"
