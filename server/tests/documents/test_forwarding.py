from email import message_from_bytes, policy

import pytest

from couvert.accounts.models import MembershipStatus
from couvert.accounts.queries import get_owner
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
    return client.post(path, json={"email": email, **body})


def forward_to_member(client, document, user, **body):
    path = f"/documents/{document.id}/forward-to-member"
    return client.post(path, json={"userId": user.id, **body})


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


def test_member_finds_the_document_assigned_and_unread_in_the_postbox(account, client):
    member = create_member(account).user
    member_client = create_client(account, member)
    document = create_document(account, status=DocumentStatus.ARCHIVED)
    member_client.post(f"/documents/{document.id}/read")

    forward_to_member(client, document, member)

    [item] = list_items(member_client)
    assert (item["assignee"]["name"], item["isUnread"]) == ("Nadia Caflisch", True)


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


def test_revoked_member_is_no_recipient(account, client):
    revoked_user = create_member(account, status=MembershipStatus.REVOKED).user

    assert forward_to_member(client, create_document(account), revoked_user).status_code == 404


def test_user_of_another_account_is_no_recipient(account, client):
    other_user = get_owner(create_account().id)

    assert forward_to_member(client, create_document(account), other_user).status_code == 404
