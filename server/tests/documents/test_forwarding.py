from datetime import timedelta
from email import message_from_bytes, policy
from uuid import uuid4

import pytest

from couvert.accounts.models import MembershipStatus
from couvert.accounts.queries import get_owner
from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.tasks import enqueue_due_mails
from couvert.documents.models import DocumentStatus
from tests.factories.accounts import (
    create_account,
    create_business_account,
    create_client,
    create_member,
)
from tests.factories.documents import create_document
from tests.support.documents import get_detail, list_items
from tests.support.senders import get_mail_body
from tests.support.tasks import run_queued_tasks


@pytest.fixture
def account(app):
    return create_business_account()


def forward_by_email(client, document, email="treuhand@example.ch", **body):
    path = f"/documents/{document.id}/forward-by-email"
    return client.post(path, json={"clientId": uuid4(), "email": email, **body})


def forward_to_member(client, document, user, **body):
    path = f"/documents/{document.id}/forward-to-member"
    return client.post(path, json={"clientId": uuid4(), "userId": user.id, **body})


def list_history(client, document):
    return [
        (entry["kind"], entry["detail"]) for entry in get_detail(client, document.id)["history"]
    ]


def get_sent_mail(mail_sender):
    run_queued_tasks()
    [message] = mail_sender.messages
    return message_from_bytes(message.as_bytes(), policy=policy.default)


@pytest.mark.parametrize(
    ("mime_type", "expected_name"),
    [
        ("application/pdf", "Lease.pdf"),
        ("message/rfc822", "Lease.eml"),
        ("text/plain", "Lease.txt"),
    ],
)
def test_email_has_the_original_attached(account, client, mail_sender, mime_type, expected_name):
    document = create_document(account, b"Gr\xfcezi\n", title="Lease", mime_type=mime_type)

    forward_by_email(client, document)

    [attachment] = get_sent_mail(mail_sender).iter_attachments()
    assert attachment.get_filename() == expected_name
    assert attachment.get_payload(decode=True) == b"Gr\xfcezi\n"


def test_reply_to_the_email_goes_to_the_user(account, client, mail_sender):
    forward_by_email(client, create_document(account))

    message = get_sent_mail(mail_sender)
    assert message["To"] == "treuhand@example.ch"
    assert message["Reply-To"] == get_owner(account.id).email


def test_line_break_in_the_title_adds_no_header(account, client, mail_sender):
    forward_by_email(client, create_document(account, title="Lease\r\nBcc: other@example.ch"))

    message = get_sent_mail(mail_sender)
    assert message["Subject"] == "Reto Zumbühl forwarded a document: Lease Bcc: other@example.ch"
    assert message["Bcc"] is None


def test_encoded_line_break_in_the_title_adds_no_header(account, client, mail_sender):
    title = "=?utf-8?q?Lease=0D=0ABcc:_other@example.ch?="

    forward_by_email(client, create_document(account, title=title))

    assert get_sent_mail(mail_sender)["Bcc"] is None


def test_html_in_title_and_message_stays_text(account, client, mail_sender):
    forward_by_email(client, create_document(account, title="<b>{Lease}</b>"), message="<i>Hi</i>")

    html = get_mail_body(get_sent_mail(mail_sender), "html")
    assert "&lt;b&gt;{Lease}&lt;/b&gt;" in html
    assert "&lt;i&gt;Hi&lt;/i&gt;" in html


def test_invalid_recipient_is_refused(account, client):
    response = forward_by_email(client, create_document(account), "a@example.ch, b@example.ch")

    assert response.json["fields"] == {"email": "invalid_email"}


def test_forwarding_by_email_is_limited_per_user(account, client):
    document, other_account = create_document(account), create_account()

    statuses = [forward_by_email(client, document).status_code for _ in range(21)]
    other_response = forward_by_email(create_client(other_account), create_document(other_account))

    assert statuses == [204] * 20 + [429]
    assert other_response.status_code == 204


def test_repeated_request_sends_one_email(account, client, mail_sender):
    document, client_id = create_document(account), uuid4()

    statuses = [
        forward_by_email(client, document, clientId=client_id).status_code for _ in range(2)
    ]

    assert (statuses, get_sent_mail(mail_sender)["To"]) == ([204, 204], "treuhand@example.ch")
    assert list_history(client, document) == [("forwarded", "treuhand@example.ch")]


def test_repeat_of_the_last_allowed_request_succeeds(account, client):
    document, client_id = create_document(account), uuid4()
    for _ in range(19):
        forward_by_email(client, document)
    forward_by_email(client, document, clientId=client_id)

    assert forward_by_email(client, document, clientId=client_id).status_code == 204


def test_document_over_18_mb_is_refused_at_once(account, client):
    document = create_document(account, size_bytes=18 * 1024**2 + 1)

    response = forward_by_email(client, document)

    assert (response.status_code, response.json["code"]) == (413, "attachment_too_large")
    assert list_history(client, document) == []


