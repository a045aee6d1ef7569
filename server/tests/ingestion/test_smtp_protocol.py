import asyncio
import smtplib
import time
import tracemalloc
from select import select
from threading import Condition, Event, Semaphore

import pytest

from couvert.ingestion import smtp_clients, smtp_routing
from couvert.ingestion.smtp_spool import MessageSpool
from tests.factories.incoming import create_message
from tests.support.smtp import OTHER_CLIENT_HOST, SENDER, send_message, start_tls

KILOBYTE = 1024
MEGABYTE = 1024**2
LARGE_MESSAGE = create_message({"log.txt": b"x" * 4_000_000})


@pytest.fixture
def delivered_messages(monkeypatch):
    """Record the messages that reach the intake, and store none."""
    messages = []
    monkeypatch.setattr(
        smtp_routing, "deliver_message", lambda _account_id, message: messages.append(message)
    )
    return messages


@pytest.fixture
def advance_server_clock(monkeypatch, open_connection):
    """Return a function that moves the event loop's clock and runs the timers that are due."""
    steps = []
    monkeypatch.setattr(asyncio.BaseEventLoop, "time", lambda _loop: time.monotonic() + sum(steps))

    def advance_clock(seconds):
        steps.append(seconds)
        open_connection()

    return advance_clock


@pytest.fixture
def send_line(monkeypatch):
    """Return a function that sends one line of DATA and waits until the server has read it."""
    condition, chunk_sizes, write_chunk = Condition(), [], MessageSpool.write

    def record_chunk(spool, chunk):
        write_chunk(spool, chunk)
        asyncio.get_running_loop().call_soon(notify_sender, len(chunk))

    def notify_sender(size_bytes):
        with condition:
            chunk_sizes.append(size_bytes)
            condition.notify()

    def send_and_wait(smtp, size_bytes):
        chunk_sizes.clear()
        smtp.send(b".\r\n".rjust(size_bytes, b"x"))
        with condition:
            assert condition.wait_for(lambda: sum(chunk_sizes) == size_bytes, timeout=30)

    monkeypatch.setattr(MessageSpool, "write", record_chunk)
    return send_and_wait


@pytest.fixture
def finish_large_deliveries(open_connection, account, monkeypatch):
    """Block two large deliveries in the intake, and yield the function that unblocks them."""
    has_started, may_finish = Semaphore(0), Event()

    def block_large_delivery(_account_id, raw_message):
        if raw_message == LARGE_MESSAGE:
            has_started.release()
            may_finish.wait(timeout=60)

    monkeypatch.setattr(smtp_routing, "deliver_message", block_large_delivery)
    for _ in range(2):
        start_data(open_connection(), account).send(LARGE_MESSAGE + b".\r\n")
        assert has_started.acquire(timeout=30)
    yield may_finish.set
    may_finish.set()


def start_data(smtp, account):
    smtp.mail(SENDER)
    smtp.rcpt(account.postbox_email)
    assert smtp.docmd("DATA")[0] == 354
    return smtp


