from datetime import timedelta

import pytest

from couvert.auth.models import SessionKind
from couvert.auth.sessions import create_session
from couvert.core.clock import get_now
from couvert.core.database import db
from tests.factories.accounts import PASSWORD, create_user, create_user_client
from tests.support.events import capture_event_names
from tests.support.mailbox import read_mail_code
from tests.support.web import Browser

EMAIL = "anna@example.ch"
FIREFOX_ON_WINDOWS = (
    "Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:133.0) Gecko/20100101 Firefox/133.0"
)


@pytest.fixture
def user(app):
    return create_user(EMAIL)


@pytest.fixture
def phone(user):
    return create_user_client(user)


def sign_in(client, device_name):
    credentials = {"email": EMAIL, "password": PASSWORD}
    challenge_id = client.post("/auth/sign-in", json=credentials).json["challengeId"]
    body = {"challengeId": challenge_id, "code": read_mail_code(EMAIL)}
    client.post("/auth/sign-in/confirm", json=body, headers={"X-Device-Name": device_name})


def list_sessions(client):
    return client.get("/me/sessions").json["items"]


def add_session(user, age, kind=SessionKind.APP):
    session = create_session(user, kind)
    session.last_used_at = get_now() - age
    db.session.commit()
    return str(session.id)


@pytest.mark.parametrize(
    ("header", "expected_name"),
    [
        ("Google%20Pixel%208", "Google Pixel 8"),
        ("T%C3%A9l%C3%A9phone%00%0A", "Téléphone"),
        ("x" * 200, "x" * 60),
        ("%20", None),
    ],
)
def test_app_names_its_session(client, phone, header, expected_name):
    sign_in(client, header)

    assert list_sessions(phone)[1]["deviceName"] == expected_name


def test_web_session_is_named_after_its_browser(client, phone):
    client.environ_base["HTTP_USER_AGENT"] = FIREFOX_ON_WINDOWS

    Browser(client).sign_in(EMAIL)

    session = list_sessions(phone)[1]
    assert (session["kind"], session["browserName"], session["deviceName"]) == (
        "web",
        "Firefox",
        "Windows",
    )


def test_list_has_this_device_first_and_the_others_by_last_use(user, phone):
    older_id = add_session(user, timedelta(days=5))
    newer_id = add_session(user, timedelta(0))

    current, *others = list_sessions(phone)

    assert current["isCurrent"]
    assert [(row["id"], row["isCurrent"]) for row in others] == [
        (newer_id, False),
        (older_id, False),
    ]


def test_list_omits_expired_sessions_and_those_of_other_users(user, phone):
    add_session(user, timedelta(days=31))
    add_session(user, timedelta(minutes=16), SessionKind.WEB)
    add_session(create_user(), timedelta(0))

    assert len(list_sessions(phone)) == 1


def test_signing_out_one_device_keeps_the_others(user, phone):
    lost_phone, tablet = create_user_client(user), create_user_client(user)

    phone.delete(f"/me/sessions/{list_sessions(lost_phone)[0]['id']}")

    assert [device.get("/me").status_code for device in (lost_phone, tablet)] == [401, 200]


def test_signing_out_all_others_keeps_this_device(user, phone):
    tablet = create_user_client(user)

    phone.delete("/me/sessions")

    assert [device.get("/me").status_code for device in (tablet, phone)] == [401, 200]


def test_signed_out_app_receives_the_revocation(user, phone):
    with capture_event_names(user) as event_names:
        phone.delete("/me/sessions")

    assert event_names == ["session_revoked"]
