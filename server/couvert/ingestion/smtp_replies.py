"""The SMTP replies. A sender retries after a 4xx, and returns the message after a 5xx."""

from couvert.accounts.models import MailRefusalCause

RECIPIENT_ACCEPTED = "250 2.1.5 Recipient accepted"
MESSAGE_ACCEPTED = "250 2.0.0 Message accepted"
START_DATA = "354 End data with <CR><LF>.<CR><LF>"
TIMEOUT = "421 4.4.2 Timeout, try again later"
TOO_MANY_CONNECTIONS = "421 4.7.0 Too many connections, try again later"
TEMPORARY_FAILURE = "451 4.3.0 Temporary failure, try again later"
TOO_MANY_RECIPIENTS = "452 4.5.3 One recipient per transaction, deliver the others separately"
RECIPIENT_MISSING = "503 5.5.1 Send RCPT before DATA"
UNKNOWN_RECIPIENT = "550 5.1.1 Unknown recipient"

LIMIT_REACHED = {
    MailRefusalCause.STARTER_ALLOWANCE: "452 4.2.2 The recipient's starter allowance is used",
    MailRefusalCause.STORAGE_LIMIT: "452 4.2.2 The recipient's storage limit is reached",
    MailRefusalCause.RATE_LIMIT: "452 4.2.1 Too many messages for this recipient, try again later",
}


def format_refusal(error: Exception) -> str:
    """Return the permanent reply for `error`, whose message names a limit on messages."""
    return f"552 5.3.4 {error}"
