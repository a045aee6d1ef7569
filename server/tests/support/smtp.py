"""The postboxes' SMTP server on a loopback port, and clients for it."""

import smtplib
import ssl
from contextlib import ExitStack, closing

import pytest
import trustme

from couvert.core.config import SmtpSettings
from couvert.ingestion.smtp_server import start_smtp_server
from dev.deployment.processes import find_free_port

HOST = "127.0.0.1"
OTHER_CLIENT_HOST = "127.0.0.2"
SENDER = "service@firnova.example"
CERTIFICATE_AUTHORITY = trustme.CA()


@pytest.fixture
def smtp_port(app, tmp_path):
    pem_file = tmp_path / "server.pem"
    CERTIFICATE_AUTHORITY.issue_cert(HOST).private_key_and_cert_chain_pem.write_to_path(pem_file)
    port = find_free_port()
    settings = SmtpSettings(
        smtp_host=HOST,
        smtp_port=port,
        smtp_tls_certificate_file=pem_file,
        smtp_tls_key_file=pem_file,
    )
    with start_smtp_server(app, settings):
        yield port


@pytest.fixture
def open_connection(smtp_port):
    """Yield a function that connects from the loopback address `client_host` and sends EHLO."""

    def connect_client(client_host=HOST):
        connection = smtplib.SMTP(HOST, smtp_port, "localhost", 30, (client_host, 0))
        connections.enter_context(closing(connection))
        connection.ehlo()
        return connection

    with ExitStack() as connections:
        yield connect_client


@pytest.fixture
def smtp(open_connection):
    return open_connection()


def send_message(smtp, recipient, raw_message):
    """Return the reply code and text of the DATA command."""
    smtp.mail(SENDER)
    smtp.rcpt(recipient)
    return smtp.data(raw_message)


def get_recipient_code(smtp, recipient):
    """Return the reply code of the RCPT command in a new transaction."""
    smtp.rset()
    smtp.mail(SENDER)
    return smtp.rcpt(recipient)[0]


def start_tls(smtp):
    context = ssl.create_default_context()
    CERTIFICATE_AUTHORITY.configure_trust(context)
    smtp.starttls(context=context)
    smtp.ehlo()
