"""One SMTP connection. While it waits for its client, it holds nothing that another one needs."""

import asyncio
from contextlib import closing
from typing import Any, cast  # Any: the options of aiosmtpd's constructor.

from aiosmtpd.smtp import SMTP, syntax

from couvert.core.rate_limits import get_client_key
from couvert.extraction.errors import InputRefusedError, RefusalReason
from couvert.extraction.limits import MAX_MESSAGE_BYTES
from couvert.ingestion import smtp_replies as replies
from couvert.ingestion.smtp_clients import ConnectionRegistry
from couvert.ingestion.smtp_handler import PostboxHandler
from couvert.ingestion.smtp_spool import MessageSpool

# Progress is the end of a message, or `MIN_PROGRESS_BYTES` of it: a minimum rate of 1 KB a second.
PROGRESS_TIMEOUT_SECONDS = 300
MIN_PROGRESS_BYTES = PROGRESS_TIMEOUT_SECONDS * 1024
# aiosmtpd's own timeout runs from the start of a command, so it must outlast the slowest DATA.
COMMAND_TIMEOUT_SECONDS = 24 * 3600

END_OF_DATA = b"\r\n.\r\n"
MESSAGE_TOO_LARGE = replies.format_refusal(InputRefusedError(RefusalReason.MESSAGE_TOO_LARGE))


class PostboxProtocol(SMTP):
    # The size of the read buffer. `smtp_DATA` accepts lines of any length, as senders write them.
    line_length_limit = 64 * 1024

    def __init__(
        self, handler: PostboxHandler, connections: ConnectionRegistry, **options: Any
    ) -> None:
        super().__init__(
            handler, data_size_limit=MAX_MESSAGE_BYTES, timeout=COMMAND_TIMEOUT_SECONDS, **options
        )
        self._postbox_handler = handler
        self._connections = connections
        self._is_accepted = False
        self._client_key = ""
        self._progress_timer: asyncio.TimerHandle | None = None

    def connection_made(self, transport: asyncio.BaseTransport) -> None:
        """Accept or refuse a new connection. The end of a TLS handshake calls this again."""
        if not self._is_accepted:
            self._client_key = get_client_key(transport.get_extra_info("peername")[0])
            if not self._connections.has_capacity(self._client_key):
                _close_with_reply(transport, replies.TOO_MANY_CONNECTIONS)
                return
            self._connections.add_connection(self, self._client_key)
            self._is_accepted = True
            self._restart_progress_timer()
        super().connection_made(transport)

    def connection_lost(self, error: Exception | None) -> None:
        if self._is_accepted:
            self._is_accepted = False
            self._connections.remove_connection(self)
            self._cancel_progress_timer()
            super().connection_lost(error)

    async def push(self, status: str | bytes) -> None:
        """Send a reply. aiosmtpd's own refusal of a SIZE parameter does not name the limit."""
        reply = status.decode() if isinstance(status, bytes) else status
        await super().push(MESSAGE_TOO_LARGE if reply.startswith("552 Error") else reply)

    @syntax("DATA")
    async def smtp_DATA(self, arg: str) -> None:  # noqa: N802  # The name of aiosmtpd's method.
        """Receive and store a message. aiosmtpd's method buffers a long line without a limit."""
        if self.envelope is None or not self.envelope.rcpt_tos:
            await self.push(replies.RECIPIENT_MISSING)
            return
        [recipient] = self.envelope.rcpt_tos
        self.envelope = self._create_envelope()
        await self.push(replies.START_DATA)
        with closing(MessageSpool()) as spool:
            try:
                await self._receive_data(spool)
            except InputRefusedError:
                await self._abort_data(MESSAGE_TOO_LARGE)
                return
            except OSError as error:
                await self._abort_data(await self.handle_exception(error))
                return
            self._cancel_progress_timer()
            reply = await self._postbox_handler.store_message(
                self._client_key, recipient, spool.size_bytes, lambda: _decode_data(spool.read())
            )
        self._restart_progress_timer()
        await self.push(reply)

    async def _receive_data(self, spool: MessageSpool) -> None:
        """Write the client's data to `spool`, up to and including `END_OF_DATA`.

        Raises:
            InputRefusedError: As soon as the data exceeds `MAX_MESSAGE_BYTES`.
        """
        tail = b"\r\n"
        next_progress_bytes = MIN_PROGRESS_BYTES
        while tail != END_OF_DATA:
            try:
                chunk = await self._reader.readuntil(b".\r\n")
            except asyncio.LimitOverrunError as overrun:
                chunk = await self._reader.readexactly(overrun.consumed)
            tail = (tail + chunk)[-len(END_OF_DATA) :]
            spool.write(chunk)
            if spool.size_bytes > MAX_MESSAGE_BYTES + len(b".\r\n"):
                raise InputRefusedError(RefusalReason.MESSAGE_TOO_LARGE)
            if spool.size_bytes >= next_progress_bytes:
                next_progress_bytes = spool.size_bytes + MIN_PROGRESS_BYTES
                self._restart_progress_timer()

    async def _abort_data(self, reply: str) -> None:
        """Close the connection, so that the rest of the message is not read as commands."""
        self._abort_connection(reply)
        # `connection_lost` cancels the task.
        await asyncio.Future()

    def _restart_progress_timer(self) -> None:
        self._cancel_progress_timer()
        self._progress_timer = self.loop.call_later(
            PROGRESS_TIMEOUT_SECONDS, self._abort_connection, replies.TIMEOUT
        )

    def _cancel_progress_timer(self) -> None:
        if self._progress_timer:
            self._progress_timer.cancel()

    def _abort_connection(self, reply: str) -> None:
        if self.transport:
            _close_with_reply(self.transport, reply)


def _close_with_reply(base_transport: asyncio.BaseTransport, reply: str) -> None:
    transport = cast(asyncio.Transport, base_transport)
    transport.write(f"{reply}\r\n".encode())
    # `close` would wait for a client that never reads.
    transport.abort()


def _decode_data(data: bytes) -> bytes:
    """Remove the final line of `data` and the dot that SMTP adds to a line that starts with one."""
    return data.removesuffix(b".\r\n").removeprefix(b".").replace(b"\r\n.", b"\r\n")
