import socket
from functools import partial
from unittest.mock import Mock

import pytest
import trustme
from celery import Celery
from kombu.exceptions import OperationalError

from couvert.core.database import db
from couvert.core.redis_client import create_redis_client, publish_after_commit
from couvert.core.task_queue import build_broker_options
from dev.deployment.processes import ManagedProcess, find_free_port, is_port_open
from tests.factories.accounts import create_client
from tests.factories.payments import create_funded_account, create_invoice, post_payment


@pytest.fixture
def unresponsive_redis():
    """A client whose server accepts connections and never answers."""
    with socket.create_server(("127.0.0.1", 0)) as server:
        yield create_redis_client(f"redis://127.0.0.1:{server.getsockname()[1]}")


@pytest.fixture
def tls_redis_port(tmp_path):
    """Start a Redis server whose certificate names 127.0.0.1 and is signed by authority.pem."""
    authority, server_pem, port = trustme.CA(), tmp_path / "server.pem", find_free_port()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    authority.issue_cert("127.0.0.1").private_key_and_cert_chain_pem.write_to_path(server_pem)
    options = f"--bind 127.0.0.1 --port 0 --tls-port {port} --tls-auth-clients no".split()
    options += ["--tls-cert-file", server_pem, "--tls-key-file", server_pem, "--save", ""]
    server = ManagedProcess(["redis-server", *options], tmp_path / "redis.log", {})
    server.wait_until_ready(partial(is_port_open, port))
    yield port
    server.kill_group()


def connect_to_broker(settings, redis_url):
    celery = Celery(set_as_current=False)
    celery.conf.update(build_broker_options(settings.model_copy(update={"redis_url": redis_url})))
    with celery.connection_for_write() as connection:
        return connection.ensure_connection(max_retries=0).connected


def test_pay_succeeds_while_redis_does_not_answer(app, unresponsive_redis):
    account = create_funded_account("100.00")
    client, invoice = create_client(account), create_invoice(account)
    app.extensions["redis"] = unresponsive_redis

    response = post_payment(client, invoice)

    assert response.json["invoice"]["status"] == "scheduled"


def test_many_messages_wait_for_one_timeout(app, unresponsive_redis):
    redis = app.extensions["redis"] = Mock(wraps=unresponsive_redis)
    publish_message = Mock()
    for _ in range(100):
        publish_after_commit(publish_message)

    db.session.commit()

    assert (redis.ping.call_count, publish_message.call_count) == (1, 0)


def test_broker_refuses_an_untrusted_certificate(settings, tls_redis_port):
    with pytest.raises(OperationalError, match="certificate verify failed"):
        connect_to_broker(settings, f"rediss://127.0.0.1:{tls_redis_port}")


def test_broker_refuses_the_certificate_of_another_host(
    settings, tls_redis_port, tmp_path, monkeypatch
):
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))

    with pytest.raises(OperationalError, match="Hostname mismatch"):
        connect_to_broker(settings, f"rediss://localhost:{tls_redis_port}")


def test_broker_accepts_a_trusted_certificate(settings, tls_redis_port, tmp_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))

    assert connect_to_broker(settings, f"rediss://127.0.0.1:{tls_redis_port}")
