import pytest

from couvert.auth.passwords import hash_password, verify_password
from tests.factories.accounts import PASSWORD, create_user, create_user_client
from tests.support.events import capture_event_names
from tests.support.mailbox import list_subjects, read_mail_code

EMAIL = "anna@example.ch"
NEW_PASSWORD = "a completely new password"


@pytest.fixture
def user(app):
    return create_user(EMAIL)


def reset_password(client, email=EMAIL, code=None):
    challenge_id = client.post("/auth/password-reset", json={"email": email}).json["challengeId"]
    code = code or read_mail_code(EMAIL)
    body = {"challengeId": challenge_id, "code": code, "newPassword": NEW_PASSWORD}
    return client.post("/auth/password-reset/confirm", json=body)


def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.put("/me/password", json=body)


def test_passwords_are_hashed_with_argon2id():
    assert hash_password(PASSWORD).startswith("$argon2id$v=19$m=19456,t=2,p=1$")


def test_password_matches_in_either_unicode_form():
    assert verify_password("Zu\u0308rich 8049!", hash_password("Z\u00fcrich 8049!"))


def test_reset_sets_the_new_password(client, user):
    reset_password(client, email=" ANNA@example.ch")

    assert verify_password(NEW_PASSWORD, user.password_hash)


def test_reset_revokes_existing_sessions(client, user):
    other_device = create_user_client(user)

    reset_password(client)

    assert other_device.get("/me").status_code == 401


def test_reset_emits_the_revocation_to_open_apps(client, user):
    with capture_event_names(user) as event_names:
        reset_password(client)

    assert event_names == ["session_revoked"]


def test_reset_emits_nothing_to_other_users(client, user):
    with capture_event_names(create_user()) as event_names:
        reset_password(client)

    assert event_names == []


def test_reset_of_unknown_address_gets_the_error_of_a_wrong_code(client):
    assert reset_password(client, code="123456").json["code"] == "wrong_code"


def test_reset_of_unknown_address_sends_no_mail(client):
    client.post("/auth/password-reset", json={"email": EMAIL})

    assert list_subjects(EMAIL) == []


def test_change_sets_the_new_password(user):
    change_password(create_user_client(user))

    assert verify_password(NEW_PASSWORD, user.password_hash)


def test_change_revokes_only_the_other_sessions(user):
    phone, tablet = create_user_client(user), create_user_client(user)

    change_password(phone)

    assert (phone.get("/me").status_code, tablet.get("/me").status_code) == (200, 401)


def test_change_needs_the_current_password(user):
    response = change_password(create_user_client(user), current_password="wrong password")

    assert response.json["fields"] == {"currentPassword": "wrong_password"}


def test_change_notifies_the_user(user):
    change_password(create_user_client(user))

    assert list_subjects(EMAIL) == ["Your password was changed"]


def test_change_ends_a_sign_in_started_with_the_old_password(client, user):
    challenge = client.post("/auth/sign-in", json={"email": EMAIL, "password": PASSWORD}).json
    confirmation = {"challengeId": challenge["challengeId"], "code": read_mail_code(EMAIL)}

    change_password(create_user_client(user))

    assert client.post("/auth/sign-in/confirm", json=confirmation).json["code"] == "code_expired"
