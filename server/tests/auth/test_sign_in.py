from datetime import timedelta

import pytest

from couvert.core.clock import get_now
from couvert.core.translations import Language
from tests.factories.accounts import PASSWORD, create_user
from tests.support.concurrency import run_concurrently
from tests.support.mailbox import get_wrong_code, list_subjects, read_mail_code

EMAIL = "anna@example.ch"


@pytest.fixture(autouse=True)
def user(app):
    return create_user(EMAIL, language=Language.DE)


@pytest.fixture
def challenge_id(client, user):
    return start_sign_in(client).json["challengeId"]


def start_sign_in(client, email=EMAIL, password=PASSWORD, client_address="127.0.0.1"):
    return client.post(
        "/auth/sign-in",
        json={"email": email, "password": password},
        environ_overrides={"REMOTE_ADDR": client_address},
    )


def confirm_code(client, challenge_id, code):
    return client.post("/auth/sign-in/confirm", json={"challengeId": challenge_id, "code": code})


def resend_code(client, challenge_id):
    return client.post("/auth/resend-code", json={"challengeId": challenge_id})


def test_password_and_code_return_token_of_the_user(client, challenge_id):
    token = confirm_code(client, challenge_id, read_mail_code(EMAIL)).json["token"]

    response = client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json["email"] == "anna@example.ch"


def test_code_mail_is_in_the_language_of_the_user(challenge_id):
    assert list_subjects(EMAIL) == ["Ihr Anmeldecode"]


def test_email_ignores_letter_case_and_outer_spaces(client):
    assert start_sign_in(client, email="  Anna@EXAMPLE.ch ").status_code == 202


def test_code_ignores_spaces(client, challenge_id):
    code = read_mail_code(EMAIL)

    assert confirm_code(client, challenge_id, f" {code[:3]} {code[3:]}").status_code == 201


@pytest.mark.parametrize(
    "password",
    ["wrong password", "", "x" * 5000, "a\0\ud800"],
    ids=["wrong", "empty", "long", "nul"],
)
def test_wrong_password_is_refused(client, password):
    response = start_sign_in(client, password=password)

    assert (response.status_code, response.json["code"]) == (422, "invalid_credentials")


def test_unknown_address_gets_the_same_response_as_a_wrong_password(client):
    unknown_address = start_sign_in(client, email="unknown@example.ch")
    wrong_password = start_sign_in(client, password="wrong password")

    assert unknown_address.json == wrong_password.json


def test_code_is_single_use(client, challenge_id):
    code = read_mail_code(EMAIL)
    confirm_code(client, challenge_id, code)

    assert confirm_code(client, challenge_id, code).json["code"] == "code_expired"


def test_code_expires_after_ten_minutes(client, challenge_id, time_machine):
    code = read_mail_code(EMAIL)
    time_machine.move_to(get_now() + timedelta(minutes=10))

    assert confirm_code(client, challenge_id, code).json["code"] == "code_expired"


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 201), (5, 422)])
def test_code_allows_five_attempts(client, challenge_id, wrong_count, expected_status):
    code = read_mail_code(EMAIL)
    for _ in range(wrong_count):
        confirm_code(client, challenge_id, get_wrong_code(code))

    assert confirm_code(client, challenge_id, code).status_code == expected_status


def test_concurrent_attempts_share_the_limit_of_five(app, challenge_id):
    wrong_code = get_wrong_code(read_mail_code(EMAIL))

    def enter_wrong_code():
        return confirm_code(app.test_client(), challenge_id, wrong_code).json["code"]

    assert run_concurrently([enter_wrong_code] * 10).count("wrong_code") == 5


def test_resent_code_works_after_the_first_has_expired(client, challenge_id, time_machine):
    time_machine.move_to(get_now() + timedelta(minutes=11))

    resend_code(client, challenge_id)

    assert confirm_code(client, challenge_id, read_mail_code(EMAIL)).status_code == 201


def test_resend_within_thirty_seconds_is_refused(client, challenge_id):
    assert resend_code(client, challenge_id).json["code"] == "too_many_attempts"


def test_sign_in_code_does_not_reset_the_password(client, challenge_id):
    body = {"challengeId": challenge_id, "code": read_mail_code(EMAIL), "newPassword": "x" * 10}

    assert client.post("/auth/password-reset/confirm", json=body).json["code"] == "code_expired"


def test_session_names_the_saved_language(client, challenge_id):
    assert confirm_code(client, challenge_id, read_mail_code(EMAIL)).json["language"] == "de"


def test_attempts_are_limited_per_client_across_addresses(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "auth_rate_limit_per_client", "2/hour")

    responses = [start_sign_in(client, email=f"other{index}@example.ch") for index in (1, 2, 3)]

    assert [response.status_code for response in responses] == [422, 422, 429]
