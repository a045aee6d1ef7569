"""Account events, received by a Socket.IO client over a real websocket."""

from contextlib import ExitStack
from threading import Thread
from uuid import uuid4

import pytest
import socketio
from werkzeug.serving import make_server

from couvert.accounts.events import AccountEvent, emit_account_event
from couvert.accounts.queries import get_owner
from couvert.core.database import db
from couvert.core.sockets import socketio as socket_server
from tests.factories.accounts import (
    create_account,
    create_business_account,
    create_client,
    create_member,
    create_token,
    create_user,
)

TIMEOUT_SECONDS = 10
POLL_INTERVAL_SECONDS = 0.01


@pytest.fixture
def connect_socket(app):
    server = make_server("127.0.0.1", 0, app, threaded=True)
    Thread(target=server.serve_forever, args=[POLL_INTERVAL_SECONDS]).start()
    with ExitStack() as cleanup:
        cleanup.callback(server.shutdown)

        def connect_with_auth(auth):
            socket = cleanup.enter_context(socketio.SimpleClient(reconnection=False))
            socket.connect(f"http://127.0.0.1:{server.port}", auth=auth, transports=["websocket"])
            return socket

        yield connect_with_auth


def receive_events(socket):
    """Return every payload sent so far. Delivery is ordered, so a broadcast marks the end."""
    db.session.commit()
    socket_server.emit("end")
    return [payload for _name, payload in iter(lambda: socket.receive(TIMEOUT_SECONDS), ["end"])]


@pytest.mark.parametrize("auth", [None, {"token": 7}, {"token": "not.a.token"}])
def test_connection_without_valid_token_is_refused(connect_socket, auth):
    with pytest.raises(socketio.exceptions.ConnectionError, match="namespaces failed to connect"):
        connect_socket(auth)


def test_member_receives_the_ids_of_an_event(connect_socket):
    account, document_id = create_business_account(), uuid4()
    socket = connect_socket({"token": create_token(create_member(account).user)})

    emit_account_event(account.id, AccountEvent.DOCUMENT_CHANGED, document_id)

    assert receive_events(socket) == [
        {"type": "document_changed", "accountId": str(account.id), "resourceId": str(document_id)}
    ]


def test_user_of_another_account_receives_nothing(connect_socket):
    socket = connect_socket({"token": create_token(create_user())})

    emit_account_event(create_account().id, AccountEvent.DOCUMENT_CHANGED)

    assert receive_events(socket) == []


def test_event_of_a_rolled_back_transaction_is_not_sent(connect_socket):
    account = create_account()
    socket = connect_socket({"token": create_token(get_owner(account.id))})

    emit_account_event(account.id, AccountEvent.DOCUMENT_CHANGED)
    db.session.rollback()

    assert receive_events(socket) == []


def test_revoked_member_receives_the_revocation_and_nothing_more(connect_socket):
    account = create_business_account()
    member = create_member(account)
    socket = connect_socket({"token": create_token(member.user)})

    create_client(account).delete(f"/members/{member.id}")
    emit_account_event(account.id, AccountEvent.DOCUMENT_CHANGED)

    assert [event["type"] for event in receive_events(socket)] == ["membership_revoked"]


def test_open_socket_of_a_revoked_session_receives_only_the_revocation(client, connect_socket):
    account = create_account()
    token = create_token(get_owner(account.id))
    socket = connect_socket({"token": token})

    client.post("/auth/sign-out", headers={"Authorization": f"Bearer {token}"})
    emit_account_event(account.id, AccountEvent.DOCUMENT_CHANGED)

    assert socket.receive(TIMEOUT_SECONDS) == ["session_revoked"]
    assert receive_events(socket) == []
