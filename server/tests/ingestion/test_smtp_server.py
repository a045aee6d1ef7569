import pytest
import time_machine

from couvert.core.database import CallbackSession
from tests.factories.accounts import create_account, create_business_account, create_client
from tests.factories.incoming import create_message
from tests.support.documents import get_detail, list_items, list_titles
from tests.support.mailbox import list_mails
from tests.support.smtp import SENDER, get_recipient_code, send_message, start_tls
from tests.support.tasks import run_queued_tasks


def test_message_is_routed_by_the_envelope_recipient_in_any_case(smtp, account, client):
    code, _ = send_message(smtp, account.postbox_email.upper(), create_message())

    assert code == 250
    assert list_titles(client) == ["Household policy 2027"]


def test_message_is_received_over_starttls(smtp, account, client):
    start_tls(smtp)

    smtp.sendmail(SENDER, account.postbox_email, create_message())

    assert list_titles(client) == ["Household policy 2027"]


def test_auth_is_not_offered(smtp):
    start_tls(smtp)

    assert not smtp.has_extn("auth")


@pytest.mark.parametrize("tag", ["+firnova", "+", "+a+b"])
def test_tag_of_the_recipient_is_ignored(smtp, account, client, tag):
    send_message(smtp, account.postbox_email.replace("@", f"{tag}@"), create_message())

    assert list_titles(client) == ["Household policy 2027"]


@pytest.mark.parametrize(
    "recipient", ["unknown.abc234@couvert.example", "postmaster@other.example", "abuse"]
)
def test_unknown_recipient_gets_550(smtp, recipient):
    assert get_recipient_code(smtp, recipient) == 550


@pytest.mark.parametrize(
    "recipient", ["postmaster@couvert.example", "Postmaster", "Abuse+spam@Couvert.example"]
)
def test_postmaster_and_abuse_reach_the_operator(smtp, recipient):
    message = b"Subject: Complaint\r\n\r\nGr\xfcezi\r\n"

    code, _ = send_message(smtp, recipient, message)

    [mail] = list_mails("operator@office.couvert.example")
    [attachment] = mail.iter_attachments()
    assert (code, attachment.get_content()) == (250, message)


def test_message_that_cannot_be_forwarded_to_the_operator_is_refused(smtp):
    reply = send_message(smtp, "abuse@couvert.example", b"x" * 19 * 1024**2)

    assert reply == (552, b"5.3.4 The size exceeds the forwarding limit of 18 MB")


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

    assert code == 452
    assert list_titles(create_client(account)) == []
    assert account.starter_uploads_used == 24


def test_owner_is_notified_of_refusals_once_a_day(smtp, mail_sender):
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


def test_size_parameter_over_75_mb_is_refused_with_the_limit(smtp):
    reply = smtp.mail(SENDER, ["SIZE=80000000"])

    assert reply == (552, b"5.3.4 The message exceeds the limit of 75 MB")


def test_message_with_101_attachments_is_refused_with_the_limit(smtp, account):
    message = create_message({f"{index}.txt": b"Note %d" % index for index in range(101)})

    reply = send_message(smtp, account.postbox_email, message)

    assert reply == (552, b"5.3.4 The message exceeds the limit of 100 attachments")
