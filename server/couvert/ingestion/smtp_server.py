"""The SMTP listener that receives the postboxes' mail."""

import signal
import ssl
from collections.abc import Iterator
from contextlib import contextmanager
from functools import cached_property
from threading import Event

from aiosmtpd.controller import Controller
from flask import Flask

from couvert.core.config import SmtpSettings, get_settings
from couvert.ingestion.smtp_clients import ConnectionRegistry
from couvert.ingestion.smtp_handler import PostboxHandler
from couvert.ingestion.smtp_protocol import PostboxProtocol


class _PostboxController(Controller):
    @cached_property
    def _connections(self) -> ConnectionRegistry:
        return ConnectionRegistry()

    def factory(self) -> PostboxProtocol:
        return PostboxProtocol(self.handler, self._connections, **self.SMTP_kwargs)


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
