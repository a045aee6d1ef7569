import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor, wait
from threading import Event, Semaphore

import pytest
import time_machine
import trustme

from couvert.core.config import SmtpSettings
from couvert.core.database import CallbackSession
from couvert.ingestion import smtp_handler
from couvert.ingestion.smtp_server import start_smtp_server
from dev.deployment.processes import find_free_port
from tests.factories.accounts import create_account, create_business_account, create_client
from tests.factories.incoming import create_message
from tests.support.documents import get_detail, list_items, list_titles
from tests.support.tasks import run_queued_tasks

HOST = "127.0.0.1"
SENDER = "service@firnova.example"
CERTIFICATE_AUTHORITY = trustme.CA()
LARGE_MESSAGE = create_message({"log.txt": b"x" * 4_000_000})


@pytest.fixture(scope="module")
def smtp_port(shared_app, tmp_path_factory):
    pem_file = tmp_path_factory.mktemp("tls") / "server.pem"
    CERTIFICATE_AUTHORITY.issue_cert(HOST).private_key_and_cert_chain_pem.write_to_path(pem_file)
    port = find_free_port()
    settings = SmtpSettings(
        smtp_host=HOST,
        smtp_port=port,
        smtp_tls_certificate_file=pem_file,
        smtp_tls_key_file=pem_file,
    )
    with start_smtp_server(shared_app, settings):
        yield port


@pytest.fixture
def smtp(smtp_port):
    with smtplib.SMTP(HOST, smtp_port, local_hostname="localhost") as connection:
        connection.ehlo()
        yield connection


def send_message(smtp, recipient, raw_message):
    """Return the reply code and text of the DATA command."""
    smtp.mail(SENDER)
    smtp.rcpt(recipient)
    return smtp.data(raw_message)


def start_tls(smtp):
    context = ssl.create_default_context()
    CERTIFICATE_AUTHORITY.configure_trust(context)
    smtp.starttls(context=context)


@pytest.fixture
def start_delivery(smtp_port, account):
    """Yield a function that sends a message on its own connection and returns a future."""

    def deliver_message(raw_message):
        with smtplib.SMTP(HOST, smtp_port, local_hostname="localhost", timeout=30) as smtp:
            start_tls(smtp)
            smtp.ehlo()
            return send_message(smtp, account.postbox_email, raw_message)[0]

    with ThreadPoolExecutor() as executor:
        yield lambda raw_message: executor.submit(deliver_message, raw_message)


@pytest.fixture
def finish_large_deliveries(start_delivery, monkeypatch):
    """Block two large deliveries in the handler, and yield the function that unblocks them."""
    has_started, may_finish, blocking_count = Semaphore(0), Event(), Semaphore(2)

    def block_first_deliveries(_account_id, _raw_message):
        if blocking_count.acquire(blocking=False):
            has_started.release()
            may_finish.wait(timeout=30)

    monkeypatch.setattr(smtp_handler, "deliver_message", block_first_deliveries)
    for _ in range(2):
        start_delivery(LARGE_MESSAGE)
        assert has_started.acquire(timeout=30)
    yield may_finish.set
    may_finish.set()


def test_message_is_routed_by_the_envelope_recipient_in_any_case(smtp, account, client):
    code, _ = send_message(smtp, account.postbox_email.upper(), create_message())

    assert code == 250
    assert list_titles(client) == ["Household policy 2027"]


def test_message_is_received_over_starttls(smtp, account, client):
    start_tls(smtp)

    smtp.sendmail(SENDER, account.postbox_email, create_message())

    assert list_titles(client) == ["Household policy 2027"]


def test_unknown_recipient_gets_550(smtp):
    smtp.mail(SENDER)

    assert smtp.rcpt("unknown.abc234@couvert.example")[0] == 550


def test_second_recipient_gets_452(smtp, account):
    second_account = create_account()
    recipients = [account.postbox_email, second_account.postbox_email]

    refusals = smtp.sendmail(SENDER, recipients, create_message())

    assert {address: code for address, (code, _) in refusals.items()} == {recipients[1]: 452}
    assert list_titles(create_client(second_account)) == []


def test_message_over_the_allowance_is_refused_whole(smtp):
    account = create_business_account(starter_uploads_used=24)
    message = create_message({"first.txt": b"First", "second.txt": b"Second"})

    code, _ = send_message(smtp, account.postbox_email, message)

    assert code == 552
    assert list_titles(create_client(account)) == []
    assert account.starter_uploads_used == 24


def test_owner_is_told_about_refusals_once_a_day(smtp, mail_sender):
    account = create_account(storage_used_bytes=1024**3)

    for time in ("2027-03-01 08:00Z", "2027-03-01 20:00Z", "2027-03-02 08:01Z"):
        with time_machine.travel(time):
            send_message(smtp, account.postbox_email, create_message())
    run_queued_tasks()

    assert len(mail_sender.messages) == 2


def test_failed_commit_gets_451_and_the_retry_is_stored(smtp, account, client, monkeypatch):
    def fail_commit(_session):
        raise OSError("Connection lost")

    recipient, message = account.postbox_email, create_message()
    with monkeypatch.context() as patch:
        patch.setattr(CallbackSession, "commit", fail_commit)
        first_code, _ = send_message(smtp, recipient, message)
    second_code, _ = send_message(smtp, recipient, message)

    assert (first_code, second_code) == (451, 250)
    assert list_titles(client) == ["Household policy 2027"]


def test_line_over_1000_bytes_is_accepted(smtp, account):
    message = b"Subject: Newsletter\r\n\r\n" + b"word " * 20_000

    assert send_message(smtp, account.postbox_email, message)[0] == 250


def test_attachment_of_50_mb_arrives(smtp, account, client):
    send_message(smtp, account.postbox_email, create_message({"log.txt": b"x" * 52_428_800}))

    [item] = list_items(client)
    assert get_detail(client, item["id"])["sizeBytes"] == 52_428_800


def test_third_large_message_waits_for_an_earlier_one(start_delivery, finish_large_deliveries):
    delivery = start_delivery(LARGE_MESSAGE)
    finished_deliveries, _ = wait([delivery], timeout=1)

    finish_large_deliveries()

    assert (finished_deliveries, delivery.result()) == (set(), 250)


@pytest.mark.usefixtures("finish_large_deliveries")
def test_small_message_does_not_wait_for_large_ones(start_delivery):
    assert start_delivery(create_message()).result(timeout=10) == 250


def test_open_connection_holds_no_slot_after_its_large_message(smtp, account):
    codes = [send_message(smtp, account.postbox_email, LARGE_MESSAGE)[0] for _ in range(3)]

    assert codes == [250, 250, 250]


def test_announced_size_over_75_mb_is_refused_with_the_limit(smtp):
    reply = smtp.mail(SENDER, ["SIZE=80000000"])

    assert reply == (552, b"5.3.4 The message exceeds the limit of 75 MB")


def test_message_with_101_attachments_is_refused_with_the_limit(smtp, account):
    message = create_message({f"{index}.txt": b"Note %d" % index for index in range(101)})

    reply = send_message(smtp, account.postbox_email, message)

    assert reply == (552, b"5.3.4 The message exceeds the limit of 100 attachments")
