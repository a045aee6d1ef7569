from datetime import timedelta

import jwt
import pytest
from sqlalchemy import select

from couvert.auth.models import UserSession
from couvert.auth.tasks import delete_expired_credentials
from couvert.core.clock import get_now
from couvert.core.database import db
from tests.factories.accounts import create_token, create_user, create_user_client


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer not.a.token", "Basic YTpi", "Bearer ü"])
def test_request_without_valid_token_is_unauthenticated(client, header):
    response = client.get("/me", headers={"Authorization": header})

    assert (response.status_code, response.json["code"]) == (401, "unauthenticated")


def test_token_signed_with_another_key_is_unauthenticated(client):
    claims = jwt.decode(create_token(create_user()), options={"verify_signature": False})
    token = jwt.encode(claims, "another key of at least 32 bytes.")

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 401


def test_sign_out_revokes_only_its_own_session():
    user = create_user()
    phone, tablet = create_user_client(user), create_user_client(user)

    phone.post("/auth/sign-out")

    assert (phone.get("/me").status_code, tablet.get("/me").status_code) == (401, 200)


def test_session_expires_after_thirty_days_without_use(time_machine):
    client = create_user_client(create_user())

    time_machine.move_to(get_now() + timedelta(days=30))

    assert client.get("/me").status_code == 401


def test_use_extends_the_session(time_machine):
    client = create_user_client(create_user())
    time_machine.move_to(get_now() + timedelta(days=29))
    client.get("/me")

    time_machine.shift(timedelta(days=29))

    assert client.get("/me").status_code == 200


def test_periodic_task_deletes_only_expired_sessions(time_machine):
    create_token(create_user())
    time_machine.move_to(get_now() + timedelta(days=30))
    active_user = create_user()
    create_token(active_user)

    delete_expired_credentials()

    assert db.session.scalars(select(UserSession.user_id)).all() == [active_user.id]
