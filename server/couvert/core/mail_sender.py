"""The gateway for outgoing e-mail."""

import smtplib
import ssl
from dataclasses import dataclass, field
from email.message import EmailMessage
from typing import Protocol

from flask import current_app

RELAY_TIMEOUT_SECONDS = 60


class MailSender(Protocol):
    def send_message(self, message: EmailMessage) -> None:
        """Hand `message` over for delivery, or raise `OSError`."""


@dataclass(frozen=True)
class RelayMailSender:
    """Sends through an SMTP relay. It requires STARTTLS and verifies the certificate."""

    host: str
    port: int
    username: str | None
    password: str = field(repr=False)

    def send_message(self, message: EmailMessage) -> None:
        with smtplib.SMTP(self.host, self.port, timeout=RELAY_TIMEOUT_SECONDS) as connection:
            connection.starttls(context=ssl.create_default_context())
            if self.username:
                connection.login(self.username, self.password)
            connection.send_message(message)


def get_mail_sender() -> MailSender:
    sender: MailSender = current_app.extensions["mail_sender"]
    return sender
