"""The gateway for outgoing e-mail."""

import smtplib
import ssl
from contextlib import suppress
from dataclasses import dataclass, field
from email.message import EmailMessage
from typing import Protocol
from uuid import UUID

from flask import current_app

RELAY_TIMEOUT_SECONDS = 60


class MailRejectedError(Exception):
    """A permanent refusal by the relay. It omits the reply text, which can quote addresses."""

    def __init__(self, reply_code: int) -> None:
        super().__init__(f"The relay replied {reply_code}")


class MailSender(Protocol):
    def send_message(self, message: EmailMessage) -> None:
        """Submit `message` for delivery.

        Raises:
            MailRejectedError: If the refusal is permanent.
            OSError: If a later attempt can succeed.
        """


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
            # A 5xx before this point concerns the operator's settings, and not `message`.
            _submit_message(connection, message)


def get_mail_sender() -> MailSender:
    sender: MailSender = current_app.extensions["mail_sender"]
    return sender


def report_mail_failure(mail_id: UUID, recipient: str) -> None:
    """Call the handler that `create_app` has set. It belongs to a package above `core`."""
    current_app.extensions["mail_failure_handler"](mail_id, recipient)


def _submit_message(connection: smtplib.SMTP, message: EmailMessage) -> None:
    try:
        connection.send_message(message)
    except smtplib.SMTPRecipientsRefused as error:
        _raise_if_permanent(min(code for code, _text in error.recipients.values()))
        raise
    except smtplib.SMTPResponseException as error:
        _raise_if_permanent(error.smtp_code)
        raise
    # The relay has the message. A failure of QUIT must not cause a second attempt.
    with suppress(OSError):
        connection.quit()


def _raise_if_permanent(reply_code: int) -> None:
    if reply_code >= 500:
        raise MailRejectedError(reply_code)
