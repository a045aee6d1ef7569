"""A real SMTP relay on a loopback port, whose replies a test can set."""

import ssl
from contextlib import ExitStack

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from couvert.core.mail_sender import RelayMailSender
from dev.deployment.processes import find_free_port

HOST = "127.0.0.1"
USERNAME, PASSWORD = "couvert", "relay password"
TRUSTED_AUTHORITY = trustme.CA()


class RelayHandler:
    """Accepts a command unless `replies` has another reply for it."""

    def __init__(self):
        self.replies = {}
        self.envelopes = []

    async def handle_MAIL(self, server, session, envelope, address, options):  # noqa: N802  # A hook.
        envelope.mail_from = address
        return self.replies.get("MAIL", "250 OK")

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802  # A hook.
        envelope.rcpt_tos.append(address)
        return self.replies.get(f"RCPT {address}", "250 OK")

    async def handle_DATA(self, server, session, envelope):  # noqa: N802  # A hook.
        if "DATA" not in self.replies:
            self.envelopes.append(envelope)
        return self.replies.get("DATA", "250 OK")

    async def handle_QUIT(self, server, session, envelope):  # noqa: N802  # A hook.
        return self.replies.get("QUIT", "221 Bye")

    def list_recipients(self):
        return [address for envelope in self.envelopes for address in envelope.rcpt_tos]


@pytest.fixture
def start_relay(app, monkeypatch):
    """Yield a function that starts a relay, makes `app` send through it and returns its handler."""

    def start_controller(authority=TRUSTED_AUTHORITY, password=PASSWORD, **options):
        relay = Controller(
            RelayHandler(),
            HOST,
            find_free_port(),
            server_hostname="localhost",
            tls_context=authority and _create_tls_context(authority),
            require_starttls=True,
            authenticator=_check_credentials,
            auth_required=True,
            **options,
        )
        relay.start()
        stack.callback(relay.stop)
        app.extensions["mail_sender"] = RelayMailSender(HOST, relay.port, USERNAME, password)
        return relay.handler

    with ExitStack() as stack:
        authority_path = stack.enter_context(TRUSTED_AUTHORITY.cert_pem.tempfile())
        monkeypatch.setenv("SSL_CERT_FILE", authority_path)
        yield start_controller


def _create_tls_context(authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(HOST).configure_cert(context)
    return context


def _check_credentials(server, session, envelope, mechanism, credentials):
    is_valid = tuple(credentials) == (USERNAME.encode(), PASSWORD.encode())
    return AuthResult(success=is_valid, handled=False)
