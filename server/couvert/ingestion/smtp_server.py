"""The SMTP listener that receives the postboxes' mail."""

import signal
import ssl
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Event

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP
from flask import Flask

from couvert.core.config import SmtpSettings, get_settings
from couvert.extraction.errors import InputRefusedError, RefusalReason
from couvert.extraction.limits import MAX_MESSAGE_BYTES
from couvert.ingestion.smtp_handler import PostboxHandler, format_refusal

_MESSAGE_TOO_LARGE = format_refusal(InputRefusedError(RefusalReason.MESSAGE_TOO_LARGE))


class _PostboxProtocol(SMTP):
    # Real senders exceed the 1,000 bytes of RFC 5321, for example with unwrapped HTML or base64.
    line_length_limit = MAX_MESSAGE_BYTES

    async def push(self, status: str | bytes) -> None:
        """Send a reply. aiosmtpd's own replies about the message size do not name the limit."""
        reply = status.decode() if isinstance(status, bytes) else status
        await super().push(_MESSAGE_TOO_LARGE if reply.startswith("552 Error") else reply)


class _PostboxController(Controller):
    def factory(self) -> SMTP:
        return _PostboxProtocol(self.handler, **self.SMTP_kwargs)


@contextmanager
def start_smtp_server(app: Flask, settings: SmtpSettings) -> Iterator[None]:
    """Listen in a background thread for the duration of the `with` block."""
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    tls_context.load_cert_chain(settings.smtp_tls_certificate_file, settings.smtp_tls_key_file)
    with app.app_context():
        server_hostname = get_settings().postbox_domain
    controller = _PostboxController(
        PostboxHandler(app),
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        server_hostname=server_hostname,
        ident="Couvert ESMTP",
        data_size_limit=MAX_MESSAGE_BYTES,
        tls_context=tls_context,
        auth_exclude_mechanism=["LOGIN", "PLAIN"],
    )
    controller.start()
    try:
        yield
    finally:
        controller.stop()


def run_smtp_server(app: Flask, settings: SmtpSettings) -> None:
    """Listen until the process receives SIGINT or SIGTERM."""
    stop_requested = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: stop_requested.set())
    with start_smtp_server(app, settings):
        stop_requested.wait()