def count_megabytes_until_closed(smtp, line):
    """Send at most 150 MB of `line`, and return how many the socket took."""
    block = line * (MEGABYTE // len(line))
    for megabyte_count in range(150):
        try:
            smtp.send(block)
        except smtplib.SMTPServerDisconnected:
            return megabyte_count
    return 150


@pytest.mark.parametrize(
    "message",
    [
        b".\r\n",
        b".first\r\n..second\r\nthird.\r\n",
        b"bare\nline\n.\nends\r\n",
        b"x" * 200 * KILOBYTE + b".\r\n.\r\n",
    ],
    ids=["single dot", "leading dots", "bare LF", "long line"],
)
def test_message_arrives_byte_for_byte(smtp, account, delivered_messages, message):
    stuffed_message = (b"\r\n" + message).replace(b"\r\n.", b"\r\n..").removeprefix(b"\r\n")

    start_data(smtp, account).send(stuffed_message + b".\r\n")

    assert (smtp.getreply()[0], delivered_messages) == (250, [message])


def test_data_without_a_recipient_gets_503(smtp):
    assert smtp.docmd("DATA")[0] == 503


@pytest.mark.parametrize("line", [b"word " * 12 + b"abc\n", b"\r\n"], ids=["bare LF", "empty"])
def test_data_is_closed_at_the_limit_with_bounded_memory(smtp, account, line):
    start_data(smtp, account)

    tracemalloc.start()
    megabyte_count = count_megabytes_until_closed(smtp, line)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    # The kernel's buffers take some data that the server never reads.
    assert 74 < megabyte_count < 125
    assert peak_bytes < 10 * MEGABYTE


def test_data_over_starttls_is_closed_at_the_limit(smtp, account):
    start_tls(smtp)
    start_data(smtp, account)

    assert 74 < count_megabytes_until_closed(smtp, b"abc\n") < 125


def test_full_spool_directory_gets_451(smtp, account, monkeypatch):
    def fail_write(_spool, _chunk):
        raise OSError("No space left on device")

    monkeypatch.setattr(MessageSpool, "write", fail_write)

    assert send_message(smtp, account.postbox_email, create_message())[0] == 451


def test_oversized_commands_do_not_block_a_large_message(open_connection, account):
    for _ in range(3):
        open_connection().send(b"NOOP " + b"x" * 3 * MEGABYTE + b"\r\n")

    assert send_message(open_connection(), account.postbox_email, LARGE_MESSAGE)[0] == 250


def test_unfinished_large_messages_do_not_block_another_one(open_connection, account):
    for _ in range(3):
        start_data(open_connection(), account).send(LARGE_MESSAGE)

    assert send_message(open_connection(), account.postbox_email, LARGE_MESSAGE)[0] == 250


def test_third_large_message_is_decoded_after_an_earlier_one(
    smtp, account, finish_large_deliveries
):
    start_data(smtp, account).send(LARGE_MESSAGE + b"Epilogue\r\n.\r\n")
    readable_sockets, _, _ = select([smtp.sock], [], [], 1)

    finish_large_deliveries()

    assert (readable_sockets, smtp.getreply()[0]) == ([], 250)


@pytest.mark.usefixtures("finish_large_deliveries")
def test_small_message_does_not_wait_for_large_ones(smtp, account):
    assert send_message(smtp, account.postbox_email, create_message())[0] == 250


def test_21st_connection_of_a_client_gets_421(open_connection):
    for _ in range(20):
        open_connection(OTHER_CLIENT_HOST)

    with pytest.raises(smtplib.SMTPConnectError, match="421"):
        open_connection(OTHER_CLIENT_HOST)


def test_client_at_its_connection_limit_does_not_block_another_one(open_connection, account):
    for _ in range(20):
        open_connection(OTHER_CLIENT_HOST)

    assert send_message(open_connection(), account.postbox_email, create_message())[0] == 250


def test_connection_over_the_total_limit_gets_421(open_connection, monkeypatch):
    open_connection()
    monkeypatch.setattr(smtp_clients, "MAX_CONNECTION_COUNT", 1)

    with pytest.raises(smtplib.SMTPConnectError, match="421"):
        open_connection(OTHER_CLIENT_HOST)


def test_failed_tls_handshakes_use_up_no_connections(open_connection):
    for _ in range(25):
        smtp = open_connection()
        smtp.docmd("STARTTLS")
        smtp.send(b"This is no handshake\r\n")
        smtp.file.read()

    assert open_connection().noop()[0] == 250


def test_abandoned_tls_handshakes_use_up_no_connections(open_connection):
    for _ in range(25):
        smtp = open_connection()
        smtp.docmd("STARTTLS")
        smtp.close()

    assert open_connection().noop()[0] == 250


def test_commands_without_a_message_do_not_reset_the_timeout(smtp, advance_server_clock):
    advance_server_clock(200)
    smtp.noop()

    advance_server_clock(100)

    assert smtp.getreply()[0] == 421


def test_timeout_resets_while_data_arrives_at_the_minimum_rate(
    smtp, account, advance_server_clock, send_line
):
    start_data(smtp, account)

    for _ in range(3):
        advance_server_clock(250)
        send_line(smtp, 300 * KILOBYTE)

    assert smtp.docmd(".")[0] == 250


def test_data_below_the_minimum_rate_times_out(smtp, account, advance_server_clock, send_line):
    start_data(smtp, account)

    for _ in range(3):
        send_line(smtp, 50 * KILOBYTE)
        advance_server_clock(100)

    assert smtp.getreply()[0] == 421


def test_timeout_resets_after_each_message(smtp, account, advance_server_clock):
    advance_server_clock(250)
    send_message(smtp, account.postbox_email, create_message())

    advance_server_clock(250)

    assert smtp.noop()[0] == 250
