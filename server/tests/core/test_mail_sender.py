import smtplib
import ssl
from contextlib import contextmanager
from email.message import EmailMessage

import pytest
import trustme
from aiosmtpd.controller import Controller

from couvert.core.mail_sender import RelayMailSender
from dev.deployment.processes import find_free_port


class RecordingHandler:
    def __init__(self):
        self.recipients = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802  # aiosmtpd's hook name.
        self.recipients += envelope.rcpt_tos
        return "250 OK"


@contextmanager
def start_relay(authority):
    tls_context = None
    if authority:
        tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        authority.issue_cert("127.0.0.1").configure_cert(tls_context)
    relay = Controller(RecordingHandler(), "127.0.0.1", find_free_port(), tls_context=tls_context)
    relay.start()
    try:
        yield relay
    finally:
        relay.stop()


def send_through(relay):
    message = EmailMessage()
    message["From"] = "no-reply@couvert.example"
    message["To"] = "lena@braendli.example"
    RelayMailSender("127.0.0.1", relay.port, username=None, password="").send_message(message)


def test_message_reaches_a_relay_with_a_trusted_certificate(monkeypatch):
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as authority_path, start_relay(authority) as relay:
        monkeypatch.setenv("SSL_CERT_FILE", authority_path)

        send_through(relay)

    assert relay.handler.recipients == ["lena@braendli.example"]


def test_relay_with_an_untrusted_certificate_is_refused():
    with start_relay(trustme.CA()) as relay, pytest.raises(ssl.SSLCertVerificationError):
        send_through(relay)


def test_relay_without_starttls_is_refused():
    with start_relay(authority=None) as relay, pytest.raises(smtplib.SMTPNotSupportedError):
        send_through(relay)
