"""Decides the SMTP replies. Database work runs in threads, so that no connection stalls others."""

import asyncio
import logging
from collections.abc import Callable
from uuid import uuid4

from aiosmtpd.smtp import SMTP, Envelope, Session
from flask import Flask

from couvert.accounts.errors import PlanLimitError, StarterAllowanceUsedError
from couvert.accounts.notifications import notify_plan_limit
from couvert.accounts.queries import find_account_by_postbox_email
from couvert.core.database import db
from couvert.core.logs import request_id
from couvert.extraction.errors import InputRefusedError
from couvert.ingestion.mail_intake import deliver_message

logger = logging.getLogger(__name__)

RECIPIENT_ACCEPTED = "250 2.1.5 Recipient accepted"
MESSAGE_ACCEPTED = "250 2.0.0 Message stored"
TEMPORARY_FAILURE = "451 4.3.0 Temporary failure, try again later"
TOO_MANY_RECIPIENTS = "452 4.5.3 One recipient per transaction, deliver the others separately"
UNKNOWN_RECIPIENT = "550 5.1.1 Unknown recipient"
STARTER_ALLOWANCE_USED = "552 5.2.2 The recipient's starter allowance is used"
STORAGE_LIMIT_REACHED = "552 5.2.2 The recipient's storage limit is reached"


class PostboxHandler:
    """The hooks that aiosmtpd calls by name."""

    def __init__(self, app: Flask) -> None:
        self._app = app

    async def handle_RCPT(  # noqa: N802  # The name of aiosmtpd's hook.
        self, server: SMTP, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        if envelope.rcpt_tos:
            return TOO_MANY_RECIPIENTS
        reply = await asyncio.to_thread(self._run_in_app, lambda: _check_recipient(address))
        if reply == RECIPIENT_ACCEPTED:
            envelope.rcpt_tos.append(address)
        return reply

    async def handle_DATA(  # noqa: N802  # The name of aiosmtpd's hook.
        self, server: SMTP, session: Session, envelope: Envelope
    ) -> str:
        recipient, content = envelope.rcpt_tos[0], envelope.original_content or b""
        return await asyncio.to_thread(self._run_in_app, lambda: _store_message(recipient, content))

    async def handle_exception(self, error: Exception) -> str:
        # aiosmtpd would reply 500 with the exception's text, and the sender would not retry.
        logger.error("SMTP session failed", exc_info=error)
        return TEMPORARY_FAILURE

    def _run_in_app(self, get_reply: Callable[[], str]) -> str:
        request_id.set(uuid4().hex)
        try:
            with self._app.app_context():
                return get_reply()
        except Exception:
            # Replying here, unlike in `handle_exception`, lets aiosmtpd reset the transaction.
            logger.exception("SMTP command failed")
            return TEMPORARY_FAILURE


def format_refusal(error: InputRefusedError) -> str:
    return f"552 5.3.4 {error}"


def _check_recipient(address: str) -> str:
    return RECIPIENT_ACCEPTED if find_account_by_postbox_email(address) else UNKNOWN_RECIPIENT


def _store_message(recipient: str, raw_message: bytes) -> str:
    account = find_account_by_postbox_email(recipient)
    if account is None:
        return UNKNOWN_RECIPIENT
    try:
        deliver_message(account.id, raw_message)
        reply = MESSAGE_ACCEPTED
    except InputRefusedError as error:
        reply = format_refusal(error)
    except PlanLimitError as error:
        notify_plan_limit(account.id)
        is_allowance_used = isinstance(error, StarterAllowanceUsedError)
        reply = STARTER_ALLOWANCE_USED if is_allowance_used else STORAGE_LIMIT_REACHED
    db.session.commit()
    logger.info("Message of %d bytes for account %s: %s", len(raw_message), account.id, reply)
    return reply
