from base64 import b64encode
from email import message_from_bytes, policy

from dev.mail_signing import sign_message
from tests.factories.accounts import create_account, create_business_account, create_client
from tests.factories.incoming import create_message, render_letter
from tests.support.documents import (
    get_detail,
    list_items,
    list_titles,
    receive_message,
    search_titles,
)


def test_each_attachment_becomes_a_document(account, client):
    receive_message(account, create_message({"policy.pdf": render_letter(), "note.txt": b"Note"}))

    assert [item["mimeType"] for item in list_items(client)] == ["text/plain", "application/pdf"]


def test_document_carries_sender_subject_and_body(account, client):
    message = create_message({"policy.pdf": render_letter()}, subject="WG: Police", body="Grüezi")

    detail = get_detail(client, receive_message(account, message).id)

    assert (detail["title"], detail["senderName"]) == ("Police", "Firnova Versicherungen")
    assert detail["mail"] == {
        "fromAddress": "service@firnova.example",
        "isFromVerified": False,
        "statedSenderAddress": "service@firnova.example",
        "subject": "WG: Police",
        "body": "Grüezi",
        "links": [],
        "coverNote": None,
    }


def test_attachment_that_was_not_imported_is_named(account, client):
    message = create_message({"setup.exe": b"MZ\x90\x00\x03\x00\x00\x00"})

    detail = get_detail(client, receive_message(account, message).id)

    assert detail["skippedAttachmentNames"] == ["setup.exe"]


def test_message_without_attachment_is_shown_as_a_pdf(account, client):
    document = receive_message(account, create_message())

    assert client.get(f"/documents/{document.id}/pdf").data.startswith(b"%PDF-")


def test_message_delivered_again_by_another_relay_is_stored_and_counted_once():
    account = create_business_account()
    message = create_message({"first.txt": b"First", "second.txt": b"Second"})

    receive_message(account, b"Received: from mx1.example\r\n" + message)
    receive_message(account, b"Received: from mx2.example\r\n" + message)

    assert len(list_items(create_client(account))) == 2
    assert account.starter_uploads_used == 2


def test_message_sent_again_with_a_new_mime_boundary_is_stored_once(account, client):
    message = create_message({"bill.txt": b"First"})
    boundary = message_from_bytes(message).get_boundary().encode()

    receive_message(account, message)
    receive_message(account, message.replace(boundary, b"new-boundary"))

    assert len(list_items(client)) == 1


def test_other_attachment_under_the_same_headers_is_stored(account, client):
    message = create_message({"scan.txt": b"First"})

    receive_message(account, message)
    receive_message(account, message.replace(b64encode(b"First"), b64encode(b"Other")))

    assert len(list_items(client)) == 2


def test_new_message_with_the_same_text_is_stored(account, client):
    receive_message(account, create_message(subject="Reminder"))
    receive_message(account, create_message(subject="Reminder"))

    assert list_titles(client) == ["Reminder", "Reminder"]


def test_same_message_is_stored_in_each_account(account, client):
    message = create_message(subject="Circular")

    receive_message(create_account(), message)
    receive_message(account, message)

    assert list_titles(client) == ["Circular"]


def test_members_are_notified_once_per_message(account, mail_sender):
    message = create_message({"first.txt": b"First", "second.txt": b"Second"})

    receive_message(account, message)
    receive_message(account, message)

    assert len(mail_sender.messages) == 1


def test_sender_quoted_in_the_body_is_not_stored_as_the_from_address(account):
    message = create_message(
        subject="Fwd: Rechnung",
        sender="inkasso@lookalike.example (rechnung@aarlicht.example)",
        body="From: Aarlicht Energie AG <rechnung@aarlicht.example>\n\nIhre Rechnung",
    )

    document = receive_message(account, message)

    assert document.mail_from_address == "inkasso@lookalike.example"


def test_signed_message_has_a_verified_from_address(account, client):
    document = receive_message(account, sign_message(create_message()))

    assert get_detail(client, document.id)["mail"]["isFromVerified"] is True


def test_attached_messages_have_their_own_details_and_the_forwarders_from_address(account, client):
    forward = message_from_bytes(create_message(sender="lena@example.ch"), policy=policy.SMTP)
    for name in ("Strom", "Wasser", "Gas"):
        message = create_message(subject=name, sender=f"{name}@werk.example", body=f"{name} 2027")
        forward.add_attachment(message_from_bytes(sign_message(message), policy=policy.SMTP))

    receive_message(account, bytes(forward))

    details = [get_detail(client, item["id"]) for item in list_items(client)]
    keys = ("body", "statedSenderAddress", "fromAddress", "isFromVerified")
    assert {detail["title"]: [detail["mail"][key] for key in keys] for detail in details} == {
        "Strom": ["Strom 2027", "strom@werk.example", "lena@example.ch", False],
        "Wasser": ["Wasser 2027", "wasser@werk.example", "lena@example.ch", False],
        "Gas": ["Gas 2027", "gas@werk.example", "lena@example.ch", False],
    }


def receive_forward_with_cover_note(account):
    forward = message_from_bytes(create_message(body="Bitte auf Konto 4400"), policy=policy.SMTP)
    message = create_message({"Police.txt": b"Police"})
    forward.add_attachment(message_from_bytes(message, policy=policy.SMTP))
    return receive_message(account, bytes(forward))


def test_document_of_an_attached_message_shows_the_cover_note(account, client):
    document = receive_forward_with_cover_note(account)

    assert get_detail(client, document.id)["mail"]["coverNote"] == "Bitte auf Konto 4400"


def test_search_finds_a_cover_note(account, client):
    document = receive_forward_with_cover_note(account)

    assert search_titles(client, "konto") == [document.title]
