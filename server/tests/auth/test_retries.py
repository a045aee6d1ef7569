"""A client whose response was lost repeats its request with the same `clientId`."""

from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from couvert.auth.models import UserSession
from couvert.auth.passwords import verify_password
from couvert.auth.users import find_user_by_email
from couvert.core.clock import get_now
from couvert.core.database import db
from tests.factories.accounts import PASSWORD, create_user, create_user_client
from tests.support.concurrency import run_concurrently
from tests.support.mailbox import get_wrong_code, list_letters, list_subjects, read_mail_code

EMAIL = "anna@example.ch"
NEW_PASSWORD = "a completely new password"
FORM = {
    "clientId": uuid4(),
    "email": EMAIL,
    "password": PASSWORD,
    "name": "Anna Keller",
    "birthDate": "1988-03-14",
    "address": {"street": "Lindmattweg 12", "postcode": "8049", "town": "Zürich"},
    "language": "en",
}
PASSWORD_CHANGE = {"clientId": uuid4(), "currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}


@pytest.fixture(params=["/auth/register", "/auth/sign-in", "/auth/password-reset"])
def path(app, request):
    if request.param != "/auth/register":
        create_user(EMAIL)
    return request.param


def request_confirmation(client, path):
    return {
        "clientId": uuid4(),
        "challengeId": client.post(path, json=FORM).json["challengeId"],
        "code": read_mail_code(EMAIL),
        "newPassword": NEW_PASSWORD,
    }


def count_sessions():
    return db.session.scalar(select(func.count(UserSession.id)))


def test_concurrent_repeats_of_a_request_send_one_code(app, path):
    responses = run_concurrently([lambda: app.test_client().post(path, json=FORM)] * 3)

    assert len({response.json["challengeId"] for response in responses}) == 1
    assert len(list_subjects(EMAIL)) == 1


def test_repeat_with_a_corrected_address_sends_a_code_to_it(client, path):
    client.post(path, json=FORM | {"email": "ana@example.ch"})

    client.post(path, json=FORM)

    assert len(list_subjects(EMAIL)) == 1


def test_repeat_after_the_code_has_expired_sends_a_new_one(client, path, time_machine):
    client.post(path, json=FORM)
    time_machine.move_to(get_now() + timedelta(minutes=10))

    confirmation = request_confirmation(client, path)

    assert client.post(f"{path}/confirm", json=confirmation).status_code == 201


def test_repeated_confirmation_returns_the_same_session(client, path):
    confirmation = request_confirmation(client, path)
    client.post(f"{path}/confirm", json=confirmation)

    token = client.post(f"{path}/confirm", json=confirmation).json["token"]

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 200
    assert count_sessions() == 1


def test_used_code_is_refused_with_another_client_id(client, path):
    confirmation = request_confirmation(client, path)
    client.post(f"{path}/confirm", json=confirmation)

    response = client.post(f"{path}/confirm", json=confirmation | {"clientId": uuid4()})

    assert response.json["code"] == "code_expired"


def test_repeated_confirmation_needs_the_code(client, path):
    confirmation = request_confirmation(client, path)
    client.post(f"{path}/confirm", json=confirmation)

    confirmation["code"] = get_wrong_code(confirmation["code"])

    assert client.post(f"{path}/confirm", json=confirmation).json["code"] == "wrong_code"


def test_repeated_confirmation_does_not_undo_a_sign_out(client, path):
    confirmation = request_confirmation(client, path)
    token = client.post(f"{path}/confirm", json=confirmation).json["token"]

    client.post("/auth/sign-out", headers={"Authorization": f"Bearer {token}"})

    assert client.post(f"{path}/confirm", json=confirmation).json["code"] == "code_expired"


def test_new_code_works_after_a_lost_confirmation(client, path, time_machine):
    confirmation = request_confirmation(client, path)
    client.post(f"{path}/confirm", json=confirmation)
    time_machine.move_to(get_now() + timedelta(minutes=11))

    client.post("/auth/resend-code", json={"challengeId": confirmation["challengeId"]})
    confirmation |= {"clientId": uuid4(), "code": read_mail_code(EMAIL)}

    assert client.post(f"{path}/confirm", json=confirmation).status_code == 201
    assert count_sessions() == 1


def test_repeated_resend_sends_one_new_code(client, path, time_machine):
    body = {"clientId": uuid4(), "challengeId": client.post(path, json=FORM).json["challengeId"]}
    time_machine.move_to(get_now() + timedelta(minutes=1))
    client.post("/auth/resend-code", json=body)

    assert client.post("/auth/resend-code", json=body).status_code == 202
    assert len(list_subjects(EMAIL)) == 2


def test_repeated_registration_keeps_the_corrected_form(client):
    client.post("/auth/register", json=FORM | {"name": "Ana Keler"})

    client.post("/auth/register/confirm", json=request_confirmation(client, "/auth/register"))

    assert find_user_by_email(EMAIL).name == "Anna Keller"


def test_repeated_registration_confirmation_sends_one_letter(client):
    confirmation = request_confirmation(client, "/auth/register")

    for _ in range(2):
        client.post("/auth/register/confirm", json=confirmation)

    assert len(list_letters()) == 1


def test_repeated_reset_notifies_once(client):
    create_user(EMAIL)
    confirmation = request_confirmation(client, "/auth/password-reset")

    for _ in range(2):
        client.post("/auth/password-reset/confirm", json=confirmation)

    assert list_subjects(EMAIL) == ["Reset your password", "Your password was changed"]


def test_repeated_reset_sets_a_corrected_password(client):
    user = create_user(EMAIL)
    confirmation = request_confirmation(client, "/auth/password-reset")
    client.post("/auth/password-reset/confirm", json=confirmation | {"newPassword": "mistyped one"})

    client.post("/auth/password-reset/confirm", json=confirmation)

    assert verify_password(NEW_PASSWORD, user.password_hash)


def test_repeated_password_change_succeeds_and_notifies_once():
    client = create_user_client(create_user(EMAIL))
    client.put("/me/password", json=PASSWORD_CHANGE)

    assert client.put("/me/password", json=PASSWORD_CHANGE).status_code == 204
    assert list_subjects(EMAIL) == ["Your password was changed"]


def test_repeated_client_id_does_not_replace_the_current_password():
    client = create_user_client(create_user(EMAIL))
    client.put("/me/password", json=PASSWORD_CHANGE)

    response = client.put("/me/password", json=PASSWORD_CHANGE | {"newPassword": "yet another one"})

    assert response.json["fields"] == {"currentPassword": "password_already_changed"}


def test_password_of_a_lost_change_authorizes_the_next_one():
    client = create_user_client(create_user(EMAIL))
    client.put("/me/password", json=PASSWORD_CHANGE)
    passwords = {"currentPassword": NEW_PASSWORD, "newPassword": "yet another one"}

    assert client.put("/me/password", json=PASSWORD_CHANGE | passwords).status_code == 204


def test_repeated_sign_out_succeeds():
    client = create_user_client(create_user())

    assert [client.post("/auth/sign-out").status_code for _ in range(2)] == [204, 204]
