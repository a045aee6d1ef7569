"""Runs the database work of SMTP commands in threads, so that it never stalls the event loop."""

import asyncio
import logging
from collections.abc import Callable
from concurrent.futures import Executor, ThreadPoolExecutor
from uuid import uuid4

from aiosmtpd.smtp import SMTP, Envelope, Session
from flask import Flask

from couvert.core.logs import request_id
from couvert.core.rate_limits import get_client_key
from couvert.extraction.limits import MEGABYTE
from couvert.ingestion import smtp_replies as replies
from couvert.ingestion.smtp_routing import check_recipient, route_message

logger = logging.getLogger(__name__)

# Decoding a message takes about seven times its size in memory.
LARGE_MESSAGE_BYTES = 2 * MEGABYTE
MAX_CONCURRENT_LARGE_MESSAGES = 2
MAX_CONCURRENT_SMALL_MESSAGES = 8


class PostboxHandler:
    def __init__(self, app: Flask) -> None:
        self._app = app
        self._large_message_executor = ThreadPoolExecutor(MAX_CONCURRENT_LARGE_MESSAGES)
        self._small_message_executor = ThreadPoolExecutor(MAX_CONCURRENT_SMALL_MESSAGES)

    async def handle_EHLO(  # noqa: N802  # The name of aiosmtpd's hook.
        self, server: SMTP, session: Session, envelope: Envelope, hostname: str, lines: list[str]
    ) -> list[str]:
        """Omit AUTH. A sender that sees it can add `AUTH=<>` to MAIL, which aiosmtpd refuses."""
        session.host_name = hostname
        return [line for line in lines if not line.startswith("250-AUTH")]

    async def handle_RCPT(  # noqa: N802  # The name of aiosmtpd's hook.
        self, server: SMTP, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        if envelope.rcpt_tos:
            return replies.TOO_MANY_RECIPIENTS
        assert session.peer is not None
        client_key = get_client_key(session.peer[0])
        reply = await self._run_in_thread(lambda: check_recipient(client_key, address))
        if reply == replies.RECIPIENT_ACCEPTED:
            envelope.rcpt_tos.append(address)
        return reply

    async def handle_exception(self, error: Exception) -> str:
        # aiosmtpd would reply 500 with the exception's text, and the sender would not retry.
        logger.error("SMTP session failed", exc_info=error)
        return replies.TEMPORARY_FAILURE

    async def store_message(
        self, client_key: str, recipient: str, size_bytes: int, read_message: Callable[[], bytes]
    ) -> str:
        """Return the reply to DATA. `read_message` is called only once a thread is available."""
        is_large = size_bytes > LARGE_MESSAGE_BYTES
        executor = self._large_message_executor if is_large else self._small_message_executor
        return await self._run_in_thread(
            lambda: route_message(client_key, recipient, read_message()), executor
        )

    async def _run_in_thread(
        self, get_reply: Callable[[], str], executor: Executor | None = None
    ) -> str:
        loop = asyncio.get_running_loop()
        return await loop.run_in_executor(executor, self._run_in_app, get_reply)

    def _run_in_app(self, get_reply: Callable[[], str]) -> str:
        request_id.set(uuid4().hex)
        try:
            with self._app.app_context():
                return get_reply()
        except Exception:
            logger.exception("SMTP command failed")
            return replies.TEMPORARY_FAILURE
