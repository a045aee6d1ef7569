import re
from datetime import timedelta

import pytest
from sqlalchemy import select

from couvert.accounts.models import PendingRegistration
from couvert.auth.tasks import delete_expired_credentials
from couvert.auth.users import find_user_by_email
from couvert.core.clock import get_now
from couvert.core.database import db
from tests.factories.accounts import create_user
from tests.support.mailbox import list_letters, list_subjects, read_mail_code

EMAIL = "lena@braendli.example"
ADDRESS = {"street": "Lindmattweg 12", "postcode": "8049", "town": "Zürich"}
FORM = {
    "name": "Lena Brändli",
    "birthDate": "1988-03-14",
    "address": ADDRESS,
    "email": EMAIL,
    "password": "ten letters",
    "language": "fr",
}


def start_registration(client, **changes):
    return client.post("/auth/register", json=FORM | changes)


def request_confirmation(client, **changes):
    challenge_id = start_registration(client, **changes).json["challengeId"]
    return {"challengeId": challenge_id, "code": read_mail_code(EMAIL)}


def register_and_sign_in(client, **changes):
    response = client.post("/auth/register/confirm", json=request_confirmation(client, **changes))
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {response.json['token']}"


def test_registration_creates_private_account_on_free_plan(client):
    register_and_sign_in(client)

    [account] = client.get("/accounts").json["items"]

    assert (account["type"], account["plan"], account["role"]) == ("private", "free", "owner")


def test_postbox_address_is_the_name_with_a_random_suffix(client):
    register_and_sign_in(client)

    [account] = client.get("/accounts").json["items"]

    assert re.fullmatch(r"lena\.braendli\.[a-z2-9]{6}@couvert\.example", account["postboxEmail"])


def test_registration_sends_the_verification_letter(client):
    register_and_sign_in(client)

    assert [letter.recipient_name for letter in list_letters()] == ["Lena Brändli"]


def test_typed_values_are_normalized(client):
    register_and_sign_in(
        client,
        name=" Lena \n Bra\u0308ndli ",
        email=" Lena@Braendli.Example ",
        address={"street": "Lindmattweg  12", "postcode": " 8049 ", "town": "Zürich "},
    )

    profile = client.get("/me").json

    assert (profile["name"], profile["email"]) == ("Lena Brändli", "lena@braendli.example")
    assert profile["privateAddress"] == ADDRESS


def test_no_user_exists_before_the_code_is_confirmed(client):
    start_registration(client)

    assert find_user_by_email(EMAIL) is None


def test_unconfirmed_registration_is_deleted_after_a_day(client, time_machine):
    start_registration(client)
    time_machine.move_to(get_now() + timedelta(hours=25))

    delete_expired_credentials()

    assert db.session.scalars(select(PendingRegistration)).all() == []


def test_response_does_not_reveal_a_registered_address(client):
    create_user(EMAIL)

    response = start_registration(client)

    assert response.status_code == 202
    assert set(response.json) == {"challengeId", "resendAfterSeconds"}


def test_registered_address_gets_a_notice_instead_of_a_code(client):
    create_user(EMAIL)

    start_registration(client)

    assert list_subjects(EMAIL) == ["You already have a Couvert login"]


def test_second_of_two_pending_registrations_is_refused(client):
    first, second = request_confirmation(client), request_confirmation(client)
    client.post("/auth/register/confirm", json=first)

    assert client.post("/auth/register/confirm", json=second).json["code"] == "email_taken"


@pytest.mark.parametrize(
    ("changes", "expected_fields"),
    [
        ({"name": "  "}, {"name": "required"}),
        ({"name": "x" * 71}, {"name": "too_long"}),
        ({"email": "lena@"}, {"email": "invalid_email"}),
        ({"email": "a@example.ch\nBcc: b@example.ch"}, {"email": "invalid_email"}),
        ({"password": "x" * 9}, {"password": "password_too_short"}),
        ({"password": "x" * 129}, {"password": "too_long"}),
        ({"birthDate": "2999-01-01"}, {"birthDate": "invalid_birth_date"}),
        ({"birthDate": "1988-02-30"}, {"birthDate": "invalid"}),
        ({"address": ADDRESS | {"postcode": "804"}}, {"address.postcode": "invalid_postcode"}),
    ],
)
def test_invalid_field_is_named(client, changes, expected_fields):
    assert start_registration(client, **changes).json["fields"] == expected_fields


@pytest.mark.parametrize(
    ("birth_date", "expected_fields"),
    [
        ("2027-01-08", {"birthDate": "too_young"}),
        ("2011-01-10", {"birthDate": "too_young"}),
        ("2011-01-09", None),
    ],
)
def test_user_is_at_least_sixteen(client, time_machine, birth_date, expected_fields):
    time_machine.move_to("2027-01-09T12:00:00+01:00")

    assert start_registration(client, birthDate=birth_date).json.get("fields") == expected_fields