def test_document_of_18_mb_passes_a_relay_with_a_limit_of_25_mb(account, client, start_relay):
    relay = start_relay(data_size_limit=25 * 1024**2)

    forward_by_email(client, create_document(account, b"x" * 18 * 1024**2))
    run_queued_tasks()

    assert relay.list_recipients() == ["treuhand@example.ch"]


def test_mail_that_the_relay_refuses_is_reported_in_the_history(account, client, start_relay):
    start_relay(data_size_limit=100_000)
    document = create_document(account, b"x" * 200_000)

    forward_by_email(client, document)
    run_queued_tasks()

    assert list_history(client, document)[-1] == ("forwarding_failed", "treuhand@example.ch")


def test_mail_that_the_relay_refuses_is_reported_to_its_author(account, start_relay):
    relay, author = start_relay(), create_member(account).user
    relay.replies["RCPT treuhand@example.ch"] = "550 5.1.1 Unknown user"

    forward_by_email(create_client(account, author), create_document(account))
    run_queued_tasks()

    [envelope] = relay.envelopes
    report = message_from_bytes(envelope.content, policy=policy.default)
    assert (report["To"], report["Subject"]) == (author.email, "A document could not be forwarded")
    assert "treuhand@example.ch" in get_mail_body(report)


def test_failure_marks_the_document_unread_for_its_author(account, client, start_relay):
    start_relay().replies["DATA"] = "554 5.7.1 Refused"
    document = create_document(account)
    client.post(f"/documents/{document.id}/read")

    forward_by_email(client, document)
    run_queued_tasks()

    assert get_detail(client, document.id)["isUnread"] is True


def test_failure_is_reported_after_the_document_was_deleted(account, client, start_relay):
    relay, document = start_relay(), create_document(account)
    relay.replies["RCPT treuhand@example.ch"] = "550 5.1.1 Unknown user"
    forward_by_email(client, document)

    db.session.delete(document)
    run_queued_tasks()

    assert relay.list_recipients() == [get_owner(account.id).email]


@pytest.mark.parametrize(
    ("attempt_count", "expected_kind"), [(12, "forwarded"), (13, "forwarding_failed")]
)
def test_temporary_failure_is_reported_after_the_last_attempt(
    account, client, start_relay, time_machine, attempt_count, expected_kind
):
    start_relay().replies["RCPT treuhand@example.ch"] = "450 4.2.1 Try again later"
    document = create_document(account)
    forward_by_email(client, document)

    for _ in range(attempt_count):
        time_machine.move_to(get_now() + timedelta(days=1))
        enqueue_due_mails()
        run_queued_tasks()

    assert list_history(client, document)[-1][0] == expected_kind


@pytest.mark.parametrize("status", [DocumentStatus.PROCESSED, DocumentStatus.ARCHIVED])
def test_member_finds_the_document_assigned_new_and_unread(account, client, status):
    member = create_member(account).user
    member_client = create_client(account, member)
    document = create_document(account, status=status)
    member_client.post(f"/documents/{document.id}/read")

    forward_to_member(client, document, member)

    [item] = list_items(member_client)
    assert item["assignee"]["name"] == "Nadia Caflisch"
    assert (item["status"], item["isUnread"]) == ("new", True)


def test_repeated_request_forwards_to_the_member_once(account, client, mail_sender):
    document, member, client_id = create_document(account), create_member(account).user, uuid4()

    for _ in range(2):
        forward_to_member(client, document, member, clientId=client_id, message="Please check")

    assert get_sent_mail(mail_sender)["To"] == member.email
    assert list_history(client, document) == [("forwarded", "Nadia Caflisch")]
    assert get_detail(client, document.id)["commentCount"] == 1


def test_revoking_a_member_unassigns_only_their_documents(account, client):
    revoked_member, other_member = create_member(account), create_member(account)
    for title, member in (("Lease", revoked_member), ("Policy", other_member)):
        forward_to_member(client, create_document(account, title=title), member.user)

    client.delete(f"/members/{revoked_member.id}")

    assert [item["title"] for item in list_items(client) if item["assignee"]] == ["Policy"]


def test_only_that_member_is_notified(account, client, mail_sender):
    member = create_member(account).user
    create_member(account)

    forward_to_member(client, create_document(account), member)

    assert get_sent_mail(mail_sender)["To"] == member.email


def test_message_to_a_member_becomes_a_comment(account, client):
    document = create_document(account)

    forward_to_member(client, document, create_member(account).user, message="Please check")

    assert [item["text"] for item in get_detail(client, document.id)["comments"]] == [
        "Please check"
    ]


def test_revoked_member_is_not_a_recipient(account, client):
    revoked_user = create_member(account, status=MembershipStatus.REVOKED).user

    assert forward_to_member(client, create_document(account), revoked_user).status_code == 404


def test_user_of_another_account_is_not_a_recipient(account, client):
    other_user = get_owner(create_account().id)

    assert forward_to_member(client, create_document(account), other_user).status_code == 404
