"""Routes a message by its envelope recipient, and decides the SMTP reply."""

import logging

from couvert.accounts.errors import StarterAllowanceUsedError, StorageLimitReachedError
from couvert.accounts.mail_refusals import record_mail_refusal
from couvert.accounts.models import Account, MailRefusalCause
from couvert.accounts.queries import find_account_by_postbox_email
from couvert.auth.users import normalize_email
from couvert.core.database import db
from couvert.core.errors import AttachmentTooLargeError
from couvert.extraction.errors import InputRefusedError
from couvert.ingestion import smtp_replies as replies
from couvert.ingestion.blocked_mail import BlockedMailLimitError
from couvert.ingestion.mail_intake import deliver_message
from couvert.ingestion.operator_mail import forward_to_operator, is_operator_address
from couvert.ingestion.smtp_clients import count_message, is_within_rate_limit

logger = logging.getLogger(__name__)


def check_recipient(client_key: str, recipient: str) -> str:
    """Return the reply to RCPT. Commits a refusal by the rate limit."""
    address = _normalize_recipient(recipient)
    account = find_account_by_postbox_email(address)
    if account is None and not is_operator_address(address):
        return replies.UNKNOWN_RECIPIENT
    if is_within_rate_limit(client_key, address):
        return replies.RECIPIENT_ACCEPTED
    if account:
        record_mail_refusal(account.id, MailRefusalCause.RATE_LIMIT)
        db.session.commit()
    return replies.LIMIT_REACHED[MailRefusalCause.RATE_LIMIT]


def route_message(client_key: str, recipient: str, raw_message: bytes) -> str:
    """Store `raw_message` for `recipient`, commit, and return the reply to DATA."""
    address = _normalize_recipient(recipient)
    if is_operator_address(address):
        reply = _deliver_to_operator(address, raw_message)
        destination = "the operator"
    elif account := find_account_by_postbox_email(address):
        reply = _deliver_to_postbox(account, raw_message)
        destination = f"account {account.id}"
    else:
        return replies.UNKNOWN_RECIPIENT
    db.session.commit()
    # Otherwise the retries to a full postbox would still delay its mail after an upgrade.
    if reply not in replies.LIMIT_REACHED.values():
        count_message(client_key, address)
    logger.info("Message of %d bytes for %s: %s", len(raw_message), destination, reply)
    return reply


def _normalize_recipient(recipient: str) -> str:
    """Return `recipient` in lower case and without its `+tag`."""
    local_part, separator, domain = normalize_email(recipient).partition("@")
    return local_part.partition("+")[0] + separator + domain


def _deliver_to_operator(address: str, raw_message: bytes) -> str:
    try:
        forward_to_operator(address, raw_message)
    except AttachmentTooLargeError as error:
        return replies.format_refusal(error)
    return replies.MESSAGE_ACCEPTED


def _deliver_to_postbox(account: Account, raw_message: bytes) -> str:
    try:
        deliver_message(account.id, raw_message)
    except InputRefusedError as error:
        return replies.format_refusal(error)
    except BlockedMailLimitError:
        # The refusal of a blocked sender causes no banner and no notification.
        return replies.LIMIT_REACHED[MailRefusalCause.STORAGE_LIMIT]
    except StarterAllowanceUsedError:
        return _refuse_message(account, MailRefusalCause.STARTER_ALLOWANCE)
    except StorageLimitReachedError:
        return _refuse_message(account, MailRefusalCause.STORAGE_LIMIT)
    return replies.MESSAGE_ACCEPTED


def _refuse_message(account: Account, cause: MailRefusalCause) -> str:
    record_mail_refusal(account.id, cause)
    return replies.LIMIT_REACHED[cause]
