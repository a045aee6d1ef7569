"""One SMTP connection, with the limits that bound the memory of the process."""

import asyncio
from typing import cast

from aiosmtpd.smtp import SMTP, syntax

from couvert.extraction.errors import InputRefusedError, RefusalReason
from couvert.extraction.limits import MAX_MESSAGE_BYTES, MEGABYTE
from couvert.ingestion.smtp_handler import format_refusal

# Receiving and decoding a message takes about seven times its size in memory.
LARGE_MESSAGE_BYTES = 2 * MEGABYTE
MAX_CONCURRENT_LARGE_MESSAGES = 2

_MESSAGE_TOO_LARGE = format_refusal(InputRefusedError(RefusalReason.MESSAGE_TOO_LARGE))


class PostboxProtocol(SMTP):
    """Stops reading a message at `LARGE_MESSAGE_BYTES` until it holds the shared semaphore."""

    # Real senders exceed the 1,000 bytes of RFC 5321, for example with unwrapped HTML or base64.
    line_length_limit = MAX_MESSAGE_BYTES

    large_message_semaphore: asyncio.Semaphore
    _received_byte_count = 0
    _semaphore_task: asyncio.Task[None] | None = None

    def data_received(self, data: bytes) -> None:
        super().data_received(data)
        self._received_byte_count += len(data)
        if self._received_byte_count > LARGE_MESSAGE_BYTES and self._semaphore_task is None:
            self._semaphore_task = asyncio.create_task(self._hold_semaphore())

    def connection_lost(self, error: Exception | None) -> None:
        self._release_semaphore()
        super().connection_lost(error)

    @syntax("DATA")
    async def smtp_DATA(self, arg: str) -> None:  # noqa: N802  # The name of aiosmtpd's method.
        try:
            await super().smtp_DATA(arg)
        finally:
            self._release_semaphore()

    async def push(self, status: str | bytes) -> None:
        """Send a reply. aiosmtpd's own replies about the message size do not name the limit."""
        reply = status.decode() if isinstance(status, bytes) else status
        await super().push(_MESSAGE_TOO_LARGE if reply.startswith("552 Error") else reply)

    async def _hold_semaphore(self) -> None:
        """Acquire the semaphore with reading paused, and hold it until the task is cancelled."""
        transport = cast(asyncio.Transport, self.transport)
        transport.pause_reading()
        try:
            await self.large_message_semaphore.acquire()
        finally:
            transport.resume_reading()
        try:
            await asyncio.Future()
        finally:
            self.large_message_semaphore.release()

    def _release_semaphore(self) -> None:
        if self._semaphore_task:
            self._semaphore_task.cancel()
        self._semaphore_task = None
        self._received_byte_count = 0
