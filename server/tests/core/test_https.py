import pytest
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from couvert.api.sockets import authenticate_socket
from tests.factories.accounts import PASSWORD, create_token, create_user
from tests.support.mailbox import list_subjects

CREDENTIALS = {"email": "anna@example.ch", "password": PASSWORD}


@pytest.fixture(autouse=True)
def user(app, settings, monkeypatch):
    monkeypatch.setattr(settings, "public_base_url", "https://couvert.example")
    return create_user(CREDENTIALS["email"])


@pytest.mark.parametrize("headers", [{}, {"X-Forwarded-Proto": "http"}])
def test_sign_in_over_plain_http_is_refused(client, headers):
    response = client.post("/auth/sign-in", json=CREDENTIALS, headers=headers)

    assert (response.status_code, list_subjects(CREDENTIALS["email"])) == (403, [])


def test_sign_in_through_the_tls_proxy_is_accepted(client):
    headers = {"X-Forwarded-Proto": "https"}

    assert client.post("/auth/sign-in", json=CREDENTIALS, headers=headers).status_code == 202


def test_web_app_shows_no_form_over_plain_http(client):
    response = client.get("/web/sign-in")

    assert (response.status_code, "This connection is not secure" in response.text) == (403, True)


def test_socket_over_plain_http_is_refused(app, user):
    auth = {"token": create_token(user)}

    with app.test_request_context(), pytest.raises(SocketRefusedError, match="forbidden"):
        authenticate_socket(auth)


@pytest.mark.parametrize("path", ["/health", "/ready"])
def test_probes_need_no_https(client, path):
    assert client.get(path).status_code == 204
