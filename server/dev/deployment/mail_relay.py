"""An SMTP relay that requires STARTTLS and keeps what it receives."""

import email.policy
import ssl
from email.message import EmailMessage
from email.parser import BytesParser

import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.deployment.processes import find_free_port
from dev.outbox import DirectoryOutbox


class OutboxHandler:
    def __init__(self, outbox: DirectoryOutbox) -> None:
        self.outbox = outbox

    async def handle_DATA(  # noqa: N802  # aiosmtpd's hook name.
        self, server: SMTP, session: Session, envelope: Envelope
    ) -> str:
        parser = BytesParser(EmailMessage, policy=email.policy.default)
        self.outbox.send_message(parser.parsebytes(envelope.original_content or b""))
        return "250 OK"


def start_mail_relay(outbox: DirectoryOutbox, certificate: trustme.LeafCert) -> Controller:
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate.configure_cert(tls_context)
    relay = Controller(
        OutboxHandler(outbox),
        hostname="127.0.0.1",
        port=find_free_port(),
        tls_context=tls_context,
        require_starttls=True,
    )
    relay.start()
    return relay
